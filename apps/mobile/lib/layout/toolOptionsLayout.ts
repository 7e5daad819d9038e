import { sizes, spacing } from '@/constants/theme';

import type { SheetInsets } from './sheetPlacement';
import type { WindowLayout } from './windowLayout';

/** A tool's options are one `row` of controls, only a choice of `pictures`, or a `form` of several rows. */
export type OptionsKind = 'row' | 'pictures' | 'form';

export const CONTROL_ROW_HEIGHT = sizes.touchTarget + spacing.sm;
const TABLET_WIDTH = 480;
const SHORT_WINDOW_WIDTHS: Record<OptionsKind, number> = { row: 356, pictures: 196, form: 356 };

export function getOptionsWidth({ windowClass, width }: WindowLayout, optionsKind: OptionsKind): number {
  return { narrow: width, short: SHORT_WINDOW_WIDTHS[optionsKind], tablet: TABLET_WIDTH }[windowClass];
}

interface ControlConditions {
  /** `undefined` if the active tool has no options. */
  optionsKind: OptionsKind | undefined;
  /** The height of the canvas's bottom controls, with the options. */
  controlsHeight: number;
  hasSheet: boolean;
  isKeyboardVisible: boolean;
}

/** Returns the part of the canvas that a framed plan leaves to the bottom controls and the tool's options. */
export function getControlInsets(
  window: WindowLayout,
  { optionsKind, controlsHeight, hasSheet, isKeyboardVisible }: ControlConditions,
): SheetInsets {
  if (window.windowClass !== 'short') return { right: 0, bottom: controlsHeight };
  if (optionsKind === 'pictures' || optionsKind === 'form')
    return { right: getOptionsWidth(window, optionsKind) + spacing.md, bottom: spacing.md };
  // A phone in landscape has no height to spare: one row of options shares the height of the floor chips, and
  // the plan reaches between the corner controls. A keyboard hides those controls.
  return { right: 0, bottom: hasSheet && !isKeyboardVisible ? CONTROL_ROW_HEIGHT : 0 };
}
