import { Button } from '../../components/Button';
import { RowGroup, Section } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IoStatusPill } from '../../components/io/IoStatusIcon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatAge, formatCount, joinDetails } from '../../domain/common/format';
import { findPointByPathKey, isAwaitingInputChange } from '../../domain/io/loop-check/checkEvidence';
import { formatTrace, isToggling } from '../../domain/io/loop-check/signalTrace';
import { listUnexpectedActivities, type SignalActivity } from '../../domain/io/loop-check/watchState';
import type { IoPoint } from '../../domain/io/types';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useProjectState, useSession } from '../../hooks/useSession';
import { useWatcherState } from './useWatcherState';

const MAX_ROW_COUNT = 8;

function usePointAtPath(pathKey: string | undefined): IoPoint | undefined {
  const points = useProjectState((state) => state.ioPoints);
  return pathKey === undefined ? undefined : findPointByPathKey(points, pathKey);
}

interface UnexpectedChangeNoticeProps {
  expectedPoint: IoPoint;
}

/** Names the input that most recently began to change while `expectedPoint` was expected. */
export function UnexpectedChangeNotice({ expectedPoint }: UnexpectedChangeNoticeProps) {
  const { watcher } = useSession().loopCheck;
  const activity = useWatcherState(({ watch }) => listUnexpectedActivities(watch)[0]);
  const otherCount = useWatcherState(({ watch }) => listUnexpectedActivities(watch).length - 1);
  const isInstead = useWatcherState(({ watch }) => isAwaitingInputChange(expectedPoint, watch.observation));
  const point = usePointAtPath(activity?.pathKey);
  if (!activity || !point) return null;
  const advice = isToggling(activity.trace) ? 'keeps toggling' : isInstead && 'check for swapped wires';
  return (
    <Notice
      tone={isInstead ? 'warning' : 'neutral'}
      icon="swap-horizontal"
      title={`${point.tag} changed ${isInstead ? 'instead' : 'as well'}`}
      message={joinDetails(
        point.terminal,
        advice,
        otherCount > 0 && `${formatCount(otherCount, 'more input')} changed`,
      )}
    >
      {isToggling(activity.trace) && (
        <Button
          icon="notifications-off-outline"
          label="Mute this input"
          onPress={() => watcher.setInputMuted(activity.pathKey, true)}
        />
      )}
    </Notice>
  );
}

function ChangeAge({ changedAtMs }: { changedAtMs: number }) {
  return <Text variant="caption">{formatAge(useCurrentTime() - changedAtMs)} ago</Text>;
}

function ActivityRow({
  activity: { pathKey, trace, changedAtMs, stepNumber },
}: {
  activity: SignalActivity;
}) {
  const { watcher } = useSession().loopCheck;
  const isCurrentStep = useWatcherState(({ watch }) => watch.stepNumber === stepNumber);
  const point = usePointAtPath(pathKey);
  const tag = point?.tag ?? pathKey;
  return (
    <Row
      title={tag}
      subtitle={joinDetails(point?.terminal, formatTrace(trace))}
      trailing={
        point && point.status !== 'open' && !isCurrentStep ? (
          <IoStatusPill status={point.status} />
        ) : (
          <ChangeAge changedAtMs={changedAtMs} />
        )
      }
      action={
        <IconButton
          icon="notifications-off-outline"
          color="muted"
          label={`Mute ${tag}`}
          onPress={() => watcher.setInputMuted(pathKey, true)}
        />
      }
    />
  );
}

function MutedInputRow({ pathKey }: { pathKey: string }) {
  const { watcher } = useSession().loopCheck;
  const point = usePointAtPath(pathKey);
  const tag = point?.tag ?? pathKey;
  return (
    <Row
      title={tag}
      subtitle={point?.terminal}
      icon="notifications-off-outline"
      value="Unmute"
      accessibilityLabel={`Unmute ${tag}`}
      onPress={() => watcher.setInputMuted(pathKey, false)}
    />
  );
}

/** The signals that changed recently, and the muted inputs. */
export function SignalActivities() {
  const activities = useWatcherState(({ watch }) => watch.activities);
  const mutedPathKeys = useWatcherState(({ watch }) => watch.mutedPathKeys);
  const isListening = useWatcherState((state) => state.isListening);
  return (
    <>
      {activities.length > 0 && (
        <Section title="Just changed">
          <RowGroup>
            {activities.slice(0, MAX_ROW_COUNT).map((activity) => (
              <ActivityRow key={activity.pathKey} activity={activity} />
            ))}
          </RowGroup>
        </Section>
      )}
      {activities.length === 0 && isListening && (
        <Section
          title="Just changed"
          footnote="Any digital input of this project that changes appears here."
        />
      )}
      {mutedPathKeys.length > 0 && (
        <Section title="Muted">
          <RowGroup>
            {mutedPathKeys.map((pathKey) => (
              <MutedInputRow key={pathKey} pathKey={pathKey} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
