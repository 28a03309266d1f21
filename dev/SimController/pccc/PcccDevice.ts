import type { DeviceIdentity } from '@ferrule/mobile/src/domain/diagnostics/types';

import { EMPTY_BUFFER, sliceExactly } from '../server/bytes';
import { DeviceServer } from '../server/DeviceServer';
import type { CipReply, CipRequest } from '../server/messages';
import { SingleModuleDevice } from '../server/SingleModuleDevice';
import { DEFAULT_SERVER_OPTIONS, type ServerOptions } from '../server/types';
import { createDataFiles, encodeDirectory, MODELS, STATUS_FILE_NUMBER } from './dataFiles';

export interface PcccOptions extends ServerOptions {
  model: keyof typeof MODELS;
  supportsDirectory: boolean;
  protectedFileNumbers: readonly number[];
}

interface PcccResult {
  status?: number;
  data?: Buffer;
}

const PCCC_CLASS = 0x67;
const EXECUTE_PCCC = 0x4b;
const REPLY_FLAG = 0x40;
/** The command byte followed by the function byte. */
const Operation = {
  diagnosticStatus: 0x0603,
  readDirectory: 0x0fa1,
  read: 0x0fa2,
  write: 0x0faa,
  maskedWrite: 0x0fab,
};
const ILLEGAL_COMMAND: PcccResult = { status: 0x10 };
const BAD_ADDRESS: PcccResult = { status: 0xf0, data: Buffer.from([0x06]) };
const BEYOND_FILE_END: PcccResult = { status: 0xf0, data: Buffer.from([0x0a]) };
const ACCESS_DENIED: PcccResult = { status: 0xf0, data: Buffer.from([0x0b]) };
const MAX_DATA_LENGTH = 220;
const MAX_DIRECTORY_READ_LENGTH = 80;
/** The file types that address the output and input images by slot, indexed by file number. */
const BY_SLOT_TYPES = [0x8b, 0x8c];
/** The image words of each slot. Slots differ in width, so a slot number is not a word offset. */
const WORD_OFFSETS_BY_SLOT = [[], [0, 1, 2], [], [], [3]];

/** Decodes `fieldCount` address fields: one byte each, or 0xFF and 16 bits. */
function decodeFields(parameters: Buffer, fieldCount: number): { fields: number[]; data: Buffer } {
  let offset = 0;
  const fields = Array.from({ length: fieldCount }, () => {
    const isWide = parameters.readUInt8(offset) === 0xff;
    offset += isWide ? 3 : 1;
    return isWide ? parameters.readUInt16LE(offset - 2) : parameters.readUInt8(offset - 1);
  });
  return { fields, data: parameters.subarray(offset) };
}

/** An SLC 5/05 or a MicroLogix with static data files. */
class PcccDevice extends SingleModuleDevice {
  /** The function byte and the parameters of each write command that arrived. */
  readonly receivedWrites: Buffer[] = [];
  private readonly files = createDataFiles();

  constructor(private readonly options: PcccOptions) {
    super();
  }

  getPortIdentity(): DeviceIdentity {
    const { productName } = MODELS[this.options.model];
    return {
      vendorId: 1,
      deviceType: 0x0c,
      productCode: 90,
      productName,
      revision: '2.015',
      serial: '00051C05',
    };
  }

  getFileBytes(fileNumber: number): Buffer {
    return this.files.get(fileNumber)?.bytes ?? EMPTY_BUFFER;
  }

  protected executeVendorService({ service, path, data }: CipRequest): CipReply | undefined {
    if (service !== EXECUTE_PCCC || path.classId !== PCCC_CLASS) return undefined;
    const requestorId = sliceExactly(data, 0, data.readUInt8(0));
    const message = data.subarray(requestorId.length);
    const { status = 0, data: replyData = EMPTY_BUFFER } = this.executeCommand(message);
    const header = Buffer.from([message.readUInt8(0) | REPLY_FLAG, status, ...sliceExactly(message, 2, 2)]);
    return { data: Buffer.concat([requestorId, header, replyData]) };
  }

  private executeCommand(message: Buffer): PcccResult {
    const operation = (message.readUInt8(0) << 8) | message.readUInt8(4);
    const parameters = message.subarray(5);
    if (operation === Operation.diagnosticStatus) return { data: this.encodeDiagnosticStatus() };
    if (operation === Operation.readDirectory) return this.readDirectory(parameters);
    if (operation === Operation.write || operation === Operation.maskedWrite)
      this.receivedWrites.push(Buffer.from(message.subarray(4)));
    else if (operation !== Operation.read) return ILLEGAL_COMMAND;
    return this.accessFile(operation, parameters);
  }

  private encodeDiagnosticStatus(): Buffer {
    const statusFile = this.getFileBytes(STATUS_FILE_NUMBER);
    const data = Buffer.alloc(24);
    data.write(MODELS[this.options.model].productName, 5, 11, 'latin1');
    statusFile.copy(data, 16, 12, 14);
    statusFile.copy(data, 18, 2, 4);
    return data;
  }

  private readDirectory(parameters: Buffer): PcccResult {
    const { model, supportsDirectory } = this.options;
    const [byteCount = 0, fileNumber, fileType, wordOffset = 0] = decodeFields(parameters, 4).fields;
    if (!supportsDirectory || byteCount > MAX_DIRECTORY_READ_LENGTH) return ILLEGAL_COMMAND;
    if (fileNumber !== 0 || fileType !== MODELS[model].directoryType) return BAD_ADDRESS;
    const data = encodeDirectory(this.files, model).subarray(wordOffset * 2, wordOffset * 2 + byteCount);
    return data.length < byteCount ? BEYOND_FILE_END : { data };
  }

  private accessFile(operation: number, parameters: Buffer): PcccResult {
    const { fields, data } = decodeFields(parameters, 5);
    const [byteCount = 0, fileNumber = 0, typeCode, element = 0, subElement = 0] = fields;
    const file = this.files.get(fileNumber);
    const isBySlot = typeCode === BY_SLOT_TYPES[fileNumber];
    if (!file || (typeCode !== file.typeCode && !isBySlot)) return BAD_ADDRESS;
    const wordOffset = isBySlot
      ? WORD_OFFSETS_BY_SLOT[element]?.[subElement]
      : (element * file.elementSize) / 2 + subElement;
    if (wordOffset === undefined || byteCount > MAX_DATA_LENGTH) return ILLEGAL_COMMAND;
    const bytes = file.bytes.subarray(wordOffset * 2, wordOffset * 2 + byteCount);
    if (bytes.length < byteCount) return BEYOND_FILE_END;
    if (operation === Operation.read) return { data: bytes };

    if (this.options.protectedFileNumbers.includes(fileNumber)) return ACCESS_DENIED;
    const isMasked = operation === Operation.maskedWrite;
    if (isMasked ? byteCount !== 2 || data.length !== 4 : data.length !== byteCount) return ILLEGAL_COMMAND;
    if (isMasked) {
      const mask = data.readUInt16LE(0);
      bytes.writeUInt16LE((bytes.readUInt16LE(0) & ~mask) | (data.readUInt16LE(2) & mask));
    } else bytes.set(data);
    return {};
  }
}

export async function startPcccServer(overrides: Partial<PcccOptions> = {}) {
  const options: PcccOptions = {
    ...DEFAULT_SERVER_OPTIONS,
    supportsLargeForwardOpen: false,
    model: 'microLogix1400',
    supportsDirectory: true,
    protectedFileNumbers: [],
    ...overrides,
  };
  const device = new PcccDevice(options);
  return { device, server: await new DeviceServer(device, options).listen(0) };
}
