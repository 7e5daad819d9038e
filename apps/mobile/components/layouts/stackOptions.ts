import type { NativeStackNavigationOptions } from 'expo-router';

import { colors } from '@/constants/theme';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
  // From iOS 26 a swipe anywhere goes back by default, which conflicts with drawing and orbiting.
  fullScreenGestureEnabled: false,
};
