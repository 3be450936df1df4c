import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../../hooks/useConfirm';
import { useRestore } from '../../hooks/useRestore';
import { formatDate, toLocalDate } from '../../utils/dates';
import { formatCount, formatNumber } from '../../utils/formatNumber';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { SectionHeading } from '../common/SectionHeading';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { ContentsTable } from './ContentsTable';
import { FileRow } from './FileRow';
import { SummarySurface } from './SummarySurface';
import { TransferFooter } from './TransferFooter';

const MAX_NAMED_VEHICLE_COUNT = 3;

/** Shows what a valid backup holds and what it replaces. `picker` is the result of usePickedFile. */
export function RestoreReview({ title, picker }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { createdAt, data } = picker.file.content;
  const { comparison, progress, restore } = useRestore(data);
  const backupDate = formatDate(toLocalDate(new Date(createdAt)));
  const hasCurrentRecords = comparison.some(row => row.currentCount > 0);

  async function restoreAfterConfirmation() {
    const isConfirmed = await confirm({
      title: 'Replace everything on this phone?',
      message: `Your garage, logs, progress and settings become those of ${backupDate}. It cannot be undone.`,
      confirmLabel: 'Replace and restore',
      isDestructive: true,
    });
    if (isConfirmed && (await restore())) {
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    }
  }

  return (
    <Screen title={title}>
      <ScrollBody>
        <SummarySurface
          overline="Backup from"
          title={backupDate}
          caption={describeVehicles(data.vehicles)}
          figures={[
            {
              label: 'Sessions',
              value: formatNumber(data.chargeSessions.length),
            },
            { label: 'Trips', value: formatNumber(data.trips.length) },
            {
              label: 'Units',
              value: `${data.settings.distanceUnit} · ${data.settings.currency}`,
            },
          ]}
        />
        {hasCurrentRecords && (
          <Notice
            tone="warning"
            icon="swap-horizontal"
            title="This replaces what is on this phone"
            message="Nothing is merged. To keep your current data, go back and save a backup of it first."
          />
        )}
        {comparison.length > 0 && (
          <>
            <SectionHeading>What changes</SectionHeading>
            <ContentsTable comparison={comparison} />
          </>
        )}
        <FileRow
          icon="file-check-outline"
          name={picker.file.name}
          subtitle="Checked and complete"
          onChooseFile={picker.chooseFile}
        />
      </ScrollBody>
      <TransferFooter progress={progress ?? picker.progress}>
        <Button
          variant="action"
          label="Restore this backup"
          onPress={restoreAfterConfirmation}
        />
      </TransferFooter>
    </Screen>
  );
}

function describeVehicles(vehicles) {
  return vehicles.length > 0 && vehicles.length <= MAX_NAMED_VEHICLE_COUNT
    ? vehicles.map(vehicle => vehicle.name).join(', ')
    : formatCount(vehicles.length, 'vehicle');
}
