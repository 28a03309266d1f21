import { createStore, type StoreApi } from 'zustand/vanilla';

import { annotateResultChanges } from '../domain/changes/ioResults';
import { getTimestamp, type EditContext } from '../domain/common/EditContext';
import { getErrorMessage } from '../domain/common/format';
import { countIoStatuses } from '../domain/io/statusCounts';
import { listMediaFiles, type CollectionName, type Collections } from '../domain/project/collections';
import {
  applyTransaction,
  combineTransactions,
  listEditedCollections,
  type Transaction,
} from '../domain/project/transaction';
import { projectSchema, type Project, type ProjectSummary } from '../domain/project/types';
import type { FileStore } from './FileStore';
import { appendJournalEntry, transactionSchema, type JournalEntry } from './journal';
import { MediaStore } from './MediaStore';
import { getJournalPath, getProjectDirectory } from './paths';
import { loadProject, writeCollection, writeSummary } from './projectFiles';
import { archiveJournal, deleteRecoveryCopy, renewRecoveryCopy, type RecoveryLimits } from './recoveryCopy';

/** Bounds the time to open a project after the app was killed. */
const MAX_JOURNAL_BYTE_SIZE = 4_000_000;
const RECOVERY_LIMITS_AT_OPENING = { maxJournalCount: 50, maxJournalByteSize: 4_000_000 };
/** Higher, because one loss of power can destroy a checkpoint and a recovery copy that were written together. */
const RECOVERY_LIMITS_AT_CHECKPOINT = { maxJournalCount: 500, maxJournalByteSize: 20_000_000 };

export interface ProjectState extends Collections {
  readonly project: Project;
  /** Set while edits exist in memory only. */
  readonly saveError?: string;
}

export type ProjectFields = Partial<Omit<Project, 'id' | 'createdAt' | 'updatedAt'>>;

/**
 * The open project. Each transaction is appended to a journal before `commitTransaction` returns, so the cost
 * of a save is proportional to the edit. `writeCheckpoint` folds the journal into the collection files.
 */
export class ProjectStore {
  readonly state: StoreApi<ProjectState>;
  readonly directory: string;
  readonly media: MediaStore;
  private sequence: number;
  private readonly dirtyCollections: Set<CollectionName>;
  private readonly unsavedEntries: JournalEntry[] = [];
  private findSuccessor?: () => ProjectStore | undefined;

  /** Throws StoredFileError if a file is damaged or has a newer format. */
  constructor(
    private readonly files: FileStore,
    projectId: string,
    readonly context: EditContext,
  ) {
    this.directory = getProjectDirectory(projectId);
    this.media = new MediaStore(files, this.directory, context);
    const { project, collections, sequence, dirtyCollections } = loadProject(files, this.directory);
    this.sequence = sequence;
    this.dirtyCollections = dirtyCollections;
    this.state = createStore<ProjectState>(() => ({ project, ...collections }));
  }

  getState(): ProjectState {
    return (this.findSuccessor?.() ?? this).state.getState();
  }

  getSummary(): ProjectSummary {
    const { project, ioPoints } = this.getState();
    return { project, ioCounts: countIoStatuses(ioPoints) };
  }

  /**
   * Applies and saves a transaction. A failed save sets `saveError` and keeps the edit for the next attempt.
   * Images that lose their last reference are deleted, unless `retainMedia` keeps them for an undo.
   * Throws without any effect if a record violates its schema, since such a record could not be loaded again.
   */
  commitTransaction(requestedTransaction: Transaction, { retainMedia = false } = {}): void {
    if (this.findSuccessor)
      return this.findSuccessor()?.commitTransaction(requestedTransaction, { retainMedia });
    // No checkpoint would store the sequence number of an empty transaction, so the next entry would follow a gap.
    if (listEditedCollections(requestedTransaction).length === 0) return;
    const previousState = this.getState();
    const transaction = annotateResultChanges(previousState.ioPoints, requestedTransaction);
    transactionSchema.parse(transaction);
    this.enqueueTransaction(transaction);
    for (const name of listEditedCollections(transaction)) this.dirtyCollections.add(name);
    this.state.setState({
      ...applyTransaction(previousState, transaction),
      ...(transaction.changeEntries && {
        project: { ...previousState.project, updatedAt: getTimestamp(this.context) },
      }),
    });
    this.runSave(() => {
      if (transaction.ioPoints || transaction.changeEntries) this.saveSummary();
      if (!retainMedia) this.deleteUnreferencedMedia([...listMediaFiles(previousState)]);
      if (this.files.getByteSize(getJournalPath(this.directory)) > MAX_JOURNAL_BYTE_SIZE)
        this.compactJournal();
    });
  }

