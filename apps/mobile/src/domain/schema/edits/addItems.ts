import type { EditContext } from '../../common/EditContext';
import { formatInteger } from '../../common/format';
import { GRID_SIZE, measureBlock } from '../blockGeometry';
import { createBlock, createLink, createZone } from '../createItems';
import { describeItems, describeLink, getBlock, listFreePorts, listItems } from '../items';
import { computeBoundingBox, inflateRectangle, type Point, type Size } from '../../common/geometry';
import {
  BLOCK_TYPE_LABELS,
  MAX_BLOCK_COUNT,
  MAX_LINK_COUNT,
  type Block,
  type Link,
  type NetworkSchema,
} from '../types';
import { findChildPosition, findFreePosition, generateUniqueName, snapToGrid } from './placement';
import type { SchemaEdit } from './SchemaEdit';

const ROW_ALIGNMENT_DISTANCE = 128;
const IMAGE_EDGE_LENGTH = 288;

export type NewBlockFields = Pick<Block, 'type'> & Partial<Pick<Block, 'name' | 'ports'>>;
type LinkEnds = Pick<Link, 'fromBlock' | 'fromPort' | 'toBlock' | 'toPort'>;

/** Returns the message for the user if `schema` exceeds a limit. */
export function findLimitViolation({ blocks, links }: NetworkSchema): string | undefined {
  if (blocks.length <= MAX_BLOCK_COUNT && links.length <= MAX_LINK_COUNT) return undefined;
  return `A schema holds at most ${formatInteger(MAX_BLOCK_COUNT)} blocks and ${formatInteger(MAX_LINK_COUNT)} links. Continue in a second schema.`;
}

/** A custom block continues the name of the previous one: "Drive 1", "Drive 2". */
export function suggestBlockName({ blocks }: NetworkSchema, type: Block['type']): string {
  const name =
    type === 'custom'
      ? (blocks.filter((block) => block.type === type).at(-1)?.name ?? 'Device 1')
      : `${BLOCK_TYPE_LABELS[type]} 1`;
  return generateUniqueName(name, new Set(blocks.map((block) => block.name)));
}

function centreRectangle({ x, y }: Point, { w, h }: Size) {
  return { x: snapToGrid(x - w / 2), y: snapToGrid(y - h / 2), w, h };
}

function insertBlock(
  schema: NetworkSchema,
  context: EditContext,
  { name, ...fields }: NewBlockFields,
  findPosition: (size: Size) => Point,
) {
  const id = context.generateId();
  const template = createBlock({ ...fields, id, name: name ?? suggestBlockName(schema, fields.type) });
  const blocks = [...schema.blocks, { ...template, ...findPosition(measureBlock(template)) }];
  return { schema: { ...schema, blocks }, text: `Added ${template.name}`, itemId: id, createdIds: [id] };
}

export function addBlock(
  schema: NetworkSchema,
  context: EditContext,
  fields: NewBlockFields,
  centre: Point,
): SchemaEdit {
  return insertBlock(schema, context, fields, (size) => {
    const preferred = centreRectangle(centre, size);
    // Blocks that share a row leave straight channels for links.
    const rowPeer = schema.blocks.find(({ y }) => Math.abs(y - preferred.y) <= ROW_ALIGNMENT_DISTANCE);
    return findFreePosition(schema, { ...preferred, y: rowPeer?.y ?? preferred.y });
  });
}

/** A link at a splice box is fibre. */
export function suggestMedium(schema: NetworkSchema, blockIds: readonly string[]): Link['medium'] {
  return blockIds.some((id) => getBlock(schema, id).type === 'splice') ? 'fibre' : 'copper';
}

export function addLink(
  schema: NetworkSchema,
  context: EditContext,
  fields: LinkEnds & Partial<Pick<Link, 'label' | 'medium'>>,
): SchemaEdit {
  const id = context.generateId();
  const link = createLink({
    medium: suggestMedium(schema, [fields.fromBlock, fields.toBlock]),
    ...fields,
    id,
  });
  const text = `Added link ${describeLink(schema, link)}`;
  return { schema: { ...schema, links: [...schema.links, link] }, text, itemId: id, createdIds: [id] };
}

