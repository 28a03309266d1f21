import { FAULT_TABLE } from './faults/faultTable';
import { IO_TABLE } from './io/ioTable';
import { BLOCK_TABLE, LINK_TABLE, ZONE_TABLE } from './schema/schemaTables';
import type { TableDefinition } from './table/types';

export const LIST_TYPES = ['io', 'faults', 'schema'] as const;
export type ListType = (typeof LIST_TYPES)[number];

export const LIST_LABELS: Record<ListType, string> = {
  io: 'I/O list',
  faults: 'Fault list',
  schema: 'Schema',
};

/** The first table of each list is mandatory. */
export const TABLE_DEFINITIONS: Record<ListType, readonly [TableDefinition, ...TableDefinition[]]> = {
  io: [IO_TABLE],
  faults: [FAULT_TABLE],
  schema: [BLOCK_TABLE, LINK_TABLE, ZONE_TABLE],
};
