import {
  addBox,
  addCylinder,
  addPrism,
  addTube,
  asPrimary,
  createArc,
  FINISHES,
  getCellCenters,
  mirrorX,
  repeatRadially,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addSeatShell } from '../parts/chairs';
import { createBentPath, createSidePath } from '../parts/outlines';
import { addPot, addRosette } from '../parts/plants';
import { addRoundPad, addThrowPillow } from '../parts/upholstery';

function buildBeamSeating(model: Model): void {
  const width = 2.1;
  const beamHeight = 0.37;
  addBox(model, {
    size: [width - 0.2, 0.07, 0.045],
    position: [0, 0, beamHeight],
    material: FINISHES.charcoal,
  });
  mirrorX(model, () =>
    addTube(model, {
      path: createBentPath(
        createSidePath(
          [
            [-0.26, 0.01],
            [0, beamHeight + 0.04],
            [0.26, 0.01],
          ],
          0.8,
        ),
        0.06,
      ),
      radius: 0.02,
      material: FINISHES.steel,
    }),
  );
  for (const x of getCellCenters(4, width))
    withTransform(model, { position: [x, 0, 0] }, () =>
      addSeatShell(model, {
        height: beamHeight + 0.045,
        backHeight: 0.38,
        material: asPrimary(FINISHES.blue),
      }),
    );
}

function buildRoundBanquette(model: Model): void {
  const material = asPrimary(FINISHES.teal);
  const seatCount = 6;
  const backTop = 0.85;
  // Plinth
  addCylinder(model, { radius: 0.76, height: 0.08, segments: 24, material: FINISHES.brass });
  // Base
  addCylinder(model, {
    radius: 0.82,
    height: 0.22,
    bevel: 0.02,
    segments: 28,
    position: [0, 0, 0.08],
    material,
  });
  const createSeatArc = (radius: number): Vec2[] =>
    createArc({ radius, startAngle: 0, endAngle: 360 / seatCount, segments: 4 });
  // Seat cushions
  repeatRadially(model, seatCount, () =>
    addPrism(model, {
      outline: [...createSeatArc(0.85), ...createSeatArc(0.3).reverse()],
      height: 0.15,
      bevel: 0.035,
      position: [0, 0, 0.3],
      material,
    }),
  );
  repeatRadially(model, 3, () =>
    addThrowPillow(model, { position: [0, -0.53, 0.44], rotation: [-18, 0, 0], material: FINISHES.mustard }),
  );
  // Back
  addRoundPad(model, { radius: 0.38, height: backTop, material });
  addPot(model, {
    shape: 'round',
    radius: 0.2,
    height: 0.12,
    position: [0, 0, backTop],
    material: FINISHES.brass,
  });
  addRosette(model, {
    shape: 'oval',
    count: 14,
    length: 0.5,
    width: 0.15,
    pitchRange: [45, 88],
    droop: 60,
    position: [0, 0, backTop + 0.12],
    material: FINISHES.foliage,
  });
}

export const waitingSeats: ModelFamily = {
  kind: 'waiting-seat',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Waiting seat', es: 'Asiento de espera' },
  keywords: ['lobby', 'reception', 'bench', 'vestíbulo', 'recepción'],
  variants: [
    {
      id: 'waiting-bench',
      name: { en: 'Waiting room bench', es: 'Bancada de espera' },
      price: 420,
      snapsToWall: true,
      build: buildBeamSeating,
    },
    {
      id: 'lobby-banquette',
      name: { en: 'Round lobby seat', es: 'Banco circular de vestíbulo' },
      price: 1700,
      build: buildRoundBanquette,
    },
  ],
};
