import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { StorageProblemNotices } from '../../components/feedback/StorageProblemNotices';
import { ContinueReadingRow } from '../../components/guide/ContinueReadingRow';
import { NextRoadmapStepRow } from '../../components/guide/NextRoadmapStepRow';
import { OwnerHeader } from '../../components/home/OwnerHeader';
import { ShortcutGrid } from '../../components/home/ShortcutGrid';
import { WelcomeHeader } from '../../components/home/WelcomeHeader';
import { BrandScreen } from '../../components/layout/BrandScreen';
import { MaintenanceRow } from '../../components/maintenance/MaintenanceRow';
import { useActiveVehicle } from '../../hooks/useVehicle';

export function HomeTabScreen({ navigation }) {
  const vehicle = useActiveVehicle();

  return (
    <BrandScreen
      header={vehicle ? <OwnerHeader vehicle={vehicle} /> : <WelcomeHeader />}
    >
      <StorageProblemNotices />
      <RowGroup>
        <ContinueReadingRow />
        {vehicle ? (
          <MaintenanceRow vehicleId={vehicle.id} />
        ) : (
          <ListRow
            icon="piggy-bank"
            tone="success"
            overline="Still deciding?"
            title="See what you would save"
            onPress={() =>
              navigation.navigate('Calculator', { calculatorId: 'ev-vs-gas' })
            }
          />
        )}
        <NextRoadmapStepRow />
      </RowGroup>
      <ShortcutGrid />
    </BrandScreen>
  );
}
