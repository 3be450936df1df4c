import { Sheet } from '../common/Sheet';
import { Typography } from '../common/Typography';
import { COLUMN_ROLES, describeSamples } from './columnRoles';
import { RadioList } from './RadioList';

/** Lets the user choose the column of `role`. `onChoose` receives its index, or null for none. */
export function ColumnSheet({ role, analysis, onChoose, onClose }) {
  const { label, hint } = COLUMN_ROLES[role];
  const choices = analysis.allColumns.map(column => ({
    value: column.index,
    label: column.header,
    detail: describeSamples(column),
  }));

  return (
    <Sheet overline="Choose a column" title={label} onClose={onClose}>
      <Typography color="onSurfaceVariant">{hint}</Typography>
      <RadioList
        label={label}
        choices={[{ value: null, label: 'No column' }, ...choices]}
        value={analysis.columns[role]?.index ?? null}
        onChange={index => {
          onChoose(role, index);
          onClose();
        }}
      />
    </Sheet>
  );
}
