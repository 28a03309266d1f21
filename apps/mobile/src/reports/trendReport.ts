import { formatCount, formatDateTime, formatInteger, joinDetails } from '../domain/common/format';
import type { TagDescription } from '../domain/tags/records';
import {
  buildChartGeometry,
  CHART_FONT_SIZE,
  type ChartGeometry,
  type ChartInput,
  type ChartPalette,
} from '../domain/trends/chart/chartGeometry';
import type { SeriesSummary } from '../domain/trends/SeriesAnalyzer';
import {
  describePulse,
  formatInterval,
  formatPreciseTime,
  formatSampleValue,
} from '../domain/trends/trendText';
import { DRAWING_AREA, PRINT_COLORS } from './layout/metrics';
import { renderSvgElement } from './renderSvgElement';
import type { ReportBlock, ReportContent } from './types';

/** Drawing units per point, so that the chart's labels match the size of the report's text. */
const DRAWING_SCALE = 1.3;
const MAX_CHART_HEIGHT_FRACTION = 0.7;
const TABLE_ROW_HEIGHT_FRACTION = 0.034;
/** Shorter gaps are only counted, because a long log can have thousands. */
const MIN_LISTED_GAP_MS = 1000;

const PRINT_PALETTE: ChartPalette = {
  series: ['#1763C6', '#B85C08', '#087F57', '#A1339B', '#077A82', '#7A6400', '#C4281C', '#384F6A'],
  grid: PRINT_COLORS.rule,
  label: PRINT_COLORS.muted,
  cursor: PRINT_COLORS.text,
};

interface TrendReportInput extends Pick<ChartInput, 'data' | 'range' | 'cursor'> {
  /** As `describeDataSource` names it. */
  source: string;
  intervalMs: number;
  slowIntervalMs?: number;
  /** Keyed by lower-case path. */
  descriptionsByPath?: ReadonlyMap<string, TagDescription>;
}

function renderChartSvg({ paths, labels }: ChartGeometry): string {
  const pathElements = paths.map(({ d, stroke = 'none', strokeWidth = 0, fill = 'none', fillOpacity = 1 }) =>
    renderSvgElement('path', { d, stroke, 'stroke-width': strokeWidth, fill, 'fill-opacity': fillOpacity }),
  );
  const textElements = labels.map(({ text, x, y, fill, textAnchor }) =>
    renderSvgElement('text', { x, y, fill, 'text-anchor': textAnchor }, text),
  );
  return `<g font-size="${CHART_FONT_SIZE}" stroke-linecap="round" stroke-linejoin="round">${pathElements.join('')}${textElements.join('')}</g>`;
}

function createChartBlock(input: TrendReportInput): ReportBlock {
  const width = DRAWING_AREA.width * DRAWING_SCALE;
  const pageHeight = DRAWING_AREA.height * DRAWING_SCALE;
  const preferredHeight =
    pageHeight * (MAX_CHART_HEIGHT_FRACTION - input.data.series.length * TABLE_ROW_HEIGHT_FRACTION);
  const chart = buildChartGeometry({ ...input, width, preferredHeight, palette: PRINT_PALETTE });
  return {
    type: 'drawing',
    svg: renderChartSvg(chart),
    viewBox: { x: 0, y: 0, w: width, h: chart.height },
    heightFraction: Math.min(1, chart.height / pageHeight),
  };
}

function listStatisticCells({ isDigital, extremes, edgeCount, shortestPulse, missingCount }: SeriesSummary) {
  return [
    formatSampleValue(extremes?.min ?? NaN, isDigital),
    formatSampleValue(extremes?.max ?? NaN, isDigital),
    isDigital ? formatInteger(edgeCount) : '',
    isDigital && shortestPulse
      ? `${describePulse(shortestPulse)} at ${formatPreciseTime(shortestPulse.startMs)}`
      : '',
    formatInteger(missingCount),
  ];
}

function createTagTable({ data, cursor, descriptionsByPath }: TrendReportInput): ReportBlock {
  return {
    type: 'table',
    columns: [
      { header: 'Tag', weight: 15 },
      { header: 'Minimum', weight: 4 },
      { header: 'Maximum', weight: 4 },
      { header: 'Edges', weight: 2.5 },
      { header: 'Shortest pulse', weight: 7 },
      { header: 'No value', weight: 2.5 },
      ...(cursor ? [{ header: `At ${formatPreciseTime(cursor.timeMs)}`, weight: 4 }] : []),
    ],
    rows: data.series.map((series, index) => [
      joinDetails(series.path, descriptionsByPath?.get(series.path.toLowerCase())?.description),
      ...listStatisticCells(series),
      ...(cursor ? [formatSampleValue(cursor.values[index] ?? NaN, series.isDigital)] : []),
    ]),
    emptyText: 'No tags are chosen.',
  };
}

function createGapTable({ data, range }: TrendReportInput): ReportBlock {
  const gaps = data.gaps.filter(({ startMs, endMs }) => endMs > range.startMs && startMs < range.endMs);
  const rows = gaps
    .filter(({ startMs, endMs }) => endMs - startMs >= MIN_LISTED_GAP_MS)
    .map(({ startMs, endMs }) =>
      endMs === Infinity
        ? [formatDateTime(startMs), 'none', '']
        : [formatDateTime(startMs), formatDateTime(endMs), formatInterval(endMs - startMs)],
    );
  if (rows.length < gaps.length)
    rows.push([
      `${formatCount(gaps.length - rows.length, 'short gap')}, marked in the chart`,
      '',
      `under ${formatInterval(MIN_LISTED_GAP_MS)}`,
    ]);
  return {
    type: 'table',
    columns: ['Last sample before', 'First sample after', 'Duration'].map((header) => ({
      header,
      weight: 1,
    })),
    rows,
    emptyText: 'None in the printed time span.',
  };
}

/** The visible part of a chart, with statistics over the whole recording. */
export function buildTrendReport(input: TrendReportInput): ReportContent {
  const { range, source, intervalMs, slowIntervalMs } = input;
  const text = joinDetails(
    `${formatDateTime(range.startMs)} to ${formatDateTime(range.endMs)}`,
    `interval ${formatInterval(intervalMs)}`,
    slowIntervalMs !== undefined && `achieved ${formatInterval(slowIntervalMs)}`,
  );
  return {
    title: 'Trend',
    sections: [
      { title: source, blocks: [{ type: 'paragraph', text }, createChartBlock(input)] },
      { title: 'Tags, over the whole recording', blocks: [createTagTable(input)] },
      { title: 'Gaps', blocks: [createGapTable(input)] },
    ],
  };
}
