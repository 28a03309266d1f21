import {
  createTestRuntime,
  createTestServices,
  openTestProject,
} from '@ferrule/dev/testing/createTestRuntime';
import { FaultyFileStore } from '@ferrule/dev/testing/FaultyFileStore';

import { ControllerError } from '../../../controller/ControllerClient';
import { SimulatorClient } from '../../../controller/simulator/SimulatorClient';
import { NULL_TASK_MONITOR } from '../../../domain/common/task';
import type { TrendSession } from '../../../domain/trends/types';
import { loadTrendLog } from '../../../storage/trend-log/loadTrendLog';

const START_MS = Date.UTC(2026, 2, 9, 6);

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

async function startLogging(...tagPaths: string[]) {
  const files = new FaultyFileStore();
  const services = createTestServices(files);
  const startTask = jest.spyOn(services.backgroundTask, 'startTask');
  const { runtime, session, store } = openTestProject(
    { fields: { name: 'Line 3', useSimulator: true } },
    createTestRuntime(services),
  );
  const { trends } = session;
  trends.updateSetup({ tagPaths });
  await session.connect();
  await jest.advanceTimersByTimeAsync(100);
  trends.startLog();
  const getLog = (logIndex = 0) => store.getState().trendSessions[logIndex] as TrendSession;
  /** Returns the lines of a log's first file, without their timestamps and the simulator note. */
  const readLines = (logIndex = 0) => {
    trends.flushLog();
    return files
      .readText(trends.logFiles.getPath(getLog(logIndex).logFile, 0))
      .trimEnd()
      .split('\r\n')
      .filter((line) => !line.includes('NOTE: Simulator'))
      .map((line) => line.replace(/^\S{23}Z[ ,]/, ''));
  };
  return { files, services, startTask, runtime, session, store, trends, getLog, readLines };
}

function removeRepeats(lines: readonly string[]): string[] {
  return lines.filter((line, index) => line !== lines[index - 1]);
}

test('the default interval catches a dropout of 300 ms', async () => {
  const { trends, getLog } = await startLogging('Air_Pressure_OK', 'Tank_Level');
  await jest.advanceTimersByTimeAsync(41_000);
  const { data, loggedSampleCount, slowIntervalMs } = trends.getSnapshot();
  expect(data.series[0]).toMatchObject({
    isDigital: true,
    edgeCount: 4,
    shortestPulse: { startMs: START_MS + 39_700, durationMs: 300, isOn: false },
  });
  expect([data.gaps, loggedSampleCount, slowIntervalMs]).toEqual([[], 410, undefined]);
  expect(getLog()).toMatchObject({ isSimulated: true, booleanPaths: ['Air_Pressure_OK'] });
});

test('a stall of 400 ms is a gap in the chart and the log, and a dropout that began in it still counts', async () => {
  const { session, trends, getLog, readLines } = await startLogging('Work_Light');
  await jest.advanceTimersByTimeAsync(1000);
  const stallStartMs = Date.now();
  jest.setSystemTime(stallStartMs + 300);
  for (const value of [true, false]) {
    session.simulator.memory.setValue('Work_Light', value);
    await jest.advanceTimersByTimeAsync(200);
  }
  expect(removeRepeats(readLines().slice(1))).toEqual([
    '0',
    '# GAP: Late sample: nothing was read for 400 ms,',
    '1',
    '0',
  ]);
  const { overview } = await loadTrendLog(trends.logFiles, getLog(), NULL_TASK_MONITOR);
  for (const data of [trends.getSnapshot().data, overview])
    expect(data).toMatchObject({
      gaps: [{ startMs: stallStartMs, endMs: stallStartMs + 400 }],
      series: [{ edgeCount: 2, shortestPulse: { startMs: stallStartMs, durationMs: 600 } }],
    });
});

