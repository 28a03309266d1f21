import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { runTask } from '../../components/overlay/runTask';
import { ScrollColumn } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePrintReport } from '../../components/actions/usePrintReport';
import { formatCount, joinDetails } from '../../domain/common/format';
import { selectDescriptionIndex } from '../../domain/io/tagDescriptionIndex';
import { readCursor } from '../../domain/trends/chart/viewport';
import { formatInterval } from '../../domain/trends/trendText';
import type { TrendSession } from '../../domain/trends/types';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useSession } from '../../hooks/useSession';
import { buildTrendReport } from '../../reports/trendReport';
import { loadTrendLog, type LoadedTrendLog } from '../../storage/trend-log/loadTrendLog';
import { ToolbarPill } from './ChartToolbar';
import { getLogStatus } from './logText';
import { SeriesList } from './SeriesList';
import { PHONE_CHART_HEIGHT, TrendChart } from './TrendChart';
import { useChartNavigation } from './useChartNavigation';
import { useLogActions } from './useLogActions';
import { useLogDetail } from './useLogDetail';

const TABLET_CHART_HEIGHT = 320;

interface LogViewerProps {
  log: TrendSession;
}

function LogChart({ log, loadedLog }: LogViewerProps & { loadedLog: LoadedTrendLog }) {
  const { overview, sampleCount, wasClockSetBack } = loadedLog;
  const { store } = useSession();
  const isTablet = useIsTablet();
  const { shareLog } = useLogActions();
  const { showPrintMenu } = usePrintReport();
  const scrollView = useRef<ScrollView>(null);
  const navigation = useChartNavigation(overview, log.intervalMs);
  const samples = useLogDetail(loadedLog, navigation.range);
  const data = samples ? { ...overview, samples } : overview;
  const cursor = readCursor(data, navigation.cursorMs);
  const status = getLogStatus(log);
  const printChart = () =>
    showPrintMenu('Trend, as shown', () =>
      buildTrendReport({
        ...log,
        data,
        range: navigation.range,
        cursor,
        descriptionsByPath: selectDescriptionIndex(store.getState()),
      }),
    );
  return (
    <ScrollColumn ref={scrollView}>
      <Text variant="caption">
        {joinDetails(log.source, formatCount(sampleCount, 'row'), `every ${formatInterval(log.intervalMs)}`)}
      </Text>
      <TrendChart
        data={data}
        navigation={navigation}
        cursor={cursor}
        preferredHeight={isTablet ? TABLET_CHART_HEIGHT : PHONE_CHART_HEIGHT}
      >
        <ToolbarPill label="All" accessibilityLabel="Show all" onPress={navigation.resetViewport} />
      </TrendChart>
      {loadedLog.isReduced && (
        <Text variant="caption">
          {samples ? 'Every row is shown.' : 'Peaks only. Zoom in for every row.'}
        </Text>
      )}
      <SeriesList
        data={data}
        cursor={cursor}
        onFocusEvent={(event) => {
          navigation.focusEvent(event);
          scrollView.current?.scrollTo({ y: 0 });
        }}
      />
      <ButtonRow>
        <Button
          isStretched
          icon="print-outline"
          label="Print"
          accessibilityLabel="Print trend"
          onPress={printChart}
        />
        <Button
          isStretched
          variant="primary"
          icon="share-outline"
          label="Share CSV"
          onPress={() => shareLog(log)}
        />
      </ButtonRow>
      {status && <Notice tone={status.tone} title={status.label} message={status.message} />}
      {wasClockSetBack && (
        <Notice
          tone="warning"
          title="The clock was set back during this log"
          message="The chart continues in the time from before the change. The CSV has the clock's own times."
        />
      )}
    </ScrollColumn>
  );
}

/** Reads a log once and charts it. Mount it with a new key per log. */
export function LogViewer({ log }: LogViewerProps) {
  const { trends } = useSession();
  const [result, setResult] = useState<{ loadedLog?: LoadedTrendLog }>();
  const openLog = () =>
    runTask({ title: 'Opening the log', failureTitle: 'The log could not be opened' }, (monitor) => {
      trends.flushLog();
      return loadTrendLog(trends.logFiles, log, monitor);
    }).then((loadedLog) => setResult({ loadedLog }));
  const openLogOnMount = useEffectEvent(openLog);
  useEffect(() => void openLogOnMount(), []);

  if (!result) return <LoadingState label="Reading the rows…" />;
  if (!result.loadedLog) {
    return (
      <EmptyState icon="document-text-outline" title="The log is not open">
        <Button variant="primary" label="Try again" onPress={openLog} />
      </EmptyState>
    );
  }
  if (result.loadedLog.sampleCount === 0)
    return (
      <EmptyState icon="pulse-outline" title="No samples" message="No values were read while this log ran." />
    );
  return <LogChart log={log} loadedLog={result.loadedLog} />;
}
