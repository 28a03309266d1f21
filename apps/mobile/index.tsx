import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';
import { synchronizeAppearance } from './src/native/synchronizeAppearance';
import { AppRuntime } from './src/runtime/AppRuntime';

// One per process: Android mounts the root component again whenever it recreates the activity.
const runtime = new AppRuntime(createNativeServices());
synchronizeAppearance(runtime.settings);

registerRootComponent(() => <App runtime={runtime} />);
