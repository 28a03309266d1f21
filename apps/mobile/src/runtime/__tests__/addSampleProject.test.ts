import { createTestRuntime } from '@ferrule/dev/testing/createTestRuntime';

import { listMediaFiles } from '../../domain/project/collections';
import { routeSchema } from '../../domain/schema/routing/Router';
import { addSampleProject } from '../addSampleProject';

function openSample() {
  const runtime = createTestRuntime();
  return runtime.projects.openProject(addSampleProject(runtime).id);
}

test('every path in the sample exists in the simulator, and every image is stored', () => {
  const { store, simulator } = openSample();
  const state = store.getState();
  const paths = [
    ...state.ioPoints.map(({ address }) => address),
    ...[...state.alarmDefinitions, ...state.hmiScreens.flatMap(({ elements }) => elements)].map(
      ({ tagPath }) => tagPath,
    ),
    ...state.trendSetups.flatMap(({ tagPaths }) => tagPaths),
    ...state.tagDescriptions.map(({ path }) => path),
  ];
  for (const path of paths) expect(typeof simulator.memory.readValue(path).value).toMatch(/boolean|number/);
  expect(new Set(store.media.listStoredFiles())).toEqual(listMediaFiles(state));
});

test('the sample schema has a crossing', () => {
  const routes = openSample()
    .store.getState()
    .schemas.flatMap((schema) => [...routeSchema(schema).values()]);
  expect(routes.flatMap(({ bridges }) => bridges)).not.toEqual([]);
});
