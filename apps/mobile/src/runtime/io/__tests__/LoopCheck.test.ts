import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import {
  createTestRuntime,
  createTestServices,
  openTestProject,
} from '@ferrule/dev/testing/createTestRuntime';

import { ControllerError, type ControllerClient } from '../../../controller/ControllerClient';
import { BOOL } from '../../../controller/simulator/dataTypes';
import { createDeleteTransaction, createEditTransaction } from '../../../domain/io/pointEdits';
import { DEFAULT_IO_QUERY } from '../../../domain/io/pointQuery';
import { buildIoReport } from '../../../reports/io/ioReport';

const CYCLE_MS = 300;
const OUTPUT = { path: 'Local:2:O.Data.0', tag: 'Y1', terminal: 'X3:1' };

async function advanceUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
  await jest.advanceTimersByTimeAsync(1000);
  return promise;
}

async function startLoopCheck(ioPoints = [0, 1, 2].map((index) => createIoPoint(index))) {
  const { runtime, session, store } = openTestProject({ collections: { ioPoints } });
  const { loopCheck } = session;
  runtime.settings.updateSettings({ checkerName: 'Checker 1' });
  const playHaptic = jest.spyOn(runtime.services.system, 'playHaptic');
  loopCheck.startSequence(DEFAULT_IO_QUERY);
  const stopWatching = loopCheck.startWatching();
  await advanceUntilSettled(session.connect({ useSimulator: true }));
  const client = session.connection.state.getState().client as ControllerClient;
  return {
    runtime,
    session,
    store,
    loopCheck,
    client,
    playHaptic,
    stopWatching,
    getWatcherState: () => loopCheck.watcher.state.getState(),
    getCurrentTag: () => {
      const { sequence } = loopCheck.state.getState();
      return sequence?.points[sequence.index]?.tag;
    },
    setInput: (bitIndex: number, value: boolean) => {
      session.simulator.memory.setValue(`Local:1:I.Data.${bitIndex}`, value);
      return jest.advanceTimersByTimeAsync(CYCLE_MS);
    },
    writeOutput: async (text: string) => {
      const stopTracking = loopCheck.changedOutputs.trackWrites(OUTPUT);
      const write = session.writer.writeConfirmedValue({ client, path: OUTPUT.path, type: BOOL.type, text });
      loopCheck.changedOutputs.applyWriteResult(await advanceUntilSettled(write));
      stopTracking();
    },
    /** Reads the list as a new run of the app would. */
    readStoredOutputs: () =>
      createTestRuntime(createTestServices(runtime.services.files))
        .projects.state.getState()
        .session?.loopCheck.changedOutputs.state.getState().outputs,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('sequence', () => {
  test('a change vibrates but marks nothing; one call marks one point, and undo reverts it', async () => {
    const { store, loopCheck, playHaptic, setInput, getCurrentTag } = await startLoopCheck();
    await setInput(1, true);
    await setInput(1, false);
    await setInput(0, true);
    expect(playHaptic.mock.calls).toEqual([['warning'], ['success']]);
    expect(store.getState().changeEntries).toEqual([]);

    loopCheck.markPoint('point-0', 'checked');
    loopCheck.markPoint('point-0', 'checked');
    expect(store.getState().ioPoints.map(({ check }) => check)).toEqual([
      {
        at: new Date().toISOString(),
        checker: 'Checker 1',
        source: 'simulator',
        observedValues: 'off → on',
        observedPath: 'Local:1:I.Data.0',
      },
      undefined,
      undefined,
    ]);
    expect(getCurrentTag()).toBe('PE_1');

    loopCheck.undoLastMark();
    expect(store.getState().ioPoints[0]).toEqual(createIoPoint(0, { updatedAt: new Date().toISOString() }));
    expect(getCurrentTag()).toBe('PE_0');
  });

  test('an undo does not erase a note that was added after the mark', async () => {
    const { store, loopCheck } = await startLoopCheck();
    loopCheck.markPoint('point-0', 'problem');
    const markedPoints = store.getState().ioPoints.slice(0, 1);
    store.commitTransaction(
      createEditTransaction(store.context, markedPoints, { note: 'Cable is cut' }) ?? {},
    );
    loopCheck.undoLastMark();
    expect(store.getState().ioPoints[0]).toMatchObject({ status: 'problem', note: 'Cable is cut' });
  });

  test('skips finished and deleted points, unless the filter selects the finished ones', async () => {
    const statuses = ['checked', 'open', 'na', 'problem', 'open'] as const;
    const { store, loopCheck, getCurrentTag } = await startLoopCheck(
      statuses.map((status, index) => createIoPoint(index, { status })),
    );
    expect(getCurrentTag()).toBe('PE_1');
    loopCheck.selectNextPoint();
    expect(getCurrentTag()).toBe('PE_3');
    store.commitTransaction(createDeleteTransaction(store.context, [createIoPoint(1), createIoPoint(3)]));
    expect(getCurrentTag()).toBe('PE_4');
    loopCheck.startSequence({ ...DEFAULT_IO_QUERY, statuses: ['checked'] });
    expect(getCurrentTag()).toBe('PE_0');
    loopCheck.startSequence({ ...DEFAULT_IO_QUERY, statuses: ['checked'] }, 'point-2');
    expect(getCurrentTag()).toBe('PE_2');
  });
});

test('the report names the observed path once the checked point has another address', async () => {
  const { store, loopCheck, setInput } = await startLoopCheck([createIoPoint(0)]);
  const buildReportText = () =>
    JSON.stringify(buildIoReport({ points: store.getState().ioPoints, changeEntries: [] }));
  await setInput(0, true);
  loopCheck.markPoint('point-0', 'checked');
  expect(buildReportText()).not.toContain('Seen on');

  const changes = { address: 'Local:1:I.Data.9' };
  store.commitTransaction(createEditTransaction(store.context, store.getState().ioPoints, changes) ?? {});
  expect(buildReportText()).toContain('Seen on Local:1:I.Data.0, not on this address');
});

describe('watching', () => {
  test('a change across a lost connection is a gap and not an observation', async () => {
    const { session, playHaptic, setInput, getWatcherState } = await startLoopCheck();
    const disconnectedAtMs = Date.now();
    session.connection.disconnect();
    await setInput(0, true);
    await advanceUntilSettled(session.connect());
    const { watch, gaps } = getWatcherState();
    expect(watch.observation).toEqual({ level: true });
    expect(gaps).toMatchObject([{ cause: 'connection' }]);
    expect(gaps[0]?.startMs).toBeLessThanOrEqual(disconnectedAtMs);
    expect(gaps[0]?.endMs).toBeGreaterThanOrEqual(disconnectedAtMs + CYCLE_MS);
    expect(playHaptic).not.toHaveBeenCalled();
  });

  test('a suspension without notice is detected from the clock', async () => {
    const { setInput, getWatcherState } = await startLoopCheck();
    jest.setSystemTime(Date.now() + 60_000);
    await setInput(0, true);
    expect(getWatcherState().watch.observation).toEqual({ level: true });
    expect(getWatcherState().gaps).toMatchObject([{ cause: 'stalled', endMs: expect.any(Number) }]);
  });

  test('continues in the background while it holds a lease', async () => {
    const { runtime, setInput, getWatcherState } = await startLoopCheck();
    runtime.setForeground(false);
    await setInput(0, true);
    runtime.setForeground(true);
    expect(getWatcherState()).toMatchObject({
      gaps: [],
      watch: { observation: { trace: { changeCount: 1 } } },
    });
  });

  test('stops polling a path that the controller lacks, and everything after leaving', async () => {
    const { session, client, stopWatching } = await startLoopCheck([
      createIoPoint(0),
      createIoPoint(1, { address: 'Absent' }),
    ]);
    const readTags = jest.spyOn(client, 'readTags');
    await jest.advanceTimersByTimeAsync(CYCLE_MS);
    expect([...session.pathVerifier.state.getState().missingPaths]).toEqual(['Absent']);
    expect(readTags).toHaveBeenLastCalledWith(['Local:1:I.Data.0']);
    stopWatching();
    expect(session.poller.getSubscriptionCount()).toBe(0);
  });
});

describe('outputs left changed', () => {
  const expectedOutputs = [expect.objectContaining({ ...OUTPUT, source: 'simulator', originalValue: 'Off' })];

  test('an output keeps its first value across writes, until that value is read back', async () => {
    const { writeOutput, readStoredOutputs } = await startLoopCheck();
    await writeOutput('on');
    await writeOutput('on');
    expect(readStoredOutputs()).toEqual(expectedOutputs);
    await writeOutput('Off');
    expect(readStoredOutputs()).toEqual([]);
  });

  test('an output is stored before its write is sent, and stays if no reply comes', async () => {
    const { client, writeOutput, readStoredOutputs } = await startLoopCheck();
    let outputsAtSend: unknown;
    jest.spyOn(client, 'writeTag').mockImplementation(() => {
      outputsAtSend = readStoredOutputs();
      return Promise.reject(new ControllerError('timeout', 'No reply'));
    });
    await writeOutput('on');
    expect(outputsAtSend).toEqual(expectedOutputs);
    expect(readStoredOutputs()).toEqual(expectedOutputs);
  });

  test.each([{ statusCode: '0x0F' }, { isUnsent: true }])(
    'a write that fails with %j leaves the list unchanged',
    async (details) => {
      const { client, writeOutput, readStoredOutputs } = await startLoopCheck();
      const refusal = new ControllerError('protocol', 'Denied', details);
      const writeTag = jest.spyOn(client, 'writeTag').mockRejectedValueOnce(refusal);
      await writeOutput('on');
      expect(readStoredOutputs()).toEqual([]);
      await writeOutput('on');
      writeTag.mockRejectedValueOnce(refusal);
      await writeOutput('off');
      expect(readStoredOutputs()).toEqual(expectedOutputs);
    },
  );
});
