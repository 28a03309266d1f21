import { MemoryFileStore } from '@ferrule/dev/services/MemoryFileStore';
import { TEST_LOG_START_MS, writeTestLog } from '@ferrule/dev/testing/writeTestLog';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';

import { NULL_TASK_MONITOR } from '../../../domain/common/task';
import { getFileName } from '../../paths';
import { exportLogArchive, exportLogFile } from '../exportTrendLog';
import { loadTrendLog } from '../loadTrendLog';
import { formatHeaderRow, formatMarkerRow, formatSampleRow, parseLogRow } from '../logFormat';
import { parseLogChunk, TrendLogFiles, type LogFileInfo } from '../TrendLogFiles';

function createLog(options: Parameters<typeof writeTestLog>[1]) {
  const files = new MemoryFileStore();
  const logFiles = new TrendLogFiles(files, 'project');
  const log = writeTestLog(logFiles, options);
  return { files, logFiles, log, firstPath: logFiles.getPath(log.logFile, 0) };
}

test('a sample row round-trips any numbers', () => {
  const valuesArbitrary = fc.array(fc.option(fc.double(), { nil: undefined }), {
    minLength: 1,
    maxLength: 8,
  });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4e12 }), valuesArbitrary, (timeMs, values) => {
      expect(parseLogRow(formatSampleRow(timeMs, values).trimEnd(), values.length)).toEqual({
        type: 'sample',
        timeMs,
        values: values.map((value) => (value === 0 ? 0 : (value ?? NaN))),
      });
    }),
  );
});

test('a sample row keeps 64-bit integers exact, and distinguishes NaN from an unreadable value', () => {
  expect(formatSampleRow(0, [2n ** 64n - 1n, -(2n ** 63n), NaN, undefined, -Infinity])).toBe(
    '1970-01-01T00:00:00.000Z,18446744073709551615,-9223372036854775808,NaN,,-Infinity\r\n',
  );
});

test('any marker text gives one row whose tag cells are empty', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'a ,;"\r\n\t=Ω\u2028') }), (text) => {
      const row = formatMarkerRow(0, 'GAP', text, 2);
      expect(Papa.parse(row, { delimiter: ',', skipEmptyLines: true }).data).toEqual([
        [expect.any(String), '', ''],
      ]);
      expect(parseLogRow(row.trimEnd(), 2)).toMatchObject({ type: 'GAP', timeMs: 0 });
    }),
  );
});

test('the header keeps tag paths as text', () => {
  expect(formatHeaderRow(['Matrix[1,2]', '=A1+S2'])).toBe('\uFEFFTimestamp,"Matrix[1,2]",\'=A1+S2\r\n');
});

test('rotation loses no row, respects the size limit and repeats the header', () => {
  fc.assert(
    fc.property(
      fc.nat(200),
      fc.integer({ min: 200, max: 2000 }),
      fc.boolean(),
      (rowCount, maxFileByteSize, isSimulated) => {
        const { files, logFiles, log } = createLog({
          fields: { tagPaths: ['Zähler'], isSimulated },
          rowCount,
          maxFileByteSize,
          getValues: (rowIndex) => [rowIndex],
        });
        const values = logFiles.listFiles(log).flatMap((file) => {
          expect(file.byteSize).toBeLessThanOrEqual(maxFileByteSize);
          expect(files.readText(file.path)).toMatch(
            isSimulated ? /^Timestamp,Zähler\r\n.*Simulator/ : /^Timestamp,Zähler\r\n/,
          );
          return [...logFiles.readChunks(file)]
            .flatMap((chunk) => parseLogChunk(chunk, 1))
            .flatMap((row) => (row.type === 'sample' ? row.values : []));
        });
        expect(values).toEqual(Array.from({ length: rowCount }, (_, index) => index));
      },
    ),
  );
});

