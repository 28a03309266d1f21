import { readdirSync } from 'node:fs';

import { createTestRuntime, openTestProject } from '@ferrule/dev/testing/createTestRuntime';
import { screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import type { AppRuntime } from '../runtime/AppRuntime';
import { advanceTime, connectSampleProject, renderApp, ROUTE_DIRECTORY } from './renderApp';

const routePatterns = readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((filePath) => /(^|\/)[^_+/][^/]*\.tsx$/.test(filePath))
  .map((filePath) => `/${filePath.replace(/\([^)]+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`);

/** For each route with a parameter: the collection of its IDs, and a label that only the found item shows. */
const ITEM_ROUTES = [
  { pattern: '/project/io/[pointId]', collection: 'ioPoints', label: 'Terminal' },
  { pattern: '/project/hmi/[screenId]', collection: 'hmiScreens', label: 'Undo' },
  { pattern: '/project/logic/[pageId]', collection: 'logicPages', label: 'Zoom in' },
  { pattern: '/project/plan/[pageId]', collection: 'planPages', label: 'Zoom in' },
  { pattern: '/schemas/[schemaId]', collection: 'schemas', label: 'Schema drawing' },
  { pattern: '/live/logs/[logId]', collection: 'trendSessions', label: /^Trend chart/ },
] as const;

const PARAMETER_PATTERN = /\[\w+\]/;

function setWindowSize(width: number, height: number): void {
  const size = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

async function expectRouteToRender(runtime: AppRuntime, url: string): Promise<void> {
  const result = await renderApp(runtime, url);
  expect(runtime.crashLog.state.getState().entries).toEqual([]);
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(result.getPathname()).toBe(url);
}

test('the first launch offers to create a project', async () => {
  setWindowSize(360, 640);
  await expectRouteToRender(createTestRuntime(), '/');
  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

test('ITEM_ROUTES lists every route with a parameter', () => {
  expect(ITEM_ROUTES.map(({ pattern }) => pattern).sort()).toEqual(
    routePatterns.filter((pattern) => PARAMETER_PATTERN.test(pattern)).sort(),
  );
});

describe.each(routePatterns)('route %s', (pattern) => {
  test('renders with an empty project', async () => {
    setWindowSize(360, 640);
    await expectRouteToRender(openTestProject().runtime, pattern.replace(PARAMETER_PATTERN, 'unknown'));
  });

  test.each([
    [360, 640],
    [1024, 768],
  ])('renders the connected sample project at %ix%i', async (width, height) => {
    setWindowSize(width, height);
    const { runtime, session, store } = await connectSampleProject();
    session.trends.startLog();
    await advanceTime(1000);
    session.trends.stopLog();
    const itemRoute = ITEM_ROUTES.find((route) => route.pattern === pattern);
    const itemId = itemRoute && store.getState()[itemRoute.collection][0]?.id;

    await expectRouteToRender(runtime, pattern.replace(PARAMETER_PATTERN, String(itemId)));
    if (itemRoute) expect(screen.getAllByLabelText(itemRoute.label)).not.toHaveLength(0);
  });
});
