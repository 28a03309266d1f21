import { TagPoller, type PollCycle } from '../TagPoller';
import { createTestConnection, TIMEOUT_ERROR } from './createTestConnection';

beforeEach(() => jest.useFakeTimers({ now: 1_000_000 }));

async function createPoller() {
  const fixture = createTestConnection();
  const poller = new TagPoller(fixture.connection);
  await fixture.connect();
  const client = fixture.getClient();
  const readImmediately = client.readTags.bind(client);
  const readTags = jest.spyOn(client, 'readTags');
  const setReadDelay = (delayMs: number) =>
    readTags.mockImplementation(
      (paths) => new Promise((resolve) => setTimeout(() => resolve(readImmediately(paths)), delayMs)),
    );
  return { ...fixture, poller, readTags, setReadDelay };
}

test('overlapping subscriptions read each path once per cycle, at their own intervals', async () => {
  const { poller, readTags } = await createPoller();
  const [fastListener, slowListener] = [jest.fn(), jest.fn()];
  poller.watchTags(['Tank_Level', 'Batch_Target'], 250).subscribe(fastListener);
  poller.watchTags(['Batch_Target', 'Fill_Volume'], 1000).subscribe(slowListener);
  await jest.advanceTimersByTimeAsync(1000);
  expect(readTags.mock.calls.map(([paths]) => paths.length)).toEqual([3, 2, 2, 2, 3]);
  expect(readTags.mock.calls[2]?.[0]).toBe(readTags.mock.calls[1]?.[0]);
  expect([fastListener.mock.calls.length, slowListener.mock.calls.length]).toEqual([5, 2]);
});

test('a subscription with another interval keeps the array by which the client caches its read plan', async () => {
  const { poller, readTags } = await createPoller();
  poller.watchTags(['Tank_Level'], 100).subscribe();
  await jest.advanceTimersByTimeAsync(50);
  poller.watchTags(['Batch_Target'], 1000).subscribe();
  await jest.advanceTimersByTimeAsync(200);
  expect(readTags.mock.lastCall?.[0]).toBe(readTags.mock.calls[0]?.[0]);

  poller.watchTags(['Fill_Volume'], 100).subscribe();
  await jest.advanceTimersByTimeAsync(100);
  expect(readTags.mock.calls.slice(-2)).toEqual([[['Fill_Volume']], [['Tank_Level', 'Fill_Volume']]]);
});

test('an unsubscribed path is no longer read, and its value turns stale', async () => {
  const { poller, readTags } = await createPoller();
  const subscription = poller.watchTags(['Batch_Target'], 250).subscribe();
  await jest.advanceTimersByTimeAsync(100);
  subscription.unsubscribe();
  await jest.advanceTimersByTimeAsync(5000);
  expect(readTags).toHaveBeenCalledTimes(1);
  expect(poller.getReading('Batch_Target')).toMatchObject({ status: 'stale', value: 24000 });
});

test('a slow controller is polled less often, with no overlapping cycles', async () => {
  const { poller, readTags, setReadDelay } = await createPoller();
  setReadDelay(800);
  poller.watchTags(['Tank_Level'], 100).subscribe();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(readTags).toHaveBeenCalledTimes(10);
});

test('an unreadable path does not affect the others, and a lost connection makes values stale', async () => {
  const { poller, readTags, getState } = await createPoller();
  const cycles: PollCycle[] = [];
  poller.watchTags(['Batch_Target', 'Missing'], 250).subscribe((cycle) => cycles.push(cycle));
  await jest.advanceTimersByTimeAsync(100);
  expect(cycles.at(-1)?.readings).toMatchObject([
    { status: 'live', value: 24000 },
    { status: 'unreadable', isMissing: true },
  ]);

  readTags.mockRejectedValue(TIMEOUT_ERROR);
  await jest.advanceTimersByTimeAsync(200);
  expect(getState().status).toBe('reconnecting');
  expect(cycles.at(-1)?.readings).toMatchObject([{ status: 'stale', value: 24000 }, { status: 'pending' }]);
  await jest.advanceTimersByTimeAsync(1100);
  expect(cycles.at(-1)?.readings[0]?.status).toBe('live');
});

test('values turn stale while a reply is overdue, and a reply from a closed connection is discarded', async () => {
  const { poller, connection, setReadDelay } = await createPoller();
  poller.watchTags(['Batch_Target'], 250).subscribe();
  await jest.advanceTimersByTimeAsync(100);
  setReadDelay(10_000);
  await jest.advanceTimersByTimeAsync(2000);
  expect(poller.getReading('Batch_Target').status).toBe('stale');
  connection.disconnect();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(poller.getReading('Batch_Target').status).toBe('stale');
});

test('values turn stale after a suspension, and polling continues after the clock is set back', async () => {
  const { poller, readTags } = await createPoller();
  poller.watchTags(['Batch_Target'], 250).subscribe();
  await jest.advanceTimersByTimeAsync(100);
  jest.setSystemTime(2_000_000);
  poller.detectSuspension();
  expect(poller.getReading('Batch_Target').status).toBe('stale');

  await jest.advanceTimersByTimeAsync(1000);
  jest.setSystemTime(500_000);
  readTags.mockClear();
  await jest.advanceTimersByTimeAsync(1000);
  expect(readTags).toHaveBeenCalledTimes(4);
});

test('a reply that waited during a suspension is never emitted as live', async () => {
  const { poller, line, readTags } = await createPoller();
  const oldResult = line.memory.readValue('Batch_Target');
  readTags.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 200, [oldResult])));
  const liveValues = new Set<unknown>();
  poller.watchTags(['Batch_Target'], 250).subscribe(({ readings: [reading] }) => {
    if (reading?.status === 'live') liveValues.add(reading.value);
  });
  await jest.advanceTimersByTimeAsync(100);
  line.memory.setValue('Batch_Target', 7);
  jest.setSystemTime(2_000_000);
  await jest.advanceTimersByTimeAsync(3000);
  expect([...liveValues]).toEqual([7]);
});

test('values turn stale if a cycle starts before the return to the foreground is reported', async () => {
  const { poller, setReadDelay } = await createPoller();
  poller.watchTags(['Batch_Target'], 250).subscribe();
  await jest.advanceTimersByTimeAsync(100);
  setReadDelay(10_000);
  jest.setSystemTime(2_000_000);
  await jest.advanceTimersByTimeAsync(200);
  poller.detectSuspension();
  expect(poller.getReading('Batch_Target').status).toBe('stale');
});

test('a path that was live stays stale for 10 s before it counts as missing', async () => {
  const { poller, line } = await createPoller();
  poller.watchTags(['Batch_Target'], 250).subscribe();
  await jest.advanceTimersByTimeAsync(100);
  line.memory.deleteTag('Batch_Target');
  await jest.advanceTimersByTimeAsync(9000);
  expect(poller.getReading('Batch_Target')).toMatchObject({ status: 'stale', value: 24000 });
  await jest.advanceTimersByTimeAsync(2000);
  expect(poller.getReading('Batch_Target')).toMatchObject({ status: 'unreadable', isMissing: true });
});
