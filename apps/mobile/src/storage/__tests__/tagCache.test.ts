import { MemoryFileStore } from '@ferrule/dev/services/MemoryFileStore';

import type { TagInfo, TagReading, TagType } from '../../domain/tags/types';
import { readTagCache, writeTagCache } from '../tagCache';

const LINT: TagType = { kind: 'integer', name: 'LINT', byteSize: 8, isSigned: true };
const REAL: TagType = { kind: 'float', name: 'REAL', byteSize: 4 };

function createTag(path: string, type: TagType, fields: Partial<TagInfo> = {}): TagInfo {
  return { path, name: path, type, dimensions: [], isReadOnly: false, ...fields };
}

function createCache(status: 'live' | 'stale') {
  return {
    tags: [
      createTag('Count', LINT),
      createTag('Level', REAL),
      createTag('Total', LINT),
      createTag('Limit', LINT, { isReadOnly: true }),
      createTag('F8', REAL, { dimensions: [4], startIndices: [1], notation: 'dataFile' }),
    ],
    membersByPath: new Map([['Motor', [createTag('Motor.Speed', REAL, { name: 'Speed' })]]]),
    readings: new Map<string, TagReading>([
      ['Count', { status, type: LINT, value: 2n ** 63n - 1n, readAtMs: 1 }],
      ['Level', { status, type: REAL, value: NaN, readAtMs: 2 }],
      ['Total', { status, type: LINT, value: -5n, readAtMs: 3 }],
    ]),
  };
}

test('restores the listing exactly and every reading as stale', () => {
  const files = new MemoryFileStore();
  writeTagCache(files, 'project', 'source', createCache('live'));
  expect(readTagCache(files, 'project', 'source')).toEqual(createCache('stale'));
});

test('treats a file with a missing cell as empty', () => {
  const files = new MemoryFileStore();
  writeTagCache(files, 'project', 'source', createCache('live'));
  const [path = ''] = files.listFilePaths('project');
  files.writeFile(path, files.readText(path).replace(',"-5"', ''));
  expect(readTagCache(files, 'project', 'source')).toEqual({
    tags: [],
    membersByPath: new Map(),
    readings: new Map(),
  });
});
