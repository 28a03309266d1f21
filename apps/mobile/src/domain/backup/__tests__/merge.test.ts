import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import { openTestProject } from '@ferrule/dev/testing/createTestRuntime';
import * as fc from 'fast-check';

import { createChangeEntry } from '../../changes/types';
import { getTimestamp } from '../../common/EditContext';
import { createStatusChanges } from '../../io/pointEdits';
import type { CheckRecord, IoPoint, IoStatus } from '../../io/types';
import { listMediaFiles } from '../../project/collections';
import type { Transaction } from '../../project/transaction';
import { createMergeTransaction, type MergeChoices } from '../createMergeTransaction';
import { planMerge } from '../planMerge';

const HOUR_MS = 3_600_000;
let timeMs = Date.UTC(2027, 0, 5);

/** Every device starts with the same three open points. Each reading of a clock advances all clocks. */
function createDevice(clockOffsetMs = 0) {
  const { store } = openTestProject({
    collections: { ioPoints: [0, 1, 2].map((index) => createIoPoint(index)) },
  });
  const context = { ...store.context, getTimeMs: () => (timeMs += 1000) + clockOffsetMs };
  const commitEdit = (ioPoints: Transaction['ioPoints'], targetId?: string) =>
    store.commitTransaction({
      ioPoints,
      changeEntries: { put: [createChangeEntry(context, { targetType: 'io', targetId, text: 'Edit' })] },
    });
  const getPoint = (index: number) => store.getState().ioPoints.find(({ tag }) => tag === `PE_${index}`);
  const getState = () => store.getState();
  return {
    commitEdit,
    getPoint,
    getState,
    editPoint(index: number, fields: Partial<IoPoint>) {
      const point = createIoPoint(index, { ...getPoint(index), ...fields, updatedAt: getTimestamp(context) });
      commitEdit({ put: [point] }, point.id);
    },
    checkPoint(index: number, status: IoStatus, source: CheckRecord['source'] = 'live') {
      this.editPoint(
        index,
        createStatusChanges(context, status, 'Shift A', { source, observedValues: 'off → on' }),
      );
    },
    importPoint(index: number, fields: Partial<IoPoint> = {}) {
      commitEdit({ put: [createIoPoint(index, { ...fields, updatedAt: getTimestamp(context) })] });
    },
    mergeState(incoming: ReturnType<typeof getState>, choices: MergeChoices = new Map()) {
      const plan = planMerge(getState(), incoming);
      store.commitTransaction(createMergeTransaction(context, getState().changeEntries, plan, choices));
      return { ...plan, conflictTags: plan.conflicts.map(({ local }) => local.point.tag) };
    },
  };
}

let local: ReturnType<typeof createDevice>;
let remote: ReturnType<typeof createDevice>;
beforeEach(() => {
  local = createDevice();
  remote = createDevice();
});

test('results for different points merge with their check records, into a chronological log', () => {
  const check = {
    at: '2027-01-05T00:00:00.000Z',
    checker: 'Late shift',
    source: 'live',
    observedValues: 'off → on',
  } as const;
  remote.editPoint(1, { status: 'checked', check, note: 'Adjusted', photoFile: 'a.jpg' });
  local.editPoint(0, { status: 'problem' });
  remote.editPoint(2, { status: 'na' });
  expect(local.mergeState(remote.getState()).conflictTags).toEqual([]);
  expect(local.getState().ioPoints).toMatchObject([
    { status: 'problem' },
    { status: 'checked', check, note: 'Adjusted', photoFile: 'a.jpg' },
    { status: 'na' },
  ]);
  expect(local.getState().changeEntries.map(({ targetId }) => targetId)).toEqual([
    'point-1',
    'point-0',
    'point-2',
    undefined,
  ]);
});

test('points changed on both sides are listed, and the later change wins', () => {
  local.editPoint(0, { status: 'checked' });
  remote.editPoint(0, { status: 'problem' });
  remote.editPoint(1, { status: 'problem' });
  local.editPoint(1, { status: 'checked' });
  local.editPoint(0, { terminal: 'X9:1' });
  expect(local.mergeState(remote.getState()).conflictTags).toEqual(['PE_0', 'PE_1']);
  expect(local.getPoint(0)).toMatchObject({ status: 'problem', terminal: 'X9:1' });
  expect(local.getPoint(1)?.status).toBe('checked');
});

test('a choice overrides the default, is not asked again, and reaches the other device', () => {
  local.editPoint(0, { status: 'checked' });
  remote.editPoint(0, { status: 'problem' });
  local.mergeState(remote.getState(), new Map([['point-0', 'local']]));
  expect(local.mergeState(remote.getState())).toMatchObject({ conflicts: [], updatedPoints: [] });
  expect(remote.mergeState(local.getState()).conflictTags).toEqual([]);
  expect([local.getPoint(0)?.status, remote.getPoint(0)?.status]).toEqual(['checked', 'checked']);
});

