import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's Back while the screen is focused. The handler that was enabled last takes precedence. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const isFocused = useIsFocused();
  // The subscription outlasts a loss of focus. Subscribing again would put a parent ahead of its children.
  const handleBack = useEffectEvent((): boolean => {
    if (isFocused) onBack();
    return isFocused;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
