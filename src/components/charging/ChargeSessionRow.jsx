import { StyleSheet, View } from 'react-native';
import { CHARGE_TYPES } from '../../domain/chargeTypes';
import { formatDate } from '../../utils/dates';
import { formatMoney, formatNumber } from '../../utils/formatNumber';
import { ListRow } from '../common/ListRow';
import { Typography } from '../common/Typography';

export function ChargeSessionRow({ session, currency, onPress }) {
  const { label, icon, tone } = CHARGE_TYPES[session.type];
  const details = [
    formatDate(session.date, 'MMM d'),
    session.location && label,
    describeChargeLevels(session),
  ];

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={session.location ?? label}
      subtitle={details.filter(Boolean).join(' · ')}
      hasChevron={false}
      onPress={onPress}
      trailing={
        <View style={styles.amounts}>
          <Typography variant="strong">
            {session.cost === 0 ? 'Free' : formatMoney(session.cost, currency)}
          </Typography>
          <Typography variant="caption" color="onSurfaceVariant">
            {`${formatNumber(session.kwh, 1)} kWh`}
          </Typography>
        </View>
      }
    >
      {session.note && (
        <Typography
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
        >
          {session.note}
        </Typography>
      )}
    </ListRow>
  );
}

function describeChargeLevels({ startPct, endPct }) {
  if (startPct === null) {
    return endPct === null ? null : `to ${endPct}%`;
  }
  return endPct === null ? `from ${startPct}%` : `${startPct} to ${endPct}%`;
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end', maxWidth: '45%' },
});
