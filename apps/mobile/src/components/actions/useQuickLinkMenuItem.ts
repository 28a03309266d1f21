import type { QuickLink } from '../../domain/documents/types';
import { useSession } from '../../hooks/useSession';
import type { MenuItem } from '../overlay/dialogs';
import { showToast } from '../overlay/Toast';

/** Returns a function that creates the menu item to add or remove a target's quick link. Call it as the menu opens. */
export function useQuickLinkMenuItem() {
  const { store } = useSession();
  return (targetType: QuickLink['targetType'], target: { id: string; name: string }): MenuItem => {
    const existingLink = store
      .getState()
      .quickLinks.find((link) => link.targetType === targetType && link.targetId === target.id);
    if (existingLink) {
      return {
        label: 'Remove quick link',
        icon: 'bookmark',
        onSelect: () => {
          store.commitTransaction({ quickLinks: { remove: [existingLink.id] } });
          showToast('Quick link removed');
        },
      };
    }
    return {
      label: 'Add quick link',
      description: 'A button on the project’s home screen',
      icon: 'bookmark-outline',
      onSelect: () => {
        const link = { id: store.context.generateId(), targetType, targetId: target.id, label: target.name };
        store.commitTransaction({ quickLinks: { put: [link] } });
        showToast('Quick link added');
      },
    };
  };
}
