import type { WindowLayout } from './windowLayout';

/** A landscape page of this height, as a fraction of the content's width, fits between the margins. */
const CONTENT_WIDTH_RATIO = 0.6;
/** The page's maximum fraction of the window's height. In portrait, the list of formats is below it. */
const WINDOW_HEIGHT_RATIOS = { narrow: 0.22, short: 0.48, tablet: 0.56 };

export function getSheetPreviewHeight({ windowClass, height }: WindowLayout, contentWidth: number): number {
  return Math.round(Math.min(contentWidth * CONTENT_WIDTH_RATIO, height * WINDOW_HEIGHT_RATIOS[windowClass]));
}
