import type { CheckRecord } from './types';

export type CheckSource = Pick<CheckRecord, 'source' | 'controllerSerial'>;
export type CheckEvidence = CheckSource & Pick<CheckRecord, 'observedValues'>;

export const MANUAL_EVIDENCE: CheckEvidence = { source: 'manual', observedValues: '' };

export function describeCheckSource({ source, controllerSerial }: CheckSource): string {
  if (source === 'live') return controllerSerial ? `Live, serial ${controllerSerial}` : 'Live';
  return source === 'simulator' ? 'Simulator' : 'Manual';
}

export function isSameSource(left: CheckSource | undefined, right: CheckSource | undefined): boolean {
  return left?.source === right?.source && left?.controllerSerial === right?.controllerSerial;
}
