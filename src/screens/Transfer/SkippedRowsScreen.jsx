import { RowGroupSegment } from '../../components/common/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/layout/VirtualList';
import { SkippedRow } from '../../components/transfer/SkippedRow';
import { formatCount } from '../../utils/formatNumber';

export function SkippedRowsScreen({ route }) {
  const { skippedRows } = route.params;
  return (
    <Screen title={formatCount(skippedRows.length, 'skipped row')}>
      <VirtualList
        data={skippedRows}
        keyExtractor={row => String(row.rowNumber)}
        renderItem={({ item, index }) => (
          <RowGroupSegment
            isFirst={index === 0}
            isLast={index === skippedRows.length - 1}
          >
            <SkippedRow row={item} />
          </RowGroupSegment>
        )}
      />
    </Screen>
  );
}
