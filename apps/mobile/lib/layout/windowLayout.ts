export interface Size {
  width: number;
  height: number;
}

/** `narrow` is an upright phone and `short` a phone in landscape. A tablet's smaller windows count as phones. */
type WindowClass = 'narrow' | 'short' | 'tablet';

export interface WindowLayout extends Size {
  windowClass: WindowClass;
  isLandscape: boolean;
}

const MIN_TABLET_SIZE: Size = { width: 700, height: 560 };
/** A narrower window, such as one half of Android's split screen, has no space beside a side panel. */
const MIN_LANDSCAPE_WIDTH = 600;

export function getWindowLayout({ width, height }: Size): WindowLayout {
  const isLandscape = width > height && width >= MIN_LANDSCAPE_WIDTH;
  const isTablet = width >= MIN_TABLET_SIZE.width && height >= MIN_TABLET_SIZE.height;
  const phoneClass = isLandscape ? 'short' : 'narrow';
  return { width, height, isLandscape, windowClass: isTablet ? 'tablet' : phoneClass };
}
