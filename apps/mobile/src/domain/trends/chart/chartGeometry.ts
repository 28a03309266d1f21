import { clampNumber } from '../../common/clampNumber';
import type { TrendData } from '../TrendHistory';
import type { TimeRange } from '../types';
import {
  convertTimeToX,
  findDrawnSamples,
  listGapExtents,
  listSampleColumns,
  type TimeAxis,
} from './columns';
import { createValueScale, groupSeriesByScale, listTimeTicks, type ValueScale } from './scales';
import { buildLineTrace, buildStepTrace, convertValueToY, type TraceSource, type ValueAxis } from './traces';
import type { CursorReadout } from './viewport';

export const CHART_FONT_SIZE = 10;
const CHARACTER_WIDTH = CHART_FONT_SIZE * 0.62;
const PADDING = 10;
const TITLE_HEIGHT = 24;
const LANE_HEIGHT = 18;
const MIN_PLOT_HEIGHT = 40;
const TIME_AXIS_HEIGHT = 26;
const VALUE_TICK_SPACING = 28;
const TIME_TICK_SPACING = 58;
const CURSOR_MARKER_RADIUS = 3.5;
const GAP_MARKER_WIDTH = 4;

const DIGITAL_SCALE: ValueScale = {
  min: 0,
  max: 1,
  ticks: [
    { value: 0, text: 'Off' },
    { value: 1, text: 'On' },
  ],
};

export interface ChartPalette {
  series: readonly string[];
  grid: string;
  label: string;
  cursor: string;
}

/** The fields are SVG attributes. */
interface ChartPath {
  d: string;
  stroke?: string;
  strokeWidth?: number;
  fill?: string;
  fillOpacity?: number;
}

interface ChartLabel {
  text: string;
  x: number;
  y: number;
  fill?: string;
  textAnchor: 'start' | 'middle' | 'end';
}

/** A complete drawing, for the screen and the printer alike. */
export interface ChartGeometry {
  height: number;
  timeAxis: TimeAxis;
  paths: ChartPath[];
  labels: ChartLabel[];
}

export interface ChartInput {
  data: TrendData;
  range: TimeRange;
  cursor?: CursorReadout;
  width: number;
  /** The chart is higher if its panels would otherwise be unreadable. */
  preferredHeight: number;
  palette: ChartPalette;
}

/** One plot with its own scale: a step lane, or analog series of similar range. */
interface Panel extends ValueScale, ValueAxis {
  seriesIndices: number[];
  isDigital: boolean;
}

function layOutPanels({ data, range, preferredHeight }: ChartInput): Panel[] {
  const analogGroups = groupSeriesByScale(data.series);
  const laneGroups = data.series.flatMap(({ isDigital }, index) => (isDigital ? [[index]] : []));
  if (analogGroups.length + laneGroups.length === 0) analogGroups.push([]);
  const groups = [...analogGroups, ...laneGroups];
  const freeHeight = preferredHeight - TIME_AXIS_HEIGHT - groups.length * TITLE_HEIGHT;
  const laneShare = freeHeight / (laneGroups.length + 5 * analogGroups.length);
  const laneHeight = Math.floor(clampNumber(laneShare, LANE_HEIGHT, 4 * LANE_HEIGHT));
  const plotShare = (freeHeight - laneGroups.length * laneHeight) / analogGroups.length;
  const plotHeight = Math.floor(Math.max(plotShare, MIN_PLOT_HEIGHT));
  const { startIndex, endIndex } = findDrawnSamples(data, range);
  const nodeIndices = data.samples.listCoveringNodes(startIndex, endIndex);
  const fitScale = (seriesIndices: number[]) => {
    const ranges = seriesIndices.map((index) => data.samples.getValueRange(index, nodeIndices));
    return createValueScale(
      { min: Math.min(...ranges.map(({ min }) => min)), max: Math.max(...ranges.map(({ max }) => max)) },
      Math.max(3, Math.floor(plotHeight / VALUE_TICK_SPACING)),
    );
  };
  let bottom = 0;
  return groups.map((seriesIndices, groupIndex) => {
    const isDigital = groupIndex >= analogGroups.length;
    const top = bottom + TITLE_HEIGHT;
    bottom = top + (isDigital ? laneHeight : plotHeight);
    return {
      ...(isDigital ? DIGITAL_SCALE : fitScale(seriesIndices)),
      top,
      bottom,
      seriesIndices,
      isDigital,
    };
  });
}

/** Keeps the end of the path, where the members of one structure differ. */
function truncatePath(path: string, maxLength: number): string {
  return path.length <= maxLength ? path : `…${path.slice(-Math.max(1, maxLength - 1))}`;
}

