import { describeInterval } from '../../domain/maintenanceText';
import { useSettings } from '../../hooks/useSettings';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { getItemIcon } from './getItemIcon';

/** The names and intervals of the `items` that a form records a service for. */
export function ItemList({ items }) {
  const { distanceUnit } = useSettings();
  return (
    <RowGroup>
      {items.map(item => (
        <ListRow
          key={item.id}
          icon={getItemIcon(item)}
          title={item.name}
          subtitle={describeInterval(item, distanceUnit)}
        />
      ))}
    </RowGroup>
  );
}
