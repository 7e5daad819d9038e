import type { NativeStackNavigationOptions } from 'expo-router';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which conflicts with drawing and orbiting.
  fullScreenGestureEnabled: false,
};
