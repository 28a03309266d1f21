import { openTestProject } from '@ferrule/dev/testing/createTestRuntime';
import * as fc from 'fast-check';

import { hasTarget } from '../../changes/changeTargets';
import { nameSchema } from '../../project/types';
import {
  createDatasheetTransaction,
  getDatasheetSection,
  listSuggestedLabels,
  type DatasheetEdit,
} from '../datasheet';
import { createPageTransaction, createPdfPageName, type PageEdit } from '../pageEdits';

const PAGES = [...'ABCDE'].map((name) => ({ id: name, name, notes: '' }));

function applyPageEdits(edits: PageEdit[]) {
  const { store } = openTestProject();
  for (const edit of [{ type: 'add', pages: PAGES, sourceName: 'plan.pdf' } as const, ...edits]) {
    const transaction = createPageTransaction(store.context, 'plan', store.getState().planPages, edit);
    if (transaction) store.commitTransaction(transaction);
  }
  return store.getState();
}

test('each page edit logs one entry, and an edit without effect logs none', () => {
  const state = applyPageEdits([
    { type: 'rename', pageId: 'A', name: 'Supply' },
    { type: 'rename', pageId: 'A', name: 'Supply' },
    { type: 'setNotes', pageId: 'A', notes: '-F1 is 16 A\n' },
    { type: 'setNotes', pageId: 'A', notes: ' -F1 is 16 A' },
    { type: 'setImage', pageId: 'A', imageFile: 'a.jpg' },
    { type: 'setImage', pageId: 'A', imageFile: 'b.jpg' },
    { type: 'move', pageId: 'A', toIndex: 2 },
    { type: 'delete', pageId: 'B' },
    { type: 'setNotes', pageId: 'B', notes: 'Committed as the deleted page unmounts' },
  ]);
  expect(state.changeEntries.map((entry) => [entry.text, hasTarget(state, entry)])).toEqual([
    ['Added 5 pages from plan.pdf', true],
    ['Supply · Name: A → Supply', true],
    ['Supply · Notes: (empty) → -F1 is 16 A', true],
    ['Supply · Image added', true],
    ['Supply · Image replaced', true],
    ['Supply · Position: 1 → 3', true],
    ['Deleted page B', false],
  ]);
  expect(state.planPages.map(({ id }) => id)).toEqual([...'CADE']);
});

test('a move puts the page at toIndex and keeps the order of the others', () => {
  fc.assert(
    fc.property(fc.constantFrom(...PAGES), fc.nat(4), (page, toIndex) => {
      const { planPages } = applyPageEdits([{ type: 'move', pageId: page.id, toIndex }]);
      expect(planPages[toIndex]).toBe(page);
      expect(planPages.filter((other) => other !== page)).toEqual(PAGES.filter((other) => other !== page));
    }),
  );
});

test('a page from a PDF always gets a valid name', () => {
  expect(createPdfPageName('Cabinet 2.PDF', 6, 60)).toBe('Cabinet 2 p. 7');
  expect(createPdfPageName('.pdf', 0, 1)).toBe('PDF');
  expect(nameSchema.parse(createPdfPageName(`${'x'.repeat(200)}.pdf`, 99, 100))).toMatch(/x p\. 100$/);
});

test('each datasheet edit logs its old and new value, and an edit without effect logs nothing', () => {
  const { store } = openTestProject();
  const row = { id: 'row-1', label: 'Voltage', value: '230 V' };
  const editedRow = { ...row, label: 'Rated voltage', value: '400 V' };
  const edits: DatasheetEdit[] = [
    { type: 'putRow', row },
    { type: 'putRow', row },
    { type: 'putRow', row: editedRow },
    { type: 'addImage', imageFile: 'a.jpg' },
    { type: 'deleteRow', row: editedRow },
  ];
  for (const edit of edits) {
    const section = getDatasheetSection(store.getState().datasheetSections, 'supply');
    const transaction = createDatasheetTransaction(store.context, section, edit);
    if (transaction) store.commitTransaction(transaction);
  }
  const state = store.getState();
  expect(state.changeEntries.map((entry) => [entry.text, hasTarget(state, entry)])).toEqual([
    ['Supply · Added Voltage: 230 V', false],
    ['Supply · Label: Voltage → Rated voltage · Rated voltage: 230 V → 400 V', false],
    ['Supply · Image added', true],
    ['Supply · Deleted Rated voltage: 400 V', false],
  ]);
  expect(state.datasheetSections).toEqual([{ id: 'supply', rows: [], imageFiles: ['a.jpg'] }]);
});

test('a label in use is no longer suggested, in any letter case', () => {
  const labels = listSuggestedLabels({
    id: 'supply',
    rows: [{ id: 'row-1', label: 'FREQUENCY', value: '' }],
    imageFiles: [],
  });
  expect(labels).toContain('Rated voltage');
  expect(labels).not.toContain('Frequency');
});
