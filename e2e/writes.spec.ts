import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

test('acceptance 2: a confirmed write of 42 to a DINT reads back 42', async ({ app, page }) => {
  await app.openProject('/live', { fields: { useSimulator: true } });
  await app.connect();
  await inspectScreen(page, 'tags');
  await app.pressButtons(/^Batch_Target/);
  await inspectScreen(page, 'tag-detail');
  await app.pressButtons('Write…');
  await app.getField('New value').fill('42');
  await expect(app.getButton('Write')).toBeEnabled();
  await inspectScreen(page, 'write');
  await app.pressButtons('Write');
  await expect(app.getText('Read back: 42')).toBeVisible();
});
