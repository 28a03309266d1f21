import { memoizeByReference } from '../common/memoizeByReference';
import type { IoPoint } from './types';

/** `%I0.0`, `I 0.0` and `i0.0` are one address. */
const getAddressKey = memoizeByReference(({ address }: IoPoint) =>
  address.toLowerCase().replace(/[\s%]/g, ''),
);

/** Returns the IDs of the points whose address another point also has. */
export function findDuplicatePointIds(points: readonly IoPoint[]): Set<string> {
  const firstIdByAddress = new Map<string, string>();
  const duplicateIds = new Set<string>();
  for (const point of points) {
    const key = getAddressKey(point);
    const firstId = firstIdByAddress.get(key);
    if (firstId !== undefined) duplicateIds.add(firstId).add(point.id);
    else if (key !== '') firstIdByAddress.set(key, point.id);
  }
  return duplicateIds;
}

export function listPointsSharingAddress(points: readonly IoPoint[], point: IoPoint): IoPoint[] {
  const key = getAddressKey(point);
  return key === '' ? [] : points.filter((other) => other.id !== point.id && getAddressKey(other) === key);
}
