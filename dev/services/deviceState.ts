import { StorageFullError } from '@/lib/services/storageFullError';

/** The conditions that the stand-ins simulate. They read them on every call. */
export interface DeviceState {
  isStorageFull: boolean;
  isDatabaseUnavailable: boolean;
  /** The outcome of a location request. */
  location: 'granted' | 'denied' | 'unavailable';
  photoPermission: 'granted' | 'denied';
  hasVideoEncoder: boolean;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  isStorageFull: false,
  isDatabaseUnavailable: false,
  location: 'granted',
  photoPermission: 'granted',
  hasVideoEncoder: true,
};

export function assertFreeStorage(deviceState: DeviceState): void {
  if (deviceState.isStorageFull) throw new StorageFullError();
}
