import { addBox, asPrimary, FINISHES, spaceEvenly, TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addCabinet, addLowCabinet } from '../parts/cabinet';
import type { FrontStyle } from '../parts/cabinetFronts';
import { addVase } from '../parts/contents';
import { ACCENT_FINISHES, getCyclicFinish } from '../parts/indoorFinishes';
import { addRack } from '../parts/tables';

function buildHutch(model: Model): void {
  const width = 1.3;
  const baseDepth = 0.46;
  const baseHeight = 0.88;
  const upperDepth = 0.3;
  const material = asPrimary(FINISHES.sage);
  const front: Partial<FrontStyle> = {
    profile: 'shaker',
    handle: { shape: 'cup', material: FINISHES.brass },
  };
  addLowCabinet(model, {
    size: [width, baseDepth, baseHeight],
    columns: [
      ['drawer', 'door'],
      ['drawer', 'door'],
      ['drawer', 'door'],
    ],
    material,
    front,
    plinthHeight: 0.08,
    top: { material: FINISHES.oak, thickness: 0.03, overhang: 0.02 },
  });
  addCabinet(model, {
    size: [width, upperDepth, 1.1],
    columns: [['glass'], ['dishes', 'dishes', 'vase'], ['glass']],
    position: [0, (baseDepth - upperDepth) / 2, baseHeight],
    elevation: baseHeight,
    material,
    front,
    top: { material, thickness: 0.05, overhang: 0.035 },
  });
}

function buildGlassShowcase(model: Model): void {
  const width = 0.6;
  const depth = 0.38;
  const height = 1.7;
  const shelfHeights = spaceEvenly(5, 0.12, height + 0.004);
  addRack(model, {
    size: [width, depth, height],
    shelfHeights,
    material: asPrimary(FINISHES.charcoal),
    postMaterial: asPrimary(FINISHES.charcoal),
  });
  addBox(model, {
    size: [width - 0.02, depth - 0.02, height - 0.14],
    position: [0, 0, 0.125],
    material: FINISHES.glass,
  });
  shelfHeights.slice(0, -1).forEach((z, index) =>
    addVase(model, {
      radius: 0.09,
      height: 0.26,
      position: [index % 2 === 0 ? 0.1 : -0.1, -0.03, z],
      material: getCyclicFinish(ACCENT_FINISHES, index + 2),
    }),
  );
}

export const displayCabinets: ModelFamily = {
  kind: 'display-cabinet',
  category: 'dining',
  hasShelves: true,
  traits: TRAITS.solidObject,
  name: { en: 'Display cabinet', es: 'Vitrina' },
  keywords: ['china cabinet', 'cupboard', 'alacena'],
  snapsToWall: true,
  variants: [
    {
      id: 'display-cabinet',
      name: { en: 'Display cabinet', es: 'Vitrina' },
      price: 620,
      build: (model) =>
        addCabinet(model, {
          size: [0.95, 0.4, 1.85],
          columns: [
            [{ type: 'glass', weight: 6 }, 'drawer'],
            [{ type: 'glass', weight: 6 }, 'drawer'],
          ],
          material: asPrimary(FINISHES.oak),
          legs: { shape: 'tapered', height: 0.18, material: FINISHES.oak },
        }),
    },
    {
      id: 'hutch',
      name: { en: 'Kitchen hutch', es: 'Alacena' },
      price: 980,
      build: buildHutch,
    },
    {
      id: 'display-cabinet-glass',
      name: { en: 'Glass showcase', es: 'Vitrina de cristal' },
      price: 240,
      build: buildGlassShowcase,
    },
  ],
};
