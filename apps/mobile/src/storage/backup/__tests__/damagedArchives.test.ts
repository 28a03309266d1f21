import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { BackupError } from '../BackupError';
import { ARCHIVE_PATH, createDeviceWithProject, createEmptyDevice } from './backupTestDevice';

const MANIFEST_NAME = 'ferrule-backup.json';
/** Field offsets in a central directory header. */
const FLAGS_OFFSET = 8;
const BYTE_SIZE_OFFSET = 24;
const NAME_OFFSET = 46;

const source = createDeviceWithProject();
let archive: Buffer;
beforeAll(async () => {
  archive = Buffer.from(await source.exportArchive());
});

/** Returns the refusal's reason, or 'restored'. Asserts an unchanged device, or an identical project. */
async function attemptRestore(bytes: Uint8Array): Promise<string> {
  const target = createEmptyDevice();
  const expectedPaths = [...target.files.listFilePaths(''), ARCHIVE_PATH];
  try {
    await target.restoreArchive(bytes);
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    expect(target.files.listFilePaths('')).toEqual(expectedPaths);
    return error.reason;
  }
  expect(target.readContent()).toEqual(source.readContent());
  return 'restored';
}

function replaceText(entries: Unzipped, name: string, oldText: string, newText: string): Unzipped {
  return {
    ...entries,
    [name]: strToU8(strFromU8(entries[name] ?? new Uint8Array()).replace(oldText, newText)),
  };
}

function editEntry(name: string, oldText: string, newText: string): Uint8Array {
  return zipSync(replaceText(unzipSync(archive), name, oldText, newText));
}

function addListedEntry(name: string, bytes = strToU8('content')): Uint8Array {
  const entries = replaceText(
    unzipSync(archive),
    MANIFEST_NAME,
    '"files":[',
    `"files":[${JSON.stringify(name)},`,
  );
  return zipSync({ ...entries, [name]: bytes });
}

function patchCentralHeader(bytes: Uint8Array, name: string, fieldOffset: number, value: number): Buffer {
  const patchedBytes = Buffer.from(bytes);
  patchedBytes.writeUInt32LE(value, patchedBytes.lastIndexOf(name) - NAME_OFFSET + fieldOffset);
  return patchedBytes;
}

test('every truncation is refused as truncated', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 4, max: archive.length - 1 }), async (byteSize) => {
      expect(await attemptRestore(archive.subarray(0, byteSize))).toBe('truncated');
    }),
  ));

test('changed bytes are refused unless the project is unaffected', () => {
  const changeArbitrary = fc.tuple(fc.nat(archive.length - 1), fc.integer({ min: 1, max: 255 }));
  return fc.assert(
    fc.asyncProperty(fc.array(changeArbitrary, { minLength: 1, maxLength: 3 }), async (changes) => {
      const bytes = Buffer.from(archive);
      for (const [offset, mask] of changes) bytes.writeUInt8(bytes.readUInt8(offset) ^ mask, offset);
      expect(await attemptRestore(bytes)).not.toBe('newer');
    }),
    { numRuns: 600 },
  );
});

test('a missing byte range is refused unless the project is unaffected', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(archive.length - 1), fc.integer({ min: 1, max: 600 }), async (offset, length) => {
      const bytes = Buffer.concat([archive.subarray(0, offset), archive.subarray(offset + length)]);
      expect(await attemptRestore(bytes)).not.toBe('newer');
    }),
  ));

test('arbitrary bytes are not a backup', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 200, size: 'max' }), async (bytes) => {
      expect(await attemptRestore(bytes)).toBe('notBackup');
    }),
    { examples: [[new Uint8Array()]] },
  ));

test.each([
  '../settings.json',
  'media/../../../settings.json',
  'logs/../../line-4/project.json',
  'logs\\..\\..\\settings.json',
  'logs/%2e%2e/%2e%2e/settings.json',
  '/settings.json',
  'C:/settings.json',
])('the path %s is refused', async (name) => {
  expect(await attemptRestore(addListedEntry(name))).toBe('unsafePath');
});

test.each<[string, string, () => Uint8Array]>([
  ['another zip file', 'notBackup', () => zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
  [
    'an unlisted escaping path',
    'unsafePath',
    () => zipSync({ ...unzipSync(archive), '../a.txt': strToU8('a') }),
  ],
  ['a project ID with a path', 'damaged', () => editEntry('project.json', '"line-3"', '"../line-3"')],
  ['a newer manifest', 'newer', () => editEntry(MANIFEST_NAME, '"formatVersion":1', '"formatVersion":2')],
  [
    'a newer collection',
    'newer',
    () => editEntry('data/ioPoints.json', '"formatVersion":1', '"formatVersion":2'),
  ],
  ['an invalid record', 'damaged', () => editEntry('data/ioPoints.json', '"checked"', '"done"')],
  [
    'a missing photo',
    'damaged',
    () => zipSync(unzipSync(archive, { filter: ({ name }) => name !== 'media/photo.jpg' })),
  ],
  [
    'an encrypted entry',
    'unsupported',
    () => patchCentralHeader(archive, 'media/photo.jpg', FLAGS_OFFSET, 1),
  ],
  [
    'a total size over the limit',
    'oversized',
    () => patchCentralHeader(archive, 'media/photo.jpg', BYTE_SIZE_OFFSET, 3e9),
  ],
  [
    'a collection over the limit',
    'oversized',
    () => patchCentralHeader(archive, 'data/ioPoints.json', BYTE_SIZE_OFFSET, 101e6),
  ],
])('%s is refused as %s', async (_description, expectedReason, createArchive) => {
  expect(await attemptRestore(createArchive())).toBe(expectedReason);
});

test('an entry that understates its size is refused before the excess is written', async () => {
  const bytes = patchCentralHeader(
    addListedEntry('logs/zeros.csv', new Uint8Array(20e6)),
    'logs/zeros.csv',
    BYTE_SIZE_OFFSET,
    100,
  );
  const target = createEmptyDevice();
  const appendSpy = jest.spyOn(target.files, 'appendFile');
  await expect(target.restoreArchive(bytes)).rejects.toMatchObject({ reason: 'damaged' });
  expect(appendSpy.mock.calls.reduce((sum, [, content]) => sum + content.length, 0)).toBeLessThan(10_000);
});
