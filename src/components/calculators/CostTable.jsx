import { View, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Typography } from '../common/Typography';

/** The window width, at a font scale of 1, below which a row's label takes its own line. */
const MIN_INLINE_WIDTH = 350;

/**
 * @param columns The column headings.
 * @param rows `{ label, cells, color?, isTotal? }[]`, with one text in `cells` for each column.
 *   `color` is the color token of the row's legend swatch.
 */
export function CostTable({ columns, rows }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;
  const labelStyle = [styles.label, isStacked && styles.stackedLabel];

  return (
    <View>
      <View aria-hidden style={styles.row}>
        {!isStacked && <View style={labelStyle} />}
        {columns.map(column => (
          <Typography
            key={column}
            variant="overline"
            color="onSurfaceVariant"
            style={styles.cell}
          >
            {column}
          </Typography>
        ))}
      </View>
      {rows.map(({ label, cells, color, isTotal }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${cells.map((cell, index) => `${columns[index]} ${cell}`).join(', ')}`}
          style={[styles.row, styles.bodyRow]}
        >
          <View style={labelStyle}>
            {color && (
              <View
                style={[styles.swatch, { backgroundColor: colors[color] }]}
              />
            )}
            <Typography
              variant={isTotal ? 'strong' : 'caption'}
              style={styles.labelText}
            >
              {label}
            </Typography>
          </View>
          {cells.map((cell, index) => (
            <Typography
              key={columns[index]}
              variant={isTotal ? 'strong' : 'label'}
              style={styles.cell}
            >
              {cell}
            </Typography>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  bodyRow: {
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  label: {
    flexGrow: 1,
    flexBasis: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  stackedLabel: { flexBasis: '100%' },
  labelText: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
  cell: { flex: 1, textAlign: 'right' },
}));
