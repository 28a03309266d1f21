import { countElements, listSubscripts } from '../../dimensions';
import type { ReadResult } from '../../drivers/Driver';
import type { TagValue } from '../../types';
import type { Declaration, Target } from './VariableTable';

/** Each element takes one read per member. */
const MAX_ARRAY_LENGTH = 1000;

/**
 * Assembles a structure, or an array of them, from reads of its parts, and omits the members that cannot be read.
 * Resolves with undefined for any other type, or if nothing can be read.
 */
export async function readComponents(
  target: Target,
  { dataType, dimensions }: Declaration,
  readPaths: (paths: readonly string[]) => Promise<ReadResult[]>,
): Promise<TagValue | undefined> {
  if (dataType.type.kind !== 'structure' || target.bitIndex !== undefined) return undefined;
  const isArray = target.variable.indexCount === 0 && dimensions.length > 0;
  if (isArray && countElements(dimensions) > MAX_ARRAY_LENGTH) return undefined;
  const memberNames = Array.from(dataType.members?.values() ?? [], ({ name }) => name);
  target.componentPaths ??= isArray
    ? listSubscripts(dimensions).map((indices) => `${target.path}[${indices.join()}]`)
    : memberNames.map((name) => `${target.path}.${name}`);
  const results = await readPaths(target.componentPaths);
  const entries = results.flatMap((result, index) =>
    result.error ? [] : [[memberNames[index] ?? '', result.value] as const],
  );
  if (isArray) return entries.length === results.length ? entries.map(([, value]) => value) : undefined;
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}
