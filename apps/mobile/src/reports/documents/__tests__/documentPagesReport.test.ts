import { buildDocumentPagesReport } from '../documentPagesReport';
import { renderReport } from '../../renderReport';

async function renderSheets(page: { imageFile?: string; notes: string }) {
  const content = buildDocumentPagesReport({
    title: 'Logic pages',
    pages: [{ id: 'page-1', name: 'Infeed', pageNumber: 3, ...page }],
    imageDataUris: new Map([['a.jpg', 'data:image/jpeg;base64,AAAA']]),
  });
  const html = await renderReport({ ...content, projectName: 'Line 3', createdAtMs: 0 });
  return html.split('<section class="page">').slice(1);
}

test('short notes share the sheet of their image, as text', async () => {
  expect(await renderSheets({ imageFile: 'a.jpg', notes: 'Level <b> 80' })).toEqual([
    expect.stringMatching(/3\. Infeed.*<img .*Level &lt;b&gt; 80/),
  ]);
});

test('long notes follow in full on further sheets', async () => {
  const notes = Array.from({ length: 60 }, (_, index) => `Rung ${index}`).join('\n');
  const sheets = await renderSheets({ imageFile: 'a.jpg', notes });
  expect(sheets).toHaveLength(3);
  expect(
    sheets
      .slice(1)
      .join('')
      .match(/Rung \d+/g),
  ).toEqual(notes.split('\n'));
});

test('a missing image file is named', async () => {
  expect(await renderSheets({ imageFile: 'b.jpg', notes: '' })).toEqual([
    expect.stringContaining('The image file is missing.'),
  ]);
});
