import { Camera } from 'expo-camera';

import { deviceCamera } from './deviceCamera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the response %j to %s', async (response, expectedStatus) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);
  expect(await deviceCamera.getPermissionStatus()).toBe(expectedStatus);
});

it.each([true, false])('returns the answer %s of a request', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  expect(await deviceCamera.requestPermission()).toBe(granted);
});
