import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeCause, describeDuration } from '../../domain/alarms/describeAlarms';
import { ALARM_SEVERITY_LABELS, type AlarmEvent } from '../../domain/alarms/types';
import {
  formatDate,
  formatDateTime,
  formatDuration,
  formatTime,
  joinDetails,
} from '../../domain/common/format';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { SeverityIcon } from './SeverityIcon';

interface EventStatusProps {
  event: AlarmEvent;
  isMonitored: boolean;
}

interface EventRowProps extends EventStatusProps {
  onSelect: (eventId: string) => void;
}

function UnclearedTime({ event: { raisedAt, isRaisedAfterGap }, isMonitored }: EventStatusProps) {
  const timeMs = useCurrentTime();
  const duration = formatDuration(Math.max(1000, timeMs - Date.parse(raisedAt)));
  return (
    <Text variant="caption">
      {joinDetails(
        formatDate(raisedAt) === formatDate(timeMs) ? formatTime(raisedAt) : formatDateTime(raisedAt),
        isMonitored && `for ${isRaisedAfterGap ? 'at least ' : ''}${duration}`,
      )}
    </Text>
  );
}

function StatePills({ event: { state, ackAt, isWithdrawn }, isMonitored }: EventStatusProps) {
  if (state === 'cleared') {
    const label = isWithdrawn ? 'Ended by an edit' : ackAt ? 'Cleared' : 'Cleared unseen';
    return <Pill label={label} tone={ackAt ? 'neutral' : 'warning'} />;
  }
  return (
    <>
      {!isMonitored && <Pill label="Not monitored" tone="warning" />}
      {state === 'acknowledged' && <Pill label="Acknowledged" />}
      {state === 'active' && isMonitored && <Pill label="Active" tone="error" />}
    </>
  );
}

export const EventRow = memo(function EventRow({ event, isMonitored, onSelect }: EventRowProps) {
  const { alarms } = useSession();
  const isCleared = event.state === 'cleared';
  return (
    <View style={styles.row}>
      <Touchable onPress={() => onSelect(event.id)} style={styles.content}>
        <SeverityIcon severity={event.severity} isActive={!isCleared && isMonitored} />
        <View style={styles.text}>
          <Text variant={event.ackAt ? 'body' : 'bodyStrong'}>{event.text}</Text>
          {isCleared ? (
            <Text variant="caption">{`${formatTime(event.raisedAt)} · for ${describeDuration(event)}`}</Text>
          ) : (
            <UnclearedTime event={event} isMonitored={isMonitored} />
          )}
          {event.level !== 'digital' && <Text variant="caption">{describeCause(event)}</Text>}
          <View style={styles.status}>
            <StatePills event={event} isMonitored={isMonitored} />
            <Text variant="caption">
              {joinDetails(ALARM_SEVERITY_LABELS[event.severity], event.isSimulated && 'Simulator')}
            </Text>
          </View>
        </View>
      </Touchable>
      {!event.ackAt && (
        <Button
          label="Ack"
          accessibilityLabel={`Acknowledge ${event.text}`}
          onPress={() => alarms.acknowledgeEvents([event.id])}
          style={styles.button}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.xs,
  },
  text: { flex: 1, minWidth: 0 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    columnGap: 6,
    paddingTop: spacing.xs,
  },
  button: { paddingHorizontal: spacing.md },
});
