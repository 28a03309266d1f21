import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../../e2e/support/browser';
import { REPOSITORY_ROOT } from './spawnExpo';

// Renders the app icons and the sample project's drawings from the SVG files in apps/mobile/assets.
const ASSET_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps/mobile/assets');
const ICON_SIZE = 1024;
const ICONS = [
  { name: 'icon', markSize: 800, background: '#0E1116' },
  { name: 'adaptive-icon', markSize: 560, background: 'transparent' },
  { name: 'splash-icon', markSize: ICON_SIZE, background: 'transparent' },
];

async function renderAssets(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: 1600, height: 1200 } });
  const renderSvg = async (name: string, style: string) => {
    const svg = readFileSync(path.join(ASSET_DIRECTORY, `${name}.svg`), 'utf8');
    await page.setContent(`<div style="display:grid;will-change:transform;${style}">${svg}</div>`);
    return page.locator('div').screenshot({ omitBackground: true });
  };
  for (const { name, markSize, background } of ICONS) {
    const style = `width:${markSize}px;padding:${(ICON_SIZE - markSize) / 2}px;background:${background}`;
    writeFileSync(path.join(ASSET_DIRECTORY, `${name}.png`), await renderSvg('mark', style));
  }
  // Base64 in a module, because an Android release build stores image assets as resources and not as files.
  const drawings = {
    logic: (await renderSvg('sample-logic', 'width:1400px')).toString('base64'),
    plan: (await renderSvg('sample-plan', 'width:1400px')).toString('base64'),
  };
  writeFileSync(path.join(ASSET_DIRECTORY, 'sample-drawings.json'), `${JSON.stringify(drawings, null, 2)}\n`);
  await browser.close();
}

void renderAssets();
