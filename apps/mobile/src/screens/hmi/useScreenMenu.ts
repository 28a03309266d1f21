import { confirmAction, showMenu } from '../../components/overlay/dialogs';
import { promptForName } from '../../components/overlay/promptForName';
import { showToast } from '../../components/overlay/Toast';
import { formatCount } from '../../domain/common/format';
import type { HmiScreen } from '../../domain/hmi/types';
import { useSession } from '../../hooks/useSession';
import { openLiveView } from './navigation';
import { usePrintScreens } from './usePrintScreens';

/** Returns a function that shows the actions for one screen. */
export function useScreenMenu(onDeleted?: () => void) {
  const { store } = useSession();
  const printScreens = usePrintScreens();

  const renameScreen = async (screen: HmiScreen) => {
    const name = await promptForName({
      title: 'Rename screen',
      confirmLabel: 'Rename',
      initialName: screen.name,
    });
    if (name !== undefined) store.commitTransaction({ hmiScreens: { put: [{ ...screen, name }] } });
  };
  const duplicateScreen = async (screen: HmiScreen) => {
    const name = await promptForName({
      title: 'Duplicate screen',
      confirmLabel: 'Duplicate',
      initialName: `${screen.name} copy`,
    });
    if (name === undefined) return;
    store.commitTransaction({ hmiScreens: { put: [{ ...screen, id: store.context.generateId(), name }] } });
    showToast('Screen duplicated');
  };
  const deleteScreen = async ({ id, name, elements }: HmiScreen) => {
    const message = `The screen and its ${formatCount(elements.length, 'element')} are deleted for good.`;
    if (
      !(await confirmAction({
        title: `Delete “${name}”?`,
        message,
        confirmLabel: 'Delete',
        isDestructive: true,
      }))
    )
      return;
    onDeleted?.();
    store.commitTransaction({ hmiScreens: { remove: [id] } });
  };

  return (screen: HmiScreen) =>
    showMenu(screen.name, [
      { label: 'Show live', icon: 'pulse', onSelect: () => openLiveView(screen.id) },
      { label: 'Rename screen', icon: 'pencil-outline', onSelect: () => renameScreen(screen) },
      { label: 'Duplicate screen', icon: 'copy-outline', onSelect: () => duplicateScreen(screen) },
      {
        label: 'Print screen',
        icon: 'print-outline',
        onSelect: () => printScreens(screen.name, [screen], 'design'),
      },
      {
        label: 'Delete screen',
        icon: 'trash-outline',
        isDestructive: true,
        onSelect: () => deleteScreen(screen),
      },
    ]);
}
