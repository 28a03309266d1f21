import type { Rectangle } from '../../common/fields';
import { doRectanglesIntersect, inflateRectangle, type Point } from '../../common/geometry';
import { getBlockBounds, measureText } from '../blockGeometry';
import type { Routes } from '../routing/RouteTable';
import { createSegmentSpan, SpanIndex } from '../routing/SpanIndex';
import type { Topology } from '../types';
import { MAX_BRIDGE_RADIUS } from './drawLink';
import { createRectanglePath, type DrawingPalette, type Shape } from './shapes';

const FONT_SIZE = 10;
const LABEL_HEIGHT = 12;
const LABEL_PADDING = 4;
/** Clears a port's box or a bend. */
const SEGMENT_INSET = 10;
const MAX_SHIFT_COUNT = 4;
const SEGMENT_COLLISION_COST = 10;
const LABEL_COLLISION_COST = 1000;

export interface LinkLabel extends Rectangle {
  text: string;
  isVertical: boolean;
}

function measureLabel(text: string): number {
  return measureText(text, FONT_SIZE) + 2 * LABEL_PADDING;
}

/** Yields positions on horizontal segments, then beside vertical ones. `overhang` is the length that does not fit. */
function* generateCandidates(text: string, points: readonly Point[]) {
  const length = measureLabel(text);
  for (const isVertical of [false, true]) {
    const axis = isVertical ? 'y' : 'x';
    for (let index = points.length - (isVertical ? 1 : 2); index > 0; index -= 2) {
      const [from, to] = [points[index - 1]!, points[index]!];
      const maxShift = (Math.abs(to[axis] - from[axis]) - length) / 2 - SEGMENT_INSET;
      for (let attempt = 0; attempt <= (maxShift > 0 ? 2 * MAX_SHIFT_COUNT : 0); attempt += 1) {
        const shift = ((attempt % 2 === 0 ? -attempt : attempt + 1) * maxShift) / (2 * MAX_SHIFT_COUNT);
        const start = (from[axis] + to[axis] - length) / 2 + shift;
        const label: LinkLabel = isVertical
          ? { text, isVertical, x: from.x - LABEL_HEIGHT - 2, y: start, w: LABEL_HEIGHT, h: length }
          : { text, isVertical, x: start, y: from.y - LABEL_HEIGHT / 2, w: length, h: LABEL_HEIGHT };
        yield { label, overhang: Math.max(0, -2 * maxShift) };
      }
    }
  }
}

/** Lists horizontal positions to the right and left of each vertical segment. */
function listSidewaysCandidates(text: string, points: readonly Point[]): LinkLabel[] {
  const w = measureLabel(text);
  return points.flatMap(({ x, y: endY }, index) => {
    if (index % 2 === 0) return [];
    const y = (points[index - 1]!.y + endY - LABEL_HEIGHT) / 2;
    return [x + 2, x - 2 - w].map((left) => ({ text, isVertical: false, x: left, y, w, h: LABEL_HEIGHT }));
  });
}

function positionLabels({ blocks, links }: Topology, routes: Routes): LinkLabel[] {
  const labelledLinks = links.filter(({ id, label }) => label && routes.has(id));
  if (labelledLinks.length === 0) return [];
  const [rows, columns, labels] = [new SpanIndex(), new SpanIndex(), new SpanIndex()];
  routes.forEach(({ points }, linkId) => {
    for (let index = 1; index < points.length; index += 1)
      (index % 2 === 0 ? rows : columns).addSpan(
        createSegmentSpan(points[index - 1]!, points[index]!, linkId),
      );
  });
  const coversBlock = (area: Rectangle) =>
    blocks.some((block) => doRectanglesIntersect(area, getBlockBounds(block)));
  return labelledLinks.flatMap(({ id, label: text }) => {
    const { points } = routes.get(id)!;
    const computeCollisionCost = ({ x, y, w, h }: LinkLabel) => {
      const segments = rows
        .findSpans(y, y + h, x, x + w)
        .concat(columns.findSpans(x - MAX_BRIDGE_RADIUS, x + w + MAX_BRIDGE_RADIUS, y, y + h));
      return (
        SEGMENT_COLLISION_COST * segments.filter(({ ownerId }) => ownerId !== id).length +
        LABEL_COLLISION_COST * labels.findSpans(y, y + h, x, x + w).length
      );
    };
    let best: { label?: LinkLabel; cost: number; overhang: number } = { cost: Infinity, overhang: 0 };
    for (const { label, overhang } of generateCandidates(text, points)) {
      const cost = overhang + computeCollisionCost(label);
      if (cost < best.cost) best = { label, cost, overhang };
      if (cost === 0) break;
    }
    if (!best.label) return [];
    const sidewaysLabel =
      best.overhang > 0 && coversBlock(best.label)
        ? listSidewaysCandidates(text, points).find(
            (label) =>
              computeCollisionCost(label) === 0 && !coversBlock(inflateRectangle(label, SEGMENT_INSET)),
          )
        : undefined;
    const label = sidewaysLabel ?? best.label;
    const { x, y, w, h } = label;
    labels.addSpan({ low: y, high: y + h, start: x, end: x + w, ownerId: id });
    return label;
  });
}

const labelCache = new WeakMap<Routes, Topology & { labels: LinkLabel[] }>();

/** Positions each cable label clear of other labels, links and blocks, wherever its route has room for that. */
export function getLinkLabels({ blocks, links }: Topology, routes: Routes): LinkLabel[] {
  const cached = labelCache.get(routes);
  if (cached?.links === links && cached.blocks === blocks) return cached.labels;
  const labels = positionLabels({ blocks, links }, routes);
  labelCache.set(routes, { blocks, links, labels });
  return labels;
}

export function drawLinkLabel(label: LinkLabel, palette: DrawingPalette): Shape[] {
  const text = { kind: 'text', text: label.text, fontSize: FONT_SIZE, fill: palette.text } as const;
  const baseline = 0.8 * LABEL_HEIGHT;
  if (label.isVertical) {
    const transform = `translate(${label.x + baseline} ${label.y + label.h - LABEL_PADDING}) rotate(-90)`;
    return [{ ...text, x: 0, y: 0, transform }];
  }
  return [
    { kind: 'path', d: createRectanglePath(label, 4), fill: palette.background },
    { ...text, x: label.x + LABEL_PADDING, y: label.y + baseline },
  ];
}
