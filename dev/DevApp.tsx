import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';

import { receiveDroppedFiles } from './browser/droppedFiles';
import { simulateFontScale } from './browser/fontScale';
import { simulateSoftwareKeyboard } from './browser/softwareKeyboard';
import { createBrowserDeviceState } from './services/browserDeviceState';
import { createDevServices } from './services/createDevServices';

const deviceState = createBrowserDeviceState();
const services = createDevServices(deviceState);
receiveDroppedFiles(services.fileStorage);
simulateFontScale(deviceState.fontScale);
if (deviceState.hasSoftwareKeyboard) simulateSoftwareKeyboard();

function DevApp(): ReactElement {
  return <App services={services} />;
}

export function registerDevApp(): void {
  registerRootComponent(DevApp);
}
