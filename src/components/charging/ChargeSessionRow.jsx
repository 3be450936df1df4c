import { CHARGE_TYPES } from '../../domain/chargeTypes';
import { formatDate } from '../../utils/dates';
import { formatMoney, formatNumber } from '../../utils/formatNumber';
import { LogRow } from '../common/LogRow';

export function ChargeSessionRow({ session, currency, onPress }) {
  const { label, icon, tone } = CHARGE_TYPES[session.type];
  const details = [
    formatDate(session.date, 'MMM d'),
    session.location && label,
    describeChargeLevels(session),
  ];

  return (
    <LogRow
      icon={icon}
      tone={tone}
      title={session.location ?? label}
      subtitle={details.filter(Boolean).join(' · ')}
      figure={session.cost === 0 ? 'Free' : formatMoney(session.cost, currency)}
      figureCaption={`${formatNumber(session.kwh, 1)} kWh`}
      note={session.note}
      onPress={onPress}
    />
  );
}

function describeChargeLevels({ startPct, endPct }) {
  if (startPct === null) {
    return endPct === null ? null : `to ${endPct}%`;
  }
  return endPct === null ? `from ${startPct}%` : `${startPct} to ${endPct}%`;
}
