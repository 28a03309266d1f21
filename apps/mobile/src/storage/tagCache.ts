import { z } from 'zod';

import { isScalarValue } from '../domain/tags/readings';
import type { ScalarValue, TagInfo, TagReading, TagType } from '../domain/tags/types';
import type { FileStore } from './FileStore';
import { getCacheDirectory } from './paths';
import { readVersionedFile, writeVersionedFile } from './versionedFile';

export interface TagCache {
  tags: readonly TagInfo[];
  membersByPath: ReadonlyMap<string, readonly TagInfo[]>;
  readings: ReadonlyMap<string, TagReading>;
}

const tagTypeSchema: z.ZodType<TagType> = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['boolean', 'structure', 'raw']), name: z.string() }),
  z.object({
    kind: z.literal('integer'),
    name: z.string(),
    byteSize: z.literal([1, 2, 4, 8]),
    isSigned: z.boolean(),
  }),
  z.object({ kind: z.literal('float'), name: z.string(), byteSize: z.literal([4, 8]) }),
  z.object({
    kind: z.literal('string'),
    name: z.string(),
    maxByteLength: z.number(),
    encoding: z.enum(['latin1', 'utf8']),
  }),
]);

const tagListSchema = z.array(
  z.object({
    path: z.string(),
    name: z.string(),
    type: tagTypeSchema,
    dimensions: z.array(z.number()),
    startIndices: z.array(z.number()).optional(),
    notation: z.literal('dataFile').optional(),
    isReadOnly: z.boolean(),
  }),
);

const tagCacheSchema = z.object({
  tags: tagListSchema,
  members: z.array(z.tuple([z.string(), tagListSchema])),
  /** `value` is text, because JSON cannot represent 64-bit integers or non-finite numbers. */
  values: z.array(
    z.object({ path: z.string(), type: tagTypeSchema, value: z.string(), readAtMs: z.number() }),
  ),
});

function decodeValue(text: string, type: TagType): ScalarValue {
  if (type.kind === 'string') return text;
  if (type.kind === 'boolean') return text === 'true';
  return type.kind === 'integer' && type.byteSize === 8 ? BigInt(text) : Number(text);
}

function getCachePath(projectDirectory: string, sourceKey: string): string {
  return `${getCacheDirectory(projectDirectory)}/tags-${sourceKey.replace(/\W/g, '_')}.json`;
}

/** Every loaded reading is stale. The cache is derived data, so an unreadable file counts as empty. */
export function readTagCache(files: FileStore, projectDirectory: string, sourceKey: string): TagCache {
  try {
    const cache = readVersionedFile(files, getCachePath(projectDirectory, sourceKey), tagCacheSchema);
    const readings = cache?.values.map(({ path, type, value, readAtMs }): [string, TagReading] => [
      path,
      { status: 'stale', type, value: decodeValue(value, type), readAtMs },
    ]);
    return { tags: cache?.tags ?? [], membersByPath: new Map(cache?.members), readings: new Map(readings) };
  } catch {
    return { tags: [], membersByPath: new Map(), readings: new Map() };
  }
}

export function writeTagCache(
  files: FileStore,
  projectDirectory: string,
  sourceKey: string,
  cache: TagCache,
): void {
  const values = [...cache.readings].flatMap(([path, reading]) =>
    'value' in reading && isScalarValue(reading.value)
      ? { path, type: reading.type, value: String(reading.value), readAtMs: reading.readAtMs }
      : [],
  );
  writeVersionedFile(files, getCachePath(projectDirectory, sourceKey), {
    tags: cache.tags,
    members: [...cache.membersByPath],
    values,
  });
}