test('a merge is not a change, so a newer backup of the same device applies without a conflict', () => {
  remote.editPoint(0, { status: 'problem' });
  const olderBackup = remote.getState();
  remote.editPoint(0, { status: 'checked' });
  local.mergeState(olderBackup);
  expect(local.mergeState(remote.getState()).conflictTags).toEqual([]);
  expect(local.mergeState(olderBackup).conflictTags).toEqual([]);
  expect(local.getPoint(0)?.status).toBe('checked');
});

test('a change that follows a merge wins even if its clock is behind', () => {
  const slowDevice = createDevice(-5 * HOUR_MS);
  local.editPoint(0, { status: 'problem' });
  slowDevice.mergeState(local.getState());
  slowDevice.editPoint(0, { status: 'checked' });
  expect(local.mergeState(slowDevice.getState()).conflictTags).toEqual([]);
  expect(local.getPoint(0)?.status).toBe('checked');
});

test('a later re-import or wiring edit of an open point does not change a check', () => {
  local.editPoint(0, { status: 'checked' });
  local.editPoint(1, { status: 'checked' });
  remote.importPoint(0, { cable: 'W900' });
  remote.editPoint(1, { terminal: 'X9:1' });
  expect(local.mergeState(remote.getState())).toMatchObject({
    conflicts: [],
    updatedPoints: [],
    incomingEntries: [],
  });
  remote.mergeState(local.getState());
  expect(remote.getPoint(0)).toMatchObject({ status: 'checked', cable: 'W900' });
});

test('a reopened point is always listed, and wins by default only after an edit of that point', () => {
  for (const index of [0, 1, 2]) local.editPoint(index, { status: 'checked' });
  remote.mergeState(local.getState());
  remote.editPoint(0, { status: 'open' });
  remote.importPoint(1);
  remote.commitEdit({ remove: ['point-2'] });
  remote.importPoint(2, { id: 'reimported' });
  expect(local.mergeState(remote.getState()).conflictTags).toEqual(['PE_0', 'PE_1', 'PE_2']);
  expect(local.getState().ioPoints.map(({ status }) => status)).toEqual(['open', 'checked', 'checked']);
});

test('neither a later note nor a status that was set and undone displaces a check', () => {
  for (const index of [0, 1]) local.editPoint(index, { status: 'checked' });
  remote.editPoint(0, { status: 'na' });
  remote.editPoint(0, { status: 'open' });
  remote.editPoint(1, { note: 'Label is missing', photoFile: 'label.jpg' });
  const localBackup = local.getState();
  expect(local.mergeState(remote.getState()).conflictTags).toEqual(['PE_0', 'PE_1']);
  remote.mergeState(localBackup);
  for (const device of [local, remote])
    expect(device.getState().ioPoints.slice(0, 2)).toMatchObject([
      { status: 'checked' },
      { status: 'checked', note: 'Label is missing', photoFile: 'label.jpg' },
    ]);
});

test('a check outranks a later N/A, a later simulator check and an older check with a later note', () => {
  remote.checkPoint(2, 'checked');
  for (const index of [0, 1, 2]) local.checkPoint(index, 'problem');
  remote.editPoint(0, { status: 'na' });
  remote.checkPoint(1, 'checked', 'simulator');
  remote.editPoint(2, { note: 'Label is missing' });
  remote.mergeState(local.getState());
  expect(remote.getState().ioPoints).toMatchObject(
    local.getState().ioPoints.map(({ check }) => ({ status: 'problem', check })),
  );
});

test.each(['local', 'incoming'] as const)(
  'both notes and photos reach both devices if %s is chosen',
  (side) => {
    local.editPoint(0, { status: 'checked', note: 'Shared\nOK', photoFile: 'local.jpg' });
    remote.editPoint(0, { status: 'problem', note: 'Shared\nNot OK', photoFile: 'incoming.jpg' });
    local.mergeState(remote.getState(), new Map([['point-0', side]]));
    remote.mergeState(local.getState());
    for (const device of [local, remote]) {
      expect(device.getPoint(0)).toMatchObject({
        note: side === 'local' ? 'Shared\nOK\nNot OK' : 'Shared\nNot OK\nOK',
        photoFile: `${side}.jpg`,
      });
      expect(listMediaFiles(device.getState())).toEqual(new Set(['local.jpg', 'incoming.jpg']));
    }
  },
);

test('a second photo is merged although the results are equal, and is deleted with its point', () => {
  local.editPoint(0, { photoFile: 'local.jpg' });
  remote.editPoint(0, { status: 'checked', photoFile: 'incoming.jpg' });
  local.mergeState(remote.getState());
  expect(remote.mergeState(local.getState()).updatedPoints).toHaveLength(1);
  expect(remote.mergeState(local.getState()).updatedPoints).toEqual([]);
  expect(listMediaFiles(remote.getState())).toContain('local.jpg');
  remote.commitEdit({ remove: ['point-0'] });
  expect(listMediaFiles(remote.getState())).toEqual(new Set());
});

