import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PHONE_VIEWPORT, TABLET_VIEWPORT } from './browser';
import { listLayoutFaults } from './listLayoutFaults';

const LAYOUT_DELAY_MS = 350;

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .exclude('[aria-hidden="true"]')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
    );
}

/**
 * Asserts that axe finds nothing serious in light or dark, and that the layout has no fault. If
 * SCREENSHOT_DIRECTORY is set, it also saves the screen there as `NAME-{phone,tablet}-{light,dark}.png`.
 * `isPhoneOnly` is for a state that ends when the layout changes to the tablet's.
 */
export async function inspectScreen(page: Page, name: string, { isPhoneOnly = false } = {}): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  const originalViewport = page.viewportSize() ?? PHONE_VIEWPORT;
  const viewports = outputDirectory
    ? { phone: PHONE_VIEWPORT, ...(!isPhoneOnly && { tablet: TABLET_VIEWPORT }) }
    : { current: originalViewport };
  for (const [device, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      if (outputDirectory)
        await page.screenshot({ path: path.join(outputDirectory, `${name}-${device}-${colorScheme}.png`) });
      if (viewport.width === originalViewport.width)
        expect.soft(await listSeriousViolations(page), `axe on ${name}, ${colorScheme}`).toEqual([]);
    }
    expect.soft(await listLayoutFaults(page), `layout of ${name}`).toEqual([]);
  }
  await page.setViewportSize(originalViewport);
  if (outputDirectory) await page.waitForTimeout(LAYOUT_DELAY_MS);
}
