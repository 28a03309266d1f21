import { memoizeByReference } from '../common/memoizeByReference';
import { formatSubscript, getElementPath, type MembersByPath } from './tagTree';
import type { TagInfo } from './types';

export const listStructures = memoizeByReference((tags: readonly TagInfo[]): readonly TagInfo[] =>
  tags.filter(({ type }) => type.kind === 'structure'),
);

/**
 * Maps each structure type's name to the path of its first instance, whose members stand for those of all
 * instances. A nested type is included once `membersByPath` has the members of the instance that contains it.
 */
export function findTypeInstances(
  tags: readonly TagInfo[],
  membersByPath: MembersByPath,
): Map<string, string> {
  const pathsByType = new Map<string, string>();
  const addInstance = (tag: TagInfo) => {
    if (tag.type.kind !== 'structure' || pathsByType.has(tag.type.name)) return;
    const path = tag.dimensions.length > 0 ? getElementPath(tag, formatSubscript(0, tag)) : tag.path;
    pathsByType.set(tag.type.name, path);
  };
  listStructures(tags).forEach(addInstance);
  // The iterator also visits the entries that the loop adds.
  for (const path of pathsByType.values()) membersByPath.get(path)?.forEach(addInstance);
  return pathsByType;
}
