import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EditContext } from '../../../domain/common/EditContext';
import type { Point } from '../../../domain/common/geometry';
import {
  EMPTY_UNDO_HISTORY,
  recordUndoStep,
  redoStep,
  undoStep,
  type UndoHistory,
} from '../../../domain/common/undoHistory';
import type { DeviceCheckResults } from '../../../domain/schema/deviceCheck';
import { findLimitViolation } from '../../../domain/schema/edits/addItems';
import type { SchemaEdit } from '../../../domain/schema/edits/SchemaEdit';
import { expandToGroups, listItems } from '../../../domain/schema/items';
import { createEditTransaction } from '../../../domain/schema/schemaTransactions';
import type { NetworkSchema } from '../../../domain/schema/types';
import type { ProjectStore } from '../../../storage/ProjectStore';
import { RouteScheduler } from './RouteScheduler';

export type EditorSheet =
  | { kind: 'inspector' | 'items' | 'warnings' | 'deviceCheck' | 'customBlock' | 'planClip' }
  | { kind: 'connect'; fromBlock: string; fromPort?: number; toBlock: string };

interface EditorState {
  /** The stored schema. */
  schema: NetworkSchema;
  /** What the canvas shows during a drag. */
  previewSchema?: NetworkSchema;
  history: UndoHistory<SchemaEdit>;
  selectedIds: readonly string[];
  /** What a tap on an item does. In `connect`, the one selected block is the start of each new link. */
  mode: 'select' | 'multiSelect' | 'connect';
  sheet?: EditorSheet;
  isSnapEnabled: boolean;
  checkResults: DeviceCheckResults;
  /** The canvas scrolls these items into view whenever this array is replaced. */
  revealedIds: readonly string[];
}

type EditFunction = (schema: NetworkSchema, context: EditContext) => SchemaEdit | undefined;

/** The state of one open schema. Every edit, undo and redo is saved at once with its change entry. */
export class SchemaEditor {
  readonly state: StoreApi<EditorState>;
  readonly routing = new RouteScheduler();
  /** The edit that produced the current schema. */
  private revision: SchemaEdit;
  private viewCentre: Point = { x: 0, y: 0 };

  constructor(
    private readonly store: ProjectStore,
    schema: NetworkSchema,
    private readonly onLimitExceeded: (message: string) => void,
  ) {
    this.revision = { schema, text: '' };
    this.state = createStore<EditorState>(() => ({
      schema,
      history: EMPTY_UNDO_HISTORY,
      selectedIds: [],
      mode: 'select',
      isSnapEnabled: true,
      checkResults: new Map(),
      revealedIds: [],
    }));
  }

  /** Starts routing and follows edits from other screens, which end the undo history. Returns the cleanup. */
  startEditing(): () => void {
    const adoptStoredSchema = () => {
      const schema = this.findStoredSchema();
      if (schema && schema !== this.revision.schema)
        this.showRevision({ schema, text: '' }, EMPTY_UNDO_HISTORY);
    };
    const unsubscribe = this.store.state.subscribe(adoptStoredSchema);
    adoptStoredSchema();
    this.routing.setTopology(this.revision.schema);
    return () => {
      unsubscribe();
      this.routing.cancelJob();
    };
  }

  getState(): EditorState {
    return this.state.getState();
  }

  /** Returns the edit, or undefined if it changed nothing or was refused. */
  applyEdit(createEdit: EditFunction): SchemaEdit | undefined {
    // A field commits its draft on unmount, which must not restore a deleted schema.
    const edit = this.findStoredSchema() && createEdit(this.revision.schema, this.store.context);
    const limitMessage = edit?.createdIds && findLimitViolation(edit.schema);
    if (!edit || limitMessage) {
      this.cancelPreview();
      if (limitMessage) this.onLimitExceeded(limitMessage);
      return undefined;
    }
    this.saveRevision(edit, recordUndoStep(this.getState().history, this.revision), edit);
    return edit;
  }

