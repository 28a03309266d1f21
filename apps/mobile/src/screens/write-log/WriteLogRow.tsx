import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { formatDateTime, joinDetails } from '../../domain/common/format';
import { WRITE_OUTCOMES, type WriteLogEntry } from '../../domain/tags/records';
import { spacing } from '../../theme';

export function WriteLogRow({ entry }: { entry: WriteLogEntry }) {
  const { title, tone } = WRITE_OUTCOMES[entry.outcome];
  return (
    <View style={styles.row}>
      <Text>{entry.path}</Text>
      <Text variant="bodyStrong">{`${entry.oldValue} → ${entry.newValue}`}</Text>
      <Text variant="captionStrong" color={tone}>
        {title}
      </Text>
      {entry.outcome !== 'confirmed' && (
        <Text variant="caption" color="secondary">
          {entry.detail}
        </Text>
      )}
      <Text variant="caption">{joinDetails(formatDateTime(entry.at), entry.controller)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 2, padding: spacing.md } });
