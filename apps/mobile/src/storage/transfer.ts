import type { TaskMonitor } from '../domain/common/task';

export function sumByteSizes(sizedFiles: readonly { byteSize: number }[]): number {
  return sizedFiles.reduce((sum, file) => sum + file.byteSize, 0);
}

/** Runs a transfer that yields byte counts to its end, and reports them as a share of the size of `sizedFiles`. */
export async function runTransfer(
  transfer: Iterable<number>,
  sizedFiles: readonly { byteSize: number }[],
  monitor: TaskMonitor,
): Promise<void> {
  const totalByteCount = Math.max(1, sumByteSizes(sizedFiles));
  let transferredByteCount = 0;
  for (const byteCount of transfer) {
    transferredByteCount += byteCount;
    await monitor.reportProgress(transferredByteCount / totalByteCount);
  }
}
