import { formatCount, formatInteger } from '../../domain/common/format';
import { sortNaturally } from '../../domain/common/naturalSort';
import { describePathMismatch } from '../../domain/io/checkRecord';
import { formatPlantCode } from '../../domain/io/pointQuery';
import { countIoStatuses, getStatusPercentage, getTotalCount } from '../../domain/io/statusCounts';
import {
  IO_KINDS,
  IO_STATUS_LABELS,
  IO_STATUSES,
  type IoPoint,
  type IoStatus,
  type IoStatusCounts,
} from '../../domain/io/types';
import { DRAWING_AREA, PRINT_COLORS } from '../layout/metrics';
import type { ReportBlock, ReportCell, ReportSection, ReportTone } from '../types';

const STATUS_TONES: Partial<Record<IoStatus, ReportTone>> = { checked: 'success', problem: 'error' };
const STATUS_COLORS: Record<IoStatus, string> = {
  checked: PRINT_COLORS.success,
  open: PRINT_COLORS.accent,
  na: PRINT_COLORS.rule,
  problem: PRINT_COLORS.error,
};

const CHART_ROW_HEIGHT = 20;
const BAR_X = 56;
const BAR_WIDTH = DRAWING_AREA.width - BAR_X - 44;
const MIN_BAR_WIDTH = 3;

export function createStatusCell(status: IoStatus, text = IO_STATUS_LABELS[status]): ReportCell {
  const tone = STATUS_TONES[status];
  return tone ? { text, tone } : text;
}

/** One labelled bar per status, so that the chart is readable in a monochrome print. */
function buildStatusChart(counts: IoStatusCounts): ReportBlock {
  const bars = IO_STATUSES.map((status, index) => {
    const y = index * CHART_ROW_HEIGHT + 3;
    const width =
      counts[status] === 0
        ? 0
        : Math.max(MIN_BAR_WIDTH, (BAR_WIDTH * counts[status]) / getTotalCount(counts));
    return (
      `<text x="4" y="${y + 10}">${IO_STATUS_LABELS[status]}</text>` +
      `<rect x="${BAR_X}" y="${y}" width="${BAR_WIDTH}" height="14" rx="2" fill="${PRINT_COLORS.fill}"/>` +
      `<rect x="${BAR_X}" y="${y}" width="${width.toFixed(1)}" height="14" rx="2" fill="${STATUS_COLORS[status]}"/>` +
      `<text x="${DRAWING_AREA.width - 4}" y="${y + 10}" text-anchor="end">${getStatusPercentage(counts, status)} %</text>`
    );
  });
  const height = IO_STATUSES.length * CHART_ROW_HEIGHT;
  return {
    type: 'drawing',
    svg: `<g font-size="9" fill="${PRINT_COLORS.text}">${bars.join('')}</g>`,
    viewBox: { x: 0, y: 0, w: DRAWING_AREA.width, h: height },
    heightFraction: height / DRAWING_AREA.height,
  };
}

function buildPlantCodeTable(points: readonly IoPoint[]): ReportBlock {
  const countsByPlantCode = new Map<string, IoStatusCounts>();
  for (const { plantCode, status } of points) {
    const counts = countsByPlantCode.get(plantCode) ?? { ...countIoStatuses([]) };
    counts[status] += 1;
    countsByPlantCode.set(plantCode, counts);
  }
  return {
    type: 'table',
    columns: [
      { header: 'Plant code', weight: 3 },
      { header: 'Points', weight: 1 },
      ...IO_STATUSES.map((status) => ({ header: IO_STATUS_LABELS[status], weight: 1 })),
    ],
    rows: sortNaturally([...countsByPlantCode], ([plantCode]) => plantCode).map(([plantCode, counts]) => [
      formatPlantCode(plantCode),
      formatInteger(getTotalCount(counts)),
      ...IO_STATUSES.map((status): ReportCell =>
        counts[status] === 0
          ? { text: '0', tone: 'muted' }
          : createStatusCell(
              status,
              `${formatInteger(counts[status])} (${getStatusPercentage(counts, status)} %)`,
            ),
      ),
    ]),
    emptyText: 'No I/Os.',
  };
}

function describeTotals(points: readonly IoPoint[]): string {
  const kindCounts = { DI: 0, DO: 0, AI: 0, AO: 0 };
  const sourceCounts = { live: 0, manual: 0, simulator: 0, none: 0, otherPath: 0 };
  for (const point of points) {
    const source = point.check?.source ?? 'none';
    kindCounts[point.kind] += 1;
    if (point.status === 'checked')
      sourceCounts[source === 'live' && describePathMismatch(point) ? 'otherPath' : source] += 1;
  }
  const { live, manual, simulator, none, otherPath } = sourceCounts;
  const lines = [
    `Signals: ${IO_KINDS.map((kind) => `${formatInteger(kindCounts[kind])} ${kind}`).join(', ')}.`,
    `Checked: ${formatInteger(live)} live, ${formatInteger(manual)} manual, ${formatInteger(simulator)} on the simulator, ${formatInteger(none)} without a check record.`,
  ];
  if (simulator > 0)
    lines.push(
      `SIMULATOR: ${formatCount(simulator, 'point was', 'points were')} checked against the simulator, not the plant.`,
    );
  if (otherPath > 0)
    lines.push(
      `ADDRESS CHANGED: ${formatCount(otherPath, 'more point was', 'more points were')} checked live on another address than the one listed.`,
    );
  return lines.join('\n');
}

export function buildStatisticsSections(points: readonly IoPoint[], scope?: string): ReportSection[] {
  const counts = countIoStatuses(points);
  const scopeBlocks: ReportBlock[] = scope
    ? [{ type: 'paragraph', text: `Part of the I/O list only: ${scope}` }]
    : [];
  const items = IO_STATUSES.map((status) => ({
    label: IO_STATUS_LABELS[status],
    value: formatInteger(counts[status]),
    tone: counts[status] > 0 ? STATUS_TONES[status] : undefined,
  }));
  return [
    {
      title: 'Statistics',
      blocks: [
        ...scopeBlocks,
        {
          type: 'statistics',
          items: [{ label: 'I/O points', value: formatInteger(points.length) }, ...items],
        },
        buildStatusChart(counts),
        { type: 'paragraph', text: describeTotals(points) },
      ],
    },
    { title: 'Per plant code', blocks: [buildPlantCodeTable(points)] },
  ];
}
