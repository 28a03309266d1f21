import { Button, ButtonRow } from '../../components/Button';
import { RowGroup, Section } from '../../components/Card';
import { IoPointSummary } from '../../components/io/IoPointSummary';
import { LiveValue } from '../../components/live/ReadingView';
import { Sheet } from '../../components/overlay/Sheet';
import { Row } from '../../components/Row';
import { ValueRow } from '../../components/ValueRow';
import {
  describeCause,
  describeDuration,
  describeSource,
  describeState,
} from '../../domain/alarms/describeAlarms';
import { isEventMonitored, type AlarmCoverage } from '../../domain/alarms/eventLists';
import { ALARM_SEVERITY_LABELS, type AlarmEvent } from '../../domain/alarms/types';
import { formatDateTime, joinDetails } from '../../domain/common/format';
import { findPointByPath } from '../../domain/io/livePath';
import { useProjectState, useSession } from '../../hooks/useSession';

interface EventSheetProps {
  event: AlarmEvent;
  coverage: AlarmCoverage;
  onShowHistory: () => void;
  onClose: () => void;
}

export function EventSheet({ event, coverage, onShowHistory, onClose }: EventSheetProps) {
  const { alarms } = useSession();
  const points = useProjectState((state) => state.ioPoints);
  const point = findPointByPath(points, event.tagPath);
  const clearedTitle = event.isClearedAfterGap ? 'Found cleared' : 'Cleared';
  return (
    <Sheet
      label={joinDetails(ALARM_SEVERITY_LABELS[event.severity], describeSource(event))}
      title={event.text}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button isStretched label="Its history" onPress={onShowHistory} />
          {!event.ackAt && (
            <Button
              isStretched
              variant="primary"
              label="Acknowledge"
              onPress={() => alarms.acknowledgeEvents([event.id])}
            />
          )}
        </ButtonRow>
      }
    >
      <RowGroup>
        {event.isSimulated === coverage.isSimulated ? (
          <Row title={event.tagPath} subtitle="Value now" trailing={<LiveValue path={event.tagPath} />} />
        ) : (
          <Row title={event.tagPath} />
        )}
        <ValueRow label="State" value={describeState(event, isEventMonitored(event, coverage))} />
        <ValueRow
          label={event.isRaisedAfterGap ? 'Found active' : 'Raised'}
          value={formatDateTime(event.raisedAt)}
        />
        <ValueRow label="Value then" value={describeCause(event)} />
        {event.ackAt ? <ValueRow label="Acknowledged" value={formatDateTime(event.ackAt)} /> : null}
        {event.clearedAt ? (
          <ValueRow
            label={event.isWithdrawn ? 'Edited' : clearedTitle}
            value={formatDateTime(event.clearedAt)}
          />
        ) : null}
        {event.clearedAt ? <ValueRow label="Lasted" value={describeDuration(event)} /> : null}
      </RowGroup>
      {point && (
        <Section title="I/O point">
          <IoPointSummary point={point} />
        </Section>
      )}
    </Sheet>
  );
}
