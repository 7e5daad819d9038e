import type { ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '@/constants/theme';

import type { WindowLayout } from './windowLayout';

/** The distances from the window's edges that a sheet covers, in points. */
export interface SheetInsets {
  right: number;
  bottom: number;
}

export const NO_SHEET_INSETS: SheetInsets = { right: 0, bottom: 0 };

interface SheetOptions {
  /** The maximum height of a bottom sheet, as a fraction of the window height. */
  maxHeightRatio: number;
  /** The sheet takes its maximum height, and not that of its content. */
  isFullHeight: boolean;
  /** Places the sheet at the bottom of a column of this width at the window's right edge. */
  dockWidth?: number;
}

export interface SheetPlacement {
  /** The edge of the window that the sheet is attached to. */
  edge: keyof SheetInsets;
  /** The width that the sheet covers, from the right edge of the window. */
  coveredWidth: number;
  contentWidth: number;
  /** The height of the bottom safe area inside the sheet. */
  bottomInset: number;
  /** The size and position of the sheet in a column that fills the window. */
  containerStyle: ViewStyle;
  surfaceStyle: ViewStyle;
}

/** A side panel is as wide as a small phone, so that its content needs no second layout. */
export const PANEL_WIDTH = 360;
const TABLET_LIST_WIDTH = 480;
const MAX_PANEL_WIDTH_RATIO = 0.5;

function getBottomPlacement(
  window: WindowLayout,
  safeArea: EdgeInsets,
  { maxHeightRatio, isFullHeight, dockWidth: width = window.width }: SheetOptions,
): SheetPlacement {
  const maxHeight = Math.ceil(window.height * maxHeightRatio);
  return {
    edge: 'bottom',
    coveredWidth: width,
    contentWidth: width,
    bottomInset: safeArea.bottom,
    containerStyle: { width, maxHeight, marginTop: 'auto', flexGrow: isFullHeight ? 1 : 0 },
    surfaceStyle: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  };
}

function getPhonePanelPlacement(window: WindowLayout, safeArea: EdgeInsets): SheetPlacement {
  const contentWidth = Math.min(PANEL_WIDTH, window.width * MAX_PANEL_WIDTH_RATIO);
  const width = contentWidth + safeArea.right;
  return {
    edge: 'right',
    coveredWidth: width,
    contentWidth,
    bottomInset: safeArea.bottom,
    containerStyle: { width, flexGrow: 1 },
    surfaceStyle: { paddingRight: safeArea.right },
  };
}

/** The panel floats below the screen's header, which stays usable. */
function getTabletPanelPlacement(safeArea: EdgeInsets, { isFullHeight }: SheetOptions): SheetPlacement {
  const width = isFullHeight ? TABLET_LIST_WIDTH : PANEL_WIDTH;
  const marginRight = safeArea.right + spacing.md;
  return {
    edge: 'right',
    coveredWidth: width + marginRight,
    contentWidth: width,
    bottomInset: 0,
    containerStyle: {
      width,
      flexGrow: isFullHeight ? 1 : 0,
      marginTop: sizes.header + spacing.md,
      marginRight,
      marginBottom: safeArea.bottom + spacing.sm,
    },
    surfaceStyle: { overflow: 'hidden', borderRadius: radius.sheet },
  };
}

export function getSheetPlacement(
  window: WindowLayout,
  safeArea: EdgeInsets,
  options: SheetOptions,
): SheetPlacement {
  if (window.windowClass === 'narrow' || options.dockWidth)
    return getBottomPlacement(window, safeArea, options);
  if (window.windowClass === 'short') return getPhonePanelPlacement(window, safeArea);
  return getTabletPanelPlacement(safeArea, options);
}
