import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { DiagnosticItem } from '../../domain/diagnostics/items';
import { spacing, useTheme } from '../../theme';
import { getItemColor } from './ItemRows';
import type { Diagnostics } from './useDiagnostics';

const SPARKLINE_HEIGHT = 40;
const SPARKLINE_WIDTH = 100;
const MAX_NARROW_DETAIL_LENGTH = 48;

interface SparklineProps {
  samples: readonly number[];
  color?: string;
}

/** The scale starts at 0, so that a steady latency looks flat. */
function Sparkline({ samples, color }: SparklineProps) {
  const maxSample = Math.max(1, ...samples) * 1.05;
  const points = samples.map(
    (sample, index) =>
      `${((index / (samples.length - 1)) * SPARKLINE_WIDTH).toFixed(1)} ${((1 - sample / maxSample) * SPARKLINE_HEIGHT).toFixed(1)}`,
  );
  const line = `M${points.join('L')}`;
  return (
    <View role="img" aria-label="Latency of the last reads" style={styles.sparkline}>
      {samples.length > 1 && (
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SPARKLINE_WIDTH} ${SPARKLINE_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d={`${line}V${SPARKLINE_HEIGHT}H0Z`} fill={color} fillOpacity={0.16} />
          <Path
            d={line}
            fill="none"
            stroke={color}
            strokeWidth={1.5}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      )}
    </View>
  );
}

interface StatisticProps {
  item: DiagnosticItem;
  isStale: boolean;
}

function Statistic({ item, isStale }: StatisticProps) {
  return (
    <View role="group" aria-label={item.label} style={styles.statistic}>
      <Text variant="label">{item.label}</Text>
      <Text variant={item.tone === 'muted' ? 'body' : 'sheetTitle'} color={getItemColor(item, isStale)}>
        {item.value}
      </Text>
      {item.detail ? <Text variant="caption">{item.detail}</Text> : null}
    </View>
  );
}

export function StatisticTiles({ description, latencySamplesMs, isStale }: Diagnostics) {
  const { colors, series } = useTheme();
  return (
    <View style={styles.grid}>
      {description.tiles.map((item) => (
        <Card
          key={item.label}
          style={(item.detail?.length ?? 0) > MAX_NARROW_DETAIL_LENGTH ? styles.wideTile : styles.tile}
        >
          <Statistic item={item} isStale={isStale} />
        </Card>
      ))}
      <Card style={styles.wideTile}>
        <Statistic item={description.latency} isStale={isStale} />
        <Sparkline samples={latencySamplesMs} color={isStale ? colors.staleText : series[0]} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '45%' },
  wideTile: { width: '100%' },
  statistic: { gap: 2 },
  sparkline: { height: SPARKLINE_HEIGHT },
});
