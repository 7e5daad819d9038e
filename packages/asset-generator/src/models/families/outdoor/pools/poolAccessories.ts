import {
  addBox,
  addCylinder,
  addRoundedBox,
  addSideProfile,
  addTube,
  asPrimary,
  createArc,
  createFinish,
  FINISHES,
  liftOutline,
  mirrorX,
  mirrorY,
  repeatRadially,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addLadder, addSlats } from '../../construction/carpentry';

function buildDivingBoard(model: Model): void {
  const boardHeight = 0.55;
  addSideProfile(model, {
    outline: [
      [0.2, 0],
      [1.1, 0],
      [1.05, boardHeight],
      [-0.05, boardHeight],
    ],
    width: 0.42,
    bevel: 0.03,
    material: FINISHES.white,
  });
  addRoundedBox(model, {
    size: [0.5, 2.5, 0.06],
    position: [0, -0.1, boardHeight],
    radius: 0.028,
    material: createFinish('#58B4D8', 'primary'),
  });
  addBox(model, { size: [0.5, 0.3, 0.28], position: [0, 1.24, 0], bevel: 0.03, material: FINISHES.white });
  mirrorX(model, () =>
    addTube(model, {
      path: [
        [0.32, 1.35, 0],
        [0.32, 1.25, 1.1],
        [0.32, 1.05, 1.3],
        [0.32, 0.35, 1.3],
        [0.32, 0.2, 1.1],
        [0.32, 0.2, 0],
      ],
      radius: 0.022,
      material: FINISHES.steel,
    }),
  );
}

function buildOutdoorShower(model: Model): void {
  const size = 0.9;
  const timber = asPrimary(FINISHES.teak);
  const pipeY = size / 2 - 0.07;
  addSlats(model, { size: [size, size, 0.06], count: 8, material: timber });
  addSlats(model, {
    size: [2.1, size, 0.04],
    position: [0, size / 2, 1.05],
    rotation: [90, 90, 0],
    count: 7,
    material: timber,
  });
  addTube(model, {
    path: [
      [0, pipeY, 0.05],
      [0, pipeY, 2.15],
      [0, pipeY - 0.12, 2.28],
      [0, -0.05, 2.28],
      [0, -0.1, 2.18],
    ],
    radius: 0.022,
    material: FINISHES.chrome,
  });
  addCylinder(model, {
    radius: 0.15,
    topRadius: 0.04,
    height: 0.06,
    position: [0, -0.1, 2.13],
    material: FINISHES.chrome,
  });
  addCylinder(model, {
    radius: 0.06,
    height: 0.08,
    position: [0, pipeY, 1.1],
    rotation: [90, 0, 0],
    segments: 10,
    material: FINISHES.chrome,
  });
}

function buildLifeguardChair(model: Model): void {
  const seatHeight = 1.6;
  const frame = asPrimary(FINISHES.white);
  mirrorY(model, () =>
    addLadder(model, { height: seatHeight, run: 0.35, width: 0.62, position: [0, -0.6, 0], material: frame }),
  );
  addSlats(model, {
    size: [0.7, 0.56, 0.04],
    position: [0, 0, seatHeight],
    count: 4,
    coverage: 0.95,
    material: FINISHES.red,
  });
  addBox(model, {
    size: [0.66, 0.04, 0.55],
    position: [0, 0.26, seatHeight],
    rotation: [-8, 0, 0],
    bevel: 0.015,
    material: FINISHES.red,
  });
  mirrorX(model, () =>
    addTube(model, {
      path: [
        [0.33, -0.24, seatHeight],
        [0.33, -0.24, seatHeight + 0.26],
        [0.33, 0.3, seatHeight + 0.26],
      ],
      radius: 0.022,
      material: frame,
    }),
  );
  withTransform(model, { position: [0.38, 0, 1.15], rotation: [0, 90, 0] }, () =>
    repeatRadially(model, 8, (index) =>
      addTube(model, {
        path: liftOutline(createArc({ radius: 0.27, startAngle: 0, endAngle: 48, segments: 2 }), 0),
        radius: 0.06,
        material: index % 2 === 0 ? FINISHES.red : FINISHES.white,
      }),
    ),
  );
}

export const poolAccessories: ModelFamily = {
  kind: 'pool-accessory',
  category: 'pools',
  traits: TRAITS.solidObject,
  name: { en: 'Pool accessories', es: 'Accesorios de piscina' },
  keywords: ['swimming pool', 'piscina'],
  variants: [
    {
      id: 'diving-board',
      name: { en: 'Diving board', es: 'Trampolín' },
      price: 1100,
      build: buildDivingBoard,
    },
    {
      id: 'outdoor-shower',
      name: { en: 'Outdoor shower', es: 'Ducha de exterior' },
      price: 480,
      build: buildOutdoorShower,
    },
    {
      id: 'lifeguard-chair',
      name: { en: 'Lifeguard chair', es: 'Silla de socorrista' },
      price: 950,
      build: buildLifeguardChair,
    },
  ],
};
