import type { ReactNode } from 'react';

import { RowGroupItem } from '../Card';
import { VirtualList, type VirtualListProps } from './VirtualList';

interface GroupedListProps<Item> extends Omit<VirtualListProps<Item>, 'data' | 'renderItem'> {
  data: readonly Item[];
  keyExtractor: (item: Item, index: number) => string;
  renderRow: (item: Item, index: number) => ReactNode;
}

/** A VirtualList with the appearance of a RowGroup. */
export function GroupedList<Item>({ data, renderRow, ...props }: GroupedListProps<Item>) {
  return (
    <VirtualList
      {...props}
      data={data}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === data.length - 1}>
          {renderRow(item, index)}
        </RowGroupItem>
      )}
    />
  );
}
