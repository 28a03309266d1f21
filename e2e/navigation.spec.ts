import { addSampleProject } from '@ferrule/mobile/src/runtime/addSampleProject';

import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) =>
  app.openDevice('/', (runtime) => {
    addSampleProject(runtime);
    runtime.projects.addProject({ fields: { name: 'Line 3' } });
  }),
);

test('Back returns to the tab whose link opened the screen, until a tab is selected', async ({ app }) => {
  await app.pressButtons('Open Bottling line', 'Line network', 'Back', 'Change Log', /^Line network/);
  await expect(app.getText('Line PLC')).toBeVisible();
  await app.pressButtons('Back');
  await expect(app.getByRole('heading', 'Change Log')).toBeVisible();

  await app.selectTab('Live');
  await app.selectSegment('HMI');
  await app.pressButtons('Edit screen', 'Back');
  await app.selectSegment('Faults');
  await app.pressButtons('Edit the Fault List', 'Import and export', 'Import', 'Back', 'Back');
  await expect(app.getByRole('radio', 'Faults')).toBeChecked();

  await app.pressButtons('Edit the Fault List');
  await app.selectTab('Settings');
  await app.selectTab('Projects');
  await app.pressButtons('Back');
  await expect(app.getByRole('heading', 'Change Log')).toBeVisible();
});

test('Back retraces a jump from the change log into the schema that opened it', async ({ app }) => {
  await app.pressButtons('Open Bottling line', 'Line network', 'Add PLC', 'Schema tools', 'Change log');
  for (let jumpIndex = 0; jumpIndex < 2; jumpIndex += 1) {
    await app.pressButtons(/^Added PLC 1/);
    await expect(app.getByRole('toolbar', 'Selected: PLC 1')).toBeVisible();
    await app.pressButtons('Add switch', 'Back');
    await expect(app.getByRole('heading', 'Change Log')).toBeVisible();
  }
  await app.pressButtons('Back');
  await expect(app.getButton('Undo')).toBeEnabled();
  await app.pressButtons('Back');
  await expect(app.getByRole('heading', 'Bottling line')).toBeVisible();

  await app.selectTab('Schemas');
  await app.selectTab('Schemas');
  await app.pressButtons('Actions for Line network', 'Change log', /^Added PLC 1/, 'Back', 'Back');
  await expect(app.getButton('Open Line network')).toBeVisible();
});

test('a link to a covered first screen of a tab removes the screens above it', async ({ app, page }) => {
  await app.pressButtons('Open Bottling line', 'Line network');
  await expect(app.getButton('Add switch')).toBeVisible();
  await app.selectTab('Projects');
  await app.pressButtons('Schemas');
  await expect(page.getByLabel('Add switch')).toHaveCount(0);
  await expect(page.getByLabel('New schema')).toHaveCount(1);
});

test('switching or deleting the project closes its screens on the other tabs', async ({ app }) => {
  await app.pressButtons('Open Bottling line', 'Line network');
  await app.selectTab('Live');
  await app.selectSegment('Trends');
  await app.pressButtons('Logs');
  await app.selectTab('Projects');
  await app.pressButtons('Back', 'Open Line 3');
  await app.selectTab('Live');
  await expect(app.getText('No tags in the trend')).toBeVisible();
  await app.selectTab('Schemas');
  await app.pressButtons('New schema', 'Create', 'Add switch');

  await app.selectTab('Projects');
  await app.pressButtons('Project menu', 'Delete', 'Delete');
  await app.selectTab('Schemas');
  await app.pressButtons('Go to Projects', 'Open Bottling line');
  await app.selectTab('Schemas');
  await expect(app.getButton('Open Line network')).toBeVisible();
});
