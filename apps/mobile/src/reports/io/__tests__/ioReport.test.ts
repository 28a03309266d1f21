import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';

import type { ChangeEntry } from '../../../domain/changes/types';
import { buildIoReport } from '../ioReport';
import type { ReportContent } from '../../types';

const AT = '2027-01-04T08:00:00.000Z';
const POINTS = [
  createIoPoint(10, {
    plantCode: 'A10',
    status: 'checked',
    check: { at: AT, checker: 'Checker 1', source: 'simulator', observedValues: 'off → on' },
  }),
  createIoPoint(2, { plantCode: 'A2', status: 'problem', note: 'No signal' }),
  createIoPoint(3, { plantCode: 'A2' }),
];
const CHANGE_ENTRIES: ChangeEntry[] = [
  { id: '1', at: AT, targetType: 'io', text: 'Imported' },
  { id: '2', at: AT, targetType: 'io', targetId: 'point-2', text: 'Listed point' },
  { id: '3', at: AT, targetType: 'io', targetId: 'point-99', text: 'Other point' },
  { id: '4', at: AT, targetType: 'schema', text: 'Schema' },
];

function getRows(report: ReportContent, title: string): string[][] {
  const block = report.sections.find((section) => section.title === title)?.blocks[0];
  if (block?.type !== 'table') throw new Error(`Section "${title}" does not start with a table`);
  return block.rows.map((row) => row.map((cell) => (typeof cell === 'string' ? cell : cell.text)));
}

test('breaks the statuses down per plant code, in natural order', () => {
  expect(getRows(buildIoReport({ points: POINTS, changeEntries: [] }), 'Per plant code')).toEqual([
    ['A2', '2', '0', '1 (50 %)', '0', '1 (50 %)'],
    ['A10', '1', '1 (100 %)', '0', '0', '0'],
  ]);
});

test('lists the points in natural order, marks simulator checks and repeats the problems', () => {
  const report = buildIoReport({ points: POINTS, changeEntries: [] });
  expect(getRows(report, 'I/O points').map((row) => [row[0], row.at(-1)])).toEqual([
    ['PE_2', ''],
    ['PE_3', ''],
    ['PE_10', 'SIMULATOR\noff → on'],
  ]);
  expect(getRows(report, 'Open problems')).toEqual([expect.arrayContaining(['PE_2', 'No signal'])]);
  expect(JSON.stringify(report.sections[0])).toContain('1 point was checked against the simulator');
});

test('a check counts as live only for the path that was observed, in any letter case', () => {
  const check = {
    at: AT,
    checker: '',
    source: 'live',
    observedValues: 'off → on',
    observedPath: 'Eye',
  } as const;
  const points = ['EYE', 'Gate'].map((address, index) =>
    createIoPoint(index, { address, status: 'checked', check }),
  );
  expect(JSON.stringify(buildIoReport({ points, changeEntries: [] }).sections[0])).toMatch(
    /Checked: 1 live.*ADDRESS CHANGED: 1 more point was/,
  );
});

test.each([
  [undefined, ['Imported', 'Listed point', 'Other point']],
  ['A2', ['Imported', 'Listed point']],
])('the change log for scope %s holds %j', (scope, expectedTexts) => {
  const report = buildIoReport({ points: POINTS, changeEntries: CHANGE_ENTRIES, scope });
  expect(getRows(report, 'Change log').map((row) => row.at(-1))).toEqual(expectedTexts);
});

test('an empty list has no undefined percentage', () => {
  expect(JSON.stringify(buildIoReport({ points: [], changeEntries: [] }))).not.toContain('NaN');
});
