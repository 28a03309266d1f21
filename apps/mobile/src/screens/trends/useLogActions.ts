import {
  confirmAction,
  runAction,
  showMenu,
  showMessage,
  type MenuItem,
} from '../../components/overlay/dialogs';
import { runTask } from '../../components/overlay/runTask';
import { formatByteSize, formatDateTime } from '../../domain/common/format';
import type { TaskMonitor } from '../../domain/common/task';
import type { TrendSession } from '../../domain/trends/types';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { CSV_MIME_TYPE } from '../../domain/common/csv';
import { getFileName } from '../../storage/paths';
import { exportLogArchive, exportLogFile } from '../../storage/trend-log/exportTrendLog';
import type { LogFileInfo } from '../../storage/trend-log/TrendLogFiles';

export function useLogActions() {
  const runtime = useRuntime();
  const { trends, store } = useSession();
  const { logFiles } = trends;

  const shareExport = (
    fileName: string,
    mimeType: string,
    writeExport: (outputPath: string, monitor: TaskMonitor) => Promise<void>,
  ) =>
    runTask({ title: 'Preparing the log', failureTitle: 'The log could not be shared' }, async (monitor) => {
      const outputPath = runtime.createExportPath(`${store.getState().project.name} - ${fileName}`);
      await writeExport(outputPath, monitor).catch((error: unknown) => {
        runtime.services.files.deletePath(outputPath);
        throw error;
      });
      await runtime.services.system.shareFile(outputPath, mimeType);
    });

  const shareFile = (file: LogFileInfo) =>
    shareExport(getFileName(file.path), CSV_MIME_TYPE, (outputPath, monitor) =>
      exportLogFile(logFiles, file, outputPath, monitor),
    );

  const shareLog = (log: TrendSession) => {
    trends.flushLog();
    const files = logFiles.listFiles(log);
    if (!files[0]) return showMessage('The log could not be shared', 'Its files are not on this device.');
    if (files.length === 1) return shareFile(files[0]);
    return showMenu('Share log', [
      {
        label: `All ${files.length} files as ZIP`,
        icon: 'archive-outline',
        onSelect: () =>
          shareExport(log.logFile.replace(/csv$/, 'zip'), 'application/zip', (outputPath, monitor) =>
            exportLogArchive(logFiles, files, outputPath, monitor),
          ),
      },
      ...files.map((file, index): MenuItem => ({
        label: `Part ${index + 1} as CSV`,
        description: formatByteSize(file.byteSize),
        icon: 'document-text-outline',
        onSelect: () => shareFile(file),
      })),
    ]);
  };

  /** Resolves with true if the log was deleted. */
  const deleteLog = async (log: TrendSession) => {
    const isConfirmed = await confirmAction({
      title: `Delete the log of ${formatDateTime(log.startedAt)}?`,
      message: `${log.stoppedAt ? '' : 'This log is still running. '}Its files are deleted from this device. This cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await runAction('The log could not be deleted', () => trends.deleteLog(log));
    return !store.getState().trendSessions.some(({ id }) => id === log.id);
  };

  return { shareLog, deleteLog };
}