test('a cut last row is neither charted nor shared', async () => {
  const { files, logFiles, log, firstPath } = createLog({
    fields: { tagPaths: ['Level'] },
    rowCount: 3,
    getValues: () => [81.37],
  });
  const completeText = files.readText(firstPath);
  files.appendFile(firstPath, formatSampleRow(TEST_LOG_START_MS + 300, [81.37]).slice(0, -6));

  expect((await loadTrendLog(logFiles, log, NULL_TASK_MONITOR)).sampleCount).toBe(3);
  expect(logFiles.readLastTimeMs(log)).toBe(TEST_LOG_START_MS + 200);
  await exportLogFile(logFiles, logFiles.listFiles(log)[0] as LogFileInfo, 'shared.csv', NULL_TASK_MONITOR);
  expect(files.readText('shared.csv')).toBe(completeText);
});

test('rows after the clock was set back continue the timeline', async () => {
  const { files, logFiles, log, firstPath } = createLog({
    fields: { tagPaths: ['Level'] },
    rowCount: 2,
    getValues: () => [1],
  });
  for (const offsetMs of [0, 100])
    files.appendFile(firstPath, formatSampleRow(TEST_LOG_START_MS - 3_600_000 + offsetMs, [2]));
  const { overview, wasClockSetBack } = await loadTrendLog(logFiles, log, NULL_TASK_MONITOR);
  expect(wasClockSetBack).toBe(true);
  expect(overview.range).toEqual({ startMs: TEST_LOG_START_MS, endMs: TEST_LOG_START_MS + 300 });
});

describe('a log with more rows than a chart holds', () => {
  const rowCount = 100_000;
  const getTimeMs = (rowIndex: number) => TEST_LOG_START_MS + rowIndex * 100;
  const getValues = (rowIndex: number) => [
    rowIndex % 997 === 0 ? rowIndex : 0,
    rowIndex % 1013 === 5 ? 0 : 1,
  ];
  const { files, logFiles, log } = createLog({
    fields: { tagPaths: ['Pressure', 'Sensor'], booleanPaths: ['Sensor'] },
    rowCount,
    maxFileByteSize: 500_000,
    getValues,
  });

  test('keeps every spike in the overview, and reads every row of a short range', async () => {
    const loadedLog = await loadTrendLog(logFiles, log, NULL_TASK_MONITOR);
    const { samples, range, series } = loadedLog.overview;
    expect(loadedLog).toMatchObject({ isReduced: true, sampleCount: rowCount });
    expect(range).toEqual({ startMs: getTimeMs(0), endMs: getTimeMs(rowCount - 1) });
    expect(series[1]).toMatchObject({ edgeCount: 198, shortestPulse: { durationMs: 100, isOn: false } });
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
      if (rowIndex % 997 !== 0 && rowIndex % 1013 !== 5) continue;
      const index = samples.findIndex(getTimeMs(rowIndex));
      expect([samples.getTimeMs(index), samples.getValue(0, index), samples.getValue(1, index)]).toEqual([
        getTimeMs(rowIndex),
        ...getValues(rowIndex),
      ]);
    }

    const readDetail = (firstRow: number, lastRow: number) =>
      loadedLog.readDetail({ startMs: getTimeMs(firstRow), endMs: getTimeMs(lastRow) }, NULL_TASK_MONITOR);
    expect(await readDetail(0, rowCount)).toBeUndefined();
    for (const firstRow of [0, 15_000, rowCount - 3001]) {
      const detail = await readDetail(firstRow, firstRow + 3000);
      const findIndex = (rowIndex: number) => detail?.samples.findIndex(getTimeMs(rowIndex)) ?? NaN;
      expect(findIndex(firstRow + 3001) - findIndex(firstRow)).toBe(3001);
      expect(detail?.range.startMs).toBeLessThanOrEqual(getTimeMs(firstRow));
      expect(detail?.range.endMs).toBeGreaterThanOrEqual(getTimeMs(firstRow + 3000));
    }
  });

  test('is shared as an archive of its unchanged files', async () => {
    const fileInfos = logFiles.listFiles(log);
    await exportLogArchive(logFiles, fileInfos, 'shared.zip', NULL_TASK_MONITOR);
    const entries = unzipSync(files.readBytes('shared.zip'));
    expect(Object.keys(entries)).toHaveLength(7);
    for (const { path } of fileInfos)
      expect(new TextDecoder().decode(entries[getFileName(path)])).toBe(files.readText(path));
  });
});
