import type { Rectangle } from '../../domain/common/fields';
import { indexById } from '../../domain/common/lists';
import { measureBlock } from '../../domain/schema/blockGeometry';
import { snapToGrid } from '../../domain/schema/edits/placement';
import { computeBoundingBox, type Point, type Size } from '../../domain/common/geometry';
import { listLinkEnds } from '../../domain/schema/items';
import type { Block, Link } from '../../domain/schema/types';

const COLUMN_GAP = 48;
const MIN_ROW_GAP = 96;
/** Each link of a fan-out needs its own horizontal track between two rows. */
const TRACK_SPACING = 8;
/** A wrapped row makes links pass the row above, so small networks stay unwrapped. */
const MIN_WRAP_WIDTH = 2200;
/** Near the proportions of a landscape page. */
const ASPECT_RATIO = 2.5;

/** A block above the subtrees of its children. */
interface Subtree extends Rectangle {
  block: Block;
  children: Subtree[];
}

type Neighbours = ReadonlyMap<Block, readonly Block[]>;

/** Each block's neighbours are in the order of its ports, so that the links of a fan-out do not cross. */
function listNeighbours(blocks: readonly Block[], links: readonly Link[]): Neighbours {
  const blocksById = indexById(blocks);
  const neighbours = new Map<Block, Block[]>(blocks.map((block) => [block, []]));
  const ends = listLinkEnds(links);
  for (const { blockId, peerId } of ends.sort((left, right) => left.port - right.port)) {
    const [block, peer] = [blocksById.get(blockId), blocksById.get(peerId)];
    if (block && peer) neighbours.get(block)?.push(peer);
  }
  return neighbours;
}

/** Returns each reachable block with its parent, in breadth-first order. */
function searchBreadthFirst(root: Block, neighbours: Neighbours): Map<Block, Block | undefined> {
  const parents = new Map<Block, Block | undefined>([[root, undefined]]);
  for (const block of parents.keys()) {
    for (const peer of neighbours.get(block) ?? []) if (!parents.has(peer)) parents.set(peer, block);
  }
  return parents;
}

/** The root is the switch, or else the PLC, nearest to the middle of the network's longest path. */
function findRoot(start: Block, neighbours: Neighbours): Block {
  const farthestBlock = [...searchBreadthFirst(start, neighbours).keys()].at(-1) ?? start;
  const parents = searchBreadthFirst(farthestBlock, neighbours);
  const longestPath: Block[] = [];
  for (let block = [...parents.keys()].at(-1); block; block = parents.get(block)) longestPath.push(block);
  const centre = longestPath[longestPath.length >> 1] ?? start;
  const blocks = [...searchBreadthFirst(centre, neighbours).keys()];
  return blocks.find(({ type }) => type === 'switch') ?? blocks.find(({ type }) => type === 'plc') ?? centre;
}

/** Positions `subtrees` in rows that wrap, and returns the size of the whole. */
function packSubtrees(subtrees: readonly Subtree[], rowGap: number): Size {
  const area = subtrees.reduce((sum, { w, h }) => sum + (w + COLUMN_GAP) * (h + rowGap), 0);
  const wrapWidth = Math.max(MIN_WRAP_WIDTH, Math.sqrt(area * ASPECT_RATIO));
  const size = { w: 0, h: 0 };
  let next = { x: 0, y: 0 };
  for (const subtree of subtrees) {
    if (next.x > 0 && next.x + subtree.w > wrapWidth) next = { x: 0, y: size.h + rowGap };
    Object.assign(subtree, next);
    size.w = Math.max(size.w, next.x + subtree.w);
    size.h = Math.max(size.h, next.y + subtree.h);
    next.x += subtree.w + COLUMN_GAP;
  }
  return size;
}

/** Sizes `subtree`, whose children are already sized, and positions them relative to its top left corner. */
function measureSubtree(subtree: Subtree): void {
  const { children } = subtree;
  const { w, h } = measureBlock(subtree.block);
  const rowGap = children.length === 0 ? 0 : snapToGrid(MIN_ROW_GAP + TRACK_SPACING * (children.length - 1));
  const childArea = packSubtrees(children, rowGap);
  subtree.w = Math.max(w, childArea.w);
  subtree.h = h + rowGap + childArea.h;
  for (const child of children) {
    child.x += snapToGrid((subtree.w - childArea.w) / 2);
    child.y += h + rowGap;
  }
}

/** Lays each connected network out as a top-down tree from `origin`. Returns the positions by block ID. */
export function layOutBlocks(
  blocks: readonly Block[],
  links: readonly Link[],
  origin: Point,
): Map<string, Point> {
  const neighbours = listNeighbours(blocks, links);
  const subtrees = new Map<Block | undefined, Subtree>();
  const networks: Subtree[] = [];
  for (const start of blocks) {
    if (subtrees.has(start)) continue;
    for (const [block, parent] of searchBreadthFirst(findRoot(start, neighbours), neighbours)) {
      const subtree = { block, children: [], x: 0, y: 0, w: 0, h: 0 };
      subtrees.set(block, subtree);
      (subtrees.get(parent)?.children ?? networks).push(subtree);
    }
  }
  // Parents precede their children, so both passes work without recursion, however long a daisy chain is.
  [...subtrees.values()].reverse().forEach(measureSubtree);
  packSubtrees(
    networks.sort((left, right) => Number(right.children.length > 0) - Number(left.children.length > 0)),
    MIN_ROW_GAP,
  );

  const positions = new Map<string, Point>();
  for (const { block, children, x, y, w } of subtrees.values()) {
    positions.set(block.id, {
      x: snapToGrid(origin.x + x + (w - measureBlock(block).w) / 2),
      y: snapToGrid(origin.y + y),
    });
    for (const child of children) Object.assign(child, { x: x + child.x, y: y + child.y });
  }
  return positions;
}

/** Returns where automatically positioned blocks can start without covering `rectangles`. */
export function findFreeOrigin(rectangles: readonly Rectangle[]): Point {
  const bounds = computeBoundingBox(rectangles);
  return bounds ? { x: bounds.x, y: bounds.y + bounds.h + MIN_ROW_GAP } : { x: 0, y: 0 };
}
