import type { StoreApi } from 'zustand/vanilla';

import type { BackgroundTaskService } from '../services';

interface BackgroundLease {
  /** Shown in the Android notification. */
  description: string;
  /** Called in the background when timers are about to stop. They resume in the foreground. */
  onSuspend(): void;
}

/** Shares the single OS background task between the trend log and the loop check. */
export class BackgroundExecution {
  private readonly leases = new Set<BackgroundLease>();
  private isTaskRunning = false;
  private pendingOperation = Promise.resolve();

  constructor(
    private readonly service: BackgroundTaskService,
    private readonly lifecycle: StoreApi<{ isForeground: boolean }>,
  ) {
    lifecycle.subscribe(({ isForeground }) => {
      if (isForeground) this.synchronizeTask();
      else if (!this.isTaskRunning) this.notifySuspension();
    });
  }

  /** Requests background time until the returned function is called. */
  acquireLease(lease: BackgroundLease): () => void {
    this.leases.add(lease);
    this.synchronizeTask();
    return () => {
      this.leases.delete(lease);
      this.synchronizeTask();
    };
  }

  private notifySuspension(): void {
    for (const lease of [...this.leases]) lease.onSuspend();
  }

  private async stopTask(): Promise<void> {
    this.isTaskRunning = false;
    await this.service.stopTask();
  }

  /** A refused start leaves `isTaskRunning` false, so leases are told when the app enters the background. */
  private enqueueOperation(operation: () => Promise<void>): void {
    this.pendingOperation = this.pendingOperation.then(operation).catch(() => undefined);
  }

  private synchronizeTask(): void {
    this.enqueueOperation(async () => {
      const [firstLease] = this.leases;
      if (!firstLease) {
        if (this.isTaskRunning) await this.stopTask();
      } else if (!this.isTaskRunning && this.lifecycle.getState().isForeground) {
        // Android allows a foreground service to start only while the app is in the foreground.
        await this.service.startTask(firstLease.description, () => {
          this.notifySuspension();
          this.enqueueOperation(() => this.stopTask());
        });
        this.isTaskRunning = true;
      }
    });
  }
}
