export { RootLayout as default } from '../screens/root/RootLayout';

export const unstable_settings = { anchor: '(tabs)' };
