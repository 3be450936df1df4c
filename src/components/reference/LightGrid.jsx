import { Fragment } from 'react';
import { RADII, SPACING } from '../../config/layout';
import { SEVERITIES, SYMBOL_COLORS } from '../../content/warningLights';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useColumnCount } from '../../hooks/useColumnCount';
import { SectionHeading } from '../common/SectionHeading';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';
import { ScrollBody } from '../layout/ScrollBody';
import { CellGrid } from './CellGrid';
import { LightSymbol } from './LightSymbol';

const MIN_CELL_WIDTH = 64;

/** The symbols of `lights`, grouped by color because that is what a driver can see. */
export function LightGrid({ lights, footer, onOpenLight }) {
  const columnCount = useColumnCount(MIN_CELL_WIDTH);
  const groups = Object.entries(SYMBOL_COLORS)
    .map(([color, { label }]) => ({
      label,
      records: lights.filter(light => light.color === color),
    }))
    .filter(({ records }) => records.length > 0);

  return (
    <ScrollBody keyboardDismissMode="on-drag">
      {groups.map(({ label, records }) => (
        <Fragment key={label}>
          <SectionHeading>{label}</SectionHeading>
          <CellGrid columnCount={columnCount}>
            {records.map(light => (
              <LightCell
                key={light.id}
                light={light}
                onPress={() => onOpenLight(light.id)}
              />
            ))}
          </CellGrid>
        </Fragment>
      ))}
      {footer}
    </ScrollBody>
  );
}

function LightCell({ light, onPress }) {
  const styles = useStyles();
  const severityLabel = SEVERITIES[light.severity].label;
  return (
    <Touchable
      aria-label={`${light.name}, ${severityLabel}. ${light.appearance}`}
      style={styles.cell}
      onPress={onPress}
    >
      <LightSymbol light={light} size={56} />
      <Typography variant="badge" color="onHeaderVariant">
        {severityLabel}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    alignItems: 'center',
    paddingTop: 2,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.dashboard,
  },
}));
