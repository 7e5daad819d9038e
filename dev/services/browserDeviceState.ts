import { DEFAULT_DEVICE_STATE, type DeviceState } from './deviceState';

const STORAGE_KEY = 'deviceState';

declare global {
  interface Window {
    simulateDevice: (changes: Partial<DeviceState>) => void;
  }
}

/**
 * Returns the state of the simulated device. Change it from the browser console or from Playwright with
 * `simulateDevice({ isStorageFull: true })`. Changes apply at once and last until the tab closes.
 */
export function createBrowserDeviceState(): DeviceState {
  const deviceState: DeviceState = {
    ...DEFAULT_DEVICE_STATE,
    ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
  window.simulateDevice = (changes) => {
    Object.assign(deviceState, changes);
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(deviceState));
  };
  return deviceState;
}
