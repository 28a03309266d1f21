import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import {
  createTestRuntime,
  createTestServices,
  openTestProject,
} from '@ferrule/dev/testing/createTestRuntime';
import { Directory, File, Paths } from 'expo-file-system';

import { getCollectionPath } from '../../storage/paths';
import { fileStore } from '../fileStore';

// These tests run the library's JavaScript over its own mock of the native module. Spies restate the native source
// where that mock differs from it.

let containerCount = 0;

/** iOS moves the app's container with each update. */
function createContainer(): Directory {
  const directory = new Directory(Paths.cache, `Container ${(containerCount += 1)}`);
  jest.spyOn(Paths, 'document', 'get').mockImplementation(() => new Directory(directory.uri));
  return directory;
}

/** The mock always moves a directory into its destination. Both platforms do that only if the destination exists. */
Object.assign(Directory.prototype, {
  resolveDestination(this: Directory, destination: Directory): string {
    return (destination.exists ? Paths.join(destination, this.name) : destination.uri).replace(/\/$/, '');
  },
});

beforeEach(() => createContainer().create());
afterEach(() => jest.restoreAllMocks());

function startRuntime() {
  return createTestRuntime(createTestServices(fileStore));
}

function storeCheckedPoint() {
  const { session, store } = openTestProject({}, startRuntime());
  fileStore.writeFile('tmp/photo.jpg', 'pixels');
  const point = createIoPoint(0, {
    status: 'checked',
    note: 'geprüft',
    photoFile: store.media.addImage('tmp/photo.jpg'),
  });
  store.commitTransaction({ ioPoints: { put: [point] } });
  session.close();
  return { point, projectId: store.getState().project.id, directory: store.directory };
}

test('writes, appends and reads ranges, in directories that it creates', () => {
  const path = 'logs/Füller #3/50% done?.csv';
  fileStore.writeFile(path, 'a longer text');
  fileStore.writeFile(path, 'ä');
  fileStore.appendFile(path, Uint8Array.of(0x62));
  fileStore.appendFile(path, 'ö');
  expect([fileStore.readText(path), fileStore.getByteSize(path)]).toEqual(['äbö', 5]);
  expect([...fileStore.readBytes(path, { offset: 2, length: 100 })]).toEqual([0x62, 0xc3, 0xb6]);
  expect(fileStore.listDirectory('logs')).toEqual([{ name: 'Füller #3', isDirectory: true }]);
  expect(fileStore.listDirectory('logs/Füller #3')).toEqual([{ name: '50% done?.csv', isDirectory: false }]);
});

test('moves, copies and deletes files and directories', () => {
  fileStore.appendFile('a/file', 'text');
  fileStore.copyFile('a/file', 'b/copy');
  fileStore.movePath('b/copy', 'a/inner/moved');
  fileStore.movePath('a', 'c/renamed');
  expect(['c/renamed/file', 'c/renamed/inner/moved'].map(fileStore.readText)).toEqual(['text', 'text']);
  for (const path of ['c/renamed/file', 'c/renamed/inner', 'missing']) fileStore.deletePath(path);
  expect(['a', 'b/copy', 'c/renamed'].map(fileStore.exists)).toEqual([false, false, true]);
  expect(['c/renamed', 'missing'].map(fileStore.listDirectory)).toEqual([[], []]);
});

test.each([
  ['source/file', 'destination/file'],
  ['source', 'destination'],
])('does not move %s onto the existing %s', (source, destination) => {
  for (const name of ['source', 'destination']) fileStore.writeFile(`${name}/file`, name);
  expect(() => fileStore.movePath(source, destination)).toThrow(/exists/);
  expect(['source/file', 'destination/file'].map(fileStore.readText)).toEqual(['source', 'destination']);
});

test('throws for a missing file', () => {
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(null as unknown as number);
  for (const readFile of [fileStore.getByteSize, fileStore.readText, fileStore.readBytes])
    expect(() => readFile('missing')).toThrow(/does not exist/);
});

test('closes its handle when the disk is full', () => {
  const handle = {
    close: jest.fn(),
    writeBytes() {
      throw new Error('No space left on device');
    },
  };
  jest.spyOn(File.prototype, 'open').mockReturnValue(handle as never);
  expect(() => fileStore.appendFile('journal.jsonl', 'entry')).toThrow(/No space/);
  expect(handle.close).toHaveBeenCalledTimes(1);
});

test('a project keeps its checks and photos after an update moved the container', () => {
  const { point, projectId } = storeCheckedPoint();
  Paths.document.moveSync(createContainer());
  const { store } = startRuntime().projects.openProject(projectId);
  expect(store.getState().ioPoints).toEqual([point]);
  expect(new File(fileStore.getUri(store.media.getPath(point.photoFile ?? ''))).textSync()).toBe('pixels');
});

test('a collection file that is not UTF-8, which iOS refuses to read as text, can be repaired', async () => {
  const { point, projectId, directory } = storeCheckedPoint();
  fileStore.writeFile(getCollectionPath(directory, 'ioPoints'), Uint8Array.of(0x7b, 0x22, 0xc3));
  jest.spyOn(File.prototype, 'textSync').mockImplementation(function (this: File) {
    return new TextDecoder('utf-8', { fatal: true }).decode(this.bytesSync());
  });
  const { projects } = startRuntime();
  expect(() => projects.openProject(projectId)).toThrow(/ioPoints\.json is damaged/);
  await projects.repairProject(projectId, async () => true);
  expect(projects.openProject(projectId).store.getState().ioPoints).toEqual([point]);
});
