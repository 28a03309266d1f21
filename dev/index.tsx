import '@expo/metro-runtime';
import { App } from '@ferrule/mobile/src/App';
import { AppRuntime } from '@ferrule/mobile/src/runtime/AppRuntime';
import { registerRootComponent } from 'expo';

import './phoneBehaviour.css';
import { createBrowserServices } from './services/createBrowserServices';

void createBrowserServices().then((services) => {
  const runtime = new AppRuntime(services);
  registerRootComponent(() => <App runtime={runtime} />);
});
