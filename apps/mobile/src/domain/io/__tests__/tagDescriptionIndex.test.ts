import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';

import { searchTags } from '../../tags/searchTags';
import { selectDescriptionIndex } from '../tagDescriptionIndex';

test('describes a path by each of its I/O points, or else by its imported description', () => {
  const index = selectDescriptionIndex({
    tagDescriptions: ['Door', 'Level'].map((path) => ({
      id: path.toLowerCase(),
      path,
      description: 'Imported',
    })),
    ioPoints: [
      createIoPoint(1, { tag: 'B1', address: 'In.1', description: 'Gate', terminal: 'X1:1' }),
      createIoPoint(2, { tag: 'B2', address: 'IN.1', description: '', terminal: '' }),
      createIoPoint(3, { tag: 'Door', address: '%I0.0', description: '', terminal: 'X1:3' }),
      createIoPoint(4, { tag: '=A1-B4', address: '' }),
    ],
  });
  expect([...index].map(([id, { description }]) => [id, description])).toEqual([
    ['door', 'Imported · X1:3'],
    ['level', 'Imported'],
    ['in.1', 'B1 · Gate · X1:1 · B2'],
  ]);
});

test('keeps its identity across a status change, and follows a terminal change', () => {
  const point = createIoPoint(1);
  const sources = { tagDescriptions: [], ioPoints: [point] };
  const index = selectDescriptionIndex(sources);
  expect(selectDescriptionIndex({ ...sources, ioPoints: [{ ...point, status: 'checked' }] })).toBe(index);
  const editedIndex = selectDescriptionIndex({ ...sources, ioPoints: [{ ...point, terminal: 'X9:9' }] });
  expect(searchTags([], editedIndex, 'x9:9').describedPaths).toEqual([point.address]);
});

test('a search ranks the exact device tag before longer ones that exceed the result limit', () => {
  const ioPoints = Array.from({ length: 200 }, (_, index) =>
    createIoPoint(index, { tag: `B${200 - index}`, address: `Inputs[${200 - index}]` }),
  );
  const index = selectDescriptionIndex({ tagDescriptions: [], ioPoints });
  expect(searchTags([], index, 'b1').describedPaths[0]).toBe('Inputs[1]');
});
