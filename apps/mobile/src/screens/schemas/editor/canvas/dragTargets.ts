import type { Rectangle } from '../../../../domain/common/fields';
import { getBlockLayouts, getPortPosition, listPorts } from '../../../../domain/schema/blockGeometry';
import { doRectanglesIntersect, type Point } from '../../../../domain/common/geometry';
import type { NetworkSchema } from '../../../../domain/schema/types';
import { TOUCH_TARGET } from '../../../../theme';
import { DETAIL_SCALE } from './viewport';

/** In drawing units: half the distance between two ports. */
export const PORT_HIT_RADIUS = 16;

export interface Drag {
  kind: 'move' | 'resize' | 'link';
  /** In drawing units. For a link, `start` is the centre of the port. */
  start: Point;
  current: Point;
}

/** What the UI thread needs to classify a drag without asking the JavaScript thread. */
export interface DragTargets {
  /** Alternating x and y. */
  portCoordinates: number[];
  movableAreas: Rectangle[];
  resizeHandle?: Point;
}

export function listPortCoordinates(schema: NetworkSchema, region: Rectangle, scale: number): number[] {
  const coordinates: number[] = [];
  if (scale < DETAIL_SCALE) return coordinates;
  for (const { block, bounds, topPortMask } of getBlockLayouts(schema).values()) {
    if (!doRectanglesIntersect(bounds, region)) continue;
    for (const port of listPorts(block)) {
      const { x, y } = getPortPosition(block, topPortMask, port);
      coordinates.push(x, y);
    }
  }
  return coordinates;
}

/** Returns undefined for a pan. Only a selected item is movable, so a pan never moves one by accident. */
export function classifyDrag(targets: DragTargets, point: Point, scale: number): Drag | undefined {
  'worklet';
  const { portCoordinates, movableAreas, resizeHandle } = targets;
  if (
    resizeHandle &&
    Math.hypot(resizeHandle.x - point.x, resizeHandle.y - point.y) * scale <= TOUCH_TARGET / 2
  )
    return { kind: 'resize', start: point, current: point };
  for (let index = 0; index < portCoordinates.length; index += 2) {
    const port = { x: portCoordinates[index]!, y: portCoordinates[index + 1]! };
    if (Math.hypot(port.x - point.x, port.y - point.y) <= PORT_HIT_RADIUS)
      return { kind: 'link', start: port, current: point };
  }
  for (const { x, y, w, h } of movableAreas) {
    const minLength = TOUCH_TARGET / scale;
    const isInside =
      Math.abs(point.x - x - w / 2) <= Math.max(w, minLength) / 2 &&
      Math.abs(point.y - y - h / 2) <= Math.max(h, minLength) / 2;
    if (isInside) return { kind: 'move', start: point, current: point };
  }
  return undefined;
}
