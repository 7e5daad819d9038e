import type { Bounds } from '@atrio/engine';

export const PAPER_NAMES = ['a4', 'a3', 'letter', 'tabloid'] as const;
export type PaperName = (typeof PAPER_NAMES)[number];

/** Landscape sizes. All lengths on a sheet are in millimeters, with y up. */
export const PAPER_SIZES: Record<PaperName, { width: number; height: number }> = {
  a4: { width: 297, height: 210 },
  a3: { width: 420, height: 297 },
  letter: { width: 279.4, height: 215.9 },
  tabloid: { width: 431.8, height: 279.4 },
};

/** Font size of labels and dimensions. */
export const PAPER_TEXT_SIZE = 2.5;
export const TITLE_BLOCK_HEIGHT = 18;
const FRAME_MARGIN = 10;

export function getFrameBounds(paperName: PaperName): Bounds {
  const { width, height } = PAPER_SIZES[paperName];
  return { minX: FRAME_MARGIN, minY: FRAME_MARGIN, maxX: width - FRAME_MARGIN, maxY: height - FRAME_MARGIN };
}

/** Returns the area inside the frame and above the title block. */
export function getContentBounds(paperName: PaperName): Bounds {
  const frame = getFrameBounds(paperName);
  return { ...frame, minY: frame.minY + TITLE_BLOCK_HEIGHT };
}
