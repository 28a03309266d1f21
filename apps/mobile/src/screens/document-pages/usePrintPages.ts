import { usePrintReport } from '../../components/actions/usePrintReport';
import { PAGE_COLLECTIONS, type PageKind } from '../../domain/documents/pageEdits';
import { useSession } from '../../hooks/useSession';
import { buildDocumentPagesReport } from '../../reports/documents/documentPagesReport';
import { readImageDataUris } from '../../runtime/media/readImageDataUris';
import { PAGE_KINDS } from './pageKinds';
import { promptForPageRange } from './promptForPageRange';

/** Every printed image is in memory at once, as base64 in the report's HTML. */
const MAX_PRINTED_PAGE_COUNT = 40;

/** Returns a function that offers to print one page, or all pages without a `pageId`. */
export function usePrintPages(kind: PageKind) {
  const { store } = useSession();
  const { showPrintMenu } = usePrintReport();
  const title = PAGE_KINDS[kind].reportTitle;
  const listPages = (pageId?: string) =>
    store
      .getState()
      [PAGE_COLLECTIONS[kind]].map((page, index) => ({ ...page, pageNumber: index + 1 }))
      .filter(({ id }) => pageId === undefined || id === pageId);

  return async (pageId?: string) => {
    const candidatePages = listPages(pageId);
    const pageCount = candidatePages.length;
    const pageIndices =
      pageCount > MAX_PRINTED_PAGE_COUNT
        ? await promptForPageRange({
            title: 'Pages to print',
            confirmLabel: 'Continue',
            pageCount,
            maxSelectedCount: MAX_PRINTED_PAGE_COUNT,
          })
        : [...candidatePages.keys()];
    if (!pageIndices) return;
    showPrintMenu(pageId ? (candidatePages[0]?.name ?? title) : title, async (monitor) => {
      // Notes that were still being typed have been committed since the menu opened.
      const currentPages = listPages(pageId);
      const pages = pageIndices.flatMap((index) => currentPages[index] ?? []);
      const imageFiles = pages.flatMap((page) => page.imageFile ?? []);
      const imageDataUris = await readImageDataUris(store.media, imageFiles, monitor);
      return buildDocumentPagesReport({ title, pages, imageDataUris });
    });
  };
}
