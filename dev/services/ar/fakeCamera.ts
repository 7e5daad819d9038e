import type { Camera } from '@/lib/services/camera';

import type { DeviceState } from '../deviceState';

/** Returns a camera without a picture. */
export function createFakeCamera(deviceState: DeviceState): Camera {
  let wasRequested = false;
  return {
    Preview: () => null,
    getPermissionStatus: async () => (wasRequested ? deviceState.cameraPermission : 'undetermined'),
    async requestPermission() {
      wasRequested = true;
      return deviceState.cameraPermission === 'granted';
    },
  };
}
