import { memoizeByReference } from '@atrio/engine';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Theme, themes } from '@/constants/theme';

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for the style sheet that `createStyles` defines. The sheet is created once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoizeByReference((theme: Theme) => StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
