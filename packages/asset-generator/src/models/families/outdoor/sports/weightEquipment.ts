import {
  addBox,
  addCylinder,
  addRod,
  addRoundedBox,
  addTorus,
  addTube,
  asPrimary,
  FINISHES,
  getCellCenters,
  mirrorX,
  mirrorY,
  repeatRadially,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Transform, type Vec3 } from '../../../kit';
import { addCornerPosts, addSlats } from '../../construction/carpentry';

const FRAME = asPrimary(FINISHES.gray);

/** Adds a barbell or dumbbell along x, centered on `position`. */
function addWeightBar(model: Model, options: Transform & { length: number; plateRadii: number[] }): void {
  const { length, plateRadii } = options;
  const plateThickness = 0.06;
  withTransform(model, options, () => {
    addRod(model, {
      start: [-length / 2, 0, 0],
      end: [length / 2, 0, 0],
      radius: 0.016,
      material: FINISHES.chrome,
    });
    mirrorX(model, () =>
      plateRadii.forEach((radius, index) =>
        addCylinder(model, {
          radius,
          height: plateThickness,
          position: [length * 0.32 + index * plateThickness, 0, 0],
          rotation: [0, 90, 0],
          segments: radius > 0.1 ? 14 : 8,
          material: index === 0 ? FINISHES.black : FINISHES.red,
        }),
      ),
    );
  });
}

function addBarbell(model: Model, position: Vec3): void {
  addWeightBar(model, { length: 2, plateRadii: [0.22, 0.17], position });
}

function buildBenchPress(model: Model): void {
  const rackY = 0.45;
  addRoundedBox(model, {
    size: [0.3, 1.25, 0.08],
    position: [0, -0.08, 0.38],
    radius: 0.03,
    material: FINISHES.black,
  });
  addBox(model, { size: [0.06, 0.06, 0.38], position: [0, -0.58, 0], material: FRAME });
  addBox(model, { size: [0.45, 0.07, 0.05], position: [0, -0.58, 0], material: FRAME });
  addBox(model, { size: [1.1, 0.05, 0.06], position: [0, rackY, 0.32], material: FRAME });
  mirrorX(model, () => {
    addBox(model, { size: [0.06, 0.06, 1.2], position: [0.55, rackY, 0], material: FRAME });
    addBox(model, { size: [0.07, 0.6, 0.05], position: [0.55, rackY, 0], material: FRAME });
  });
  addBarbell(model, [0, rackY - 0.04, 1.08]);
}

function buildPowerRack(model: Model): void {
  const size = 1.12;
  const height = 2.2;
  addCornerPosts(model, {
    size: [size, size, height],
    thickness: 0.07,
    material: asPrimary(FINISHES.charcoal),
  });
  mirrorX(model, () => {
    for (const z of [0, 0.75, height - 0.08])
      addBox(model, { size: [0.05, size + 0.2, 0.06], position: [size / 2, 0, z], material: FINISHES.red });
  });
  mirrorY(model, () =>
    addRod(model, {
      start: [-size / 2, size / 2, height - 0.06],
      end: [size / 2, size / 2, height - 0.06],
      radius: 0.02,
      material: FINISHES.chrome,
    }),
  );
  addBarbell(model, [0, -size / 2 - 0.045, 1.4]);
}

function buildDumbbellRack(model: Model): void {
  const width = 1.2;
  const shelves = [
    { y: -0.14, z: 0.32, minRadius: 0.07 },
    { y: 0.1, z: 0.68, minRadius: 0.048 },
  ];
  mirrorX(model, () =>
    addTube(model, {
      path: [
        [width / 2, -0.32, 0.03],
        [width / 2, 0.1, 0.74],
        [width / 2, 0.3, 0.03],
      ],
      radius: 0.03,
      closed: true,
      material: FRAME,
    }),
  );
  for (const { y, z, minRadius } of shelves) {
    addSlats(model, {
      size: [width, 0.4, 0.03],
      position: [0, y, z],
      count: 2,
      coverage: 0.4,
      material: FRAME,
    });
    getCellCenters(5, width - 0.1).forEach((x, index) => {
      const radius = minRadius + index * 0.005;
      addWeightBar(model, {
        length: 0.24,
        plateRadii: [radius],
        position: [x, y, z + 0.025 + radius],
        rotation: [0, 0, 90],
      });
    });
  }
}

