import { RADII } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useColumnCount } from '../../hooks/useColumnCount';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';
import { CellGrid } from './CellGrid';

const MIN_CELL_WIDTH = 56;

/** The jump index. An edge rail would leave each letter about 17 points on a small phone. */
export function LetterSheet({ letters, onSelect, onClose }) {
  const styles = useStyles();
  const columnCount = useColumnCount(MIN_CELL_WIDTH);
  return (
    <Sheet title="Jump to a letter" onClose={onClose}>
      <CellGrid columnCount={columnCount}>
        {letters.map(letter => (
          <Touchable
            key={letter}
            aria-label={`Jump to ${letter}`}
            style={styles.letter}
            onPress={() => onSelect(letter)}
          >
            <Typography variant="heading" color="primary">
              {letter}
            </Typography>
          </Touchable>
        ))}
      </CellGrid>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  letter: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
