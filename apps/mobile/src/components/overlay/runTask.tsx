import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { TaskCancelledError, type TaskMonitor } from '../../domain/common/task';
import { Button } from '../Button';
import { LoadingState } from '../EmptyState';
import { ProgressBar } from '../ProgressBar';
import { runAction } from './dialogs';
import { presentOverlay } from './Portal';
import { Sheet } from './Sheet';

const TIME_SLICE_MS = 24;
/** Lets the sheet paint before the task's first synchronous part. */
const START_DELAY_MS = 40;

interface TaskState {
  /** Undefined until the task reports progress; the sheet then shows a spinner. */
  fraction?: number;
  isCancelled: boolean;
}

function TaskSheet({ title, state }: { title: string; state: StoreApi<TaskState> }) {
  const { fraction, isCancelled } = useStore(state);
  return (
    <Sheet
      title={title}
      footer={
        <Button label="Cancel" isBusy={isCancelled} onPress={() => state.setState({ isCancelled: true })} />
      }
    >
      {fraction === undefined ? (
        <LoadingState label="Working…" />
      ) : (
        <ProgressBar label={title} fraction={fraction} />
      )}
    </Sheet>
  );
}

function waitForTimeout(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/**
 * Runs long work behind a progress sheet with a Cancel button. A failure is shown under `failureTitle`.
 * Resolves with undefined after a failure or cancellation.
 */
export function runTask<Result>(
  { title, failureTitle }: { title: string; failureTitle: string },
  task: (monitor: TaskMonitor) => Result | Promise<Result>,
): Promise<Result | undefined> {
  const state = createStore<TaskState>(() => ({ isCancelled: false }));
  let closeSheet: (() => void) | undefined;
  void presentOverlay((close) => {
    closeSheet = close;
    return <TaskSheet title={title} state={state} />;
  });
  let sliceStartMs = 0;
  const reportProgress = async (fraction: number) => {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      state.setState({ fraction });
      await waitForTimeout(0);
      sliceStartMs = Date.now();
    }
    if (state.getState().isCancelled) throw new TaskCancelledError();
  };
  return runAction(failureTitle, async () => {
    try {
      await waitForTimeout(START_DELAY_MS);
      sliceStartMs = Date.now();
      return await task({ reportProgress });
    } catch (error) {
      if (error instanceof TaskCancelledError) return undefined;
      throw error;
    } finally {
      closeSheet?.();
    }
  });
}
