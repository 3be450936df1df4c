import { FilePrompt } from '../../components/transfer/FilePrompt';
import { ImportReview } from '../../components/transfer/ImportReview';
import { APP_IMAGES } from '../../content/appImages';
import { readCsvTable } from '../../domain/csv/readCsvTable';
import { usePickedFile } from '../../hooks/usePickedFile';
import { useVehicle } from '../../hooks/useVehicle';

const TITLE = 'Import charging history';

const FACTS = [
  {
    icon: 'table',
    title: 'A date and kWh are enough',
    subtitle: 'Cost, location and type come along when the file has them.',
  },
  {
    icon: 'eye-outline',
    tone: 'success',
    title: 'Preview before you import',
    subtitle: 'Sessions already in your log are left out.',
  },
];

export function CsvImportScreen({ route }) {
  const vehicle = useVehicle(route.params.vehicleId);
  const picker = usePickedFile(readCsvTable, 'Reading the file');
  if (!vehicle) {
    return null;
  }
  return picker.file ? (
    <ImportReview
      key={picker.file.id}
      title={TITLE}
      vehicle={vehicle}
      picker={picker}
    />
  ) : (
    <FilePrompt
      title={TITLE}
      image={APP_IMAGES.emptyCharging}
      heading="Bring your history along"
      message={`Add past sessions to ${vehicle.name} from a CSV file of your charger, charging network or spreadsheet.`}
      facts={FACTS}
      buttonLabel="Choose a CSV file"
      picker={picker}
    />
  );
}
