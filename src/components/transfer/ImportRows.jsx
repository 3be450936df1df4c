import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CHARGE_TYPES } from '../../domain/chargeTypes';
import { fillMissingValues } from '../../domain/csv/completeSessions';
import { useSettings } from '../../hooks/useSettings';
import { formatDate } from '../../utils/dates';
import { formatKwh, formatMoney, formatNumber } from '../../utils/formatNumber';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { Typography } from '../common/Typography';
import { SkippedRow } from './SkippedRow';

const PREVIEW_ROW_COUNT = 3;
const UNKNOWN_TYPE = { icon: 'ev-station' };

/** The first sessions as they will be saved, and the first skipped rows. */
export function ImportRows({ analysis: { sessions, skippedRows }, defaults }) {
  const navigation = useNavigation();
  return (
    <>
      {sessions.length > 0 && (
        <>
          <SectionHeading>
            {sessions.length > PREVIEW_ROW_COUNT
              ? 'First sessions'
              : 'Sessions'}
          </SectionHeading>
          <RowGroup>
            {sessions.slice(0, PREVIEW_ROW_COUNT).map((session, index) => (
              <PreviewRow
                key={index}
                session={fillMissingValues(session, defaults)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {skippedRows.length > 0 && (
        <>
          <SectionHeading>Skipped rows</SectionHeading>
          <RowGroup>
            {skippedRows.slice(0, PREVIEW_ROW_COUNT).map(row => (
              <SkippedRow key={row.rowNumber} row={row} />
            ))}
            {skippedRows.length > PREVIEW_ROW_COUNT && (
              <ListRow
                title={`See all ${formatNumber(skippedRows.length)} skipped rows`}
                onPress={() =>
                  navigation.navigate('SkippedRows', { skippedRows })
                }
              />
            )}
          </RowGroup>
        </>
      )}
    </>
  );
}

function PreviewRow({ session: { date, kwh, cost, type, location } }) {
  const { currency } = useSettings();
  const { icon, tone, label } = CHARGE_TYPES[type] ?? UNKNOWN_TYPE;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={formatDate(date)}
      trailing={
        <View style={styles.amounts}>
          {cost !== null && (
            <Typography variant="strong">
              {formatMoney(cost, currency)}
            </Typography>
          )}
          <Typography variant="caption" color="onSurfaceVariant">
            {formatKwh(kwh)}
          </Typography>
        </View>
      }
    >
      <Typography variant="caption" color="onSurfaceVariant" numberOfLines={2}>
        {[label, location].filter(Boolean).join(' · ')}
      </Typography>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end', maxWidth: '50%' },
});
