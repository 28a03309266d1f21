import type { TagInfo, TagType } from './types';

/** An array with more elements is shown as nested index ranges of at most this many children. */
const MAX_CHILD_COUNT = 100;
const BIT_TYPE: TagType = { kind: 'boolean', name: 'BOOL' };

export interface TagNode extends TagInfo {
  /** Unique within a tree, also when a path appears twice. */
  key: string;
  depth: number;
  /** The flat element indices that this node groups, if it is a part of the array at `path`. */
  range?: { start: number; end: number };
}

export type MembersByPath = ReadonlyMap<string, readonly TagInfo[]>;

/** True if the node has one displayable value. */
export function hasOwnValue({ type, dimensions }: TagInfo): boolean {
  return dimensions.length === 0 && type.kind !== 'structure';
}

export function isExpandable(node: TagInfo): boolean {
  return !hasOwnValue(node) || node.type.kind === 'integer';
}

export function needsMembers({ type, dimensions }: TagInfo): boolean {
  return dimensions.length === 0 && type.kind === 'structure';
}

export function getElementCount({ dimensions }: TagInfo): number {
  return dimensions.reduce((product, length) => product * length, 1);
}

export function formatSubscript(flatIndex: number, { dimensions, startIndices }: TagInfo): string {
  const indices: number[] = [];
  let remainder = flatIndex;
  for (let axis = dimensions.length - 1; axis >= 0; axis -= 1) {
    const length = dimensions[axis] ?? 1;
    indices.unshift((remainder % length) + (startIndices?.[axis] ?? 0));
    remainder = Math.floor(remainder / length);
  }
  return indices.join(',');
}

export function getElementPath({ path, notation }: TagInfo, subscript: string): string {
  return notation === 'dataFile' ? `${path}:${subscript}` : `${path}[${subscript}]`;
}

type ChildFields = TagInfo & Pick<TagNode, 'range'>;

function listElements(array: TagNode): ChildFields[] {
  const { start, end } = array.range ?? { start: 0, end: getElementCount(array) };
  let step = 1;
  while ((end - start) / step > MAX_CHILD_COUNT) step *= MAX_CHILD_COUNT;
  return Array.from({ length: Math.ceil((end - start) / step) }, (_, childIndex) => {
    const range = { start: start + childIndex * step, end: Math.min(end, start + (childIndex + 1) * step) };
    const subscript = formatSubscript(range.start, array);
    if (step > 1)
      return { ...array, range, name: `[${subscript}] … [${formatSubscript(range.end - 1, array)}]` };
    const isDataFile = array.notation === 'dataFile';
    const path = getElementPath(array, subscript);
    return { ...array, range: undefined, path, name: isDataFile ? path : `[${subscript}]`, dimensions: [] };
  });
}

function listChildren(node: TagNode, membersByPath: MembersByPath): readonly ChildFields[] {
  if (node.dimensions.length > 0) return listElements(node);
  if (node.type.kind !== 'integer') return membersByPath.get(node.path) ?? [];
  const separator = node.notation === 'dataFile' ? '/' : '.';
  return Array.from({ length: node.type.byteSize * 8 }, (_, bitIndex) => ({
    ...node,
    path: `${node.path}${separator}${bitIndex}`,
    name: `${separator}${bitIndex}`,
    type: BIT_TYPE,
  }));
}

export function createRootNode(tag: TagInfo, keyPrefix = ''): TagNode {
  return { ...tag, key: keyPrefix + tag.path, depth: 0 };
}

/** Lists the visible rows in display order. Root nodes are passed through by reference. */
export function flattenTagTree(
  roots: readonly TagNode[],
  expandedKeys: ReadonlySet<string>,
  membersByPath: MembersByPath,
): readonly TagNode[] {
  if (expandedKeys.size === 0) return roots;
  const rows: TagNode[] = [];
  const visitNode = (node: TagNode) => {
    rows.push(node);
    if (!expandedKeys.has(node.key)) return;
    for (const child of listChildren(node, membersByPath)) {
      visitNode({
        ...child,
        key: `${node.key}\n${child.name}`,
        depth: node.depth + 1,
        isReadOnly: child.isReadOnly || node.isReadOnly,
      });
    }
  };
  roots.forEach(visitNode);
  return rows;
}
