import type { Rectangle } from '../../common/fields';
import {
  BLOCK_PADDING,
  FIELD_FONT_SIZE,
  getBlockBounds,
  getPortPosition,
  GRID_SIZE,
  listPorts,
  listVisibleFieldLines,
  measureText,
  NAME_FONT_SIZE,
  NAME_OFFSET,
  PORT_SIZE,
} from '../blockGeometry';
import { ensureContrast } from '../colours';
import type { Block, BlockType } from '../types';
import { createRectanglePath, MIN_LINE_CONTRAST, type DrawingPalette, type Shape } from './shapes';

const PORT_FONT_SIZE = 10;
const NAME_BASELINE = 29;

/** Each type has its own outline and symbol, so that it is recognisable in any colour and in greyscale. */
const OUTLINES: Record<BlockType, (bounds: Rectangle) => string> = {
  switch: (bounds) => createRectanglePath(bounds, 4),
  plc: ({ x, y, w, h }) => `${createRectanglePath({ x, y, w, h })}M${x + 5} ${y}v${h}M${x + w - 5} ${y}v${h}`,
  splice: ({ x, y, w, h }) => `M${x + 12} ${y}h${w - 24}l12 12v${h - 24}l-12 12h${24 - w}l-12 -12v${24 - h}z`,
  custom: (bounds) => createRectanglePath(bounds, 13),
};

/** Relative path commands inside a square of 16: opposed arrows, a processor, a spliced fibre, a connector. */
const SYMBOLS: Record<BlockType, string> = {
  switch: 'm1 4.5h14m-3.5 -3.5l3.5 3.5l-3.5 3.5m3.5 3.5h-14m3.5 -3.5l-3.5 3.5l3.5 3.5',
  plc: 'm3 3h10v10h-10v-10m3 0v-3m4 0v3m3 3h3m0 4h-3m-3 3v3m-4 0v-3m-3 -3h-3m0 -4h3',
  splice: 'm0 8h5m0 0l3 -3l3 3l-3 3l-3 -3m6 0h5m-5 0l4 -6m-4 6l4 6',
  custom: 'm1 2h14v9h-4v3h-6v-3h-4v-9m4.5 0v3m5 -3v3',
};

function drawPorts(block: Block, topPortMask: number, stroke: string, palette: DrawingPalette): Shape[] {
  const digitWidth = measureText('0', PORT_FONT_SIZE);
  // One text shape per edge keeps the element count independent of the port count.
  const rowsByY = new Map<number, { text: string; x: number[] }>();
  let d = '';
  for (const port of listPorts(block)) {
    const { x, y } = getPortPosition(block, topPortMask, port);
    d += createRectanglePath({ x: x - PORT_SIZE / 2, y: y - PORT_SIZE / 2, w: PORT_SIZE, h: PORT_SIZE }, 4);
    const row = rowsByY.get(y) ?? { text: '', x: [] };
    row.text += port;
    row.x.push(...(port < 10 ? [x - digitWidth / 2] : [x - digitWidth, x]));
    rowsByY.set(y, row);
  }
  return [
    { kind: 'path', d, fill: palette.surface, stroke, strokeWidth: 1 },
    ...Array.from(rowsByY, ([y, row]): Shape => ({
      kind: 'text',
      ...row,
      y: y + 3.6,
      fontSize: PORT_FONT_SIZE,
      fill: palette.text,
    })),
  ];
}

export function drawBlock(block: Block, topPortMask: number, palette: DrawingPalette): Shape[] {
  const { x, y, type } = block;
  const stroke = ensureContrast(block.colour, palette.surface, MIN_LINE_CONTRAST);
  return [
    {
      kind: 'path',
      d: OUTLINES[type](getBlockBounds(block)),
      fill: palette.surface,
      stroke,
      strokeWidth: 1.5,
    },
    { kind: 'path', d: `M${x + BLOCK_PADDING} ${y + 16}${SYMBOLS[type]}`, stroke, strokeWidth: 1.5 },
    {
      kind: 'text',
      text: block.name,
      x: x + NAME_OFFSET,
      y: y + NAME_BASELINE,
      fontSize: NAME_FONT_SIZE,
      fill: palette.text,
      isBold: true,
    },
    ...listVisibleFieldLines(block).map((text, index): Shape => ({
      kind: 'text',
      text,
      x: x + BLOCK_PADDING,
      y: y + NAME_BASELINE + 1 + (index + 1) * GRID_SIZE,
      fontSize: FIELD_FONT_SIZE,
      fill: palette.secondaryText,
    })),
    ...drawPorts(block, topPortMask, stroke, palette),
  ];
}
