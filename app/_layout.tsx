export { RootErrorBoundary as ErrorBoundary } from '@/shell/RootErrorBoundary';
export { RootNavigator as default } from '@/shell/RootNavigator';

// A deep link opens above the tabs, so that Back always leads somewhere.
export const unstable_settings = { anchor: '(tabs)' };
