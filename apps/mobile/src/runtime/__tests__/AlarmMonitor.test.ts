import { createAlarmDefinition } from '@ferrule/dev/testing/createAlarmDefinition';
import {
  createTestRuntime,
  createTestServices,
  openTestProject,
} from '@ferrule/dev/testing/createTestRuntime';

import { SimulatorClient } from '../../controller/simulator/SimulatorClient';
import { describeDuration } from '../../domain/alarms/describeAlarms';
import { MAX_HISTORY_EVENT_COUNT, selectEvictedEventIds } from '../../domain/alarms/eventEdits';
import { partitionEvents } from '../../domain/alarms/eventLists';
import type { AlarmDefinition, AlarmEvent } from '../../domain/alarms/types';
import type { ScalarValue } from '../../domain/tags/types';
import { getJournalPath } from '../../storage/paths';

const SETPOINT_PATH = 'Local:4:O.Ch0Data';
const BIT_ALARM = createAlarmDefinition('Work_Light', { text: 'Light left on' });
const LIMIT_ALARM = createAlarmDefinition(SETPOINT_PATH, { kind: 'analog', h: 80, deadband: 2 });

function createStoredEvent(id: string, fields: Partial<AlarmEvent>): AlarmEvent {
  const { id: defId, tagPath, text, severity } = BIT_ALARM;
  const raisedAt = '2027-01-04T07:00:00.000Z';
  return {
    id,
    defId,
    tagPath,
    text,
    severity,
    raisedAt,
    level: 'digital',
    limit: 1,
    valueText: 'On',
    isSimulated: true,
    state: 'cleared',
    ...fields,
  };
}

