import { useEffect, useRef, type ReactNode, type RefObject } from 'react';

import { RowGroupItem } from '../Card';
import { VirtualList, type VirtualListProps, type VirtualListRef } from './VirtualList';

interface GroupedListProps<Item> extends Omit<VirtualListProps<Item>, 'data' | 'renderItem'> {
  ref?: RefObject<VirtualListRef<Item> | null>;
  /** The list scrolls to its start when this changes, as a search or filter does. */
  scrollResetKey?: unknown;
  data: readonly Item[];
  keyExtractor: (item: Item, index: number) => string;
  renderRow: (item: Item, index: number) => ReactNode;
}

/** A VirtualList with the appearance of a RowGroup. */
export function GroupedList<Item>({
  ref,
  scrollResetKey,
  data,
  renderRow,
  ...props
}: GroupedListProps<Item>) {
  const defaultRef = useRef<VirtualListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  const previousKeyRef = useRef(scrollResetKey);
  useEffect(() => {
    if (previousKeyRef.current === scrollResetKey) return;
    previousKeyRef.current = scrollResetKey;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, scrollResetKey]);
  return (
    <VirtualList
      {...props}
      ref={listRef}
      data={data}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === data.length - 1}>
          {renderRow(item, index)}
        </RowGroupItem>
      )}
    />
  );
}
