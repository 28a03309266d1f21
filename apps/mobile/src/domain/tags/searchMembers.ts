import { splitSearchWords } from '../common/textSearch';
import { findTypeInstances, listStructures } from './structureTypes';
import { formatSubscript, getElementCount, getElementPath, type MembersByPath } from './tagTree';
import type { TagInfo } from './types';

const MAX_RESULT_COUNT = 500;
/** Also matches a subscript whose closing bracket has not been typed yet. */
const SUBSCRIPT_PATTERN = /\[([\d,\s]*)\]?/g;

export interface MemberSearchResult {
  members: TagInfo[];
  isTruncated: boolean;
}

function removeMatchedWords(words: readonly string[], name: string): string[] {
  const lowerCaseName = name.toLowerCase();
  return words.filter((word) => !lowerCaseName.includes(word));
}

function isValidSubscript(subscript: string, { dimensions, startIndices }: TagInfo): boolean {
  const offsets = subscript
    .split(',')
    .map((index, axis) => parseInt(index, 10) - (startIndices?.[axis] ?? 0));
  return (
    offsets.length === dimensions.length &&
    offsets.every((offset, axis) => offset >= 0 && offset < (dimensions[axis] ?? 0))
  );
}

/**
 * Finds the members whose path contains every word of `query`, unless their parent's path already does. A dot
 * separates words. Each subscript in `query` selects one element of the next array of structures on the path.
 */
export function searchMembers(
  tags: readonly TagInfo[],
  membersByPath: MembersByPath,
  query: string,
): MemberSearchResult {
  const queryWords = splitSearchWords(query.replace(SUBSCRIPT_PATTERN, ' ').replaceAll('.', ' '));
  if (queryWords.length === 0) return { members: [], isTruncated: false };
  const querySubscripts = Array.from(query.matchAll(SUBSCRIPT_PATTERN), ([, subscript = '']) =>
    subscript.replace(/\s/g, ''),
  ).filter(Boolean);

  const pathsByType = findTypeInstances(tags, membersByPath);
  const results: TagInfo[] = [];
  const isFull = () => results.length > MAX_RESULT_COUNT;
  /** Types that have no match for given words and subscripts, so that further instances are skipped. */
  const unmatchedKeys = new Set<string>();

  const visitStructure = (structure: TagInfo, words: readonly string[], subscripts: readonly string[]) => {
    const key = `${structure.type.name} ${subscripts.length} ${words.join(' ')}`;
    if (unmatchedKeys.has(key)) return false;
    const previousCount = results.length;
    const instancePath = pathsByType.get(structure.type.name) ?? '';
    for (const declaration of membersByPath.get(instancePath) ?? []) {
      if (isFull()) break;
      const path = structure.path + declaration.path.slice(instancePath.length);
      const member = { ...declaration, path, name: path, isReadOnly: structure.isReadOnly };
      const remainingWords = removeMatchedWords(words, declaration.name);
      if (remainingWords.length > 0) visitTag(member, remainingWords, subscripts);
      else if (subscripts.length === 0) results.push(member);
    }
    if (results.length === previousCount) unmatchedKeys.add(key);
    return results.length > previousCount;
  };

  const visitTag = (tag: TagInfo, words: readonly string[], subscripts: readonly string[]) => {
    if (tag.type.kind !== 'structure') return;
    const visitElement = (subscript: string) =>
      visitStructure({ ...tag, path: getElementPath(tag, subscript) }, words, subscripts.slice(1));
    const [requestedSubscript] = subscripts;
    if (tag.dimensions.length === 0) visitStructure(tag, words, subscripts);
    else if (requestedSubscript === undefined) {
      for (let index = 0; index < getElementCount(tag); index += 1)
        if (!visitElement(formatSubscript(index, tag))) break;
    } else if (isValidSubscript(requestedSubscript, tag)) visitElement(requestedSubscript);
  };

  for (const tag of listStructures(tags)) {
    if (isFull()) break;
    const words = removeMatchedWords(queryWords, tag.path);
    if (words.length > 0) visitTag(tag, words, querySubscripts);
  }
  return { members: results.slice(0, MAX_RESULT_COUNT), isTruncated: isFull() };
}
