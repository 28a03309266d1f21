import { confirmAction, showMenu, showMessage } from '../../components/overlay/dialogs';
import { promptForName } from '../../components/overlay/promptForName';
import { useQuickLinkMenuItem } from '../../components/actions/useQuickLinkMenuItem';
import { getTargetName } from '../../domain/changes/changeTargets';
import { CHANGE_TARGET_LABELS } from '../../domain/changes/types';
import { joinDetails } from '../../domain/common/format';
import type { QuickLink } from '../../domain/documents/types';
import { useSession } from '../../hooks/useSession';

export const QUICK_LINK_ICONS = { schema: 'git-network-outline', logic: 'code-slash' } as const;

export function useQuickLinkActions() {
  const { store } = useSession();
  const createQuickLinkItem = useQuickLinkMenuItem();

  const removeLink = (link: QuickLink) => store.commitTransaction({ quickLinks: { remove: [link.id] } });

  const renameLink = async (link: QuickLink) => {
    const label = await promptForName({
      title: 'Rename quick link',
      confirmLabel: 'Rename',
      initialName: link.label,
    });
    if (label) store.commitTransaction({ quickLinks: { put: [{ ...link, label }] } });
  };

  const showLinkMenu = (link: QuickLink) =>
    showMenu(link.label, [
      { label: 'Rename', icon: 'pencil-outline', onSelect: () => renameLink(link) },
      { label: 'Remove link', icon: 'trash-outline', isDestructive: true, onSelect: () => removeLink(link) },
    ]);

  const offerRemoval = async (link: QuickLink) => {
    const isConfirmed = await confirmAction({
      title: link.label,
      message: `The ${CHANGE_TARGET_LABELS[link.targetType].toLowerCase()} behind this link has been deleted.`,
      confirmLabel: 'Remove link',
    });
    if (isConfirmed) removeLink(link);
  };

  const showAddMenu = () => {
    const { schemas, logicPages, quickLinks } = store.getState();
    const createItems = (
      targetType: QuickLink['targetType'],
      targets: readonly { id: string; name: string }[],
    ) =>
      targets
        .filter(({ id }) => !quickLinks.some((link) => link.targetId === id))
        .map((target) => ({
          label: target.name,
          description: CHANGE_TARGET_LABELS[targetType],
          icon: QUICK_LINK_ICONS[targetType],
          onSelect: createQuickLinkItem(targetType, target).onSelect,
        }));
    const items = [...createItems('schema', schemas), ...createItems('logic', logicPages)];
    if (items.length > 0) showMenu('Add a quick link', items);
    else
      void showMessage(
        'Nothing to link to',
        'A quick link opens a schema or a logic page. Add a new one first.',
      );
  };

  const showManageMenu = () => {
    const state = store.getState();
    if (state.quickLinks.length === 0) return showAddMenu();
    showMenu('Quick links', [
      ...state.quickLinks.map((link) => {
        const targetName = getTargetName(state, link.targetType, link.targetId) ?? 'deleted';
        return {
          label: link.label,
          description: joinDetails(
            CHANGE_TARGET_LABELS[link.targetType],
            targetName !== link.label && targetName,
          ),
          icon: QUICK_LINK_ICONS[link.targetType],
          onSelect: () => showLinkMenu(link),
        };
      }),
      { label: 'Add a quick link', icon: 'add', onSelect: showAddMenu },
    ]);
  };

  return { showLinkMenu, showAddMenu, showManageMenu, offerRemoval };
}
