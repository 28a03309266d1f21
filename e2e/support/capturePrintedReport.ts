import path from 'node:path';

import { expect, type Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

/**
 * Renders the report that `printReport` sends to the printer as a PDF, and returns the text of each page.
 * Asserts A4 landscape, correct page numbers and that nothing overflows. If SCREENSHOT_DIRECTORY is set, it also
 * saves `NAME.pdf` there.
 */
export async function capturePrintedReport(
  page: Page,
  name: string,
  printReport: () => Promise<unknown>,
): Promise<string[]> {
  await page.evaluate(() => document.getElementById('print-frame')?.remove());
  await printReport();
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const reportPage = await page.context().newPage();
  await reportPage.setContent(html ?? '');
  const overflowingTexts = await reportPage
    .locator('main, .row p, .box')
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            element.scrollHeight > element.clientHeight + 2 || element.scrollWidth > element.clientWidth + 2,
        )
        .map((element) => element.textContent?.slice(0, 80)),
    );
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  const pdfBytes = await reportPage.pdf({
    preferCSSPageSize: true,
    path: outputDirectory && path.join(outputDirectory, `${name}.pdf`),
  });
  await reportPage.close();
  expect(overflowingTexts).toEqual([]);

  const pdf = await getDocumentProxy(new Uint8Array(pdfBytes));
  const { text: pageTexts } = await extractText(pdf);
  for (const [index, pageText] of pageTexts.entries()) {
    const { width, height } = (await pdf.getPage(index + 1)).getViewport({ scale: 1 });
    expect([Math.round(width), Math.round(height)]).toEqual([842, 595]);
    expect(pageText).toContain(`Page ${index + 1} of ${pageTexts.length}`);
  }
  return pageTexts;
}
