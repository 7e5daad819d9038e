import {
  addFrontProfile,
  asPrimary,
  FINISHES,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addCabinet, type Compartment } from '../parts/cabinet';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import {
  addDecal,
  addFrame,
  addMirrorHighlights,
  createArchedOutline,
  createUprightRectangle,
} from '../parts/panels';

const DEPTH = 0.6;
const TALL_DOOR: Compartment = { type: 'door', weight: 7 };

function buildSlidingWardrobe(model: Model): void {
  const width = 2;
  const height = 2.2;
  const doorWidth = width / 2;
  const doorHeight = height - 0.1;
  addCabinet(model, {
    size: [width, DEPTH, height],
    columns: [['open'], ['open']],
    material: asPrimary(FINISHES.walnut),
    plinthHeight: 0.05,
  });
  const door = {
    outline: createUprightRectangle(doorWidth, doorHeight),
    border: 0.03,
    depth: 0.03,
    material: FINISHES.steel,
  };
  withTransform(model, { position: [-doorWidth / 2 + 0.01, -DEPTH / 2 - 0.01, 0.07] }, () => {
    addFrame(model, { ...door, panelMaterial: asPrimary(FINISHES.walnut) });
    for (const z of spaceEvenly(3, 0.25 * doorHeight, 0.75 * doorHeight))
      addDecal(model, { size: [doorWidth - 0.04, 0.015], position: [0, 0, z], material: FINISHES.steel });
  });
  withTransform(model, { position: [doorWidth / 2 - 0.01, -DEPTH / 2 - 0.035, 0.07] }, () => {
    addFrame(model, { ...door, panelMaterial: INDOOR_FINISHES.mirror });
    addMirrorHighlights(model, { size: [doorWidth, doorHeight], position: [0, 0, doorHeight / 2] });
  });
}

function buildArmoire(model: Model): void {
  const width = 1.15;
  const height = 1.9;
  const material = asPrimary(FINISHES.sage);
  addCabinet(model, {
    size: [width, DEPTH, height],
    columns: [
      [TALL_DOOR, 'drawer'],
      [TALL_DOOR, 'drawer'],
    ],
    material,
    front: { profile: 'louvered', handle: { shape: 'knob', material: FINISHES.brass } },
    legs: { shape: 'turned', height: 0.12, thickness: 0.08, material },
    top: { material, thickness: 0.04, overhang: 0.035 },
  });
  addFrontProfile(model, {
    outline: createArchedOutline({ width, height: 0.15, rise: 0.14 }),
    depth: 0.04,
    position: [0, 0.01 - DEPTH / 2, height],
    material,
  });
}

export const wardrobes: ModelFamily = {
  kind: 'wardrobe',
  category: 'bedroom',
  traits: TRAITS.openPlanFixture,
  planMarks: 'hangers',
  name: { en: 'Wardrobe', es: 'Armario' },
  keywords: ['closet', 'cupboard', 'ropero', 'clóset', 'placard'],
  snapsToWall: true,
  variants: [
    {
      id: 'wardrobe',
      name: { en: '2-door wardrobe', es: 'Armario de 2 puertas' },
      price: 420,
      build: (model) =>
        addCabinet(model, {
          size: [1, DEPTH, 2],
          columns: [
            [TALL_DOOR, 'drawer'],
            [TALL_DOOR, 'drawer'],
          ],
          material: asPrimary(FINISHES.oak),
          front: { profile: 'cane' },
          legs: { shape: 'tapered', height: 0.14, material: FINISHES.oak },
        }),
    },
    {
      id: 'wardrobe-mirror',
      name: { en: '3-door wardrobe', es: 'Armario de 3 puertas con espejo' },
      price: 780,
      build: (model) =>
        addCabinet(model, {
          size: [1.5, DEPTH, 2.1],
          columns: [
            [TALL_DOOR, 'drawer', 'drawer'],
            [{ type: 'mirror', weight: 7 }, 'drawer', 'drawer'],
            [TALL_DOOR, 'drawer', 'drawer'],
          ],
          material: asPrimary(FINISHES.cream),
          front: { profile: 'shaker' },
          plinthHeight: 0.07,
          top: { material: FINISHES.oak, thickness: 0.035, overhang: 0.02 },
        }),
    },
    {
      id: 'wardrobe-sliding',
      name: { en: 'Sliding-door wardrobe', es: 'Armario de puertas correderas' },
      price: 1100,
      build: buildSlidingWardrobe,
    },
    {
      id: 'wardrobe-armoire',
      name: { en: 'Louvered armoire', es: 'Armario de lamas' },
      price: 950,
      build: buildArmoire,
    },
    {
      id: 'wardrobe-open',
      name: { en: 'Open wardrobe', es: 'Armario vestidor' },
      price: 880,
      keywords: ['walk-in', 'dressing room'],
      build: (model) =>
        addCabinet(model, {
          size: [2, 0.56, 2.15],
          columns: [
            ['box', 'clothes', 'drawer', 'drawer'],
            ['box', 'linen', 'linen', 'box', 'drawer', 'drawer'],
            ['box', { type: 'clothes', weight: 8 }],
          ],
          columnWeights: [3, 2, 3],
          material: asPrimary(FINISHES.pine),
          plinthHeight: 0.06,
        }),
    },
  ],
};
