import type { Rectangle } from '../../common/fields';
import { MAX_NAME_LENGTH } from '../../project/types';
import { getBlockBounds, GRID_SIZE } from '../blockGeometry';
import type { NetworkSchema, Point } from '../types';

const COLUMN_GAP = 48;
/** Leaves room for links, and for a block to grow when its fields are filled in. */
const ROW_GAP = 96;
const ROW_PITCH = 176;
const MAX_ROW_OFFSET = 12;

export function snapToGrid(value: number): number {
  // Adding 0 normalizes negative zero.
  return Math.round(value / GRID_SIZE) * GRID_SIZE + 0;
}

/**
 * Returns the grid position nearest to `preferred` at which that rectangle is clear of all blocks and images.
 * `below` keeps to the preferred row and those under it, and fills wider rows.
 */
export function findFreePosition(
  schema: NetworkSchema,
  preferred: Rectangle,
  searchArea: 'around' | 'below' = 'around',
): Point {
  const obstacles = [...schema.blocks.map(getBlockBounds), ...schema.images];
  const origin = { x: snapToGrid(preferred.x), y: snapToGrid(preferred.y) };
  const rowCost = ROW_PITCH * (searchArea === 'below' ? 3 : 0.9);
  let best = { ...origin, cost: Infinity };
  for (let row = MAX_ROW_OFFSET; row >= (searchArea === 'below' ? 0 : -MAX_ROW_OFFSET); row -= 1) {
    const y = origin.y + row * ROW_PITCH;
    const rowObstacles = obstacles.filter(
      (obstacle) => obstacle.y < y + preferred.h + ROW_GAP && y < obstacle.y + obstacle.h + ROW_GAP,
    );
    const findObstacle = (x: number) =>
      rowObstacles.find(
        (obstacle) => obstacle.x < x + preferred.w + COLUMN_GAP && x < obstacle.x + obstacle.w + COLUMN_GAP,
      );
    for (const direction of [1, -1]) {
      let { x } = origin;
      for (let obstacle = findObstacle(x); obstacle; obstacle = findObstacle(x)) {
        const clearX =
          direction > 0 ? obstacle.x + obstacle.w + COLUMN_GAP : obstacle.x - preferred.w - COLUMN_GAP;
        x += direction * GRID_SIZE * Math.max(1, Math.ceil(Math.abs(clearX - x) / GRID_SIZE));
      }
      const cost = Math.hypot(x - origin.x, row * rowCost);
      if (cost < best.cost) best = { x, y, cost };
    }
  }
  return { x: best.x, y: best.y };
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
