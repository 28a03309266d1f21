import { encodeUint16 } from '../server/bytes';

export interface DataFile {
  typeCode: number;
  elementSize: number;
  bytes: Buffer;
}

export const STATUS_FILE_NUMBER = 2;
const REMOTE_RUN_MODE = 6;
const UNUSED_FILE_TYPE = 0x81;
const DIRECTORY_ROW_LENGTH = 10;

export const MODELS = {
  slc505: {
    productName: '1747-L552/C C/10 - DC 3.46',
    directoryType: 1,
    sizeWord: 0x23,
    rowOffset: 79,
    sizeBias: 0,
  },
  microLogix1100: {
    productName: '1763-L16BWA B/12.00',
    directoryType: 2,
    sizeWord: 0x28,
    rowOffset: 233,
    sizeBias: 19_968,
  },
  microLogix1400: {
    productName: '1766-L32BXB B/15.04',
    directoryType: 3,
    sizeWord: 0x2b,
    rowOffset: 233,
    sizeBias: 19_968,
  },
};

const FILE_DEFINITIONS: [fileNumber: number, typeCode: number, elementSize: number, elementCount: number][] =
  [
    [0, 0x82, 2, 4],
    [1, 0x83, 2, 4],
    [STATUS_FILE_NUMBER, 0x84, 2, 66],
    [3, 0x85, 2, 32],
    [4, 0x86, 6, 40],
    [5, 0x87, 6, 4],
    [6, 0x88, 6, 2],
    [7, 0x89, 2, 256],
    [8, 0x8a, 4, 16],
    [9, 0x8d, 84, 4],
    [10, 0x91, 4, 8],
    // A PID file, whose elements the client does not decode.
    [11, 0x93, 46, 1],
    [255, 0x89, 2, 2],
  ];

/** O0, I1, S2, B3, T4, C5, R6, N7, F8, ST9, L10, PD11 and N255, all zero except for the mode in S:1. */
export function createDataFiles(): Map<number, DataFile> {
  const files = new Map<number, DataFile>();
  for (const [fileNumber, typeCode, elementSize, elementCount] of FILE_DEFINITIONS)
    files.set(fileNumber, { typeCode, elementSize, bytes: Buffer.alloc(elementSize * elementCount) });
  files.get(STATUS_FILE_NUMBER)?.bytes.writeUInt16LE(REMOTE_RUN_MODE, 2);
  return files;
}

export function encodeDirectory(files: Map<number, DataFile>, model: keyof typeof MODELS): Buffer {
  const { rowOffset, sizeWord, sizeBias } = MODELS[model];
  const rows = Array.from({ length: Math.max(...files.keys()) + 1 }, (_, fileNumber) => {
    const file = files.get(fileNumber);
    const fields = [Buffer.from([file?.typeCode ?? UNUSED_FILE_TYPE]), encodeUint16(file?.bytes.length ?? 0)];
    return Buffer.concat(fields, DIRECTORY_ROW_LENGTH);
  });
  const directory = Buffer.concat([Buffer.alloc(rowOffset), ...rows, Buffer.alloc(1)]);
  directory.writeUInt16LE(directory.length + sizeBias, sizeWord * 2);
  return directory;
}
