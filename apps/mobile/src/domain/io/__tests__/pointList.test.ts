import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';

import { findDuplicatePointIds } from '../duplicateAddresses';
import { findPointByPath, getLivePath } from '../livePath';
import { DEFAULT_IO_QUERY, filterPoints, type IoQuery } from '../pointQuery';
import { sortPoints } from '../sortPoints';

test.each([
  ['Local:1:I.Data.4', 'PE_4', 'Local:1:I.Data.4'],
  ['I:1.0/3', 'PE_4', 'I:1.0/3'],
  ['Local:1:I Data.4', 'PE_4', 'Local:1:I Data.4'],
  ['', 'Program:Main.Motor[1, 2].Run', 'Program:Main.Motor[1, 2].Run'],
  ['%I0.0', 'PE_4', 'PE_4'],
  ['E 12.7', 'PE_4', 'PE_4'],
  ['pew256', 'PE_4', 'PE_4'],
  ['DB10.DBX0.1', 'PE_4', 'PE_4'],
  ['1/4/07', 'PE_4', 'PE_4'],
  ['A4.0', '=A1+S2-K1', undefined],
  ['', 'FT-101', undefined],
  ['', 'Pump 1 running', undefined],
])('address %j with tag %j has live path %j', (address, tag, expectedPath) => {
  expect(getLivePath(createIoPoint(0, { address, tag }))).toBe(expectedPath);
});

test('findPointByPath prefers an address to a tag and ignores case', () => {
  const points = [createIoPoint(0, { tag: 'Run', address: '' }), createIoPoint(1, { address: 'RUN' })];
  expect(['run', 'pe_1', ''].map((path) => findPointByPath(points, path)?.id)).toEqual([
    'point-1',
    'point-1',
    undefined,
  ]);
});

test('sorts terminals naturally, with empty ones last', () => {
  const points = ['X10:1', '', 'x2:10', 'X2:9', 'X2'].map((terminal, index) =>
    createIoPoint(index, { terminal }),
  );
  expect(sortPoints(points, 'terminal').map(({ terminal }) => terminal)).toEqual([
    'X2',
    'X2:9',
    'x2:10',
    'X10:1',
    '',
  ]);
});

test('addresses are duplicates regardless of spelling, and empty ones never are', () => {
  const points = ['%I0.0', 'i 0.0', 'I0.1', '', ''].map((address, index) =>
    createIoPoint(index, { address }),
  );
  expect([...findDuplicatePointIds(points)]).toEqual(['point-0', 'point-1']);
});

test.each<[Partial<IoQuery>, number[]]>([
  [{}, [0, 1, 2, 3]],
  [{ statuses: ['problem', 'checked'] }, [0, 1]],
  [{ statuses: ['open'], kinds: ['AO'] }, [2]],
  [{ plantCodes: [''] }, [3]],
  [{ searchText: ' LOOSE  w101 ' }, [1]],
  [{ searchText: '.*' }, []],
  [{ isFlaggedOnly: true }, [0, 2, 3]],
  [{ isFlaggedOnly: true, statuses: ['checked'] }, [0]],
])('query %j selects indices %j', (fields, expectedIndices) => {
  const points = [
    createIoPoint(0, { status: 'checked', address: 'Shared' }),
    createIoPoint(1, { status: 'problem', note: 'Loose wire' }),
    createIoPoint(2, { kind: 'AO', address: 'Shared' }),
    createIoPoint(3, { plantCode: '', address: 'Absent' }),
  ];
  const matches = filterPoints(points, { ...DEFAULT_IO_QUERY, ...fields }, new Set(['Absent']));
  expect(matches.map((point) => points.indexOf(point))).toEqual(expectedIndices);
});
