import { formatTagValue } from '../../tags/formatTagValue';
import { MANUAL_EVIDENCE, type CheckEvidence } from '../checkRecord';
import { getLivePath } from '../livePath';
import type { IoPoint } from '../types';
import { formatLevel, formatTrace } from './signalTrace';
import { listUnexpectedActivities, type Observation, type WatchState } from './watchState';

export type CheckResult = Exclude<IoPoint['status'], 'open'>;

const MAX_NAMED_INPUT_COUNT = 3;

export function findPointByPathKey(points: readonly IoPoint[], pathKey: string): IoPoint | undefined {
  return points.find((point) => {
    const path = getLivePath(point);
    return path?.length === pathKey.length && path.toLowerCase() === pathKey;
  });
}

/** Returns an empty string if no live value was seen. */
export function describeObservation({ trace, range, level }: Observation): string {
  if (trace) return formatTrace(trace);
  if (range) return `min ${formatTagValue(range.min)}, max ${formatTagValue(range.max)}`;
  return level === undefined ? '' : `${formatLevel(level)}, no change`;
}

/** A signal that never changed is evidence of a problem but not of a working loop, so that check is manual. */
export function collectEvidence({ source, observation }: WatchState, result: CheckResult): CheckEvidence {
  const observedValues = describeObservation(observation);
  const isSupported = observedValues !== '' && (result === 'problem' || !isUnchanged(observation));
  return source && isSupported ? { ...source, observedValues } : MANUAL_EVIDENCE;
}

/** True if a change of another input suggests swapped wires: `point` is a digital input that has not changed. */
export function isAwaitingInputChange(point: IoPoint, observation: Observation): boolean {
  return point.kind === 'DI' && !observation.trace;
}

/** The proposed note of a problem: the inputs that changed during the step, with their terminals. */
export function suggestProblemNote(state: WatchState, point: IoPoint, points: readonly IoPoint[]): string {
  const names = listUnexpectedActivities(state)
    .slice(0, MAX_NAMED_INPUT_COUNT)
    .flatMap(({ pathKey }) => findPointByPathKey(points, pathKey) ?? [])
    .map(({ tag, terminal }) => (terminal ? `${tag} (${terminal})` : tag));
  if (names.length === 0) return '';
  return `${names.join(', ')} changed ${isAwaitingInputChange(point, state.observation) ? 'instead' : 'as well'}.`;
}

/** True if the signal was read live and never changed, as a dead channel would. */
export function isUnchanged({ level, trace, range }: Observation): boolean {
  return range ? range.min.value === range.max.value : level !== undefined && !trace;
}
