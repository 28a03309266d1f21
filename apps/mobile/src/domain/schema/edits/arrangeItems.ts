import { describeFieldChange } from '../../changes/types';
import { clampNumber } from '../../common/clampNumber';
import type { EditContext } from '../../common/EditContext';
import type { Point } from '../../common/geometry';
import { describeItem, describeItems, expandToGroups, listItems } from '../items';
import { MAX_COORDINATE, type NetworkSchema } from '../types';
import { snapToGrid } from './placement';
import type { SchemaEdit } from './SchemaEdit';

const MIN_EDGE_LENGTH = 48;

function formatPosition({ x, y }: Point): string {
  return `(${Math.round(x)}, ${Math.round(y)})`;
}

/** Moves items with their groups. The first item snaps to the grid, and the others keep their distance from it. */
export function moveItems(
  schema: NetworkSchema,
  ids: readonly string[],
  offset: Point,
  isSnapEnabled = true,
): SchemaEdit | undefined {
  const items = listItems(schema, expandToGroups(schema, ids)).filter((item) => item.kind !== 'link');
  if (!items[0]) return undefined;
  const { id: itemId, bounds: origin } = items[0];
  const roundCoordinate = isSnapEnabled ? snapToGrid : Math.round;
  const destination = { x: roundCoordinate(origin.x + offset.x), y: roundCoordinate(origin.y + offset.y) };
  if (destination.x === origin.x && destination.y === origin.y) return undefined;
  const movedIds = new Set(items.map(({ id }) => id));
  const moveCoordinate = (item: Point, axis: keyof Point) =>
    clampNumber(destination[axis] + (item[axis] - origin[axis]), -MAX_COORDINATE, MAX_COORDINATE);
  const moveItem = <Item extends Point & { id: string }>(item: Item) =>
    movedIds.has(item.id) ? { ...item, x: moveCoordinate(item, 'x'), y: moveCoordinate(item, 'y') } : item;
  return {
    schema: {
      ...schema,
      blocks: schema.blocks.map(moveItem),
      zones: schema.zones.map(moveItem),
      images: schema.images.map(moveItem),
    },
    text: describeFieldChange(
      `Moved ${describeItems(schema, items)}`,
      formatPosition(origin),
      formatPosition(destination),
    ),
    itemId,
  };
}

/** Moves the bottom right corner of a zone or image. An image keeps its aspect ratio. */
export function resizeItem(
  schema: NetworkSchema,
  itemId: string,
  offset: Point,
  isSnapEnabled = true,
): SchemaEdit | undefined {
  const [item] = listItems(schema, [itemId]);
  if (item?.kind !== 'zone' && item?.kind !== 'image') return undefined;
  const { w, h } = item.bounds;
  const roundLength = (length: number) =>
    Math.max(MIN_EDGE_LENGTH, (isSnapEnabled ? snapToGrid : Math.round)(length));
  let size = { w: roundLength(w + offset.x), h: roundLength(h + offset.y) };
  if (item.kind === 'image') {
    const longerEdge = Math.max(w, h);
    const scale = roundLength(longerEdge * (1 + (offset.x + offset.y) / (w + h))) / longerEdge;
    size = { w: w * scale, h: h * scale };
  }
  const [oldSize, newSize] = [{ w, h }, size].map(
    (value) => `${Math.round(value.w)} × ${Math.round(value.h)}`,
  );
  if (oldSize === newSize) return undefined;
  const applySize = <Item extends { id: string }>(other: Item) =>
    other.id === itemId ? { ...other, ...size } : other;
  return {
    schema: { ...schema, zones: schema.zones.map(applySize), images: schema.images.map(applySize) },
    text: describeFieldChange(`Resized ${describeItem(schema, item)}`, oldSize!, newSize!),
    itemId,
  };
}

function assignGroup(
  schema: NetworkSchema,
  ids: readonly string[],
  groupId?: string,
): SchemaEdit | undefined {
  const items = listItems(schema, expandToGroups(schema, ids)).filter(
    (item) => item.kind === 'block' && item.block.groupId !== groupId,
  );
  if (items.length < (groupId ? 2 : 1)) return undefined;
  const memberIds = new Set(items.map(({ id }) => id));
  const blocks = schema.blocks.map((block) => {
    if (!memberIds.has(block.id)) return block;
    const { groupId: previousGroupId, ...ungroupedBlock } = block;
    return groupId ? { ...block, groupId } : ungroupedBlock;
  });
  const text = `${groupId ? 'Grouped' : 'Ungrouped'} ${describeItems(schema, items)}`;
  return { schema: { ...schema, blocks }, text, itemId: items[0]?.id };
}

/** Merges the blocks in `ids`, and the groups that they belong to, into one group. */
export function groupBlocks(schema: NetworkSchema, context: EditContext, ids: readonly string[]) {
  return assignGroup(schema, ids, context.generateId());
}

export function ungroupBlocks(schema: NetworkSchema, ids: readonly string[]) {
  return assignGroup(schema, ids);
}
