import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { createThemedStyles } from '@/lib/theme';

import { FADE_IN } from './animations';
import { AppPressable } from './AppPressable';

interface BackdropProps {
  onPress: () => void;
}

export function Backdrop({ onPress }: BackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <Animated.View aria-hidden style={{ ...styles.backdrop, ...FADE_IN }}>
      <AppPressable accessible={false} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
}));
