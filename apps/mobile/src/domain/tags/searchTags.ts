import { memoizeByReference } from '../common/memoizeByReference';
import { containsWords, splitSearchWords } from '../common/textSearch';
import type { TagDescription } from './records';
import { createRootNode, type TagNode } from './tagTree';
import type { TagInfo } from './types';

/** Each described member in the results costs a read to learn its type. */
const MAX_DESCRIBED_MEMBER_COUNT = 50;
const TYPED_PATH_PATTERN = /^[\p{L}_][\p{L}\p{N}_:.,/[\]]*[\p{L}\p{N}_\]]$|^\p{L}$/u;

/** The end of a path that is still being typed, as in `Motor.` or `Motor[1`. */
const INCOMPLETE_SEGMENT_PATTERN = /([^\s.])(\.|\[[\d,]*)$/;

interface SearchEntry {
  node: TagNode;
  lowerCasePath: string;
}

/** Entries outlive one listing page, so that their nodes keep their identity while further pages arrive. */
const getSearchEntry = memoizeByReference((tag: TagInfo): SearchEntry => ({
  node: createRootNode(tag),
  lowerCasePath: tag.path.toLowerCase(),
}));

export function createSearchIndex(tags: readonly TagInfo[]): SearchEntry[] {
  return tags.map(getSearchEntry);
}

export interface TagSearchResult {
  /** The listed tags whose path or description contains every word of the query. */
  nodes: TagNode[];
  /** The query itself, if it may be a path that the listing does not contain. */
  typedPath?: string;
  /** Members and bits whose description matches. */
  describedPaths: string[];
}

/** Ranks whole-word matches of `phrase` first, so that the result limit cannot drop B1 in favour of B100. */
function selectBestPaths(matches: Iterable<TagDescription>, phrase: string): string[] {
  const wholeWordPaths: string[] = [];
  const otherPaths: string[] = [];
  for (const { path, description } of matches) {
    (` ${description.toLowerCase()} `.includes(` ${phrase} `) ? wholeWordPaths : otherPaths).push(path);
    if (wholeWordPaths.length === MAX_DESCRIBED_MEMBER_COUNT) break;
  }
  return wholeWordPaths.concat(otherPaths).slice(0, MAX_DESCRIBED_MEMBER_COUNT);
}

/** `descriptionsByPath` is keyed by lower-case path. */
export function searchTags(
  index: readonly SearchEntry[],
  descriptionsByPath: ReadonlyMap<string, TagDescription>,
  query: string,
): TagSearchResult {
  const trimmedQuery = query.trim().replace(INCOMPLETE_SEGMENT_PATTERN, '$1');
  if (trimmedQuery === '') return { nodes: index.map(({ node }) => node), describedPaths: [] };
  const words = splitSearchWords(trimmedQuery);

  const describedMatches = new Map<string, TagDescription>();
  for (const entry of descriptionsByPath.values()) {
    const { id, description } = entry;
    if (!containsWords(id, words) && containsWords(`${id} ${description.toLowerCase()}`, words))
      describedMatches.set(id, entry);
  }
  const nodes: TagNode[] = [];
  for (const { node, lowerCasePath } of index) {
    if (
      containsWords(lowerCasePath, words) ||
      (describedMatches.size > 0 && describedMatches.delete(lowerCasePath))
    )
      nodes.push(node);
  }
  const isListed = nodes.some(
    ({ path }) => path.length === trimmedQuery.length && path.toLowerCase() === words[0],
  );
  return {
    nodes,
    typedPath: !isListed && TYPED_PATH_PATTERN.test(trimmedQuery) ? trimmedQuery : undefined,
    describedPaths: selectBestPaths(describedMatches.values(), words.join(' ')),
  };
}
