import { convertToNumber } from '../../tags/formatTagValue';
import type { TagReading, TypedValue } from '../../tags/types';
import { isSameSource, type CheckSource } from '../checkRecord';
import { appendEdge, type SignalTrace } from './signalTrace';

const MAX_ACTIVITY_COUNT = 20;

/** The changes of one digital signal that began during one step. */
export interface SignalActivity {
  pathKey: string;
  stepNumber: number;
  trace: SignalTrace;
  changedAtMs: number;
}

/** What has been seen of the expected path during the current step. */
export interface Observation {
  /** The last live value of a digital signal. */
  level?: boolean;
  trace?: SignalTrace;
  range?: { min: TypedValue; max: TypedValue };
}

/** A step lasts while one point is expected. A path key is a path in lower case. */
export interface WatchState {
  /** The origin of every value in this state. */
  source?: CheckSource;
  stepNumber: number;
  expectedPathKey?: string;
  observation: Observation;
  /** The last value of each digital signal, for as long as it has been read without interruption. */
  levels: ReadonlyMap<string, boolean>;
  /** Newest first, and at most one per path. */
  activities: readonly SignalActivity[];
  mutedPathKeys: readonly string[];
}

export const INITIAL_WATCH_STATE: WatchState = {
  stepNumber: 0,
  observation: {},
  levels: new Map(),
  activities: [],
  mutedPathKeys: [],
};

export function startStep(state: WatchState, expectedPathKey: string | undefined): WatchState {
  return { ...state, stepNumber: state.stepNumber + 1, expectedPathKey, observation: {} };
}

/** Discards the values of another source, so that a simulated change is never recorded as a live one. */
export function selectSource(state: WatchState, source: CheckSource): WatchState {
  if (isSameSource(state.source, source)) return state;
  return { ...state, source, observation: {}, levels: new Map(), activities: [] };
}

/** Makes the next reading a baseline: a difference across an interruption is not an observed change. */
export function clearLevels(state: WatchState, pathKeys: Iterable<string> = state.levels.keys()): WatchState {
  const levels = new Map(state.levels);
  for (const pathKey of pathKeys) levels.delete(pathKey);
  return levels.size === state.levels.size ? state : { ...state, levels };
}

/** A muted input is still observed while it is the expected one. */
export function setInputMuted(state: WatchState, pathKey: string, isMuted: boolean): WatchState {
  const otherKeys = state.mutedPathKeys.filter((key) => key !== pathKey);
  return {
    ...state,
    mutedPathKeys: isMuted ? [...otherKeys, pathKey] : otherKeys,
    activities: state.activities.filter((activity) => activity.pathKey !== pathKey),
  };
}

function applyEdge(state: WatchState, pathKey: string, value: boolean, changedAtMs: number): WatchState {
  const isExpected = pathKey === state.expectedPathKey;
  if (!isExpected && state.mutedPathKeys.includes(pathKey)) return state;
  const previous = state.activities.find((activity) => activity.pathKey === pathKey);
  // A sensor that is still operated when its point is marked is released during the next step. That edge belongs
  // to the earlier step: it is neither a wiring fault nor a change of the point that is now expected.
  const isRelease = previous?.stepNumber === state.stepNumber - 1 && value === previous.trace.initialValue;
  let activities: SignalActivity[];
  if (previous && (isRelease || previous.stepNumber === state.stepNumber)) {
    // A continued activity keeps its index, so that the rows of toggling inputs do not move under the thumb.
    const activity = { ...previous, trace: appendEdge(previous.trace, value), changedAtMs };
    activities = state.activities.map((other) => (other === previous ? activity : other));
  } else {
    const activity = {
      pathKey,
      stepNumber: state.stepNumber,
      trace: appendEdge(undefined, value),
      changedAtMs,
    };
    activities = [activity, ...state.activities.filter((other) => other !== previous)].slice(
      0,
      MAX_ACTIVITY_COUNT,
    );
  }
  if (!isExpected || isRelease) return { ...state, activities };
  const observation = { ...state.observation, trace: appendEdge(state.observation.trace, value) };
  return { ...state, activities, observation };
}

function observeValue(observation: Observation, { value, type }: TypedValue): Observation {
  if (typeof value === 'boolean')
    return value === observation.level ? observation : { ...observation, level: value };
  const sample = { value, type };
  if (!Number.isFinite(convertToNumber(sample))) return observation;
  const { range } = observation;
  if (!range) return { ...observation, range: { min: sample, max: sample } };
  if (value < range.min.value) return { ...observation, range: { ...range, min: sample } };
  return value > range.max.value ? { ...observation, range: { ...range, max: sample } } : observation;
}

/** Applies one poll cycle, with one reading per path key. Returns `state` itself if nothing changed. */
export function applyReadings(
  state: WatchState,
  pathKeys: readonly string[],
  readings: readonly TagReading[],
): WatchState {
  let nextState = state;
  let levels: Map<string, boolean> | undefined;
  readings.forEach((reading, index) => {
    const pathKey = pathKeys[index] as string;
    const isLive = reading.status === 'live';
    if (isLive && pathKey === state.expectedPathKey) {
      const observation = observeValue(nextState.observation, reading);
      if (observation !== nextState.observation) nextState = { ...nextState, observation };
    }
    const level = isLive && typeof reading.value === 'boolean' ? reading.value : undefined;
    const previousLevel = (levels ?? state.levels).get(pathKey);
    if (level === previousLevel) return;
    levels ??= new Map(state.levels);
    if (!isLive || level === undefined) return void levels.delete(pathKey);
    levels.set(pathKey, level);
    if (previousLevel !== undefined) nextState = applyEdge(nextState, pathKey, level, reading.readAtMs);
  });
  return levels ? { ...nextState, levels } : nextState;
}

/** The inputs other than the expected one that began to change during the current step, newest first. */
export function listUnexpectedActivities({
  activities,
  stepNumber,
  expectedPathKey,
}: Pick<WatchState, 'activities' | 'stepNumber' | 'expectedPathKey'>): SignalActivity[] {
  return activities.filter(
    (activity) => activity.stepNumber === stepNumber && activity.pathKey !== expectedPathKey,
  );
}
