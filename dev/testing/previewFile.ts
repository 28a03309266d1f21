import { NULL_TASK_MONITOR } from '@ferrule/mobile/src/domain/common/task';
import {
  buildPreview,
  detectSettings,
  type ImportPlan,
  type ImportTargets,
} from '@ferrule/mobile/src/import-export/buildPreview';
import type { ListType } from '@ferrule/mobile/src/import-export/listTypes';
import { readImportFile } from '@ferrule/mobile/src/import-export/read/readImportFile';

/** Previews a file in memory with the detected settings. A string is saved as UTF-8. */
export async function previewFile<Type extends ListType>(
  type: Type,
  content: string | Uint8Array,
  targets: Partial<ImportTargets> = {},
  monitor = NULL_TASK_MONITOR,
) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const file = {
    name: 'list',
    byteSize: bytes.length,
    readBytes: (length?: number) => new Uint8Array(bytes.subarray(0, length)),
  };
  const settings = detectSettings(file.name, await readImportFile(file, monitor), type);
  const preview = await buildPreview(
    settings,
    { ioPoints: [], alarmDefinitions: [], tagDescriptions: [], ...targets },
    monitor,
  );
  return { ...preview, plan: preview.plan as Extract<ImportPlan, { type: Type }> };
}

export function listFields<Fields>(rows: readonly { fields: Fields }[]): Fields[] {
  return rows.map(({ fields }) => fields);
}

/** Formats row messages as "3: Tag is missing." */
export function formatMessages(messages: readonly { rowNumber: number; message: string }[]): string[] {
  return messages.map(({ rowNumber, message }) => `${rowNumber}: ${message}`);
}
