import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { runAction } from '../../components/overlay/dialogs';
import { presentOverlay } from '../../components/overlay/Portal';
import { runTask } from '../../components/overlay/runTask';
import { DRAWING_MAX_EDGE } from '../../components/media/pickPhoto';
import { formatByteSize } from '../../domain/common/format';
import type { PdfPageCaptureProps, PdfService, PickedFile, RenderedImage, Services } from '../../services';
import { promptForPageRange } from './promptForPageRange';

const MAX_PDF_BYTE_SIZE = 200e6;
/** Readers accept a PDF header anywhere in the first 1024 bytes. */
const HEADER_SEARCH_BYTE_SIZE = 1024;
const CAPTURE_TIMEOUT_MS = 60_000;
const FAILURE_TITLE = 'The PDF could not be imported';

type PdfServices = Pick<Services, 'files' | 'pickers' | 'pdf'>;
type CaptureStore = StoreApi<{ request?: PdfPageCaptureProps }>;

interface RenderedPage {
  pageIndex: number;
  image: RenderedImage;
}

interface CaptureHostProps {
  pdf: PdfService;
  store: CaptureStore;
}

function CaptureHost({ pdf: { PageCapture }, store }: CaptureHostProps) {
  const { request } = useStore(store);
  return request && <PageCapture key={request.pageIndex} {...request} />;
}

function capturePage(store: CaptureStore, path: string, pageIndex: number): Promise<RenderedImage> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<RenderedImage>((onCapture, reject) => {
    const onError = (cause?: unknown) =>
      reject(new Error(`Page ${pageIndex + 1} cannot be drawn. Try again without that page.`, { cause }));
    timer = setTimeout(onError, CAPTURE_TIMEOUT_MS);
    store.setState({ request: { path, pageIndex, maxEdge: DRAWING_MAX_EDGE, onCapture, onError } });
  }).finally(() => clearTimeout(timer));
}

async function readPageCount(
  { files, pdf }: PdfServices,
  { path, name, byteSize }: PickedFile,
): Promise<number> {
  if (byteSize > MAX_PDF_BYTE_SIZE)
    throw new Error(
      `${name} has ${formatByteSize(byteSize)}, and the limit is ${formatByteSize(MAX_PDF_BYTE_SIZE)}. Split it first.`,
    );
  const header = files.readBytes(path, { offset: 0, length: Math.min(byteSize, HEADER_SEARCH_BYTE_SIZE) });
  if (!new TextDecoder().decode(header).includes('%PDF-')) throw new Error(`${name} is not a PDF file.`);
  const pageCount = await pdf.getPageCount(path).catch(() => 0);
  if (pageCount === 0)
    throw new Error(`${name} has a password or is damaged. Save it again without a password.`);
  return pageCount;
}

/** Resolves with all pages, or with undefined and no remaining image after a failure or cancellation. */
async function renderPages({ files, pdf }: PdfServices, path: string, pageIndices: readonly number[]) {
  const store: CaptureStore = createStore(() => ({}));
  let closeHost: (() => void) | undefined;
  // The host is presented first, so that it does not cover the task's Cancel button.
  void presentOverlay((close) => {
    closeHost = close;
    return <CaptureHost pdf={pdf} store={store} />;
  });
  const renderedPages: RenderedPage[] = [];
  const result = await runTask(
    { title: 'Importing the PDF', failureTitle: FAILURE_TITLE },
    async (monitor) => {
      for (const pageIndex of pageIndices) {
        renderedPages.push({ pageIndex, image: await capturePage(store, path, pageIndex) });
        await monitor.reportProgress(renderedPages.length / pageIndices.length);
      }
      return renderedPages;
    },
  );
  closeHost?.();
  if (!result) renderedPages.forEach(({ image }) => files.deletePath(image.path));
  return result;
}

/**
 * Asks for a PDF and a page range, and resolves with temporary JPEGs for `MediaStore.addImage`. Resolves with
 * undefined if the user cancels or an error has been shown.
 */
export function pickPdfPages(services: PdfServices, maxSelectedCount: number) {
  return runAction(FAILURE_TITLE, async () => {
    const file = await services.pickers.pickDocument();
    if (!file) return undefined;
    try {
      const pageCount = await runTask(
        { title: 'Opening the PDF', failureTitle: FAILURE_TITLE },
        async (monitor) => {
          const count = await readPageCount(services, file);
          await monitor.reportProgress(1);
          return count;
        },
      );
      if (!pageCount) return undefined;
      const pageIndices =
        pageCount === 1
          ? [0]
          : await promptForPageRange({
              title: file.name,
              confirmLabel: 'Import',
              pageCount,
              maxSelectedCount,
            });
      const pages = pageIndices && (await renderPages(services, file.path, pageIndices));
      return pages && { fileName: file.name, pageCount, pages };
    } finally {
      services.files.deletePath(file.path);
    }
  });
}
