import { useState } from 'react';

import {
  EMPTY_UNDO_HISTORY,
  recordUndoStep,
  redoStep,
  undoStep,
  type UndoHistory,
} from '../../../domain/common/undoHistory';
import { appendElements, type ElementTemplate } from '../../../domain/hmi/elements';
import type { HmiElement } from '../../../domain/hmi/types';
import { useSession } from '../../../hooks/useSession';

interface EditorState {
  history: UndoHistory<HmiElement[]>;
  /** Consecutive edits with the same key, such as the keystrokes in one field, are one undo step. */
  mergeKey?: string;
  /** Incremented by undo and redo, so that fields can discard their draft text. */
  restoreCount: number;
}

/** Element edits with undo. Each edit reads the stored screen and is saved at once. */
export function useScreenEditor(screenId: string) {
  const { store } = useSession();
  const [{ history, restoreCount }, setState] = useState<EditorState>({
    history: EMPTY_UNDO_HISTORY,
    restoreCount: 0,
  });

  const getScreen = () => store.getState().hmiScreens.find(({ id }) => id === screenId);
  const getElements = () => getScreen()?.elements ?? [];
  const saveElements = (elements: HmiElement[]) => {
    const screen = getScreen();
    if (screen)
      store.commitTransaction({ hmiScreens: { put: [{ ...screen, elements }] } }, { retainMedia: true });
  };
  const commitEdit = (elements: HmiElement[], mergeKey?: string) => {
    const previousElements = getElements();
    saveElements(elements);
    setState((state) =>
      mergeKey !== undefined && mergeKey === state.mergeKey
        ? state
        : { ...state, mergeKey, history: recordUndoStep(state.history, previousElements) },
    );
  };
  const restoreStep = (takeStep: typeof undoStep | typeof redoStep) => {
    const step = takeStep(history, getElements());
    if (!step) return;
    saveElements(step.value);
    setState({ history: step.history, restoreCount: restoreCount + 1 });
  };

  return {
    restoreCount,
    canUndo: history.undoStack.length > 0,
    canRedo: history.redoStack.length > 0,
    undoEdit: () => restoreStep(undoStep),
    redoEdit: () => restoreStep(redoStep),
    /** Returns the first new element. Throws if the screen is full. */
    addElements: (templates: readonly ElementTemplate[]) => {
      const elements = appendElements(store.context, getElements(), templates);
      commitEdit(elements);
      return elements.at(-templates.length);
    },
    updateElement: (id: string, fields: Partial<HmiElement>, fieldName?: string) => {
      const elements = getElements();
      const previous = elements.find((element) => element.id === id);
      const isChanged = Object.entries(fields).some(
        ([name, value]) => previous && previous[name as keyof HmiElement] !== value,
      );
      if (!isChanged) return;
      commitEdit(
        elements.map((element) => (element === previous ? { ...element, ...fields } : element)),
        fieldName && `${id}:${fieldName}`,
      );
    },
    deleteElement: (id: string) => commitEdit(getElements().filter((element) => element.id !== id)),
  };
}
