import { useController } from 'react-hook-form';
import { SegmentedControl } from '../common/SegmentedControl';
import { FieldFrame } from './FieldFrame';

/** A SegmentedControl bound to the field `name` of the enclosing form. */
export function ChoiceField({ name, label, badge, hint, options }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame
      label={label}
      badge={badge}
      hint={hint}
      error={fieldState.error?.message}
    >
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
