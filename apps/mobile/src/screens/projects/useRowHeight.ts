import type { LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createStore } from 'zustand/vanilla';

import { useRuntime } from '../../hooks/useRuntime';

export const MIN_CONTENT_HEIGHT = 178;

/** The height that each tile's content needs, by project ID. A measurement re-renders only the shorter tiles of its row. */
const contentHeightStore = createStore<Record<string, number>>(() => ({}));

export function useContentHeight(projectId: string): number {
  return useStore(contentHeightStore, (heights) => heights[projectId] ?? MIN_CONTENT_HEIGHT);
}

/** Returns the height of the tallest content in each grid row. */
export function listRowHeights(projectIds: readonly string[], columnCount: number): number[] {
  const heights = projectIds.map((id) => contentHeightStore.getState()[id] ?? MIN_CONTENT_HEIGHT);
  return Array.from({ length: Math.ceil(heights.length / columnCount) }, (_, rowIndex) =>
    Math.max(...heights.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)),
  );
}

/** Gives the tiles of a grid row one height. The sortable grid positions each tile absolutely, so none stretches. */
export function useRowHeight(projectId: string, columnCount: number) {
  const rowProjectIds = useStore(
    useRuntime().projects.state,
    useShallow(({ summaries }) => {
      const index = summaries.findIndex(({ project }) => project.id === projectId);
      const rowStartIndex = index - (index % columnCount);
      return summaries.slice(rowStartIndex, rowStartIndex + columnCount).map(({ project }) => project.id);
    }),
  );
  const minHeight = useStore(contentHeightStore, (heights) => {
    const rowHeight = Math.max(...rowProjectIds.map((id) => heights[id] ?? 0));
    return rowHeight > (heights[projectId] ?? Infinity) ? rowHeight : undefined;
  });
  const measureContent = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.height !== contentHeightStore.getState()[projectId])
      contentHeightStore.setState({ [projectId]: layout.height });
  };
  return { minHeight, measureContent };
}