  /** Applies an edit, then selects and reveals what it created. */
  insertItems(createEdit: EditFunction): void {
    const createdIds = this.applyEdit(createEdit)?.createdIds;
    if (!createdIds) return;
    this.selectItems(createdIds);
    this.revealItems(createdIds);
  }

  /** Shows a step of a drag without saving it. Undefined shows the stored schema. */
  showPreview(previewSchema: NetworkSchema | undefined): void {
    this.state.setState({ previewSchema });
    this.routing.previewTopology(previewSchema ?? this.revision.schema);
  }

  cancelPreview(): void {
    this.state.setState({ previewSchema: undefined });
    this.routing.setTopology(this.revision.schema);
  }

  undoEdit(): void {
    const step = undoStep(this.getState().history, this.revision);
    if (step)
      this.saveRevision(step.value, step.history, {
        ...this.revision,
        text: `Undone: ${this.revision.text}`,
      });
  }

  redoEdit(): void {
    const step = redoStep(this.getState().history, this.revision);
    if (step)
      this.saveRevision(step.value, step.history, { ...step.value, text: `Redone: ${step.value.text}` });
  }

  selectItems(selectedIds: readonly string[]): void {
    this.state.setState({ selectedIds, mode: selectedIds.length > 1 ? 'multiSelect' : 'select' });
  }

  /** Adds an item and its group to the selection, or removes them from it. */
  toggleItem(itemId: string): void {
    const { schema, selectedIds: previousIds } = this.getState();
    const toggledIds = expandToGroups(schema, [itemId]);
    const otherIds = previousIds.filter((id) => !toggledIds.includes(id));
    const selectedIds = previousIds.includes(itemId) ? otherIds : [...otherIds, ...toggledIds];
    this.state.setState({ selectedIds, mode: selectedIds.length > 0 ? 'multiSelect' : 'select' });
  }

  revealItems(ids: readonly string[]): void {
    this.state.setState({ revealedIds: [...ids] });
  }

  setMode(mode: EditorState['mode']): void {
    this.state.setState({ mode });
  }

  openSheet(sheet: EditorSheet): void {
    this.state.setState({ sheet });
  }

  closeSheet(): void {
    this.state.setState({ sheet: undefined });
  }

  /** Where new items go, in drawing units. */
  getViewCentre(): Point {
    return this.viewCentre;
  }

  setViewCentre(centre: Point): void {
    this.viewCentre = centre;
  }

  private findStoredSchema(): NetworkSchema | undefined {
    return this.store.getState().schemas.find(({ id }) => id === this.revision.schema.id);
  }

  private saveRevision(
    revision: SchemaEdit,
    history: EditorState['history'],
    logged: Omit<SchemaEdit, 'schema'>,
  ): void {
    const { context } = this.store;
    const transaction = createEditTransaction(context, this.store.getState().quickLinks, {
      ...logged,
      schema: revision.schema,
    });
    const previousRevision = this.revision;
    // Set first, so that the store subscription recognises this editor's own edit.
    this.revision = revision;
    try {
      this.store.commitTransaction(transaction, { retainMedia: true });
    } catch (error) {
      this.revision = previousRevision;
      throw error;
    }
    this.showRevision(revision, history);
  }

  private showRevision(revision: SchemaEdit, history: EditorState['history']): void {
    this.revision = revision;
    const { schema } = revision;
    const { selectedIds: previousIds, mode, sheet } = this.getState();
    const remainingIds = listItems(schema, previousIds).map(({ id }) => id);
    const hasSelection = remainingIds.length > 0;
    this.state.setState({
      schema,
      previewSchema: undefined,
      history,
      selectedIds: remainingIds.length === previousIds.length ? previousIds : remainingIds,
      mode: hasSelection ? mode : 'select',
      sheet: sheet?.kind === 'connect' || (sheet?.kind === 'inspector' && !hasSelection) ? undefined : sheet,
    });
    this.routing.setTopology(schema);
  }
}

export interface EditorProps {
  editor: SchemaEditor;
}
