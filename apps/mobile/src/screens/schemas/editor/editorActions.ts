import { confirmAction, showMessage } from '../../../components/overlay/dialogs';
import { showToast } from '../../../components/overlay/Toast';
import { formatCount } from '../../../domain/common/format';
import {
  addBlock,
  addImage,
  addLinkedBlock,
  type NewBlockFields,
} from '../../../domain/schema/edits/addItems';
import {
  deleteItems,
  listAttachedLinks,
  listLinksBeyondPort,
  updateBlock,
} from '../../../domain/schema/edits/updateItems';
import {
  describeItems,
  describeLink,
  getBlock,
  joinNames,
  listFreePorts,
  listItems,
} from '../../../domain/schema/items';
import { MAX_PORT_COUNT, type Block, type Link, type NetworkSchema } from '../../../domain/schema/types';
import type { RenderedImage } from '../../../services';
import type { MediaStore } from '../../../storage/MediaStore';
import type { SchemaEditor } from './SchemaEditor';

const MAX_LISTED_LINK_COUNT = 64;

function confirmLinkRemoval(schema: NetworkSchema, links: Link[], title: string, confirmLabel: string) {
  const list = joinNames(
    links.map((link) => describeLink(schema, link)),
    '\n',
    MAX_LISTED_LINK_COUNT,
  );
  const message = `This also removes ${formatCount(links.length, 'link')}:\n${list}`;
  return confirmAction({ title, message, confirmLabel, isDestructive: true });
}

export async function deleteSelection(editor: SchemaEditor): Promise<void> {
  const { schema, selectedIds } = editor.getState();
  const items = listItems(schema, selectedIds);
  const name = items.length === 1 ? describeItems(schema, items) : formatCount(items.length, 'item');
  const links = listAttachedLinks(schema, selectedIds);
  if (links.length > 0 && !(await confirmLinkRemoval(schema, links, `Delete ${name}?`, 'Delete'))) return;
  if (editor.applyEdit((current) => deleteItems(current, selectedIds))) showToast(`Deleted ${name}`);
}

/** Resolves with false if the user declines to lose the links on the removed ports. */
export async function changePortCount(
  editor: SchemaEditor,
  blockId: string,
  ports: number,
): Promise<boolean> {
  const { schema } = editor.getState();
  const links = listLinksBeyondPort(schema, blockId, ports);
  const title = `Reduce to ${formatCount(ports, 'port')}?`;
  if (links.length > 0 && !(await confirmLinkRemoval(schema, links, title, 'Reduce ports'))) return false;
  editor.applyEdit((current) => updateBlock(current, blockId, { ports }));
  return true;
}

/** Resolves with true if the user gave the block more ports. */
async function offerMorePorts(editor: SchemaEditor, { id, name, ports }: Block): Promise<boolean> {
  const title = `${name} has no free port`;
  const portCount = Math.min(MAX_PORT_COUNT, ports * 2);
  if (portCount === ports) {
    await showMessage(title, 'Connect the new block to another one.');
    return false;
  }
  const isConfirmed = await confirmAction({
    title,
    message: 'Give it more ports, or connect the new block to another one.',
    confirmLabel: `Use ${portCount} ports`,
  });
  return isConfirmed && changePortCount(editor, id, portCount);
}

/** In the `connect` mode, the new block is linked to the selected one, which stays selected. */
export async function insertBlock(editor: SchemaEditor, fields: NewBlockFields): Promise<void> {
  const { schema, mode, selectedIds } = editor.getState();
  const [sourceId] = selectedIds;
  if (mode !== 'connect' || !sourceId) {
    editor.insertItems((current, context) => addBlock(current, context, fields, editor.getViewCentre()));
  } else if (
    listFreePorts(schema, sourceId).length > 0 ||
    (await offerMorePorts(editor, getBlock(schema, sourceId)))
  ) {
    const edit = editor.applyEdit((current, context) => addLinkedBlock(current, context, fields, sourceId));
    if (edit?.createdIds) editor.revealItems(edit.createdIds);
  }
}

export function insertImage(
  editor: SchemaEditor,
  media: MediaStore,
  image: RenderedImage,
  description: string,
): void {
  const fields = { ...image, file: media.addImage(image.path), description };
  editor.insertItems((schema, context) => addImage(schema, context, fields, editor.getViewCentre()));
}

/** Handles a tap on an item, on the canvas or in the item list, according to the mode. */
export function activateItem(editor: SchemaEditor, itemId: string): void {
  const { schema, mode, selectedIds } = editor.getState();
  const [selectedId] = selectedIds;
  if (mode === 'multiSelect') editor.toggleItem(itemId);
  else if (mode === 'select' || !selectedId) editor.selectItems([itemId]);
  else if (itemId !== selectedId && schema.blocks.some(({ id }) => id === itemId))
    editor.openSheet({ kind: 'connect', fromBlock: selectedId, toBlock: itemId });
}
