import {
  describeCause,
  describeDuration,
  describeSource,
  describeState,
} from '../../domain/alarms/describeAlarms';
import {
  describeCoverageGap,
  describeEmptyActiveList,
  describeHistoryFilter,
  isEventMonitored,
  type AlarmCoverage,
  type HistoryFilter,
} from '../../domain/alarms/eventLists';
import type { AlarmDefinition, AlarmEvent } from '../../domain/alarms/types';
import { formatDateTime, formatInteger } from '../../domain/common/format';
import { describeDataSource } from '../../domain/project/describeDataSource';
import type { Project } from '../../domain/project/types';
import { createSeverityCell } from './faultListReport';
import type { ReportBlock, ReportContent } from '../types';

interface FaultEventsReportInput {
  project: Project;
  definitions: readonly AlarmDefinition[];
  coverage: AlarmCoverage;
  active: readonly AlarmEvent[];
  /** The events that passed `filter`. */
  history: readonly AlarmEvent[];
  filter: HistoryFilter;
}

const EVENT_COLUMNS = [
  { header: 'Raised', weight: 7.4 },
  { header: 'Text', weight: 12 },
  { header: 'Tag', weight: 9 },
  { header: 'Severity', weight: 3.6 },
  { header: 'Value', weight: 8 },
  { header: 'Duration', weight: 6 },
  { header: 'State', weight: 9.4 },
  { header: 'Source', weight: 4.2 },
];

const UNMONITORED_COLUMNS = [
  { header: 'Not monitored', weight: 1 },
  { header: 'Tag', weight: 1 },
  { header: 'Reason', weight: 1 },
];

function createEventTable(
  events: readonly AlarmEvent[],
  coverage: AlarmCoverage,
  emptyText: string,
): ReportBlock {
  const rows = events.map((event) => [
    formatDateTime(event.raisedAt),
    event.text,
    event.tagPath,
    createSeverityCell(event.severity),
    describeCause(event),
    describeDuration(event),
    describeState(event, isEventMonitored(event, coverage)),
    describeSource(event),
  ]);
  return { type: 'table', columns: EVENT_COLUMNS, rows, emptyText };
}

function createCoverageBlocks({ definitions, coverage }: FaultEventsReportInput): ReportBlock[] {
  const summary: ReportBlock = {
    type: 'paragraph',
    text: describeCoverageGap(coverage) ?? 'Every defined fault is monitored',
  };
  const rows = definitions.flatMap(({ id, text, tagPath }) => {
    const reason = coverage.unmonitoredReasons.get(id);
    return reason === undefined ? [] : [[text, tagPath, reason]];
  });
  if (rows.length === 0 || rows.length === definitions.length) return [summary];
  return [summary, { type: 'table', columns: UNMONITORED_COLUMNS, rows, emptyText: '' }];
}

export function buildFaultEventsReport(input: FaultEventsReportInput): ReportContent {
  const { project, coverage, active, history, filter } = input;
  const filterText = describeHistoryFilter(filter);
  return {
    title: 'Faults',
    sections: [
      { title: describeDataSource(project), blocks: createCoverageBlocks(input) },
      { title: 'Active', blocks: [createEventTable(active, coverage, describeEmptyActiveList(coverage))] },
      {
        title: `History · ${formatInteger(history.length)}`,
        blocks: [
          ...(filterText ? [{ type: 'paragraph', text: `Filter: ${filterText}` } as const] : []),
          createEventTable(
            history,
            coverage,
            filterText ? 'Nothing matches the filter' : 'Nothing recorded yet',
          ),
        ],
      },
    ],
  };
}
