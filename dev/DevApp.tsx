import type { ReactElement } from 'react';

import { App } from '@/App';

import { createDevServices } from './services/createDevServices';

const services = createDevServices();

export function DevApp(): ReactElement {
  return <App services={services} />;
}
