import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** The chosen file, with a button that replaces it. */
export function FileRow({ icon, name, subtitle, onChooseFile }) {
  return (
    <RowGroup>
      <ListRow
        icon={icon}
        title={name}
        subtitle={subtitle}
        control={
          <IconButton
            icon="folder-open-outline"
            label="Choose another file"
            color="accent"
            onPress={onChooseFile}
          />
        }
      />
    </RowGroup>
  );
}
