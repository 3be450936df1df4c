import { string } from 'yup';
import { PowerCurveChart } from '../../../components/calculators/PowerCurveChart';
import { ResultNote } from '../../../components/calculators/ResultCard';
import { FigureRow } from '../../../components/common/FigureRow';
import { Notice } from '../../../components/common/Notice';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DEFAULT_CHARGING_EFFICIENCY } from '../../../config/defaults';
import {
  TAPER_POWER_FACTOR,
  TAPER_START_PCT,
  calculateChargingTime,
} from '../../../domain/calculators/chargingTime';
import { describeFinishTime } from '../../../domain/calculators/finishTime';
import { CALCULATOR_LIMITS } from '../../../domain/calculators/limits';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { ChargeLevelBar, createBatteryEnergyStep } from './chargeLevels';
import {
  createBatteryField,
  createChargeLevelFields,
  createDcPowerFields,
  createNumberField,
} from './fields';

const AC_PRESETS_KW = { mi: [1.44, 7.4, 11, 19.2], km: [2.3, 7.4, 11, 22] };

const LIMIT_LABELS = {
  car: 'limited by the car',
  charger: 'limited by the charger',
  both: 'car and charger match',
};

const CURRENT_FIELD = {
  name: 'current',
  label: 'Type of charging',
  schema: string(),
  defaultValue: 'AC',
  Input: ChoiceField,
  inputProps: {
    options: [
      { value: 'AC', label: 'AC (Level 1 or 2)' },
      { value: 'DC', label: 'DC fast' },
    ],
  },
};

const isDc = ({ current }) => current === 'DC';

function createRows(settings) {
  const acPower = {
    limit: CALCULATOR_LIMITS.powerKw,
    unit: 'kW',
    isShown: inputs => !isDc(inputs),
  };
  const dcFields = createDcPowerFields({ isShown: isDc });
  return [
    [CURRENT_FIELD],
    [
      createNumberField({
        ...acPower,
        name: 'acChargerKw',
        label: 'Charger power',
        defaultValue: 7.4,
        presets: AC_PRESETS_KW[settings.distanceUnit],
      }),
    ],
    [dcFields.chargerField],
    createChargeLevelFields(),
    [createBatteryField()],
    [
      createNumberField({
        ...acPower,
        name: 'onboardChargerKw',
        label: 'Car’s AC limit',
        source: 'vehicle',
        emptyHint: 'Its onboard charger, often 7 or 11 kW.',
      }),
    ],
    [dcFields.carField],
  ];
}

function getHeadline({ result, format }) {
  return {
    label:
      result.allowanceHours === null
        ? 'This charge takes about'
        : 'At best, this charge takes',
    value: format.duration(result.hours),
  };
}

function Highlights(estimate) {
  const { values, result, format } = estimate;
  const { allowanceHours } = result;
  const finish = describeFinishTime(
    useCurrentTime(),
    allowanceHours ?? result.hours,
  );
  return (
    <>
      <ChargeLevelBar {...estimate} />
      <FigureRow
        isOnHeader
        figures={[
          {
            value: format.power(result.powerKw),
            label: LIMIT_LABELS[result.limitedBy],
          },
          { value: finish.time, label: `done ${finish.day}` },
        ]}
      />
      {isDc(values) && (
        <ResultNote tone="warning">
          {allowanceHours === null
            ? 'Fast charging tapers as the battery fills.'
            : `Fast charging tapers. Allow about ${format.duration(allowanceHours)}.`}
        </ResultNote>
      )}
    </>
  );
}

function Details({ values, result, format }) {
  return (
    isDc(values) && (
      <>
        <PowerCurveChart values={values} format={format} />
        {result.taperedKwh > 0 && (
          <Notice
            tone="warning"
            icon="timer-sand"
            title={`The part above ${TAPER_START_PCT}% is slow`}
            message={`It takes at least ${format.duration(result.taperedHours)} to add ${format.energy(result.taperedKwh)}. On a trip, leaving at ${TAPER_START_PCT}% is usually quicker.`}
          />
        )}
      </>
    )
  );
}

function listSteps(estimate) {
  const { result, format } = estimate;
  const power = format.power(result.powerKw);
  return [
    createBatteryEnergyStep(estimate),
    {
      label: 'Power',
      formula: `The lower of ${format.power(result.chargerKw)} (charger) and ${format.power(result.carKw)} (car) = ${power}`,
    },
    result.fullPowerKwh > 0 && {
      label: 'Time at full power, with charging loss',
      formula: `${format.energy(result.fullPowerKwh)} ÷ ${power} ÷ ${DEFAULT_CHARGING_EFFICIENCY} = ${format.duration(result.fullPowerHours)}`,
    },
    result.taperedKwh > 0 && {
      label: `Time above ${TAPER_START_PCT}%, with charging loss`,
      formula: `${format.energy(result.taperedKwh)} ÷ (${TAPER_POWER_FACTOR} × ${power}) ÷ ${DEFAULT_CHARGING_EFFICIENCY} = ${format.duration(result.taperedHours)}`,
    },
    result.allowanceHours !== null && {
      label: 'Time to allow, which the finish time uses',
      formula: `A typical curve for this battery and peak power, from Chargeprice’s Open EV Data = ${format.duration(result.allowanceHours)}`,
    },
  ].filter(Boolean);
}

export const chargingTime = {
  createRows,
  calculate: calculateChargingTime,
  getHeadline,
  Highlights,
  Details,
  listSteps,
  caveat: 'Cold weather adds time.',
  omissions:
    'A cold or hot battery, power shared with the next stall, the extra loss of slow outlet charging, and your own car’s exact charging curve.',
};
