import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { confirmAction } from '../../components/overlay/dialogs';
import { presentOverlay } from '../../components/overlay/Portal';
import { Sheet } from '../../components/overlay/Sheet';
import { formatCount } from '../../domain/common/format';
import type { LastImport } from '../../import-export/lastImport';
import { RECORD_NOUNS } from '../../import-export/summarizePlan';
import type { EditedRecordPolicy } from '../../import-export/undoImport';

const TITLE = 'Undo the import?';

/** `editedCount` imported records have changed since. Resolves with undefined if the user cancels. */
export async function confirmUndo(
  { type, fileName }: LastImport,
  editedCount: number,
): Promise<EditedRecordPolicy | undefined> {
  if (editedCount === 0) {
    const message = `This removes what “${fileName}” added, and restores what it changed.`;
    return (await confirmAction({ title: TITLE, message, confirmLabel: 'Undo' })) ? 'keep' : undefined;
  }
  if (type === 'schema') {
    const message = 'You have edited the schema since. Undoing deletes it with those edits.';
    return (await confirmAction({
      title: TITLE,
      message,
      confirmLabel: 'Delete schema',
      isDestructive: true,
    }))
      ? 'discard'
      : undefined;
  }
  return presentOverlay((close) => (
    <Sheet
      title={TITLE}
      onClose={() => close(undefined)}
      footer={
        <>
          <Button variant="danger" label="Undo everything" onPress={() => close('discard')} />
          <Button variant="primary" label="Keep my work, undo the rest" onPress={() => close('keep')} />
        </>
      }
    >
      <Notice
        tone="warning"
        icon="shield-outline"
        title={`You have ${type === 'io' ? 'checked or edited' : 'edited'} ${formatCount(editedCount, RECORD_NOUNS[type])} since`}
        message="Undoing everything discards that work too."
      />
    </Sheet>
  ));
}
