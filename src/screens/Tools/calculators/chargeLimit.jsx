import { boolean } from 'yup';
import { BatteryBar } from '../../../components/calculators/BatteryBar';
import { ResultNote } from '../../../components/calculators/ResultCard';
import { FigureRow } from '../../../components/common/FigureRow';
import { SwitchField } from '../../../components/forms/SwitchField';
import { RESERVE_PCT } from '../../../domain/calculators/battery';
import { calculateChargeLimit } from '../../../domain/calculators/chargeLimit';
import { formatCount } from '../../../utils/formatNumber';
import {
  createBatteryField,
  createDistanceField,
  createEfficiencyField,
} from './fields';

const FIT_NOTES = {
  withReserve: {
    tone: 'positive',
    describe: limit =>
      `Fits within the ${limit} limit with a ${RESERVE_PCT}% reserve.`,
  },
  withoutReserve: {
    tone: 'warning',
    describe: limit =>
      `Fits within the ${limit} limit, but without a ${RESERVE_PCT}% reserve.`,
  },
  aboveLimit: {
    tone: 'warning',
    describe: limit =>
      `Needs more than the ${limit} limit. Charge higher for this day, or top up on the way.`,
  },
  aboveFullCharge: {
    tone: 'warning',
    describe: () => 'Needs more than one charge. Plan a stop on the way.',
  },
};

const LFP_FIELD = {
  name: 'hasLfpBattery',
  label: 'LFP battery',
  hint: 'Many makers allow 100% every day with lithium iron phosphate cells.',
  schema: boolean(),
  source: 'vehicle',
  defaultValue: false,
  Input: SwitchField,
};

function createRows(settings) {
  return [
    [
      createDistanceField(settings, {
        name: 'dailyDistance',
        label: 'Distance a day',
        defaultByUnit: { mi: 40, km: 60 },
      }),
    ],
    [createBatteryField()],
    [createEfficiencyField(settings)],
    [LFP_FIELD],
  ];
}

function getHeadline({ result, format }) {
  return {
    label: 'Battery used each day',
    value: format.percent(result.dailyPct, 1),
  };
}

function Highlights({ result, format }) {
  const { limitPct, dailyPct, dayCount } = result;
  const note = FIT_NOTES[result.fit];
  const limit = format.percent(limitPct);
  const need = format.percent(dailyPct, 1);
  const remainingPct = Math.max(limitPct - dailyPct, 0);
  const remaining = format.percent(remainingPct, 1);
  return (
    <>
      <BatteryBar
        description={`A day uses ${need} of the battery. Starting at the ${limit} limit leaves ${remaining}`}
        limitPct={limitPct}
        segments={[
          {
            pct: remainingPct,
            color: 'headerSeries',
            labels: [`${remaining} left at night`, `${remaining} left`],
          },
          {
            pct: Math.min(dailyPct, 100),
            color: note.tone === 'positive' ? 'action' : 'onHeaderWarning',
            labels: [`${need} used`, need],
          },
        ]}
      />
      <FigureRow
        isOnHeader
        figures={[
          { value: limit, label: 'suggested limit' },
          {
            value:
              dayCount === 0 ? 'Under 1 day' : formatCount(dayCount, 'day'),
            label: 'between charges',
          },
          {
            value: format.distance(result.rangeAboveReserve),
            label: `above ${RESERVE_PCT}%`,
          },
        ]}
      />
      <ResultNote tone={note.tone}>{note.describe(limit)}</ResultNote>
    </>
  );
}

function listSteps({ values, result, format }) {
  const dailyEnergy = format.energy(result.dailyKwh);
  const need = format.percent(result.dailyPct, 1);
  return [
    {
      label: 'Energy for the day',
      formula: `${format.distance(values.dailyDistance)} ÷ ${format.efficiency(values.efficiency)} = ${dailyEnergy}`,
    },
    {
      label: 'Share of the battery',
      formula: `${dailyEnergy} ÷ ${format.energy(values.usableBatteryKwh)} = ${need}`,
    },
    {
      label: 'Whole days from the limit to the reserve',
      formula: `(${format.percent(result.limitPct)} − ${RESERVE_PCT}%) ÷ ${need} = ${formatCount(result.dayCount, 'day')}`,
    },
  ];
}

export const chargeLimit = {
  createRows,
  calculate: calculateChargeLimit,
  getHeadline,
  Highlights,
  listSteps,
  caveat: 'Your manual’s limit comes first.',
  omissions:
    'Cold weather, highway speed and energy used while parked. For a winter day, enter a lower efficiency.',
};
