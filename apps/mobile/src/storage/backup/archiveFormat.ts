import { z } from 'zod';

import { mediaFileSchema } from '../../domain/common/fields';
import { formatByteSize, formatCount } from '../../domain/common/format';
import { sanitizeFileName } from '../paths';
import { sumByteSizes } from '../transfer';
import { BackupError } from './BackupError';

export const MANIFEST_NAME = 'ferrule-backup.json';

/** Both limits keep an archive within the zip format without its 64-bit extension. */
const MAX_TOTAL_BYTE_SIZE = 2e9;
const MAX_FILE_COUNT = 30_000;
/** JSON files and images are read into memory whole. */
const MAX_FILE_BYTE_SIZE = 100e6;

export const manifestSchema = z.object({
  createdAt: z.iso.datetime(),
  /** Zip has no checksum over entry names, so a lost or renamed entry is detected against this list. */
  files: z.array(z.string()),
});

interface SizedFile {
  name: string;
  byteSize: number;
}

/** Export and import apply the same limits, so that every backup that was written can be restored. */
export function assertWithinLimits(sizedFiles: readonly SizedFile[]): void {
  const assertByteSize = (subject: string, byteSize: number, maxByteSize: number) => {
    if (byteSize <= maxByteSize) return;
    const detail = `${subject} ${formatByteSize(byteSize)}, and the limit is ${formatByteSize(maxByteSize)}.`;
    throw new BackupError('oversized', detail);
  };
  if (sizedFiles.length > MAX_FILE_COUNT)
    throw new BackupError('oversized', `The limit is ${formatCount(MAX_FILE_COUNT, 'file')}.`);
  assertByteSize('With its photos and logs it holds', sumByteSizes(sizedFiles), MAX_TOTAL_BYTE_SIZE);
  const dataFiles = sizedFiles.filter(({ name }) => name.endsWith('.json'));
  assertByteSize('Its lists hold', sumByteSizes(dataFiles), MAX_FILE_BYTE_SIZE);
  for (const { name, byteSize } of sizedFiles) assertByteSize(`${name} holds`, byteSize, MAX_FILE_BYTE_SIZE);
}

/** True for an absolute path, a drive letter or a parent reference. */
export function isEscapingPath(name: string): boolean {
  return /^(\/|[a-z]:)/i.test(name) || name.split('/').includes('..');
}

/** True for the relative paths that a project directory can hold. No other path is ever extracted. */
export function isProjectFilePath(name: string): boolean {
  const [directory, ...segments] = name.split('/');
  if (directory === 'media') return mediaFileSchema.safeParse(segments.join('/')).success;
  if (directory === 'logs' && segments.length > 0)
    return segments.every((segment) => segment !== '' && sanitizeFileName(segment) === segment);
  return /^(project|data\/\w+)\.json$/.test(name);
}
