import { Sheet } from '../../common/Sheet';
import { TextSizeControl } from '../../common/TextSizeControl';
import { Typography } from '../../common/Typography';

export function TextSizeSheet({ onClose }) {
  return (
    <Sheet hasClearBackdrop title="Text size" onClose={onClose}>
      <TextSizeControl />
      <Typography variant="caption" color="onSurfaceVariant">
        From 1, the smallest, to 5, the largest.
      </Typography>
    </Sheet>
  );
}
