import { createChangeEntry } from '../changes/types';
import type { EditContext } from '../common/EditContext';
import type { QuickLink } from '../documents/types';
import type { Transaction } from '../project/transaction';
import type { SchemaEdit } from './edits/SchemaEdit';
import type { NetworkSchema } from './types';

function listQuickLinks(quickLinks: readonly QuickLink[], schema: NetworkSchema): QuickLink[] {
  return quickLinks.filter(({ targetType, targetId }) => targetType === 'schema' && targetId === schema.id);
}

/** Stores the edited schema with its change entry, and keeps the labels of its quick links current. */
export function createEditTransaction(
  context: EditContext,
  quickLinks: readonly QuickLink[],
  { schema, text, itemId }: SchemaEdit,
): Transaction {
  const renamedLinks = listQuickLinks(quickLinks, schema)
    .filter(({ label }) => label !== schema.name)
    .map((link) => ({ ...link, label: schema.name }));
  return {
    schemas: { put: [schema] },
    changeEntries: {
      put: [createChangeEntry(context, { targetType: 'schema', targetId: schema.id, itemId, text })],
    },
    ...(renamedLinks.length > 0 && { quickLinks: { put: renamedLinks } }),
  };
}

export function createDeleteTransaction(
  context: EditContext,
  quickLinks: readonly QuickLink[],
  schema: NetworkSchema,
): Transaction {
  const text = `Deleted schema ${schema.name}`;
  return {
    schemas: { remove: [schema.id] },
    quickLinks: { remove: listQuickLinks(quickLinks, schema).map(({ id }) => id) },
    changeEntries: { put: [createChangeEntry(context, { targetType: 'schema', targetId: schema.id, text })] },
  };
}
