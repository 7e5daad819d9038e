import { measureText } from '@atrio/drawing';

import { textStyles, type TextVariant } from '@/constants/typography';

import { useFontScale } from './useFontScale';

/** Returns a function that computes the width in points of the widest of `texts`, at the system's text size. */
export function useMeasureText(variant: TextVariant): (texts: string[]) => number {
  const fontSize = textStyles[variant].fontSize * useFontScale();
  return (texts) =>
    Math.ceil(Math.max(0, ...texts.map((text) => measureText(text.replace(/\s/g, ' '), fontSize))));
}
