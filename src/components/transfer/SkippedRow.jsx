import { formatNumber } from '../../utils/formatNumber';
import { ListRow } from '../common/ListRow';
import { Typography } from '../common/Typography';

const MAX_TEXT_LENGTH = 240;

export function SkippedRow({ row: { rowNumber, reason, cells } }) {
  const text = cells
    .map(cell => cell.trim())
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow overline={`Row ${formatNumber(rowNumber)}`} title={reason}>
      <Typography variant="caption" color="onSurfaceVariant" numberOfLines={2}>
        {text.slice(0, MAX_TEXT_LENGTH)}
      </Typography>
    </ListRow>
  );
}
