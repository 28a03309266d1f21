export { StackLayout as default } from '../../../screens/root/StackLayout';

export const unstable_settings = { anchor: '(views)' };
