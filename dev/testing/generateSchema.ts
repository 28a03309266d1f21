import { getBlockBounds } from '@ferrule/mobile/src/domain/schema/blockGeometry';
import { createBlock, createLink } from '@ferrule/mobile/src/domain/schema/createItems';
import { doRectanglesIntersect, inflateRectangle } from '@ferrule/mobile/src/domain/common/geometry';
import {
  BLOCK_TYPES,
  type Block,
  type Link,
  type NetworkSchema,
} from '@ferrule/mobile/src/domain/schema/types';

export interface SchemaOptions {
  seed?: number;
  blockCount: number;
  /** An upper bound: no port is used twice. */
  linkCount: number;
  portCounts?: readonly number[];
  /** `scattered` uses random off-grid positions. */
  arrangement?: 'grid' | 'scattered';
  /** The minimum distance between blocks. */
  gap?: number;
  /** The maximum distance between linked blocks. */
  maxLinkLength?: number;
}

/** Generates a reproducible schema without overlapping blocks. */
export function generateSchema(options: SchemaOptions): NetworkSchema {
  const { seed = 1, blockCount, linkCount, portCounts = [8], arrangement = 'grid' } = options;
  const { gap = 128, maxLinkLength = Infinity } = options;
  let state = seed;
  const generateFraction = () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
  const pickItem = <Item>(items: readonly Item[]) => items[Math.floor(generateFraction() * items.length)]!;

  const templates = Array.from({ length: blockCount }, (_, index) =>
    createBlock({
      id: `block-${index}`,
      name: `Device ${index + 1}`,
      type: pickItem(BLOCK_TYPES),
      ports: pickItem(portCounts),
    }),
  );
  const columnCount = Math.ceil(Math.sqrt(blockCount));
  const cellWidth = Math.max(...templates.map((block) => getBlockBounds(block).w)) + gap;
  const cellHeight = Math.max(...templates.map((block) => getBlockBounds(block).h)) + gap;
  const blocks: Block[] = [];
  for (const [index, template] of templates.entries()) {
    let position = { x: (index % columnCount) * cellWidth, y: Math.floor(index / columnCount) * cellHeight };
    for (let extent = columnCount * 1.3; arrangement === 'scattered'; extent *= 1.005) {
      position = {
        x: (generateFraction() - 0.5) * extent * cellWidth,
        y: (generateFraction() - 0.5) * extent * cellHeight,
      };
      const area = inflateRectangle({ ...getBlockBounds(template), ...position }, gap);
      if (!blocks.some((block) => doRectanglesIntersect(area, getBlockBounds(block)))) break;
    }
    blocks.push({ ...template, ...position });
  }

  const ports = blocks.flatMap((block) =>
    Array.from({ length: block.ports }, (_, index) => ({ block, port: index + 1, isUsed: false })),
  );
  const links: Link[] = [];
  for (let attempt = 0; links.length < linkCount && attempt < linkCount * 1000; attempt += 1) {
    const [from, to] = [pickItem(ports), pickItem(ports)];
    const length = Math.hypot(from.block.x - to.block.x, from.block.y - to.block.y);
    if (from.block === to.block || from.isUsed || to.isUsed || length > maxLinkLength) continue;
    from.isUsed = to.isUsed = true;
    const ends = { fromBlock: from.block.id, fromPort: from.port, toBlock: to.block.id, toPort: to.port };
    links.push(createLink({ id: `link-${links.length}`, ...ends }));
  }
  return { id: 'generated', name: 'Plant network', blocks, links, zones: [], images: [] };
}
