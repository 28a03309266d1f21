import type { Rectangle } from '../common/fields';
import { formatCount } from '../common/format';
import { createTextMatcher } from '../common/textSearch';
import { getBlockBounds, getBlockLayouts, listPorts } from './blockGeometry';
import {
  NETWORK_FIELDS,
  type Block,
  type Link,
  type NetworkSchema,
  type SchemaImage,
  type Topology,
  type Zone,
} from './types';

export type SchemaItem =
  | { kind: 'block'; id: string; block: Block; bounds: Rectangle }
  | { kind: 'zone'; id: string; zone: Zone; bounds: Rectangle }
  | { kind: 'image'; id: string; image: SchemaImage; bounds: Rectangle }
  | { kind: 'link'; id: string; link: Link; bounds?: undefined };

const MAX_LISTED_NAME_COUNT = 12;

/** Returns the items with the given IDs, or all items, in the order blocks, zones, images, links. */
export function listItems(schema: NetworkSchema, ids?: readonly string[]): SchemaItem[] {
  const idSet = ids && new Set(ids);
  const filterItems = <Item extends { id: string }>(items: Item[]) =>
    idSet ? items.filter(({ id }) => idSet.has(id)) : items;
  return [
    ...filterItems(schema.blocks).map((block): SchemaItem => ({
      kind: 'block',
      id: block.id,
      block,
      bounds: getBlockBounds(block),
    })),
    ...filterItems(schema.zones).map((zone): SchemaItem => ({
      kind: 'zone',
      id: zone.id,
      zone,
      bounds: zone,
    })),
    ...filterItems(schema.images).map((image): SchemaItem => ({
      kind: 'image',
      id: image.id,
      image,
      bounds: image,
    })),
    ...filterItems(schema.links).map((link): SchemaItem => ({ kind: 'link', id: link.id, link })),
  ];
}

export function getBlock(topology: Topology, blockId: string): Block {
  const layout = getBlockLayouts(topology).get(blockId);
  if (!layout) throw new Error(`blockId "${blockId}" is not in the schema`);
  return layout.block;
}

/** Adds the other members of each group that `ids` touches. */
export function expandToGroups({ blocks }: NetworkSchema, ids: readonly string[]): string[] {
  const idSet = new Set(ids);
  const groupIds = new Set(blocks.filter(({ id }) => idSet.has(id)).map(({ groupId }) => groupId));
  for (const { id, groupId } of blocks) if (groupId && groupIds.has(groupId)) idSet.add(id);
  return [...idSet];
}

/** Returns two ends per link. `peerId` is the block at the other end. */
export function listLinkEnds(links: readonly Link[]) {
  return links.flatMap(({ id, fromBlock, fromPort, toBlock, toPort }) => [
    { linkId: id, blockId: fromBlock, port: fromPort, peerId: toBlock },
    { linkId: id, blockId: toBlock, port: toPort, peerId: fromBlock },
  ]);
}

export function listFreePorts(topology: Topology, blockId: string): number[] {
  const layout = getBlockLayouts(topology).get(blockId);
  return layout ? listPorts(layout.block).filter((port) => !layout.usedPorts.includes(port)) : [];
}

export function describePort(topology: Topology, blockId: string, port: number): string {
  return `${getBlockLayouts(topology).get(blockId)?.block.name ?? 'Unknown block'} port ${port}`;
}

export function describeLink(topology: Topology, link: Link): string {
  const ends = `${describePort(topology, link.fromBlock, link.fromPort)} – ${describePort(topology, link.toBlock, link.toPort)}`;
  return link.label ? `${link.label} (${ends})` : ends;
}

export function describeItem(schema: NetworkSchema, item: SchemaItem): string {
  switch (item.kind) {
    case 'block':
      return item.block.name;
    case 'link':
      return describeLink(schema, item.link);
    case 'zone':
      return item.zone.label || 'Unnamed zone';
    case 'image':
      return `Image ${schema.images.findIndex(({ id }) => id === item.id) + 1}`;
  }
}

/** Joins names, and replaces those beyond `maxCount` with their count. */
export function joinNames(
  names: readonly string[],
  separator = ', ',
  maxCount = MAX_LISTED_NAME_COUNT,
): string {
  const remainder = names.length > maxCount ? [`and ${formatCount(names.length - maxCount, 'other')}`] : [];
  return [...names.slice(0, maxCount), ...remainder].join(separator);
}

export function describeItems(schema: NetworkSchema, items: readonly SchemaItem[]): string {
  return joinNames(items.map((item) => describeItem(schema, item)));
}

export function searchItems(schema: NetworkSchema, query: string, hasBlocksOnly: boolean) {
  const items = listItems(schema).filter(({ kind }) => !hasBlocksOnly || kind === 'block');
  if (query === '') return items;
  const matchesQuery = createTextMatcher(query);
  return items.filter((item) => {
    const values = item.kind === 'block' ? NETWORK_FIELDS.map((field) => item.block[field]) : [];
    return matchesQuery([describeItem(schema, item), ...values].join(' '));
  });
}
