import path from 'node:path';
import { format } from 'node:util';

import { createTestRuntime } from '@ferrule/dev/testing/createTestRuntime';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { removeAllOverlays } from '../components/overlay/Portal';
import { RuntimeContext } from '../hooks/useRuntime';
import { addSampleProject } from '../runtime/addSampleProject';
import type { AppRuntime } from '../runtime/AppRuntime';

export const ROUTE_DIRECTORY = path.resolve(__dirname, '../app');

const LAYOUT_EVENT = {
  persist: () => undefined,
  nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 640 } },
};

let renderedRuntime: AppRuntime | undefined;
let consoleMessages: string[] = [];

beforeEach(() => {
  jest.useFakeTimers();
  consoleMessages = [];
  for (const method of ['error', 'warn'] as const)
    jest.spyOn(console, method).mockImplementation((...values) => consoleMessages.push(format(...values)));
});

afterEach(async () => {
  await act(async () => {
    removeAllOverlays();
    renderedRuntime?.projects.state.getState().session?.close();
  });
  expect(takeConsoleMessages()).toEqual([]);
});

/** Returns the errors and warnings logged so far. A test fails if any remain when it ends. */
export function takeConsoleMessages(): string[] {
  return consoleMessages.splice(0);
}

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Opens the sample project and connects it to the simulator. */
export async function connectSampleProject() {
  const runtime = createTestRuntime();
  const session = runtime.projects.openProject(addSampleProject(runtime).id);
  void session.connect();
  await advanceTime(500);
  expect(session.connection.state.getState().status).toBe('connected');
  return { runtime, session, store: session.store };
}

/** The test renderer computes no layout, and canvases and charts mount only once they have a size. */
async function dispatchLayoutEvents(): Promise<void> {
  const views = screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.onLayout);
  await act(async () => views.forEach(({ props }) => props.onLayout(LAYOUT_EVENT)));
}

export async function renderApp(runtime: AppRuntime, initialUrl: string) {
  renderedRuntime = runtime;
  const wrapper = ({ children }: { children: ReactNode }) => (
    <RuntimeContext value={runtime}>{children}</RuntimeContext>
  );
  const result = renderRouter(ROUTE_DIRECTORY, { initialUrl, wrapper });
  // `renderRouter` reinstalls the fake timers, which discards those of the connection and the poller.
  const { session } = runtime.projects.state.getState();
  if (session?.connection.state.getState().client) await act(async () => void session.connect());
  await advanceTime(100);
  await dispatchLayoutEvents();
  await advanceTime(1000);
  return result;
}
