import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import fc from 'fast-check';

import { BOOL, REAL } from '../../../controller/simulator/dataTypes';
import type { TagReading } from '../../tags/types';
import { MANUAL_EVIDENCE } from '../checkRecord';
import { collectEvidence, suggestProblemNote } from '../loop-check/checkEvidence';
import { formatTrace } from '../loop-check/signalTrace';
import {
  applyReadings,
  INITIAL_WATCH_STATE,
  listUnexpectedActivities,
  selectSource,
  setInputMuted,
  startStep,
  type WatchState,
} from '../loop-check/watchState';

const LIVE_SOURCE = { source: 'live', controllerSerial: '00C0FFEE' } as const;
const EXPECTING_A = startStep(selectSource(INITIAL_WATCH_STATE, LIVE_SOURCE), 'a');

/** `0` and `1` are live values, `s` is a stale true value and `u` is unreadable. */
function createReading(symbol: string): TagReading {
  if (symbol === 'u') return { status: 'unreadable', readAtMs: 0, reason: 'Denied', isMissing: false };
  return {
    status: symbol === 's' ? 'stale' : 'live',
    value: symbol !== '0',
    type: BOOL.type,
    readAtMs: 0,
  };
}

function applySymbols(initialState: WatchState, pathKey: string, symbols: string): WatchState {
  return [...symbols].reduce(
    (state, symbol) => applyReadings(state, [pathKey], [createReading(symbol)]),
    initialState,
  );
}

test.each([
  ['0110', 'off → on → off'],
  ['10', 'on → off'],
  ['01s01', 'off → on, off → on'],
  ['0101010', '… off → on → off → on → off (6 changes)'],
])('readings %s are recorded as %j', (symbols, observedValues) => {
  expect(collectEvidence(applySymbols(EXPECTING_A, 'a', symbols), 'checked')).toEqual({
    ...LIVE_SOURCE,
    observedValues,
  });
});

test.each(['', '000', '0s', '0s1', '0u1', 's0'])('readings %j contain no observed change', (symbols) => {
  expect(collectEvidence(applySymbols(EXPECTING_A, 'a', symbols), 'checked')).toBe(MANUAL_EVIDENCE);
});

test('counts exactly the differences between adjacent live readings', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0101su'), size: 'medium' }), (symbols) => {
      const { trace } = applySymbols(EXPECTING_A, 'a', symbols).observation;
      expect(trace?.changeCount).toBe(symbols.match(/0(?=1)|1(?=0)/g)?.length);
    }),
  );
});

test('an unchanged cycle returns the same state', () => {
  const state = applySymbols(EXPECTING_A, 'a', '01');
  expect(applySymbols(state, 'a', '11')).toBe(state);
});

test('another input that changed is named with its terminal', () => {
  const points = [createIoPoint(0, { address: 'A' }), createIoPoint(1, { address: 'B' })] as const;
  const state = applySymbols(applySymbols(EXPECTING_A, 'a', '0'), 'b', '010');
  expect(suggestProblemNote(state, points[0], points)).toBe('PE_1 (X1:2) changed instead.');
  expect(collectEvidence(state, 'problem')).toEqual({ ...LIVE_SOURCE, observedValues: 'off, no change' });
  expect(suggestProblemNote(applySymbols(state, 'a', '1'), points[0], points)).toBe(
    'PE_1 (X1:2) changed as well.',
  );
});

test('releasing the previous sensor is not reported as a wiring fault', () => {
  const state = applySymbols(startStep(applySymbols(EXPECTING_A, 'a', '01'), 'b'), 'a', '0');
  expect(listUnexpectedActivities(state)).toEqual([]);
  expect(state.activities.map(({ trace }) => formatTrace(trace))).toEqual(['off → on → off']);
  expect(listUnexpectedActivities(applySymbols(state, 'a', '1'))).toMatchObject([{ pathKey: 'a' }]);
});

test('releasing a swapped sensor does not confirm the next point', () => {
  const state = applySymbols(startStep(applySymbols(EXPECTING_A, 'b', '01'), 'b'), 'b', '0');
  expect(state.observation).toEqual({ level: false });
});

test('a muted input is ignored until it is expected or unmuted', () => {
  const state = applySymbols(setInputMuted(applySymbols(EXPECTING_A, 'b', '01'), 'b', true), 'b', '010');
  expect(state.activities).toEqual([]);
  expect(applySymbols(startStep(state, 'b'), 'b', '1').observation.trace?.changeCount).toBe(1);
  expect(applySymbols(setInputMuted(state, 'b', false), 'b', '1').activities).toHaveLength(1);
});

test('an analog range covers finite live values only', () => {
  const type = REAL.type;
  const samples = [
    ['live', NaN],
    ['live', 4.1],
    ['stale', 99],
    ['live', -2],
    ['live', 3],
  ] as const;
  const state = samples.reduce(
    (previous, [status, value]) =>
      applyReadings(previous, ['a'], [{ status, value: Math.fround(value), type, readAtMs: 0 }]),
    EXPECTING_A,
  );
  expect(collectEvidence(state, 'checked').observedValues).toBe('min -2.0, max 4.1');
});

test('an analog signal that never moves supports a problem but not a live check', () => {
  const type = REAL.type;
  const state = applyReadings(EXPECTING_A, ['a'], [{ status: 'live', value: 0, type, readAtMs: 0 }]);
  expect(collectEvidence(state, 'checked')).toBe(MANUAL_EVIDENCE);
  expect(collectEvidence(state, 'problem')).toEqual({ ...LIVE_SOURCE, observedValues: 'min 0.0, max 0.0' });
});

test('a change seen on the simulator is discarded when a controller becomes the source', () => {
  const state = applySymbols(selectSource(EXPECTING_A, { source: 'simulator' }), 'a', '01');
  expect(collectEvidence(state, 'checked').source).toBe('simulator');
  expect(collectEvidence(applySymbols(selectSource(state, LIVE_SOURCE), 'a', '0'), 'checked')).toBe(
    MANUAL_EVIDENCE,
  );
});
