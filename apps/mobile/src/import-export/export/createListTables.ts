import type { AlarmDefinition } from '../../domain/alarms/types';
import { IO_STATUS_LABELS, type IoPoint } from '../../domain/io/types';
import { NETWORK_FIELDS, type NetworkSchema } from '../../domain/schema/types';
import type { CellValue } from '../../domain/common/csv';
import { FAULT_TABLE } from '../faults/faultTable';
import { IO_TABLE } from '../io/ioTable';
import type { ListType } from '../listTypes';
import { BLOCK_TABLE, LINK_TABLE, ZONE_TABLE } from '../schema/schemaTables';
import type { TableDefinition } from '../table/types';
import type { ExportTable } from './writeTables';

export type ExportList =
  | { type: 'io'; points: readonly IoPoint[] }
  | { type: 'faults'; definitions: readonly AlarmDefinition[] }
  | { type: 'schema'; schema: NetworkSchema };

/** Columns that an import merges into another field. */
const IMPORT_ONLY_FIELDS = new Set(['terminalStrip', 'rack', 'slot', 'channel', 'dataType', 'triggerBit']);

/** An internal column is written only if a record has a value for it. */
function createTable<Field extends string>(
  { label, columns }: TableDefinition<Field>,
  records: readonly Partial<Record<NoInfer<Field>, CellValue>>[],
): ExportTable {
  const fields = (Object.keys(columns) as Field[]).filter((field) =>
    columns[field].isInternal ? records.some((record) => record[field]) : !IMPORT_ONLY_FIELDS.has(field),
  );
  return {
    name: label.replace('/', ''),
    headers: fields.map((field) => columns[field].label),
    rows: records.map((record) => fields.map((field) => record[field])),
  };
}

function createIoTable(points: readonly IoPoint[]): ExportTable {
  return createTable(
    IO_TABLE,
    points.map(({ check, ...point }) => ({
      ...point,
      status: IO_STATUS_LABELS[point.status],
      checkedAt: check?.at,
      checker: check?.checker,
      checkSource: check?.source,
      controllerSerial: check?.controllerSerial,
      observedValues: check?.observedValues,
      observedPath: check?.observedPath,
    })),
  );
}

function createSchemaTables({
  blocks,
  links,
  zones,
}: Pick<NetworkSchema, 'blocks' | 'links' | 'zones'>): ExportTable[] {
  // Links name their blocks. IDs are added only if a name is repeated or empty.
  const needsIds =
    new Set(blocks.map(({ name }) => name.trim().toLowerCase()).filter(Boolean)).size < blocks.length;
  const references = new Map(
    blocks.map(({ id, name }, index) => [id, { name, id: needsIds ? `B${index + 1}` : undefined }]),
  );
  const groupIds = new Set(blocks.flatMap(({ groupId }) => groupId ?? []));
  const groupNames = new Map([...groupIds].map((groupId, index) => [groupId, `Group ${index + 1}`]));
  return [
    createTable(
      BLOCK_TABLE,
      blocks.map((block) => ({
        ...block,
        id: references.get(block.id)?.id,
        group: groupNames.get(block.groupId ?? ''),
        visible: NETWORK_FIELDS.filter((field) => block.visible[field]).join(' ') || 'none',
      })),
    ),
    createTable(
      LINK_TABLE,
      links.map((link) => {
        const [from, to] = [references.get(link.fromBlock), references.get(link.toBlock)];
        return { ...link, fromBlock: from?.name, fromId: from?.id, toBlock: to?.name, toId: to?.id };
      }),
    ),
    createTable(ZONE_TABLE, zones),
  ];
}

export function createListTables(list: ExportList): ExportTable[] {
  if (list.type === 'schema') return createSchemaTables(list.schema);
  return [list.type === 'io' ? createIoTable(list.points) : createTable(FAULT_TABLE, list.definitions)];
}

export function createTemplateTables(type: ListType): ExportTable[] {
  if (type === 'schema') return createSchemaTables({ blocks: [], links: [], zones: [] });
  return createListTables({ type, points: [], definitions: [] });
}
