import { router } from 'expo-router';

import { runAction, showMessage, type MenuItem } from '../../../components/overlay/dialogs';
import { runTask } from '../../../components/overlay/runTask';
import { showToast } from '../../../components/overlay/Toast';
import { planMerge } from '../../../domain/backup/planMerge';
import { formatCount } from '../../../domain/common/format';
import type { Project } from '../../../domain/project/types';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  duplicateProject,
  exportBackup,
  mergeBackup,
  restoreBackup,
  runWithStagingDirectory,
  suggestCopyName,
} from '../../../runtime/backups';
import { extractBackup, type ExtractedBackup } from '../../../storage/backup/extractBackup';
import { useProjectActions } from '../useProjectActions';
import { promptForDuplicate } from './promptForDuplicate';
import { promptForImportMode } from './promptForImportMode';
import { promptForMerge } from './promptForMerge';

const IMPORT_FAILURE_TITLE = 'Nothing was imported';

/** The user flows that back up, import, merge and duplicate projects. */
export function useBackupActions() {
  const runtime = useRuntime();
  const { projects, services } = runtime;
  const { switchProject, requestProjectCapacity } = useProjectActions();

  const shareBackup = async (project: Project) => {
    const archivePath = await runTask(
      { title: 'Making the backup', failureTitle: 'The backup could not be made' },
      (monitor) => exportBackup(runtime, project.id, monitor),
    );
    if (archivePath) await services.system.shareFile(archivePath, 'application/zip');
  };

  const offerDuplicate = async (project: Project) => {
    if (!(await requestProjectCapacity({ retainedProjectId: project.id }))) return;
    const options = await promptForDuplicate(suggestCopyName(runtime, project.name));
    if (!options) return;
    const duplicate = await runTask(
      { title: 'Duplicating the project', failureTitle: 'The project could not be duplicated' },
      (monitor) => duplicateProject(runtime, project.id, options, monitor),
    );
    if (!duplicate) return;
    if (router.canDismiss()) router.dismissAll();
    showToast(`“${duplicate.name}” added`);
  };

  const offerMerge = async (backup: ExtractedBackup) => {
    await switchProject(backup.project.id);
    const store = projects.findSession(backup.project.id)?.store;
    if (!store) return;
    const plan = planMerge(store.getState(), backup.collections);
    if (
      plan.updatedPoints.length +
        plan.addedPoints.length +
        plan.conflicts.length +
        plan.restoredPoints.length ===
      0
    )
      return showMessage(
        'Nothing to merge',
        'This device already has every I/O result in the backup, or a later one.',
      );
    const choices = await promptForMerge(plan);
    if (choices)
      showToast(`${formatCount(mergeBackup(runtime, store, backup, plan, choices), 'point')} merged`);
  };

  const applyBackup = async (backup: ExtractedBackup) => {
    const existingSummary = projects.state
      .getState()
      .summaries.find(({ project }) => project.id === backup.project.id);
    if (existingSummary) {
      const mode = await promptForImportMode(existingSummary.project.name, backup.createdAt);
      if (mode === undefined) return;
      if (mode === 'merge') return offerMerge(backup);
    }
    if (await requestProjectCapacity()) showToast(`“${restoreBackup(runtime, backup).name}” imported`);
  };

  /** The archive is verified first, because making room under the licence limit can delete the sample project. */
  const importBackup = () =>
    runAction(IMPORT_FAILURE_TITLE, async () => {
      const file = await services.pickers.pickDocument();
      if (!file) return;
      await runWithStagingDirectory(runtime, async (stagingDirectory) => {
        const backup = await runTask(
          { title: 'Reading the backup', failureTitle: IMPORT_FAILURE_TITLE },
          (monitor) => extractBackup(services.files, file.path, stagingDirectory, monitor),
        );
        services.files.deletePath(file.path);
        if (backup) await applyBackup(backup);
      });
    });

  const createMenuItems = (project: Project): MenuItem[] => [
    {
      label: 'Back up',
      description: 'One zip file with photos and logs',
      icon: 'share-outline',
      onSelect: () => shareBackup(project),
    },
    { label: 'Duplicate', icon: 'copy-outline', onSelect: () => offerDuplicate(project) },
  ];

  return { importBackup, createMenuItems };
}
