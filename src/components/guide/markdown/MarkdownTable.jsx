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

  const characterWidth = fontSize * fontScale * CHARACTER_WIDTH_EM;
  const columnStyles = header.map((_, columnIndex) =>
    getColumnStyle(
      [header, ...rows].map(cells => cells[columnIndex].text),
      characterWidth,
    ),
  );
  const requiredWidth = columnStyles.reduce(
    (sum, { flexBasis }) => sum + flexBasis + SPACING.md,
    SPACING.md + 2 * SPACING.screen,
  );

  return (
    <View style={styles.table}>
      {requiredWidth <= Math.min(width, CONTENT_COLUMN.maxWidth) ? (
        <ColumnRows header={header} rows={rows} columnStyles={columnStyles} />
      ) : (
        <StackedRows header={header} rows={rows} />
      )}
    </View>
  );
}

/** A column fits its longest word, and takes spare width in proportion to its longest cell. */
function getColumnStyle(texts, characterWidth) {
  const getMaxLength = strings =>
    Math.max(...strings.map(({ length }) => length));
  return {
    flexBasis:
      getMaxLength(texts.flatMap(text => text.split(' '))) * characterWidth,
    flexGrow: getMaxLength(texts),
    flexShrink: 1,
  };
}

function ColumnRows({ header, rows, columnStyles }) {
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
          style={columnStyles[columnIndex]}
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
  block: { gap: SPACING.xs, padding: SPACING.md },
}));
