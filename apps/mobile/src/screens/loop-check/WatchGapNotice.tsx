import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatTime } from '../../domain/common/format';
import { hasOpenGap, type GapCause, type WatchGap } from '../../domain/io/loop-check/watchGaps';
import { useSession } from '../../hooks/useSession';
import { useWatcherState } from './useWatcherState';

const CAUSE_LABELS: Record<GapCause, string> = {
  connection: 'no connection',
  background: 'the phone paused Ferrule',
  hidden: 'you left the loop check',
  stalled: 'no values arrived',
};

function describeGap({ cause, startMs, endMs }: WatchGap): string {
  const period =
    endMs === undefined
      ? `Since ${formatTime(startMs)}`
      : `From ${formatTime(startMs)} to ${formatTime(endMs)}`;
  return `${period}: ${CAUSE_LABELS[cause]}.`;
}

export function WatchGapNotice() {
  const { watcher } = useSession().loopCheck;
  const gaps = useWatcherState((state) => state.gaps);
  if (gaps.length === 0) return null;
  const periods = gaps.map(describeGap).join('\n');
  if (hasOpenGap(gaps))
    return <Notice tone="error" icon="eye-off-outline" title="Not watching" message={periods} />;
  return (
    <Notice
      tone="warning"
      icon="eye-off-outline"
      title="Watching was interrupted"
      message={`${periods} Changes in that time were not seen.`}
    >
      <Button label="Dismiss" onPress={() => watcher.dismissClosedGaps()} />
    </Notice>
  );
}
