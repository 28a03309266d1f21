import { ByteReader, encodeUint16, formatHex } from '../bytes';
import { createMalformedReplyError, EthernetIpError, type ErrorDetails } from '../errors';
import type { Address, DataFile } from './address';

export interface PcccCommand {
  commandCode: number;
  /** The function code and its parameters. */
  body: readonly number[];
  /** The exact length of the reply data, if it is known. */
  replyLength?: number;
}

const TYPED_COMMAND = 0x0f;
const FunctionCode = { readDirectory: 0xa1, read: 0xa2, write: 0xaa, maskedWrite: 0xab } as const;
const REPLY_FLAG = 0x40;
const EXTENDED_STATUS = 0xf0;
/** These status bits report a failure of the link, after which the command may still have executed. */
const LOCAL_STATUS_MASK = 0x0f;

const STATUS_DESCRIPTIONS: [codes: string[], message: string, cause?: ErrorDetails['cause']][] = [
  [['0x10', '0xF0/0x06'], 'No such data file or element', 'missing'],
  [['0xF0/0x07', '0xF0/0x0A'], 'Beyond the end of the data file', 'missing'],
  [['0x50'], 'No such address, or the data file is protected', 'missing'],
  [['0x60', '0xF0/0x0B'], 'The data file is protected'],
  [['0x70'], 'Not allowed while the controller is in program mode'],
];

export const DIAGNOSTIC_STATUS_COMMAND: PcccCommand = { commandCode: 0x06, body: [0x03] };

/** Returns the model name in the reply to Diagnostic Status, such as "5/04" or "1766-LEC". */
export function decodeModelName(data: Uint8Array): string {
  const reader = new ByteReader(data);
  reader.skipBytes(5);
  return reader.readLatin1(11).trim();
}

function encodeAddressFields(...values: number[]): number[] {
  return values.flatMap((value) => (value < 0xff ? [value] : [0xff, ...encodeUint16(value)]));
}

function encodeLocation(
  { fileType, fileNumber, slot }: DataFile,
  index: number,
  subElement: number,
): number[] {
  return encodeAddressFields(
    fileNumber,
    fileType.code,
    ...(slot === undefined ? [index, subElement] : [slot, index]),
  );
}

export function createReadCommand(file: DataFile, startIndex: number, elementCount: number): PcccCommand {
  const replyLength = elementCount * file.fileType.elementSize;
  const body = [FunctionCode.read, replyLength, ...encodeLocation(file, startIndex, 0)];
  return { commandCode: TYPED_COMMAND, body, replyLength };
}

export function createDirectoryReadCommand(
  fileTypeCode: number,
  wordOffset: number,
  byteCount: number,
): PcccCommand {
  const body = [FunctionCode.readDirectory, byteCount, ...encodeAddressFields(0, fileTypeCode, wordOffset)];
  return { commandCode: TYPED_COMMAND, body, replyLength: byteCount };
}

export function createWriteCommand(address: Address, data: Uint8Array): PcccCommand {
  const location = encodeLocation(address, address.index, address.field.subElement);
  return { commandCode: TYPED_COMMAND, body: [FunctionCode.write, data.length, ...location, ...data] };
}

/** Changes one bit in the controller, so that concurrent changes to the word's other bits are kept. */
export function createMaskedWriteCommand(address: Address, bitIndex: number, isSet: boolean): PcccCommand {
  const location = encodeLocation(address, address.index, address.field.subElement);
  const maskAndData = [1 << bitIndex, Number(isSet) << bitIndex].flatMap(encodeUint16);
  return { commandCode: TYPED_COMMAND, body: [FunctionCode.maskedWrite, 2, ...location, ...maskAndData] };
}

export function encodeCommand({ commandCode, body }: PcccCommand, transactionNumber: number): number[] {
  return [commandCode, 0, ...encodeUint16(transactionNumber), ...body];
}

function createPcccStatusError(status: number, reader: ByteReader): EthernetIpError {
  const statusBytes = status === EXTENDED_STATUS ? [status, reader.readUint8()] : [status];
  const statusCode = statusBytes.map((byte) => `0x${formatHex(byte, 2)}`).join('/');
  if (status & LOCAL_STATUS_MASK)
    return new EthernetIpError('protocol', `The link to the controller failed (status ${statusCode})`);
  const [, message = 'The controller refused the request', cause] =
    STATUS_DESCRIPTIONS.find(([codes]) => codes.includes(statusCode)) ?? [];
  return new EthernetIpError('protocol', message, { statusCode, cause });
}

/** Returns the data of the reply to `command`. Throws its status, or if it answers another transaction. */
export function decodeCommandReply(
  message: Uint8Array,
  { commandCode, replyLength }: PcccCommand,
  transactionNumber: number,
): Uint8Array {
  const reader = new ByteReader(message);
  const replyCode = reader.readUint8();
  const status = reader.readUint8();
  if (replyCode !== (commandCode | REPLY_FLAG) || reader.readUint16() !== transactionNumber)
    throw createMalformedReplyError(`expected the reply to PCCC transaction ${transactionNumber}`);
  if (status !== 0) throw createPcccStatusError(status, reader);
  if (replyLength !== undefined && reader.remainingLength !== replyLength)
    throw createMalformedReplyError(`expected ${replyLength} data bytes, found ${reader.remainingLength}`);
  return reader.readBytes();
}
