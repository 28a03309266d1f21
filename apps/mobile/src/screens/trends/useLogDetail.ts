import { useEffect, useState } from 'react';

import { runAction } from '../../components/overlay/dialogs';
import { TaskCancelledError } from '../../domain/common/task';
import type { SampleBuffer } from '../../domain/trends/SampleBuffer';
import type { TimeRange } from '../../domain/trends/types';
import type { LoadedTrendLog, TrendLogDetail } from '../../storage/trend-log/loadTrendLog';

/** Lets a gesture end before files are read. */
const READ_DELAY_MS = 150;

/** Starts a read that yields after every chunk, and returns the function that cancels it. */
function scheduleDetailRead(
  loadedLog: LoadedTrendLog,
  range: TimeRange,
  onRead: (detail: TrendLogDetail) => void,
) {
  let isCancelled = false;
  const reportProgress = async () => {
    await new Promise((resolve) => setTimeout(resolve));
    if (isCancelled) throw new TaskCancelledError();
  };
  const readDetail = async () => {
    const detail = await loadedLog.readDetail(range, { reportProgress }).catch((error: unknown) => {
      if (!isCancelled) throw error;
    });
    if (detail) onRead(detail);
  };
  const timer = setTimeout(() => void runAction('The log could not be read', readDetail), READ_DELAY_MS);
  return () => {
    isCancelled = true;
    clearTimeout(timer);
  };
}

/** Returns a buffer with every sample of `range`, or undefined while only the log's overview covers it. */
export function useLogDetail(
  loadedLog: LoadedTrendLog,
  { startMs, endMs }: TimeRange,
): SampleBuffer | undefined {
  const [detail, setDetail] = useState<TrendLogDetail>();
  const isCovered = detail !== undefined && detail.range.startMs <= startMs && detail.range.endMs >= endMs;
  const needsRead = loadedLog.isReduced && !isCovered;
  useEffect(
    () => (needsRead ? scheduleDetailRead(loadedLog, { startMs, endMs }, setDetail) : undefined),
    [loadedLog, needsRead, startMs, endMs],
  );
  if (!loadedLog.isReduced) return loadedLog.overview.samples;
  return isCovered ? detail.samples : undefined;
}
