import type { ItemTraits } from '@atrio/catalog';

const solidObject: ItemTraits = {
  role: 'general',
  obstacle: 'body',
  isBuiltIn: false,
  blocksWalker: false,
  planStyle: 'topView',
  planFill: 'background',
  primarySurface: 'furniture',
  groundShadow: 'footprint',
};

const gardenPlant: ItemTraits = {
  ...solidObject,
  obstacle: 'stem',
  planFill: 'foliage',
  primarySurface: 'none',
  groundShadow: 'disc',
};

/** The combinations of traits that several families share. */
export const TRAITS = {
  solidObject,
  passableObject: { ...solidObject, obstacle: 'none' },
  upholstery: { ...solidObject, primarySurface: 'textile' },
  openPlanFixture: { ...solidObject, role: 'openPlanFixture' },
  vehicle: { ...solidObject, role: 'vehicle', groundFit: 'tilted' },
  playingField: { ...solidObject, role: 'playingField', obstacle: 'none' },
  pool: { ...solidObject, planFill: 'water' },
  deck: { ...solidObject, obstacle: 'none', planFill: 'decking' },
  paving: { ...solidObject, obstacle: 'none', planFill: 'paving' },
  houseplant: { ...solidObject, obstacle: 'stem', planFill: 'foliage', primarySurface: 'pot' },
  gardenPlant,
  tree: { ...gardenPlant, obstacle: 'trunk' },
  architecture: { ...solidObject, obstacle: 'none', blocksWalker: true, primarySurface: 'building' },
} satisfies Record<string, ItemTraits>;
