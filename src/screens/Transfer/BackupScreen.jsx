import { Notice } from '../../components/common/Notice';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StorageProblemNotices } from '../../components/feedback/StorageProblemNotices';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { BackupSection } from '../../components/transfer/BackupSection';
import { SpreadsheetSection } from '../../components/transfer/SpreadsheetSection';
import { TransferFooter } from '../../components/transfer/TransferFooter';
import { useFileExport } from '../../hooks/useFileExport';

/** With a `vehicleId`, the screen leads with that vehicle's import and exports. */
export function BackupScreen({ route }) {
  const vehicleId = route.params?.vehicleId;
  const { progress, saveBackup, exportCsv } = useFileExport();
  const backup = <BackupSection onSaveBackup={saveBackup} />;
  const spreadsheets = (
    <SpreadsheetSection initialVehicleId={vehicleId} onExport={exportCsv} />
  );

  return (
    <Screen title={vehicleId ? 'Import and export' : 'Backup and restore'}>
      <ScrollBody>
        <StorageProblemNotices />
        {vehicleId ? spreadsheets : backup}
        <SectionHeading>{vehicleId ? 'Backup' : 'Spreadsheets'}</SectionHeading>
        {vehicleId ? backup : spreadsheets}
        <Notice
          icon="shield-lock-outline"
          message="Ohmward sends nothing anywhere. Your data goes only into the files that you save, and anyone with such a file can read it."
        />
      </ScrollBody>
      <TransferFooter progress={progress} />
    </Screen>
  );
}
