import { openTestProject } from '@ferrule/dev/testing/createTestRuntime';

import { ControllerError, type ControllerClient } from '../../controller/ControllerClient';
import { DINT, INT, REAL } from '../../controller/simulator/dataTypes';
import { AppRuntime } from '../AppRuntime';

beforeEach(() => jest.useFakeTimers());

async function connectToSimulator() {
  const { runtime, session, store } = openTestProject();
  await session.connect({ useSimulator: true });
  const client = session.connection.state.getState().client as ControllerClient;
  const writeValue = (path: string, text: string, { type } = DINT) =>
    session.writer.writeConfirmedValue({ client, path, type, text });
  return { runtime, session, store, writeValue, writeTag: jest.spyOn(client, 'writeTag') };
}

test('a write is read back and logged once', async () => {
  const { store, writeValue } = await connectToSimulator();
  expect(await writeValue('Batch_Target', '42')).toMatchObject({
    outcome: 'confirmed',
    readBack: { value: 42 },
  });
  expect(store.getState().writeLogEntries).toMatchObject([
    { path: 'Batch_Target', oldValue: '24000', newValue: '42', outcome: 'confirmed', isSimulated: true },
  ]);
});

test('a REAL that is not exactly representable is confirmed', async () => {
  const { writeValue } = await connectToSimulator();
  expect(await writeValue('Filler_Motor.SpeedSetpoint', '0,1', REAL)).toMatchObject({
    outcome: 'confirmed',
    detail: 'Read back: 0.1',
  });
});

test('a value that the program overwrites is reported as different', async () => {
  const { writeValue } = await connectToSimulator();
  expect(await writeValue('Bottle_Count', '0')).toMatchObject({
    outcome: 'differs',
    detail: expect.stringContaining('overwritten'),
  });
});

test('a refusal gives the status code and keeps the old value', async () => {
  const { writeValue } = await connectToSimulator();
  expect(await writeValue('Tank_Level', '1', REAL)).toMatchObject({
    outcome: 'refused',
    detail: expect.stringContaining('0x0F'),
    readBack: { value: 75 },
  });
});

test('a write without a reply is logged beforehand, not repeated, and reported as unknown', async () => {
  const { store, writeValue, writeTag } = await connectToSimulator();
  let loggedOutcomes: string[] = [];
  writeTag.mockImplementation(() => {
    loggedOutcomes = store.getState().writeLogEntries.map(({ outcome }) => outcome);
    return Promise.reject(new ControllerError('timeout', 'No reply'));
  });
  expect(await writeValue('Batch_Target', '42')).toMatchObject({
    outcome: 'unknown',
    readBack: { value: 24000 },
  });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(writeTag).toHaveBeenCalledTimes(1);
  expect(loggedOutcomes).toEqual(['unknown']);
});

test('a second write is blocked while the first is in progress', async () => {
  const { writeValue, writeTag } = await connectToSimulator();
  const results = await Promise.all([writeValue('Batch_Target', '1'), writeValue('Batch_Target', '1')]);
  expect(results.map(({ outcome }) => outcome)).toEqual(['confirmed', 'blocked']);
  expect(writeTag).toHaveBeenCalledTimes(1);
});

test('nothing is sent for an invalid value, a non-leaf, a changed type, a read-only project or a new connection', async () => {
  const { session, store, writeValue, writeTag } = await connectToSimulator();
  const results = [
    await writeValue('Fill_Volume', '40000', INT),
    await writeValue('Recipe', '1'),
    await writeValue('Fill_Volume', '1', DINT),
    await writeValue('Missing', '1'),
  ];
  store.updateProject({ isReadOnly: true });
  results.push(await writeValue('Batch_Target', '1'));
  store.updateProject({ isReadOnly: false });
  await session.connect();
  results.push(await writeValue('Batch_Target', '1'));

  expect(results.map(({ outcome }) => outcome)).toEqual(Array(6).fill('blocked'));
  expect(writeTag).not.toHaveBeenCalled();
  expect(store.getState().writeLogEntries).toEqual([]);
});

test("the last values are stale after a restart, and the simulator's never appear as a controller's", async () => {
  const { runtime, session } = await connectToSimulator();
  session.poller.watchTags(['Lifetime_Count'], 500).subscribe();
  await jest.advanceTimersByTimeAsync(100);
  runtime.setForeground(false);

  const sockets = { supportsWifiBinding: false, openSocket: jest.fn() };
  const restoredSession = new AppRuntime({ ...runtime.services, sockets }).projects.state.getState().session;
  expect(restoredSession?.poller.getReading('Lifetime_Count')).toMatchObject({
    status: 'stale',
    value: 9_007_199_254_740_993n,
  });
  restoredSession?.store.updateProject({ useSimulator: false, controllerIp: '127.0.0.1' });
  expect(restoredSession?.poller.getReading('Lifetime_Count')).toEqual({ status: 'pending' });
});
