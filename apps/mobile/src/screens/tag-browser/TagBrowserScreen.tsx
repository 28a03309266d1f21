import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LiveScreen } from '../../components/live/LiveScreen';
import { WriteSheet } from '../../components/live/WriteSheet';
import { Notice } from '../../components/Notice';
import { showMenu } from '../../components/overlay/dialogs';
import { Sheet } from '../../components/overlay/Sheet';
import { ScrollColumn } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { TagTreeList } from '../../components/tags/TagTreeList';
import { useTagTree } from '../../components/tags/useTagTree';
import { Text } from '../../components/Text';
import { SearchField } from '../../components/form/TextField';
import { usePrintReport } from '../../components/actions/usePrintReport';
import { formatCount } from '../../domain/common/format';
import type { Radix } from '../../domain/tags/formatTagValue';
import { hasOwnValue, type TagNode } from '../../domain/tags/tagTree';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useProjectState, useSession } from '../../hooks/useSession';
import { buildTagValuesReport } from '../../reports/tagValuesReport';
import { useTrendSetup } from '../../components/actions/useTrendSetup';
import { TagBrowserEmptyState } from './TagBrowserEmptyState';
import { TagDetail } from './TagDetail';

const REFRESH_INTERVALS_MS = [250, 500, 1000, 2000, 5000];

function RefreshRateButton() {
  const { store } = useSession();
  const currentIntervalMs = useProjectState((state) => state.project.refreshIntervalMs);
  const showRates = () =>
    showMenu(
      'Refresh rate',
      REFRESH_INTERVALS_MS.map((refreshIntervalMs) => ({
        label: `${refreshIntervalMs} ms`,
        isSelected: refreshIntervalMs === currentIntervalMs,
        onSelect: () => store.updateProject({ refreshIntervalMs }),
      })),
    );
  return (
    <Button
      label={`${currentIntervalMs} ms`}
      accessibilityLabel={`Refresh rate: ${currentIntervalMs} ms`}
      onPress={showRates}
    />
  );
}

export function TagBrowserScreen() {
  const { poller, store } = useSession();
  const isTablet = useIsTablet();
  const { showInTrend } = useTrendSetup();
  const { showPrintMenu } = usePrintReport();
  const [query, setQuery] = useState('');
  const [showsPinnedOnly, setShowsPinnedOnly] = useState(false);
  const [selectedNode, setSelectedNode] = useState<TagNode>();
  const [isWriting, setIsWriting] = useState(false);
  const [radixByPath, setRadixByPath] = useState<ReadonlyMap<string, Radix>>(new Map());
  const deferredQuery = useDeferredValue(query);
  const tree = useTagTree(deferredQuery, showsPinnedOnly);

  const printValues = () =>
    showPrintMenu('Values of the listed tags', async () => {
      const tags = [...new Map(tree.rows.filter(hasOwnValue).map((tag) => [tag.path, tag])).values()];
      const readings = await poller.readOnce(tags.map(({ path }) => path));
      return buildTagValuesReport({
        project: store.getState().project,
        tags,
        readings,
        getDescription: tree.getDescription,
      });
    });

  const list = (
    <>
      <ButtonRow>
        <SearchField
          label="Search tags"
          placeholder={tree.tagCount > 0 ? `Search ${formatCount(tree.tagCount, 'tag')}` : 'Type a tag path'}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
        <RefreshRateButton />
      </ButtonRow>
      {tree.error ? (
        <Notice tone="error" title="Not all tags could be listed" message={tree.error}>
          <Button label="Try again" onPress={tree.reloadTags} />
        </Notice>
      ) : null}
      {tree.rows.length > 0 ? (
        <TagTreeList
          tree={tree}
          selectedKey={selectedNode?.key}
          radixByPath={radixByPath}
          onSelect={setSelectedNode}
        />
      ) : (
        <ScrollColumn>
          <TagBrowserEmptyState
            tree={tree}
            isSearching={deferredQuery.trim() !== ''}
            showsPinnedOnly={showsPinnedOnly}
          />
        </ScrollColumn>
      )}
    </>
  );
  const detail = selectedNode && (
    <TagDetail
      tag={selectedNode}
      description={tree.getDescription(selectedNode.path)}
      radix={radixByPath.get(selectedNode.path)}
      onChangeRadix={(radix) => setRadixByPath(new Map(radixByPath).set(selectedNode.path, radix))}
      onShowTrend={() => {
        if (!isTablet) setSelectedNode(undefined);
        showInTrend(selectedNode.path);
      }}
      onWrite={() => setIsWriting(true)}
    />
  );

  return (
    <LiveScreen
      href="/live"
      layout="fill"
      actions={
        <>
          <IconButton
            icon={showsPinnedOnly ? 'star' : 'star-outline'}
            label={showsPinnedOnly ? 'Show all tags' : 'Show pinned tags only'}
            onPress={() => setShowsPinnedOnly(!showsPinnedOnly)}
          />
          <IconButton
            icon="print-outline"
            label="Print tag values"
            disabled={tree.rows.length === 0}
            onPress={printValues}
          />
        </>
      }
    >
      <SplitView sidebar={list} isCollapsed={!isTablet || tree.tagCount + tree.rows.length === 0}>
        <ScrollColumn>
          {selectedNode ? (
            <Text variant="sheetTitle">{selectedNode.path}</Text>
          ) : (
            <EmptyState
              icon="pricetag-outline"
              title="No tag selected"
              message="Select a tag to watch, pin or write it."
            />
          )}
          {detail}
        </ScrollColumn>
      </SplitView>
      {selectedNode && !isTablet && !isWriting && (
        <Sheet label="Tag" title={selectedNode.path} onClose={() => setSelectedNode(undefined)}>
          {detail}
        </Sheet>
      )}
      {selectedNode && isWriting && (
        <WriteSheet
          path={selectedNode.path}
          onClose={() => {
            setIsWriting(false);
            if (!isTablet) setSelectedNode(undefined);
          }}
        />
      )}
    </LiveScreen>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
