import type { EdgeInsets } from 'react-native-safe-area-context';

interface ScreenColumns {
  asideWidth: number;
  contentWidth: number;
  /** Center the content in the safe area that remains beside the aside. */
  margins: { marginLeft: number; marginRight: number };
}

interface ColumnOptions {
  hasAside: boolean;
  isAsideWide: boolean;
  isFullWidth: boolean;
}

const READABLE_WIDTH = 760;
const ASIDE_WIDTH_RATIO = 0.46;
const MAX_WIDTH_BESIDE_WIDE_ASIDE = 440;

export function getScreenColumns(
  windowWidth: number,
  { left, right }: Pick<EdgeInsets, 'left' | 'right'>,
  { hasAside, isAsideWide, isFullWidth }: ColumnOptions,
): ScreenColumns {
  const safeWidth = windowWidth - left - right;
  const minAsideWidth = isAsideWide ? safeWidth - MAX_WIDTH_BESIDE_WIDE_ASIDE : 0;
  const asideWidth = hasAside ? Math.max(Math.round(safeWidth * ASIDE_WIDTH_RATIO), minAsideWidth) : 0;
  const availableWidth = safeWidth - asideWidth;
  const contentWidth = isFullWidth ? availableWidth : Math.min(availableWidth, READABLE_WIDTH);
  const margin = (availableWidth - contentWidth) / 2;
  return {
    asideWidth,
    contentWidth,
    margins: { marginLeft: hasAside ? margin : left + margin, marginRight: right + margin },
  };
}
