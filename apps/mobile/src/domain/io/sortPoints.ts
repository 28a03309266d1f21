import { compareKeys, createNaturalSortKey } from '../common/naturalSort';
import { memoizeByReference } from '../common/memoizeByReference';
import type { IoPoint } from './types';

export const IO_SORT_FIELDS = ['tag', 'terminal', 'address', 'cable', 'plantCode'] as const;
export type IoSortField = (typeof IO_SORT_FIELDS)[number];

/** An empty field sorts last. The NUL separator sorts a prefix before its extensions. */
function createKeyGetter(field: IoSortField, secondaryField: IoSortField) {
  return memoizeByReference((point: IoPoint) =>
    createNaturalSortKey(`${point[field] || '\uffff'}\0${point[secondaryField]}`),
  );
}

const KEY_GETTERS = {
  tag: memoizeByReference((point: IoPoint) => createNaturalSortKey(point.tag)),
  terminal: createKeyGetter('terminal', 'tag'),
  address: createKeyGetter('address', 'tag'),
  cable: createKeyGetter('cable', 'terminal'),
  plantCode: createKeyGetter('plantCode', 'terminal'),
};

/** Sorts in natural order, X2 before X10. Points with equal keys keep their stored order. */
export function sortPoints(points: readonly IoPoint[], field: IoSortField): IoPoint[] {
  const getKey = KEY_GETTERS[field];
  return points
    .map((point) => ({ key: getKey(point), point }))
    .sort(compareKeys)
    .map(({ point }) => point);
}
