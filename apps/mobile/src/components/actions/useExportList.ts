import { formatCount, formatDate } from '../../domain/common/format';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import {
  createListTables,
  createTemplateTables,
  type ExportList,
} from '../../import-export/export/createListTables';
import {
  EXPORT_MIME_TYPES,
  writeTables,
  type ExportFormat,
  type ExportTable,
} from '../../import-export/export/writeTables';
import { LIST_LABELS, type ListType } from '../../import-export/listTypes';
import { showMenu } from '../overlay/dialogs';
import { runTask } from '../overlay/runTask';

interface FormatMenuOptions {
  title: string;
  baseName: string;
  createTables: () => ExportTable[];
  /** What the formats cannot hold. */
  omission?: string;
}

/** Offers XLSX and CSV, and sends the chosen file to the share sheet. */
export function useExportList() {
  const runtime = useRuntime();
  const { store } = useSession();

  const showFormatMenu = ({ title, baseName, createTables, omission }: FormatMenuOptions) => {
    const shareTables = async (format: ExportFormat) => {
      const bytes = await runTask(
        { title: 'Writing the file', failureTitle: 'The export failed' },
        async (monitor) => {
          const content = await writeTables(createTables(), format, monitor);
          await monitor.reportProgress(1);
          return content;
        },
      );
      if (bytes)
        await runtime.shareContent(
          `${baseName.replace('I/O', 'IO')}.${format}`,
          bytes,
          EXPORT_MIME_TYPES[format],
        );
    };
    showMenu(title, [
      {
        label: 'Excel (XLSX)',
        description: omission,
        icon: 'grid-outline',
        onSelect: () => shareTables('xlsx'),
      },
      {
        label: 'CSV',
        description: omission,
        icon: 'document-text-outline',
        onSelect: () => shareTables('csv'),
      },
    ]);
  };

  const createBaseName = (listName: string) =>
    `${store.getState().project.name} - ${listName} - ${formatDate(store.context.getTimeMs())}`;

  const showExportMenu = (list: ExportList) => {
    const imageCount = list.type === 'schema' ? list.schema.images.length : 0;
    showFormatMenu({
      title: `Export: ${LIST_LABELS[list.type]}`,
      // An imported schema is named after its file.
      baseName: list.type === 'schema' ? list.schema.name : createBaseName(LIST_LABELS[list.type]),
      createTables: () => createListTables(list),
      omission:
        imageCount > 0
          ? `Without the ${formatCount(imageCount, 'image')}: this format holds no images.`
          : undefined,
    });
  };

  const showTableExportMenu = (table: ExportTable) =>
    showFormatMenu({
      title: `Export: ${table.name}`,
      baseName: createBaseName(table.name),
      createTables: () => [table],
    });

  const showTemplateMenu = (type: ListType) => {
    const title = `${LIST_LABELS[type]} template`;
    showFormatMenu({ title, baseName: title, createTables: () => createTemplateTables(type) });
  };

  return { showExportMenu, showTableExportMenu, showTemplateMenu };
}
