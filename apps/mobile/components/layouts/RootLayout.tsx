import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';

import { OverlayHost, ToastHost } from '@/components/ui';
import { useFatalErrorHandler } from '@/lib/hooks/useFatalErrorHandler';
import { useTheme } from '@/lib/theme';

import { SaveFailureFrame } from './SaveFailureFrame';
import { STACK_OPTIONS } from './stackOptions';

export function RootLayout(): ReactNode {
  const { name, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: name === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [name, colors],
  );
  const [fatalError, setFatalError] = useState<unknown>(null);
  useFatalErrorHandler(setFatalError);
  // The route's error boundary saves the project and offers Retry.
  if (fatalError) throw fatalError;

  return (
    <SaveFailureFrame>
      <OverlayHost>
        <ThemeProvider value={navigationTheme}>
          <Stack screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="index" />
            {/* The back swipe of iOS would intercept a drag that starts at the edge of the canvas. */}
            <Stack.Screen name="project/[id]" options={{ gestureEnabled: false }} />
            <Stack.Screen name="picture" options={{ gestureEnabled: false }} />
          </Stack>
        </ThemeProvider>
      </OverlayHost>
      <ToastHost />
    </SaveFailureFrame>
  );
}
