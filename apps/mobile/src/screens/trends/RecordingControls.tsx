import { router } from 'expo-router';
import { useStore } from 'zustand';

import { RowGroup } from '../../components/Card';
import { showMenu } from '../../components/overlay/dialogs';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/form/SwitchRow';
import { formatCount, joinDetails } from '../../domain/common/format';
import { formatInterval } from '../../domain/trends/trendText';
import { TREND_INTERVALS_MS } from '../../domain/trends/types';
import { useIsLive } from '../../hooks/useConnection';
import { useProjectState, useSession } from '../../hooks/useSession';

export function LogListRow() {
  const logCount = useProjectState((state) => state.trendSessions.length);
  return (
    <Row
      title="Logs"
      accessibilityLabel="Logs"
      value={logCount > 0 ? String(logCount) : 'none'}
      hasChevron
      onPress={() => router.push('/live/logs')}
    />
  );
}

interface RecordingControlsProps {
  intervalMs: number;
  slowIntervalMs?: number;
  isInGap: boolean;
  loggedSampleCount: number;
  onChangeInterval: (intervalMs: number) => void;
}

export function RecordingControls(props: RecordingControlsProps) {
  const { intervalMs, slowIntervalMs, isInGap, loggedSampleCount, onChangeInterval } = props;
  const { trends } = useSession();
  const isLogging = useStore(trends.state, (state) => state.runningLogId !== undefined);
  const isLive = useIsLive();
  const showIntervals = () =>
    showMenu(
      'Sample interval',
      TREND_INTERVALS_MS.map((optionMs) => ({
        label: formatInterval(optionMs),
        isSelected: optionMs === intervalMs,
        onSelect: () => optionMs !== intervalMs && onChangeInterval(optionMs),
      })),
    );
  const idleText = isLive ? 'Continues on other tabs' : 'Connect to start a log';
  const progressText = joinDetails(isInGap ? 'Paused' : 'Logging', formatCount(loggedSampleCount, 'row'));
  return (
    <RowGroup>
      <SwitchRow
        title="Log to CSV"
        subtitle={isLogging ? progressText : idleText}
        value={isLogging}
        disabled={!isLogging && !isLive}
        onValueChange={(shouldLog) => (shouldLog ? trends.startLog() : trends.stopLog())}
      />
      <Row
        title="Interval"
        subtitle={
          slowIntervalMs === undefined
            ? 'Shorter pulses can be missed'
            : `Achieved: only ${formatInterval(slowIntervalMs)}`
        }
        color={slowIntervalMs === undefined ? undefined : 'warning'}
        value={formatInterval(intervalMs)}
        hasChevron
        onPress={showIntervals}
      />
      <LogListRow />
    </RowGroup>
  );
}
