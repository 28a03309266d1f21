import { router } from 'expo-router';

import { openImport } from '../../components/actions/navigation';
import { openChangeLog } from '../../components/changes/ChangeList';
import { confirmAction, type MenuItem } from '../../components/overlay/dialogs';
import { promptForName } from '../../components/overlay/promptForName';
import { useExportList } from '../../components/actions/useExportList';
import { usePrintReport } from '../../components/actions/usePrintReport';
import { useQuickLinkMenuItem } from '../../components/actions/useQuickLinkMenuItem';
import { formatCount } from '../../domain/common/format';
import type { TaskMonitor } from '../../domain/common/task';
import { generateUniqueName } from '../../domain/schema/edits/placement';
import type { SchemaEdit } from '../../domain/schema/edits/SchemaEdit';
import { renameSchema } from '../../domain/schema/edits/updateItems';
import { createDeleteTransaction, createEditTransaction } from '../../domain/schema/schemaTransactions';
import type { NetworkSchema } from '../../domain/schema/types';
import { useSession } from '../../hooks/useSession';
import { buildSchemaReport } from '../../reports/schema/schemaReport';
import { readImageDataUris } from '../../runtime/media/readImageDataUris';
import type { ProjectStore } from '../../storage/ProjectStore';

export function openSchema(schemaId: string): void {
  router.push({ pathname: '/schemas/[schemaId]', params: { schemaId } });
}

export function openSchemaImport(): void {
  openImport('schema');
}

async function buildReport(store: ProjectStore, schema: NetworkSchema, monitor: TaskMonitor) {
  const imageFiles = schema.images.map(({ file }) => file);
  const imageDataUris = await readImageDataUris(store.media, imageFiles, monitor);
  return buildSchemaReport({ schema, changeEntries: store.getState().changeEntries, imageDataUris }, monitor);
}

/** The actions on a whole schema, shared by the list and the editor. */
export function useSchemaActions() {
  const { store } = useSession();
  const { createPrintItems } = usePrintReport();
  const { showExportMenu } = useExportList();
  const createQuickLinkItem = useQuickLinkMenuItem();

  const saveEdit = (edit: SchemaEdit | undefined) => {
    if (edit)
      store.commitTransaction(createEditTransaction(store.context, store.getState().quickLinks, edit));
  };
  const generateName = (name: string) =>
    generateUniqueName(name, new Set(store.getState().schemas.map((schema) => schema.name)));

  const createSchema = async () => {
    const name = await promptForName({
      title: 'New schema',
      confirmLabel: 'Create',
      initialName: generateName('Network 1'),
    });
    if (!name) return;
    const schema = { id: store.context.generateId(), name, blocks: [], links: [], zones: [], images: [] };
    saveEdit({ schema, text: `Created schema ${name}` });
    openSchema(schema.id);
  };

  const duplicateSchema = (original: NetworkSchema) => {
    const schema = { ...original, id: store.context.generateId(), name: generateName(original.name) };
    saveEdit({ schema, text: `Created schema ${schema.name} as a copy of ${original.name}` });
  };

  const deleteSchema = async (schema: NetworkSchema) => {
    const isConfirmed = await confirmAction({
      title: `Delete “${schema.name}”?`,
      message: `This deletes the schema with its ${formatCount(schema.blocks.length, 'block')} and ${formatCount(schema.links.length, 'link')}. It cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed)
      store.commitTransaction(createDeleteTransaction(store.context, store.getState().quickLinks, schema));
  };

  const createOutputItems = (schema: NetworkSchema): MenuItem[] => [
    ...createPrintItems((monitor) => buildReport(store, schema, monitor)),
    {
      label: 'Export',
      description: 'XLSX or CSV',
      icon: 'grid-outline',
      onSelect: () => showExportMenu({ type: 'schema', schema }),
    },
  ];

  /** `onRename` replaces the direct save, so that the editor can make the rename an undo step. */
  const createManagementItems = (schema: NetworkSchema, onRename?: (name: string) => void): MenuItem[] => [
    {
      label: 'Change log',
      icon: 'time-outline',
      onSelect: () => openChangeLog({ targetType: 'schema', targetId: schema.id }),
    },
    createQuickLinkItem('schema', schema),
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onSelect: async () => {
        const name = await promptForName({
          title: 'Rename schema',
          confirmLabel: 'Rename',
          initialName: schema.name,
        });
        if (name && onRename) onRename(name);
        else if (name) saveEdit(renameSchema(schema, name));
      },
    },
  ];

  return { createSchema, duplicateSchema, deleteSchema, createOutputItems, createManagementItems };
}
