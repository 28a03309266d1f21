import { isTagPath } from '../tags/isTagPath';
import { memoizeByReference } from '../common/memoizeByReference';
import type { IoPoint } from './types';

/** Siemens operands without the IEC percent sign: `E0.0`, `Q 4.1`, `IW64`, `PEW256`, `DB1.DBX0.0`. */
const SIEMENS_ADDRESS_PATTERN =
  /^(?:[IEQAM]X? *\d+\.[0-7]|P?[IEQAM][BWD] *\d+|DB\d+\.DB[XBWD] *[\d.]+)(?::P)?$/i;
const PATH_START_PATTERN = /^[\p{L}_]/u;

const selectLivePath = memoizeByReference(({ address, tag }: IoPoint) => {
  if (PATH_START_PATTERN.test(address) && !SIEMENS_ADDRESS_PATTERN.test(address)) return address;
  return isTagPath(tag) && !SIEMENS_ADDRESS_PATTERN.test(tag) ? tag : '';
});

/**
 * Returns the controller path of a point: its address, or else its tag. An address in another notation (`%I0.0`,
 * `E0.0`, `1/4/07`) and a device tag that cannot be a path (`=A1-B2`) are documentation only. A mistyped address
 * is returned unchanged, so that it is reported as missing instead of being hidden by the value of the tag.
 */
export function getLivePath(point: IoPoint): string | undefined {
  return selectLivePath(point) || undefined;
}

/** Returns each live path once, in the order of `points`. */
export function listLivePaths(points: readonly IoPoint[]): string[] {
  const paths = new Set(points.map(selectLivePath));
  paths.delete('');
  return [...paths];
}

/** Finds the point whose address, or else whose tag, is `path`. Controller paths are case-insensitive. */
export function findPointByPath(points: readonly IoPoint[], path: string): IoPoint | undefined {
  const key = path.toLowerCase();
  if (key === '') return undefined;
  return (
    points.find(({ address }) => address.toLowerCase() === key) ??
    points.find(({ tag }) => tag.toLowerCase() === key)
  );
}

/** True if the points at each index have the same kind and live path. */
export function haveSameSignals(left: readonly IoPoint[], right: readonly IoPoint[]): boolean {
  return (
    left.length === right.length &&
    left.every((point, index) => {
      const other = right[index] as IoPoint;
      return (
        point === other || (point.kind === other.kind && selectLivePath(point) === selectLivePath(other))
      );
    })
  );
}
