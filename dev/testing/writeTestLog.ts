import type { TrendSession } from '@ferrule/mobile/src/domain/trends/types';
import type { TrendLogFiles } from '@ferrule/mobile/src/storage/trend-log/TrendLogFiles';
import { TrendLogWriter } from '@ferrule/mobile/src/storage/trend-log/TrendLogWriter';

export const TEST_LOG_START_MS = Date.UTC(2026, 2, 9, 6);

interface TestLogOptions {
  fields: Pick<TrendSession, 'tagPaths'> & Partial<TrendSession>;
  rowCount: number;
  /** Returning undefined omits the row, as during a lost connection. */
  getValues(rowIndex: number): readonly (number | bigint | undefined)[] | undefined;
  maxFileByteSize?: number;
}

/** Writes the files of a finished log with one row per interval, and returns its record. */
export function writeTestLog(
  logFiles: TrendLogFiles,
  { fields, rowCount, getValues, maxFileByteSize }: TestLogOptions,
): TrendSession {
  const { intervalMs = 100, startedAt = new Date(TEST_LOG_START_MS).toISOString() } = fields;
  const startMs = Date.parse(startedAt);
  const log: TrendSession = {
    id: `log-${startMs}`,
    intervalMs,
    logFile: logFiles.createFileName(startMs, fields.isSimulated ?? false),
    source: 'Controller 127.0.0.1 · slot 0',
    isSimulated: false,
    booleanPaths: [],
    startedAt,
    stoppedAt: new Date(startMs + rowCount * intervalMs).toISOString(),
    stopReason: 'user',
    ...fields,
  };
  const writer = new TrendLogWriter(logFiles, log, maxFileByteSize);
  writer.startFile(startMs);
  let isInGap = false;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const timeMs = startMs + rowIndex * intervalMs;
    const values = getValues(rowIndex);
    if (values) writer.appendSample(timeMs, values);
    else if (!isInGap) writer.appendMarker(timeMs, 'GAP', 'Connection lost');
    isInGap = !values;
  }
  writer.flushRows();
  return log;
}
