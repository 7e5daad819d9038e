import type { LocationProvider } from '@/lib/services/locationProvider';

import type { DeviceState } from './deviceState';

const SANTIAGO_COORDINATES = { latitude: -33.4489, longitude: -70.6693 };

export function createFakeLocationProvider(deviceState: DeviceState): LocationProvider {
  let wasRequested = false;
  return {
    async getPermissionStatus() {
      if (deviceState.location === 'denied') return 'denied';
      return wasRequested ? 'granted' : 'undetermined';
    },
    async requestLocation() {
      wasRequested = true;
      const status = deviceState.location;
      return status === 'granted' ? { status, ...SANTIAGO_COORDINATES } : { status };
    },
  };
}
