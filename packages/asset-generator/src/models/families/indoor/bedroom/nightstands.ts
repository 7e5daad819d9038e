import {
  addCylinder,
  asPrimary,
  createCircle,
  FINISHES,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addLowCabinet } from '../parts/cabinet';
import { addRadialLegs } from '../parts/legs';
import { addFrontDisc } from '../parts/panels';
import { addTableTop } from '../parts/tables';

function buildRoundNightstand(model: Model): void {
  const radius = 0.21;
  const legHeight = 0.18;
  const drawerHeight = 0.17;
  addRadialLegs(model, {
    count: 4,
    height: legHeight + 0.01,
    topRadius: 0.14,
    footRadius: 0.18,
    thickness: 0.028,
    material: FINISHES.brass,
  });
  for (const z of [legHeight, legHeight + drawerHeight]) {
    addCylinder(model, {
      radius,
      height: drawerHeight,
      bevel: 0.008,
      segments: 20,
      creaseAngle: 30,
      position: [0, 0, z],
      material: asPrimary(FINISHES.teal),
    });
    addFrontDisc(model, {
      radius: 0.014,
      depth: 0.03,
      position: [0, 0.005 - radius, z + drawerHeight / 2],
      material: FINISHES.brass,
    });
  }
  addTableTop(model, {
    outline: createCircle({ radius: radius + 0.008 }),
    height: legHeight + 2 * drawerHeight + 0.02,
    thickness: 0.02,
    material: FINISHES.marble,
  });
}

export const nightstands: ModelFamily = {
  kind: 'nightstand',
  category: 'bedroom',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Nightstand', es: 'Mesita de noche' },
  keywords: ['bedside table', 'night stand', 'mesilla', 'mesa de luz', 'buró', 'velador'],
  snapsToWall: true,
  variants: [
    {
      id: 'nightstand',
      name: { en: 'Nightstand', es: 'Mesita de noche' },
      price: 110,
      build: (model) =>
        addLowCabinet(model, {
          size: [0.45, 0.38, 0.54],
          columns: [['drawer', { type: 'books', weight: 1.4 }]],
          material: asPrimary(FINISHES.oak),
          front: { material: FINISHES.white, handle: { shape: 'knob', material: FINISHES.oak } },
          legs: { shape: 'splayed', height: 0.17, thickness: 0.035, material: FINISHES.oak },
        }),
    },
    {
      id: 'nightstand-classic',
      name: { en: 'Classic nightstand', es: 'Mesita de noche clásica' },
      price: 160,
      build: (model) =>
        addLowCabinet(model, {
          size: [0.46, 0.38, 0.6],
          columns: [['drawer', 'drawer', 'drawer']],
          material: asPrimary(FINISHES.cream),
          front: { profile: 'shaker', handle: { shape: 'cup', material: FINISHES.brass } },
          legs: { shape: 'turned', height: 0.09, material: FINISHES.cream },
          top: { material: FINISHES.teak, thickness: 0.025, overhang: 0.02 },
        }),
    },
    {
      id: 'nightstand-round',
      name: { en: 'Round nightstand', es: 'Mesita de noche redonda' },
      price: 190,
      build: buildRoundNightstand,
    },
    {
      id: 'nightstand-hairpin',
      name: { en: 'Hairpin nightstand', es: 'Mesita con patas de horquilla' },
      price: 90,
      build: (model) =>
        addLowCabinet(model, {
          size: [0.42, 0.34, 0.55],
          columns: [['drawer']],
          material: asPrimary(FINISHES.walnut),
          front: { handle: { shape: 'bar', material: FINISHES.brass } },
          legs: { shape: 'hairpin', height: 0.37, material: FINISHES.blackMetal },
        }),
    },
  ],
};
