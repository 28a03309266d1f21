import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import {
  createTestRuntime,
  createTestServices,
  openTestProject,
} from '@ferrule/dev/testing/createTestRuntime';
import { FaultyFileStore, type FileFault } from '@ferrule/dev/testing/FaultyFileStore';
import * as fc from 'fast-check';

import { createChangeEntry } from '../../domain/changes/types';
import { COLLECTION_NAMES } from '../../domain/project/collections';
import { getCollectionPath, getJournalPath } from '../paths';
import { ProjectStore } from '../ProjectStore';

const FAULTS: FileFault[] = ['kill', 'diskFull'];

function openProject() {
  const files = new FaultyFileStore();
  const collections = { ioPoints: [createIoPoint(0), createIoPoint(1)] };
  const { store, runtime } = openTestProject({ collections }, createTestRuntime(createTestServices(files)));
  const reopenStore = () => new ProjectStore(files, store.getState().project.id, store.context);
  return { files, store, runtime, reopenStore };
}

function getContent(store: ProjectStore) {
  const state = store.getState();
  return { name: state.project.name, collections: COLLECTION_NAMES.map((name) => state[name]) };
}

function checkPoint(store: ProjectStore, index: number) {
  store.commitTransaction({
    ioPoints: { put: [createIoPoint(index, { status: 'checked', note: 'geprüft '.repeat(40) })] },
    changeEntries: {
      put: [createChangeEntry(store.context, { targetType: 'io', text: `PE_${index} → Checked` })],
    },
  });
}

const OPERATIONS: [string, (store: ProjectStore) => unknown][] = [
  ['a transaction', (store) => checkPoint(store, 1)],
  ['a checkpoint', (store) => store.writeCheckpoint()],
  ['a rename', (store) => store.updateProject({ name: 'Line 4' })],
];

describe.each(FAULTS)('with a %s fault at every step', (fault) => {
  test.each(OPERATIONS)(
    '%s reopens in the old or the new state, and a retry saves the new one',
    (_name, runOperation) => {
      for (let stepCount = 0; ; stepCount += 1) {
        const { files, store, reopenStore } = openProject();
        checkPoint(store, 0);
        const oldContent = getContent(store);
        files.scheduleFault(fault, stepCount);
        runOperation(store);
        files.clearFault();
        if (!files.hasFailed) return expect(stepCount).toBeGreaterThan(0);

        expect(store.getState().saveError).toBeDefined();
        expect([oldContent, getContent(store)]).toContainEqual(getContent(reopenStore()));
        expect(store.flushEdits()).toBe(true);
        expect(store.getState().saveError).toBeUndefined();
        expect(getContent(reopenStore())).toEqual(getContent(store));
      }
    },
  );
});

test('no sequence of edits, checkpoints and kills loses a saved edit', () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('put', 'remove', 'checkpoint'),
    index: fc.nat(4),
    killAfterStepCount: fc.option(fc.nat(8), { freq: 2 }),
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }), (steps) => {
      const { files, reopenStore } = openProject();
      let store = reopenStore();
      for (const { action, index, killAfterStepCount } of steps) {
        const oldContent = getContent(store);
        if (killAfterStepCount !== null) files.scheduleFault('kill', killAfterStepCount);
        if (action === 'put') checkPoint(store, index);
        else if (action === 'remove')
          store.commitTransaction({ ioPoints: { remove: [createIoPoint(index).id] } });
        else store.writeCheckpoint();
        files.clearFault();
        const expectedContents = [getContent(store), ...(store.getState().saveError ? [oldContent] : [])];
        expect(expectedContents).toContainEqual(getContent(reopenStore()));
        if (killAfterStepCount !== null) store = reopenStore();
      }
    }),
    { numRuns: 40 },
  );
});

test.each([
  ['truncated JSON', '{"formatVersion":1,"sequence":0,"rec', /ioPoints\.json is damaged/],
  [
    'an invalid record',
    '{"formatVersion":1,"sequence":0,"records":[{"id":"a"}]}',
    /ioPoints\.json is damaged/,
  ],
  ['a newer format', '{"formatVersion":2}', /newer version of Ferrule/],
])('a file with %s is reported and left untouched', (_name, text, expectedMessage) => {
  const { files, store, reopenStore } = openProject();
  const path = getCollectionPath(store.directory, 'ioPoints');
  files.writeFile(path, text);
  expect(reopenStore).toThrow(expectedMessage);
  expect(files.readText(path)).toBe(text);
});

test('the journal is compacted when it exceeds 4 MB', () => {
  const { files, store, reopenStore } = openProject();
  for (const digit of '12345')
    store.commitTransaction({ ioPoints: { put: [createIoPoint(0, { note: digit.repeat(1e6) })] } });
  expect(files.getByteSize(getJournalPath(store.directory))).toBeLessThan(1.1e6);
  expect(getContent(reopenStore())).toEqual(getContent(store));
});

test('an image that arrives after its project was deleted does not recreate the directory', () => {
  const { files, store, runtime } = openProject();
  runtime.projects.deleteProject(store.getState().project.id);
  files.writeFile('tmp/photo.jpg', 'photo');
  expect(() => store.media.addImage('tmp/photo.jpg')).toThrow(/has been deleted/);
  expect(files.exists(store.directory)).toBe(false);
});

