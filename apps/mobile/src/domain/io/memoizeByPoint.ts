import type { IoPoint } from './types';

/** Points are immutable, so an edit recomputes the value of the edited point only. */
export function memoizeByPoint(computeText: (point: IoPoint) => string): (point: IoPoint) => string {
  const cache = new WeakMap<IoPoint, string>();
  return (point) => {
    let text = cache.get(point);
    if (text === undefined) {
      text = computeText(point);
      cache.set(point, text);
    }
    return text;
  };
}
