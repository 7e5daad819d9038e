import {
  addFrontProfile,
  addRoundedBox,
  asPrimary,
  createFinish,
  FINISHES,
  getCellCenters,
  getPolarPoint,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addRail } from '../parts/panels';
import { addSofa, addWoodFrameSofa, SOFA_DEPTH } from '../parts/sofa';
import { addCurvedBack, addThrowPillow, addTufting } from '../parts/upholstery';

const BUTTON_FINISH = createFinish('#4E2A17');

function buildChesterfield(model: Model): void {
  const width = 2.1;
  const height = 0.78;
  const rollRadius = 0.1;
  const material = asPrimary(FINISHES.leather);
  addSofa(model, {
    width,
    seatCount: 2,
    armShape: 'rolled',
    armHeight: height,
    backHeight: height - 0.02,
    hasBackCushions: false,
    material,
  });
  addRail(model, {
    length: width,
    radius: rollRadius,
    segments: 12,
    position: [0, SOFA_DEPTH / 2 - 0.06, height - rollRadius + 0.01],
    material,
  });
  addTufting(model, {
    size: [width - 0.36, 0.27],
    columnCount: 10,
    rowCount: 3,
    position: [0, 0.29, 0.6],
    material: BUTTON_FINISH,
  });
}

function buildCamelbackSofa(model: Model): void {
  const width = 1.95;
  const material = asPrimary(INDOOR_FINISHES.plum);
  addSofa(model, {
    width,
    seatCount: 1,
    armShape: 'rolled',
    armHeight: 0.68,
    hasBackCushions: false,
    material,
    pillowMaterial: FINISHES.blush,
  });
  const hump = spaceEvenly(17, 1, -1).map((ratio): Vec2 => [
    ratio * (width / 2 - 0.06),
    0.5 + 0.09 * Math.cos(ratio * Math.PI),
  ]);
  addFrontProfile(model, {
    outline: [[0.06 - width / 2, 0], [width / 2 - 0.06, 0], ...hump],
    depth: 0.18,
    bevel: 0.035,
    creaseAngle: 60,
    position: [0, 0.35, 0.4],
    material,
  });
}

function buildCurvedSofa(model: Model): void {
  const seatRadius = 1.5;
  const seatDepth = 0.8;
  const sweep = 72;
  const plinthHeight = 0.06;
  const material = asPrimary(FINISHES.cream);
  addCurvedBack(model, {
    radius: seatRadius,
    thickness: seatDepth - 0.2,
    height: 0.25,
    sweep: sweep - 6,
    material: FINISHES.walnut,
  });
  addCurvedBack(model, {
    radius: seatRadius,
    thickness: seatDepth,
    height: 0.38,
    sweep,
    position: [0, 0, plinthHeight],
    material,
  });
  addCurvedBack(model, {
    radius: seatRadius + 0.32,
    thickness: 0.26,
    height: 0.74,
    endHeight: 0.56,
    sweep,
    position: [0, 0, plinthHeight],
    material,
  });
  // Channels of the backrest
  for (const angle of getCellCenters(10, sweep))
    addRoundedBox(model, {
      size: [0.225, 0.2, 0.4 - 0.16 * ((2 * angle) / sweep) ** 2],
      position: [...getPolarPoint(seatRadius + 0.22, 90 + angle), 0.4],
      rotation: [0, 0, angle],
      radius: 0.08,
      material,
    });
  for (const { angle, finish } of [
    { angle: 24, finish: FINISHES.rust },
    { angle: -24, finish: INDOOR_FINISHES.olive },
  ]) {
    addThrowPillow(model, {
      position: [...getPolarPoint(seatRadius - 0.03, 90 + angle), 0.42],
      rotation: [-18, 0, angle],
      material: finish,
    });
  }
}

export const sofas: ModelFamily = {
  kind: 'sofa',
  category: 'living',
  traits: TRAITS.upholstery,
  name: { en: 'Sofa', es: 'Sofá' },
  keywords: ['couch', 'settee', 'tresillo'],
  snapsToWall: true,
  variants: [
    {
      id: 'sofa-three-seat',
      name: { en: '3-seat sofa', es: 'Sofá de 3 plazas' },
      price: 1100,
      build: (model) =>
        addSofa(model, {
          width: 2.3,
          seatCount: 3,
          material: asPrimary(INDOOR_FINISHES.denim),
          pillowMaterial: FINISHES.mustard,
        }),
    },
    {
      id: 'sofa-loveseat',
      name: { en: 'Loveseat', es: 'Sofá de 2 plazas' },
      price: 780,
      build: (model) =>
        addSofa(model, {
          width: 1.6,
          seatCount: 2,
          armShape: 'rolled',
          material: asPrimary(FINISHES.sage),
          pillowMaterial: FINISHES.cream,
        }),
    },
    {
      id: 'sofa-chesterfield',
      name: { en: 'Chesterfield sofa', es: 'Sofá chéster' },
      price: 2400,
      keywords: ['leather', 'piel', 'cuero'],
      build: buildChesterfield,
    },
    {
      id: 'sofa-wood-frame',
      name: { en: 'Wood-frame sofa', es: 'Sofá con armazón de madera' },
      price: 1350,
      build: (model) =>
        addWoodFrameSofa(model, {
          width: 1.95,
          seatCount: 3,
          material: asPrimary(FINISHES.mustard),
          frameMaterial: FINISHES.walnut,
        }),
    },
    {
      id: 'sofa-camelback',
      name: { en: 'Camelback sofa', es: 'Sofá clásico' },
      price: 1600,
      build: buildCamelbackSofa,
    },
    {
      id: 'sofa-curved',
      name: { en: 'Curved sofa', es: 'Sofá curvo' },
      price: 2200,
      snapsToWall: false,
      build: buildCurvedSofa,
    },
  ],
};
