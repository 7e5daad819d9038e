import {
  addBox,
  addLathe,
  addPrism,
  addSphere,
  asPrimary,
  createArc,
  createRectangle,
  FINISHES,
  getCellCenters,
  getPolarPoint,
  mirrorX,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addDecal, addFrontDisc } from '../parts/panels';
import { addPot, addRosette } from '../parts/plants';
import { addTableTop } from '../parts/tables';
import { addMonitor } from './computers';

const COUNTER_HEIGHT = 1.1;
const DESK_HEIGHT = 0.74;

/** Adds a service bell and a potted plant on either side of `position`. */
function addCounterAccessories(model: Model, position: Vec3): void {
  const potHeight = 0.12;
  withTransform(model, { position }, () => {
    addLathe(model, {
      profile: createArc({ radius: 0.055, startAngle: 0, endAngle: 90, segments: 3 }),
      segments: 10,
      position: [0.45, 0, 0],
      material: FINISHES.brass,
    });
    addSphere(model, { radius: 0.012, segments: 6, position: [0.45, 0, 0.064], material: FINISHES.brass });
    addPot(model, {
      shape: 'straight',
      radius: 0.08,
      height: potHeight,
      position: [-0.55, 0, 0],
      material: INDOOR_FINISHES.clay,
    });
    addRosette(model, {
      shape: 'oval',
      count: 12,
      length: 0.32,
      width: 0.1,
      pitchRange: [45, 88],
      droop: 55,
      position: [-0.55, 0, potHeight],
      material: FINISHES.foliage,
    });
  });
}

function buildStraightReception(model: Model): void {
  const counterWidth = 1.6;
  const counterX = -0.35;
  const width = 2.3;
  // Low desk panels
  addBox(model, {
    size: [width, 0.05, DESK_HEIGHT - 0.03],
    position: [0, -0.33, 0],
    material: FINISHES.white,
  });
  mirrorX(model, () =>
    addBox(model, {
      size: [0.04, 0.66, DESK_HEIGHT - 0.03],
      position: [width / 2 - 0.02, 0.025, 0],
      material: FINISHES.white,
    }),
  );
  addTableTop(model, {
    outline: createRectangle({ size: [width + 0.02, 0.74] }),
    height: DESK_HEIGHT,
    material: FINISHES.white,
  });
  // Slatted counter
  addBox(model, {
    size: [counterWidth, 0.12, COUNTER_HEIGHT - 0.04],
    position: [counterX, -0.36, 0],
    material: FINISHES.charcoal,
  });
  for (const x of getCellCenters(20, counterWidth))
    addBox(model, {
      size: [0.055, 0.025, COUNTER_HEIGHT - 0.1],
      position: [counterX + x, -0.43, 0.06],
      material: asPrimary(FINISHES.oak),
    });
  // Counter top
  addBox(model, {
    size: [counterWidth + 0.06, 0.32, 0.04],
    position: [counterX, -0.33, COUNTER_HEIGHT - 0.04],
    bevel: 0.008,
    material: FINISHES.marble,
  });
  addMonitor(model, { position: [0.1, 0, DESK_HEIGHT], rotation: [0, 0, 180], material: FINISHES.charcoal });
  addCounterAccessories(model, [counterX, -0.33, COUNTER_HEIGHT]);
}

function addInformationSign(model: Model, position: Vec3): void {
  const depth = 0.02;
  withTransform(model, { position }, () => {
    addFrontDisc(model, {
      radius: 0.19,
      depth: 2 * depth,
      position: [0, depth, 0],
      material: FINISHES.brass,
    });
    addDecal(model, { size: [0.05, 0.16], position: [0, -depth, -0.04], material: FINISHES.white });
    addDecal(model, {
      size: [0.06, 0.06],
      radius: 0.028,
      position: [0, -depth, 0.095],
      material: FINISHES.white,
    });
  });
}

function buildCurvedReception(model: Model): void {
  const radius = 1.5;
  const createBand = (outerRadius: number, innerRadius: number): Vec2[] => [
    ...createArc({ radius: outerRadius, startAngle: -140, endAngle: -40, segments: 14 }),
    ...createArc({ radius: innerRadius, startAngle: -40, endAngle: -140, segments: 14 }),
  ];
  // Plinth
  addPrism(model, {
    outline: createBand(radius - 0.03, radius - 0.1),
    height: 0.1,
    material: FINISHES.brass,
  });
  // Front
  addPrism(model, {
    outline: createBand(radius, radius - 0.1),
    height: COUNTER_HEIGHT - 0.14,
    position: [0, 0, 0.1],
    material: asPrimary(FINISHES.navy),
  });
  // Trim bands
  for (const z of [0.72, 0.8])
    addPrism(model, {
      outline: createBand(radius + 0.008, radius - 0.01),
      height: 0.02,
      position: [0, 0, z],
      material: FINISHES.brass,
    });
  // Counter top
  addPrism(model, {
    outline: createBand(radius + 0.06, radius - 0.26),
    height: 0.04,
    bevel: 0.008,
    position: [0, 0, COUNTER_HEIGHT - 0.04],
    material: FINISHES.marble,
  });
  addTableTop(model, {
    outline: createBand(radius - 0.1, radius - 0.72),
    height: DESK_HEIGHT,
    material: FINISHES.oak,
  });
  // End panels
  mirrorX(model, () =>
    addBox(model, {
      size: [0.62, 0.04, DESK_HEIGHT - 0.03],
      position: [...getPolarPoint(radius - 0.41, -41.5), 0],
      rotation: [0, 0, -41.5],
      material: asPrimary(FINISHES.navy),
    }),
  );
  addCounterAccessories(model, [0, 0.19 - radius, COUNTER_HEIGHT]);
  addInformationSign(model, [0, -radius, 0.42]);
  addMonitor(model, {
    position: [0, 0.42 - radius, DESK_HEIGHT],
    rotation: [0, 0, 180],
    material: FINISHES.charcoal,
  });
}

export const receptionDesks: ModelFamily = {
  kind: 'reception-desk',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Reception desk', es: 'Mostrador de recepción' },
  keywords: ['front desk', 'lobby', 'hotel', 'vestíbulo'],
  variants: [
    {
      id: 'reception-desk',
      name: { en: 'Reception desk', es: 'Mostrador de recepción' },
      price: 1900,
      build: buildStraightReception,
    },
    {
      id: 'reception-desk-curved',
      name: { en: 'Curved reception desk', es: 'Mostrador de recepción curvo' },
      price: 2800,
      build: buildCurvedReception,
    },
  ],
};
