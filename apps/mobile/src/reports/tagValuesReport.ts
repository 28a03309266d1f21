import { formatDateTime } from '../domain/common/format';
import { describeDataSource } from '../domain/project/describeDataSource';
import type { Project } from '../domain/project/types';
import { formatTagValue } from '../domain/tags/formatTagValue';
import type { TagInfo, TagReading } from '../domain/tags/types';
import type { ReportCell, ReportContent } from './types';

interface TagValuesReportInput {
  project: Project;
  tags: readonly TagInfo[];
  /** One per tag, in order. */
  readings: readonly TagReading[];
  getDescription(path: string): string | undefined;
}

export function createReadingCell(reading: TagReading | undefined): ReportCell {
  switch (reading?.status) {
    case 'live':
      return formatTagValue(reading);
    case 'stale':
      return { text: `${formatTagValue(reading)} (stale)`, tone: 'muted' };
    case 'unreadable':
      return { text: reading.reason, tone: 'error' };
    default:
      return { text: 'not read', tone: 'muted' };
  }
}

export function buildTagValuesReport({
  project,
  tags,
  readings,
  getDescription,
}: TagValuesReportInput): ReportContent {
  const rows = tags.map(({ path, type }, index) => {
    const reading = readings[index];
    const readTime = reading && 'readAtMs' in reading ? formatDateTime(reading.readAtMs) : '';
    return [path, type.name, createReadingCell(reading), readTime, getDescription(path) ?? ''];
  });
  const columns = [
    { header: 'Tag', weight: 9 },
    { header: 'Type', weight: 3 },
    { header: 'Value', weight: 6 },
    { header: 'Read at', weight: 4 },
    { header: 'Description', weight: 8 },
  ];
  return {
    title: 'Tag values',
    sections: [
      {
        title: describeDataSource(project),
        blocks: [
          {
            type: 'table',
            columns,
            rows,
            emptyText: 'No single values are listed. Expand a structure or array first.',
          },
        ],
      },
    ],
  };
}
