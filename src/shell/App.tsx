import '../../global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders, type AppDependencies } from './AppProviders';
import { RoutePreloader } from './RoutePreloader';

void preventAutoHideAsync();

const ROUTES = require.context('../../app');

export function App(dependencies: AppDependencies): ReactElement {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={ROUTES} />
      <RoutePreloader routes={ROUTES} />
    </AppProviders>
  );
}
