import type { TrackingState } from '@/lib/services/arSession';
import { StorageFullError } from '@/lib/services/storageFullError';

/** In meters and degrees. At `yaw` 0 the camera faces -Z, and a negative `pitch` points it down. */
export interface SimulatedPhonePose {
  x: number;
  z: number;
  height: number;
  yaw: number;
  pitch: number;
}

/** The conditions that the stand-ins simulate. They read them on every call. */
export interface DeviceState {
  isStorageFull: boolean;
  isDatabaseUnavailable: boolean;
  /** A newer release of the app has migrated the database. */
  isDatabaseNewer: boolean;
  /** The outcome of a location request. */
  location: 'granted' | 'denied' | 'unavailable';
  photoPermission: 'granted' | 'denied';
  hasVideoEncoder: boolean;
  /** The answer to a request for the camera. */
  cameraPermission: 'granted' | 'denied';
  arPlatform: 'android' | 'ios' | 'unsupported';
  arTracking: TrackingState | 'noPlane' | 'interrupted' | 'failed';
  phonePose: SimulatedPhonePose;
  /** The system's text size. It applies after a reload. */
  fontScale: number;
  /** Applies after a reload. */
  hasSoftwareKeyboard: boolean;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  isStorageFull: false,
  isDatabaseUnavailable: false,
  isDatabaseNewer: false,
  location: 'granted',
  photoPermission: 'granted',
  hasVideoEncoder: true,
  cameraPermission: 'granted',
  arPlatform: 'android',
  arTracking: 'normal',
  phonePose: { x: 0, z: 0, height: 1.5, yaw: 0, pitch: -6 },
  fontScale: 1,
  hasSoftwareKeyboard: false,
};

export function assertFreeStorage(deviceState: DeviceState): void {
  if (deviceState.isStorageFull) throw new StorageFullError();
}
