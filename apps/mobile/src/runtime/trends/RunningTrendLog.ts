import { getTimestamp } from '../../domain/common/EditContext';
import { describeDataSource } from '../../domain/project/describeDataSource';
import type { TagReading } from '../../domain/tags/types';
import type { LogStopReason, TrendSession, TrendSetup } from '../../domain/trends/types';
import type { ProjectStore } from '../../storage/ProjectStore';
import type { LogMarker } from '../../storage/trend-log/logFormat';
import type { TrendLogFiles } from '../../storage/trend-log/TrendLogFiles';
import { TrendLogWriter } from '../../storage/trend-log/TrendLogWriter';

/** Leaves room for a late timer within the one second that a kill may lose. */
const FLUSH_DELAY_MS = 500;

function describeMissingValue(reading: TagReading): string {
  if (reading.status === 'unreadable') return `cannot be read: ${reading.reason}`;
  return reading.status === 'live' ? `is a ${reading.type.name} and has no numeric value` : 'was not read';
}

/** One log from start to stop: its record, its files and its flush timer. */
export class RunningTrendLog {
  record: TrendSession;
  sampleCount = 0;
  private readonly writer: TrendLogWriter;
  private readonly missingPaths = new Set<string>();
  private flushTimer?: ReturnType<typeof setTimeout>;

  /** Throws if the first file cannot be created. After a later file error the log stops and calls `onFailure`. */
  constructor(
    private readonly store: ProjectStore,
    logFiles: TrendLogFiles,
    setup: TrendSetup,
    private readonly onFailure: (error: unknown) => void,
  ) {
    const { project } = store.getState();
    const timeMs = store.context.getTimeMs();
    this.record = {
      ...setup,
      id: store.context.generateId(),
      logFile: logFiles.createFileName(timeMs, project.useSimulator),
      source: describeDataSource(project),
      isSimulated: project.useSimulator,
      booleanPaths: [],
      startedAt: getTimestamp(store.context),
    };
    this.writer = new TrendLogWriter(logFiles, this.record);
    try {
      this.writer.startFile(timeMs);
    } catch (error) {
      logFiles.deleteFiles(this.record);
      throw error;
    }
    this.updateRecord({});
  }

  /** `values` holds the result of `getSampleValue` for each of `readings`. */
  appendSample(
    timeMs: number,
    readings: readonly TagReading[],
    values: readonly (number | bigint | undefined)[],
  ): void {
    readings.forEach((reading, index) => {
      const path = this.record.tagPaths[index] as string;
      if (values[index] === undefined) {
        if (!this.missingPaths.has(path))
          this.appendMarker(timeMs, 'NOTE', `${path} ${describeMissingValue(reading)}`);
        this.missingPaths.add(path);
      } else if (this.missingPaths.delete(path)) {
        this.appendMarker(timeMs, 'NOTE', `${path} can be read again`);
      }
      if (
        reading.status === 'live' &&
        reading.type.kind === 'boolean' &&
        !this.record.booleanPaths.includes(path)
      )
        this.updateRecord({ booleanPaths: [...this.record.booleanPaths, path] });
    });
    this.runWrite(() => {
      this.writer.appendSample(timeMs, values);
      this.sampleCount += 1;
      this.flushTimer ??= setTimeout(() => this.flushRows(), FLUSH_DELAY_MS);
    });
  }

  /** Writes immediately, because timers may be about to stop. */
  appendMarker(timeMs: number, marker: LogMarker, text: string): void {
    this.runWrite(() => this.writer.appendMarker(timeMs, marker, text));
    this.flushRows();
  }

  flushRows(): void {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    this.runWrite(() => this.writer.flushRows());
  }

  stopLog(stopReason: LogStopReason): void {
    this.flushRows();
    if (!this.record.stopReason)
      this.updateRecord({ stopReason, stoppedAt: getTimestamp(this.store.context) });
  }

  private updateRecord(fields: Partial<TrendSession>): void {
    this.record = { ...this.record, ...fields };
    this.store.commitTransaction({ trendSessions: { put: [this.record] } });
  }

  private runWrite(operation: () => void): void {
    if (this.record.stopReason) return;
    try {
      operation();
    } catch (error) {
      this.stopLog('writeFailed');
      this.onFailure(error);
    }
  }
}
