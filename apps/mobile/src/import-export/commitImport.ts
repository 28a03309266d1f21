import { createChangeEntry } from '../domain/changes/types';
import { getTimestamp, type EditContext } from '../domain/common/EditContext';
import { createEditTransaction } from '../domain/io/pointEdits';
import type { IoPoint } from '../domain/io/types';
import type { Collections } from '../domain/project/collections';
import type { Transaction } from '../domain/project/transaction';
import { generateUniqueName } from '../domain/schema/edits/placement';
import type { FileStore } from '../storage/FileStore';
import type { ProjectStore } from '../storage/ProjectStore';
import type { ImportPlan, ImportPreview } from './buildPreview';
import type { IoPlan } from './io/planIoImport';
import { saveLastImport, type LastImport } from './lastImport';
import { createImportedSchema } from './schema/planSchemaImport';
import { describeOutcome } from './summarizePlan';

/** Each updated point gets its own change entry, as after an edit by hand. */
function createIoTransaction(
  { rows }: IoPlan,
  points: readonly IoPoint[],
  context: EditContext,
): Transaction {
  const updatedAt = getTimestamp(context);
  const addedPoints = rows.flatMap(({ existingId, fields }) =>
    existingId ? [] : { ...fields, id: context.generateId(), updatedAt },
  );
  const updatesById = new Map(
    rows.filter(({ changeText }) => changeText).map(({ existingId, fields }) => [existingId, fields]),
  );
  const updates = createEditTransaction(
    context,
    points.filter(({ id }) => updatesById.has(id)),
    ({ id }) => updatesById.get(id) ?? {},
  );
  return { ...updates, ioPoints: { put: [...(updates?.ioPoints?.put ?? []), ...addedPoints] } };
}

/** An import never replaces a schema, so a name in use gets a number. */
function createSchemaName(fileName: string, schemas: Collections['schemas']): string {
  const baseName = fileName.replace(/\.\w+$/, '').trim() || 'Imported schema';
  return generateUniqueName(baseName, new Set(schemas.map(({ name }) => name)));
}

type EditedCollections = Pick<Collections, 'ioPoints' | 'schemas'>;

function createRecordTransaction(
  plan: ImportPlan,
  fileName: string,
  collections: EditedCollections,
  context: EditContext,
): Transaction {
  if (plan.type === 'io') return createIoTransaction(plan, collections.ioPoints, context);
  if (plan.type === 'schema')
    return {
      schemas: {
        put: [createImportedSchema(plan, createSchemaName(fileName, collections.schemas), context)],
      },
    };
  const editedRows = plan.rows.filter(({ existingId, changeText }) => !existingId || changeText);
  return {
    alarmDefinitions: {
      put: editedRows.map(({ existingId, fields }) => ({
        ...fields,
        id: existingId ?? context.generateId(),
      })),
    },
  };
}

export function createImportTransaction(
  preview: ImportPreview,
  fileName: string,
  collections: EditedCollections,
  context: EditContext,
): Transaction {
  const transaction = createRecordTransaction(preview.plan, fileName, collections, context);
  const entry = createChangeEntry(context, {
    targetType: preview.plan.type,
    targetId: transaction.schemas?.put?.[0]?.id,
    text: `Imported ${fileName}: ${describeOutcome(preview)}`,
  });
  return {
    ...transaction,
    ...(preview.tagDescriptions.length > 0 && { tagDescriptions: { put: preview.tagDescriptions } }),
    changeEntries: { put: [entry, ...(transaction.changeEntries?.put ?? [])] },
  };
}

/** Imports everything in one transaction. The undo is saved first, so a full disk throws before any change. */
export function commitImport(
  store: ProjectStore,
  files: FileStore,
  preview: ImportPreview,
  fileName: string,
): LastImport {
  const transaction = createImportTransaction(preview, fileName, store.getState(), store.context);
  const lastImport = {
    type: preview.plan.type,
    fileName,
    outcome: describeOutcome(preview),
    at: getTimestamp(store.context),
    changeEntryId: transaction.changeEntries?.put?.[0]?.id ?? '',
    schemaId: transaction.schemas?.put?.[0]?.id,
    hasOnlyDescriptions: (transaction.ioPoints ?? transaction.alarmDefinitions)?.put?.length === 0,
  };
  saveLastImport(store, files, lastImport, transaction);
  store.commitTransaction(transaction);
  return lastImport;
}
