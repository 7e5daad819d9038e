import {
  addBeam,
  addBox,
  addCylinder,
  addRod,
  addRoundedBox,
  addSphere,
  addTube,
  asPrimary,
  createFinish,
  FINISHES,
  mirrorX,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec3 } from '../../../kit';

const FRAME = asPrimary(FINISHES.gray);

function addConsole(model: Model, width: number, position: Vec3): void {
  withTransform(model, { position, rotation: [-30, 0, 0] }, () => {
    addBox(model, { size: [width, 0.06, width * 0.55], bevel: 0.02, material: FINISHES.black });
    addBox(model, {
      size: [width * 0.7, 0.02, width * 0.35],
      position: [0, -0.028, width * 0.12],
      material: createFinish('#4C9BD6', 'gloss'),
    });
  });
}

function addStabilizers(model: Model, positions: number[]): void {
  for (const y of positions)
    addBox(model, { size: [0.55, 0.08, 0.06], position: [0, y, 0], bevel: 0.02, material: FINISHES.black });
}

function addFlywheel(model: Model, radius: number, position: Vec3): void {
  withTransform(model, { position, rotation: [0, 90, 0] }, () => {
    addCylinder(model, {
      radius,
      height: 0.1,
      position: [0, 0, -0.05],
      bevel: 0.02,
      material: FINISHES.black,
    });
    addCylinder(model, {
      radius: radius * 0.6,
      height: 0.13,
      position: [0, 0, -0.065],
      material: FINISHES.red,
    });
  });
}

function buildTreadmill(model: Model): void {
  addRoundedBox(model, { size: [0.8, 1.8, 0.16], radius: 0.05, material: FRAME });
  addBox(model, { size: [0.54, 1.45, 0.02], position: [0, -0.14, 0.155], material: FINISHES.black });
  addRoundedBox(model, {
    size: [0.76, 0.36, 0.18],
    position: [0, 0.72, 0.09],
    radius: 0.07,
    material: FINISHES.charcoal,
  });
  mirrorX(model, () => {
    addBeam(model, {
      start: [0.38, 0.72, 0.1],
      end: [0.35, 0.56, 1.15],
      width: 0.05,
      height: 0.09,
      material: FRAME,
    });
    addRod(model, {
      start: [0.35, 0.58, 1.06],
      end: [0.37, 0.05, 1],
      radius: 0.025,
      material: FINISHES.black,
    });
  });
  addConsole(model, 0.72, [0, 0.54, 1.08]);
}

function buildExerciseBike(model: Model): void {
  const post = { width: 0.06, height: 0.08, material: FRAME };
  addStabilizers(model, [-0.48, 0.48]);
  addBeam(model, { ...post, start: [0, -0.48, 0.07], end: [0, 0.48, 0.07] });
  addBeam(model, { ...post, start: [0, -0.08, 0.08], end: [0, -0.33, 0.92] });
  addBeam(model, { ...post, start: [0, 0.4, 0.08], end: [0, 0.24, 1.06] });
  addBeam(model, { ...post, start: [0, -0.16, 0.35], end: [0, 0.29, 0.72] });
  addFlywheel(model, 0.24, [0, 0.3, 0.36]);
  addFlywheel(model, 0.11, [0, -0.15, 0.33]);
  addSphere(model, {
    radius: 0.15,
    position: [0, -0.33, 0.95],
    scale: [0.75, 1, 0.28],
    material: FINISHES.black,
  });
  for (const side of [-1, 1])
    addBox(model, {
      size: [0.13, 0.1, 0.03],
      position: [side * 0.12, -0.15, 0.32 + side * 0.06],
      material: FINISHES.black,
    });
  mirrorX(model, () =>
    addTube(model, {
      path: [
        [0, 0.24, 1.05],
        [0.22, 0.22, 1.05],
        [0.22, 0.42, 1.08],
        [0.18, 0.5, 1.2],
      ],
      radius: 0.018,
      material: FINISHES.black,
    }),
  );
  addConsole(model, 0.26, [0, 0.27, 1.05]);
}

