import { ExpoRoot } from 'expo-router';
import { useState } from 'react';

import { RuntimeContext } from './hooks/useRuntime';
import { AppRuntime } from './runtime/AppRuntime';
import type { Services } from './services';

const routeContext = require.context('./app', true, /\.tsx$/);

export function App({ services }: { services: Services }) {
  const [runtime] = useState(() => new AppRuntime(services));
  return (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routeContext} />
    </RuntimeContext>
  );
}
