import { getScreenColumns } from './screenColumns';
import { getSheetPreviewHeight } from './sheetPreviewHeight';
import { getWindowLayout } from './windowLayout';

it.each([
  { width: 390, height: 844, expectedHeight: 186 },
  { width: 844, height: 390, expectedHeight: 187 },
  { width: 820, height: 1180, expectedHeight: 456 },
  { width: 1180, height: 820, expectedHeight: 444 },
])('a page is $expectedHeight pt high in a window of $width × $height', ({ expectedHeight, ...size }) => {
  const window = getWindowLayout(size);
  const { asideWidth, contentWidth } = getScreenColumns(
    window.width,
    { left: 0, right: 0 },
    { hasAside: window.isLandscape, isAsideWide: true, isFullWidth: false },
  );

  expect(getSheetPreviewHeight(window, window.isLandscape ? asideWidth : contentWidth)).toBe(expectedHeight);
});