function buildRowingMachine(model: Model): void {
  const railHeight = 0.34;
  addStabilizers(model, [-1.1, 0.75]);
  addBox(model, { size: [0.1, 1.8, 0.07], position: [0, -0.25, railHeight], bevel: 0.015, material: FRAME });
  for (const y of [-1.1, 0.75])
    addBeam(model, {
      start: [0, y, 0.04],
      end: [0, y * 0.9, railHeight + 0.02],
      width: 0.08,
      material: FRAME,
    });
  addFlywheel(model, 0.27, [0, 0.85, 0.5]);
  addRoundedBox(model, {
    size: [0.32, 0.28, 0.07],
    position: [0, -0.45, railHeight + 0.07],
    radius: 0.03,
    material: FINISHES.black,
  });
  mirrorX(model, () =>
    addBox(model, {
      size: [0.13, 0.32, 0.03],
      position: [0.115, 0.25, railHeight],
      rotation: [45, 0, 0],
      material: FINISHES.charcoal,
    }),
  );
  addRod(model, { start: [0, 0.75, 0.6], end: [0, 0.4, 0.95], radius: 0.02, material: FRAME });
  addRod(model, {
    start: [-0.24, 0.56, 0.76],
    end: [0.24, 0.56, 0.76],
    radius: 0.018,
    material: FINISHES.black,
  });
  addConsole(model, 0.24, [0, 0.38, 0.92]);
}

function buildCrossTrainer(model: Model): void {
  addStabilizers(model, [-0.7, 0.65]);
  addTube(model, {
    path: [
      [0, -0.7, 0.07],
      [0, 0.55, 0.07],
      [0, 0.62, 0.2],
      [0, 0.45, 1.4],
    ],
    radius: 0.045,
    material: FRAME,
  });
  addFlywheel(model, 0.29, [0, -0.48, 0.36]);
  addRod(model, { start: [-0.26, 0.5, 1.05], end: [0.26, 0.5, 1.05], radius: 0.025, material: FRAME });
  for (const side of [-1, 1]) {
    const linkage: Vec3[] = [
      [side * 0.08, -0.48, 0.36 + side * 0.1],
      [side * 0.2, 0.45 + side * 0.15, 0.26],
      [side * 0.26, 0.5, 1.05],
      [side * 0.28, 0.32 - side * 0.12, 1.65],
    ];
    addTube(model, { path: linkage, radius: 0.022, material: FINISHES.charcoal });
    addBox(model, {
      size: [0.16, 0.36, 0.05],
      position: [side * 0.16, 0.03, 0.31 + side * 0.05],
      bevel: 0.02,
      material: FINISHES.black,
    });
  }
  addConsole(model, 0.3, [0, 0.42, 1.36]);
}

export const cardioMachines: ModelFamily = {
  kind: 'cardio-machine',
  category: 'sports',
  traits: TRAITS.solidObject,
  name: { en: 'Cardio machines', es: 'Máquinas de cardio' },
  keywords: ['gym', 'fitness', 'exercise', 'gimnasio', 'ejercicio'],
  variants: [
    { id: 'treadmill', name: { en: 'Treadmill', es: 'Cinta de correr' }, price: 1100, build: buildTreadmill },
    {
      id: 'exercise-bike',
      name: { en: 'Exercise bike', es: 'Bicicleta estática' },
      price: 620,
      build: buildExerciseBike,
    },
    {
      id: 'rowing-machine',
      name: { en: 'Rowing machine', es: 'Máquina de remo' },
      price: 950,
      build: buildRowingMachine,
    },
    {
      id: 'cross-trainer',
      name: { en: 'Elliptical trainer', es: 'Bicicleta elíptica' },
      price: 880,
      build: buildCrossTrainer,
    },
  ],
};
