import { Inflate, ZipPassThrough } from 'fflate';

import type { FileStore } from '../FileStore';
import { BackupError } from './BackupError';
import { readChunks } from './readChunks';

// fflate's streaming Unzip checks no CRC, and finds the end of a streamed entry by searching for a signature
// that a photo can also contain. Entries are therefore located through the central directory.

const LOCAL_HEADER = { signature: 0x04034b50, byteSize: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, byteSize: 46 };
const END_RECORD = { signature: 0x06054b50, byteSize: 22 };
const MAX_COMMENT_BYTE_SIZE = 0xffff;
const MAX_DIRECTORY_BYTE_SIZE = 16e6;
const ENCRYPTED_FLAG = 1;
const METHOD_STORED = 0;
const METHOD_DEFLATED = 8;

const STORED_CHUNK_BYTE_SIZE = 128 * 1024;
/** DEFLATE expands by at most 1032:1, so one chunk inflates to about 8 MB at worst. */
const DEFLATED_CHUNK_BYTE_SIZE = 8 * 1024;

export interface ZipEntry {
  /** Separated by `/`, also where a Windows tool wrote `\`. */
  name: string;
  flags: number;
  method: number;
  crc: number;
  compressedByteSize: number;
  byteSize: number;
  headerOffset: number;
}

function readView(files: FileStore, path: string, offset: number, length: number): DataView {
  const bytes = length === 0 ? new Uint8Array() : files.readBytes(path, { offset, length });
  if (bytes.length < length) throw new BackupError('damaged');
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readEndRecord(files: FileStore, path: string) {
  const fileByteSize = files.getByteSize(path);
  const tailOffset = Math.max(0, fileByteSize - END_RECORD.byteSize - MAX_COMMENT_BYTE_SIZE);
  const tail = readView(files, path, tailOffset, fileByteSize - tailOffset);
  for (let offset = tail.byteLength - END_RECORD.byteSize; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) !== END_RECORD.signature) continue;
    const directoryByteSize = tail.getUint32(offset + 12, true);
    const directoryOffset = tail.getUint32(offset + 16, true);
    if (directoryOffset + directoryByteSize <= tailOffset + offset)
      return { entryCount: tail.getUint16(offset + 10, true), directoryByteSize, directoryOffset };
  }
  const isZip =
    fileByteSize >= 4 && readView(files, path, 0, 4).getUint32(0, true) === LOCAL_HEADER.signature;
  throw new BackupError(isZip ? 'truncated' : 'notBackup');
}

/** Lists the entries of a zip file without reading their contents. */
export function readZipDirectory(files: FileStore, path: string): ZipEntry[] {
  const { entryCount, directoryByteSize, directoryOffset } = readEndRecord(files, path);
  if (directoryByteSize > MAX_DIRECTORY_BYTE_SIZE) throw new BackupError('oversized');
  const directory = readView(files, path, directoryOffset, directoryByteSize);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    const nameOffset = offset + CENTRAL_HEADER.byteSize;
    if (nameOffset > directoryByteSize || directory.getUint32(offset, true) !== CENTRAL_HEADER.signature)
      throw new BackupError('damaged');
    const nameByteSize = directory.getUint16(offset + 28, true);
    if (nameOffset + nameByteSize > directoryByteSize) throw new BackupError('damaged');
    const nameBytes = new Uint8Array(directory.buffer, directory.byteOffset + nameOffset, nameByteSize);
    const entry = {
      name: decoder.decode(nameBytes).replaceAll('\\', '/'),
      flags: directory.getUint16(offset + 8, true),
      method: directory.getUint16(offset + 10, true),
      crc: directory.getUint32(offset + 16, true),
      compressedByteSize: directory.getUint32(offset + 20, true),
      byteSize: directory.getUint32(offset + 24, true),
      headerOffset: directory.getUint32(offset + 42, true),
    };
    if (entry.headerOffset + entry.compressedByteSize > directoryOffset) throw new BackupError('damaged');
    entries.push(entry);
    const extraAndCommentByteSize =
      directory.getUint16(offset + 30, true) + directory.getUint16(offset + 32, true);
    offset = nameOffset + nameByteSize + extraAndCommentByteSize;
  }
  return entries;
}

function* decodeEntry(files: FileStore, zipPath: string, entry: ZipEntry): Generator<Uint8Array> {
  if (entry.flags & ENCRYPTED_FLAG || (entry.method !== METHOD_STORED && entry.method !== METHOD_DEFLATED))
    throw new BackupError('unsupported');
  const header = readView(files, zipPath, entry.headerOffset, LOCAL_HEADER.byteSize);
  const headerByteSize = LOCAL_HEADER.byteSize + header.getUint16(26, true) + header.getUint16(28, true);
  const range = { offset: entry.headerOffset + headerByteSize, length: entry.compressedByteSize };
  if (
    header.getUint32(0, true) !== LOCAL_HEADER.signature ||
    range.offset + range.length > files.getByteSize(zipPath)
  )
    throw new BackupError('damaged');

  if (entry.method === METHOD_STORED) {
    for (const { bytes } of readChunks(files, zipPath, range, STORED_CHUNK_BYTE_SIZE)) yield bytes;
    return;
  }
  const inflatedChunks: Uint8Array[] = [];
  const decompressor = new Inflate((bytes) => inflatedChunks.push(bytes));
  for (const { bytes, isFinal } of readChunks(files, zipPath, range, DEFLATED_CHUNK_BYTE_SIZE)) {
    try {
      decompressor.push(bytes, isFinal);
    } catch {
      throw new BackupError('damaged', `${entry.name} cannot be unpacked.`);
    }
    yield* inflatedChunks.splice(0);
  }
}

/**
 * Streams an entry to `outputPath`, never writing more than its declared size, and verifies size and CRC. Yields
 * the number of written bytes after each chunk.
 */
export function* extractZipEntry(
  files: FileStore,
  zipPath: string,
  entry: ZipEntry,
  outputPath: string,
): Generator<number> {
  // fflate exposes its CRC-32 through this stream only.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = () => undefined;
  files.writeFile(outputPath, '');
  for (const bytes of decodeEntry(files, zipPath, entry)) {
    checksum.push(bytes);
    if (checksum.size > entry.byteSize) break;
    if (bytes.length > 0) files.appendFile(outputPath, bytes);
    yield bytes.length;
  }
  checksum.push(new Uint8Array(), true);
  if (checksum.size !== entry.byteSize || checksum.crc >>> 0 !== entry.crc)
    throw new BackupError('damaged', `${entry.name} does not match its checksum.`);
}