function drawPanel(chart: ChartGeometry, panel: Panel, source: TraceSource, { data, palette }: ChartInput) {
  const { left, right } = chart.timeAxis;
  const gridLines = panel.ticks.map(({ value, text }) => {
    const y = convertValueToY(panel, value);
    chart.labels.push({ text, x: left - 6, y: y + 3, fill: palette.label, textAnchor: 'end' });
    return `M${left} ${y}H${right}`;
  });
  chart.paths.push({ d: gridLines.join(''), stroke: palette.grid, strokeWidth: 1 });
  const maxTitleLength = Math.floor((right - left) / CHARACTER_WIDTH / panel.seriesIndices.length) - 1;
  let titleX = left;
  for (const seriesIndex of panel.seriesIndices) {
    const color = palette.series[seriesIndex];
    const text = truncatePath(data.series[seriesIndex]?.path ?? '', maxTitleLength);
    chart.labels.push({ text, x: titleX, y: panel.top - 6, fill: color, textAnchor: 'start' });
    titleX += Math.round((text.length + 1) * CHARACTER_WIDTH);
    if (panel.isDigital) {
      const { line, area } = buildStepTrace(source, seriesIndex, panel);
      chart.paths.push(
        { d: area, fill: color, fillOpacity: 0.2 },
        { d: line, stroke: color, strokeWidth: 1.5 },
      );
    } else {
      chart.paths.push({ d: buildLineTrace(source, seriesIndex, panel), stroke: color, strokeWidth: 1.5 });
    }
  }
}

function drawTimeAxis(chart: ChartGeometry, bottom: number, { data, range, width, palette }: ChartInput) {
  const { timeAxis } = chart;
  const label = { fill: palette.label, textAnchor: 'middle' } as const;
  const minStepMs = ((range.endMs - range.startMs) * TIME_TICK_SPACING) / (timeAxis.right - timeAxis.left);
  let occupiedX = 0;
  const tickMarks = listTimeTicks(range, minStepMs).map(({ timeMs, text }) => {
    const x = convertTimeToX(timeAxis, timeMs);
    const halfWidth = (text.length * CHARACTER_WIDTH) / 2;
    if (x - halfWidth > occupiedX && x + halfWidth < width) {
      chart.labels.push({ ...label, text, x, y: bottom + 18 });
      occupiedX = x + halfWidth;
    }
    return `M${x} ${bottom}v6`;
  });
  chart.paths.push({ d: tickMarks.join(''), stroke: palette.label, strokeWidth: 1 });
  const gapExtents = listGapExtents(data.gaps, timeAxis);
  const gapBands = gapExtents.map(({ left, right }) => {
    if (right - left > 3 * CHARACTER_WIDTH)
      chart.labels.push({ ...label, text: 'gap', x: (left + right) / 2, y: TITLE_HEIGHT + 13 });
    return `M${left} ${TITLE_HEIGHT}H${right}V${bottom}H${left}Z`;
  });
  chart.paths.push({ d: gapBands.join(''), fill: palette.cursor, fillOpacity: 0.12 });
  // The band of a short gap is too narrow and faint to be noticed.
  const gapMarkers = gapExtents.map(
    ({ left, right }) => `M${left} ${TITLE_HEIGHT - GAP_MARKER_WIDTH}H${right}`,
  );
  chart.paths.push({ d: gapMarkers.join(''), stroke: palette.label, strokeWidth: GAP_MARKER_WIDTH });
}

function drawCursor(chart: ChartGeometry, panels: readonly Panel[], { cursor, range, palette }: ChartInput) {
  if (!cursor || cursor.timeMs < range.startMs || cursor.timeMs > range.endMs) return;
  const x = convertTimeToX(chart.timeAxis, cursor.timeMs);
  const segments = panels.map(({ top, bottom }) => `M${x} ${top - 3}V${bottom + 3}`);
  chart.paths.push({ d: segments.join(''), stroke: palette.cursor, strokeWidth: 1 });
  for (const panel of panels) {
    for (const seriesIndex of panel.seriesIndices) {
      const value = cursor.values[seriesIndex] ?? NaN;
      if (Number.isNaN(value)) continue;
      chart.paths.push({
        d: `M${x} ${convertValueToY(panel, value)}h0.1`,
        stroke: palette.series[seriesIndex],
        strokeWidth: 2 * CURSOR_MARKER_RADIUS,
      });
    }
  }
}

/** Strokes need round caps and joins. The cost depends on the width, not on the number of visible samples. */
export function buildChartGeometry(input: ChartInput): ChartGeometry {
  const { data, range, width } = input;
  const panels = layOutPanels(input);
  const labelLength = Math.max(4, ...panels.flatMap(({ ticks }) => ticks.map(({ text }) => text.length)));
  const left = Math.ceil(PADDING + 4 + labelLength * CHARACTER_WIDTH);
  const timeAxis = { range, left, right: Math.max(left + 1, Math.floor(width - PADDING)) };
  const bottom = panels.at(-1)?.bottom ?? 0;
  const chart: ChartGeometry = { height: bottom + TIME_AXIS_HEIGHT, timeAxis, paths: [], labels: [] };
  const source = { samples: data.samples, columns: listSampleColumns(data, timeAxis), timeAxis };
  for (const panel of panels) drawPanel(chart, panel, source, input);
  drawTimeAxis(chart, bottom, input);
  drawCursor(chart, panels, input);
  return { ...chart, paths: chart.paths.filter(({ d }) => d !== '') };
}
