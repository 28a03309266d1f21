import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../domain/common/format';
import { findAdjacentSampleMs, type CursorReadout } from '../../domain/trends/chart/viewport';
import type { TrendData } from '../../domain/trends/TrendHistory';
import { formatPreciseTime } from '../../domain/trends/trendText';
import { spacing, TOUCH_TARGET, type Tone } from '../../theme';
import type { ChartNavigation } from './useChartNavigation';

const PAN_FRACTION = 0.5;
const ZOOM_FACTOR = 2;

interface ToolbarProps {
  navigation: ChartNavigation;
  data: TrendData;
}

/** The visible alternative to each chart gesture. */
export function ChartToolbar({ navigation, data, children }: ToolbarProps & { children: ReactNode }) {
  const { range, cursorMs, panRange, zoomRange, setCursor, clearCursor } = navigation;
  const dataRange = data.range ?? range;
  const isAtStart = range.startMs <= dataRange.startMs + 1;
  const isAtEnd = range.endMs >= dataRange.endMs;
  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="chevron-back"
        label="Earlier"
        disabled={isAtStart}
        onPress={() => panRange(-PAN_FRACTION)}
      />
      <IconButton
        icon="chevron-forward"
        label="Later"
        disabled={isAtEnd}
        onPress={() => panRange(PAN_FRACTION)}
      />
      <IconButton icon="remove" label="Zoom out" onPress={() => zoomRange(1 / ZOOM_FACTOR)} />
      <IconButton icon="add" label="Zoom in" onPress={() => zoomRange(ZOOM_FACTOR)} />
      {cursorMs === undefined ? (
        <IconButton icon="pin-outline" label="Show cursor" onPress={() => setCursor()} />
      ) : (
        <IconButton icon="pin" label="Hide cursor" onPress={clearCursor} />
      )}
      {children}
    </View>
  );
}

interface ToolbarPillProps {
  label: string;
  accessibilityLabel?: string;
  tone?: Tone;
  onPress: () => void;
}

export function ToolbarPill({ label, accessibilityLabel = label, tone, onPress }: ToolbarPillProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.pillButton}>
      <Pill label={label} tone={tone} />
    </Touchable>
  );
}

export function CursorToolbar({ navigation, data, cursor }: ToolbarProps & { cursor: CursorReadout }) {
  const stepCursor = (direction: -1 | 1) =>
    navigation.setCursor(findAdjacentSampleMs(data, cursor.timeMs, direction));
  return (
    <View style={styles.toolbar}>
      <IconButton icon="caret-back" label="Previous sample" onPress={() => stepCursor(-1)} />
      <IconButton icon="caret-forward" label="Next sample" onPress={() => stepCursor(1)} />
      <View style={styles.cursorTime}>
        <Text variant="label">Cursor · {formatDate(cursor.timeMs)}</Text>
        <Text variant="bodyStrong">{formatPreciseTime(cursor.timeMs)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  pillButton: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: 'auto',
    paddingRight: spacing.sm,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  cursorTime: { flex: 1, alignItems: 'flex-end', paddingRight: spacing.md },
});
