import type { IoPoint } from './types';

export function getPointLabel(point: IoPoint | undefined): string {
  return point ? point.description || point.tag : '';
}

/** Returns the label for `nextPoint`, unless `label` is text of the user's own rather than that of `previousPoint`. */
export function suggestLabel(
  label: string,
  previousPoint: IoPoint | undefined,
  nextPoint: IoPoint | undefined,
): string {
  return label === '' || label === getPointLabel(previousPoint) ? getPointLabel(nextPoint) : label;
}
