import type { TaskMonitor } from '../../domain/common/task';
import { getFileName } from '../paths';
import { runTransfer } from '../transfer';
import { writeZip } from '../zipWriter';
import type { LogFileInfo, TrendLogFiles } from './TrendLogFiles';

/** Copies the complete rows of `file`, so that the recipient sees neither a growing file nor a cut value. */
export async function exportLogFile(
  logFiles: TrendLogFiles,
  file: LogFileInfo,
  outputPath: string,
  monitor: TaskMonitor,
): Promise<void> {
  logFiles.files.writeFile(outputPath, '');
  for (const { bytes, offset } of logFiles.readChunks(file)) {
    logFiles.files.appendFile(outputPath, bytes);
    await monitor.reportProgress(offset / file.byteSize);
  }
}

/** Streams the complete rows of `fileInfos` into one ZIP archive. */
export async function exportLogArchive(
  logFiles: TrendLogFiles,
  fileInfos: readonly LogFileInfo[],
  outputPath: string,
  monitor: TaskMonitor,
): Promise<void> {
  const sources = fileInfos.map((file) => ({
    name: getFileName(file.path),
    chunks: logFiles.readChunks(file),
    isCompressed: true,
  }));
  await runTransfer(writeZip(logFiles.files, outputPath, sources), fileInfos, monitor);
}
