import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../domain/common/format';
import { formatTagType, type Radix } from '../../domain/tags/formatTagValue';
import { hasOwnValue, isExpandable, type TagNode } from '../../domain/tags/tagTree';
import { createSelectedRowStyle, spacing, TOUCH_TARGET, useStyles, type Theme } from '../../theme';
import { GroupedList } from '../list/GroupedList';
import { Icon } from '../Icon';
import { getNameStyle, LiveValue } from '../live/ReadingView';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { isPinnedRoot, type TagTree } from './useTagTree';

const INDENT_WIDTH = 12;
const MAX_INDENT_DEPTH = 5;
const TEXT_OFFSET = 36;

interface TagRowProps {
  node: TagNode;
  description?: string;
  radix?: Radix;
  isExpanded: boolean;
  isSelected: boolean;
  onToggle: (node: TagNode) => void;
  onSelect: (node: TagNode) => void;
}

const TagRow = memo(function TagRow({
  node,
  description,
  radix,
  isExpanded,
  isSelected,
  onToggle,
  onSelect,
}: TagRowProps) {
  const styles = useStyles(createStyles);
  const indent = Math.min(node.depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;
  const isLeaf = hasOwnValue(node);
  const details = joinDetails(
    formatTagType(node.type, node.range ? [] : node.dimensions),
    node.isReadOnly && 'read-only',
    description,
  );
  const chevron = (
    <Icon
      name={isExpanded ? 'chevron-down' : 'chevron-forward'}
      size={16}
      color={isLeaf ? 'stale' : 'main'}
    />
  );
  const chevronStyle = [styles.chevron, { width: TOUCH_TARGET + indent, paddingLeft: spacing.md + indent }];
  return (
    <View style={isSelected && styles.selected}>
      <Touchable
        aria-expanded={isLeaf ? undefined : isExpanded}
        onPress={() => (isLeaf ? onSelect(node) : onToggle(node))}
        style={[styles.row, { paddingLeft: TEXT_OFFSET + indent }]}
      >
        {!isLeaf && <View style={chevronStyle}>{chevron}</View>}
        <View style={getNameStyle(node.name)}>
          <Text>{node.name}</Text>
          <Text variant="caption" numberOfLines={2}>
            {details || 'Typed path'}
          </Text>
        </View>
        {isPinnedRoot(node) && <Icon name="star" size={14} color="muted" />}
        {isLeaf && <LiveValue path={node.path} radix={radix} />}
      </Touchable>
      {isLeaf && isExpandable(node) && (
        <Touchable
          aria-label={`Bits of ${node.path}`}
          aria-expanded={isExpanded}
          onPress={() => onToggle(node)}
          style={chevronStyle}
        >
          {chevron}
        </Touchable>
      )}
    </View>
  );
});

function TruncationNote() {
  const styles = useStyles(createStyles);
  return (
    <Text variant="caption" style={styles.note}>
      More members match. Add part of the tag’s name, or an index such as [12].
    </Text>
  );
}

interface TagTreeListProps {
  tree: TagTree;
  selectedKey?: string;
  radixByPath?: ReadonlyMap<string, Radix>;
  onSelect: (node: TagNode) => void;
}

/** Only mounted rows subscribe to the poller, so only the visible tags are read. */
export function TagTreeList({ tree, selectedKey, radixByPath, onSelect }: TagTreeListProps) {
  return (
    <GroupedList
      scrollResetKey={tree.query}
      data={tree.rows}
      keyExtractor={({ key }) => key}
      ListFooterComponent={tree.isTruncated ? TruncationNote : undefined}
      renderRow={(node) => (
        <TagRow
          node={node}
          description={tree.getDescription(node.path)}
          radix={radixByPath?.get(node.path)}
          isExpanded={tree.expandedKeys.has(node.key)}
          isSelected={node.key === selectedKey}
          onToggle={tree.toggleNode}
          onSelect={onSelect}
        />
      )}
    />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    selected: createSelectedRowStyle(colors),
    row: {
      minHeight: 54,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      columnGap: spacing.sm,
      paddingRight: spacing.md,
      paddingVertical: spacing.sm,
    },
    chevron: { position: 'absolute', top: 0, bottom: 0, left: 0, justifyContent: 'center' },

    note: { padding: spacing.md },
  });
