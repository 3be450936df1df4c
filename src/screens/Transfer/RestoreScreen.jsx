import { FilePrompt } from '../../components/transfer/FilePrompt';
import { RestoreReview } from '../../components/transfer/RestoreReview';
import { APP_IMAGES } from '../../content/appImages';
import { readBackup } from '../../domain/backup/readBackup';
import { usePickedFile } from '../../hooks/usePickedFile';

const TITLE = 'Restore a backup';

const FACTS = [
  {
    icon: 'file-search-outline',
    title: 'Find the file',
    subtitle: 'Its name starts with "ohmward-backup".',
  },
  {
    icon: 'eye-outline',
    tone: 'success',
    title: 'See what it holds first',
    subtitle: 'Nothing changes until you confirm.',
  },
];

export function RestoreScreen() {
  const picker = usePickedFile(readBackup, 'Checking the backup');
  return picker.file ? (
    <RestoreReview title={TITLE} picker={picker} />
  ) : (
    <FilePrompt
      title={TITLE}
      image={APP_IMAGES.backup}
      heading="Pick up where you left off"
      message="Bring back your garage, logs, progress and settings, from this phone or another."
      facts={FACTS}
      buttonLabel="Choose a backup file"
      picker={picker}
    />
  );
}
