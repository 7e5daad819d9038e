import {
  addBox,
  addLathe,
  addRoundedBox,
  asPrimary,
  FINISHES,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addDecal } from '../parts/panels';

function buildWaterCooler(model: Model): void {
  const side = 0.32;
  const height = 0.98;
  const bottleRadius = 0.135;
  const bottleProfile: Vec2[] = [
    [0.04, 0],
    [bottleRadius, 0.09],
    [bottleRadius, 0.19],
    [bottleRadius - 0.012, 0.21],
    [bottleRadius, 0.23],
    [bottleRadius, 0.37],
    [0.1, 0.4],
    [0, 0.4],
  ];
  // Cabinet
  addRoundedBox(model, { size: [side, side, height], radius: 0.025, material: asPrimary(FINISHES.white) });
  // Bottle
  addLathe(model, { profile: bottleProfile, position: [0, 0, height], material: INDOOR_FINISHES.display });
  // Recess
  addDecal(model, {
    size: [0.22, 0.26],
    radius: 0.02,
    position: [0, -side / 2, 0.72],
    material: FINISHES.gray,
  });
  // Drip tray
  addBox(model, {
    size: [0.22, 0.08, 0.025],
    position: [0, -side / 2 - 0.035, 0.57],
    bevel: 0.008,
    material: FINISHES.charcoal,
  });
  // Taps
  [FINISHES.red, FINISHES.blue].forEach((material, index) =>
    addBox(model, {
      size: [0.035, 0.05, 0.055],
      position: [0.1 * (index - 0.5), -side / 2 - 0.02, 0.76],
      bevel: 0.01,
      material,
    }),
  );
}

export const waterCoolers: ModelFamily = {
  kind: 'water-cooler',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Water cooler', es: 'Dispensador de agua' },
  keywords: ['drinking fountain', 'fuente'],
  snapsToWall: true,
  variants: [
    {
      id: 'water-cooler',
      name: { en: 'Water cooler', es: 'Dispensador de agua' },
      price: 190,
      build: buildWaterCooler,
    },
  ],
};
