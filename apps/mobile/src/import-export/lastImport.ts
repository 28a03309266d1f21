import { z } from 'zod';

import { idSchema, timestampSchema } from '../domain/common/fields';
import { listEditedCollections, type Transaction } from '../domain/project/transaction';
import type { FileStore } from '../storage/FileStore';
import { transactionSchema } from '../storage/journal';
import type { ProjectStore } from '../storage/ProjectStore';
import { readVersionedFile, StoredFileError, writeVersionedFile } from '../storage/versionedFile';
import { LIST_TYPES } from './listTypes';

const lastImportSchema = z.object({
  type: z.enum(LIST_TYPES),
  fileName: z.string(),
  outcome: z.string(),
  at: timestampSchema,
  /** The import took place only if the project has this entry. */
  changeEntryId: idSchema,
  schemaId: idSchema.optional(),
  hasOnlyDescriptions: z.boolean(),
});
export type LastImport = z.infer<typeof lastImportSchema>;

/** `imported` puts the records as the import left them; `replaced` puts the earlier version of each updated one. */
const importRecordsSchema = z.object({
  changeEntryId: idSchema,
  imported: transactionSchema,
  replaced: transactionSchema,
});
export type ImportRecords = z.infer<typeof importRecordsSchema>;

/** The records are in a separate file, so that showing the summary does not load them. */
function getPaths({ directory }: ProjectStore) {
  return {
    summaryPath: `${directory}/last-import.json`,
    recordsPath: `${directory}/last-import-records.json`,
  };
}

/** Call this before `transaction` is committed. */
export function saveLastImport(
  store: ProjectStore,
  files: FileStore,
  lastImport: LastImport,
  transaction: Transaction,
): void {
  const { changeEntries, ...imported } = transaction;
  const replaced = Object.fromEntries(
    listEditedCollections(imported).map((name) => {
      const importedIds = new Set(transaction[name]?.put?.map(({ id }) => id));
      return [name, { put: store.getState()[name].filter(({ id }) => importedIds.has(id)) }];
    }),
  );
  const { summaryPath, recordsPath } = getPaths(store);
  writeVersionedFile(files, recordsPath, { changeEntryId: lastImport.changeEntryId, imported, replaced });
  writeVersionedFile(files, summaryPath, lastImport);
}

/** Returns the import that can be undone, if there is one. */
export function loadLastImport(store: ProjectStore, files: FileStore): LastImport | undefined {
  try {
    const lastImport = readVersionedFile(files, getPaths(store).summaryPath, lastImportSchema);
    return store.getState().changeEntries.some(({ id }) => id === lastImport?.changeEntryId)
      ? lastImport
      : undefined;
  } catch (error) {
    // An unreadable undo must not block the next import, which replaces it.
    if (error instanceof StoredFileError) return undefined;
    throw error;
  }
}

export function loadImportRecords(
  store: ProjectStore,
  files: FileStore,
  { changeEntryId }: LastImport,
): ImportRecords {
  const { recordsPath } = getPaths(store);
  const records = readVersionedFile(files, recordsPath, importRecordsSchema);
  if (records?.changeEntryId !== changeEntryId) throw new StoredFileError('damaged', recordsPath);
  return records;
}

export function deleteLastImport(store: ProjectStore, files: FileStore): void {
  for (const path of Object.values(getPaths(store))) files.deletePath(path);
}
