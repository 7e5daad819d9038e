import { createFinish, FINISHES, type Finish } from '../../../kit';

export const INDOOR_FINISHES = {
  sand: createFinish('#C9B99E'),
  stone: createFinish('#AEB0AC'),
  denim: createFinish('#48688F'),
  sky: createFinish('#9DBFD6'),
  olive: createFinish('#76794A'),
  forest: createFinish('#3C5A4C'),
  mint: createFinish('#A5CDBC'),
  plum: createFinish('#6E3B4C'),
  clay: createFinish('#C4805F'),
  cane: createFinish('#DDBF88'),
  cork: createFinish('#BE9462'),
  paper: createFinish('#FAF7EE'),
  /** The unlit interior that shows between doors and drawers. */
  recess: createFinish('#2B2724'),
  portholeGlass: createFinish('#35506B', 'gloss'),
  tile: createFinish('#C9D6D8', 'gloss'),
  bathWater: createFinish('#A5D8E6', 'gloss'),
  tintedGlass: createFinish('#8FC3D2', 'glass'),
  mirror: createFinish('#B7D0DC', 'gloss'),
  mirrorHighlight: createFinish('#DDEBF1', 'gloss'),
  display: createFinish('#5FB6D9', 'gloss'),
  flame: createFinish('#F2701D', 'emissive'),
  flameCore: createFinish('#FFC94A', 'emissive'),
  lampshade: createFinish('#CDBB9C', 'emissive'),
  bulb: createFinish('#E6DCC0', 'emissive'),
} satisfies Record<string, Finish>;

/** Muted colors for books, clothes and other small contents. */
export const ACCENT_FINISHES = [
  FINISHES.navy,
  FINISHES.cream,
  FINISHES.rust,
  FINISHES.sage,
  FINISHES.mustard,
  FINISHES.teal,
  FINISHES.blush,
  INDOOR_FINISHES.plum,
];

export const TOY_FINISHES = [
  FINISHES.red,
  FINISHES.mustard,
  FINISHES.teal,
  FINISHES.blue,
  FINISHES.blush,
  INDOOR_FINISHES.mint,
];

export function getCyclicFinish(finishes: readonly Finish[], index: number): Finish {
  return finishes[index % finishes.length];
}
