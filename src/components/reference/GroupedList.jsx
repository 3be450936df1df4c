import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { RowGroupSegment } from '../common/RowGroup';
import { VirtualList } from '../layout/VirtualList';

/**
 * A virtualized list of headings, each above a card of rows. Empty groups are left out.
 *
 * @param groups `{ key, records }[]`. `getRecordKey` is unique across all groups.
 * @param ref Receives `scrollToGroup(key)`.
 * @param initialRecordKey The row at which the list opens.
 * @param filterKey The list scrolls to its start when this changes.
 */
export function GroupedList({
  ref,
  groups,
  renderHeading,
  renderRecord,
  getRecordKey = getRecordId,
  initialRecordKey,
  filterKey,
  ...listProps
}) {
  const listRef = useRef(null);
  const filterKeyRef = useRef(filterKey);
  const items = useMemo(
    () => flattenGroups(groups, getRecordKey),
    [getRecordKey, groups],
  );
  const findItemIndex = key => items.findIndex(item => item.key === key);

  useImperativeHandle(ref, () => ({
    scrollToGroup: groupKey =>
      listRef.current.scrollToIndex({
        index: findItemIndex(getHeadingKey(groupKey)),
        animated: false,
      }),
  }));

  useEffect(() => {
    if (filterKeyRef.current !== filterKey) {
      filterKeyRef.current = filterKey;
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [filterKey]);

  const renderItem = ({ item }) =>
    item.type === 'heading' ? (
      <View style={styles.heading}>{renderHeading(item.group)}</View>
    ) : (
      <RowGroupSegment isFirst={item.isFirst} isLast={item.isLast}>
        {renderRecord(item.record)}
      </RowGroupSegment>
    );

  return (
    <VirtualList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      initialScrollIndex={initialRecordKey && findItemIndex(initialRecordKey)}
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}

function getRecordId(record) {
  return record.id;
}

function getHeadingKey(groupKey) {
  return `heading:${groupKey}`;
}

function flattenGroups(groups, getRecordKey) {
  return groups
    .filter(({ records }) => records.length > 0)
    .flatMap(group => [
      { type: 'heading', key: getHeadingKey(group.key), group },
      ...group.records.map((record, index) => ({
        type: 'record',
        key: getRecordKey(record),
        record,
        isFirst: index === 0,
        isLast: index === group.records.length - 1,
      })),
    ]);
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.sm },
});
