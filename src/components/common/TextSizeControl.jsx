import { TEXT_SIZE_STEPS } from '../../config/typography';
import { useSettings } from '../../hooks/useSettings';
import { useSettingsActions } from '../../hooks/useSettingsActions';
import { SegmentedControl } from './SegmentedControl';

const OPTIONS = TEXT_SIZE_STEPS.map(step => ({
  value: step,
  label: String(step),
  accessibilityLabel: `Text size ${step}`,
}));

export function TextSizeControl() {
  const { textSizeStep } = useSettings();
  const { changeSettings } = useSettingsActions();
  return (
    <SegmentedControl
      label="Reading text size"
      options={OPTIONS}
      value={textSizeStep}
      onChange={step => changeSettings({ textSizeStep: step })}
    />
  );
}
