export const EMPTY_BUFFER = Buffer.alloc(0);

export function encodeUint16(...values: number[]): Buffer {
  const buffer = Buffer.allocUnsafe(values.length * 2);
  values.forEach((value, index) => buffer.writeUInt16LE(value, index * 2));
  return buffer;
}

export function encodeUint32(...values: number[]): Buffer {
  const buffer = Buffer.allocUnsafe(values.length * 4);
  values.forEach((value, index) => buffer.writeUInt32LE(value, index * 4));
  return buffer;
}

/** CIP STRING: a 16-bit length and the characters, without padding. */
export function encodeString(text: string): Buffer {
  return Buffer.concat([encodeUint16(text.length), Buffer.from(text, 'latin1')]);
}

/** CIP SHORT_STRING: an 8-bit byte length and the characters, without padding. */
export function encodeShortString(text: string, encoding: BufferEncoding = 'latin1'): Buffer {
  const bytes = Buffer.from(text, encoding);
  return Buffer.concat([Buffer.of(bytes.length), bytes]);
}

export function padToWord(buffer: Buffer): Buffer {
  return Buffer.concat([buffer], alignOffset(buffer.length, 2));
}

export function alignOffset(offset: number, alignment: number): number {
  return Math.ceil(offset / alignment) * alignment;
}

/** Decodes a 16-bit count followed by that many 16-bit values. */
export function decodeUint16List(buffer: Buffer): number[] {
  return Array.from({ length: buffer.readUInt16LE(0) }, (_, index) => buffer.readUInt16LE(2 + index * 2));
}

/** Like `subarray`, but throws a RangeError if `buffer` ends early. */
export function sliceExactly(buffer: Buffer, offset: number, length: number): Buffer {
  if (offset + length > buffer.length)
    throw new RangeError(`offset ${offset} + length ${length} exceeds buffer length ${buffer.length}`);
  return buffer.subarray(offset, offset + length);
}

/** Compares the name, because under Jest the errors of Node's Buffer belong to another realm. */
export function isRangeError(error: unknown): boolean {
  return (error as Error).name === 'RangeError';
}
