import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useGarageActions } from '../../hooks/useGarageActions';
import { useSettings } from '../../hooks/useSettings';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { FigureRow } from '../common/FigureRow';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { describeVehicle, listVehicleSpecs } from './vehicleText';

/** One vehicle's card in the Garage. */
export function GarageEntry({ vehicle, onOpen }) {
  const { distanceUnit } = useSettings();
  const { activateVehicle } = useGarageActions();

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="car-electric" size={56} />}
        title={vehicle.name}
        subtitle={describeVehicle(vehicle, distanceUnit)}
        onPress={onOpen}
      >
        {vehicle.isActive && (
          <View style={styles.badge}>
            <Badge label="Active" tone="action" />
          </View>
        )}
      </ListRow>
      <View style={styles.specs}>
        <FigureRow figures={listVehicleSpecs(vehicle, distanceUnit)} />
        {!vehicle.isActive && (
          <Button
            variant="tonal"
            isCompact
            label="Set as active"
            aria-label={`Set as active: ${vehicle.name}`}
            onPress={() => activateVehicle(vehicle)}
          />
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', marginTop: SPACING.xs },
  specs: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
