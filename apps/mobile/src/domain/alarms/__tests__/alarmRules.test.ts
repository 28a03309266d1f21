import { DATA_TYPES } from '@ferrule/dev/SimController/dataTypes';
import { createAlarmDefinition } from '@ferrule/dev/testing/createAlarmDefinition';
import { createTestContext } from '@ferrule/dev/testing/createTestContext';
import fc from 'fast-check';

import type { DataType } from '../../../controller/simulator/dataTypes';
import type { TagReading, TagValue } from '../../tags/types';
import { compileRule, evaluateAlarms, indexActiveEvents } from '../alarmRules';
import { createDefinitionForm, definitionFormSchema } from '../definitionForm';
import { acknowledgeEvent, createCycleEvents } from '../eventEdits';
import { LIMIT_LEVELS, type AlarmDefinition, type AlarmEvent } from '../types';

const { BOOL, LINT, LREAL, REAL, STRING } = DATA_TYPES;

function createReading(value: TagValue, { type }: DataType): TagReading {
  return {
    status: 'live',
    readAtMs: 0,
    type,
    value: type === REAL.type && typeof value === 'number' ? Math.fround(value) : value,
  };
}

const UNUSABLE_READINGS: TagReading[] = [
  { status: 'pending' },
  { status: 'stale', readAtMs: 0, type: REAL.type, value: 1e9 },
  { status: 'stale', readAtMs: 0, type: REAL.type, value: -1e9 },
  { status: 'unreadable', readAtMs: 0, reason: 'Access denied', isMissing: false },
  createReading(NaN, REAL),
  createReading([1e9], REAL),
  createReading('1', STRING),
];

function createEvaluator(fields: Partial<AlarmDefinition>) {
  const rules = [compileRule(createAlarmDefinition('Level', fields))];
  const events = new Map<string, AlarmEvent>();
  const context = createTestContext();
  return {
    events,
    applyReading(reading: TagReading) {
      const evaluation = evaluateAlarms(rules, [reading], indexActiveEvents([...events.values()], false));
      const source = { isSimulated: false, previousUnmonitoredReasons: new Map() };
      for (const event of createCycleEvents(context, evaluation, source)) events.set(event.id, event);
      return evaluation;
    },
    acknowledgeAll: () =>
      events.forEach((event) => events.set(event.id, acknowledgeEvent(event, event.raisedAt))),
    getStates: () =>
      Object.fromEntries(
        [...events.values()]
          .filter(({ state }) => state !== 'cleared')
          .map(({ level, state }) => [level, state]),
      ),
  };
}

test('analog alarms match an integer model of the raise, clear and acknowledge rules', () => {
  const stepArbitrary = fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: -6, max: 26 }) },
    fc.constant('acknowledge' as const),
    fc.constantFrom(...UNUSABLE_READINGS),
  );
  const scenarioArbitrary = fc.record({
    origin: fc.integer({ min: -99_000, max: 99_000 }),
    divisor: fc.constantFrom(1, 10, 100, 1000),
    limits: fc.tuple(
      ...LIMIT_LEVELS.map((_, index) =>
        fc.option(fc.integer({ min: index * 5, max: index * 5 + 4 }), { nil: undefined }),
      ),
    ),
    deadband: fc.nat(4),
    type: fc.constantFrom<DataType>(REAL, LREAL),
    steps: fc.array(stepArbitrary, { minLength: 20, maxLength: 50 }),
  });
  fc.assert(
    fc.property(scenarioArbitrary, ({ origin, divisor, limits, deadband, type, steps }) => {
      const scaleValue = (value: number) => (origin + value) / divisor;
      const [ll, l, h, hh] = limits.map((limit) => (limit === undefined ? undefined : scaleValue(limit)));
      const evaluator = createEvaluator({ kind: 'analog', ll, l, h, hh, deadband: deadband / divisor });
      const expectedStates = new Map<string, string>();
      let expectedEventCount = 0;
      for (const step of steps) {
        if (step === 'acknowledge') {
          evaluator.acknowledgeAll();
          for (const level of expectedStates.keys()) expectedStates.set(level, 'acknowledged');
        } else if (typeof step === 'number') {
          evaluator.applyReading(createReading(scaleValue(step), type));
          for (const [index, level] of LIMIT_LEVELS.entries()) {
            const limit = limits[index];
            if (limit === undefined) continue;
            const excess = level.startsWith('h') ? step - limit : limit - step;
            if (excess < -deadband) expectedStates.delete(level);
            if (excess < 0 || expectedStates.has(level)) continue;
            expectedStates.set(level, 'active');
            expectedEventCount += 1;
          }
        } else {
          expect(evaluator.applyReading(step).unmonitoredReasons.size).toBe(1);
        }
        expect(evaluator.getStates()).toEqual(Object.fromEntries(expectedStates));
      }
      expect(evaluator.events.size).toBe(expectedEventCount);
    }),
    { numRuns: 300 },
  );
});