test('a lost journal entry is reported as damage', () => {
  const { files, store, reopenStore } = openProject();
  [0, 1, 2].forEach((index) => checkPoint(store, index));
  const path = getJournalPath(store.directory);
  files.writeFile(path, files.readText(path).replace('"sequence":2,', '"sequence":2;'));
  expect(reopenStore).toThrow(/journal\.jsonl is damaged/);
});

test('an empty transaction before a checkpoint leaves no gap in the journal', () => {
  const { store, reopenStore } = openProject();
  store.commitTransaction({ ioPoints: undefined });
  store.writeCheckpoint();
  checkPoint(store, 0);
  expect(getContent(reopenStore())).toEqual(getContent(store));
});

test('a record that could not be loaded again is rejected before it is stored', () => {
  const { store, reopenStore } = openProject();
  const oldContent = getContent(store);
  expect(() =>
    store.commitTransaction({ ioPoints: { put: [createIoPoint(0, { photoFile: '../a.jpg' })] } }),
  ).toThrow();
  expect(getContent(store)).toEqual(oldContent);
  expect(getContent(reopenStore())).toEqual(oldContent);
});

test('an image is deleted with its last reference, or at the next opening if it was retained', () => {
  const { files, store, reopenStore } = openProject();
  const [sharedFile, retainedFile] = ['a', 'b'].map((name) => {
    files.writeFile(`tmp/${name}`, name);
    return store.media.addImage(`tmp/${name}`);
  });
  const points = [sharedFile, sharedFile, retainedFile].map((photoFile, index) =>
    createIoPoint(index, { photoFile }),
  );
  store.commitTransaction({ ioPoints: { put: points } });

  store.commitTransaction({ ioPoints: { remove: ['point-0'] } });
  store.commitTransaction({ ioPoints: { remove: ['point-2'] } }, { retainMedia: true });
  expect(store.media.listStoredFiles()).toEqual([sharedFile, retainedFile]);
  store.commitTransaction({ ioPoints: { remove: ['point-1'] } });
  expect(store.media.listStoredFiles()).toEqual([retainedFile]);
  reopenStore().recoverFiles();
  expect(store.media.listStoredFiles()).toEqual([]);
});

test('a missing collection file is reported as damage', () => {
  const { files, store, reopenStore } = openProject();
  files.deletePath(getCollectionPath(store.directory, 'ioPoints'));
  expect(reopenStore).toThrow(/ioPoints\.json is damaged/);
});

test('edits during a save failure are combined, and a retry saves their result', () => {
  const editArbitrary = fc.record({ index: fc.nat(3), removes: fc.boolean(), puts: fc.boolean() });
  fc.assert(
    fc.property(fc.array(editArbitrary, { minLength: 5 }), (edits) => {
      const { files, store, reopenStore } = openProject();
      files.scheduleFault('diskFull', 0);
      checkPoint(store, 0);
      checkPoint(store, 1);
      edits.forEach(({ index, removes, puts }, editIndex) => {
        const point = createIoPoint(index, { note: String(editIndex) });
        store.commitTransaction({
          ioPoints: { remove: removes ? [point.id] : [], put: puts ? [point] : [] },
        });
      });
      files.clearFault();
      const appendFile = jest.spyOn(files, 'appendFile');
      store.flushEdits();
      expect(appendFile).toHaveBeenCalledTimes(2);
      expect(getContent(reopenStore())).toEqual(getContent(store));
    }),
    { numRuns: 40 },
  );
});

describe('the recovery copy', () => {
  test.each(FAULTS)('does not fail an opening at a %s fault, and the next one completes it', (fault) => {
    for (let stepCount = 0; ; stepCount += 1) {
      const { files, store, reopenStore } = openProject();
      const expectedPaths = files.listFilePaths(store.directory).sort();
      files.deletePath(getCollectionPath(`${store.directory}/recovery`, 'ioPoints'));
      files.scheduleFault(fault, stepCount);
      store.recoverFiles();
      files.clearFault();
      if (!files.hasFailed) return expect(stepCount).toBeGreaterThan(0);

      expect(store.getState().saveError).toBeUndefined();
      reopenStore().recoverFiles();
      expect(files.listFilePaths(store.directory).sort()).toEqual(expectedPaths);
    }
  });

  test('does not fail a checkpoint if it cannot take the journal', () => {
    const { files, store, reopenStore } = openProject();
    const movePath = files.movePath.bind(files);
    jest.spyOn(files, 'movePath').mockImplementation((source, destination) => {
      if (destination.includes('/recovery')) throw new Error('No space left on device');
      movePath(source, destination);
    });
    checkPoint(store, 0);
    expect(store.writeCheckpoint()).toBe(true);
    expect(files.exists(getJournalPath(store.directory))).toBe(false);
    expect(getContent(reopenStore())).toEqual(getContent(store));
  });

  test('is deleted if an edit needs its space', () => {
    const { files, store, reopenStore } = openProject();
    const appendFile = files.appendFile.bind(files);
    jest.spyOn(files, 'appendFile').mockImplementation((path, content) => {
      if (files.exists(`${store.directory}/recovery`)) throw new Error('No space left on device');
      appendFile(path, content);
    });
    checkPoint(store, 0);
    expect(store.getState().saveError).toBeUndefined();
    expect(getContent(reopenStore())).toEqual(getContent(store));
  });
});