async function startMonitor(alarmDefinitions: AlarmDefinition[], alarmEvents: AlarmEvent[] = []) {
  const services = createTestServices();
  const playHaptic = jest.spyOn(services.system, 'playHaptic');
  const { session, store } = openTestProject(
    { fields: { name: 'Line 3', useSimulator: true }, collections: { alarmDefinitions, alarmEvents } },
    createTestRuntime(services),
  );
  await session.connect();
  await jest.advanceTimersByTimeAsync(100);
  const holdValue = async (path: string, value: ScalarValue, durationMs = 100) => {
    session.simulator.memory.setValue(path, value);
    await jest.advanceTimersByTimeAsync(durationMs);
  };
  const getReasons = () => Object.fromEntries(session.alarms.state.getState().unmonitoredReasons);
  return {
    services,
    session,
    store,
    playHaptic,
    holdValue,
    getReasons,
    getEvents: () => store.getState().alarmEvents,
  };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-04T08:00:00Z') }));
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('records every 300 ms dropout as an unacknowledged event with its duration', async () => {
  const { getEvents, playHaptic } = await startMonitor([
    createAlarmDefinition('Air_Pressure_OK', { trigger: 0 }),
  ]);
  await jest.advanceTimersByTimeAsync(61_000);
  expect(getEvents().map((event) => [describeDuration(event), event.ackAt])).toEqual(
    Array(3).fill(['300 ms', undefined]),
  );
  expect(playHaptic.mock.calls).toEqual(Array(3).fill(['error']));
});

test('acknowledges the given events only, and writes no tag', async () => {
  const writeTag = jest.spyOn(SimulatorClient.prototype, 'writeTag');
  const { session, holdValue, getEvents } = await startMonitor([BIT_ALARM, LIMIT_ALARM]);
  for (const value of [true, false, true]) await holdValue('Work_Light', value);
  const seenIds = getEvents().map(({ id }) => id);
  await holdValue(SETPOINT_PATH, 81);
  session.alarms.acknowledgeEvents(seenIds);
  expect(getEvents().map(({ state, ackAt }) => [state, ackAt !== undefined])).toEqual([
    ['cleared', true],
    ['acknowledged', true],
    ['active', false],
  ]);
  expect(writeTag).not.toHaveBeenCalled();
});

test('reports missing, NaN and stale values as unmonitored and bounds the duration across the gap', async () => {
  const { session, holdValue, getEvents, getReasons } = await startMonitor([
    LIMIT_ALARM,
    createAlarmDefinition('Missing'),
  ]);
  await holdValue(SETPOINT_PATH, 81);
  expect(getReasons()).toEqual({ Missing: 'The tag is not in the controller' });
  await holdValue(SETPOINT_PATH, NaN);
  expect(getReasons()[SETPOINT_PATH]).toBe('The value is not a number (NaN)');
  session.connection.disconnect();
  await holdValue(SETPOINT_PATH, 0, 60_000);
  expect(getReasons()[SETPOINT_PATH]).toBe('The value is stale');
  expect(getEvents()).toMatchObject([{ state: 'active' }]);
  await session.connect();
  await jest.advanceTimersByTimeAsync(100);
  expect(getEvents().map(describeDuration)).toEqual(['at most 1 min 00 s']);
});

test('continues an acknowledged event after a restart without a checkpoint', async () => {
  const { services, session, store, holdValue, getEvents } = await startMonitor([BIT_ALARM]);
  await holdValue('Work_Light', true);
  session.alarms.acknowledgeEvents(getEvents().map(({ id }) => id));
  jest.clearAllTimers();
  const restarted = createTestRuntime(services).projects.openProject(store.getState().project.id);
  restarted.simulator.memory.setValue('Work_Light', true);
  await restarted.connect();
  await jest.advanceTimersByTimeAsync(500);
  expect(restarted.alarms.state.getState().unmonitoredReasons.size).toBe(0);
  expect(restarted.store.getState().alarmEvents).toMatchObject([
    { id: getEvents()[0]?.id, state: 'acknowledged' },
  ]);
});

test('the simulator neither clears nor continues an event of the controller', async () => {
  const controllerEvent = createStoredEvent('real', { isSimulated: false, state: 'active' });
  const { holdValue, getEvents } = await startMonitor([BIT_ALARM], [controllerEvent]);
  await holdValue('Work_Light', true);
  expect(partitionEvents(getEvents(), true)).toMatchObject({
    active: [{ isSimulated: true }],
    history: [controllerEvent],
  });
  expect(partitionEvents(getEvents(), false).active).toEqual([controllerEvent]);
});

test('an edit updates or withdraws the active event, and history keeps its text after a deletion', async () => {
  const { session, store, holdValue, getEvents } = await startMonitor([LIMIT_ALARM]);
  const editDefinition = async (fields: Partial<AlarmDefinition>) => {
    store.commitTransaction({ alarmDefinitions: { put: [{ ...LIMIT_ALARM, ...fields }] } });
    await jest.advanceTimersByTimeAsync(200);
  };
  await holdValue(SETPOINT_PATH, 85);
  await editDefinition({ text: 'Renamed', severity: 'info', deadband: 1 });
  expect(getEvents()).toMatchObject([{ text: 'Renamed', severity: 'info', state: 'active' }]);
  await editDefinition({ text: 'New limit', h: 84 });
  expect(getEvents()).toMatchObject([
    { isWithdrawn: true },
    { limit: 84, state: 'active', isRaisedAfterGap: true },
  ]);
  store.commitTransaction({ alarmDefinitions: { remove: [LIMIT_ALARM.id] } });
  expect(getEvents()).toMatchObject([
    { text: 'Renamed' },
    { text: 'New limit', state: 'cleared', isWithdrawn: true },
  ]);
  expect(session.poller.getSubscriptionCount()).toBe(0);
});

test('commits one transaction for a cycle with changes and none for other cycles', async () => {
  const definitions = Array.from({ length: 32 }, (_, index) =>
    createAlarmDefinition(`Local:2:O.Data.${index}`),
  );
  const { store, holdValue, getEvents, playHaptic } = await startMonitor(definitions);
  const commitTransaction = jest.spyOn(store, 'commitTransaction');
  await holdValue('Local:2:O.Data', -1, 3000);
  expect(getEvents()).toHaveLength(32);
  expect(commitTransaction).toHaveBeenCalledTimes(1);
  expect(playHaptic).toHaveBeenCalledTimes(1);
});

test('folds the journal into the collection file after 5,000 event writes', async () => {
  const definitions = Array.from({ length: 500 }, (_, index) => ({
    ...BIT_ALARM,
    id: `definition-${index}`,
  }));
  const { services, store, holdValue } = await startMonitor(definitions);
  for (let index = 0; index < 10; index += 1) {
    await holdValue('Work_Light', index % 2 === 0);
    expect(services.files.exists(getJournalPath(store.directory))).toBe(index < 9);
  }
});

test('a chattering alarm evicts only its own cleared events, acknowledged ones first', async () => {
  const storedEvents = [
    createStoredEvent('rare', { defId: 'other', ackAt: '2027-01-04T07:01:00.000Z' }),
    createStoredEvent('uncleared', { isSimulated: false, state: 'active' }),
    ...Array.from({ length: MAX_HISTORY_EVENT_COUNT - 2 }, (_, index) =>
      createStoredEvent(`old-${index}`, {}),
    ),
    createStoredEvent('acknowledged', { ackAt: '2027-01-04T07:01:00.000Z' }),
  ];
  const { holdValue, getEvents } = await startMonitor([BIT_ALARM], storedEvents);
  for (let index = 0; index < 21; index += 1) {
    await holdValue('Work_Light', index % 2 === 0);
    expect(getEvents().filter(({ state }) => state === 'cleared').length).toBeLessThanOrEqual(
      MAX_HISTORY_EVENT_COUNT,
    );
  }
  const ids = new Set(getEvents().map(({ id }) => id));
  expect(['rare', 'uncleared', 'old-0', 'old-500', 'acknowledged'].filter((id) => ids.has(id))).toEqual([
    'rare',
    'uncleared',
    'old-500',
  ]);
  expect(getEvents().at(-1)?.state).toBe('active');
});

test('a full history loses simulated events, then acknowledged ones, before the newest unacknowledged ones', () => {
  const createRealEvents = (length: number) =>
    Array.from({ length }, (_, index) =>
      createStoredEvent(`event-${index}`, { defId: `alarm-${index % 30}`, isSimulated: false }),
    );
  const otherEvents = [
    createStoredEvent('acknowledged', { isSimulated: false, ackAt: '2027-01-04T07:01:00.000Z' }),
    createStoredEvent('simulated', {}),
  ];
  const selectIds = (unacknowledgedCount: number) =>
    selectEvictedEventIds([...createRealEvents(unacknowledgedCount), ...otherEvents]);
  expect(selectIds(MAX_HISTORY_EVENT_COUNT - 1)).toEqual(['simulated']);
  expect(selectIds(MAX_HISTORY_EVENT_COUNT)).toEqual(['acknowledged', 'simulated']);
});

test('reports the achieved interval of a slow controller', async () => {
  const { session } = await startMonitor([BIT_ALARM]);
  jest
    .spyOn(SimulatorClient.prototype, 'ping')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 400, 400)));
  await jest.advanceTimersByTimeAsync(8000);
  expect(session.alarms.state.getState().achievedIntervalMs).toBe(500);
});
