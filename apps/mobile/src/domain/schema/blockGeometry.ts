import type { Rectangle } from '../common/fields';
import type { Point, Size } from '../common/geometry';
import { memoizeByReference } from '../common/memoizeByReference';
import { NETWORK_FIELDS, type Block, type NetworkField, type Topology } from './types';

export const GRID_SIZE = 16;
export const PORT_SIZE = 20;
export const BLOCK_PADDING = 14;
export const NAME_OFFSET = 36;
export const NAME_FONT_SIZE = 13;
export const FIELD_FONT_SIZE = 11;

const PORT_PITCH = 32;
const FIRST_PORT_OFFSET = 24;
const MIN_BLOCK_WIDTH = 128;
const MIN_BLOCK_HEIGHT = 48;
/** A block with more ports has two rows like a rack switch: odd ports on top, even ports below. */
const MAX_SINGLE_ROW_PORT_COUNT = 12;
/** The vertical gap that always holds one track at full clearance from both blocks. */
const MIN_FACING_GAP = 40;

const FIELD_PREFIXES: Partial<Record<NetworkField, string>> = { subnet: 'Mask ', gateway: 'GW ' };

/** The drawing's font is monospaced. East Asian characters and emoji occupy two cells. */
export function measureText(text: string, fontSize: number): number {
  return (text.length + (text.match(/[\u2E80-\uD7FF\uF900-\uFFEF]/g)?.length ?? 0)) * fontSize * 0.605;
}

export function listVisibleFieldLines(block: Block): string[] {
  return NETWORK_FIELDS.filter((field) => block.visible[field] && block[field]).map(
    (field) => (FIELD_PREFIXES[field] ?? '') + block[field],
  );
}

/** Returns the size that fits the block's name, ports and visible fields, in multiples of GRID_SIZE. */
export function measureBlock(block: Block): Size {
  const lines = listVisibleFieldLines(block);
  const columnCount = block.ports > MAX_SINGLE_ROW_PORT_COUNT ? Math.ceil(block.ports / 2) : block.ports;
  const width = Math.max(
    MIN_BLOCK_WIDTH,
    2 * FIRST_PORT_OFFSET + (columnCount - 1) * PORT_PITCH,
    NAME_OFFSET + measureText(block.name, NAME_FONT_SIZE) + BLOCK_PADDING,
    ...lines.map((line) => 2 * BLOCK_PADDING + measureText(line, FIELD_FONT_SIZE)),
  );
  return { w: Math.ceil(width / GRID_SIZE) * GRID_SIZE, h: MIN_BLOCK_HEIGHT + lines.length * GRID_SIZE };
}

export const getBlockBounds = memoizeByReference((block: Block): Rectangle => ({
  x: block.x,
  y: block.y,
  ...measureBlock(block),
}));

export interface BlockLayout {
  block: Block;
  bounds: Rectangle;
  usedPorts: number[];
  /** Bit `port` is set if that port of a single-row block is on the top edge. */
  topPortMask: number;
}

function assignPortSide(layout: BlockLayout, port: number, peer: Rectangle): void {
  if (layout.usedPorts.includes(port)) return;
  layout.usedPorts.push(port);
  if (layout.block.ports > MAX_SINGLE_ROW_PORT_COUNT) return;
  const { x, y, w } = layout.bounds;
  const gap = y - peer.y - peer.h;
  if (gap >= MIN_FACING_GAP || (gap > 0 && peer.x < x + w && x < peer.x + peer.w))
    layout.topPortMask |= 1 << port;
}

/** Returns the layouts by block ID. A port of a single-row block faces the peer of its first link. */
export const getBlockLayouts = memoizeByReference((topology: Topology): ReadonlyMap<string, BlockLayout> => {
  const layouts = new Map<string, BlockLayout>();
  for (const block of topology.blocks)
    layouts.set(block.id, { block, bounds: getBlockBounds(block), usedPorts: [], topPortMask: 0 });
  for (const link of topology.links) {
    const from = layouts.get(link.fromBlock);
    const to = layouts.get(link.toBlock);
    if (!from || !to) continue;
    assignPortSide(from, link.fromPort, to.bounds);
    assignPortSide(to, link.toPort, from.bounds);
  }
  return layouts;
});

export interface PortPosition extends Point {
  /** The outward direction along y. */
  direction: 1 | -1;
}

/** Returns the centre of a port, which lies on the block's edge. */
export function getPortPosition(block: Block, topPortMask: number, port: number): PortPosition {
  const hasTwoRows = block.ports > MAX_SINGLE_ROW_PORT_COUNT;
  const columnIndex = hasTwoRows ? (port - 1) >> 1 : port - 1;
  const isOnTop = hasTwoRows ? port % 2 === 1 : (topPortMask & (1 << port)) !== 0;
  return {
    // Rounding makes aligned ports of off-grid blocks compare equal.
    x: Math.round((block.x + FIRST_PORT_OFFSET + columnIndex * PORT_PITCH) * 1000) / 1000,
    y: isOnTop ? block.y : block.y + getBlockBounds(block).h,
    direction: isOnTop ? -1 : 1,
  };
}

export function listPorts(block: Block): number[] {
  return Array.from({ length: block.ports }, (_, index) => index + 1);
}
