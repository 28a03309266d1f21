import { TagCatalog } from '../TagCatalog';
import { SIMULATOR_IDENTITY } from '../simulator/BottlingLine';
import { createTestConnection, TIMEOUT_ERROR } from './createTestConnection';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

test('a failed first attempt ends in the error state without a retry', async () => {
  const { plant, connect, getState, attemptTimesMs } = createTestConnection();
  plant.isReachable = false;
  const attempt = connect();
  expect(getState().status).toBe('connecting');
  await attempt;
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getState()).toMatchObject({ status: 'error', error: { kind: 'timeout' } });
  expect(attemptTimesMs).toEqual([0]);
});

test('a lost connection is retried after 1 s, 2 s and 5 s, and is then disconnected', async () => {
  const { plant, connect, dropConnection, getState, attemptTimesMs } = createTestConnection();
  await connect();
  plant.isReachable = false;
  dropConnection();
  await jest.advanceTimersByTimeAsync(7999);
  expect(getState().status).toBe('reconnecting');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(attemptTimesMs).toEqual([0, 1000, 3000, 8000]);
  expect(getState()).toMatchObject({ status: 'disconnected', error: TIMEOUT_ERROR });
});

test('persistent retry continues every 10 s until the controller answers', async () => {
  const { plant, connection, connect, dropConnection, getState, attemptTimesMs } = createTestConnection();
  await connect();
  connection.enablePersistentRetry();
  plant.isReachable = false;
  dropConnection();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(getState().status).toBe('disconnected');
  plant.isReachable = true;
  await jest.advanceTimersByTimeAsync(60_000);
  expect(attemptTimesMs).toEqual([0, 1000, 3000, 8000, 18_000, 28_000]);
  expect(getState().status).toBe('connected');
});

test('disconnect cancels a pending attempt and a scheduled retry', async () => {
  const { connection, connect, dropConnection, getState } = createTestConnection();
  const attempt = connect();
  connection.disconnect();
  await attempt;
  expect(getState()).toEqual({ status: 'disconnected' });
  await connect();
  dropConnection();
  connection.disconnect();
  expect(jest.getTimerCount()).toBe(0);
});

test('another serial number after a reconnect withholds the client until it is accepted', async () => {
  const { plant, connection, connect, dropConnection, getState } = createTestConnection();
  await connect();
  plant.serial = 'BBBBBBBB';
  dropConnection();
  await jest.advanceTimersByTimeAsync(1000);
  expect([getState().status, getState().client, plant.expectedSerial]).toEqual([
    'connected',
    undefined,
    'AAAAAAAA',
  ]);
  connection.acceptController();
  expect(getState().client).toBeDefined();
  expect(plant.expectedSerial).toBe('BBBBBBBB');
});

test('latency covers the last 20 read requests', async () => {
  const { connection, connect, getClient } = createTestConnection();
  await connect();
  for (let roundTripMs = 1; roundTripMs <= 25; roundTripMs += 1)
    getClient().events.next({ type: 'readCompleted', roundTripMs });
  expect(connection.getLatencySamples()).toEqual(Array.from({ length: 20 }, (_, index) => index + 6));
});

test('the catalog lists only while observed, and again after a download', async () => {
  const { connection, connect, getClient } = createTestConnection();
  const catalog = new TagCatalog(connection);
  await connect();
  const listTags = jest.spyOn(getClient(), 'listTags');
  expect(catalog.state.getState().tags).toEqual([]);
  catalog.observeTags();
  await jest.advanceTimersByTimeAsync(0);
  getClient().events.next({ type: 'programChanged' });
  await jest.advanceTimersByTimeAsync(0);
  expect(listTags).toHaveBeenCalledTimes(2);
  expect(catalog.state.getState().status).toBe('ready');
  expect(catalog.state.getState().tags.filter(({ path }) => path === 'Recipe')).toHaveLength(1);
});

test('the catalog requests each structure type once, also if one is refused', async () => {
  const { connection, connect, getClient } = createTestConnection();
  const catalog = new TagCatalog(connection);
  await connect();
  catalog.observeTags();
  await jest.advanceTimersByTimeAsync(0);
  const listMembers = jest.spyOn(getClient(), 'listMembers').mockRejectedValueOnce(new Error('Refused'));
  const stateListener = jest.fn();
  catalog.state.subscribe(stateListener);
  await catalog.loadStructureTypes();
  expect(stateListener).toHaveBeenCalledTimes(1);
  const modulePaths = ['Local:1:I', 'Local:2:O', 'Local:3:I', 'Local:4:O'];
  expect(listMembers.mock.calls.flat()).toEqual(['Fill_Timer', 'Filler_Motor', ...modulePaths]);
  expect([...catalog.state.getState().membersByPath.keys()]).toEqual(['Filler_Motor', ...modulePaths]);
});

test('a serial number that changes within a connection pauses live values until it is accepted', async () => {
  const { plant, connect, getClient, getState } = createTestConnection();
  await connect();
  plant.serial = 'BBBBBBBB';
  jest.mocked(getClient()).getIdentity.mockResolvedValue({ ...SIMULATOR_IDENTITY, serial: plant.serial });
  await jest.advanceTimersByTimeAsync(2000);
  expect(getState().client).toBeUndefined();
  await jest.advanceTimersByTimeAsync(1000);
  expect(getState()).toMatchObject({
    status: 'connected',
    client: undefined,
    identity: { serial: 'BBBBBBBB' },
  });
  expect(plant.expectedSerial).toBe('AAAAAAAA');
});
