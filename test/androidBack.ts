import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { advanceTime } from './renderApp';

const backHandlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

/** Runs the tests of the enclosing suite on Android, with a Back button for `pressBack`. */
export function simulateAndroidBack() {
  beforeEach(() => {
    Platform.OS = 'android';
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handleBack) => {
      backHandlers.add(handleBack);
      return { remove: () => backHandlers.delete(handleBack) };
    });
  });

  afterEach(() => {
    Platform.OS = 'ios';
  });
}

/** Calls the handlers from the last one, as Android does. Returns false if the app would be left. */
export async function pressBack() {
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  const isHandled = await act(async () =>
    [...backHandlers].reverse().some((handleBack) => handleBack(event)),
  );
  await advanceTime(0);
  return isHandled;
}
