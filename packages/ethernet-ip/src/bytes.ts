import { latin1toString } from '@exodus/bytes/single-byte.js';

import { createMalformedReplyError } from './errors';

/** Short messages are built as plain arrays, which cost less to allocate than typed arrays. */
export type Bytes = Uint8Array | readonly number[];

export function encodeUint16(value: number): number[] {
  return [value & 0xff, (value >>> 8) & 0xff];
}

export function encodeUint32(value: number): number[] {
  return [value & 0xff, (value >>> 8) & 0xff, (value >>> 16) & 0xff, value >>> 24];
}

export function concatenateBytes(parts: readonly Bytes[]): Uint8Array {
  const result = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

export function hasPrefix(bytes: Uint8Array, prefix: Uint8Array): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Returns `length` bytes of `view` without copying them. */
export function getViewBytes(view: DataView, offset: number, length: number): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset + offset, length);
}

export function readBit(view: DataView, offset: number, bitIndex: number): boolean {
  return ((view.getUint8(offset + (bitIndex >> 3)) >> (bitIndex & 7)) & 1) === 1;
}

export function formatHex(value: number, digitCount: number): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

/** Reads little-endian fields in sequence. Reading past the end throws an EthernetIpError. */
export class ByteReader {
  offset = 0;
  private readonly view: DataView;

  constructor(bytes: Uint8Array) {
    this.view = createDataView(bytes);
  }

  get remainingLength(): number {
    return this.view.byteLength - this.offset;
  }

  /** Returns the offset of the first skipped byte. */
  skipBytes(length: number): number {
    if (length < 0 || length > this.remainingLength)
      throw createMalformedReplyError(`expected ${length} more bytes, found ${this.remainingLength}`);
    this.offset += length;
    return this.offset - length;
  }

  readUint8(): number {
    return this.view.getUint8(this.skipBytes(1));
  }

  readUint16(): number {
    return this.view.getUint16(this.skipBytes(2), true);
  }

  readUint32(): number {
    return this.view.getUint32(this.skipBytes(4), true);
  }

  readUint64(): bigint {
    return this.view.getBigUint64(this.skipBytes(8), true);
  }

  readBytes(length = this.remainingLength): Uint8Array {
    return getViewBytes(this.view, this.skipBytes(length), length);
  }

  readLatin1(length: number): string {
    return latin1toString(this.readBytes(length));
  }
}
