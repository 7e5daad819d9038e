import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

/** Bundled font files by family name, for expo-font and Skia. */
export const fontAssets: Record<(typeof fontFamilies)[keyof typeof fontFamilies], number> = {
  [fontFamilies.regular]: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  [fontFamilies.medium]: require('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  [fontFamilies.semibold]: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  [fontFamilies.bold]: require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};

export const textStyles = {
  total: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  screenTitle: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  sheetTitle: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  rowTitle: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  row: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  toolLabel: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;

/** Largest factor by which the system text size scales the app's text. */
export const MAX_FONT_SCALE = 1.5;
