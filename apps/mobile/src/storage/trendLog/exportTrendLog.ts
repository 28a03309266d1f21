import { Zip, ZipDeflate } from 'fflate';

import type { TaskMonitor } from '../../domain/common/task';
import { getFileName } from '../paths';
import { sumByteSizes, type LogFileInfo, type TrendLogFiles } from './TrendLogFiles';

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
  const outputChunks: Uint8Array[] = [];
  const archive = new Zip((error, bytes) => {
    if (error) throw error;
    outputChunks.push(bytes);
  });
  const flushOutput = () => {
    for (const bytes of outputChunks.splice(0)) logFiles.files.appendFile(outputPath, bytes);
  };
  const totalByteSize = sumByteSizes(fileInfos);
  let readByteSize = 0;
  for (const file of fileInfos) {
    const entry = new ZipDeflate(getFileName(file.path), { level: 1 });
    archive.add(entry);
    for (const { bytes } of logFiles.readChunks(file)) {
      entry.push(bytes);
      flushOutput();
      await monitor.reportProgress((readByteSize += bytes.length) / totalByteSize);
    }
    entry.push(new Uint8Array(0), true);
  }
  archive.end();
  flushOutput();
}
