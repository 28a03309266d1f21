import type { PdfPageCaptureProps, PdfService } from '@ferrule/mobile/src/services';
import { useEffect, useEffectEvent } from 'react';
import type * as PdfJs from 'unpdf/pdfjs';

import type { BrowserFileStore } from './BrowserFileStore';
import { renderJpeg } from './browserImages';

/** Metro cannot bundle PDF.js, so the browser loads it from dev/public, which links to the installed package. */
function loadPdfJs(): Promise<typeof PdfJs> {
  return import(/* @metro-ignore */ `${location.origin}/pdfjs.mjs`);
}

/** PDF.js stands in for the platform's PDF renderer. */
export function createBrowserPdf(files: BrowserFileStore): PdfService {
  const openDocument = async (path: string) =>
    (await loadPdfJs()).getDocument({ data: files.readBytes(path), useSystemFonts: true }).promise;

  const renderPage = async ({ path, pageIndex, maxEdge }: PdfPageCaptureProps) => {
    const pdf = await openDocument(path);
    const page = await pdf.getPage(pageIndex + 1);
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: maxEdge / Math.max(width, height) });
    return renderJpeg(
      files,
      { width: Math.round(viewport.width), height: Math.round(viewport.height) },
      (context) => page.render({ canvas: context.canvas as unknown as HTMLCanvasElement, viewport }).promise,
    ).finally(() => pdf.destroy());
  };

  function PageCapture(props: PdfPageCaptureProps) {
    const capturePage = useEffectEvent(() => void renderPage(props).then(props.onCapture, props.onError));
    useEffect(() => capturePage(), []);
    return null;
  }

  const getPageCount = async (path: string) => {
    const pdf = await openDocument(path);
    const pageCount = pdf.numPages;
    await pdf.destroy();
    return pageCount;
  };

  return { getPageCount, PageCapture };
}