test('a bulk status edit counts as a change of each of its points', () => {
  local.editPoint(0, { status: 'problem' });
  remote.commitEdit({ put: [0, 1].map((index) => createIoPoint(index, { status: 'na' })) });
  expect(local.mergeState(remote.getState())).toMatchObject({
    conflictTags: ['PE_0'],
    updatedPoints: [{ tag: 'PE_1' }],
  });
});

test('new points are added, separately imported ones are matched, and deleted ones return only with a new result', () => {
  local.commitEdit({ remove: ['point-1', 'point-2'] });
  local.importPoint(3, { id: 'local-id' });
  remote.importPoint(3, { id: 'remote-id' });
  remote.editPoint(3, { status: 'checked' });
  remote.editPoint(2, { status: 'checked' });
  remote.editPoint(4, { status: 'problem' });
  remote.commitEdit({ remove: ['point-0'] }, 'point-0');
  expect(local.mergeState(remote.getState())).toMatchObject({
    conflicts: [],
    restoredPoints: [{ tag: 'PE_2' }],
    incomingEntries: [{ targetId: 'local-id' }, { targetId: 'point-2' }, { targetId: 'point-4' }],
  });
  expect(local.getState().ioPoints.map(({ id, status }) => `${id} ${status}`)).toEqual([
    'point-0 open',
    'local-id checked',
    'point-4 problem',
    'point-2 checked',
  ]);
  local.commitEdit({ remove: ['point-2'] });
  expect(local.mergeState(remote.getState())).toMatchObject({ addedPoints: [], restoredPoints: [] });
});

test('after any edits and merges, two devices converge and no added note line is lost', () => {
  const stepArbitrary = fc.record({
    isFirstDevice: fc.boolean(),
    pointIndex: fc.option(fc.nat(2), { freq: 3 }),
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), (steps) => {
      const [first, second] = [createDevice(), createDevice()];
      const expectedLines: string[][] = [[], [], []];
      steps.forEach(({ isFirstDevice, pointIndex }, stepIndex) => {
        const [device, otherDevice] = isFirstDevice ? [first, second] : [second, first];
        if (pointIndex === null) return void device.mergeState(otherDevice.getState());
        expectedLines[pointIndex]?.push(`Step ${stepIndex}`);
        const note = `${device.getPoint(pointIndex)?.note}\nStep ${stepIndex}`.trim();
        device.editPoint(pointIndex, { status: 'checked', note });
      });
      first.mergeState(second.getState());
      expect(second.mergeState(first.getState()).conflictTags).toEqual([]);
      const notes = first.getState().ioPoints.map(({ note }) => note);
      expect(second.getState().ioPoints.map(({ note }) => note)).toEqual(notes);
      expect(notes.map((note) => note.split('\n').filter(Boolean).sort())).toEqual(
        expectedLines.map((lines) => lines.sort()),
      );
    }),
  );
});

test('merges of any older backups among three devices lose no check, note line or photo', () => {
  const stepArbitrary = fc.record({
    deviceIndex: fc.nat(2),
    action: fc.constantFrom('check', 'note', 'photo', 'merge', 'merge', 'merge'),
    backupAge: fc.nat(5),
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 25, size: 'max' }), (steps) => {
      const devices = [createDevice(), createDevice(HOUR_MS), createDevice(-HOUR_MS)];
      const backups = devices.map((device) => device.getState());
      const expected = { status: 'open', lines: new Set(['']), photoFiles: new Set<string>() };
      steps.forEach(({ deviceIndex, action, backupAge }, stepIndex) => {
        const device = devices[deviceIndex] as typeof local;
        const { note, photoFile } = device.getPoint(0) as IoPoint;
        if (action === 'merge') device.mergeState(backups.at(-1 - backupAge) ?? device.getState());
        else if (action === 'check') device.checkPoint(0, (expected.status = 'checked'));
        else if (action === 'note') {
          expected.lines.add(`Step ${stepIndex}`);
          device.editPoint(0, { note: `${note}\nStep ${stepIndex}`.trim() });
        } else if (!photoFile) {
          expected.photoFiles.add(`${stepIndex}.jpg`);
          device.editPoint(0, { photoFile: `${stepIndex}.jpg` });
        }
        backups.push(device.getState());
      });
      for (const device of devices) {
        for (const otherDevice of devices) device.mergeState(otherDevice.getState());
        const { status, note } = device.getPoint(0) as IoPoint;
        const lines = new Set(['', ...note.split('\n')]);
        expect({ status, lines, photoFiles: listMediaFiles(device.getState()) }).toEqual(expected);
      }
    }),
    { numRuns: 40 },
  );
});
