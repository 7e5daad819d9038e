import './lib/polyfills';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { createDeviceServices } from './lib/device/createDeviceServices';

void preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
