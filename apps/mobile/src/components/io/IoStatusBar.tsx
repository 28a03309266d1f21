import { StyleSheet, View } from 'react-native';

import { getTotalCount } from '../../domain/io/statusCounts';
import { IO_STATUS_LABELS, IO_STATUSES, type IoStatus, type IoStatusCounts } from '../../domain/io/types';
import { radius, useTheme, type Theme } from '../../theme';

export function getIoStatusColor({ colors, tones }: Theme, status: IoStatus): string {
  return {
    checked: tones.success.solid,
    open: colors.accent,
    na: colors.inactive,
    problem: tones.error.solid,
  }[status];
}

/** A status that occurs always has a visible segment, however small its share. */
export function IoStatusBar({ counts }: { counts: IoStatusCounts }) {
  const theme = useTheme();
  return (
    <View
      role="img"
      aria-label={IO_STATUSES.map((status) => `${counts[status]} ${IO_STATUS_LABELS[status]}`).join(', ')}
      style={[styles.bar, getTotalCount(counts) === 0 && { backgroundColor: theme.colors.hairline }]}
    >
      {IO_STATUSES.filter((status) => counts[status] > 0).map((status) => (
        <View
          key={status}
          style={[
            styles.segment,
            { flexGrow: counts[status], backgroundColor: getIoStatusColor(theme, status) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, flexDirection: 'row', gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
  segment: { flexBasis: 0, minWidth: 6 },
});
