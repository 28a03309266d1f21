import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ControllerConnection } from '../../controller/ControllerConnection';
import type { WriteResult } from '../../controller/performWrite';
import { getErrorMessage } from '../../domain/common/format';
import {
  changedOutputSchema,
  findChangedOutput,
  type ChangedOutput,
} from '../../domain/io/loop-check/changedOutputs';
import { formatTagValue } from '../../domain/tags/formatTagValue';
import type { FileStore } from '../../storage/FileStore';
import type { ProjectStore } from '../../storage/ProjectStore';
import { readVersionedFile, writeVersionedFile } from '../../storage/versionedFile';
import { getCheckSource } from './getCheckSource';

export type OutputTarget = Pick<ChangedOutput, 'path' | 'tag' | 'terminal'>;

interface ChangedOutputState {
  outputs: readonly ChangedOutput[];
  /** Set if the stored list is unreadable; the file is then not overwritten until `saveOutputs` is called. */
  loadError?: string;
  saveError?: string;
}

const fileSchema = z.object({ outputs: z.array(changedOutputSchema) });

/** The outputs that a loop check left changed. The list is stored, so that it outlasts the app's termination. */
export class ChangedOutputTracker {
  readonly state: StoreApi<ChangedOutputState>;
  private readonly filePath: string;
  private lastWrittenOutput?: ChangedOutput;

  constructor(
    private readonly files: FileStore,
    private readonly store: ProjectStore,
    private readonly connection: ControllerConnection,
  ) {
    this.filePath = `${store.directory}/changed-outputs.json`;
    this.state = createStore(() => this.loadState());
  }

  /**
   * Lists `target` whenever a write to it is logged, until the returned function is called. A write is logged
   * before it is sent, so the output is on disk even if the app never sees the reply.
   */
  trackWrites({ path, tag, terminal }: OutputTarget): () => void {
    let addedOutput: ChangedOutput | undefined;
    return this.store.state.subscribe(({ writeLogEntries }, previousState) => {
      const entry = writeLogEntries.at(-1);
      const previousEntry = previousState.writeLogEntries.at(-1);
      if (entry === previousEntry || entry?.path !== path) return;
      if (entry.id === previousEntry?.id) {
        if (addedOutput && (entry.outcome === 'refused' || entry.outcome === 'blocked'))
          this.removeOutput(addedOutput);
        return;
      }
      const source = getCheckSource(this.connection.state.getState());
      const { outputs } = this.state.getState();
      const listedOutput = findChangedOutput(outputs, source, path);
      addedOutput =
        source && !listedOutput
          ? { ...source, path, tag, terminal, originalValue: entry.oldValue, changedAt: entry.at }
          : undefined;
      this.lastWrittenOutput = listedOutput ?? addedOutput;
      if (addedOutput) this.replaceOutputs([...outputs, addedOutput]);
    });
  }

  /** Removes the output of the last tracked write if its original value was read back. */
  applyWriteResult({ outcome, readBack }: WriteResult): void {
    const output = this.lastWrittenOutput;
    this.lastWrittenOutput = undefined;
    // A write without a reply may still take effect after the read-back.
    if (!output || !readBack || outcome === 'unknown') return;
    if (formatTagValue(readBack) === output.originalValue) this.removeOutput(output);
  }

  removeOutput(output: ChangedOutput): void {
    this.replaceOutputs(this.state.getState().outputs.filter((other) => other !== output));
  }

  saveOutputs(): void {
    try {
      writeVersionedFile(this.files, this.filePath, { outputs: this.state.getState().outputs });
      this.state.setState({ loadError: undefined, saveError: undefined });
    } catch (error) {
      this.state.setState({ saveError: getErrorMessage(error) });
    }
  }

  private replaceOutputs(outputs: readonly ChangedOutput[]): void {
    this.state.setState({ outputs });
    if (this.state.getState().loadError === undefined) this.saveOutputs();
  }

  private loadState(): ChangedOutputState {
    try {
      return readVersionedFile(this.files, this.filePath, fileSchema) ?? { outputs: [] };
    } catch (error) {
      return { outputs: [], loadError: getErrorMessage(error) };
    }
  }
}
