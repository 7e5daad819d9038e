import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from './components/layouts/AppProviders';
import type { Services } from './lib/services/services';

const routeContext = require.context('./app');

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
