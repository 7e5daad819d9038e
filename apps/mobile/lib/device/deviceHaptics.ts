import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../services/haptics';

export const deviceHaptics: Haptics = {
  playTick() {
    // On Android, selectionAsync runs the motor for 50 ms, which is a buzz and not the system's touch feedback.
    if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
    else void selectionAsync();
  },
};
