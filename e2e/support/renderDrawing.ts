import type { Page } from '@playwright/test';

import type { InputFile } from './AppDriver';

function renderSheet(sheetNumber: number): string {
  const circuits = [1, 2, 3, 4, 5].map(
    (index) =>
      `<g transform="translate(${index * 130} 90)"><path d="M0 0v90l-22 44M0 140v110" fill="none" stroke="#000"/>` +
      `<circle cy="280" r="30" fill="none" stroke="#000"/><text x="10" y="120">-Q${sheetNumber}${index}</text><text x="-7" y="285">M</text></g>`,
  );
  return (
    `<svg viewBox="0 0 800 560" style="display:block;break-after:page;font-family:sans-serif"><path d="M20 20h760v520H20zM20 490h760M60 90h680" fill="none" stroke="#000" stroke-width="2"/>` +
    `${circuits.join('')}<text x="40" y="523" font-size="22">Sheet ${sheetNumber}</text></svg>`
  );
}

/** Renders a circuit diagram as a JPEG, or as a PDF of `sheetCount` pages if `name` ends in `.pdf`. */
export async function renderDrawing(page: Page, name: string, sheetCount = 1): Promise<InputFile> {
  const drawingPage = await page.context().newPage();
  await drawingPage.setViewportSize({ width: 800, height: 560 });
  const sheets = Array.from({ length: sheetCount }, (_, index) => renderSheet(index + 1));
  await drawingPage.setContent(`<body style="margin:0;background:#fff">${sheets.join('')}</body>`);
  const buffer = name.endsWith('.pdf')
    ? await drawingPage.pdf({ format: 'A3', landscape: true })
    : await drawingPage.screenshot({ type: 'jpeg' });
  await drawingPage.close();
  return { name, buffer };
}
