import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { themes } from '@/constants/theme';
import { useSettings } from '@/lib/hooks/useSettings';
import { ThemeContext } from '@/lib/theme';

/** Provides the theme of the settings, and applies it to what the system draws around the app. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const selectedName = useSettings().settings.theme;
  const systemName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[selectedName ?? systemName];
  const barStyle = theme.name === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    // The keyboard, the pickers and the share sheet of iOS follow the window's color scheme.
    Appearance.setColorScheme(selectedName ?? 'unspecified');
  }, [selectedName]);

  useEffect(() => {
    // The root view shows during a rotation.
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      {children}
    </ThemeContext>
  );
}
