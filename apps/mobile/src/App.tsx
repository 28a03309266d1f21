import { ExpoRoot } from 'expo-router';

import { RuntimeContext } from './hooks/useRuntime';
import type { AppRuntime } from './runtime/AppRuntime';

const routeContext = require.context('./app', true, /\.tsx$/);

export function App({ runtime }: { runtime: AppRuntime }) {
  return (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routeContext} />
    </RuntimeContext>
  );
}
