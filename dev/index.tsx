import '@expo/metro-runtime';
import { App } from '@ferrule/mobile/src/App';
import { registerRootComponent } from 'expo';

import { createBrowserServices } from './services/createBrowserServices';

void createBrowserServices().then((services) => registerRootComponent(() => <App services={services} />));