function buildPunchingBag(model: Model): void {
  const bagTop = 1.75;
  addTube(model, {
    path: [
      [0, 0.6, 0.04],
      [0, 0.6, 1.9],
      [0, 0.35, 2.2],
      [0, -0.05, 2.2],
    ],
    radius: 0.04,
    material: FRAME,
  });
  mirrorX(model, () =>
    addTube(model, {
      path: [
        [0, 0.6, 0.9],
        [0.3, 0.25, 0.04],
        [0.6, -0.35, 0.04],
        [0, 0.6, 0.04],
      ],
      radius: 0.03,
      material: FRAME,
    }),
  );
  addCylinder(model, {
    radius: 0.18,
    height: 1.05,
    position: [0, 0, bagTop - 1.05],
    bevel: 0.05,
    material: FINISHES.red,
  });
  addCylinder(model, { radius: 0.187, height: 0.2, position: [0, 0, 1.15], material: FINISHES.black });
  repeatRadially(model, 3, () =>
    addRod(model, {
      start: [0.13, 0, bagTop],
      end: [0, 0, 2.2],
      radius: 0.008,
      segments: 3,
      material: FINISHES.charcoal,
    }),
  );
}

function buildPullUpBars(model: Model): void {
  const bayWidth = 1.2;
  const barHeights = [2.35, 1.9, 1.4];
  [barHeights[0], ...barHeights].forEach((height, index) => {
    addCylinder(model, {
      radius: 0.055,
      height: height + 0.12,
      position: [index * bayWidth, 0, 0],
      bevel: 0.02,
      segments: 10,
      material: asPrimary(FINISHES.teal),
    });
    addCylinder(model, {
      radius: 0.14,
      height: 0.03,
      position: [index * bayWidth, 0, 0],
      segments: 10,
      material: FINISHES.charcoal,
    });
  });
  barHeights.forEach((z, index) =>
    addRod(model, {
      start: [index * bayWidth, 0, z],
      end: [(index + 1) * bayWidth, 0, z],
      radius: 0.02,
      material: FINISHES.steel,
    }),
  );
  for (const x of [0.35, 0.85]) {
    addBox(model, {
      size: [0.03, 0.01, 0.6],
      position: [x, 0, barHeights[0] - 0.6],
      material: FINISHES.black,
    });
    addTorus(model, {
      radius: 0.1,
      tubeRadius: 0.016,
      position: [x, 0, barHeights[0] - 0.69],
      rotation: [90, 0, 0],
      segments: 12,
      tubeSegments: 4,
      material: FINISHES.oak,
    });
  }
}

export const weightEquipment: ModelFamily = {
  kind: 'weight-equipment',
  category: 'sports',
  traits: TRAITS.solidObject,
  name: { en: 'Strength equipment', es: 'Musculación' },
  keywords: ['gym', 'fitness', 'weights', 'gimnasio', 'pesas'],
  variants: [
    {
      id: 'bench-press',
      name: { en: 'Bench press', es: 'Banco de pesas' },
      price: 520,
      build: buildBenchPress,
    },
    {
      id: 'power-rack',
      name: { en: 'Power rack', es: 'Jaula de potencia' },
      price: 980,
      build: buildPowerRack,
    },
    {
      id: 'dumbbell-rack',
      name: { en: 'Dumbbell rack', es: 'Soporte de mancuernas' },
      price: 640,
      build: buildDumbbellRack,
    },
    {
      id: 'punching-bag',
      name: { en: 'Punching bag', es: 'Saco de boxeo' },
      price: 260,
      build: buildPunchingBag,
    },
    {
      id: 'pull-up-bars',
      name: { en: 'Pull-up bars', es: 'Barras de dominadas' },
      price: 890,
      build: buildPullUpBars,
    },
  ],
};
