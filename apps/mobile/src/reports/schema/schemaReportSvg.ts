import type { Rectangle } from '../../domain/common/fields';
import { measureText } from '../../domain/schema/blockGeometry';
import { drawBlock } from '../../domain/schema/drawing/drawBlock';
import { drawLink, FIBRE_DASH_PATTERN } from '../../domain/schema/drawing/drawLink';
import { drawZone } from '../../domain/schema/drawing/drawZone';
import { drawLinkLabel } from '../../domain/schema/drawing/linkLabels';
import { drawOverview, type Scene } from '../../domain/schema/drawing/scene';
import { createRectanglePath, type DrawingPalette, type Shape } from '../../domain/schema/drawing/shapes';
import type { Tile } from '../../domain/schema/drawing/tiles';
import type { SchemaImage } from '../../domain/schema/types';
import { DRAWING_AREA, PRINT_COLORS } from '../layout/metrics';
import { renderSvgElement } from '../renderSvgElement';

const PALETTE: DrawingPalette = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  text: PRINT_COLORS.text,
  secondaryText: PRINT_COLORS.accent,
};

export const TITLE_BLOCK_AREA: Rectangle = { x: 0, y: 0, w: DRAWING_AREA.width, h: 36 };

function renderShape(shape: Shape): string {
  if (shape.kind === 'text') {
    const { text, x, y, fill, fontSize, isBold, transform } = shape;
    const font = { 'font-size': fontSize, 'font-weight': isBold ? 700 : undefined };
    return renderSvgElement('text', { x: String(x), y, fill, transform, ...font }, text);
  }
  return renderSvgElement('path', {
    d: shape.d,
    fill: shape.fill ?? 'none',
    'fill-opacity': shape.fillOpacity,
    stroke: shape.stroke,
    'stroke-width': shape.strokeWidth,
    'stroke-dasharray': shape.strokeDasharray,
  });
}

function renderShapes(shapes: Shape[]): string {
  return `<g stroke-linejoin="round" text-rendering="geometricPrecision">${shapes.map(renderShape).join('')}</g>`;
}

/** An image without data is printed as a grey area. */
function renderImage(image: SchemaImage, dataUri?: string): string {
  if (!dataUri) return renderShape({ kind: 'path', d: createRectanglePath(image), fill: PRINT_COLORS.fill });
  return renderSvgElement('image', {
    x: image.x,
    y: image.y,
    width: image.w,
    height: image.h,
    href: dataUri,
  });
}

export function renderScene(
  scene: Scene,
  region: Rectangle,
  imageDataUris?: ReadonlyMap<string, string>,
): string {
  return (
    scene.images.map((image) => renderImage(image, imageDataUris?.get(image.file))).join('') +
    renderShapes([
      ...scene.zones.flatMap((zone) => drawZone(zone, PALETTE)),
      ...scene.links.map(({ link, route }) => drawLink(link, route, region, PALETTE)),
      ...scene.blocks.flatMap(({ block, topPortMask }) => drawBlock(block, topPortMask, PALETTE)),
      ...scene.labels.flatMap((label) => drawLinkLabel(label, PALETTE)),
    ])
  );
}

/** Renders the whole drawing under the grid of its tiles. `scale` is in points per drawing unit. */
export function renderTileIndex(scene: Scene, tiles: readonly Tile[], scale: number): string {
  const grid = tiles.flatMap(({ name, cell }): Shape[] => {
    const fontSize = Math.min(11 / scale, cell.h / 3);
    return [
      { kind: 'path', d: createRectanglePath(cell), stroke: PRINT_COLORS.accent, strokeWidth: 0.75 / scale },
      {
        kind: 'text',
        text: name,
        x: cell.x + fontSize / 3,
        y: cell.y + fontSize * 1.2,
        fontSize,
        fill: PALETTE.text,
        isBold: true,
      },
    ];
  });
  const overview =
    scene.images.map((image) => renderImage(image)).join('') +
    renderShapes(drawOverview(scene, PALETTE, 0.6 / scale));
  return `<g fill-opacity=".45" stroke-opacity=".6">${overview}</g>${renderShapes(grid)}`;
}

/** Renders labelled cells of the given widths in points, followed by the legend of the line styles. */
export function renderTitleBlock(cells: readonly { label: string; value: string; width: number }[]): string {
  const shapes: Shape[] = [];
  const addFrame = (x: number, w: number) =>
    shapes.push({
      kind: 'path',
      d: createRectanglePath({ x, y: 4, w, h: 31 }),
      stroke: PRINT_COLORS.accent,
      strokeWidth: 0.75,
    });
  let x = 1;
  for (const { label, value, width } of cells) {
    addFrame(x, width);
    const fontSize = Math.min(9, (width - 10) / measureText(value, 1));
    shapes.push(
      { kind: 'text', text: label, x: x + 5, y: 14, fontSize: 6.5, fill: PRINT_COLORS.muted },
      { kind: 'text', text: value, x: x + 5, y: 28, fontSize, fill: PALETTE.text, isBold: true },
    );
    x += width;
  }
  addFrame(x, TITLE_BLOCK_AREA.w - 1 - x);
  for (const [text, y, strokeDasharray] of [
    ['Copper', 14],
    ['Fibre', 26, FIBRE_DASH_PATTERN],
  ] as const) {
    shapes.push(
      { kind: 'path', d: `M${x + 6} ${y}h28`, stroke: PALETTE.text, strokeWidth: 1, strokeDasharray },
      { kind: 'text', text, x: x + 39, y: y + 2.4, fontSize: 6.5, fill: PALETTE.text },
    );
  }
  return renderShapes(shapes);
}
