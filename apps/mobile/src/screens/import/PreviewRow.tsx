import { StyleSheet, View } from 'react-native';

import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { joinDetails } from '../../domain/common/format';
import { spacing, type Tone } from '../../theme';
import type { PreviewItem } from './previewItems';

const PILLS: Record<PreviewItem['action'], { label: string; tone: Tone }> = {
  add: { label: 'New', tone: 'success' },
  update: { label: 'Update', tone: 'warning' },
  keep: { label: 'Unchanged', tone: 'neutral' },
  error: { label: 'Error', tone: 'error' },
  warning: { label: 'Warning', tone: 'warning' },
  skip: { label: 'Skipped', tone: 'neutral' },
};

interface PreviewRowProps {
  item: PreviewItem;
}

export function PreviewRow({ item }: PreviewRowProps) {
  const { title, detail } = item.getText();
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Text variant="label" style={styles.location}>
          {joinDetails(`Row ${item.location.rowNumber}`, item.location.sheetName)}
        </Text>
        <Pill {...PILLS[item.action]} />
      </View>
      <Text numberOfLines={6}>{title}</Text>
      {detail ? (
        <Text variant="caption" numberOfLines={6}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  location: { flex: 1 },
});
