import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeroButton } from '../../components/HeroButton';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { runAction, showMenu } from '../../components/overlay/dialogs';
import { Screen } from '../../components/Screen';
import { ScreenVisibilityProvider } from '../../components/ScreenVisibilityProvider';
import type { Project } from '../../domain/project/types';
import { useRuntime } from '../../hooks/useRuntime';
import { useBackupActions } from './backup/useBackupActions';
import { OpenSampleButton } from './OpenSampleButton';
import { ProjectGrid } from './ProjectGrid';
import { useProjectActions } from './useProjectActions';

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
        <ScreenVisibilityProvider>
          <ProjectGrid
            projectIds={projectIds}
            header={unreadableProjects.map(({ id, reason }) => (
              <Notice key={id} tone="error" title="A project cannot be read" message={reason}>
                <Button label="Repair…" onPress={() => actions.openProject(id)} />
                <Button
                  label="Delete its files"
                  onPress={() => actions.deleteProject({ id, name: 'Unreadable project' })}
                />
              </Notice>
            ))}
            onReorder={(reorderedIds) =>
              runAction('The order could not be saved', () => projects.reorderProjects(reorderedIds))
            }
            onOpen={actions.openProject}
            onShowMenu={showProjectMenu}
            onDelete={actions.deleteProject}
          />
        </ScreenVisibilityProvider>
      )}
    </Screen>
  );
}
