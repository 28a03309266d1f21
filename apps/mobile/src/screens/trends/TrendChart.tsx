import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { RowGroup } from '../../components/Card';
import { formatTime } from '../../domain/common/format';
import { buildChartGeometry, CHART_FONT_SIZE } from '../../domain/trends/chart/chartGeometry';
import type { CursorReadout } from '../../domain/trends/chart/viewport';
import type { TrendData } from '../../domain/trends/TrendHistory';
import { useTheme } from '../../theme';
import { ChartToolbar, CursorToolbar } from './ChartToolbar';
import { useChartGesture } from './useChartGesture';
import type { ChartNavigation } from './useChartNavigation';

export const PHONE_CHART_HEIGHT = 220;

/** Grid lines and most labels are equal in consecutive frames, and react-native-svg parses props on every render. */
const MemoizedPath = memo(Path);
const MemoizedText = memo(SvgText);

interface TrendChartProps {
  data: TrendData;
  navigation: ChartNavigation;
  cursor?: CursorReadout;
  preferredHeight: number;
  /** The last button of the toolbar. */
  children: ReactNode;
}

export function TrendChart({ data, navigation, cursor, preferredHeight, children }: TrendChartProps) {
  const { colors, series, typography } = useTheme();
  const [width, setWidth] = useState(0);
  const { range } = navigation;
  const palette = { series, grid: colors.hairline, label: colors.mutedText, cursor: colors.text };
  const chart = buildChartGeometry({ data, range, cursor, width, preferredHeight, palette });
  const gesture = useChartGesture(navigation, chart.timeAxis);
  return (
    <RowGroup>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={`Trend chart from ${formatTime(range.startMs)} to ${formatTime(range.endMs)}`}
          collapsable={false}
          style={{ height: chart.height }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Svg width={width} height={chart.height} style={styles.drawing}>
              <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                {chart.paths.map((path, index) => (
                  <MemoizedPath key={index} {...path} />
                ))}
              </G>
              {chart.labels.map(({ text, ...label }, index) => (
                <MemoizedText
                  key={index}
                  {...label}
                  fontFamily={typography.caption.fontFamily ?? 'system-ui'}
                  fontSize={CHART_FONT_SIZE}
                >
                  {text}
                </MemoizedText>
              ))}
            </Svg>
          )}
        </View>
      </GestureDetector>
      <ChartToolbar navigation={navigation} data={data}>
        {children}
      </ChartToolbar>
      {cursor && <CursorToolbar navigation={navigation} data={data} cursor={cursor} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute', pointerEvents: 'none' } });
