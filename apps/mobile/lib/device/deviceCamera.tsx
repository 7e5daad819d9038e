import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { Camera } from '../services/camera';

export const deviceCamera: Camera = {
  Preview: () => <CameraView facing="back" mute style={StyleSheet.absoluteFill} />,
  async getPermissionStatus() {
    const { granted, canAskAgain } = await ExpoCamera.getCameraPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
};
