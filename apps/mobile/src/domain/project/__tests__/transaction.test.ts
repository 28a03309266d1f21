import * as fc from 'fast-check';

import { applyCollectionEdits } from '../transaction';

const idArbitrary = fc.constantFrom(...'abcdef');
const recordArbitrary = fc.record({ id: idArbitrary, revision: fc.nat() });
const editArbitrary = fc.record({
  put: fc.array(recordArbitrary, { maxLength: 3 }),
  remove: fc.array(idArbitrary, { maxLength: 2 }),
});

test('applyCollectionEdits equals the same edits of an insertion-ordered Map', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(recordArbitrary, { selector: ({ id }) => id }),
      fc.array(editArbitrary),
      (records, edits) => {
        const expectedById = new Map(records.map((record) => [record.id, record]));
        for (const { put, remove } of edits) {
          for (const id of remove) expectedById.delete(id);
          for (const record of put) expectedById.set(record.id, record);
        }
        expect(applyCollectionEdits(records, edits)).toEqual([...expectedById.values()]);
      },
    ),
  );
});
