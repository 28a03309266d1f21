import { DRAWING_MAX_EDGE, pickPhoto } from '../../components/media/pickPhoto';
import { confirmAction, runAction, showMenu } from '../../components/overlay/dialogs';
import { promptForName } from '../../components/overlay/promptForName';
import { showToast } from '../../components/overlay/Toast';
import { useQuickLinkMenuItem } from '../../components/actions/useQuickLinkMenuItem';
import { formatCount } from '../../domain/common/format';
import {
  createPageTransaction,
  createPdfPageName,
  PAGE_COLLECTIONS,
  type PageEdit,
  type PageKind,
} from '../../domain/documents/pageEdits';
import type { DocumentPage } from '../../domain/documents/types';
import { useServices } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import type { RenderedImage } from '../../services';
import { pickPdfPages } from './pickPdfPages';
import { promptForPageRange } from './promptForPageRange';
import { usePrintPages } from './usePrintPages';

const MAX_IMPORTED_PAGE_COUNT = 300;

export type PageActions = ReturnType<typeof usePageActions>;

/** The user flows that add and edit the pages of one kind. */
export function usePageActions(
  kind: PageKind,
  openPage: (page: DocumentPage) => void,
  onDeleted: (pageId: string) => void,
) {
  const services = useServices();
  const { store } = useSession();
  const createQuickLinkItem = useQuickLinkMenuItem();
  const printPages = usePrintPages(kind);
  const getPages = () => store.getState()[PAGE_COLLECTIONS[kind]];

  const commitEdit = (edit: PageEdit) => {
    const transaction = createPageTransaction(store.context, kind, getPages(), edit);
    if (transaction) store.commitTransaction(transaction);
  };
  const createPage = (name: string, image?: RenderedImage): DocumentPage => ({
    id: store.context.generateId(),
    name,
    imageFile: image && store.media.addImage(image.path),
    notes: '',
  });

  /** Closing the name prompt keeps the default name, so that it does not lose the photo. */
  const addPhotoPage = () =>
    runAction('The page could not be added', async () => {
      const image = await pickPhoto(services, DRAWING_MAX_EDGE);
      if (!image) return;
      const initialName = `Page ${getPages().length + 1}`;
      const name = await promptForName({ title: 'Name the page', confirmLabel: 'Save', initialName });
      commitEdit({ type: 'add', pages: [createPage(name ?? initialName, image)] });
    });

  const addPdfPages = () =>
    runAction('The pages could not be added', async () => {
      const pdf = await pickPdfPages(services, MAX_IMPORTED_PAGE_COUNT);
      if (!pdf) return;
      const pages = pdf.pages.map(({ pageIndex, image }) =>
        createPage(createPdfPageName(pdf.fileName, pageIndex, pdf.pageCount), image),
      );
      commitEdit({ type: 'add', pages, sourceName: pdf.fileName });
      showToast(`${formatCount(pages.length, 'page')} added`);
    });

  const addNotesPage = async () => {
    const name = await promptForName({ title: 'New page', confirmLabel: 'Add' });
    if (!name) return;
    const page = createPage(name);
    commitEdit({ type: 'add', pages: [page] });
    openPage(page);
  };

  const showAddMenu = () =>
    showMenu('Add pages', [
      { label: 'From a PDF', icon: 'document-outline', onSelect: addPdfPages },
      { label: 'From a photo', icon: 'camera-outline', onSelect: addPhotoPage },
      { label: 'Notes only', icon: 'create-outline', onSelect: addNotesPage },
    ]);

  const showImageMenu = (page: DocumentPage) => {
    const setImage = (image: RenderedImage | undefined) => {
      if (image)
        commitEdit({ type: 'setImage', pageId: page.id, imageFile: store.media.addImage(image.path) });
    };
    showMenu(page.imageFile ? 'Replace image' : 'Add image', [
      {
        label: 'From a PDF',
        icon: 'document-outline',
        onSelect: async () => setImage((await pickPdfPages(services, 1))?.pages[0]?.image),
      },
      {
        label: 'From a photo',
        icon: 'camera-outline',
        onSelect: async () => setImage(await pickPhoto(services, DRAWING_MAX_EDGE)),
      },
    ]);
  };

  const renamePage = async (page: DocumentPage) => {
    const name = await promptForName({
      title: 'Rename page',
      confirmLabel: 'Rename',
      initialName: page.name,
    });
    if (name) commitEdit({ type: 'rename', pageId: page.id, name });
  };

  const movePage = (page: DocumentPage, toIndex: number | undefined) => {
    if (toIndex !== undefined) commitEdit({ type: 'move', pageId: page.id, toIndex });
  };

  const promptForPosition = async (page: DocumentPage) => {
    const pageIndices = await promptForPageRange({
      title: `Move “${page.name}”`,
      confirmLabel: 'Move',
      pageCount: getPages().length,
      maxSelectedCount: 1,
    });
    movePage(page, pageIndices?.[0]);
  };

  const deletePage = async (page: DocumentPage) => {
    const isConfirmed = await confirmAction({
      title: `Delete “${page.name}”?`,
      message: 'Its image and notes are deleted. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDeleted(page.id);
    commitEdit({ type: 'delete', pageId: page.id });
  };

  const showPageMenu = (page: DocumentPage) => {
    const pageCount = getPages().length;
    const index = getPages().findIndex(({ id }) => id === page.id);
    showMenu(page.name, [
      { label: 'Rename', icon: 'pencil-outline', onSelect: () => renamePage(page) },
      {
        label: page.imageFile ? 'Replace image' : 'Add image',
        icon: 'image-outline',
        onSelect: () => showImageMenu(page),
      },
      kind === 'logic' && createQuickLinkItem('logic', page),
      index > 0 && { label: 'Move up', icon: 'arrow-up', onSelect: () => movePage(page, index - 1) },
      index < pageCount - 1 && {
        label: 'Move down',
        icon: 'arrow-down',
        onSelect: () => movePage(page, index + 1),
      },
      pageCount > 3 && { label: 'Move to…', icon: 'swap-vertical', onSelect: () => promptForPosition(page) },
      { label: 'Print this page', icon: 'print-outline', onSelect: () => printPages(page.id) },
      { label: 'Delete', icon: 'trash-outline', isDestructive: true, onSelect: () => deletePage(page) },
    ]);
  };

  return {
    commitEdit,
    addPhotoPage,
    addPdfPages,
    addNotesPage,
    showAddMenu,
    showImageMenu,
    showPageMenu,
    printPages,
  };
}
