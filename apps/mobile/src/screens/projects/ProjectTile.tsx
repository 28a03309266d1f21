import { useRef, useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { getIoStatusColor, IoStatusBar } from '../../components/io/IoStatusBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../domain/common/format';
import { getStatusPercentage, getTotalCount } from '../../domain/io/statusCounts';
import { IO_STATUS_LABELS, IO_STATUSES, type IoStatusCounts } from '../../domain/io/types';
import type { Project } from '../../domain/project/types';
import { useRuntime } from '../../hooks/useRuntime';
import { useVisibleStore } from '../../hooks/useScreenVisibility';
import { radius, spacing, useStyles, useTheme, type Theme } from '../../theme';
import { MIN_CONTENT_HEIGHT, useContentHeight, useRowHeight } from './useRowHeight';

export interface ProjectTileProps {
  projectId: string;
  columnCount: number;
  onOpen: (projectId: string) => void;
  onShowMenu: (project: Project) => void;
  onDelete: (project: Project) => void;
}

let swipedTileRef: RefObject<SwipeableMethods | null> | undefined;

/** Records the one tile that may show its Delete action, and closes the previous one. */
export function setSwipedTile(tileRef: typeof swipedTileRef): void {
  if (swipedTileRef !== tileRef) swipedTileRef?.current?.close();
  swipedTileRef = tileRef;
}

function StatusLegend({ counts }: { counts: IoStatusCounts }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  return IO_STATUSES.map((status) => {
    const isProblem = status === 'problem' && counts.problem > 0;
    return (
      <View key={status} style={styles.legendRow}>
        <View style={[styles.legendMarker, { backgroundColor: getIoStatusColor(theme, status) }]} />
        <Text variant="caption" color={isProblem ? 'error' : 'muted'} style={styles.legendLabel}>
          {`${IO_STATUS_LABELS[status]} `}
        </Text>
        <Text variant="captionStrong">{`${getStatusPercentage(counts, status)} %`}</Text>
      </View>
    );
  });
}

/** Keeps the size of a tile that is not mounted. */
export function TilePlaceholder({ projectId }: Pick<ProjectTileProps, 'projectId'>) {
  const styles = useStyles(createStyles);
  return <View style={[styles.tile, styles.placeholder, { height: useContentHeight(projectId) }]} />;
}

export function ProjectTile({ projectId, columnCount, onOpen, onShowMenu, onDelete }: ProjectTileProps) {
  const styles = useStyles(createStyles);
  const [isSwiped, setIsSwiped] = useState(false);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { minHeight, measureContent } = useRowHeight(projectId, columnCount);
  const { projects } = useRuntime();
  const summary = useVisibleStore(projects.state, (state) =>
    state.summaries.find(({ project }) => project.id === projectId),
  );
  const isOpen = useVisibleStore(
    projects.state,
    (state) => state.session?.store.getState().project.id === projectId,
  );
  if (!summary) return null;
  const { project, ioCounts } = summary;
  const totalCount = getTotalCount(ioCounts);
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        setIsSwiped(true);
        setSwipedTile(swipeableRef);
      }}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
      renderRightActions={(_progress, _translation, swipeable) =>
        isSwiped ? (
          <Touchable
            aria-label={`Delete ${project.name}`}
            style={styles.deleteAction}
            onPress={() => {
              swipeable.close();
              onDelete(project);
            }}
          >
            <Icon name="trash-outline" color="error" />
            <Text variant="captionStrong" color="error">
              Delete
            </Text>
          </Touchable>
        ) : (
          <View style={styles.deleteAction} />
        )
      }
    >
      <View style={[styles.tile, isOpen && styles.openTile]}>
        <Touchable
          aria-label={`Open ${project.name}`}
          // A pointer that ends a swipe over the tile also produces a press.
          onPress={() => !isSwiped && onOpen(projectId)}
          onLongPress={() => undefined}
          delayLongPress={350}
          style={{ minHeight }}
        >
          <View style={styles.content} onLayout={measureContent}>
            <View>
              <Text variant="headline" numberOfLines={3} style={styles.name}>
                {project.name}
              </Text>
              <Text variant="caption">
                {project.useSimulator ? 'Simulator' : (project.controllerIp ?? 'No controller')}
              </Text>
            </View>
            {totalCount === 0 ? (
              <Text variant="caption">No I/Os</Text>
            ) : (
              <>
                <IoStatusBar counts={ioCounts} />
                <View>
                  <StatusLegend counts={ioCounts} />
                </View>
                <Text variant="caption" color={ioCounts.problem > 0 ? 'error' : 'muted'}>
                  {ioCounts.problem > 0
                    ? formatCount(ioCounts.problem, 'problem')
                    : formatCount(totalCount, 'I/O')}
                </Text>
              </>
            )}
          </View>
        </Touchable>
        <View style={styles.menuButton}>
          <IconButton
            icon="ellipsis-vertical"
            color="muted"
            label={`More for ${project.name}`}
            onPress={() => onShowMenu(project)}
          />
        </View>
      </View>
    </Swipeable>
  );
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    container: { borderRadius: radius.lg },
    tile: {
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    placeholder: { boxSizing: 'content-box' },
    openTile: { borderColor: colors.accent },
    content: { minHeight: MIN_CONTENT_HEIGHT, gap: spacing.sm, padding: spacing.md },
    name: { marginRight: spacing.xxl },
    menuButton: { position: 'absolute', top: 0, right: 0 },
    legendRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    legendMarker: { width: 8, height: 8, borderRadius: radius.pill },
    legendLabel: { flex: 1 },
    deleteAction: {
      width: 84,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      backgroundColor: tones.error.fill,
    },
  });
