import { useState } from 'react';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { Typography } from '../common/Typography';
import { COLUMN_ROLES, describeSamples } from './columnRoles';

/** The column of each role. An optional role without one is behind "More columns". */
export function ColumnList({ analysis, onOpenRole }) {
  const { columns, columnProblem } = analysis;
  const [isExpanded, setIsExpanded] = useState(false);
  const allRoles = Object.keys(COLUMN_ROLES);
  const roles = allRoles.filter(
    role =>
      isExpanded ||
      COLUMN_ROLES[role].isMain ||
      columns[role]?.samples.length > 0 ||
      columnProblem?.role === role,
  );

  return (
    <>
      <SectionHeading>Columns</SectionHeading>
      <RowGroup>
        {roles.map(role => (
          <ListRow
            key={role}
            overline={COLUMN_ROLES[role].label}
            title={columns[role]?.header ?? 'No column'}
            trailing={
              columnProblem?.role === role && (
                <Badge tone="warning" label="Needed" />
              )
            }
            onPress={() => onOpenRole(role)}
          >
            {columns[role] && (
              <Typography
                variant="caption"
                color="onSurfaceVariant"
                numberOfLines={1}
              >
                {describeSamples(columns[role])}
              </Typography>
            )}
          </ListRow>
        ))}
      </RowGroup>
      {roles.length < allRoles.length && (
        <Button
          variant="text"
          icon="chevron-down"
          label="More columns"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
