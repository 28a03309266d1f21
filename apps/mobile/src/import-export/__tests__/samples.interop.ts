import { runCommand as renderReportFile } from '@ferrule/dev/cli/commands/render-report';
import { previewImportFile } from '@ferrule/dev/cli/previewImportFile';
import { resolveInteropPath } from '@ferrule/dev/testing/interopDirectory';

import { IO_KINDS } from '../../domain/io/types';

async function previewSample(type: 'io' | 'faults', fileName: string, ...columnOptions: string[]) {
  const options = columnOptions.flatMap((option) => ['--column', option]);
  const { preview } = await previewImportFile([
    '--type',
    type,
    ...options,
    resolveInteropPath('import/samples', fileName),
  ]);
  const rows =
    preview.plan.type === 'schema'
      ? []
      : preview.plan.rows.map(({ location, fields }) => ({ ...location, ...fields }));
  return {
    ...preview,
    rows,
    kindCounts: IO_KINDS.map((kind) => rows.filter((row) => row.kind === kind).length),
    listedRowCount: rows.length + preview.errors.length + preview.skippedRows.length,
  };
}

it.each([
  [
    'studio5000-tags-mashing.csv',
    [272, 144, 48, 12],
    { tag: 'TCV_2005_CurrentPV', description: expect.stringContaining('32°-212°F') },
  ],
  ['studio5000-tags-aliases.csv', [42, 24, 0, 0], { address: 'MCC_IO:9:O.Pt00Data', kind: 'DO' }],
  ['mash-water-program.l5x', [0, 0, 2, 1], { tag: 'TCV_2005_Current_CVout', kind: 'AO' }],
  ['test-controller.l5x', [1, 0, 0, 0], { address: 'RackIO:3:I.DATA.0', description: 'IO Description' }],
  ['io-checklist-forming-line.xlsx', [227, 106, 4, 5], { rowNumber: 3, address: 'MCC1_IO:1:I.0' }],
  ['io-list-cover-sheet.xlsx', [16, 32, 40, 8], { rowNumber: 215, terminal: 'N02:06:DOTB:63' }],
  ['io-list-with-limits.csv', [27, 7, 5, 0], { rowNumber: 2, tag: 'LT101' }],
])('reads the DI, DO, AI and AO points of %s', async (fileName, expectedCounts, expectedRow) => {
  const { rows, kindCounts } = await previewSample('io', fileName);
  expect(kindCounts).toEqual(expectedCounts);
  expect(rows).toContainEqual(expect.objectContaining(expectedRow));
});

it('lists all 630 rows of the checklist and warns of its shared address', async () => {
  const { listedRowCount, warnings } = await previewSample('io', 'io-checklist-forming-line.xlsx');
  expect(listedRowCount).toBe(630);
  expect(warnings.map(({ rowNumber }) => rowNumber)).toEqual(expect.arrayContaining([310, 504]));
});

it('keeps the descriptions of a tag export without points', async () => {
  const { rows, errors, tagDescriptions } = await previewSample('io', 'studio5000-tags-semicolon.csv');
  expect([rows, errors]).toEqual([[], []]);
  expect(tagDescriptions).not.toEqual([]);
});

it('reads the Lithuanian XLS after manual mapping', async () => {
  await expect(previewSample('io', 'io-list-lithuanian.xls')).rejects.toThrow('“Tag” is missing');
  const columns = [
    'tag=Funkcinis tekstas',
    'rack=Spinta',
    'slot=Modulis',
    'channel=Kanalas',
    'terminal=Gnybtas',
  ];
  const { rows, listedRowCount } = await previewSample('io', 'io-list-lithuanian.xls', ...columns);
  expect(listedRowCount).toBe(1754);
  expect(rows).toContainEqual(
    expect.objectContaining({ rowNumber: 11, terminal: 'B2', tag: expect.stringContaining('temperatūra') }),
  );
});

it('reads the German terminal plan after manual mapping', async () => {
  const fileName = 'terminal-plan-german-rewinder.csv';
  expect((await previewSample('io', fileName, 'tag=Klemme')).rows).toHaveLength(87);
  expect((await previewSample('io', fileName, 'tag=Klemme', 'address=Ziel intern')).kindCounts).toEqual([
    23, 11, 0, 0,
  ]);
});

it.each([
  ['factorytalk-me-alarms.xml', 12, { tagPath: 'ALARM_0.2', text: 'Falha de segurança', trigger: 1 }],
  ['logix-alarms-valves.xml', 12, { tagPath: 'PNEU2_H110_QM9041_ALM_DINT.5', severity: 'fault' }],
  ['fault-statistics-german-utf16.csv', 26, { rowNumber: 27, tagPath: '=MS03', text: 'Sammelstörung' }],
  ['test-controller.l5x', 1, { kind: 'digital' }],
  ['io-list-with-limits.csv', 59, { tagPath: 'LT101', hh: 4, h: 3.5, l: 0.8, ll: 0.5 }],
])('reads the faults of %s', async (fileName, expectedCount, expectedRow) => {
  const { rows } = await previewSample('faults', fileName);
  expect(rows).toHaveLength(expectedCount);
  expect(rows).toContainEqual(expect.objectContaining(expectedRow));
  expect(rows.filter(({ kind }) => kind === 'analog')).toHaveLength('hh' in expectedRow ? 9 : 0);
});

it.each(['io', 'faults'])('renders the %s report of a sample', async (type) => {
  expect(
    await renderReportFile(['--type', type, resolveInteropPath('import/samples/io-list-with-limits.csv')]),
  ).toContain('LT101');
});
