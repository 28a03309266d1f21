import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '../../components/Text';
import { listOutstandingEvents } from '../../domain/alarms/eventLists';
import { formatCount } from '../../domain/common/format';
import type { ProjectStore } from '../../storage/ProjectStore';
import { radius, spacing, useStyles, type Theme } from '../../theme';

const MAX_DISPLAYED_COUNT = 99;

interface AlarmBadgeProps {
  store: ProjectStore;
}

/** Counts the faults that are active or cleared unseen. It is red while any of them is unacknowledged. */
export function AlarmBadge({ store }: AlarmBadgeProps) {
  const styles = useStyles(createStyles);
  const allEvents = useStore(store.state, (state) => state.alarmEvents);
  const isSimulated = useStore(store.state, (state) => state.project.useSimulator);
  const events = listOutstandingEvents(allEvents, isSimulated);
  const unacknowledgedCount = events.filter(({ ackAt }) => !ackAt).length;
  if (events.length === 0) return null;
  return (
    <View
      role="img"
      aria-label={`${formatCount(events.length, 'fault')}, ${unacknowledgedCount} not acknowledged`}
      style={[styles.badge, unacknowledgedCount > 0 && styles.unacknowledged]}
    >
      <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.2}>
        {events.length > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : events.length}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      top: spacing.xs,
      left: '50%',
      minWidth: 18,
      marginLeft: 6,
      paddingHorizontal: spacing.xs,
      paddingVertical: 2,
      alignItems: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
    unacknowledged: { backgroundColor: tones.error.text },
  });
