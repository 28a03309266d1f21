import { useIsFocused } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeroButton } from '../../components/HeroButton';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { runAction, showMenu } from '../../components/overlay/dialogs';
import { Screen } from '../../components/Screen';
import type { Project } from '../../domain/project/types';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { useBackupActions } from '../backup/useBackupActions';
import { OpenSampleButton } from '../sample/OpenSampleButton';
import { ProjectTile } from './ProjectTile';
import { useProjectActions } from './useProjectActions';

const TILE_TARGET_WIDTH = 230;

export function ProjectsScreen() {
  const { projects } = useRuntime();
  // This screen stays mounted behind the open project. Each tile selects its own summary, so that an edit there
  // does not re-render the grid.
  const projectIds = useStore(
    projects.state,
    useShallow((state) => state.summaries.map(({ project }) => project.id)),
  );
  const unreadableProjects = useStore(projects.state, (state) => state.unreadableProjects);
  const actions = useProjectActions();
  const backupActions = useBackupActions();
  const isFocused = useIsFocused();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const columnCount = Math.max(2, Math.floor(useWindowDimensions().width / TILE_TARGET_WIDTH));
  const isEmpty = projectIds.length + unreadableProjects.length === 0;

  const showProjectMenu = (project: Project) => {
    const index = projectIds.indexOf(project.id);
    const moveProject = (offset: number) => {
      const reorderedIds = projectIds.filter((id) => id !== project.id);
      reorderedIds.splice(index + offset, 0, project.id);
      projects.reorderProjects(reorderedIds);
    };
    const items = actions.createMenuItems(project);
    showMenu(project.name, [
      items.rename,
      ...backupActions.createMenuItems(project),
      index > 0 && { label: 'Move earlier', icon: 'arrow-up', onSelect: () => moveProject(-1) },
      index < projectIds.length - 1 && {
        label: 'Move later',
        icon: 'arrow-down',
        onSelect: () => moveProject(1),
      },
      items.delete,
    ]);
  };

  return (
    <Screen
      title="Projects"
      layout={isEmpty ? 'scroll' : 'canvas'}
      actions={
        <>
          <IconButton icon="download-outline" label="Import project" onPress={backupActions.importBackup} />
          <IconButton icon="add" label="New project" onPress={actions.createProject} />
        </>
      }
    >
      {isEmpty ? (
        <EmptyState
          icon="grid-outline"
          title="No projects yet"
          message="A project holds one machine: its controller, I/O list, faults and drawings."
        >
          <HeroButton isPrimary icon="add" title="Create a project" onPress={actions.createProject} />
          <OpenSampleButton />
          <HeroButton icon="download-outline" title="Import a backup" onPress={backupActions.importBackup} />
        </EmptyState>
      ) : (
        <Animated.ScrollView
          ref={scrollRef}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
        >
          {unreadableProjects.map(({ id, reason }) => (
            <Notice key={id} tone="error" title="A project cannot be read" message={reason}>
              <Button label="Repair…" onPress={() => actions.openProject(id)} />
              <Button
                label="Delete its files"
                onPress={() => actions.deleteProject({ id, name: 'Unreadable project' })}
              />
            </Notice>
          ))}
          <Sortable.Grid
            columns={columnCount}
            rowGap={spacing.md}
            columnGap={spacing.md}
            dragActivationDelay={350}
            activeItemScale={1.04}
            // Auto-scroll runs a callback on every frame while it is enabled.
            autoScrollEnabled={isFocused}
            scrollableRef={scrollRef}
            itemEntering={null}
            itemExiting={null}
            data={projectIds}
            onDragEnd={({ indexToKey }) =>
              runAction('The order could not be saved', () => projects.reorderProjects(indexToKey))
            }
            renderItem={({ item }) => (
              <ProjectTile
                projectId={item}
                columnCount={columnCount}
                onOpen={actions.openProject}
                onShowMenu={showProjectMenu}
                onDelete={actions.deleteProject}
              />
            )}
          />
        </Animated.ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
