import { useRef, useState } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';

import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ConnectButton } from '../../components/live/ConnectButton';
import { LiveScreen } from '../../components/live/LiveScreen';
import { confirmAction } from '../../components/overlay/dialogs';
import { ScrollColumn } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { TagPicker } from '../../components/tags/TagPicker';
import { usePrintReport } from '../../components/actions/usePrintReport';
import { selectDescriptionIndex } from '../../domain/io/tagDescriptionIndex';
import { describeDataSource } from '../../domain/project/describeDataSource';
import { NUMERIC_TAG_KINDS } from '../../domain/tags/types';
import { getLiveDurationMs, readCursor } from '../../domain/trends/chart/viewport';
import { MAX_TREND_TAG_COUNT } from '../../domain/trends/types';
import { useIsLive } from '../../hooks/useConnection';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useSession } from '../../hooks/useSession';
import { buildTrendReport } from '../../reports/trendReport';
import { LogListRow, RecordingControls } from './RecordingControls';
import { SeriesList } from './SeriesList';
import { ToolbarPill } from './ChartToolbar';
import { PHONE_CHART_HEIGHT, TrendChart } from './TrendChart';
import { useChartNavigation } from './useChartNavigation';
import { useLogStopAlert } from './useLogStopAlert';
import { useTrendSetup } from '../../components/actions/useTrendSetup';
import { useTrendSnapshot } from './useTrendSnapshot';

/** The header, view switcher, chart toolbars, connection strip and tab bar. */
const TABLET_RESERVED_HEIGHT = 350;

export function TrendsScreen() {
  const { trends, store } = useSession();
  const isLive = useIsLive();
  const isTablet = useIsTablet();
  const windowHeight = useWindowDimensions().height;
  const { showPrintMenu } = usePrintReport();
  const [isPicking, setIsPicking] = useState(false);
  const { tagPaths, intervalMs, updateSetup, checkCapacity, addTag } = useTrendSetup();
  const { data, readings, slowIntervalMs, isInGap, loggedSampleCount } = useTrendSnapshot();
  const isStale = isInGap || readings.length === 0;
  const scrollView = useRef<ScrollView>(null);
  const navigation = useChartNavigation(data, intervalMs, getLiveDurationMs(intervalMs));
  const cursor = readCursor(data, navigation.cursorMs);
  useLogStopAlert();

  const openPicker = () => setIsPicking(checkCapacity());
  const clearChart = async () => {
    const isConfirmed = await confirmAction({
      title: 'Restart the chart?',
      message: 'The curves, edge counts, minima and maxima start again from now. CSV logs are not affected.',
      confirmLabel: 'Restart',
    });
    if (isConfirmed) trends.clearHistory();
  };
  const printChart = () =>
    showPrintMenu('Trend, as shown', () =>
      buildTrendReport({
        data,
        range: navigation.range,
        cursor,
        source: describeDataSource(store.getState().project),
        intervalMs,
        slowIntervalMs,
        descriptionsByPath: selectDescriptionIndex(store.getState()),
      }),
    );

  const chart = data.range ? (
    <TrendChart
      data={data}
      navigation={navigation}
      cursor={cursor}
      preferredHeight={Math.max(PHONE_CHART_HEIGHT, isTablet ? windowHeight - TABLET_RESERVED_HEIGHT : 0)}
    >
      {navigation.isFollowing ? (
        <ToolbarPill
          label={isStale ? 'Stale' : 'Live'}
          accessibilityLabel="Pause chart"
          tone={isStale ? 'warning' : 'success'}
          onPress={navigation.pauseFollowing}
        />
      ) : (
        <ToolbarPill label="Go live" onPress={navigation.resetViewport} />
      )}
    </TrendChart>
  ) : (
    <Card>
      {isLive ? (
        <LoadingState label="Waiting for the first sample…" />
      ) : (
        <EmptyState icon="pulse-outline" title="No samples yet" message="Connect to record these tags.">
          <ConnectButton />
        </EmptyState>
      )}
    </Card>
  );
  const details = (
    <>
      <SeriesList
        data={data}
        cursor={cursor}
        readings={readings}
        onFocusEvent={(event) => {
          navigation.focusEvent(event);
          scrollView.current?.scrollTo({ y: 0 });
        }}
        onRemove={(path) => updateSetup({ tagPaths: tagPaths.filter((tagPath) => tagPath !== path) })}
      />
      <RecordingControls
        intervalMs={intervalMs}
        slowIntervalMs={slowIntervalMs}
        isInGap={isInGap}
        loggedSampleCount={loggedSampleCount}
        onChangeInterval={(nextIntervalMs) => updateSetup({ intervalMs: nextIntervalMs })}
      />
    </>
  );

  return (
    <LiveScreen
      href="/live/trends"
      layout="fill"
      actions={
        <>
          <IconButton icon="add" label="Add tag" onPress={openPicker} />
          <IconButton icon="refresh" label="Restart chart" disabled={!data.range} onPress={clearChart} />
          <IconButton icon="print-outline" label="Print trend" disabled={!data.range} onPress={printChart} />
        </>
      }
    >
      {tagPaths.length === 0 ? (
        <ScrollColumn>
          <EmptyState
            icon="pulse-outline"
            title="No tags in the trend"
            message={`Chart up to ${MAX_TREND_TAG_COUNT} numbers, BOOLs or bits. To catch a sensor that drops out, add its input and leave the trend running.`}
          >
            <Button variant="primary" icon="add" label="Choose a tag" onPress={openPicker} />
          </EmptyState>
          <RowGroup>
            <LogListRow />
          </RowGroup>
        </ScrollColumn>
      ) : isTablet ? (
        <SplitView sidebar={<ScrollColumn>{details}</ScrollColumn>}>
          <ScrollColumn>{chart}</ScrollColumn>
        </SplitView>
      ) : (
        <ScrollColumn ref={scrollView}>
          {chart}
          {details}
        </ScrollColumn>
      )}
      {isPicking && (
        <TagPicker acceptedKinds={NUMERIC_TAG_KINDS} onSelect={addTag} onClose={() => setIsPicking(false)} />
      )}
    </LiveScreen>
  );
}
