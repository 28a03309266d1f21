import { describeConditions } from '../../domain/alarms/describeAlarms';
import { ALARM_SEVERITY_LABELS } from '../../domain/alarms/types';
import { formatCount, joinDetails } from '../../domain/common/format';
import { IO_STATUS_LABELS } from '../../domain/io/types';
import { BLOCK_TYPE_LABELS, MEDIUM_LABELS } from '../../domain/schema/types';
import type { ImportPlan } from '../../import-export/buildPreview';
import type { PlannedRow } from '../../import-export/table/matchRecords';
import type { ParsedRow, RowLocation, RowMessage } from '../../import-export/table/types';

interface ItemText {
  title: string;
  detail?: string;
}

export interface PreviewItem {
  location: RowLocation;
  action: 'add' | 'update' | 'keep' | 'error' | 'warning' | 'skip';
  /** Deferred, because only the visible rows of a long list need their text. */
  getText(): ItemText;
}

function createItems<Fields>(
  rows: readonly (ParsedRow<Fields> & Partial<PlannedRow<Fields>>)[],
  describeFields: (fields: Fields) => ItemText,
): PreviewItem[] {
  return rows.map(({ location, fields, existingId, changeText }) =>
    changeText
      ? { location, action: 'update', getText: () => ({ ...describeFields(fields), detail: changeText }) }
      : { location, action: existingId ? 'keep' : 'add', getText: () => describeFields(fields) },
  );
}

export function listPlanItems(plan: ImportPlan): PreviewItem[] {
  if (plan.type === 'io')
    return createItems(
      plan.rows,
      ({ tag, kind, description, address, terminal, cable, plantCode, status }) => ({
        title: tag,
        detail: joinDetails(
          kind,
          description,
          address,
          terminal,
          cable,
          plantCode,
          status !== 'open' && IO_STATUS_LABELS[status],
        ),
      }),
    );
  if (plan.type === 'faults')
    return createItems(plan.rows, (definition) => ({
      title: definition.text,
      detail: joinDetails(
        ALARM_SEVERITY_LABELS[definition.severity],
        describeConditions(definition),
        definition.deadband > 0 && `deadband ${definition.deadband}`,
      ),
    }));
  const names = new Map(plan.blocks.map(({ fields }) => [fields.id, fields.name]));
  return [
    ...createItems(plan.blocks, ({ name, type, ports, ip }) => ({
      title: name,
      detail: joinDetails(BLOCK_TYPE_LABELS[type], formatCount(ports, 'port'), ip),
    })),
    ...createItems(plan.links, (link) => ({
      title: `${names.get(link.fromBlock)} → ${names.get(link.toBlock)}`,
      detail: joinDetails(
        `Port ${link.fromPort} to port ${link.toPort}`,
        MEDIUM_LABELS[link.medium],
        link.label,
      ),
    })),
    ...createItems(plan.zones, ({ label }) => ({ title: label || 'Without a label', detail: 'Zone' })),
  ];
}

export function listMessageItems(
  messages: readonly RowMessage[],
  action: PreviewItem['action'],
): PreviewItem[] {
  return messages.map((entry) => ({
    location: entry,
    action,
    getText: () => ({ title: entry.message, detail: entry.excerpt }),
  }));
}
