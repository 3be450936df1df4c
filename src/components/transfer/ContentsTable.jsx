import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SPACING } from '../../config/layout';
import { formatNumber } from '../../utils/formatNumber';
import { RowGroup } from '../common/RowGroup';
import { Typography } from '../common/Typography';

/** The window width, at a font scale of 1, below which a row's label takes its own line. */
const MIN_INLINE_WIDTH = 300;

/** Shows the result of compareContents: what the phone holds now, and after the restore. */
export function ContentsTable({ comparison }) {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;
  const labelStyle = isStacked ? styles.stackedLabel : styles.label;

  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        {!isStacked && <View style={labelStyle} />}
        {['Now', 'Backup'].map(title => (
          <Typography
            key={title}
            variant="overline"
            color="onSurfaceVariant"
            style={styles.count}
          >
            {title}
          </Typography>
        ))}
      </View>
      {comparison.map(({ label, currentCount, backupCount }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${currentCount} now, ${backupCount} in the backup`}
          style={styles.row}
        >
          <Typography style={labelStyle}>{label}</Typography>
          <Typography color="onSurfaceVariant" style={styles.count}>
            {formatNumber(currentCount)}
          </Typography>
          <Typography
            variant="strong"
            color={backupCount < currentCount ? 'warning' : 'onSurface'}
            style={styles.count}
          >
            {formatNumber(backupCount)}
          </Typography>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  label: { flex: 2 },
  stackedLabel: { flexBasis: '100%' },
  count: { flex: 1, textAlign: 'right' },
});
