import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { deviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('plays the selection feedback on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  deviceHaptics.playTick();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('plays only the system tick on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  deviceHaptics.playTick();

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith(AndroidHaptics.Clock_Tick);
  expect(selectionAsync).not.toHaveBeenCalled();
});
