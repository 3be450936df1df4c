import { ResultNote } from '../../../components/calculators/ResultCard';
import { RouteBar } from '../../../components/calculators/RouteBar';
import { TripTimeline } from '../../../components/calculators/TripTimeline';
import { FigureRow } from '../../../components/common/FigureRow';
import { DEFAULT_CHARGING_EFFICIENCY } from '../../../config/defaults';
import { RESERVE_PCT } from '../../../domain/calculators/battery';
import { TAPER_START_PCT } from '../../../domain/calculators/chargingTime';
import { CALCULATOR_LIMITS } from '../../../domain/calculators/limits';
import { calculateRoadTrip } from '../../../domain/calculators/roadTrip';
import { formatCount } from '../../../utils/formatNumber';
import {
  createBatteryField,
  createDcPowerFields,
  createDistanceField,
  createEfficiencyField,
  createNumberField,
  createPublicPriceField,
} from './fields';

function createRows(settings) {
  const { chargerField, carField } = createDcPowerFields();
  return [
    [
      createDistanceField(settings, {
        name: 'tripDistance',
        label: 'Trip distance',
        defaultByUnit: { mi: 500, km: 800 },
      }),
      createNumberField({
        name: 'startPct',
        label: 'Leave with',
        limit: CALCULATOR_LIMITS.percent,
        unit: '%',
        defaultValue: 100,
      }),
    ],
    [chargerField],
    [createPublicPriceField(settings)],
    [createBatteryField()],
    [
      createEfficiencyField(settings, {
        hint: 'Lower it for highway speed or cold.',
      }),
    ],
    [carField],
  ];
}

function getHeadline({ result: { stopCount } }) {
  return {
    label: 'This trip needs',
    value: stopCount === 0 ? 'No stops' : formatCount(stopCount, 'stop'),
  };
}

function Highlights({ values, result, format }) {
  const hasStops = result.stopCount > 0;
  return (
    <>
      <RouteBar
        stopFractions={result.stops.map(
          stop => stop.position / values.tripDistance,
        )}
      />
      {hasStops ? (
        <FigureRow
          isOnHeader
          figures={[
            { value: format.duration(result.hours), label: 'charging' },
            { value: format.energy(result.energyKwh), label: 'added' },
            { value: format.money(result.cost), label: 'at the chargers' },
          ]}
        />
      ) : (
        <ResultNote tone="positive">
          You arrive with about {format.percent(result.arrivalPct)}.
        </ResultNote>
      )}
      {result.allowanceHours !== null && (
        <ResultNote tone="warning">
          Fast charging tapers. Allow about{' '}
          {format.duration(result.allowanceHours)}.
        </ResultNote>
      )}
    </>
  );
}

function listSteps({ values, result, format }) {
  const fullRange = format.distance(result.fullRange);
  const startRange = format.distance(result.startRange);
  const legRange = format.distance(result.legRange);
  const tripDistance = format.distance(values.tripDistance);
  const energy = format.energy(result.energyKwh);
  const rangeSteps = [
    {
      label: 'Range on a full battery',
      formula: `${format.energy(values.usableBatteryKwh)} × ${format.efficiency(values.efficiency)} = ${fullRange}`,
    },
    {
      label: `Range at the start, above the ${RESERVE_PCT}% reserve`,
      formula: `${fullRange} × ${Math.max(values.startPct - RESERVE_PCT, 0)}% = ${startRange}`,
    },
  ];
  if (result.stopCount === 0) {
    return [
      ...rangeSteps,
      {
        label: 'Stops',
        formula: `None: ${tripDistance} is within ${startRange}`,
      },
    ];
  }
  return [
    ...rangeSteps,
    {
      label: `Range between stops, from ${TAPER_START_PCT}% to ${RESERVE_PCT}%`,
      formula: `${fullRange} × ${TAPER_START_PCT - RESERVE_PCT}% = ${legRange}`,
    },
    {
      label: 'Stops, rounded up',
      formula: `(${tripDistance} − ${startRange}) ÷ ${legRange} = ${formatCount(result.stopCount, 'stop')}`,
    },
    {
      label: 'Charging time. The last stop adds only what you need',
      formula: `${energy} ÷ ${format.power(result.powerKw)} ÷ ${DEFAULT_CHARGING_EFFICIENCY} = ${format.duration(result.hours)}`,
    },
    {
      label: 'Cost, with charging loss',
      formula: `${energy} ÷ ${DEFAULT_CHARGING_EFFICIENCY} × ${format.elecPrice(values.publicPrice)} = ${format.money(result.cost)}`,
    },
  ];
}

export const roadTrip = {
  createRows,
  calculate: calculateRoadTrip,
  getHeadline,
  Highlights,
  Details: TripTimeline,
  listSteps,
  caveat: 'Check your route’s chargers.',
  omissions:
    'Where the chargers really are, detours, lines, weather, hills, session fees, and the cost of the charge you leave with.',
};
