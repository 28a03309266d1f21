import fc from 'fast-check';

import { TaskCancelledError } from '../../domain/common/task';
import { CONTENT_HEIGHT, HEADING_HEIGHT, LINE_HEIGHT } from '../layout/metrics';
import { renderReport } from '../renderReport';
import type { Report, ReportBlock, ReportSection } from '../types';

function createReport(sections: ReportSection[], text = 'Report'): Report {
  return { title: text, projectName: text, createdAtMs: 0, sections };
}

async function renderPages(sections: ReportSection[]): Promise<string[]> {
  return (await renderReport(createReport(sections))).split('<section class="page">').slice(1);
}

function createLines(lineCount: number, text = 'line'): string {
  return Array<string>(lineCount).fill(text).join('\n');
}

function createTable(lineCounts: readonly number[]): ReportBlock {
  const rows = lineCounts.map((lineCount, index) => [createLines(lineCount, `[${index}]`)]);
  return { type: 'table', columns: [{ header: 'Header', weight: 1 }], rows, emptyText: 'Empty' };
}

function createImages(captionLineCounts: readonly number[], columnCount: number): ReportBlock {
  const images = captionLineCounts.map((lineCount) => ({
    dataUri: 'data:,',
    caption: createLines(lineCount, 'caption'),
  }));
  return { type: 'images', images, columnCount };
}

function countMatches(text: string, substring: string): number {
  return text.split(substring).length - 1;
}

function measurePageHeight(page: string): number {
  const explicitHeights = [...page.matchAll(/<(?:div|svg)[^>]* style="height:([\d.]+)pt"/g)];
  return (
    explicitHeights.reduce((sum, [, height]) => sum + Number(height), 0) +
    countMatches(page, '<h2>') * HEADING_HEIGHT +
    countMatches(page, '<p class="line">') * LINE_HEIGHT
  );
}

const lineCountArbitrary = fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 120 }));
const blockArbitrary = fc.oneof<fc.Arbitrary<ReportBlock>[]>(
  fc.array(lineCountArbitrary).map(createTable),
  lineCountArbitrary.map((lineCount) => ({ type: 'paragraph', text: createLines(lineCount) })),
  fc
    .tuple(fc.array(lineCountArbitrary, { maxLength: 5 }), fc.integer({ min: 1, max: 4 }))
    .map((args) => createImages(...args)),
  fc.integer({ min: 1, max: 10 }).map((tenths) => ({
    type: 'drawing',
    svg: '',
    viewBox: { x: 0, y: 0, w: 1, h: 1 },
    heightFraction: tenths / 10,
  })),
  fc.constant<ReportBlock>({ type: 'statistics', items: [{ label: 'Total', value: '1' }] }),
  fc.constant<ReportBlock>({ type: 'signatures', statement: '4 points', roles: ['Checked by'] }),
);

test('every page fits, starts with a heading, ends with content and has its number', async () => {
  const sectionArbitrary = fc.record({
    title: fc.constant('Section'),
    startsNewPage: fc.boolean(),
    blocks: fc.array(blockArbitrary, { maxLength: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(sectionArbitrary, { maxLength: 4 }), async (sections) => {
      const pages = await renderPages([
        ...sections,
        { title: 'Last', startsNewPage: true, blocks: [createTable([1])] },
      ]);
      pages.forEach((page, index) => {
        expect(measurePageHeight(page)).toBeLessThanOrEqual(CONTENT_HEIGHT);
        expect(page).toContain('<main><h2>');
        expect(page).not.toMatch(/(<\/h2>|Header<\/p><\/div>)<\/main>|height:-/);
        expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
      });
    }),
  );
});

test('a table repeats its header on each page, and keeps each row whole and in order', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: 1, max: 38 }), { minLength: 1, maxLength: 30 }),
      async (lineCounts) => {
        const pages = await renderPages([{ title: 'Section', blocks: [createTable(lineCounts)] }]);
        expect(pages.map((page) => countMatches(page, '>Header<'))).toEqual(pages.map(() => 1));
        const cells = pages.flatMap((page) => page.match(/(?<=>)\[[^<]+/g) ?? []);
        expect(cells).toEqual(lineCounts.map((lineCount, index) => createLines(lineCount, `[${index}]`)));
      },
    ),
  );
});

test('a row or caption that is taller than a page continues without losing a line', async () => {
  const pages = await renderPages([
    { title: 'Section', blocks: [createTable([100]), createImages([100], 2)] },
  ]);
  expect(countMatches(pages.join(''), '[0]')).toBe(100);
  expect(countMatches(pages.join(''), 'caption')).toBe(100);
  expect(pages[1]).toContain('(continued)');
});

test('a heading or figure that is too wide gets a smaller font', async () => {
  const items = ['1', '2', '3', '1769-L33ER/A CompactLogix 5370'].map((value) => ({ label: 'Label', value }));
  const [page = ''] = await renderPages([
    { title: '液'.repeat(80), blocks: [{ type: 'statistics', items }] },
  ]);
  expect(page.match(/font-size:[\d.]+pt/g)).toEqual(['font-size:7.14pt', 'font-size:9.05pt']);
});

test('text cannot add markup in any position', async () => {
  const listMarkupTokens = async (text: string) => {
    const blocks: ReportBlock[] = [
      {
        type: 'table',
        columns: [{ header: text, weight: 1 }],
        rows: [[text], [{ text, tone: 'error' }]],
        emptyText: '',
      },
      { type: 'table', columns: [], rows: [], emptyText: text },
      { type: 'paragraph', text },
      { type: 'statistics', items: [{ label: text, value: text }] },
      { type: 'images', images: [{ dataUri: text, caption: text }], columnCount: 1 },
      { type: 'signatures', statement: text, roles: [text] },
    ];
    const html = await renderReport(createReport([{ title: text, blocks }], text));
    return html.match(/<\/?\w*|[>"]|&(?!(?:amp|lt|gt|quot|#39);)/g);
  };
  const expectedTokens = await listMarkupTokens('text');
  const unit = fc.constantFrom('<', '>', '"', "'", '&', '</p>', '<b>', '<!--', ' ', 'a');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, minLength: 1 }), async (text) => {
      expect(await listMarkupTokens(text)).toEqual(expectedTokens);
    }),
  );
});

test('reports progress and stops when the task is cancelled', async () => {
  const reportProgress = jest.fn(async (fraction: number) => {
    if (fraction >= 0.5) throw new TaskCancelledError();
  });
  const report = createReport([{ title: 'Section', blocks: [createTable(Array<number>(200).fill(1))] }]);
  await expect(renderReport(report, { reportProgress })).rejects.toThrow(TaskCancelledError);
  expect(reportProgress.mock.calls).toEqual([[0.25], [0.5]]);
});
