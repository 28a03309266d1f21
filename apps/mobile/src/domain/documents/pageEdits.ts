import { createChangeEntry, describeFieldChange } from '../changes/types';
import type { EditContext } from '../common/EditContext';
import { formatCount, joinDetails } from '../common/format';
import type { Transaction } from '../project/transaction';
import { MAX_NAME_LENGTH } from '../project/types';
import type { DocumentPage } from './types';

export const PAGE_COLLECTIONS = { logic: 'logicPages', plan: 'planPages' } as const;
export type PageKind = keyof typeof PAGE_COLLECTIONS;

export function createPdfPageName(fileName: string, pageIndex: number, pageCount: number): string {
  const baseName = fileName.replace(/\.pdf$/i, '').trim() || 'PDF';
  const suffix = pageCount === 1 ? '' : ` p. ${pageIndex + 1}`;
  return baseName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
}

export type PageEdit =
  | { type: 'add'; pages: readonly DocumentPage[]; sourceName?: string }
  | { type: 'rename'; pageId: string; name: string }
  | { type: 'setNotes'; pageId: string; notes: string }
  | { type: 'setImage'; pageId: string; imageFile: string }
  | { type: 'move'; pageId: string; toIndex: number }
  | { type: 'delete'; pageId: string };

/** Returns the edit with its change entry, or undefined if it changes nothing or its page has been deleted. */
export function createPageTransaction(
  context: EditContext,
  kind: PageKind,
  pages: readonly DocumentPage[],
  edit: PageEdit,
): Transaction | undefined {
  const page = edit.type === 'add' ? edit.pages[0] : pages.find(({ id }) => id === edit.pageId);
  if (!page) return undefined;
  const targetId = edit.type === 'add' && edit.pages.length > 1 ? undefined : page.id;
  const createTransaction = (text: string, pagesEdit: Transaction['planPages']): Transaction => ({
    [PAGE_COLLECTIONS[kind]]: pagesEdit,
    changeEntries: { put: [createChangeEntry(context, { targetType: kind, targetId, text })] },
  });
  const updatePage = (description: string, fields: Partial<DocumentPage>) =>
    createTransaction(joinDetails(fields.name ?? page.name, description), { put: [{ ...page, ...fields }] });

  switch (edit.type) {
    case 'add': {
      const subject = edit.pages.length === 1 ? `page ${page.name}` : formatCount(edit.pages.length, 'page');
      const origin = edit.sourceName ? ` from ${edit.sourceName}` : '';
      return createTransaction(`Added ${subject}${origin}`, { put: edit.pages });
    }
    case 'rename':
      if (edit.name === page.name) return undefined;
      return updatePage(describeFieldChange('Name', page.name, edit.name), { name: edit.name });
    case 'setNotes': {
      const notes = edit.notes.trim();
      if (notes === page.notes) return undefined;
      return updatePage(describeFieldChange('Notes', page.notes, notes), { notes });
    }
    case 'setImage':
      return updatePage(page.imageFile ? 'Image replaced' : 'Image added', { imageFile: edit.imageFile });
    case 'move': {
      const fromIndex = pages.indexOf(page);
      if (edit.toIndex === fromIndex) return undefined;
      const reorderedPages = pages.filter((otherPage) => otherPage !== page);
      reorderedPages.splice(edit.toIndex, 0, page);
      // A transaction can only append, so every page from the first affected index is stored again.
      const put = reorderedPages.slice(Math.min(fromIndex, edit.toIndex));
      const description = describeFieldChange('Position', String(fromIndex + 1), String(edit.toIndex + 1));
      return createTransaction(joinDetails(page.name, description), { remove: put.map(({ id }) => id), put });
    }
    case 'delete':
      return createTransaction(`Deleted page ${page.name}`, { remove: [page.id] });
  }
}
