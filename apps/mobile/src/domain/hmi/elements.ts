import type { EditContext } from '../common/EditContext';
import { indexById } from '../common/lists';
import { memoizeByReference } from '../common/memoizeByReference';
import { findPointByPath, getLivePath } from '../io/livePath';
import { getPointLabel } from '../io/pointLabel';
import type { IoPoint } from '../io/types';
import { findFreeRectangle, GRID_SIZE } from './layout';
import { HMI_KIND_LABELS, type HmiElement } from './types';

export const MAX_ELEMENT_COUNT = 200;
const DEFAULT_FIELDS = { w: 6 * GRID_SIZE, h: 3 * GRID_SIZE, tagPath: '', label: '' };

export type ElementTemplate = Pick<HmiElement, 'kind'> & Partial<HmiElement>;

/**
 * Appends one element per template at the next free position, at or below the template's `y`.
 * Throws an error whose message is for the user if the screen would exceed MAX_ELEMENT_COUNT.
 */
export function appendElements(
  context: EditContext,
  elements: readonly HmiElement[],
  templates: readonly ElementTemplate[],
): HmiElement[] {
  if (elements.length + templates.length > MAX_ELEMENT_COUNT)
    throw new Error(`A screen holds up to ${MAX_ELEMENT_COUNT} elements. Start another screen for the rest.`);
  const result = [...elements];
  let minY = 0;
  for (const template of templates) {
    const fields = { ...DEFAULT_FIELDS, ...template };
    const rectangle = findFreeRectangle(result, fields, template.y ?? minY);
    minY = rectangle.y;
    result.push({ ...fields, ...rectangle, id: context.generateId() });
  }
  return result;
}

/** An output also becomes a lamp or a value, so that a generated screen cannot write. */
export function createPointTemplate(point: IoPoint): ElementTemplate {
  return {
    kind: point.kind === 'DI' || point.kind === 'DO' ? 'lamp' : 'value',
    tagPath: getLivePath(point) ?? '',
    ioPointId: point.id,
    label: getPointLabel(point),
  };
}

const indexPoints = memoizeByReference((points: readonly IoPoint[]) => indexById(points));

/** Gives each element the current path of its I/O point. An unchanged element keeps its identity. */
export function resolveTagPaths(elements: readonly HmiElement[], points: readonly IoPoint[]): HmiElement[] {
  const pointsById = indexPoints(points);
  return elements.map((element) => {
    const point = pointsById.get(element.ioPointId ?? '');
    const tagPath = point ? (getLivePath(point) ?? '') : element.tagPath;
    return tagPath === element.tagPath ? element : { ...element, tagPath };
  });
}

export function findBoundPoint(
  { ioPointId, tagPath }: Pick<HmiElement, 'ioPointId' | 'tagPath'>,
  points: readonly IoPoint[],
): IoPoint | undefined {
  return indexPoints(points).get(ioPointId ?? '') ?? findPointByPath(points, tagPath);
}

export function getElementTitle({ label, tagPath, kind }: HmiElement): string {
  return label.trim() || tagPath || HMI_KIND_LABELS[kind];
}
