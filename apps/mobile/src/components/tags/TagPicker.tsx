import { useDeferredValue, useState } from 'react';

import type { TagNode } from '../../domain/tags/tagTree';
import type { TagType } from '../../domain/tags/types';
import { useIsLive } from '../../hooks/useConnection';
import { EmptyState, LoadingState } from '../EmptyState';
import { ConnectionStrip } from '../live/ConnectionStrip';
import { Notice } from '../Notice';
import { Sheet } from '../overlay/Sheet';
import { SearchField } from '../form/TextField';
import { TagTreeList } from './TagTreeList';
import { UNRESOLVED_TYPE } from './useResolvedTags';
import { useTagTree } from './useTagTree';

export interface TagPickerProps {
  /** The kinds that may be chosen; all by default. A path whose type is unknown, as when offline, is accepted. */
  acceptedKinds?: readonly TagType['kind'][];
  /** `type` is undefined if the path could not be read. */
  onSelect: (path: string, type: TagType | undefined) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function TagPicker({ acceptedKinds, onSelect, onClose }: TagPickerProps) {
  const [query, setQuery] = useState('');
  const [rejectedNode, setRejectedNode] = useState<TagNode>();
  const tree = useTagTree(useDeferredValue(query));
  const isLive = useIsLive();
  const selectNode = (node: TagNode) => {
    const type = node.type === UNRESOLVED_TYPE ? undefined : node.type;
    if (type && acceptedKinds && !acceptedKinds.includes(type.kind)) return setRejectedNode(node);
    onSelect(node.path, type);
    onClose();
  };
  return (
    <Sheet layout="fill" title="Choose a tag" onClose={onClose} footer={<ConnectionStrip />}>
      <SearchField label="Search or type a path" value={query} onChangeText={setQuery} />
      {rejectedNode && (
        <Notice
          tone="warning"
          title={`${rejectedNode.path} is a ${rejectedNode.type.name}, which cannot be used here`}
        />
      )}
      {tree.rows.length > 0 && <TagTreeList tree={tree} onSelect={selectNode} />}
      {tree.rows.length === 0 &&
        (tree.status === 'loading' ? (
          <LoadingState label="Reading the tag list…" />
        ) : (
          <EmptyState
            icon="search"
            title="No tags to show"
            message={
              isLive
                ? 'Type the full path, such as Motor[3].Speed.'
                : 'Connect to browse the tags, or type the full path.'
            }
          />
        ))}
    </Sheet>
  );
}
