import { getBounds } from '@atrio/engine';
import {
  addSideProfile,
  asPrimary,
  createArc,
  createSymmetricOutline,
  FINISHES,
  getCellCenters,
  offsetOutline,
  TRAITS,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addRailing } from '../../construction/railings';
import type { RailingOptions } from '../../construction/railings';
import { addPlatform } from '../../construction/steps';

const SLAB_THICKNESS = 0.16;
const BRACKET_HEIGHT = 0.5;

interface Balcony {
  /** The free edge of the floor, from the wall at y = 0 and back to it. */
  edge: Vec2[];
  style: RailingOptions['style'];
  railing: Finish;
  floor: Finish;
  bracketCount: number;
}

function createRectangularEdge({ width, depth }: { width: number; depth: number }): Vec2[] {
  return createSymmetricOutline([
    [width / 2, 0],
    [width / 2, -depth],
  ]);
}

function addBalcony(model: Model, { edge, style, railing, floor, bracketCount }: Balcony): void {
  const { maxX, minY } = getBounds(edge);
  const margin = 0.13;
  const bracket: Vec2[] = [
    [margin, 0],
    [margin, BRACKET_HEIGHT],
    [minY * 0.7, BRACKET_HEIGHT],
    [minY * 0.65, BRACKET_HEIGHT * 0.7],
    [minY * 0.2, BRACKET_HEIGHT * 0.45],
  ];
  const floorLevel = BRACKET_HEIGHT + SLAB_THICKNESS;
  for (const x of getCellCenters(bracketCount, 2.2 * maxX))
    addSideProfile(model, { outline: bracket, width: 0.16, position: [x, 0, 0], material: asPrimary(floor) });
  addPlatform(model, {
    outline: offsetOutline(edge, margin),
    bottom: BRACKET_HEIGHT,
    top: floorLevel,
    bevel: 0.025,
    material: asPrimary(floor),
  });
  addRailing(model, { path: edge, style, position: [0, 0, floorLevel], material: railing });
}

const IRON: Balcony = {
  edge: createRectangularEdge({ width: 2.6, depth: 0.9 }),
  style: 'bars',
  railing: FINISHES.black,
  floor: FINISHES.limestone,
  bracketCount: 3,
};
const GLASS: Balcony = {
  edge: createRectangularEdge({ width: 3.2, depth: 1.4 }),
  style: 'glass',
  railing: FINISHES.charcoal,
  floor: FINISHES.concrete,
  bracketCount: 2,
};
const STONE: Balcony = {
  edge: createRectangularEdge({ width: 3, depth: 1.1 }),
  style: 'balustrade',
  railing: FINISHES.limestone,
  floor: FINISHES.limestone,
  bracketCount: 4,
};
const TIMBER: Balcony = {
  edge: createRectangularEdge({ width: 4, depth: 1.2 }),
  style: 'cross',
  railing: FINISHES.teak,
  floor: FINISHES.oak,
  bracketCount: 5,
};
const HALF_ROUND: Balcony = {
  ...IRON,
  edge: createArc({ radius: 1.1, startAngle: 180, endAngle: 360 }),
  bracketCount: 2,
};
const JULIET: Balcony = {
  ...IRON,
  edge: createRectangularEdge({ width: 1.3, depth: 0.25 }),
  bracketCount: 2,
};
/** Puts the balcony's floor level with the floor above a story of the default height. */
const MOUNTING_ELEVATION = 2.7 - BRACKET_HEIGHT - SLAB_THICKNESS;

export const balconies: ModelFamily = {
  kind: 'balcony',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Balconies', es: 'Balcones' },
  keywords: ['terrace', 'facade', 'balcón', 'fachada'],
  mounting: { type: 'wall', elevation: MOUNTING_ELEVATION },
  variants: [
    {
      id: 'balcony-iron',
      name: { en: 'Iron balcony', es: 'Balcón de forja' },
      price: 3400,
      build: (model) => addBalcony(model, IRON),
    },
    {
      id: 'balcony-glass',
      name: { en: 'Glass balcony', es: 'Balcón de vidrio' },
      price: 5600,
      build: (model) => addBalcony(model, GLASS),
    },
    {
      id: 'balcony-stone',
      name: { en: 'Stone balcony', es: 'Balcón con balaustrada' },
      price: 7800,
      build: (model) => addBalcony(model, STONE),
    },
    {
      id: 'balcony-timber',
      name: { en: 'Timber balcony', es: 'Balcón de madera' },
      price: 4100,
      build: (model) => addBalcony(model, TIMBER),
    },
    {
      id: 'balcony-half-round',
      name: { en: 'Half-round balcony', es: 'Balcón semicircular' },
      price: 4400,
      build: (model) => addBalcony(model, HALF_ROUND),
    },
    {
      id: 'balcony-juliet',
      name: { en: 'Juliet balcony', es: 'Balcón francés' },
      price: 950,
      build: (model) => addBalcony(model, JULIET),
    },
  ],
};