test('an unreadable tag leaves its cell empty and does not affect the others', async () => {
  const { session, readLines } = await startLogging(
    'Lifetime_Count',
    'Missing',
    'Local:4:O.Ch0Data',
    'Batch_Name',
  );
  for (const value of [0.1, NaN, Infinity]) {
    session.simulator.memory.setValue('Local:4:O.Ch0Data', value);
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(readLines().slice(1)).toEqual([
    expect.stringMatching(/^# NOTE: Missing cannot be read: .+,,,,$/),
    '# NOTE: Batch_Name is a STRING and has no numeric value,,,,',
    '9007199254740993,,0.1,',
    '9007199254740993,,NaN,',
    '9007199254740993,,Infinity,',
  ]);
});

test('after Disconnected, a paused log retries every 10 s and resumes after one gap row', async () => {
  const { session, readLines } = await startLogging('Batch_Target');
  await jest.advanceTimersByTimeAsync(200);
  const error = new ControllerError('refused', 'Connection reset');
  jest.spyOn(SimulatorClient.prototype, 'readTags').mockRejectedValueOnce(error);
  const connect = jest.spyOn(SimulatorClient.prototype, 'connect').mockRejectedValue(error);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(session.connection.state.getState().status).toBe('disconnected');
  expect(connect).toHaveBeenCalledTimes(5);
  connect.mockRestore();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(readLines().slice(1, 5)).toEqual(['24000', '24000', '# GAP: Connection lost,', '24000']);
});

test('a kill loses less than one second, and the next start marks the log as interrupted', async () => {
  const { files } = await startLogging('Tank_Level');
  await jest.advanceTimersByTimeAsync(5430);
  const killTimeMs = Date.now();
  jest.clearAllTimers();
  const { session } = createTestRuntime(createTestServices(files)).projects.state.getState();
  const [log] = session?.store.getState().trendSessions ?? [];
  expect(log?.stopReason).toBe('interrupted');
  expect(killTimeMs - Date.parse(log?.stoppedAt ?? '')).toBeLessThan(1000);
  expect(session?.getCloseWarning()).toBeUndefined();
});

test('a full disk stops the log with a message, while the chart continues', async () => {
  const { files, services, trends, store, getLog } = await startLogging('Tank_Level');
  const stopTask = jest.spyOn(services.backgroundTask, 'stopTask');
  await jest.advanceTimersByTimeAsync(1000);
  files.scheduleFault('diskFull', 0);
  await jest.advanceTimersByTimeAsync(2000);
  expect(trends.state.getState()).toEqual({
    stopMessage: expect.stringContaining('No space left on device'),
  });
  expect(getLog().stopReason).toBe('writeFailed');
  expect(stopTask).toHaveBeenCalledTimes(1);
  expect(trends.getSnapshot().data.range?.endMs).toBe(Date.now());

  trends.dismissStopMessage();
  trends.startLog();
  expect(trends.state.getState()).toEqual({ stopMessage: expect.stringContaining('storage may be full') });
  expect(store.getState().trendSessions).toHaveLength(1);
  expect(files.listFilePaths(`${store.directory}/logs`)).toHaveLength(1);
});

test('the log uses its background time, notes its end and resumes in the foreground', async () => {
  const { runtime, startTask, trends, readLines } = await startLogging('Batch_Target');
  await jest.advanceTimersByTimeAsync(0);
  runtime.setForeground(false);
  await jest.advanceTimersByTimeAsync(25_000);
  startTask.mock.calls[0]?.[1]();
  await jest.advanceTimersByTimeAsync(5000);
  expect(trends.getSnapshot().loggedSampleCount).toBe(250);
  runtime.setForeground(true);
  await jest.advanceTimersByTimeAsync(100);
  expect(removeRepeats(readLines().slice(1))).toEqual([
    '24000',
    expect.stringContaining('# NOTE: Background time ended'),
    '# GAP: App suspended,',
    '24000',
  ]);
});

test.each([
  [-3_600_100, '# GAP: The clock of this device was set back by about 1 h 00 min'],
  [3_600_000, '# GAP: No samples for 1 h 00 min'],
])('a clock change of %d ms is marked and sampling continues', async (deltaMs, expectedText) => {
  const { trends, readLines } = await startLogging('Batch_Target');
  await jest.advanceTimersByTimeAsync(3000);
  jest.setSystemTime(Date.now() + deltaMs);
  await jest.advanceTimersByTimeAsync(3000);
  expect(removeRepeats(readLines().slice(1))).toEqual([
    '24000',
    expect.stringContaining(expectedText),
    '24000',
  ]);
  expect(trends.getSnapshot()).toMatchObject({ loggedSampleCount: 60, slowIntervalMs: undefined });
  expect(trends.getSnapshot().data.gaps).toHaveLength(1);
});

test('changing the tags starts a new log, and removing the last tag ends logging', async () => {
  const { trends, session, store, readLines } = await startLogging('Batch_Target');
  await jest.advanceTimersByTimeAsync(200);
  trends.updateSetup({ tagPaths: ['Batch_Target', 'Fill_Volume'] });
  await jest.advanceTimersByTimeAsync(200);
  trends.updateSetup({ tagPaths: [] });
  expect(readLines(0)).toEqual(['Timestamp,Batch_Target', '24000', '24000']);
  expect(removeRepeats(readLines(1))).toEqual(['Timestamp,Batch_Target,Fill_Volume', '24000,500']);
  expect(store.getState().trendSessions.map(({ stopReason }) => stopReason)).toEqual([
    'setupChanged',
    'setupChanged',
  ]);
  expect(session.poller.getSubscriptionCount()).toBe(0);
});

test('leaving the simulator stops the log and clears the chart', async () => {
  const { trends, session, store, getLog } = await startLogging('Tank_Level');
  await jest.advanceTimersByTimeAsync(200);
  session.connection.disconnect();
  store.updateProject({ useSimulator: false, controllerIp: '127.0.0.1' });
  expect(getLog().stopReason).toBe('sourceChanged');
  expect(trends.getSnapshot()).toMatchObject({
    data: { range: undefined },
    readings: [{ status: 'pending' }],
  });
});

test('closing the project warns first, then saves the pending rows', async () => {
  const { session, getLog, readLines } = await startLogging('Batch_Target');
  await jest.advanceTimersByTimeAsync(200);
  expect(session.getCloseWarning()).toContain('A trend log is running');
  session.close();
  expect(getLog().stopReason).toBe('projectClosed');
  expect(readLines().slice(1)).toEqual(['24000', '24000']);
  expect(jest.getTimerCount()).toBe(0);
});

test('deleting the running log stops it and removes its files', async () => {
  const { files, trends, store, getLog } = await startLogging('Batch_Target');
  await jest.advanceTimersByTimeAsync(200);
  trends.deleteLog(getLog());
  await jest.advanceTimersByTimeAsync(1000);
  expect([store.getState().trendSessions, files.listFilePaths(`${store.directory}/logs`)]).toEqual([[], []]);
});

test('a tag that disappears is logged as empty, and the other tags continue without a gap', async () => {
  const { session, trends, readLines } = await startLogging('Batch_Target', 'Fill_Volume');
  session.simulator.memory.deleteTag('Batch_Target');
  await jest.advanceTimersByTimeAsync(1000);
  expect(readLines()).toEqual(expect.arrayContaining(['# NOTE: Batch_Target was not read,,', ',500']));
  expect(trends.getSnapshot().data.gaps).toEqual([]);
});
