import { useSettings } from '../../hooks/useSettings';
import { useSettingsActions } from '../../hooks/useSettingsActions';
import { SegmentedControl } from '../common/SegmentedControl';
import { FieldFrame } from '../forms/FieldFrame';

/** A labeled choice that saves the setting `name` as soon as it changes. */
export function SettingChoice({ name, label, hint, options }) {
  const settings = useSettings();
  const { changeSettings } = useSettingsActions();
  return (
    <FieldFrame label={label} hint={hint}>
      <SegmentedControl
        label={label}
        options={options}
        value={settings[name]}
        onChange={value => changeSettings({ [name]: value })}
      />
    </FieldFrame>
  );
}
