import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { lightFormat } from 'date-fns/lightFormat';

import type { TrendSession } from '../../domain/trends/types';
import type { FileStore } from '../FileStore';
import { getLogDirectory } from '../paths';
import { LINE_END, parseLogRow, type LogRow } from './logFormat';

const LINE_FEED = 0x0a;
/** Small enough to parse within one time slice, and far larger than the longest row. */
const CHUNK_BYTE_SIZE = 32_768;

type LogReference = Pick<TrendSession, 'logFile' | 'tagPaths'>;

export interface LogFileInfo {
  path: string;
  byteSize: number;
}

/** A run of complete lines. */
interface LogChunk {
  path: string;
  offset: number;
  bytes: Uint8Array;
}

export function parseLogChunk({ bytes }: LogChunk, tagCount: number): LogRow[] {
  return utf8toStringLoose(bytes)
    .split(LINE_END)
    .map((line) => parseLogRow(line, tagCount))
    .filter((row) => row !== undefined);
}

/** The CSV files of a project's logs: `NAME.csv`, then `NAME-part2.csv` and so on after each rotation. */
export class TrendLogFiles {
  private readonly directory: string;

  constructor(
    readonly files: FileStore,
    projectDirectory: string,
  ) {
    this.directory = getLogDirectory(projectDirectory);
  }

  /** Returns an unused name for the first file of a log. */
  createFileName(timeMs: number, isSimulated: boolean): string {
    const baseName = `${isSimulated ? 'simulator-' : ''}trend-${lightFormat(timeMs, 'yyyy-MM-dd-HHmmss')}`;
    let fileName = `${baseName}.csv`;
    for (let suffix = 2; this.files.exists(this.getPath(fileName, 0)); suffix += 1)
      fileName = `${baseName}-${suffix}.csv`;
    return fileName;
  }

  getPath(logFile: string, fileIndex: number): string {
    const fileName = fileIndex === 0 ? logFile : logFile.replace(/\.csv$/, `-part${fileIndex + 1}.csv`);
    return `${this.directory}/${fileName}`;
  }

  listFiles({ logFile }: LogReference): LogFileInfo[] {
    const logFiles: LogFileInfo[] = [];
    for (;;) {
      const path = this.getPath(logFile, logFiles.length);
      if (!this.files.exists(path)) return logFiles;
      logFiles.push({ path, byteSize: this.files.getByteSize(path) });
    }
  }

  /** Deletes the last file first, so that an interruption leaves no file that `listFiles` would miss. */
  deleteFiles(log: LogReference): void {
    for (const { path } of this.listFiles(log).reverse()) this.files.deletePath(path);
  }

  /** Omits an incomplete last line, which a kill or a full disk can leave and whose last value may be cut. */
  *readChunks({ path, byteSize }: LogFileInfo, startOffset = 0): Generator<LogChunk> {
    for (let offset = startOffset; offset < byteSize;) {
      const bytes = this.files.readBytes(path, {
        offset,
        length: Math.min(CHUNK_BYTE_SIZE, byteSize - offset),
      });
      const length = bytes.lastIndexOf(LINE_FEED) + 1;
      if (length > 0) yield { path, offset, bytes: bytes.subarray(0, length) };
      offset += length || CHUNK_BYTE_SIZE;
    }
  }

  /** Returns the time of the last complete row, if there is one. */
  readLastTimeMs(log: LogReference): number | undefined {
    return this.listFiles(log)
      .slice(-2)
      .flatMap((file) => [...this.readChunks(file, Math.max(0, file.byteSize - CHUNK_BYTE_SIZE))])
      .flatMap((chunk) => parseLogChunk(chunk, log.tagPaths.length))
      .at(-1)?.timeMs;
  }
}
