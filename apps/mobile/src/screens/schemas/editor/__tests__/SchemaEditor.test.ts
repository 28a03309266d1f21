import { createHallNetwork } from '@ferrule/dev/testing/createHallNetwork';
import { openTestProject } from '@ferrule/dev/testing/createTestRuntime';
import { generateSchema } from '@ferrule/dev/testing/generateSchema';

import { addBlock } from '../../../../domain/schema/edits/addItems';
import { moveItems } from '../../../../domain/schema/edits/arrangeItems';
import { deleteItems, renameSchema } from '../../../../domain/schema/edits/updateItems';
import { routeSchema } from '../../../../domain/schema/routing/Router';
import { MAX_BLOCK_COUNT, type NetworkSchema } from '../../../../domain/schema/types';
import { SchemaEditor } from '../SchemaEditor';

function openEditor(schema: NetworkSchema) {
  const quickLinks = [{ id: 'link', targetType: 'schema' as const, targetId: schema.id, label: schema.name }];
  const { store } = openTestProject({ collections: { schemas: [schema], quickLinks } });
  const limitMessages: string[] = [];
  const editor = new SchemaEditor(store, store.getState().schemas[0]!, (message) =>
    limitMessages.push(message),
  );
  editor.startEditing();
  return { store, editor, limitMessages };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a drag is one change entry, and ends with the routes of a reopened schema', () => {
  const { store, editor } = openEditor(generateSchema({ blockCount: 30, linkCount: 60, gap: 64 }));
  const moveBlock = (offset: number) =>
    moveItems(editor.getState().schema, ['block-8'], { x: offset, y: offset });
  for (const offset of [16, 160, 320, 32]) editor.showPreview(moveBlock(offset)?.schema);
  editor.applyEdit(() => moveBlock(32));
  jest.advanceTimersByTime(100);
  expect(store.getState().changeEntries).toMatchObject([
    { targetType: 'schema', targetId: 'generated', itemId: 'block-8' },
  ]);
  expect(editor.routing.state.getState().routes).toEqual(routeSchema(store.getState().schemas[0]!));
});

test('a cancelled drag restores the routes and saves nothing', () => {
  const { store, editor } = openEditor(createHallNetwork());
  jest.runOnlyPendingTimers();
  const { routes } = editor.routing.state.getState();
  expect(routes.size).toBe(3);
  editor.showPreview(moveItems(editor.getState().schema, ['switch'], { x: 0, y: 640 })?.schema);
  editor.cancelPreview();
  jest.advanceTimersByTime(100);
  expect(editor.routing.state.getState().routes).toEqual(routes);
  expect(store.getState().changeEntries).toEqual([]);
});

test('undo and redo are saved and logged, and keep the quick link label current', () => {
  const { store, editor } = openEditor(createHallNetwork());
  editor.selectItems(['cabinet']);
  editor.applyEdit((schema) => deleteItems(schema, ['cabinet']));
  expect(editor.getState().selectedIds).toEqual([]);
  editor.applyEdit((schema) => renameSchema(schema, 'Hall 2'));
  expect(store.getState().quickLinks).toMatchObject([{ label: 'Hall 2' }]);
  editor.undoEdit();
  editor.undoEdit();
  editor.undoEdit();
  expect(store.getState()).toMatchObject({
    schemas: [createHallNetwork()],
    quickLinks: [{ label: 'Hall network' }],
  });
  editor.redoEdit();
  expect(store.getState().changeEntries.map(({ text }) => text)).toEqual([
    'Deleted Cabinet 2',
    'Schema name: Hall network → Hall 2',
    'Undone: Schema name: Hall network → Hall 2',
    'Undone: Deleted Cabinet 2',
    'Redone: Deleted Cabinet 2',
  ]);
});

test('an edit from another screen ends the undo history, and a deleted schema accepts no edit', () => {
  const { store, editor } = openEditor(createHallNetwork());
  editor.applyEdit((schema) => deleteItems(schema, ['plc']));
  store.commitTransaction({ schemas: { put: [createHallNetwork({ name: 'Imported' })] } });
  editor.undoEdit();
  expect(editor.getState().schema.name).toBe('Imported');
  store.commitTransaction({ schemas: { remove: ['hall'] } });
  editor.applyEdit((schema) => renameSchema(schema, 'Hall 2'));
  expect(store.getState().schemas).toEqual([]);
});

test('a block beyond the limit is refused with a message', () => {
  const { store, editor, limitMessages } = openEditor(
    generateSchema({ blockCount: MAX_BLOCK_COUNT, linkCount: 0 }),
  );
  editor.insertItems((schema, context) => addBlock(schema, context, { type: 'plc' }, { x: -999, y: -999 }));
  expect(limitMessages).toEqual([expect.stringContaining('at most 2,000 blocks and 5,000 links')]);
  expect(store.getState().schemas[0]?.blocks).toHaveLength(MAX_BLOCK_COUNT);
});
