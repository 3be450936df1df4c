import { View } from 'react-native';
import { RADII, SPACING } from '../../config/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useColumnCount } from '../../hooks/useColumnCount';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';
import { CellGrid } from './CellGrid';
import { ConnectorFace } from './ConnectorFace';

const MIN_CELL_WIDTH = 70;
const MAX_COLUMN_COUNT = 4;
const FACE_SIZE = 56;

/** Chooses one of `connectors` by its face. A `selectedId` of null selects them all. */
export function ConnectorPicker({ connectors, selectedId, onSelect }) {
  const columnCount = useColumnCount(MIN_CELL_WIDTH);
  return (
    <CellGrid
      role="radiogroup"
      aria-label="Connector"
      columnCount={Math.min(columnCount, MAX_COLUMN_COUNT)}
    >
      <Option
        label="All plugs"
        isSelected={selectedId === null}
        onPress={() => onSelect(null)}
      >
        <IconTile icon="view-grid" size={FACE_SIZE} />
      </Option>
      {connectors.map(connector => (
        <Option
          key={connector.id}
          label={connector.shortName}
          isSelected={connector.id === selectedId}
          onPress={() => onSelect(connector.id)}
        >
          <ConnectorFace connector={connector} size={FACE_SIZE} />
        </Option>
      ))}
    </CellGrid>
  );
}

function Option({ label, isSelected, onPress, children }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.option}
      onPress={onPress}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        {children}
      </View>
      <Typography
        variant="badge"
        color={isSelected ? 'accent' : 'onSurfaceVariant'}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { alignItems: 'center', gap: SPACING.xs },
  frame: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADII.card,
  },
  selectedFrame: { borderColor: colors.accent },
}));
