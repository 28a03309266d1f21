const MAX_UNDO_STEPS = 100;

/** Snapshots on either side of the current value, which the caller holds. */
export interface UndoHistory<T> {
  readonly undoStack: readonly T[];
  readonly redoStack: readonly T[];
}

export const EMPTY_UNDO_HISTORY: UndoHistory<never> = { undoStack: [], redoStack: [] };

export function recordUndoStep<T>(history: UndoHistory<T>, previousValue: T): UndoHistory<T> {
  return { undoStack: [...history.undoStack, previousValue].slice(-MAX_UNDO_STEPS), redoStack: [] };
}

export function undoStep<T>({ undoStack, redoStack }: UndoHistory<T>, currentValue: T) {
  const value = undoStack.at(-1);
  if (value === undefined) return undefined;
  return { value, history: { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, currentValue] } };
}

export function redoStep<T>({ undoStack, redoStack }: UndoHistory<T>, currentValue: T) {
  const value = redoStack.at(-1);
  if (value === undefined) return undefined;
  return { value, history: { undoStack: [...undoStack, currentValue], redoStack: redoStack.slice(0, -1) } };
}
