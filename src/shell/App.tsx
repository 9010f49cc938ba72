import '../../global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import { RoutePreloader } from './RoutePreloader';
import type { Services } from '../services/services';

void preventAutoHideAsync();

const ROUTES = require.context('../../app');

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={ROUTES} />
      <RoutePreloader routes={ROUTES} />
    </AppProviders>
  );
}
