import { router } from 'expo-router';

import { offerActivation } from '../../components/actions/offerActivation';
import { confirmAction, runAction, type MenuItem } from '../../components/overlay/dialogs';
import { promptForName } from '../../components/overlay/promptForName';
import { hideToast } from '../../components/overlay/Toast';
import type { Project } from '../../domain/project/types';
import { useRuntime } from '../../hooks/useRuntime';
import { StoredFileError } from '../../storage/versionedFile';
import { confirmRepair } from './confirmRepair';

/** The user flows that create, open, rename and delete projects, each with its questions and error messages. */
export function useProjectActions() {
  const { projects } = useRuntime();

  const openOrRepairProject = async (projectId: string) => {
    try {
      return projects.openProject(projectId);
    } catch (error) {
      if (!(error instanceof StoredFileError)) throw error;
    }
    return (await projects.repairProject(projectId, confirmRepair))
      ? projects.openProject(projectId)
      : undefined;
  };

  /** Resolves with true if the project is open afterwards. */
  const switchProject = async (projectId: string) => {
    const warning = projects.findSession(projectId)
      ? undefined
      : projects.state.getState().session?.getCloseWarning();
    if (
      warning &&
      !(await confirmAction({
        title: 'Open another project?',
        message: warning,
        confirmLabel: 'Stop and open',
        isDestructive: true,
      }))
    ) {
      return false;
    }
    // A toast's Undo action refers to the project that is about to close.
    hideToast();
    return (
      (await runAction('The project could not be opened', () => openOrRepairProject(projectId))) !== undefined
    );
  };

  const openProject = async (projectId: string) => {
    if (await switchProject(projectId)) router.navigate('/project');
  };

  /**
   * Resolves with true if the licence allows another project, after offering to delete the sample project unless
   * that is `retainedProjectId`.
   */
  const requestProjectCapacity = async ({ retainedProjectId }: { retainedProjectId?: string } = {}) => {
    if (projects.canAddProject()) return true;
    const { summaries } = projects.state.getState();
    const sample =
      summaries.length === 1 ? summaries.find(({ project }) => project.isSample)?.project : undefined;
    if (!sample || sample.id === retainedProjectId) {
      await offerActivation('projectLimit');
      return false;
    }
    const choice = await offerActivation('projectLimit', {
      label: 'Delete the sample project',
      message: `Or delete “${sample.name}”, with everything that you changed in it, to make room.`,
    });
    if (choice === 'alternative')
      await runAction('The project could not be deleted', () => projects.deleteProject(sample.id));
    return projects.canAddProject();
  };

  const createProject = async () => {
    if (!(await requestProjectCapacity())) return;
    const name = await promptForName({
      title: 'New project',
      confirmLabel: 'Create',
      placeholder: 'e.g. Line 3',
    });
    if (!name) return;
    await runAction('The project could not be created', () => {
      const { id } = projects.addProject({ fields: { name } });
      if (!projects.state.getState().session) projects.openProject(id);
    });
  };

  const renameProject = async (project: Project) => {
    const name = await promptForName({
      title: 'Rename project',
      confirmLabel: 'Rename',
      initialName: project.name,
    });
    if (name) projects.renameProject(project.id, name);
  };

  const deleteProject = async ({ id, name }: Pick<Project, 'id' | 'name'>) => {
    const isConfirmed = await confirmAction({
      title: `Delete “${name}”?`,
      message:
        'Its I/O checks, photos, schemas and logs are deleted from this device. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    hideToast();
    if (router.canDismiss()) router.dismissAll();
    await runAction('The project could not be deleted', () => projects.deleteProject(id));
  };

  const createMenuItems = (project: Project): Record<'rename' | 'delete', MenuItem> => ({
    rename: { label: 'Rename', icon: 'pencil-outline', onSelect: () => renameProject(project) },
    delete: {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onSelect: () => deleteProject(project),
    },
  });

  return {
    switchProject,
    openProject,
    requestProjectCapacity,
    createProject,
    deleteProject,
    createMenuItems,
  };
}
