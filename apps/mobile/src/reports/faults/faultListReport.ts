import { DEFAULT_TRIGGER } from '../../domain/alarms/alarmRules';
import {
  ALARM_SEVERITY_LABELS,
  LIMIT_LABELS,
  LIMIT_LEVELS,
  type AlarmDefinitionFields,
  type AlarmSeverity,
} from '../../domain/alarms/types';
import { formatCount } from '../../domain/common/format';
import type { ReportCell, ReportContent } from '../types';

const SEVERITY_TONES = { info: 'muted', warning: 'warning', fault: 'error' } as const;

const COLUMNS = [
  { header: 'Text', weight: 13 },
  { header: 'Tag', weight: 10 },
  { header: 'Severity', weight: 3 },
  { header: 'Kind', weight: 3 },
  { header: 'Trigger', weight: 3 },
  ...LIMIT_LEVELS.map((level) => ({ header: LIMIT_LABELS[level], weight: 3.2 })),
  { header: 'Deadband', weight: 3 },
];

export function createSeverityCell(severity: AlarmSeverity): ReportCell {
  return { text: ALARM_SEVERITY_LABELS[severity], tone: SEVERITY_TONES[severity] };
}

function createRow(definition: AlarmDefinitionFields): ReportCell[] {
  const isAnalog = definition.kind === 'analog';
  return [
    definition.text,
    definition.tagPath,
    createSeverityCell(definition.severity),
    isAnalog ? 'Analog' : 'Digital',
    isAnalog ? '' : String(definition.trigger ?? DEFAULT_TRIGGER),
    ...[...LIMIT_LEVELS, 'deadband' as const].map((field) =>
      isAnalog ? String(definition[field] ?? '') : '',
    ),
  ];
}

export function buildFaultListReport(definitions: readonly AlarmDefinitionFields[]): ReportContent {
  return {
    title: 'Fault list',
    sections: [
      {
        title: formatCount(definitions.length, 'fault definition'),
        blocks: [
          {
            type: 'table',
            columns: COLUMNS,
            rows: definitions.map(createRow),
            emptyText: 'No faults are defined.',
          },
        ],
      },
    ],
  };
}
