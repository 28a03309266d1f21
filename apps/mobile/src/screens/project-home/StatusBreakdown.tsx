import { StyleSheet, View } from 'react-native';

import { getIoStatusColor } from '../../components/io/IoStatusBar';
import { Text } from '../../components/Text';
import { formatInteger } from '../../domain/common/format';
import { getStatusPercentage } from '../../domain/io/statusCounts';
import { IO_STATUS_LABELS, IO_STATUSES, type IoStatusCounts } from '../../domain/io/types';
import { spacing, useTheme } from '../../theme';

export function StatusBreakdown({ counts }: { counts: IoStatusCounts }) {
  const theme = useTheme();
  return (
    <View style={styles.container}>
      {IO_STATUSES.map((status) => (
        <View key={status} style={[styles.statistic, { borderLeftColor: getIoStatusColor(theme, status) }]}>
          <Text variant="label">{IO_STATUS_LABELS[status]}</Text>
          <Text variant="sheetTitle">{formatInteger(counts[status])}</Text>
          <Text variant="caption">{`${getStatusPercentage(counts, status)} %`}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.xs },
  statistic: { flex: 1, paddingLeft: spacing.sm, borderLeftWidth: 3 },
});