test('high-high needs its own acknowledgement, and a jump to low clears both high levels', () => {
  const evaluator = createEvaluator({ kind: 'analog', l: 10, h: 80, hh: 90, deadband: 2 });
  const applyValue = (value: number) =>
    evaluator.applyReading(createReading(value, REAL)) && evaluator.getStates();
  expect(applyValue(80)).toEqual({ h: 'active' });
  evaluator.acknowledgeAll();
  expect(applyValue(90)).toEqual({ h: 'acknowledged', hh: 'active' });
  expect(applyValue(87.9)).toEqual({ h: 'acknowledged' });
  expect(applyValue(Infinity)).toEqual({ h: 'acknowledged', hh: 'active' });
  expect(applyValue(5)).toEqual({ l: 'active' });
});

test.each([
  [undefined, true, BOOL, true],
  [0, false, BOOL, true],
  [0, true, BOOL, false],
  [7, '7', LINT, true],
  [7, '8', LINT, false],
  [0.1, 0.1, REAL, true],
])('trigger %s against value %s', (trigger, value, type, isActive) => {
  const evaluator = createEvaluator({ trigger });
  evaluator.applyReading(createReading(type === LINT ? BigInt(value) : value, type));
  expect(evaluator.getStates()).toEqual(isActive ? { digital: 'active' } : {});
});

describe('definitionFormSchema', () => {
  const parseForm = (fields: object) =>
    definitionFormSchema.safeParse({
      ...createDefinitionForm({ tagPath: ' Level ', text: 'Tank', kind: 'analog' }),
      ...fields,
    });

  test('accepts a decimal comma and a limit of 0, and drops the fields of the other kind', () => {
    const expectedFields = { tagPath: 'Level', text: 'Tank', severity: 'fault', deadband: 0 };
    expect(parseForm({ l: '0', h: '80,5', trigger: 'x' }).data).toEqual({
      ...expectedFields,
      kind: 'analog',
      l: 0,
      h: 80.5,
    });
    expect(parseForm({ kind: 'digital', trigger: '0', h: 'x' }).data).toEqual({
      ...expectedFields,
      kind: 'digital',
      trigger: 0,
    });
  });

  test.each([
    [{}, 'h', 'Enter at least one limit.'],
    [{ h: '8o' }, 'h', 'Enter a number.'],
    [{ h: '80', hh: '80' }, 'hh', 'High-high (80) must be above high (80).'],
    [{ ll: '50', hh: '40' }, 'hh', 'High-high (40) must be above low-low (50).'],
    [{ h: '80', deadband: '-1' }, 'deadband', 'The deadband cannot be negative.'],
    [
      { l: '0.1', h: '0.4', deadband: '0.3' },
      'deadband',
      'The deadband must be smaller than the distance from 0.1 to 0.4.',
    ],
    [{ kind: 'digital', trigger: '' }, 'trigger', 'Enter a number.'],
    [{ h: '1', tagPath: ' ' }, 'tagPath', 'The tag is missing.'],
  ])('rejects %j', (fields, field, message) => {
    expect(parseForm(fields).error?.issues[0]).toMatchObject({ path: [field], message });
  });
});
