import { clampNumber } from '../../common/clampNumber';
import type { Rectangle } from '../../common/fields';
import { MAX_NAME_LENGTH } from '../../project/types';
import { getBlockBounds, GRID_SIZE } from '../blockGeometry';
import { listFreePorts } from '../items';
import { computeBoundingBox, type Point, type Size } from '../../common/geometry';
import type { Block, NetworkSchema } from '../types';

const COLUMN_GAP = 32;
const COLUMN_PITCH = 160;
/** Leaves room for links, and for a block to grow when its fields are filled in. */
const ROW_GAP = 96;
const ROW_PITCH = 176;
const MAX_ROW_OFFSET = 12;
/** A drawing of this width prints on one page. */
const PAGE_WIDTH = 1232;

export function snapToGrid(value: number): number {
  // Adding 0 normalizes negative zero.
  return Math.round(value / GRID_SIZE) * GRID_SIZE + 0;
}

/** Shifts `area` horizontally by whole grid steps until it is clear of all blocks and images. Returns its x. */
function findFreeX(schema: NetworkSchema, area: Rectangle, direction: 1 | -1): number {
  const obstacles = [...schema.blocks.map(getBlockBounds), ...schema.images].filter(
    ({ y, h }) => y < area.y + area.h + ROW_GAP && area.y < y + h + ROW_GAP,
  );
  const findObstacle = (left: number) =>
    obstacles.find(({ x, w }) => x < left + area.w + COLUMN_GAP && left < x + w + COLUMN_GAP);
  let { x } = area;
  for (let obstacle = findObstacle(x); obstacle; obstacle = findObstacle(x)) {
    const clearX = direction > 0 ? obstacle.x + obstacle.w + COLUMN_GAP : obstacle.x - area.w - COLUMN_GAP;
    x += direction * GRID_SIZE * Math.max(1, Math.ceil(Math.abs(clearX - x) / GRID_SIZE));
  }
  return x;
}

/** Returns a free grid position for `preferred` that is near its own. */
export function findFreePosition(schema: NetworkSchema, preferred: Rectangle): Point {
  const origin = { x: snapToGrid(preferred.x), y: snapToGrid(preferred.y) };
  let best = { ...origin, distance: Infinity };
  for (let row = 0; row <= MAX_ROW_OFFSET && row * ROW_PITCH < best.distance; row += 1) {
    for (const y of new Set([origin.y + row * ROW_PITCH, origin.y - row * ROW_PITCH])) {
      for (const direction of [1, -1] as const) {
        const x = findFreeX(schema, { ...preferred, x: origin.x, y }, direction);
        const distance = Math.hypot(x - origin.x, y - origin.y);
        if (distance < best.distance) best = { x, y, distance };
      }
    }
  }
  return { x: best.x, y: best.y };
}

/** Fills the rows under `parent` from left to right, the order of its ports, so that its links do not cross. */
export function findChildPosition(schema: NetworkSchema, parent: Block, size: Size): Point {
  const bounds = getBlockBounds(parent);
  const drawing = computeBoundingBox(schema.blocks.map(getBlockBounds)) ?? bounds;
  const rowWidth = Math.max(size.w, Math.min(PAGE_WIDTH, parent.ports * COLUMN_PITCH));
  let left = bounds.x + (bounds.w - rowWidth) / 2;
  if (drawing.w <= PAGE_WIDTH)
    left = clampNumber(left, drawing.x + drawing.w - PAGE_WIDTH, drawing.x + PAGE_WIDTH - rowWidth);
  left = snapToGrid(left);
  // The last ports are on the right, so a further row that they cannot fill is right-aligned.
  const remainingWidth =
    size.w + GRID_SIZE + Math.max(0, listFreePorts(schema, parent.id).length - 1) * COLUMN_PITCH;
  const overflowLeft = Math.max(left, snapToGrid(left + rowWidth - remainingWidth));
  const top = snapToGrid(bounds.y + bounds.h) + ROW_GAP + 2 * GRID_SIZE;
  for (let y = top; ; y += ROW_PITCH) {
    const x = findFreeX(schema, { x: y === top ? left : overflowLeft, y, ...size }, 1);
    if (x + size.w <= left + rowWidth) return { x, y };
  }
}

/** Counts up the trailing number of `name`, or appends one, until `usedNames` lacks the result. */
export function generateUniqueName(name: string, usedNames: ReadonlySet<string>): string {
  if (!usedNames.has(name)) return name;
  const [, prefix = `${name} `, digits = '1'] = /^(.*?)(\d{1,9})$/.exec(name) ?? [];
  for (let number = Number(digits) + 1; ; number += 1) {
    const suffix = String(number).padStart(digits.length, '0');
    const candidate = prefix.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
    if (!usedNames.has(candidate)) return candidate;
  }
}
