/** Progress reporting and cancellation for work that is split across event loop turns. */
export interface TaskMonitor {
  /**
   * Reports progress from 0 to 1 and yields to the event loop when the time slice has elapsed.
   * Rejects with TaskCancelledError after cancellation. Call it at least every 10 ms of work.
   */
  reportProgress(fraction: number): Promise<void>;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('Task was cancelled');
  }
}

/** For callers without a user interface: never yields and never cancels. */
export const NULL_TASK_MONITOR: TaskMonitor = { reportProgress: () => Promise.resolve() };

/** Returns a monitor for one step of a task, whose progress fills the range from `start` to `end`. */
export function scaleProgress(monitor: TaskMonitor, start: number, end: number): TaskMonitor {
  return { reportProgress: (fraction) => monitor.reportProgress(start + fraction * (end - start)) };
}

const ROWS_PER_PROGRESS_REPORT = 100;

/** Iterates with progress reports, so that the screen stays responsive and the user can cancel. */
export async function forEachRow<Row>(
  rows: readonly Row[],
  monitor: TaskMonitor,
  visitRow: (row: Row) => void,
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_PROGRESS_REPORT) {
    await monitor.reportProgress(start / rows.length);
    for (const row of rows.slice(start, start + ROWS_PER_PROGRESS_REPORT)) visitRow(row);
  }
}
