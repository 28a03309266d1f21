import { getLivePath } from './livePath';
import type { CheckRecord, IoPoint } from './types';

export type CheckSource = Pick<CheckRecord, 'source' | 'controllerSerial'>;
export type CheckEvidence = CheckSource & Pick<CheckRecord, 'observedValues' | 'observedPath'>;

export const MANUAL_EVIDENCE: CheckEvidence = { source: 'manual', observedValues: '' };

export function describeCheckSource({ source, controllerSerial }: CheckSource): string {
  if (source === 'live') return controllerSerial ? `Live, serial ${controllerSerial}` : 'Live';
  return source === 'simulator' ? 'Simulator' : 'Manual';
}

/** Returns an empty string unless the point's check record has the values of another path than its current one. */
export function describePathMismatch(point: IoPoint): string {
  const observedPath = point.check?.observedPath;
  if (!observedPath || observedPath.toLowerCase() === getLivePath(point)?.toLowerCase()) return '';
  return `Seen on ${observedPath}, not on this address`;
}

export function isSameSource(left: CheckSource | undefined, right: CheckSource | undefined): boolean {
  return left?.source === right?.source && left?.controllerSerial === right?.controllerSerial;
}
