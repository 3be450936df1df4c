import { View, useWindowDimensions } from 'react-native';
import { CONTENT_COLUMN, RADII, SPACING } from '../../../config/layout';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useReaderTextStyle } from '../../../hooks/useReaderTextStyle';
import { ReaderText } from '../ReaderText';

/** An upper estimate of a cell character's average width, as a fraction of the body font size. */
const CHARACTER_WIDTH_EM = 0.52;

/**
 * A table of cells, each `{ text, content }`. When the longest words of the columns do not fit side
 * by side, each row becomes a block of labeled values, so that no word breaks.
 */
export function MarkdownTable({ header, rows }) {
  const styles = useStyles();
  const { fontSize } = useReaderTextStyle();
  const { width, fontScale } = useWindowDimensions();

  const minWidths = header.map(
    (_, columnIndex) =>
      getLongestWordLength([header, ...rows], columnIndex) *
      fontSize *
      fontScale *
      CHARACTER_WIDTH_EM,
  );
  const requiredWidth = minWidths.reduce(
    (sum, minWidth) => sum + minWidth + SPACING.md,
    SPACING.md + 2 * SPACING.screen,
  );

  return (
    <View style={styles.table}>
      {requiredWidth <= Math.min(width, CONTENT_COLUMN.maxWidth) ? (
        <ColumnRows header={header} rows={rows} minWidths={minWidths} />
      ) : (
        <StackedRows header={header} rows={rows} />
      )}
    </View>
  );
}

function getLongestWordLength(rows, columnIndex) {
  const words = rows.flatMap(cells => cells[columnIndex].text.split(' '));
  return Math.max(...words.map(word => word.length));
}

function ColumnRows({ header, rows, minWidths }) {
  const styles = useStyles();
  return [header, ...rows].map((cells, rowIndex) => (
    <View
      key={rowIndex}
      style={[styles.row, rowIndex === 0 ? styles.header : styles.divided]}
    >
      {cells.map(({ content }, columnIndex) => (
        <ReaderText
          key={columnIndex}
          variant={rowIndex === 0 ? 'smallStrong' : 'small'}
          style={[styles.cell, { flexBasis: minWidths[columnIndex] }]}
        >
          {content}
        </ReaderText>
      ))}
    </View>
  ));
}

function StackedRows({ header, rows }) {
  const styles = useStyles();
  return rows.map((cells, rowIndex) => (
    <View key={rowIndex} style={[styles.block, rowIndex > 0 && styles.divided]}>
      {cells.map(({ content }, columnIndex) => (
        <ReaderText
          key={columnIndex}
          variant={columnIndex === 0 ? 'smallStrong' : 'small'}
        >
          {header[columnIndex].text !== '' && (
            <ReaderText variant="small" color="onSurfaceVariant">
              {`${header[columnIndex].text}: `}
            </ReaderText>
          )}
          {content}
        </ReaderText>
      ))}
    </View>
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  header: { backgroundColor: colors.surfaceVariant },
  divided: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  cell: { flexGrow: 1, flexShrink: 1 },
  block: { gap: SPACING.xs, padding: SPACING.md },
}));
