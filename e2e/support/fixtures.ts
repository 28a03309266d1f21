import { startSimController, type SimController } from '@ferrule/dev/SimController/SimController';
import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { startWebServer } from './startWebServer';

interface TestFixtures {
  app: AppDriver;
  /** A SimController on a free loopback port, started only for a test that names this fixture. */
  controller: SimController;
  /** Console errors, uncaught errors and requests to other origins. A test fails unless this ends empty. */
  pageErrors: string[];
}

export const test = baseTest.extend<TestFixtures, { origin: string }>({
  origin: [
    // Playwright requires a destructuring pattern as the first parameter.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startWebServer();
      await provide(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ origin }, provide) => provide(origin),
  pageErrors: [
    async ({ page, origin }, provide) => {
      const errors: string[] = [];
      page.on(
        'console',
        (message) => message.type() === 'error' && errors.push(`${message.text()} ${message.location().url}`),
      );
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on(
        'request',
        (request) =>
          request.url().startsWith('http') &&
          !request.url().startsWith(origin) &&
          errors.push(`Request to ${request.url()}`),
      );
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  app: ({ page }, provide) => provide(new AppDriver(page)),
  // eslint-disable-next-line no-empty-pattern
  controller: async ({}, provide) => {
    const controller = await startSimController();
    await provide(controller);
    await controller.close();
  },
});

export { expect };
