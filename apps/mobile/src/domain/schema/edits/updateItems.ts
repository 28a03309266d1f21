import { describeFieldChange } from '../../changes/types';
import { formatCount } from '../../common/format';
import { getColourName } from '../colours';
import { MEDIUM_COLOURS } from '../createItems';
import { describeItems, describeLink, describePort, joinNames, listItems } from '../items';
import { NETWORK_FIELD_LABELS } from '../networkFields';
import {
  BLOCK_TYPE_LABELS,
  MEDIUM_LABELS,
  NETWORK_FIELDS,
  type Block,
  type Link,
  type NetworkSchema,
} from '../types';
import type { SchemaEdit } from './SchemaEdit';

export type BlockFields = Partial<Omit<Block, 'id' | 'x' | 'y' | 'colour' | 'groupId'>>;

/** Compares two records of displayed values by label. */
function listChanges(before: Record<string, string>, after: Record<string, string>): string[] {
  return Object.entries(before)
    .filter(([label, value]) => value !== after[label])
    .map(([label, value]) => describeFieldChange(label, value, after[label] ?? ''));
}

function formatBlockFields(block: Block): Record<string, string> {
  const values: Record<string, string> = {
    Name: block.name,
    Type: BLOCK_TYPE_LABELS[block.type],
    Ports: String(block.ports),
  };
  for (const field of NETWORK_FIELDS) {
    values[NETWORK_FIELD_LABELS[field]] = block[field];
    values[`${NETWORK_FIELD_LABELS[field]} in drawing`] = block.visible[field] ? 'shown' : 'hidden';
  }
  return values;
}

export function listBlockChanges(block: Block, fields: BlockFields): string[] {
  return listChanges(formatBlockFields(block), formatBlockFields({ ...block, ...fields }));
}

function replaceItem<Item extends { id: string }>(items: Item[], replacement: Item): Item[] {
  return items.map((item) => (item.id === replacement.id ? replacement : item));
}

function describeRemovedLinks(schema: NetworkSchema, links: readonly Link[]): string {
  if (links.length === 0) return '';
  return `. Removed ${formatCount(links.length, 'link')}: ${joinNames(links.map((link) => describeLink(schema, link)))}`;
}

/** Returns the links that a block loses if it has only `portCount` ports. */
export function listLinksBeyondPort({ links }: NetworkSchema, blockId: string, portCount: number): Link[] {
  return links.filter(
    ({ fromBlock, fromPort, toBlock, toPort }) =>
      (fromBlock === blockId && fromPort > portCount) || (toBlock === blockId && toPort > portCount),
  );
}

export function updateBlock(
  schema: NetworkSchema,
  itemId: string,
  fields: BlockFields,
): SchemaEdit | undefined {
  const block = schema.blocks.find(({ id }) => id === itemId);
  const changes = block ? listBlockChanges(block, fields) : [];
  if (!block || changes.length === 0) return undefined;
  const nextBlock = { ...block, ...fields };
  const removedLinks = listLinksBeyondPort(schema, itemId, nextBlock.ports);
  const links = schema.links.filter((link) => !removedLinks.includes(link));
  return {
    schema: { ...schema, blocks: replaceItem(schema.blocks, nextBlock), links },
    text: `${block.name} · ${changes.join('; ')}${describeRemovedLinks(schema, removedLinks)}`,
    itemId,
  };
}

/** A link that has the default colour of its medium takes that of its new medium. */
export function updateLink(
  schema: NetworkSchema,
  itemId: string,
  fields: Partial<Pick<Link, 'label' | 'medium' | 'fromPort' | 'toPort'>>,
): SchemaEdit | undefined {
  const link = schema.links.find(({ id }) => id === itemId);
  if (!link) return undefined;
  const nextLink = { ...link, ...fields };
  if (link.colour === MEDIUM_COLOURS[link.medium]) nextLink.colour = MEDIUM_COLOURS[nextLink.medium];
  const formatLinkFields = ({ label, medium, fromBlock, fromPort, toBlock, toPort }: Link) => ({
    Cable: label,
    Medium: MEDIUM_LABELS[medium],
    From: describePort(schema, fromBlock, fromPort),
    To: describePort(schema, toBlock, toPort),
  });
  const changes = listChanges(formatLinkFields(link), formatLinkFields(nextLink));
  if (changes.length === 0) return undefined;
  return {
    schema: { ...schema, links: replaceItem(schema.links, nextLink) },
    text: `${describeLink(schema, link)} · ${changes.join('; ')}`,
    itemId,
  };
}

export function renameZone(schema: NetworkSchema, itemId: string, label: string): SchemaEdit | undefined {
  const zone = schema.zones.find(({ id }) => id === itemId);
  if (!zone || zone.label === label) return undefined;
  return {
    schema: { ...schema, zones: replaceItem(schema.zones, { ...zone, label }) },
    text: describeFieldChange('Zone label', zone.label, label),
    itemId,
  };
}

export function renameSchema(schema: NetworkSchema, name: string): SchemaEdit | undefined {
  if (schema.name === name) return undefined;
  return { schema: { ...schema, name }, text: describeFieldChange('Schema name', schema.name, name) };
}

export function setItemColour(
  schema: NetworkSchema,
  ids: readonly string[],
  colour: string,
): SchemaEdit | undefined {
  const idSet = new Set(ids);
  const oldColoursById = new Map<string, string>();
  const applyColour = <Item extends { id: string; colour: string }>(item: Item) => {
    if (!idSet.has(item.id) || item.colour === colour) return item;
    oldColoursById.set(item.id, getColourName(item.colour));
    return { ...item, colour };
  };
  const nextSchema = {
    ...schema,
    blocks: schema.blocks.map(applyColour),
    links: schema.links.map(applyColour),
    zones: schema.zones.map(applyColour),
  };
  const items = listItems(schema, [...oldColoursById.keys()]);
  if (!items[0]) return undefined;
  const change = describeFieldChange(
    'Colour',
    joinNames([...new Set(oldColoursById.values())]),
    getColourName(colour),
  );
  return { schema: nextSchema, text: `${describeItems(schema, items)} · ${change}`, itemId: items[0].id };
}

/** Returns the links that end at a block in `ids` and are not in `ids` themselves. */
export function listAttachedLinks({ links }: NetworkSchema, ids: readonly string[]): Link[] {
  const idSet = new Set(ids);
  return links.filter(
    ({ id, fromBlock, toBlock }) => !idSet.has(id) && (idSet.has(fromBlock) || idSet.has(toBlock)),
  );
}

export function deleteItems(schema: NetworkSchema, ids: readonly string[]): SchemaEdit | undefined {
  const items = listItems(schema, ids);
  if (!items[0]) return undefined;
  const attachedLinks = listAttachedLinks(schema, ids);
  const deletedIds = new Set([...ids, ...attachedLinks.map(({ id }) => id)]);
  const isRetained = ({ id }: { id: string }) => !deletedIds.has(id);
  return {
    schema: {
      ...schema,
      blocks: schema.blocks.filter(isRetained),
      links: schema.links.filter(isRetained),
      zones: schema.zones.filter(isRetained),
      images: schema.images.filter(isRetained),
    },
    text: `Deleted ${describeItems(schema, items)}${describeRemovedLinks(schema, attachedLinks)}`,
    itemId: items[0].id,
  };
}
