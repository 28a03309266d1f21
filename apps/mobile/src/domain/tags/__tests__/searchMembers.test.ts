import { searchMembers } from '../searchMembers';
import { findTypeInstances } from '../structureTypes';
import type { TagInfo } from '../types';

function createTag(path: string, typeName: string, fields: Partial<TagInfo> = {}): TagInfo {
  return {
    path,
    name: path.split('.').at(-1) ?? path,
    type: { kind: typeName === 'BOOL' ? 'boolean' : 'structure', name: typeName },
    dimensions: [],
    isReadOnly: false,
    ...fields,
  };
}

const TAGS = [
  createTag('Motor', 'Drive', { dimensions: [2], startIndices: [1] }),
  createTag('Pump', 'Drive', { isReadOnly: true }),
  createTag('Running', 'BOOL'),
];
const MEMBERS_BY_PATH = new Map([
  ['Motor[1]', [createTag('Motor[1].Running', 'BOOL'), createTag('Motor[1].Delay', 'TIMER')]],
  ['Motor[1].Delay', [createTag('Motor[1].Delay.DN', 'BOOL')]],
]);

test('findTypeInstances returns one path per type, nested types included', () => {
  expect([...findTypeInstances(TAGS, new Map()).values()]).toEqual(['Motor[1]']);
  expect([...findTypeInstances(TAGS, MEMBERS_BY_PATH).values()]).toEqual(['Motor[1]', 'Motor[1].Delay']);
});

test.each([
  ['runn', ['Motor[1].Running', 'Motor[2].Running', 'Pump.Running']],
  ['dn PUMP', ['Pump.Delay.DN']],
  ['pump.del', ['Pump.Delay']],
  ['Motor[2].dn', ['Motor[2].Delay.DN']],
  ['running [2', ['Motor[2].Running']],
  ['Motor[0].Running', []],
  ['Motor[1,1].Running', []],
  ['motor', []],
  ['running dn', []],
  ['', []],
])('searchMembers(%j)', (query, expectedPaths) => {
  expect(searchMembers(TAGS, MEMBERS_BY_PATH, query).members.map(({ path }) => path)).toEqual(expectedPaths);
});

test('a member has the access of its own tag', () => {
  const { members } = searchMembers(TAGS, MEMBERS_BY_PATH, 'dn');
  expect(members.map(({ isReadOnly }) => isReadOnly)).toEqual([false, false, true]);
});

test('a subscript reaches an element beyond the result limit', () => {
  const tags = [createTag('Motor', 'Drive', { dimensions: [1_000_000_000], startIndices: [1] })];
  expect(searchMembers(tags, MEMBERS_BY_PATH, 'running').isTruncated).toBe(true);
  expect(searchMembers(tags, MEMBERS_BY_PATH, 'absent').members).toEqual([]);
  expect(searchMembers(tags, MEMBERS_BY_PATH, 'running [9000]')).toMatchObject({
    members: [{ path: 'Motor[9000].Running' }],
    isTruncated: false,
  });
});

test('members of a data file have its address notation', () => {
  const tags = ['T4', 'T12'].map((path) =>
    createTag(path, 'TIMER', { dimensions: [2], notation: 'dataFile' }),
  );
  const membersByPath = new Map([
    ['T4:0', [createTag('T4:0/DN', 'BOOL', { name: 'DN' }), createTag('T4:0.ACC', 'INT')]],
  ]);
  const searchPaths = (query: string) =>
    searchMembers(tags, membersByPath, query).members.map(({ path }) => path);
  expect([...findTypeInstances(tags, new Map()).values()]).toEqual(['T4:0']);
  expect(searchPaths('t12 dn')).toEqual(['T12:0/DN', 'T12:1/DN']);
  expect(searchPaths('acc [1]')).toEqual(['T4:1.ACC', 'T12:1.ACC']);
});
