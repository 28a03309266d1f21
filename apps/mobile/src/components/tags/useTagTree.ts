import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { getErrorMessage } from '../../domain/common/format';
import { selectDescriptionIndex } from '../../domain/io/tagDescriptionIndex';
import { searchMembers } from '../../domain/tags/searchMembers';
import { createSearchIndex, searchTags } from '../../domain/tags/searchTags';
import { createRootNode, flattenTagTree, needsMembers, type TagNode } from '../../domain/tags/tagTree';
import type { TagInfo } from '../../domain/tags/types';
import { useProjectState, useSession } from '../../hooks/useSession';
import { UNRESOLVED_TYPE, useResolvedTags } from './useResolvedTags';

const PINNED_KEY_PREFIX = 'pinned\n';

export function isPinnedRoot({ key, depth }: TagNode): boolean {
  return depth === 0 && key.startsWith(PINNED_KEY_PREFIX);
}

/** The visible rows of the tag tree: pinned tags or a typed path, then the listed tags and matching members. */
export function useTagTree(query: string, showsPinnedOnly = false) {
  const { catalog } = useSession();
  const { tags, membersByPath, status, error } = useStore(catalog.state);
  const descriptionsByPath = useProjectState(selectDescriptionIndex);
  const pinnedTags = useProjectState((state) => state.pinnedTags);
  const [expandedNodes, setExpandedNodes] = useState<readonly TagNode[]>([]);
  const [memberError, setMemberError] = useState<string>();
  useEffect(() => catalog.observeTags(), [catalog]);
  useEffect(() => {
    for (const { path } of expandedNodes.filter(needsMembers)) {
      catalog
        .loadMembers(path)
        .catch((loadError: unknown) => setMemberError(`${path}: ${getErrorMessage(loadError)}`));
    }
  }, [catalog, expandedNodes, status]);

  const isSearching = query.trim() !== '';
  useEffect(() => {
    if (isSearching && status === 'ready') void catalog.loadStructureTypes();
  }, [catalog, isSearching, status]);

  const index = useMemo(() => createSearchIndex(tags), [tags]);
  const { nodes, typedPath, describedPaths } = useMemo(
    () => searchTags(index, descriptionsByPath, query),
    [index, descriptionsByPath, query],
  );
  const { members, isTruncated } = useMemo(
    () => searchMembers(tags, membersByPath, query),
    [tags, membersByPath, query],
  );
  const listedPinnedTags = useMemo(() => {
    const pinnedPaths = new Set(pinnedTags.map(({ id }) => id));
    const isPinned = (tag: TagInfo) => pinnedPaths.has(tag.path);
    return pinnedPaths.size === 0
      ? []
      : [tags, ...membersByPath.values()].flatMap((list) => list.filter(isPinned));
  }, [pinnedTags, tags, membersByPath]);

  const unlistedTags = useResolvedTags(
    isSearching
      ? [...(typedPath ? [typedPath] : []), ...describedPaths]
      : pinnedTags.map(({ id }) => id).filter((path) => !listedPinnedTags.some((tag) => tag.path === path)),
  );

  let roots: readonly TagNode[];
  if (isSearching) {
    const hasMatches = nodes.length + describedPaths.length + members.length > 0;
    // A search word is offered as a path only if the controller has such a tag, or if nothing else matches.
    const typedTag =
      members.find(({ path }) => path.toLowerCase() === typedPath?.toLowerCase()) ??
      unlistedTags.find(({ path, type }) => path === typedPath && (type !== UNRESOLVED_TYPE || !hasMatches));
    const otherTags = new Map([...unlistedTags, ...members].map((tag) => [tag.path.toLowerCase(), tag]));
    if (typedPath) otherTags.delete(typedPath.toLowerCase());
    roots = (typedTag ? [createRootNode(typedTag)] : []).concat(
      nodes,
      Array.from(otherTags.values(), (tag) => createRootNode(tag)),
    );
  } else {
    const knownTags = [...listedPinnedTags, ...unlistedTags];
    const pinnedNodes = pinnedTags
      .flatMap(({ id }) => knownTags.find(({ path }) => path === id) ?? [])
      .map((tag) => createRootNode({ ...tag, name: tag.path }, PINNED_KEY_PREFIX));
    roots = showsPinnedOnly ? pinnedNodes : pinnedNodes.concat(nodes);
  }

  const expandedKeys = new Set(expandedNodes.map(({ key }) => key));
  const toggleNode = (node: TagNode) => {
    setMemberError(undefined);
    setExpandedNodes((current) =>
      current.some(({ key }) => key === node.key)
        ? current.filter(({ key }) => key !== node.key)
        : [...current, node],
    );
  };

  return {
    rows: flattenTagTree(roots, expandedKeys, membersByPath),
    query,
    tagCount: tags.length,
    isTruncated,
    status,
    error: memberError ?? error,
    expandedKeys,
    toggleNode,
    reloadTags: () => {
      setMemberError(undefined);
      catalog.reloadTags();
    },
    getDescription: (path: string) => descriptionsByPath.get(path.toLowerCase())?.description,
  };
}

export type TagTree = ReturnType<typeof useTagTree>;
