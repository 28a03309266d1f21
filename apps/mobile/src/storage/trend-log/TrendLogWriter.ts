import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { TrendSession } from '../../domain/trends/types';
import { formatHeaderRow, formatMarkerRow, formatSampleRow, type LogMarker } from './logFormat';
import type { TrendLogFiles } from './TrendLogFiles';

export const MAX_LOG_FILE_BYTE_SIZE = 10_000_000;

const SIMULATOR_NOTE = 'Simulator values and not those of a real controller';

/** Buffers the rows of one log and rotates its files. Every method can throw a file error. */
export class TrendLogWriter {
  private fileIndex = -1;
  /** Includes `pendingText`. The initial value makes the first row start a file. */
  private fileByteSize = Infinity;
  private pendingText = '';

  constructor(
    private readonly logFiles: TrendLogFiles,
    private readonly log: Pick<TrendSession, 'logFile' | 'tagPaths' | 'isSimulated'>,
    private readonly maxFileByteSize = MAX_LOG_FILE_BYTE_SIZE,
  ) {}

  appendSample(timeMs: number, values: readonly (number | bigint | undefined)[]): void {
    const row = formatSampleRow(timeMs, values);
    this.appendRow(timeMs, row, row.length);
  }

  appendMarker(timeMs: number, marker: LogMarker, text: string): void {
    const row = formatMarkerRow(timeMs, marker, text, this.log.tagPaths.length);
    this.appendRow(timeMs, row, utf8fromStringLoose(row).length);
  }

  flushRows(): void {
    const text = this.pendingText;
    // A failed append may have stored a part of the text, so repeating it would duplicate rows.
    this.pendingText = '';
    if (text) this.logFiles.files.appendFile(this.logFiles.getPath(this.log.logFile, this.fileIndex), text);
  }

  /** Completes the current file, if any, and creates the next one with its header. */
  startFile(timeMs: number): void {
    this.flushRows();
    const { tagPaths, isSimulated } = this.log;
    this.fileIndex += 1;
    this.pendingText = formatHeaderRow(tagPaths);
    if (isSimulated) this.pendingText += formatMarkerRow(timeMs, 'NOTE', SIMULATOR_NOTE, tagPaths.length);
    this.fileByteSize = utf8fromStringLoose(this.pendingText).length;
    this.flushRows();
  }

  private appendRow(timeMs: number, row: string, byteSize: number): void {
    if (this.fileByteSize + byteSize > this.maxFileByteSize) this.startFile(timeMs);
    this.pendingText += row;
    this.fileByteSize += byteSize;
  }
}
