import { measureText } from '@atrio/drawing';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, textStyles } from '@/constants/typography';

/** Returns the width in points that fits each of the formatted amounts `texts` at the system's text size. */
export function useAmountWidth(texts: string[]): number {
  const fontSize = textStyles.bodyStrong.fontSize * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const widths = texts.map((text) => measureText(text.replace(/\s/g, ' '), fontSize));
  return Math.ceil(Math.max(0, ...widths));
}
