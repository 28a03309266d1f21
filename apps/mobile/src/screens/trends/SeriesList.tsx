import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ReadingView } from '../../components/live/ReadingView';
import { showMenu, showMessage, type MenuItem } from '../../components/overlay/dialogs';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatDateTime, joinDetails, truncateText } from '../../domain/common/format';
import { selectDescriptionIndex } from '../../domain/io/tagDescriptionIndex';
import type { CursorReadout } from '../../domain/trends/chart/viewport';
import type { SeriesSummary } from '../../domain/trends/SeriesAnalyzer';
import type { TrendData } from '../../domain/trends/TrendHistory';
import {
  describePulse,
  describeSeries,
  formatPreciseTime,
  formatSampleValue,
} from '../../domain/trends/trendText';
import type { TagReading } from '../../domain/tags/types';
import type { TimeRange } from '../../domain/trends/types';
import { useProjectState } from '../../hooks/useSession';
import { radius, useTheme } from '../../theme';

const MAX_DESCRIPTION_LENGTH = 60;

interface SeriesListProps {
  data: TrendData;
  /** Its values replace `readings`. */
  cursor?: CursorReadout;
  readings?: readonly TagReading[];
  onFocusEvent: (event: TimeRange) => void;
  onRemove?: (path: string) => void;
}

/** The chart's legend: one row per tag with its statistics and value. */
export function SeriesList({ data, cursor, readings, onFocusEvent, onRemove }: SeriesListProps) {
  const seriesColors = useTheme().series;
  const descriptionsByPath = useProjectState(selectDescriptionIndex);

  const focusEvent = (startMs: number, durationMs = 0) => {
    if (data.range && startMs >= data.range.startMs)
      return onFocusEvent({ startMs, endMs: startMs + durationMs });
    void showMessage(
      'No longer in the chart',
      `That was at ${formatDateTime(startMs)}, before the oldest sample that the live chart keeps. A CSV log keeps every sample.`,
    );
  };

  const showSeriesMenu = ({ path, isDigital, extremes, shortestPulse }: SeriesSummary) => {
    const createItem = (label: string, text: string, startMs: number, durationMs?: number): MenuItem => ({
      label,
      icon: 'locate-outline',
      description: joinDetails(text, formatPreciseTime(startMs)),
      onSelect: () => focusEvent(startMs, durationMs),
    });
    const items: MenuItem[] = [];
    if (isDigital && shortestPulse) {
      const { startMs, durationMs } = shortestPulse;
      items.push(createItem('Go to shortest pulse', describePulse(shortestPulse), startMs, durationMs));
    }
    if (isDigital && extremes?.min === 0) items.push(createItem('Go to last Off', '', extremes.minAtMs));
    if (isDigital && extremes?.max === 1) items.push(createItem('Go to last On', '', extremes.maxAtMs));
    if (!isDigital && extremes) {
      items.push(
        createItem('Go to minimum', formatSampleValue(extremes.min), extremes.minAtMs),
        createItem('Go to maximum', formatSampleValue(extremes.max), extremes.maxAtMs),
      );
    }
    if (onRemove)
      items.push({
        label: 'Remove from trend',
        icon: 'close',
        isDestructive: true,
        onSelect: () => onRemove(path),
      });
    showMenu(path, items);
  };

  return (
    <RowGroup>
      {data.series.map((series, index) => {
        const pulse = series.isDigital ? series.shortestPulse : undefined;
        const reading = readings?.[index];
        const description = descriptionsByPath.get(series.path.toLowerCase())?.description;
        return (
          <Row
            key={series.path}
            title={series.path}
            subtitle={[truncateText(description ?? '', MAX_DESCRIPTION_LENGTH), describeSeries(series)]
              .filter(Boolean)
              .join('\n')}
            leading={<View style={[styles.swatch, { backgroundColor: seriesColors[index] }]} />}
            trailing={
              cursor ? (
                <View style={styles.cursorValue}>
                  <Text variant="bodyStrong">
                    {formatSampleValue(cursor.values[index] ?? NaN, series.isDigital)}
                  </Text>
                  <Text variant="caption">cursor</Text>
                </View>
              ) : (
                reading && <ReadingView reading={reading} />
              )
            }
            action={
              pulse && (
                <IconButton
                  icon="locate-outline"
                  label={`Go to shortest pulse of ${series.path}`}
                  onPress={() => focusEvent(pulse.startMs, pulse.durationMs)}
                />
              )
            }
            onPress={series.extremes || onRemove ? () => showSeriesMenu(series) : undefined}
          />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
  cursorValue: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end' },
});
