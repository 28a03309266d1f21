import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getTimestamp, type EditContext } from '../domain/common/EditContext';
import { idSchema, timestampSchema } from '../domain/common/fields';
import { getErrorMessage } from '../domain/common/format';
import type { FileStore } from './FileStore';
import { readVersionedFile, writeVersionedFile } from './versionedFile';

const CRASH_LOG_PATH = 'crash-log.json';
const MAX_CRASH_ENTRY_COUNT = 50;
const MAX_TEXT_LENGTH = 4000;

const crashEntrySchema = z.object({
  id: idSchema,
  at: timestampSchema,
  message: z.string(),
  stack: z.string(),
});
const crashLogSchema = z.object({ entries: z.array(crashEntrySchema) });
export type CrashEntry = z.infer<typeof crashEntrySchema>;

/** The most recent uncaught errors, newest first. */
export class CrashLog {
  readonly state: StoreApi<{ entries: CrashEntry[] }>;

  constructor(
    private readonly files: FileStore,
    private readonly context: EditContext,
  ) {
    this.state = createStore(() => ({ entries: this.loadEntries() }));
  }

  /** Writes synchronously and never throws, so it is safe in the handler of a fatal error. */
  recordError(error: unknown): void {
    const entries = [this.createEntry(error), ...this.state.getState().entries].slice(
      0,
      MAX_CRASH_ENTRY_COUNT,
    );
    try {
      writeVersionedFile(this.files, CRASH_LOG_PATH, { entries });
    } catch {
      // The entry stays in memory and is written with the next one.
    }
    this.state.setState({ entries });
  }

  clearEntries(): void {
    writeVersionedFile(this.files, CRASH_LOG_PATH, { entries: [] });
    this.state.setState({ entries: [] });
  }

  private createEntry(error: unknown): CrashEntry {
    return {
      id: this.context.generateId(),
      at: getTimestamp(this.context),
      message: getErrorMessage(error).slice(0, MAX_TEXT_LENGTH),
      stack: ((error instanceof Error && error.stack) || '').slice(0, MAX_TEXT_LENGTH),
    };
  }

  private loadEntries(): CrashEntry[] {
    try {
      return readVersionedFile(this.files, CRASH_LOG_PATH, crashLogSchema)?.entries ?? [];
    } catch (error) {
      return [this.createEntry(error)];
    }
  }
}
