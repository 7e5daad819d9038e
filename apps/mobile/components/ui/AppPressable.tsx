import type { ReactNode } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

import { registerTap } from './DoubleTapGuard';

export interface AppPressableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  /** Accepts fast repeated taps. For a control that stays in place, such as Undo, a stepper or a switch. */
  isRepeatable?: boolean;
}

/** The Pressable of every control. The second tap of a double tap reaches neither it nor what replaces it. */
export function AppPressable({ onPress, isRepeatable = false, ...props }: AppPressableProps): ReactNode {
  function handlePress(event?: GestureResponderEvent): void {
    // A press by a screen reader or a keyboard has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (isRepeatable || !pageX || !pageY || registerTap([pageX, pageY])) onPress();
  }

  return <Pressable onPress={handlePress} {...props} />;
}
