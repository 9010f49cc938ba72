export { RootRenderFailureScreen as ErrorBoundary } from '../src/recovery/RecoveryScreens';
export { RootLayout as default } from '../src/shell/RootLayout';
