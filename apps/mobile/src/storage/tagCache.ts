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

const EMPTY_CACHE: TagCache = { tags: [], membersByPath: new Map(), readings: new Map() };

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

const tagAttributesSchema = z.object({
  type: tagTypeSchema,
  dimensions: z.array(z.number()),
  startIndices: z.array(z.number()).optional(),
  notation: z.literal('dataFile').optional(),
  isReadOnly: z.boolean(),
});

/** A column with few distinct values stores each of them once, which makes it quick to parse and validate. */
interface IndexedColumn<Value> {
  distinctValues: Value[];
  indices: number[];
}

function createIndexedColumnSchema<Value>(valueSchema: z.ZodType<Value>) {
  return z.object({ distinctValues: z.array(valueSchema), indices: z.array(z.number()) });
}

const tagListSchema = z.object({
  paths: z.array(z.string()),
  names: z.array(z.string()),
  attributes: createIndexedColumnSchema(tagAttributesSchema),
});

const tagCacheSchema = z.object({
  tags: tagListSchema,
  members: z.array(z.tuple([z.string(), tagListSchema])),
  readings: z.object({
    paths: z.array(z.string()),
    types: createIndexedColumnSchema(tagTypeSchema),
    /** Text, because JSON cannot represent 64-bit integers or non-finite numbers. */
    values: z.array(z.string()),
    readTimesMs: z.array(z.number()),
  }),
});
type StoredCache = z.infer<typeof tagCacheSchema>;

function encodeIndexedColumn<Value>(values: readonly Value[]): IndexedColumn<Value> {
  const distinctValues: Value[] = [];
  const indicesByJson = new Map<string, number>();
  const indices = values.map((value) => {
    const json = JSON.stringify(value);
    let index = indicesByJson.get(json);
    if (index === undefined) indicesByJson.set(json, (index = distinctValues.push(value) - 1));
    return index;
  });
  return { distinctValues, indices };
}

function getCell<Value>(column: readonly Value[], index: number): Value {
  const value = column[index];
  if (value === undefined)
    throw new RangeError(`index ${index} is outside a column of length ${column.length}`);
  return value;
}

function getIndexedCell<Value>({ distinctValues, indices }: IndexedColumn<Value>, index: number): Value {
  return getCell(distinctValues, getCell(indices, index));
}

function encodeTags(tags: readonly TagInfo[]) {
  return {
    paths: tags.map(({ path }) => path),
    names: tags.map(({ name }) => name),
    attributes: encodeIndexedColumn(
      tags.map(({ type, dimensions, startIndices, notation, isReadOnly }) => ({
        type,
        dimensions,
        startIndices,
        notation,
        isReadOnly,
      })),
    ),
  };
}

function decodeTags({ paths, names, attributes }: StoredCache['tags']): TagInfo[] {
  return paths.map((path, index) => ({
    path,
    name: getCell(names, index),
    ...getIndexedCell(attributes, index),
  }));
}

function decodeValue(text: string, type: TagType): ScalarValue {
  if (type.kind === 'string') return text;
  if (type.kind === 'boolean') return text === 'true';
  return type.kind === 'integer' && type.byteSize === 8 ? BigInt(text) : Number(text);
}

function encodeReadings(readings: TagCache['readings']): StoredCache['readings'] {
  const rows = [...readings].flatMap(([path, reading]) =>
    'value' in reading && isScalarValue(reading.value) ? { path, reading } : [],
  );
  return {
    paths: rows.map(({ path }) => path),
    types: encodeIndexedColumn(rows.map(({ reading }) => reading.type)),
    values: rows.map(({ reading }) => String(reading.value)),
    readTimesMs: rows.map(({ reading }) => reading.readAtMs),
  };
}

function decodeReadings({
  paths,
  types,
  values,
  readTimesMs,
}: StoredCache['readings']): TagCache['readings'] {
  return new Map(
    paths.map((path, index) => {
      const type = getIndexedCell(types, index);
      const value = decodeValue(getCell(values, index), type);
      return [path, { status: 'stale', type, value, readAtMs: getCell(readTimesMs, index) }];
    }),
  );
}

function getCachePath(projectDirectory: string, sourceKey: string): string {
  return `${getCacheDirectory(projectDirectory)}/tags-${sourceKey.replace(/\W/g, '_')}.json`;
}

/** Every loaded reading is stale. The cache is derived data, so an unreadable file counts as empty. */
export function readTagCache(files: FileStore, projectDirectory: string, sourceKey: string): TagCache {
  try {
    const cache = readVersionedFile(files, getCachePath(projectDirectory, sourceKey), tagCacheSchema);
    if (!cache) return EMPTY_CACHE;
    return {
      tags: decodeTags(cache.tags),
      membersByPath: new Map(cache.members.map(([path, members]) => [path, decodeTags(members)])),
      readings: decodeReadings(cache.readings),
    };
  } catch {
    return EMPTY_CACHE;
  }
}

export function writeTagCache(
  files: FileStore,
  projectDirectory: string,
  sourceKey: string,
  cache: TagCache,
): void {
  writeVersionedFile(files, getCachePath(projectDirectory, sourceKey), {
    tags: encodeTags(cache.tags),
    members: Array.from(cache.membersByPath, ([path, members]) => [path, encodeTags(members)]),
    readings: encodeReadings(cache.readings),
  });
}