/** Adds a block under `fromBlock`, linked to its first free port. Returns undefined if no port is free. */
export function addLinkedBlock(
  schema: NetworkSchema,
  context: EditContext,
  fields: NewBlockFields,
  fromBlock: string,
): SchemaEdit | undefined {
  const [fromPort] = listFreePorts(schema, fromBlock);
  if (fromPort === undefined) return undefined;
  const edit = insertBlock(schema, context, fields, (size) =>
    findChildPosition(schema, getBlock(schema, fromBlock), size),
  );
  const linkEdit = addLink(edit.schema, context, { fromBlock, fromPort, toBlock: edit.itemId, toPort: 1 });
  return { ...edit, schema: linkEdit.schema, text: `${edit.text}. ${linkEdit.text}` };
}

/** The zone surrounds the items in `enclosedIds`, or lies at `centre` if there are none. */
export function addZone(
  schema: NetworkSchema,
  context: EditContext,
  enclosedIds: readonly string[],
  centre: Point,
): SchemaEdit {
  const id = context.generateId();
  const label = generateUniqueName('Zone 1', new Set(schema.zones.map((zone) => zone.label)));
  const template = createZone({ id, label });
  const content = computeBoundingBox(listItems(schema, enclosedIds).flatMap(({ bounds }) => bounds ?? []));
  const area = content
    ? inflateRectangle(content, GRID_SIZE, 2 * GRID_SIZE)
    : centreRectangle(centre, template);
  const zones = [...schema.zones, { ...template, ...area }];
  return { schema: { ...schema, zones }, text: `Added ${label}`, itemId: id, createdIds: [id] };
}

export function addImage(
  schema: NetworkSchema,
  context: EditContext,
  { file, width, height, description }: { file: string; width: number; height: number; description: string },
  centre: Point,
): SchemaEdit {
  const id = context.generateId();
  const scale = IMAGE_EDGE_LENGTH / Math.max(width, height);
  const size = { w: Math.ceil(width * scale), h: Math.ceil(height * scale) };
  const images = [
    ...schema.images,
    { id, file, ...findFreePosition(schema, centreRectangle(centre, size)), ...size },
  ];
  const text = `Added Image ${images.length} (${description})`;
  return { schema: { ...schema, images }, text, itemId: id, createdIds: [id] };
}

/** Copies items and the links among them. What identifies one device or cable is left empty in its copy. */
export function duplicateItems(
  schema: NetworkSchema,
  context: EditContext,
  ids: readonly string[],
): SchemaEdit | undefined {
  const items = listItems(schema, ids).filter((item) => item.kind !== 'link');
  const area = computeBoundingBox(items.map(({ bounds }) => bounds));
  if (!area) return undefined;
  const position = findFreePosition(schema, { ...area, x: area.x + area.w + GRID_SIZE });
  const copyIds = new Map(items.map(({ id }) => [id, context.generateId()]));
  const copyItems = <Item extends Point & { id: string }>(originals: Item[]) =>
    originals.flatMap((item) => {
      const id = copyIds.get(item.id);
      return id ? { ...item, id, x: item.x + position.x - area.x, y: item.y + position.y - area.y } : [];
    });

  const usedNames = new Set(schema.blocks.map(({ name }) => name));
  const groupIds = new Map<string, string>();
  const blocks = copyItems(schema.blocks).map(({ groupId, ...block }, index, copies): Block => {
    const name = generateUniqueName(block.name, usedNames);
    usedNames.add(name);
    const copy = { ...block, name, hostname: '', ip: '', mac: '' };
    if (!groupId || !copies.some((other, otherIndex) => otherIndex !== index && other.groupId === groupId))
      return copy;
    if (!groupIds.has(groupId)) groupIds.set(groupId, context.generateId());
    return { ...copy, groupId: groupIds.get(groupId) };
  });
  const links = schema.links.flatMap((link) => {
    const [fromBlock, toBlock] = [copyIds.get(link.fromBlock), copyIds.get(link.toBlock)];
    return fromBlock && toBlock ? { ...link, id: context.generateId(), fromBlock, toBlock, label: '' } : [];
  });
  const createdIds = [...copyIds.values()];
  const nextSchema = {
    ...schema,
    blocks: [...schema.blocks, ...blocks],
    links: [...schema.links, ...links],
    zones: [...schema.zones, ...copyItems(schema.zones)],
    images: [...schema.images, ...copyItems(schema.images)],
  };
  const text = `Duplicated ${describeItems(schema, items)} as ${describeItems(nextSchema, listItems(nextSchema, createdIds))}`;
  return { schema: nextSchema, text, itemId: createdIds[0], createdIds };
}
