import { z } from 'zod';

import type { FileStore } from './FileStore';
import { getFileName } from './paths';

const FORMAT_VERSION = 1;

/** A stored file that cannot be loaded. The file is left untouched. */
export class StoredFileError extends Error {
  constructor(
    readonly reason: 'damaged' | 'newer',
    readonly path: string,
    cause?: unknown,
  ) {
    super(
      reason === 'newer'
        ? `${getFileName(path)} was saved by a newer version of Ferrule. Update the app to open it.`
        : `${getFileName(path)} is damaged and has been left as it is.`,
      { cause },
    );
  }
}

/** Receives the path of a damaged file whose content is skipped. */
export type DamageListener = (path: string) => void;

/** With `onDamage`, returns undefined for a damaged file instead of throwing. A newer file always throws. */
export function readUnlessDamaged<T>(readContent: () => T, onDamage?: DamageListener): T | undefined {
  try {
    return readContent();
  } catch (error) {
    if (!onDamage || !(error instanceof StoredFileError) || error.reason !== 'damaged') throw error;
    onDamage(error.path);
    return undefined;
  }
}

const versionSchema = z.object({ formatVersion: z.int().min(1) });

export function validateVersionedContent<T>(path: string, content: unknown, schema: z.ZodType<T>): T {
  const version = versionSchema.safeParse(content);
  if (!version.success) throw new StoredFileError('damaged', path, version.error);
  if (version.data.formatVersion > FORMAT_VERSION) throw new StoredFileError('newer', path);
  const result = schema.safeParse(content);
  if (!result.success) throw new StoredFileError('damaged', path, result.error);
  return result.data;
}

/** Returns undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function serializeVersionedContent(content: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...content });
}

/**
 * Replaces a file so that an interruption at any step leaves a complete version at `path` or, if that is
 * missing, at `path.bak`.
 */
export function writeVersionedFile(files: FileStore, path: string, content: object): void {
  files.writeFile(`${path}.tmp`, serializeVersionedContent(content));
  if (files.exists(path)) {
    files.deletePath(`${path}.bak`);
    files.movePath(path, `${path}.bak`);
  }
  files.movePath(`${path}.tmp`, path);
  files.deletePath(`${path}.bak`);
}

/** Returns undefined if the file was never completely written. Throws StoredFileError if it is invalid. */
export function readVersionedFile<T>(files: FileStore, path: string, schema: z.ZodType<T>): T | undefined {
  const existingPath = [path, `${path}.bak`].find((candidate) => files.exists(candidate));
  if (!existingPath) return undefined;
  return validateVersionedContent(path, parseJson(files.readText(existingPath)), schema);
}
