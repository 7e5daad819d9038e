import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationProvider, LocationResult } from '../services/locationProvider';

const POSITION_TIMEOUT_MS = 5000;
const UNAVAILABLE_RESULT: LocationResult = { status: 'unavailable' };

async function requestPosition(): Promise<LocationResult> {
  const { coords } = await getCurrentPositionAsync({
    accuracy: Accuracy.Low,
    mayShowUserSettingsDialog: false,
  });
  return { status: 'granted', latitude: coords.latitude, longitude: coords.longitude };
}

export const deviceLocationProvider: LocationProvider = {
  getPermissionStatus: async () => (await getForegroundPermissionsAsync()).status,
  async requestLocation() {
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      const { granted } = await requestForegroundPermissionsAsync();
      if (!granted) return { status: 'denied' };
      const timeout = new Promise<LocationResult>((resolve) => {
        timer = setTimeout(() => resolve(UNAVAILABLE_RESULT), POSITION_TIMEOUT_MS);
      });
      return await Promise.race([requestPosition(), timeout]);
    } catch {
      return UNAVAILABLE_RESULT;
    } finally {
      clearTimeout(timer);
    }
  },
};
