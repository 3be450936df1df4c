import { describeStorageProblem } from '../../domain/storageMessages';
import { useStorageProblems } from '../../hooks/useStorageStatus';
import { Notice } from '../common/Notice';

/** Shows one notice for each kind of problem that the last load of the user data found. */
export function StorageProblemNotices() {
  const { problems, retryLoad, acknowledgeCorruption } = useStorageProblems();

  return [...new Set(Object.values(problems))].map(problem => (
    <Notice
      key={problem}
      tone="error"
      icon="database-alert"
      title="Some data did not load"
      message={describeStorageProblem(
        problem,
        Object.keys(problems).filter(name => problems[name] === problem),
      )}
      action={
        problem === 'corrupt'
          ? { label: 'Dismiss', onPress: acknowledgeCorruption }
          : { label: 'Try again', onPress: retryLoad }
      }
    />
  ));
}
