import {
  createContext,
  startTransition,
  use,
  useDeferredValue,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, type NativeScrollEvent } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useIsScreenVisible } from '../../hooks/useScreenVisibility';
import { spacing } from '../../theme';
import { ProjectTile, setSwipedTile, TilePlaceholder, type ProjectTileProps } from './ProjectTile';
import { listRowHeights, MIN_CONTENT_HEIGHT } from './useRowHeight';

const TILE_TARGET_WIDTH = 230;
/** Two tiles that each hold the longest IP address. */
const TWO_COLUMN_MIN_WIDTH = 312;
const OVERSCAN_ROW_COUNT = 1;
/** The gap between rows and a tile's two borders. */
const ROW_SPACING = spacing.md + 2;

/** A context, because a new `renderItem` would render every cell of the grid again. */
const MountedTilesContext = createContext({ startIndex: 0, endIndex: 0, draggedId: '' });

/** Every navigation visits all mounted components, so only the tiles near the viewport are mounted. */
function GridCell({ index, ...props }: ProjectTileProps & { index: number }) {
  const { startIndex, endIndex, draggedId } = use(MountedTilesContext);
  const isMounted = (index >= startIndex && index < endIndex) || props.projectId === draggedId;
  return isMounted ? <ProjectTile {...props} /> : <TilePlaceholder projectId={props.projectId} />;
}

/** `width` is the window width divided by the font scale. */
function computeColumnCount(width: number): number {
  return width < TWO_COLUMN_MIN_WIDTH ? 1 : Math.max(2, Math.floor(width / TILE_TARGET_WIDTH));
}

/** Counts from the end of the content, which makes the header's height irrelevant. */
function findFirstVisibleRow(
  rowHeights: readonly number[],
  { contentOffset, contentSize }: NativeScrollEvent,
) {
  let rowTop = contentSize.height;
  let rowIndex = rowHeights.length;
  while (rowIndex > 0 && rowTop > contentOffset.y) {
    rowIndex -= 1;
    rowTop -= rowHeights[rowIndex]! + ROW_SPACING;
  }
  return rowIndex;
}

interface ProjectGridProps extends Pick<ProjectTileProps, 'onOpen' | 'onShowMenu' | 'onDelete'> {
  projectIds: string[];
  header: ReactNode;
  onReorder: (projectIds: string[]) => void;
}

export function ProjectGrid({
  projectIds,
  header,
  onReorder,
  onOpen,
  onShowMenu,
  onDelete,
}: ProjectGridProps) {
  // Deferred, because enabling auto-scroll restarts the animation callbacks of every cell.
  const isVisible = useDeferredValue(useIsScreenVisible());
  useEffect(() => setSwipedTile(undefined), [isVisible]);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { width, height, fontScale } = useWindowDimensions();
  const [scrolledRowIndex, setScrolledRowIndex] = useState(0);
  const [draggedId, setDraggedId] = useState('');
  const columnCount = computeColumnCount(width / fontScale);
  const visibleRowCount = Math.ceil(height / (MIN_CONTENT_HEIGHT + ROW_SPACING));
  const rowCount = Math.ceil(projectIds.length / columnCount);
  // A deletion or a rotation can shorten the content without a scroll event.
  const firstRowIndex = Math.min(scrolledRowIndex, rowCount - visibleRowCount);
  const overscanRowCount = isVisible ? OVERSCAN_ROW_COUNT : 0;
  const startIndex = (firstRowIndex - overscanRowCount) * columnCount;
  const endIndex = (firstRowIndex + visibleRowCount + overscanRowCount) * columnCount;
  return (
    <Animated.ScrollView
      ref={scrollRef}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        const rowIndex = findFirstVisibleRow(listRowHeights(projectIds, columnCount), nativeEvent);
        startTransition(() => setScrolledRowIndex(rowIndex));
      }}
      contentContainerStyle={styles.content}
    >
      {header}
      <MountedTilesContext value={{ startIndex, endIndex, draggedId }}>
        <Sortable.Grid
          columns={columnCount}
          rowGap={spacing.md}
          columnGap={spacing.md}
          dragActivationDelay={350}
          activeItemScale={1.04}
          // Auto-scroll runs a callback on every frame while it is enabled.
          autoScrollEnabled={isVisible}
          scrollableRef={scrollRef}
          itemEntering={null}
          itemExiting={null}
          data={projectIds}
          onDragStart={({ key }) => {
            setSwipedTile(undefined);
            setDraggedId(key);
          }}
          onDragEnd={({ indexToKey }) => onReorder(indexToKey)}
          renderItem={({ item, index }) => (
            <GridCell
              index={index}
              projectId={item}
              columnCount={columnCount}
              onOpen={onOpen}
              onShowMenu={onShowMenu}
              onDelete={onDelete}
            />
          )}
        />
      </MountedTilesContext>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
