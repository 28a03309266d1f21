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
