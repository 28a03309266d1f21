import type { ChangeEntry } from '../../domain/changes/types';
import { formatCount, formatDateTime, formatInteger, joinDetails } from '../../domain/common/format';
import { describeCheckSource, describePathMismatch } from '../../domain/io/checkRecord';
import { sortPoints, type IoSortField } from '../../domain/io/sortPoints';
import { countIoStatuses } from '../../domain/io/statusCounts';
import type { CheckRecord, IoPoint } from '../../domain/io/types';
import { buildChangeLogSection } from '../logs/changeLogSection';
import { buildStatisticsSections, createStatusCell } from './ioReportStatistics';
import type { ReportCell, ReportContent, ReportSection } from '../types';

interface IoReportInput {
  points: readonly IoPoint[];
  /** Entries of other target types are omitted. */
  changeEntries: readonly ChangeEntry[];
  /** Data URIs by point ID. */
  photos?: ReadonlyMap<string, string>;
  sortField?: IoSortField;
  /** Describes the filter if `points` is a subset of the list. The change log then omits the other points. */
  scope?: string;
}

const POINT_COLUMNS = [
  { header: 'Tag', weight: 20 },
  { header: 'Kind', weight: 6 },
  { header: 'Address', weight: 22 },
  { header: 'Description', weight: 31 },
  { header: 'Terminal', weight: 11 },
  { header: 'Cable', weight: 10 },
  { header: 'Plant code', weight: 13 },
  { header: 'Status', weight: 9 },
  { header: 'Checked at, by', weight: 21 },
  { header: 'Source, values seen', weight: 25 },
];

const PROBLEM_COLUMNS = [
  { header: 'Tag', weight: 20 },
  { header: 'Address', weight: 22 },
  { header: 'Description', weight: 31 },
  { header: 'Terminal', weight: 11 },
  { header: 'Plant code', weight: 13 },
  { header: 'Note', weight: 50 },
  { header: 'Found at, by', weight: 21 },
];

function joinLines(...lines: string[]): string {
  return lines.filter(Boolean).join('\n');
}

function describeChecker(check: CheckRecord | undefined): string {
  return check ? joinLines(formatDateTime(check.at), check.checker) : '';
}

function createSourceCell(point: IoPoint): ReportCell {
  const { check } = point;
  if (!check) return '';
  const isSimulated = check.source === 'simulator';
  const pathMismatch = describePathMismatch(point);
  const text = joinLines(
    isSimulated ? 'SIMULATOR' : describeCheckSource(check),
    check.observedValues,
    pathMismatch,
  );
  return isSimulated || pathMismatch ? { text, tone: 'warning' } : text;
}

function buildPointSection(points: readonly IoPoint[]): ReportSection {
  const rows = points.map((point) => [
    point.tag,
    point.kind,
    point.address,
    // The note of a problem is printed under the open problems.
    joinLines(point.description, point.note && point.status !== 'problem' ? `Note: ${point.note}` : ''),
    point.terminal,
    point.cable,
    point.plantCode,
    createStatusCell(point.status),
    describeChecker(point.check),
    createSourceCell(point),
  ]);
  return {
    title: 'I/O points',
    startsNewPage: true,
    blocks: [{ type: 'table', columns: POINT_COLUMNS, rows, emptyText: 'No I/Os.' }],
  };
}

function buildProblemSection(points: readonly IoPoint[]): ReportSection {
  const rows = points
    .filter(({ status }) => status === 'problem')
    .map((point) => [
      point.tag,
      point.address,
      point.description,
      point.terminal,
      point.plantCode,
      point.note,
      point.check?.source === 'simulator'
        ? { text: `${describeChecker(point.check)}\nSIMULATOR`, tone: 'warning' as const }
        : describeChecker(point.check),
    ]);
  return {
    title: 'Open problems',
    blocks: [{ type: 'table', columns: PROBLEM_COLUMNS, rows, emptyText: 'No open problems.' }],
  };
}

function buildPhotoSections(
  points: readonly IoPoint[],
  photos: ReadonlyMap<string, string>,
): ReportSection[] {
  const images = points.flatMap(({ id, tag, terminal, cable }) => {
    const dataUri = photos.get(id);
    return dataUri ? { dataUri, caption: joinDetails(tag, terminal, cable) } : [];
  });
  return images.length > 0 ? [{ title: 'Photos', blocks: [{ type: 'images', images, columnCount: 4 }] }] : [];
}

/** The signed page may hold nothing else, so it repeats the result. */
function buildSignatureSection(points: readonly IoPoint[]): ReportSection {
  const { checked, open, na, problem } = countIoStatuses(points);
  const simulatedCount = points.filter(
    ({ status, check }) => status === 'checked' && check?.source === 'simulator',
  ).length;
  const simulatorNote = simulatedCount > 0 ? ` (${formatInteger(simulatedCount)} only on the simulator)` : '';
  const statement = `This report covers ${formatCount(points.length, 'I/O point')}: ${formatInteger(checked)} checked${simulatorNote}, ${formatInteger(open)} open, ${formatInteger(na)} N/A and ${formatCount(problem, 'problem')}.`;
  return {
    title: 'Signatures',
    blocks: [{ type: 'signatures', statement, roles: ['Checked by', 'Accepted by'] }],
  };
}

export function buildIoReport({
  points,
  changeEntries,
  photos,
  sortField = 'tag',
  scope,
}: IoReportInput): ReportContent {
  const sortedPoints = sortPoints(points, sortField);
  const scopeIds = scope === undefined ? undefined : new Set(points.map(({ id }) => id));
  const entries = changeEntries.filter(
    ({ targetType, targetId }) => targetType === 'io' && (!scopeIds || !targetId || scopeIds.has(targetId)),
  );
  return {
    title: 'I/O report',
    sections: [
      ...buildStatisticsSections(points, scope),
      buildPointSection(sortedPoints),
      buildProblemSection(sortedPoints),
      ...(photos ? buildPhotoSections(sortedPoints, photos) : []),
      buildChangeLogSection(entries),
      buildSignatureSection(points),
    ],
  };
}
