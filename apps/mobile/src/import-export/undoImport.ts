import { createChangeEntry } from '../domain/changes/types';
import { getTimestamp } from '../domain/common/EditContext';
import { formatCount } from '../domain/common/format';
import { indexById, type Identified } from '../domain/common/lists';
import type { IoPoint } from '../domain/io/types';
import type { Collections } from '../domain/project/collections';
import type { FileStore } from '../storage/FileStore';
import type { ProjectStore } from '../storage/ProjectStore';
import { deleteLastImport, type ImportRecords, type LastImport } from './lastImport';

/** What an undo does with the records that were checked or edited after the import. */
export type EditedRecordPolicy = 'keep' | 'discard';

/** Compares JSON values. An undefined property equals an absent one, as it does after a save. */
function areValuesEqual(left: unknown, right: unknown): boolean {
  if (typeof left !== 'object' || typeof right !== 'object' || !left || !right) return left === right;
  return Object.keys({ ...left, ...right }).every((key) =>
    areValuesEqual(Reflect.get(left, key), Reflect.get(right, key)),
  );
}

/** Returns the IDs of the imported records that have changed since. */
export function findEditedRecordIds({ imported }: ImportRecords, collections: Collections): Set<string> {
  const editedIds = new Set<string>();
  for (const name of ['ioPoints', 'alarmDefinitions', 'schemas'] as const) {
    const importedById = indexById<Identified>(imported[name]?.put);
    for (const record of collections[name]) {
      if (importedById.has(record.id) && !areValuesEqual(record, importedById.get(record.id)))
        editedIds.add(record.id);
    }
  }
  return editedIds;
}

/** Removes the added records and restores the updated ones. A record that was deleted since stays deleted. */
function createInverseEdit<Item extends Identified>(
  currentRecords: readonly Item[],
  imported: { put?: readonly Item[] } | undefined,
  replaced: { put?: readonly Item[] } | undefined,
  keptIds: ReadonlySet<string>,
  restoreRecord = (earlier: Item, _current: Item) => earlier,
) {
  if (!imported) return undefined;
  const [importedById, replacedById] = [indexById(imported.put), indexById(replaced?.put)];
  const edit = { put: [] as Item[], remove: [] as string[] };
  for (const record of currentRecords) {
    if (!importedById.has(record.id) || keptIds.has(record.id)) continue;
    const earlier = replacedById.get(record.id);
    if (earlier) edit.put.push(restoreRecord(earlier, record));
    else edit.remove.push(record.id);
  }
  return edit;
}

export function undoImport(
  store: ProjectStore,
  files: FileStore,
  lastImport: LastImport,
  records: ImportRecords,
  policy: EditedRecordPolicy,
): void {
  const state = store.getState();
  const { imported, replaced } = records;
  const keptIds = policy === 'keep' ? findEditedRecordIds(records, state) : new Set<string>();
  const updatedAt = getTimestamp(store.context);
  // An import never changes a photo, and the file of a photo that was replaced since no longer exists.
  const restorePoint = (earlier: IoPoint, { photoFile }: IoPoint): IoPoint => ({
    ...earlier,
    photoFile,
    updatedAt,
  });
  const keptText = keptIds.size > 0 ? `, except for ${formatCount(keptIds.size, 'item')} edited since` : '';
  const entry = createChangeEntry(store.context, {
    targetType: lastImport.type,
    targetId: lastImport.schemaId,
    text: `Undid the import of ${lastImport.fileName}${keptText}`,
  });
  store.commitTransaction({
    ioPoints: createInverseEdit(state.ioPoints, imported.ioPoints, replaced.ioPoints, keptIds, restorePoint),
    alarmDefinitions: createInverseEdit(
      state.alarmDefinitions,
      imported.alarmDefinitions,
      replaced.alarmDefinitions,
      keptIds,
    ),
    schemas: createInverseEdit(state.schemas, imported.schemas, replaced.schemas, keptIds),
    tagDescriptions: createInverseEdit(
      state.tagDescriptions,
      imported.tagDescriptions,
      replaced.tagDescriptions,
      keptIds,
    ),
    changeEntries: { put: [entry] },
  });
  deleteLastImport(store, files);
}
