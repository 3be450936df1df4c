import { FlashList } from '@shopify/flash-list';
import { useContentStyle } from '../../hooks/useContentStyle';

/** FlashList's default would keep a row that is added at the top out of view. */
const VISIBLE_POSITION_DISABLED = { disabled: true };

/** The content of a Screen as a FlashList, which mounts only the rows in view. */
export function VirtualList({ hasAddButton, ...listProps }) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={VISIBLE_POSITION_DISABLED}
      contentContainerStyle={useContentStyle(hasAddButton)}
      {...listProps}
    />
  );
}
