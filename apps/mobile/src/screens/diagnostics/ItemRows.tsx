import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { Text, type TextColor } from '../../components/Text';
import type { DiagnosticItem } from '../../domain/diagnostics/items';
import { spacing } from '../../theme';

export function getItemColor({ tone }: DiagnosticItem, isStale: boolean): TextColor {
  return isStale ? 'stale' : (tone ?? 'main');
}

interface ItemRowsProps {
  items: readonly DiagnosticItem[];
  isStale?: boolean;
  /** Further rows. */
  children?: ReactNode;
}

/** Label and value rows. They are not touch targets, so they are lower than a Row. */
export function ItemRows({ items, isStale = false, children }: ItemRowsProps) {
  return (
    <RowGroup>
      {items.map((item) => (
        <View key={item.label} role="group" aria-label={item.label} style={styles.row}>
          <Text color="secondary">{item.label}</Text>
          <Text
            selectable
            variant={item.tone === 'muted' ? 'body' : 'bodyStrong'}
            color={getItemColor(item, isStale)}
            style={styles.value}
          >
            {item.value}
          </Text>
          {item.detail ? (
            <Text variant="caption" style={styles.detail}>
              {item.detail}
            </Text>
          ) : null}
        </View>
      ))}
      {children}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  value: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
  detail: { width: '100%', textAlign: 'right' },
});
