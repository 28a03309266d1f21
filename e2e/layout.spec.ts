import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import {
  createTagDefinition,
  defineStructure,
  LINT,
} from '@ferrule/mobile/src/controller/simulator/dataTypes';
import type { Locator } from '@playwright/test';

import { TABLET_VIEWPORT } from './support/browser';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

const TAG_NAME = 'Accumulation_Table_Discharge_Drive_Motor';
const MEMBER_NAME = 'Absolute_Encoder_Position_In_Micrometres';
const PATH = `${TAG_NAME}.${MEMBER_NAME}`;
const VALUE = '-9223372036854775807';

function expectWholeText(locator: Locator): Promise<void> {
  const measureOverflow = () =>
    locator.evaluate(({ scrollWidth, clientWidth, scrollHeight, clientHeight }) =>
      Math.max(scrollWidth - clientWidth, scrollHeight - clientHeight),
    );
  return expect.poll(measureOverflow).toBeLessThanOrEqual(1);
}

test('the longest tag path and number are shown whole, also in the write confirmation', async ({
  app,
  page,
  controller,
}) => {
  controller.line.memory.defineTag(
    createTagDefinition(TAG_NAME, defineStructure('Drive', { [MEMBER_NAME]: LINT })),
  );
  controller.line.memory.setValue(PATH, BigInt(VALUE));
  const point = createIoPoint(0, {
    tag: TAG_NAME,
    address: PATH,
    kind: 'AO',
    plantCode: `=${'PLANT4'.repeat(9)}`,
  });
  await app.openProject('/project/io', {
    fields: { controllerIp: '127.0.0.1', port: controller.port },
    collections: { ioPoints: [point] },
  });
  await app.connect();
  const expectValueOnOneLine = () => expect(app.getText(VALUE)).toHaveCSS('height', '20px');
  await expectValueOnOneLine();
  await app.pressButtons('Filter');
  await inspectScreen(page, 'long-filter');

  await app.pressButtons('Close', /^Accumulation/);
  await expectWholeText(app.getField('Address'));
  await app.getField('Tag').press('Enter');
  await expect(app.getField('Tag')).not.toBeFocused();
  await expect(app.getField('Tag')).toHaveValue(TAG_NAME);
  await app.pressButtons('Choose a tag', /^Accumulation/);
  await expectValueOnOneLine();
  await inspectScreen(page, 'tag-picker');

  await app.pressButtons('Close', 'Loop check from here', 'Go to a point');
  await inspectScreen(page, 'loop-points');
  await app.pressButtons('Close', /^Set a value/i);
  await inspectScreen(page, 'loop-point-summary', { isPhoneOnly: true });
  await app.pressButtons('Close');
  await inspectScreen(page, 'long-loop-check');
  await app.pressButtons('Set output…');
  await expectWholeText(app.getByRole('heading', PATH));
  await expectValueOnOneLine();
});

test('each list of the sample project has its detail beside it on a tablet', async ({ app, page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await page.goto('/');
  await app.selectTab('Live');
  await inspectScreen(page, 'no-project');
  await app.pressButtons('Go to Projects', 'Open the sample project');
  await expect(app.getText('Latest changes')).toBeVisible();
  await inspectScreen(page, 'split-home');
  for (const [name, section, detailText] of [
    ['split-hmi', 'HMI Screens', 'Show live'],
    ['split-logic', 'Logic Pages', '1 of 1'],
    ['split-fault-list', 'Fault List', 'High-high'],
    ['split-datasheet', 'Datasheet', 'Sample customer'],
  ] as const) {
    await app.pressButtons(section);
    await expect(app.getText(detailText)).toBeVisible();
    await inspectScreen(page, name);
    await app.pressButtons('Back');
  }
  await app.selectTab('Schemas');
  await app.pressButtons('Open Line network', 'Add PLC', 'Back');
  await inspectScreen(page, 'split-schemas');
  await app.pressButtons(/Added PLC/);
  await expect(app.getByRole('toolbar', /^Selected: PLC/)).toBeVisible();
});

test('a sheet slides in unless the system reduces motion', async ({ app, page }) => {
  for (const [reducedMotion, expectedDuration] of [
    ['no-preference', '0.14s'],
    ['reduce', '0s'],
  ] as const) {
    await page.emulateMedia({ reducedMotion });
    await page.goto('/');
    await app.pressButtons('New project');
    await expect(app.getSheet()).toHaveCSS('animation-duration', expectedDuration);
  }
});
