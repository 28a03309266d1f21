import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme';

const DRAW_DISTANCE = 120;

export type VirtualListRef<Item> = FlashListRef<Item>;

export interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<VirtualListRef<Item>>;
}

/** FlashList throws if a layout event arrives for an index that the data no longer has, as after a search. */
function ListCell({ onLayout, ...props }: ViewProps) {
  const layoutHandlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    layoutHandlerRef.current = onLayout;
    return () => {
      layoutHandlerRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => layoutHandlerRef.current?.(event)} />;
}

/** Rows are recycled, so a row component must not keep state that belongs to its item. */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
  return (
    <FlashList
      tabIndex={0}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      CellRendererComponent={ListCell}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.lg } });
