import { showMenu } from '../../../components/overlay/dialogs';
import { renameSchema } from '../../../domain/schema/edits/updateItems';
import { openSchemaImport, useSchemaActions } from '../useSchemaActions';
import type { SchemaEditor } from './SchemaEditor';

export function useEditorMenus(editor: SchemaEditor) {
  const { createOutputItems, createManagementItems } = useSchemaActions();

  const showShareMenu = () => {
    const { schema } = editor.getState();
    showMenu(schema.name, [
      ...createOutputItems(schema),
      {
        label: 'Import',
        description: 'From XLSX or CSV',
        icon: 'download-outline',
        onSelect: openSchemaImport,
      },
    ]);
  };

  const showToolsMenu = () => {
    const { schema, isSnapEnabled } = editor.getState();
    showMenu(schema.name, [
      {
        label: 'Check devices',
        description: 'Ping the IP of each block',
        icon: 'pulse-outline',
        onSelect: () => editor.openSheet({ kind: 'deviceCheck' }),
      },
      { label: 'Find an item', icon: 'search-outline', onSelect: () => editor.openSheet({ kind: 'items' }) },
      {
        label: 'Snap to grid',
        icon: 'magnet-outline',
        isSelected: isSnapEnabled,
        onSelect: () => editor.state.setState({ isSnapEnabled: !isSnapEnabled }),
      },
      ...createManagementItems(schema, (name) => editor.applyEdit((current) => renameSchema(current, name))),
    ]);
  };

  return { showShareMenu, showToolsMenu };
}
