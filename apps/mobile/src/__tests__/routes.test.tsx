import { readdirSync } from 'node:fs';
import path from 'node:path';

import { renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { openTestProject } from '../../../../dev/testing/createTestRuntime';
import { RuntimeContext } from '../hooks/useRuntime';

const ROUTE_DIRECTORY = path.resolve(__dirname, '../app');

const routePatterns = readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((filePath) => /(^|\/)[^_+/][^/]*\.tsx$/.test(filePath))
  .map((filePath) => `/${filePath.replace(/\([^)]+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`);

test.each(routePatterns)('route %s renders without an error', async (pattern) => {
  const { runtime, session } = openTestProject();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <RuntimeContext value={runtime}>{children}</RuntimeContext>
  );
  const url = pattern.replace(/\[\w+\]/g, 'unknown');
  const result = renderRouter(ROUTE_DIRECTORY, { initialUrl: url, wrapper });

  expect(await screen.findAllByRole('heading')).not.toHaveLength(0);
  expect(runtime.crashLog.state.getState().entries).toEqual([]);
  expect(result.getPathname()).toBe(url);
  result.unmount();
  session.close();
});
