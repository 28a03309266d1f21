import { formatByteSize, formatInteger } from '../domain/common/format';

const MAX_ROW_COUNT = 50_000;
/** Readers refuse early, before titles and headers can be told from records, so they allow for those rows. */
export const MAX_SHEET_ROW_COUNT = MAX_ROW_COUNT + 2000;

const BYTES_PER_MEGABYTE = 1_000_000;
const SIZE_LIMITS = {
  csv: { megabytes: 20, subject: 'a CSV file' },
  workbook: { megabytes: 5, subject: 'a workbook' },
  unpackedWorkbook: { megabytes: 50, subject: 'an unpacked workbook' },
  xml: { megabytes: 64, subject: 'an XML file' },
};

export function assertByteSize(limitName: keyof typeof SIZE_LIMITS, byteSize: number): void {
  const { megabytes, subject } = SIZE_LIMITS[limitName];
  if (byteSize <= megabytes * BYTES_PER_MEGABYTE) return;
  throw new Error(
    `The limit for ${subject} is ${megabytes} MB, and this one has ${formatByteSize(byteSize)}. Split it into smaller files.`,
  );
}

export function assertRowCount(rowCount: number, maxRowCount = MAX_ROW_COUNT): void {
  if (rowCount <= maxRowCount) return;
  throw new Error(
    `The limit for one import is ${formatInteger(MAX_ROW_COUNT)} rows, and this file has more. Split it into smaller files.`,
  );
}
