import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { RowGroupItem } from './Card';

interface GroupedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  data: readonly Item[];
  keyExtractor: (item: Item, index: number) => string;
  /** Rows are recycled, so a row component must not keep state that belongs to its item. */
  renderRow: (item: Item, index: number) => ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list with the appearance of a RowGroup. */
export function GroupedList<Item>({ data, renderRow, ...props }: GroupedListProps<Item>) {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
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

const styles = StyleSheet.create({ content: { paddingBottom: spacing.lg } });
