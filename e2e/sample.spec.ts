import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

test('an evaluator without a licence tries the sample project, then replaces it', async ({ app, page }) => {
  await page.goto('/');
  await app.pressButtons('Open the sample project');
  await expect(app.getText('24 of 50 checked · 2 problems')).toBeVisible();
  await inspectScreen(page, 'sample-home');
  await app.pressButtons('Infeed logic');
  await expect(page.getByRole('img', { name: /Infeed logic/ }).first()).toBeVisible();
  await inspectScreen(page, 'logic-page');
  await app.pressButtons('Back', 'Line network');
  await expect(app.getText('Line PLC')).toBeVisible();
  await inspectScreen(page, 'sample-schema');

  await app.selectTab('Live');
  await expect(app.getButton('Batch_Target DINT · Bottles to fill 24000')).toBeVisible();
  await inspectScreen(page, 'sample-tags');
  await app.selectSegment('HMI');
  await app.pressButtons(/^Trip or reset/, 'Write', 'Done');
  await expect(app.getText('Tripped')).toBeVisible();
  await inspectScreen(page, 'sample-hmi');
  await app.selectSegment('Faults');
  await expect(app.getText('Filler motor tripped')).toBeVisible();
  await inspectScreen(page, 'sample-faults');
  await app.selectSegment('Trends');
  await expect(app.getText('Filler_Motor.Speed').first()).toBeVisible();
  await inspectScreen(page, 'sample-trends');

  await app.selectTab('Projects');
  await app.pressButtons('Back', 'New project', 'Delete the sample project');
  await app.getField('Name').fill('Line 3');
  await app.pressButtons('Create');
  await expect(app.getButton(/^Open /)).toHaveAccessibleName('Open Line 3');
});
