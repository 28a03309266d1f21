import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';

import { expect, test } from './support/fixtures';

/** What remains of a 360 x 640 phone between the status bar and the keyboard. */
const AREA_ABOVE_KEYBOARD = { width: 360, height: 306 };
const FULLY_VISIBLE = { ratio: 0.99 };

test('the write sheet shows its field, error, warning and button above the keyboard', async ({
  app,
  page,
}) => {
  await app.openProject('/live', { fields: { useSimulator: true } });
  await app.connect();
  await app.pressButtons(/^Fill_Volume/, 'Write…');
  await expect(app.getField('New value')).toBeFocused();
  await page.setViewportSize(AREA_ABOVE_KEYBOARD);
  await page.keyboard.type('40000');
  for (const locator of [
    app.getField('New value'),
    app.getText('Out of range: INT holds -32768 to 32767.'),
    app.getText('You are writing to the simulator'),
    app.getButton('Write'),
  ])
    await expect(locator).toBeInViewport(FULLY_VISIBLE);

  // The field has the focus through `autoFocus` alone, and returns into view at the next layout change.
  await app.getField('New value').evaluate((input) => input.closest('div[tabindex="0"]')?.scroll(0, 40));
  await page.setViewportSize({ ...AREA_ABOVE_KEYBOARD, height: AREA_ABOVE_KEYBOARD.height + 8 });
  await expect(app.getField('New value')).toBeInViewport(FULLY_VISIBLE);
});

test('a form scrolls its focused field into the area above the keyboard', async ({ app, page }) => {
  const point = createIoPoint(0);
  await app.openProject(`/project/io/${point.id}`, { collections: { ioPoints: [point] } });
  await app.getField('Terminal').click();
  // The browser keeps the footer and the tab bar, which a phone hides.
  await page.setViewportSize({ width: 360, height: 380 });
  await expect(app.getField('Terminal')).toBeInViewport(FULLY_VISIBLE);
});
