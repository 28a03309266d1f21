export { LiveViewsLayout as default } from '../../../../screens/root/LiveViewsLayout';

export const unstable_settings = { anchor: 'index' };
