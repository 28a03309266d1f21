import type { FileStore } from '../FileStore';

/** Yields a byte range of a file in chunks of at most `chunkByteSize`. An empty range yields one empty chunk. */
export function* readChunks(
  files: FileStore,
  path: string,
  range: { offset: number; length: number },
  chunkByteSize: number,
): Generator<{ bytes: Uint8Array; isFinal: boolean }> {
  if (range.length === 0) yield { bytes: new Uint8Array(), isFinal: true };
  const endOffset = range.offset + range.length;
  for (let offset = range.offset; offset < endOffset; offset += chunkByteSize) {
    const length = Math.min(chunkByteSize, endOffset - offset);
    yield { bytes: files.readBytes(path, { offset, length }), isFinal: offset + length === endOffset };
  }
}
