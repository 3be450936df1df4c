import { useNavigation } from '@react-navigation/native';
import { useRoadmap } from '../../hooks/useRoadmap';
import { useToast } from '../../hooks/useToast';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

export function NextRoadmapStepRow() {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { currentPhase, checkStep, uncheckStep } = useRoadmap();
  const openRoadmap = () => navigation.navigate('Roadmap');

  if (!currentPhase) {
    return (
      <ListRow
        icon="trophy"
        tone="success"
        overline="Roadmap finished"
        title="Every step is done"
        onPress={openRoadmap}
      />
    );
  }

  const step = currentPhase.steps.find(({ isChecked }) => !isChecked);

  // The next step replaces this one at once, so the toast is the only way back from here.
  async function checkWithUndo() {
    if (await checkStep(step.id)) {
      showToast({
        title: 'Step done',
        message: step.text,
        action: { label: 'Undo', onPress: () => uncheckStep(step.id) },
      });
    }
  }

  return (
    <ListRow
      icon="flag-checkered"
      tone="success"
      overline={`Next step · ${currentPhase.title}`}
      title={step.text}
      onPress={openRoadmap}
      control={
        <IconButton
          role="checkbox"
          aria-checked={false}
          icon="checkbox-blank-circle-outline"
          label={step.text}
          color="onSurfaceVariant"
          onPress={checkWithUndo}
        />
      }
    />
  );
}
