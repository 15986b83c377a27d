export { AppFrame as default } from '@/screens/root/AppFrame';

// Puts the tabs under a screen that was opened by its address, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
