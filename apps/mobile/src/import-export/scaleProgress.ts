import type { TaskMonitor } from '../domain/common/task';

/** Returns a monitor for one step of a task, whose progress fills the range from `start` to `end`. */
export function scaleProgress(monitor: TaskMonitor, start: number, end: number): TaskMonitor {
  return { reportProgress: (fraction) => monitor.reportProgress(start + fraction * (end - start)) };
}