  updateProject(fields: ProjectFields): void {
    if (this.findSuccessor) return this.findSuccessor()?.updateProject(fields);
    const project = { ...this.getState().project, ...fields, updatedAt: getTimestamp(this.context) };
    this.state.setState({ project: projectSchema.parse(project) });
    this.flushEdits();
  }

  /** Saves whatever exists in memory only. Returns false if that failed. */
  flushEdits(): boolean {
    return this.runSave(() => this.saveSummary());
  }

  /** Rewrites the edited collection files and archives the journal. Returns false if that failed. */
  writeCheckpoint(): boolean {
    return this.runSave(() => this.compactJournal());
  }

  /** Completes what earlier runs left undone: the summary's counts, the deletion of images and the recovery copy. */
  recoverFiles(): void {
    this.runSave(() => {
      if (this.dirtyCollections.has('ioPoints')) this.saveSummary();
      this.deleteUnreferencedMedia(this.media.listStoredFiles());
      this.renewRecoveryCopy(RECOVERY_LIMITS_AT_OPENING);
    });
  }

  /**
   * Ends this store's access to the files, since two stores would assign the same sequence numbers. Later reads and
   * edits go to the store that `findSuccessor` returns, which is undefined once the project is deleted.
   */
  releaseFiles(findSuccessor: () => ProjectStore | undefined): void {
    this.findSuccessor = findSuccessor;
  }

  /** Keeps at most two entries while saves fail. The first may already be in the journal, so it never changes. */
  private enqueueTransaction(transaction: Transaction): void {
    const secondEntry = this.unsavedEntries[1];
    if (secondEntry) secondEntry.transaction = combineTransactions(secondEntry.transaction, transaction);
    else this.unsavedEntries.push({ sequence: (this.sequence += 1), transaction });
  }

  private compactJournal(): void {
    for (const name of this.dirtyCollections) {
      writeCollection(this.files, this.directory, name, {
        sequence: this.sequence,
        records: this.getState()[name],
      });
      this.dirtyCollections.delete(name);
    }
    archiveJournal(this.files, this.directory);
    this.renewRecoveryCopy(RECOVERY_LIMITS_AT_CHECKPOINT);
  }

  private renewRecoveryCopy(limits: RecoveryLimits): void {
    const snapshot = { collections: this.getState(), sequence: this.sequence };
    renewRecoveryCopy(this.files, this.directory, snapshot, limits);
  }

  private saveSummary(): void {
    writeSummary(this.files, this.directory, this.getSummary());
  }

  private deleteUnreferencedMedia(candidateFiles: readonly string[]): void {
    if (candidateFiles.length === 0) return;
    const referencedFiles = listMediaFiles(this.getState());
    for (const file of candidateFiles) if (!referencedFiles.has(file)) this.media.deleteImage(file);
  }

  /** Appends the unsaved journal entries, then runs `operation`, and records the result in `saveError`. */
  private runSave(operation: () => void, isRetry = false): boolean {
    if (this.findSuccessor) return true;
    try {
      while (this.unsavedEntries[0]) {
        appendJournalEntry(this.files, getJournalPath(this.directory), this.unsavedEntries[0]);
        this.unsavedEntries.shift();
      }
      operation();
      if (this.getState().saveError !== undefined) {
        this.saveSummary();
        this.state.setState({ saveError: undefined });
      }
      return true;
    } catch (error) {
      // On a full disk, edits take precedence over the recovery copy.
      if (!isRetry && deleteRecoveryCopy(this.files, this.directory)) return this.runSave(operation, true);
      this.state.setState({ saveError: getErrorMessage(error) });
      return false;
    }
  }
}
