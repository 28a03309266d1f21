import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import type { Locator, Page } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

const LONG_NAME = 'Palletiser and stretch wrapper, hall 4 north';

function openThreeProjects(app: AppDriver) {
  const ioPoints = Array.from({ length: 600 }, (_, index) =>
    createIoPoint(index, { status: index === 0 ? 'problem' : index <= 372 ? 'checked' : 'open' }),
  );
  return app.openDevice('/', ({ projects }) => {
    projects.addProject({
      fields: { name: 'Line 3', controllerIp: '192.0.2.10' },
      collections: { ioPoints },
    });
    projects.addProject({ fields: { name: 'CIP skid', useSimulator: true } });
    projects.addProject({ fields: { name: LONG_NAME }, collections: { ioPoints: ioPoints.slice(300) } });
  });
}

async function getCentre(locator: Locator) {
  await locator.hover();
  const box = await locator.boundingBox();
  if (!box) throw new Error('locator has no bounding box');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

function listTileLabels(page: Page) {
  return page
    .getByRole('button', { name: /^Open / })
    .evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));
}

test('acceptance 1: a fresh install creates a project whose tile shows "No I/Os"', async ({ app, page }) => {
  await page.goto('/');
  await expect(app.getText('No projects yet')).toBeVisible();
  await inspectScreen(page, 'projects-empty');
  await app.pressButtons('Create a project', 'Create');
  await expect(app.getText('Enter a name.')).toBeVisible();
  await app.getField('Name').fill('Line 3');
  await inspectScreen(page, 'project-create');
  await app.pressButtons('Create');
  await expect(app.getButton(/^Open /)).toHaveCount(1);
  await expect(app.getButton('Open Line 3')).toContainText('No I/Os');
});

test('a tile shows the count of problems that round to 0 %', async ({ app, page }) => {
  await openThreeProjects(app);
  await expect(app.getButton('Open Line 3')).toContainText(/Checked 62 %.*Problem 0 %.*1 problem/);
  await inspectScreen(page, 'projects');
  await app.pressButtons('Open Line 3');
  await expect(app.getText('372 of 600 checked · 1 problem')).toBeVisible();
  await inspectScreen(page, 'project-home');
  await app.pressButtons('Connect');
  await inspectScreen(page, 'connection');
});

test('long-press drag reorders tiles, and the order survives a restart', async ({ app, page }) => {
  await openThreeProjects(app);
  const target = await getCentre(app.getButton('Open CIP skid'));
  await getCentre(app.getButton('Open Line 3'));
  await page.mouse.down();
  await page.waitForTimeout(900);
  await page.mouse.move(target.x + 30, target.y, { steps: 15 });
  await page.waitForTimeout(400);
  await page.mouse.up();
  const expectedLabels = ['Open CIP skid', 'Open Line 3', `Open ${LONG_NAME}`];
  await expect.poll(() => listTileLabels(page)).toEqual(expectedLabels);
  await page.reload();
  await expect.poll(() => listTileLabels(page)).toEqual(expectedLabels);
});

test('swipe offers delete, which needs a confirmation', async ({ app, page }) => {
  await openThreeProjects(app);
  const firstTile = app.getButton('Open Line 3');
  const closedX = (await getCentre(firstTile)).x;
  for (const tile of [firstTile, app.getButton('Open CIP skid')]) {
    const start = await getCentre(tile);
    await page.mouse.down();
    await page.mouse.move(start.x - 90, start.y, { steps: 5 });
    await page.mouse.up();
  }
  await expect.poll(async () => (await getCentre(firstTile)).x).toBeCloseTo(closedX, 0);
  await app.pressButtons('Delete CIP skid');
  await expect(app.getSheet()).toContainText('Delete “CIP skid”?');
  await inspectScreen(page, 'project-delete');
  await app.pressButtons('Cancel');
  await expect(app.getButton(/^Open /)).toHaveCount(3);
  await app.pressButtons('More for CIP skid', 'Delete', 'Delete');
  await expect(app.getButton(/^Open /)).toHaveCount(2);
});

test('a renamed project is open again after a restart', async ({ app, page }) => {
  await openThreeProjects(app);
  await app.pressButtons('Open CIP skid', 'Project menu', 'Rename');
  await app.getField('Name').fill('CIP skid 2');
  await app.pressButtons('Close', 'Keep editing', 'Rename');
  await expect(app.getByRole('heading', 'CIP skid 2')).toBeVisible();
  await page.reload();
  await expect(app.getByRole('heading', 'CIP skid 2')).toBeVisible();
  await app.pressButtons('Back');
  await expect(app.getButton('Open CIP skid 2')).toBeVisible();
});

test('a project with damaged files opens with its checks after a repair', async ({ app, page }) => {
  await app.openDevice('/', ({ projects, services }) => {
    const collections = { ioPoints: [createIoPoint(0, { status: 'checked' })] };
    const { id } = projects.addProject({ fields: { name: 'Line 3' }, collections });
    for (const path of ['project.json', 'data/alarmEvents.json'])
      services.files.writeFile(`projects/${id}/${path}`, '');
  });
  await expect(app.getText('A project cannot be read')).toBeVisible();
  await inspectScreen(page, 'project-unreadable');
  await app.pressButtons('Repair…');
  await expect(app.getSheet()).toContainText('The fault history');
  await inspectScreen(page, 'project-repair');
  await app.pressButtons('Repair');
  await expect(app.getByRole('heading', 'Repaired project')).toBeVisible();
  await expect(app.getText('1 of 1 checked')).toBeVisible();
});

test('a long grid mounts the tiles near the viewport and keeps its scroll position', async ({
  app,
  page,
}) => {
  await app.openDevice('/', ({ projects }) => {
    for (let index = 1; index <= 41; index += 1) projects.addProject({ fields: { name: `Line ${index}` } });
  });
  await app.getButton('Open Line 1').hover();
  await expect(app.getButton('Open Line 41')).toHaveCount(0);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(app.getButton('Open Line 41')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await expect(app.getButton('Open Line 1')).toHaveCount(0);
  await app.pressButtons('Open Line 41', 'Back');
  await expect(app.getButton('Open Line 37')).toBeInViewport();
});
