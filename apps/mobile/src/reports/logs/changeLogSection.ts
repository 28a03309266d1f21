import { CHANGE_TARGET_LABELS, type ChangeEntry } from '../../domain/changes/types';
import { formatDateTime } from '../../domain/common/format';
import type { ReportSection } from '../types';

export function buildChangeLogSection(entries: readonly ChangeEntry[]): ReportSection {
  return {
    title: 'Change log',
    blocks: [
      {
        type: 'table',
        columns: [
          { header: 'Time', weight: 2 },
          { header: 'Area', weight: 2 },
          { header: 'Change', weight: 11 },
        ],
        rows: entries.map(({ at, targetType, text }) => [
          formatDateTime(at),
          CHANGE_TARGET_LABELS[targetType],
          text,
        ]),
        emptyText: 'No changes recorded.',
      },
    ],
  };
}
