import { DINT, INT, REAL, TIMER } from '../../../controller/simulator/dataTypes';
import { createSearchIndex, searchTags } from '../searchTags';
import { createRootNode, flattenTagTree, type MembersByPath } from '../tagTree';
import type { TagInfo } from '../types';

function createTag(path: string, fields: Partial<TagInfo> = {}): TagInfo {
  return { path, name: path, type: DINT.type, dimensions: [], isReadOnly: false, ...fields };
}

/** Expands the last row `depth` times, and returns the children of the last expanded row. */
function expandLastRows(tag: TagInfo, depth: number, membersByPath: MembersByPath = new Map()) {
  const expandedKeys = new Set<string>();
  const listRows = () => flattenTagTree([createRootNode(tag)], expandedKeys, membersByPath);
  for (let level = 0; level < depth; level += 1) expandedKeys.add(listRows().at(-1)?.key ?? '');
  return listRows().filter((row) => row.depth === depth);
}

test('the last index of an array varies fastest, from its start index', () => {
  const rows = expandLastRows(
    createTag('A', { type: REAL.type, dimensions: [2, 2], startIndices: [1, 0] }),
    1,
  );
  expect(rows.map(({ path }) => path)).toEqual(['A[1,0]', 'A[1,1]', 'A[2,0]', 'A[2,1]']);
});

test('a large array expands through index ranges', () => {
  const tag = createTag('A', { dimensions: [10_050] });
  expect(expandLastRows(tag, 1).map(({ name }) => name)).toEqual(['[0] … [9999]', '[10000] … [10049]']);
  expect(expandLastRows(tag, 2).at(-1)?.path).toBe('A[10049]');
  expect(expandLastRows(tag, 3).at(-1)?.path).toBe('A[10049].31');
});

test('a data file uses its own notation for elements and bits', () => {
  const tag = createTag('N7', { type: INT.type, dimensions: [3], notation: 'dataFile' });
  expect(expandLastRows(tag, 2).at(-1)?.path).toBe('N7:2/15');
});

test('the members of a read-only structure are read-only', () => {
  const tag = createTag('T', { type: TIMER.type, isReadOnly: true });
  expect(expandLastRows(tag, 1, new Map([['T', [createTag('T.PRE')]]]))).toMatchObject([
    { path: 'T.PRE', isReadOnly: true },
  ]);
});

test.each([
  ['tank', ['Tank_Level'], 'tank', []],
  ['TANK_LEVEL', ['Tank_Level'], undefined, []],
  ['syrup level', ['Tank_Level'], undefined, ['Local:1:I.Data.3']],
  [' Motor[3].Speed ', [], 'Motor[3].Speed', []],
  ['Motor[', ['Motor'], undefined, []],
  ['Motor[3].', [], 'Motor[3]', []],
])('searchTags(%j)', (query, expectedPaths, typedPath, describedPaths) => {
  const descriptions = ['Tank_Level', 'Local:1:I.Data.3'].map((path) => ({
    id: path.toLowerCase(),
    path,
    description: 'Syrup level',
  }));
  const index = createSearchIndex([createTag('Motor'), createTag('Tank_Level')]);
  const { nodes, ...result } = searchTags(
    index,
    new Map(descriptions.map((entry) => [entry.id, entry])),
    query,
  );
  expect(nodes.map(({ path }) => path)).toEqual(expectedPaths);
  expect(result).toEqual({ typedPath, describedPaths });
});
