import type { EditContext } from '../../domain/common/EditContext';
import { formatInteger } from '../../domain/common/format';
import { getBlockBounds } from '../../domain/schema/blockGeometry';
import { createBlock } from '../../domain/schema/createItems';
import { listLinkEnds } from '../../domain/schema/items';
import {
  MAX_BLOCK_COUNT,
  MAX_LINK_COUNT,
  type Block,
  type Link,
  type NetworkSchema,
  type Zone,
} from '../../domain/schema/types';
import { describeLocation, parseRows, type ParseContext } from '../table/parseRows';
import type { ParsedRow, RowLocation } from '../table/types';
import { findFreeOrigin, layOutBlocks } from './layOutBlocks';
import { parseBlockRow, parseZoneRow, type BlockRow } from './parseSchemaRows';
import { resolveLinks } from './resolveLinks';
import { BLOCK_TABLE, ZONE_TABLE } from './schemaTables';

/** Its IDs are provisional; `createImportedSchema` replaces them. */
export interface SchemaPlan {
  type: 'schema';
  blocks: ParsedRow<Block>[];
  links: ParsedRow<Link>[];
  zones: ParsedRow<Zone>[];
  automaticPositionCount: number;
}

function assertItemCount(count: number, maxCount: number, pluralNoun: string): void {
  if (count > maxCount)
    throw new Error(
      `The limit for one schema is ${formatInteger(maxCount)} ${pluralNoun}, and this file has more. Split it into several schemas.`,
    );
}

function parseBlockRows(context: ParseContext): Promise<ParsedRow<BlockRow>[]> {
  const locationsByName = new Map<string, RowLocation>();
  let blockCount = 0;
  return parseRows(context, BLOCK_TABLE, (reader, location) => {
    const row = parseBlockRow(reader, `block-${blockCount}`);
    assertItemCount((blockCount += 1), MAX_BLOCK_COUNT, 'blocks');
    const firstLocation = locationsByName.get(row.name);
    if (!firstLocation) locationsByName.set(row.name, location);
    else if (!row.reference)
      reader.warnings.push(`The block in ${describeLocation(firstLocation)} has the same name.`);
    return row;
  });
}

function findHighestPorts(links: readonly Link[]): Map<string, number> {
  const portsByBlockId = new Map<string, number>();
  for (const { blockId, port } of listLinkEnds(links))
    portsByBlockId.set(blockId, Math.max(port, portsByBlockId.get(blockId) ?? 0));
  return portsByBlockId;
}

export async function planSchemaImport(context: ParseContext): Promise<SchemaPlan> {
  const blockRows = await parseBlockRows(context);
  const linkRows = await resolveLinks(
    context,
    blockRows.map(({ fields }) => fields),
  );
  assertItemCount(linkRows.length, MAX_LINK_COUNT, 'links');
  const zones = await parseRows(context, ZONE_TABLE, (reader) => parseZoneRow(reader, 'zone'));
  assertItemCount(zones.length, MAX_BLOCK_COUNT, 'zones');

  const links = linkRows.map(({ fields }) => fields);
  const highestPorts = findHighestPorts(links);
  const unpositionedBlocks: Block[] = [];
  const occupiedAreas = zones.map(({ fields: { x, y, w, h } }) => ({ x, y, w, h }));
  const blocks = blockRows.map(({ location, fields }) => {
    const block = createBlock(fields);
    block.ports = Math.max(block.ports, highestPorts.get(block.id) ?? 0);
    if (fields.x === undefined || fields.y === undefined) unpositionedBlocks.push(block);
    else occupiedAreas.push(getBlockBounds(block));
    return { location, block };
  });
  const positions = layOutBlocks(unpositionedBlocks, links, findFreeOrigin(occupiedAreas));
  return {
    type: 'schema',
    blocks: blocks.map(({ location, block }) => ({
      location,
      fields: { ...block, ...positions.get(block.id) },
    })),
    links: linkRows,
    zones,
    automaticPositionCount: positions.size,
  };
}

export function createImportedSchema(
  { blocks, links, zones }: SchemaPlan,
  name: string,
  context: EditContext,
): NetworkSchema {
  const generatedIds = new Map<string, string>();
  const mapId = (provisionalId: string) => {
    const id = generatedIds.get(provisionalId) ?? context.generateId();
    generatedIds.set(provisionalId, id);
    return id;
  };
  return {
    id: context.generateId(),
    name,
    blocks: blocks.map(({ fields }) => ({
      ...fields,
      id: mapId(fields.id),
      groupId: fields.groupId && mapId(`group-${fields.groupId}`),
    })),
    links: links.map(({ fields }) => ({
      ...fields,
      id: context.generateId(),
      fromBlock: mapId(fields.fromBlock),
      toBlock: mapId(fields.toBlock),
    })),
    zones: zones.map(({ fields }) => ({ ...fields, id: context.generateId() })),
    images: [],
  };
}
