import { useState } from 'react';

import { runAction } from '../../components/overlay/dialogs';
import { runTask } from '../../components/overlay/runTask';
import { showToast } from '../../components/overlay/Toast';
import { getErrorMessage } from '../../domain/common/format';
import { scaleProgress, TaskCancelledError, type TaskMonitor } from '../../domain/common/task';
import { useServices } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import {
  buildPreview,
  detectSettings,
  type ImportPreview,
  type ImportSettings,
  type ImportTargets,
} from '../../import-export/buildPreview';
import { commitImport } from '../../import-export/commitImport';
import { detectListType } from '../../import-export/detectListType';
import { loadImportRecords, loadLastImport, type LastImport } from '../../import-export/lastImport';
import type { ListType } from '../../import-export/listTypes';
import { readImportFile } from '../../import-export/read/readImportFile';
import { countPlannedRows, omitUpdates } from '../../import-export/summarizePlan';
import { findEditedRecordIds, undoImport } from '../../import-export/undoImport';
import type { PickedFile } from '../../services';
import type { FileStore } from '../../storage/FileStore';
import { confirmUndo } from './confirmUndo';
import { confirmUpdates } from './confirmUpdates';

export interface ImportDraft {
  settings: ImportSettings;
  /** The project's records that the preview was compared with. */
  targets: ImportTargets;
  preview?: ImportPreview;
  /** Why there is no preview. The user may be able to correct `settings`. */
  problem?: string;
}

const READING_SHARE = 0.6;
const READ_TASK = { title: 'Reading the file', failureTitle: 'The file could not be read' };
const IMPORT_TASK = { title: 'Importing', failureTitle: 'Nothing was imported' };
const UNDO_TASK = { title: 'Undoing the import', failureTitle: 'The import could not be undone' };

async function createDraft(
  settings: ImportSettings,
  targets: ImportTargets,
  monitor: TaskMonitor,
): Promise<ImportDraft> {
  try {
    await monitor.reportProgress(0);
    return { settings, targets, preview: await buildPreview(settings, targets, monitor) };
  } catch (error) {
    if (error instanceof TaskCancelledError) throw error;
    return { settings, targets, problem: getErrorMessage(error) };
  }
}

/** Deletes the temporary copy afterwards, since it can be as large as 64 MB. */
function readPickedFile(files: FileStore, { path, name, byteSize }: PickedFile, monitor: TaskMonitor) {
  const readBytes = (length?: number) =>
    files.readBytes(path, length === undefined ? undefined : { offset: 0, length });
  return readImportFile({ name, byteSize, readBytes }, monitor).finally(() => files.deletePath(path));
}

/** The steps of an import: choose a file, correct the preview, import, undo. */
export function useImport() {
  const { files, pickers } = useServices();
  const { store } = useSession();
  const [draft, setDraft] = useState<ImportDraft>();
  const [storedImport] = useState(() => loadLastImport(store, files));
  const [lastImport, setLastImport] = useState(storedImport);

  /** Without `type`, the file's columns decide. */
  const chooseFile = async (type: ListType | undefined) => {
    const file = await runAction('The file could not be opened', () => pickers.pickDocument());
    if (!file) return;
    await runTask(READ_TASK, async (monitor) => {
      const content = await readPickedFile(files, file, scaleProgress(monitor, 0, READING_SHARE));
      setDraft(
        await createDraft(
          detectSettings(file.name, content, type ?? detectListType(content)),
          store.getState(),
          scaleProgress(monitor, READING_SHARE, 1),
        ),
      );
    });
  };

  const changeSettings = (settings: ImportSettings) =>
    runTask(READ_TASK, async (monitor) => setDraft(await createDraft(settings, store.getState(), monitor)));

  const importDraft = async ({ settings, targets, preview }: ImportDraft) => {
    if (!preview) return;
    const { ioPoints, alarmDefinitions } = store.getState();
    if (ioPoints !== targets.ioPoints || alarmDefinitions !== targets.alarmDefinitions) {
      await changeSettings(settings);
      showToast('The project changed meanwhile. Check the new preview.');
      return;
    }
    const choice = countPlannedRows(preview.plan).updatedCount > 0 ? await confirmUpdates(preview) : 'update';
    if (!choice) return;
    await runTask(IMPORT_TASK, async (monitor) => {
      await monitor.reportProgress(0);
      setLastImport(
        commitImport(store, files, choice === 'update' ? preview : omitUpdates(preview), settings.fileName),
      );
      setDraft(undefined);
    });
  };

  const undoLastImport = async (summary: LastImport) => {
    const records = await runTask(UNDO_TASK, () => loadImportRecords(store, files, summary));
    if (!records) return;
    const policy = await confirmUndo(summary, findEditedRecordIds(records, store.getState()).size);
    if (!policy) return;
    await runTask(UNDO_TASK, async (monitor) => {
      await monitor.reportProgress(0);
      undoImport(store, files, summary, records, policy);
      setLastImport(undefined);
      showToast('Import undone');
    });
  };

  return {
    draft,
    lastImport,
    isLastImportNew: lastImport !== undefined && lastImport !== storedImport,
    chooseFile,
    changeSettings,
    discardDraft: () => setDraft(undefined),
    importDraft,
    undoLastImport,
  };
}
