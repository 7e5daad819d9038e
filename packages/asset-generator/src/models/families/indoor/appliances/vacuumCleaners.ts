import {
  addBox,
  addCylinder,
  addRod,
  addRoundedBox,
  addTube,
  asPrimary,
  FINISHES,
  mirrorY,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec3,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addFrontDisc } from '../parts/panels';
import { addCurvedBack } from '../parts/upholstery';

function buildCanisterVacuum(model: Model): void {
  const hose: Vec3[] = [
    [-0.02, 0, 0.2],
    [-0.12, 0, 0.45],
    [-0.05, 0, 0.8],
    [-0.2, 0, 0.88],
    [-0.3, -0.02, 0.72],
  ];
  const nozzle: Vec3 = [-0.5, -0.1, 0.03];
  // Canister
  addRoundedBox(model, {
    size: [0.42, 0.27, 0.23],
    position: [0.14, 0, 0.02],
    radius: 0.1,
    segments: 3,
    material: asPrimary(FINISHES.red),
  });
  // Wheels
  mirrorY(model, () =>
    addFrontDisc(model, {
      radius: 0.09,
      depth: 0.035,
      bevel: 0.01,
      segments: 14,
      position: [0.23, -0.12, 0.09],
      material: FINISHES.charcoal,
    }),
  );
  // Hose
  addTube(model, { path: hose, radius: 0.02, subdivisions: 3, material: FINISHES.charcoal });
  // Wand
  addRod(model, { start: hose[4], end: nozzle, radius: 0.015, material: FINISHES.steel });
  // Nozzle
  addBox(model, {
    size: [0.11, 0.28, 0.04],
    position: [nozzle[0], nozzle[1], 0],
    rotation: [0, 0, 50],
    bevel: 0.012,
    material: FINISHES.charcoal,
  });
}

function buildRobotVacuum(model: Model): void {
  const radius = 0.17;
  const height = 0.08;
  // Body and bumper
  addCylinder(model, {
    radius,
    height,
    bevel: 0.01,
    segments: 28,
    creaseAngle: 30,
    material: asPrimary(FINISHES.white),
  });
  addCurvedBack(model, {
    radius,
    thickness: 0.014,
    height: 0.055,
    sweep: 170,
    position: [0, 0, 0.008],
    rotation: [0, 0, 180],
    material: FINISHES.charcoal,
  });
  // Sensor turret
  addCylinder(model, {
    radius: 0.042,
    height: 0.02,
    bevel: 0.004,
    position: [0, 0.04, height],
    material: FINISHES.charcoal,
  });
  // Button
  addCylinder(model, {
    radius: 0.016,
    height: 0.003,
    segments: 10,
    position: [0, -0.09, height],
    material: INDOOR_FINISHES.display,
  });
  // Charging dock
  addRoundedBox(model, {
    size: [0.2, 0.08, 0.15],
    position: [0, radius + 0.035, 0],
    radius: 0.02,
    material: FINISHES.charcoal,
  });
}

export const vacuumCleaners: ModelFamily = {
  kind: 'vacuum-cleaner',
  category: 'appliances',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Vacuum cleaner', es: 'Aspiradora' },
  keywords: ['hoover', 'cleaning', 'limpieza'],
  variants: [
    {
      id: 'vacuum-cleaner',
      name: { en: 'Vacuum cleaner', es: 'Aspiradora' },
      price: 170,
      build: buildCanisterVacuum,
    },
    {
      id: 'robot-vacuum',
      name: { en: 'Robot vacuum', es: 'Robot aspirador' },
      price: 320,
      snapsToWall: true,
      build: buildRobotVacuum,
    },
  ],
};
