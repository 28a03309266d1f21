import { formatDateTime } from '../domain/common/format';
import type { DiagnosticsDescription } from '../domain/diagnostics/describeDiagnostics';
import type { DiagnosticItem } from '../domain/diagnostics/items';
import {
  listPingItems,
  PING_EXPLANATION,
  SIMULATED_PING_EXPLANATION,
  type PingResult,
} from '../domain/diagnostics/ping';
import type { ReportBlock, ReportContent, ReportSection } from './types';

interface ControllerDiagnostics {
  description: DiagnosticsDescription;
  readAtMs: number;
  isStale: boolean;
}

interface DiagnosticsReportInput {
  /** As `describeDataSource` names it. */
  source: string;
  diagnostics?: ControllerDiagnostics;
  ping?: PingResult;
}

function createItemTable(items: readonly DiagnosticItem[]): ReportBlock {
  return {
    type: 'table',
    columns: [
      { header: 'Item', weight: 2 },
      { header: 'Value', weight: 3 },
      { header: 'Remark', weight: 4 },
    ],
    rows: items.map(({ label, value, detail = '', tone }) => [
      label,
      tone ? { text: value, tone } : value,
      detail,
    ]),
    emptyText: 'Nothing was reported.',
  };
}

function listControllerSections(
  source: string,
  { description, readAtMs, isStale }: ControllerDiagnostics,
): ReportSection[] {
  const { findings, latency, tiles, controller, networkSections } = description;
  const statistics = [...tiles, latency];
  const summaryBlocks: ReportBlock[] = [
    {
      type: 'paragraph',
      text: `${isStale ? 'Stale values, last read' : 'Read'} at ${formatDateTime(readAtMs)}`,
    },
    { type: 'statistics', items: statistics },
    {
      type: 'table',
      columns: [
        { header: 'Finding', weight: 1 },
        { header: 'Advice', weight: 2 },
      ],
      rows: findings.map(({ title, message, tone }) => [{ text: title, tone }, message]),
      emptyText: 'No fault, half duplex or rising error counter was reported.',
    },
  ];
  return [
    { title: source, blocks: summaryBlocks },
    {
      title: controller.title,
      blocks: [createItemTable([...controller.items, ...statistics.filter(({ detail }) => detail)])],
    },
    ...networkSections.map(({ title, items }, index) => ({
      title,
      startsNewPage: index === 0,
      blocks: [createItemTable(items)],
    })),
  ];
}

function createPingSection(ping: PingResult): ReportSection {
  return {
    title: `Ping of ${ping.ip} at ${formatDateTime(ping.startedAtMs)}`,
    blocks: [
      { type: 'paragraph', text: ping.isSimulated ? SIMULATED_PING_EXPLANATION : PING_EXPLANATION },
      createItemTable(listPingItems(ping)),
    ],
  };
}

export function buildDiagnosticsReport({ source, diagnostics, ping }: DiagnosticsReportInput): ReportContent {
  return {
    title: 'Diagnostics',
    sections: [
      ...(diagnostics ? listControllerSections(source, diagnostics) : []),
      ...(ping ? [{ ...createPingSection(ping), startsNewPage: true }] : []),
    ],
  };
}
