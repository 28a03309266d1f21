import { Deflate, Zip, ZipPassThrough } from 'fflate';

import type { FileStore } from '../FileStore';
import { readChunks } from './readChunks';

/** Sized so that one chunk takes about 10 ms without a JIT compiler. */
const STORED_CHUNK_BYTE_SIZE = 128 * 1024;
const DEFLATED_CHUNK_BYTE_SIZE = 32 * 1024;

export interface ZipSource {
  /** The entry's name in the archive. */
  name: string;
  path: string;
  /** Bytes that are appended to the file beyond this size are left out. */
  byteSize: number;
  isCompressed: boolean;
}

/** Zip retains every entry until it ends. Unlike ZipDeflate, this entry releases its compressor's buffers. */
class DeflatedEntry extends ZipPassThrough {
  override compression = 8;
  private compressor?: Deflate;

  protected override process(chunk: Uint8Array, isFinal: boolean): void {
    this.compressor ??= new Deflate({ level: 1 }, (bytes, isLast) => this.ondata(null, bytes, isLast));
    this.compressor.push(chunk, isFinal);
    if (isFinal) this.compressor = undefined;
  }
}

/** Streams `sources` into a new zip file. Yields the number of source bytes after each chunk. */
export function* writeZip(
  files: FileStore,
  zipPath: string,
  sources: readonly ZipSource[],
): Generator<number> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    if (bytes.length > 0) pendingChunks.push(bytes);
  });
  const flushChunks = () => pendingChunks.splice(0).forEach((bytes) => files.appendFile(zipPath, bytes));

  for (const { name, path, byteSize, isCompressed } of sources) {
    const entry = isCompressed ? new DeflatedEntry(name) : new ZipPassThrough(name);
    const chunkByteSize = isCompressed ? DEFLATED_CHUNK_BYTE_SIZE : STORED_CHUNK_BYTE_SIZE;
    zip.add(entry);
    for (const { bytes, isFinal } of readChunks(
      files,
      path,
      { offset: 0, length: byteSize },
      chunkByteSize,
    )) {
      entry.push(bytes, isFinal);
      flushChunks();
      yield bytes.length;
    }
  }
  zip.end();
  flushChunks();
}
