import { ByteReader, concatenateBytes } from '../bytes';
import { createMalformedReplyError, requireStatusCode, toRequestError } from '../errors';
import type { TagInfo } from '../types';
import { formatFileName, MAX_FILE_NUMBER, parseAddress, type DataFile } from './address';
import {
  createDirectoryReadCommand,
  createReadCommand,
  decodeModelName,
  DIAGNOSTIC_STATUS_COMMAND,
} from './commands';
import { FILE_TYPES } from './fileTypes';
import type { PcccChannel } from './PcccChannel';

/** `sizeWord` is the word that holds the directory's byte length plus `sizeBias`. */
const DIRECTORY_LAYOUTS = [
  { modelPattern: /^(1747|5\/0[3-5])/, fileTypeCode: 1, sizeWord: 0x23, sizeBias: 0, firstRowOffset: 79 },
  { modelPattern: /^176[2-4]/, fileTypeCode: 2, sizeWord: 0x28, sizeBias: 19_968, firstRowOffset: 233 },
  { modelPattern: /^1766/, fileTypeCode: 3, sizeWord: 0x2b, sizeBias: 19_968, firstRowOffset: 233 },
];
const ROW_LENGTH = 10;
const MAX_DIRECTORY_READ_LENGTH = 80;
/** Data files have the type codes 0x80 to 0x9F, which include 0x81 for an unused file number. */
const DATA_FILE_CODE_MASK = 0xe0;
const DATA_FILE_CODE_BASE = 0x80;

/** The files that every new project has. */
const DEFAULT_FILES = ['S2', 'B3', 'T4', 'C5', 'R6', 'N7', 'F8'].flatMap(
  (name) => parseAddress(`${name}:0`) ?? [],
);
const MAX_PROBED_ELEMENT_COUNT = 1023;

function describeFile(file: DataFile, elementCount: number): TagInfo {
  const { element, isReadOnly = false } = file.fileType;
  const name = formatFileName(file);
  return {
    path: name,
    name,
    type: element.type,
    dimensions: [elementCount],
    isReadOnly,
    notation: 'dataFile',
  };
}

/** The order of the data file rows gives the file numbers. */
function decodeDirectoryRows(rows: ByteReader): TagInfo[] {
  const files: TagInfo[] = [];
  for (let fileNumber = 0; rows.remainingLength >= ROW_LENGTH;) {
    const row = new ByteReader(rows.readBytes(ROW_LENGTH));
    const typeCode = row.readUint8();
    const fileType = FILE_TYPES.find(({ code, isBySlot }) => code === typeCode && !isBySlot);
    if (fileType && fileNumber === (fileType.fixedFileNumber ?? fileNumber))
      files.push(describeFile({ fileType, fileNumber }, Math.floor(row.readUint16() / fileType.elementSize)));
    if ((typeCode & DATA_FILE_CODE_MASK) === DATA_FILE_CODE_BASE) fileNumber += 1;
  }
  // The layouts are not documented, so a directory counts only if it has the one file that must exist.
  if (!files.some(({ name }) => name === 'S'))
    throw createMalformedReplyError('file 2 is not the status file');
  return files;
}

async function readDirectory(channel: PcccChannel): Promise<TagInfo[] | undefined> {
  const modelName = decodeModelName(await channel.sendCommand(DIAGNOSTIC_STATUS_COMMAND, 'listing'));
  const layout = DIRECTORY_LAYOUTS.find(({ modelPattern }) => modelPattern.test(modelName));
  if (!layout) return undefined;
  const { fileTypeCode, sizeWord, sizeBias, firstRowOffset } = layout;
  const readRange = (wordOffset: number, byteCount: number) =>
    channel.sendCommand(createDirectoryReadCommand(fileTypeCode, wordOffset, byteCount), 'listing');
  const directoryLength = new ByteReader(await readRange(sizeWord, 4)).readUint16() - sizeBias;
  const endOffset = Math.min(directoryLength, firstRowOffset + 1 + (MAX_FILE_NUMBER + 1) * ROW_LENGTH);
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < endOffset; offset += MAX_DIRECTORY_READ_LENGTH)
    chunks.push(await readRange(offset / 2, Math.min(MAX_DIRECTORY_READ_LENGTH, endOffset - offset)));
  return decodeDirectoryRows(new ByteReader(concatenateBytes(chunks).subarray(firstRowOffset)));
}

/** Finds the element count by binary search. A file that does not exist has none. */
async function probeFile(channel: PcccChannel, file: DataFile): Promise<TagInfo> {
  let minCount = 0;
  let maxCount = MAX_PROBED_ELEMENT_COUNT;
  while (minCount < maxCount) {
    const count = minCount === 0 ? 1 : Math.ceil((minCount + maxCount) / 2);
    try {
      await channel.sendCommand(createReadCommand(file, count - 1, 1), 'listing');
      minCount = count;
    } catch (error) {
      requireStatusCode(error);
      maxCount = count - 1;
    }
  }
  return describeFile(file, minCount);
}

/** Lists the non-empty files of the controller's directory or, without a usable one, the default files. */
export async function listDataFiles(channel: PcccChannel): Promise<TagInfo[]> {
  const directory = await readDirectory(channel).catch(toRequestError);
  const files = Array.isArray(directory)
    ? directory
    : await Promise.all(DEFAULT_FILES.map((file) => probeFile(channel, file)));
  return files.filter(({ dimensions }) => dimensions[0] !== 0);
}
