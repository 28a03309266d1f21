import { createWorkbook } from '@ferrule/dev/testing/createWorkbook';
import { previewFile } from '@ferrule/dev/testing/previewFile';
import fc from 'fast-check';
import { zipSync } from 'fflate';

import { NULL_TASK_MONITOR, TaskCancelledError } from '../../domain/common/task';
import { formatCsvRow } from '../../domain/common/csv';
import { LIST_TYPES } from '../listTypes';
import { parseCsvRows } from '../read/readCsv';
import { readImportFile } from '../read/readImportFile';

describe('limits', () => {
  it.each([
    ['Tag,Kind\n', 20e6, 'a CSV file is 20 MB'],
    ['PK\x03\x04', 5e6, 'a workbook is 5 MB'],
    ['<?xml version="1.0"?><RSLogix5000Content>', 64e6, 'an XML file is 64 MB'],
  ])(
    'refuses an oversized file that starts with %j without reading it all',
    async (prefix, maxByteSize, message) => {
      const readBytes = jest.fn((_length?: number) => Uint8Array.from(Buffer.from(prefix)));
      await expect(
        readImportFile({ name: 'list', byteSize: maxByteSize + 1, readBytes }, NULL_TASK_MONITOR),
      ).rejects.toThrow(message);
      expect(readBytes.mock.calls).toEqual([[4096]]);
    },
  );

  it('refuses a workbook by its unpacked size', async () => {
    const archive = zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(50e6 + 1) }, { level: 1 });
    await expect(previewFile('io', archive)).rejects.toThrow('an unpacked workbook is 50 MB');
  });

  it('accepts 50,000 rows and refuses one more', async () => {
    const list = `Tag\n${Array.from({ length: 50_000 }, (_, index) => `T${index}\n`).join('')}`;
    expect((await previewFile('io', list)).plan.rows).toHaveLength(50_000);
    await expect(previewFile('io', `${list}Last`)).rejects.toThrow('50,000 rows');
  });
});

describe('wrong files', () => {
  it.each([
    ['an empty file', '', 'is empty'],
    ['blank lines', '\n;;;\n', 'is empty'],
    ['a PDF', '%PDF-1.7\nName', 'not a list'],
    ['a PNG', Buffer.from('89504e470d0a1a0a0000000d4948445200000001', 'hex'), 'not a list'],
    ['JSON', '[{"tag": "A"}]', 'not a list'],
    ['another XML format', '<svg/>', 'XML file (svg)'],
    ['truncated XML', '<AlarmCollection>\n<Alarm Name="A">', 'damaged in line 2'],
    ['another ZIP archive', zipSync({ 'word/document.xml': new Uint8Array(9) }), 'not a workbook'],
    ['a project backup', zipSync({ 'ferrule-backup.json': new Uint8Array(9) }), 'Projects screen'],
    ['a truncated workbook', createWorkbook({ List: [['Tag'], ['A']] }).subarray(0, 3000), 'damaged'],
    ['an unclosed quotation mark', 'Tag,Note\nA,"open\nB,x\n', 'Row 2 opens a quotation mark'],
  ])('names the cause for %s', async (_, content, message) => {
    await expect(previewFile('io', content)).rejects.toThrow(message);
  });

  it('answers arbitrary content with a preview or a plain Error', () => {
    const tokens = fc.constantFrom(
      ...'Tag Text Name From To X H Ports [Links] DI 1,5 -1 = " , ; \t \n \n é'.split(' '),
    );
    const content = fc.oneof(fc.uint8Array({ maxLength: 200 }), fc.string({ unit: tokens, size: 'medium' }));
    return fc.assert(
      fc.asyncProperty(fc.constantFrom(...LIST_TYPES), content, async (type, input) => {
        const outcome = await previewFile(type, input).then(
          ({ plan }) => plan.type,
          (error: Error) => error.name,
        );
        expect([type, 'Error']).toContain(outcome);
      }),
      { numRuns: 300 },
    );
  });
});

it('reads no block from the Markdown fence around a list', async () => {
  const { plan } = await previewFile('schema', '```csv\nName,Type\nS1,switch\n```');
  expect(plan.blocks.map(({ fields }) => fields.name)).toEqual(['S1']);
});

describe('chunked reading', () => {
  it('keeps records intact across chunk boundaries', () => {
    const fragment = fc.string({ unit: fc.constantFrom('a', '"', ',', '\n', ' '), minLength: 1 });
    const cell = fc
      .tuple(fragment, fc.constantFrom(1, 300, 3000))
      .map(([text, count]) => `x${text.repeat(count)}x`);
    return fc.assert(
      fc.asyncProperty(fc.array(fc.array(cell, { minLength: 1, maxLength: 3 })), async (rows) => {
        const parsedRows: string[][] = [];
        const text = rows.map(formatCsvRow).join('').replaceAll('\r', '');
        await parseCsvRows(
          text,
          ',',
          NULL_TASK_MONITOR,
          ({ rowNumber, cells }) => (parsedRows[rowNumber - 1] = cells),
        );
        expect(parsedRows).toEqual(rows);
      }),
      { numRuns: 40 },
    );
  });

  it.each([
    ['CSV', `Tag,Text\n${'A,Fault\n'.repeat(20_000)}`],
    ['XML', `<AlarmCollection>${'<Alarm Name="A"/>'.repeat(20_000)}</AlarmCollection>`],
  ])('can be cancelled in the middle of a %s file', async (_, content) => {
    const reportProgress = (fraction: number) =>
      fraction > 0 && fraction < 1 ? Promise.reject(new TaskCancelledError()) : Promise.resolve();
    await expect(previewFile('faults', content, {}, { reportProgress })).rejects.toThrow(TaskCancelledError);
  });
});
