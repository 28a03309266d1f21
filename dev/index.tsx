import '@expo/metro-runtime';
import { App } from '@ferrule/mobile/src/App';
import { AppRuntime } from '@ferrule/mobile/src/runtime/AppRuntime';
import { registerRootComponent } from 'expo';

import './coveredScreens.css';
import { createBrowserServices } from './services/createBrowserServices';

// On a phone, a multiline input without `numberOfLines` grows with its text.
document.head.insertAdjacentHTML('beforeend', '<style>textarea:not([rows]){field-sizing:content}</style>');

void createBrowserServices().then((services) => {
  const runtime = new AppRuntime(services);
  registerRootComponent(() => <App runtime={runtime} />);
});
