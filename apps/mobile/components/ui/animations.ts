import type { ViewStyle } from 'react-native';
import type { CSSAnimationProperties } from 'react-native-reanimated';

export const FADE_IN: CSSAnimationProperties<ViewStyle> = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 160,
};

/** For a loading indicator, which would only flash during a short wait. */
export const DELAYED_FADE_IN: CSSAnimationProperties<ViewStyle> = {
  ...FADE_IN,
  animationDelay: 200,
  animationFillMode: 'backwards',
};
