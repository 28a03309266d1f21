import { Deflate, Zip, ZipPassThrough } from 'fflate';

import type { FileStore } from './FileStore';

export interface ZipSource {
  /** The entry's name in the archive. */
  name: string;
  chunks: Iterable<{ bytes: Uint8Array }>;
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

  for (const { name, chunks, isCompressed } of sources) {
    const entry = isCompressed ? new DeflatedEntry(name) : new ZipPassThrough(name);
    zip.add(entry);
    for (const { bytes } of chunks) {
      entry.push(bytes);
      flushChunks();
      yield bytes.length;
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  flushChunks();
}
