import type { ModelMaterialName } from '@atrio/catalog';

export interface Finish {
  /** sRGB hex color. */
  color: string;
  material: ModelMaterialName;
  /** Maximum random change of brightness between parts (boards, stones), as a fraction. */
  partVariation?: number;
  /** Maximum random change of brightness between the vertices of one part, as a fraction. */
  vertexVariation?: number;
  /** True for a background, such as turf, whose edges the plan symbol does not draw. */
  isBackground?: boolean;
}

export function createFinish(color: string, material: ModelMaterialName = 'matte'): Finish {
  return { color, material };
}

/** Marks `finish` as the model's main surface, which the user can replace with another material. */
export function asPrimary(finish: Finish): Finish {
  return { ...finish, material: 'primary' };
}

function createNaturalFinish(color: string): Finish {
  return { color, material: 'matte', partVariation: 0.07 };
}

export const FINISHES = {
  oak: createNaturalFinish('#C39A63'),
  pine: createNaturalFinish('#DDBE8C'),
  teak: createNaturalFinish('#A9713C'),
  walnut: createNaturalFinish('#654229'),
  weatheredWood: createNaturalFinish('#958A7A'),
  rattan: createNaturalFinish('#BE9760'),
  limestone: createNaturalFinish('#D8CCB2'),
  sandstone: createNaturalFinish('#C9A377'),
  granite: createNaturalFinish('#9A9892'),
  slate: createNaturalFinish('#4B535E'),
  brick: createNaturalFinish('#A9563C'),
  terracotta: createNaturalFinish('#C0683F'),
  concrete: createFinish('#B5B3AD'),
  marble: createFinish('#EFEBE3'),
  soil: createFinish('#4A3728'),
  white: createFinish('#F2F1ED'),
  cream: createFinish('#E8DEC8'),
  linen: createFinish('#CFC4B0'),
  gray: createFinish('#8C9096'),
  charcoal: createFinish('#3A3E44'),
  black: createFinish('#1D1F22'),
  navy: createFinish('#2F4468'),
  blue: createFinish('#4674AE'),
  teal: createFinish('#2F7577'),
  sage: createFinish('#8AA088'),
  green: createFinish('#35603F'),
  mustard: createFinish('#D4A034'),
  rust: createFinish('#B45A32'),
  red: createFinish('#B5332E'),
  blush: createFinish('#DDAA9F'),
  leather: createFinish('#8A5030'),
  ceramic: createFinish('#F7F7F5', 'gloss'),
  chrome: createFinish('#D3D7DC', 'gloss'),
  steel: createFinish('#A7ADB4', 'gloss'),
  blackMetal: createFinish('#26292D', 'gloss'),
  brass: createFinish('#C9A24E', 'gloss'),
  copper: createFinish('#B8703F', 'gloss'),
  darkGlass: createFinish('#1B2733', 'gloss'),
  glass: createFinish('#C4DEE6', 'glass'),
  water: createFinish('#45B4D6', 'water'),
  light: createFinish('#FFF0CE', 'emissive'),
  foliage: { color: '#47793A', material: 'evergreen', partVariation: 0.2 },
} satisfies Record<string, Finish>;
