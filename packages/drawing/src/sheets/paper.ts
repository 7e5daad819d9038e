import type { Bounds } from '@atrio/engine';

export const PAPER_NAMES = ['a4', 'a3', 'letter', 'tabloid'] as const;
export type PaperName = (typeof PAPER_NAMES)[number];

/** All lengths on a sheet are in millimeters, with y up. */
export interface PageSize {
  width: number;
  height: number;
}

/** In landscape orientation. */
export const PAPER_SIZES: Record<PaperName, PageSize> = {
  a4: { width: 297, height: 210 },
  a3: { width: 420, height: 297 },
  letter: { width: 279.4, height: 215.9 },
  tabloid: { width: 431.8, height: 279.4 },
};

/** Font size of labels and dimensions. */
export const PAPER_TEXT_SIZE = 2.5;
export const TITLE_ROW_HEIGHT = 18;
/** On a narrower page the title block has two rows. */
const MIN_SINGLE_ROW_WIDTH = 270;
const FRAME_MARGIN = 10;

export function getFrameBounds({ width, height }: PageSize): Bounds {
  return { minX: FRAME_MARGIN, minY: FRAME_MARGIN, maxX: width - FRAME_MARGIN, maxY: height - FRAME_MARGIN };
}

export function getTitleRowCount({ width }: PageSize): number {
  return width < MIN_SINGLE_ROW_WIDTH ? 2 : 1;
}

/** Returns the area inside the frame and above the title block. */
export function getContentBounds(page: PageSize): Bounds {
  const frame = getFrameBounds(page);
  return { ...frame, minY: frame.minY + getTitleRowCount(page) * TITLE_ROW_HEIGHT };
}
