import type { DocumentPage } from '../../domain/documents/types';
import { CONTENT_WIDTH } from '../layout/metrics';
import { wrapText } from '../layout/wrapText';
import type { ReportBlock, ReportContent } from '../types';

/** Longer notes follow on their own sheet, so that they do not shrink the drawing. */
const MAX_CAPTION_LINE_COUNT = 5;

interface DocumentPagesReportInput {
  title: string;
  pages: readonly (DocumentPage & { pageNumber: number })[];
  imageDataUris: ReadonlyMap<string, string>;
}

function buildPageBlocks({ imageFile, notes }: DocumentPage, dataUri: string | undefined): ReportBlock[] {
  const createParagraph = (text: string): ReportBlock => ({ type: 'paragraph', text });
  if (!dataUri) {
    const texts = imageFile ? ['The image file is missing.', notes] : [notes || 'This page is empty.'];
    return texts.map(createParagraph);
  }
  const createImage = (caption: string): ReportBlock => ({
    type: 'images',
    columnCount: 1,
    images: [{ dataUri, caption }],
  });
  return wrapText(notes, CONTENT_WIDTH).length <= MAX_CAPTION_LINE_COUNT
    ? [createImage(notes)]
    : [createImage('Notes follow on the next page.'), createParagraph(notes)];
}

/** The report of logic pages or of the distribution plan: one sheet per page. */
export function buildDocumentPagesReport({
  title,
  pages,
  imageDataUris,
}: DocumentPagesReportInput): ReportContent {
  return {
    title,
    sections: pages.map((page) => ({
      title: `${page.pageNumber}. ${page.name}`,
      startsNewPage: true,
      blocks: buildPageBlocks(page, page.imageFile && imageDataUris.get(page.imageFile)),
    })),
  };
}
