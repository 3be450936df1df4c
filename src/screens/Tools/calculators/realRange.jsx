import { ComparisonBars } from '../../../components/calculators/ComparisonBars';
import { ResultNote } from '../../../components/calculators/ResultCard';
import { ChartCard } from '../../../components/charts/ChartCard';
import { LineChart } from '../../../components/charts/LineChart';
import { CALCULATOR_LIMITS } from '../../../domain/calculators/limits';
import {
  COLD_FACTOR,
  COLD_TEMPERATURE_C,
  HOT_TEMPERATURE_C,
  MILD_TEMPERATURE_C,
  MODERATE_SPEED_MPH,
  calculateRealRange,
} from '../../../domain/calculators/realRange';
import {
  convertDistance,
  convertTemperature,
  getUnitLabels,
} from '../../../domain/units';
import { formatTrimmedNumber } from '../../../utils/formatNumber';
import {
  createBatteryField,
  createEfficiencyField,
  createNumberField,
  createRatedRangeField,
} from './fields';

const PLOTTED_TEMPERATURES_C = [
  -20,
  COLD_TEMPERATURE_C,
  MILD_TEMPERATURE_C,
  40,
];
const TEMPERATURE_TICKS = { C: [-20, 0, 20, 40], F: [0, 32, 68, 100] };
const SPEED_OPTIONS = {
  mi: { limit: CALCULATOR_LIMITS.speedMph, defaultValue: 65 },
  km: { limit: CALCULATOR_LIMITS.speedKmh, defaultValue: 100 },
};

function convertFromCelsius(temperatureC, { temperatureUnit }) {
  return convertTemperature(temperatureC, 'C', temperatureUnit);
}

function createRows(settings) {
  const units = getUnitLabels(settings);
  return [
    [
      createNumberField({
        name: 'temperature',
        label: 'Temperature',
        limit: CALCULATOR_LIMITS[`temperature${settings.temperatureUnit}`],
        unit: units.temperature,
        defaultValue: convertFromCelsius(MILD_TEMPERATURE_C, settings),
      }),
      createNumberField({
        name: 'speed',
        label: 'Speed',
        unit: units.speed,
        ...SPEED_OPTIONS[settings.distanceUnit],
      }),
    ],
    [createBatteryField()],
    [createEfficiencyField(settings)],
    [createRatedRangeField(settings)],
  ];
}

function getHeadline({ result, format }) {
  return {
    label: 'A full battery goes about',
    value: format.distance(result.range),
  };
}

function Highlights({ values, result, format }) {
  const referenceRange = values.ratedRange ?? result.baseRange;
  const formatCelsius = temperatureC =>
    format.temperature(Math.round(convertFromCelsius(temperatureC, values)));
  return (
    <>
      <ComparisonBars
        bars={[
          {
            label:
              values.ratedRange === null ? 'Mild day, moderate speed' : 'Rated',
            amount: referenceRange,
            text: format.distance(referenceRange),
            color: 'headerSeries',
          },
          {
            label: `At ${format.temperature(values.temperature)} and ${format.speed(values.speed)}`,
            amount: result.range,
            text: `${format.percent((result.range / referenceRange) * 100)} of that`,
            color: 'action',
          },
        ]}
      />
      {result.extreme && (
        <ResultNote tone="warning">
          {result.extreme === 'cold'
            ? `Below ${formatCelsius(COLD_TEMPERATURE_C)}, range may be lower still.`
            : `Above ${formatCelsius(HOT_TEMPERATURE_C)}, range may be lower.`}
        </ResultNote>
      )}
    </>
  );
}

function Overview({ values, result, format }) {
  const points = PLOTTED_TEMPERATURES_C.map(each =>
    convertFromCelsius(each, values),
  )
    .concat(values.temperature)
    .sort((first, second) => first - second)
    .map(temperature => ({
      x: temperature,
      y: calculateRealRange({ ...values, temperature }).range,
    }));
  const describePoint = ({ x, y }) =>
    `${format.distance(y)} at ${format.temperature(x)}`;
  const marker = { x: values.temperature, y: result.range };

  return (
    <ChartCard title={`Range at ${format.speed(values.speed)}`}>
      <LineChart
        description={`Range goes from ${describePoint(points[0])} to ${describePoint(points.at(-1))}`}
        series={[{ points, color: 'accent', hasArea: true }]}
        marker={{ ...marker, label: describePoint(marker) }}
        extraYValues={[0]}
        xTicks={TEMPERATURE_TICKS[values.temperatureUnit].map(value => ({
          value,
          label: format.temperature(value),
        }))}
        formatY={format.distance}
      />
    </ChartCard>
  );
}

function listSteps({ values, result, format }) {
  const baseRange = format.distance(result.baseRange);
  const temperatureFactor = formatTrimmedNumber(result.temperatureFactor, 3);
  const speedFactor = formatTrimmedNumber(result.speedFactor, 3);
  const [mild, cold] = [MILD_TEMPERATURE_C, COLD_TEMPERATURE_C].map(each =>
    format.temperature(convertFromCelsius(each, values)),
  );
  const moderateSpeed = format.speed(
    convertDistance(MODERATE_SPEED_MPH, 'mi', values.distanceUnit),
  );
  return [
    {
      label: 'Range on a mild day at moderate speed',
      formula: `${format.energy(values.usableBatteryKwh)} × ${format.efficiency(values.efficiency)} = ${baseRange}`,
    },
    {
      label: `Temperature factor, from 1 at ${mild} to ${COLD_FACTOR} at ${cold}`,
      formula: `${temperatureFactor} at ${format.temperature(values.temperature)}`,
    },
    {
      label: `Speed factor, 1% less for each ${values.distanceUnit === 'mi' ? 'mph' : '1.6 km/h'} above ${moderateSpeed}`,
      formula: `${speedFactor} at ${format.speed(values.speed)}`,
    },
    {
      label: 'Real range',
      formula: `${baseRange} × ${temperatureFactor} × ${speedFactor} = ${format.distance(result.range)}`,
    },
  ];
}

export const realRange = {
  createRows,
  calculate: calculateRealRange,
  getHeadline,
  Highlights,
  Overview,
  listSteps,
  caveat: 'Keep a reserve on the road.',
  omissions:
    'Wind, rain, hills, towing, roof boxes, air conditioning and battery age. It also runs the battery from 100% to 0%, which you would not do.',
};
