import { createHallNetwork } from '@ferrule/dev/testing/createHallNetwork';

import type { ChangeEntry } from '../../../domain/changes/types';
import { moveItems } from '../../../domain/schema/edits/arrangeItems';
import { renameZone, updateBlock, updateLink } from '../../../domain/schema/edits/updateItems';
import type { NetworkSchema } from '../../../domain/schema/types';
import { renderReport } from '../../renderReport';
import { buildSchemaReport } from '../schemaReport';

async function renderSchema(schema: NetworkSchema, changeEntries: ChangeEntry[] = []): Promise<string> {
  return renderReport({
    ...(await buildSchemaReport({ schema, changeEntries })),
    projectName: 'Line 3',
    createdAtMs: 0,
  });
}

test('names and labels stay text in the drawing', async () => {
  const text = '<script>"&';
  let schema = updateBlock(createHallNetwork({ name: text }), 'plc', { name: text, location: text })!.schema;
  schema = renameZone(updateLink(schema, 'drop', { label: text })!.schema, 'cabinet', text)!.schema;
  const html = await renderSchema(schema);
  expect(html).not.toContain('<script');
  expect(html.match(/&lt;script&gt;&quot;&amp;<\/text>/g)).toHaveLength(5);
});

test('the change log has the entries of this schema only', async () => {
  const entries = ['hall', 'other'].map((id): ChangeEntry => ({
    id,
    targetType: 'schema',
    targetId: id,
    text: `Edit of ${id}`,
    at: '2020-01-01T12:00:00.000Z',
  }));
  const html = await renderSchema(createHallNetwork(), entries);
  expect(html).toContain('Edit of hall');
  expect(html).not.toContain('Edit of other');
});

test('an empty schema prints its empty tables', async () => {
  expect(await renderSchema(createHallNetwork({ blocks: [], links: [], zones: [] }))).toContain(
    'No devices.',
  );
});

test('a link to a distant block prints only the tiles with its ends and its bend', async () => {
  const { schema } = moveItems(createHallNetwork(), ['drive'], { x: 1e7, y: 1e7 })!;
  const { sections } = await buildSchemaReport({ schema, changeEntries: [] });
  expect(sections.filter(({ title }) => title.startsWith('Drawing, sheet'))).toHaveLength(3);
});
