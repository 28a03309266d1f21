import { IconButton } from '../IconButton';

interface UndoRedoButtonsProps {
  canUndo: boolean;
  canRedo: boolean;
  onUndo: () => void;
  onRedo: () => void;
}

export function UndoRedoButtons({ canUndo, canRedo, onUndo, onRedo }: UndoRedoButtonsProps) {
  return (
    <>
      <IconButton icon="arrow-undo-outline" label="Undo" disabled={!canUndo} onPress={onUndo} />
      <IconButton icon="arrow-redo-outline" label="Redo" disabled={!canRedo} onPress={onRedo} />
    </>
  );
}
