import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { deviceLocationProvider } from './deviceLocationProvider';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

const COORDINATES = { latitude: 40.4, longitude: -3.7 };

function resolveAfter(delayMs: number, value: unknown) {
  return () => new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

async function requestLocation({ granted = true, permissionDelayMs = 0, positionDelayMs = 0 } = {}) {
  requestForegroundPermissionsAsync.mockImplementation(resolveAfter(permissionDelayMs, { granted }));
  getCurrentPositionAsync.mockImplementation(resolveAfter(positionDelayMs, { coords: COORDINATES }));
  const result = deviceLocationProvider.requestLocation();
  await jest.runAllTimersAsync();
  return result;
}

describe('deviceLocationProvider', () => {
  it('returns a position that arrives within 5 s of a slow permission answer', async () => {
    expect(await requestLocation({ permissionDelayMs: 60_000, positionDelayMs: 4999 })).toEqual({
      status: 'granted',
      ...COORDINATES,
    });
  });

  it('times out after 5 s', async () => {
    expect(await requestLocation({ positionDelayMs: 5001 })).toEqual({ status: 'unavailable' });
  });

  it('reports a denied permission', async () => {
    expect(await requestLocation({ granted: false })).toEqual({ status: 'denied' });
  });

  it('reports disabled location services as unavailable', async () => {
    getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location services are disabled'));

    expect(await requestLocation()).toEqual({ status: 'unavailable' });
  });
});
