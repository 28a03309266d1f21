import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import { openTestProject } from '@ferrule/dev/testing/createTestRuntime';
import { previewFile } from '@ferrule/dev/testing/previewFile';

import { createStatusTransaction } from '../../domain/io/pointEdits';
import { ProjectStore } from '../../storage/ProjectStore';
import { commitImport } from '../commitImport';
import { loadImportRecords, loadLastImport } from '../lastImport';
import type { ListType } from '../listTypes';
import { findEditedRecordIds, undoImport } from '../undoImport';

const IO_LIST = 'Tag,Terminal\nPE_1,X9\nNew_A,X10\nNew_B,X11';

function createProject() {
  const { store, runtime } = openTestProject({
    collections: { ioPoints: [createIoPoint(1, { photoFile: 'photo.jpg' })] },
  });
  const { files } = runtime.services;
  const importList = async (type: ListType, content: string) =>
    commitImport(store, files, await previewFile(type, content, store.getState()), 'list.csv');
  return { store, files, importList };
}

function listRecords(store: ProjectStore) {
  const { ioPoints, alarmDefinitions, schemas, tagDescriptions } = store.getState();
  return {
    ioPoints: ioPoints.map(({ updatedAt, ...point }) => point),
    alarmDefinitions,
    schemas,
    tagDescriptions,
  };
}

it.each([
  ['io', IO_LIST],
  ['io', 'TYPE,SCOPE,NAME,DESCRIPTION,DATATYPE,SPECIFIER\nTAG,,Level,Tank,REAL,'],
  ['faults', 'Tag,Text\nA,Jam'],
  ['schema', 'Name\nA\nB\nFrom,To\nA,B'],
] as const)('undoes an import of %s after a restart', async (type, content) => {
  const { store, files, importList } = createProject();
  const recordsBefore = listRecords(store);
  const lastImport = await importList(type, content);
  const reopenedStore = new ProjectStore(files, store.getState().project.id, store.context);
  expect(listRecords(reopenedStore)).not.toEqual(recordsBefore);
  expect(loadLastImport(reopenedStore, files)).toEqual(lastImport);

  const records = loadImportRecords(reopenedStore, files, lastImport);
  expect(findEditedRecordIds(records, reopenedStore.getState()).size).toBe(0);
  undoImport(reopenedStore, files, lastImport, records, 'keep');
  expect(listRecords(reopenedStore)).toEqual(recordsBefore);
  expect(reopenedStore.getState().changeEntries.at(-1)).toMatchObject({
    targetType: type,
    text: 'Undid the import of list.csv',
  });
  expect(loadLastImport(reopenedStore, files)).toBeUndefined();
});

it('logs the import and each update, and keeps the photo', async () => {
  const { store, importList } = createProject();
  await importList('io', IO_LIST);
  expect(store.getState().ioPoints[0]).toMatchObject({ terminal: 'X9', photoFile: 'photo.jpg' });
  expect(store.getState().changeEntries).toMatchObject([
    { text: 'Imported list.csv: 2 points added, 1 point updated' },
    { targetId: 'point-1', text: expect.stringContaining('Terminal: X1:2 → X9') },
  ]);
});

it.each([
  ['keep', ['PE_1 X9 checked', 'New_A X10 checked']],
  ['discard', ['PE_1 X1:2 open']],
] as const)('applies the policy %s to later checks', async (policy, expected) => {
  const { store, files, importList } = createProject();
  const lastImport = await importList('io', IO_LIST);
  store.commitTransaction(
    createStatusTransaction(store.context, store.getState().ioPoints.slice(0, 2), 'checked', '') ?? {},
  );
  const records = loadImportRecords(store, files, lastImport);
  expect(findEditedRecordIds(records, store.getState()).size).toBe(2);
  undoImport(store, files, lastImport, records, policy);
  expect(
    store.getState().ioPoints.map(({ tag, terminal, status }) => `${tag} ${terminal} ${status}`),
  ).toEqual(expected);
});

it('imports nothing if the undo cannot be saved', async () => {
  const { store, files, importList } = createProject();
  const stateBefore = store.getState();
  jest.spyOn(files, 'writeFile').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await expect(importList('io', IO_LIST)).rejects.toThrow('No space left');
  expect(store.getState()).toBe(stateBefore);
});
