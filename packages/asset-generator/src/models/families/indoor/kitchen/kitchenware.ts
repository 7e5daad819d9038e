import {
  addBox,
  addCylinder,
  addLathe,
  addPrism,
  addRod,
  addSideProfile,
  addSphere,
  addTorus,
  addTube,
  asPrimary,
  createFinish,
  createRectangle,
  FINISHES,
  getCellCenters,
  liftOutline,
  mirrorX,
  mirrorY,
  repeatRadially,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addBowl, addCup } from '../parts/contents';
import { getCyclicFinish, INDOOR_FINISHES } from '../parts/indoorFinishes';
import { createFrontPath } from '../parts/outlines';
import { addFrontRing, addUprights } from '../parts/panels';

function buildFruitBowl(model: Model): void {
  const fruitRadius = 0.04;
  const fruitFinishes = [FINISHES.red, createFinish('#E98A23'), createFinish('#93B545')];
  addBowl(model, { radius: 0.15, height: 0.08, segments: 16, material: asPrimary(FINISHES.teak) });
  repeatRadially(model, 5, (index) =>
    addSphere(model, {
      radius: fruitRadius,
      segments: 10,
      position: [0.072, 0, 0.068],
      material: getCyclicFinish(fruitFinishes, index),
    }),
  );
  addSphere(model, {
    radius: fruitRadius,
    segments: 10,
    position: [0, 0, 0.112],
    material: fruitFinishes[2],
  });
  addRod(model, { start: [0, 0, 0.145], end: [0.006, 0, 0.168], radius: 0.003, material: FINISHES.walnut });
}

function buildKnifeBlock(model: Model): void {
  const outline: Vec2[] = [
    [-0.04, 0],
    [0.13, 0],
    [0.13, 0.04],
    [0.01, 0.23],
    [-0.09, 0.17],
    [-0.04, 0.08],
  ];
  addSideProfile(model, { outline, width: 0.11, bevel: 0.004, material: asPrimary(FINISHES.oak) });
  withTransform(model, { position: [0, -0.04, 0.198], rotation: [31, 0, 0] }, () => {
    for (const x of getCellCenters(3, 0.1)) {
      for (const { y, length } of [
        { y: 0.028, length: 0.11 },
        { y: -0.028, length: 0.08 },
      ]) {
        addBox(model, { size: [0.004, 0.03, 0.03], position: [x, y, 0], material: FINISHES.steel });
        addBox(model, {
          size: [0.016, 0.024, length],
          position: [x, y, 0.03],
          bevel: 0.005,
          material: FINISHES.black,
        });
      }
    }
  });
}

function buildDishRack(model: Model): void {
  const width = 0.42;
  const depth = 0.3;
  const rimHeight = 0.1;
  const plateRadius = 0.11;
  addBox(model, {
    size: [width + 0.02, depth + 0.02, 0.015],
    bevel: 0.005,
    material: asPrimary(FINISHES.charcoal),
  });
  addTube(model, {
    path: liftOutline(createRectangle({ size: [width, depth], radius: 0.02, segments: 2 }), rimHeight),
    closed: true,
    radius: 0.005,
    segments: 4,
    material: FINISHES.steel,
  });
  mirrorY(model, () =>
    addUprights(model, {
      count: 8,
      width: width - 0.04,
      height: rimHeight,
      radius: 0.003,
      position: [0, depth / 2, 0],
      material: FINISHES.steel,
    }),
  );
  spaceEvenly(5, -0.16, 0.04).forEach((x, index) =>
    addBowl(model, {
      radius: plateRadius,
      height: 0.02,
      segments: 14,
      position: [x, 0, plateRadius + 0.01],
      rotation: [0, 80, 0],
      material: index % 2 === 0 ? INDOOR_FINISHES.sky : FINISHES.ceramic,
    }),
  );
  mirrorY(model, () => addCup(model, { position: [0.13, 0.07, 0.015], material: FINISHES.mustard }));
}

function buildCasserole(model: Model): void {
  const radius = 0.125;
  const height = 0.12;
  const lidProfile: Vec2[] = [
    [radius + 0.004, 0],
    [radius + 0.004, 0.01],
    [0.7 * radius, 0.03],
    [0, 0.04],
  ];
  // Pot
  addCylinder(model, {
    radius: radius - 0.01,
    topRadius: radius,
    height,
    bevel: 0.008,
    segments: 20,
    material: asPrimary(FINISHES.rust),
  });
  // Lid and knob
  addLathe(model, {
    profile: lidProfile,
    segments: 20,
    position: [0, 0, height],
    material: asPrimary(FINISHES.rust),
  });
  addCylinder(model, {
    radius: 0.012,
    topRadius: 0.024,
    height: 0.025,
    segments: 10,
    position: [0, 0, height + 0.036],
    material: FINISHES.steel,
  });
  // Handles
  mirrorX(model, () =>
    addTorus(model, {
      radius: 0.035,
      tubeRadius: 0.008,
      segments: 10,
      position: [radius, 0, height - 0.025],
      material: asPrimary(FINISHES.rust),
    }),
  );
}

function buildStorageJars(model: Model): void {
  const radius = 0.055;
  getCellCenters(3, 0.38).forEach((x, index) => {
    const height = 0.2 - 0.04 * index;
    // Jar
    addCylinder(model, {
      radius,
      height,
      bevel: 0.006,
      position: [x, 0, 0],
      material: asPrimary(FINISHES.teal),
    });
    // Lid and knob
    addCylinder(model, {
      radius: radius + 0.002,
      height: 0.016,
      position: [x, 0, height],
      material: FINISHES.oak,
    });
    addSphere(model, {
      radius: 0.013,
      segments: 6,
      position: [x, 0, height + 0.025],
      material: FINISHES.oak,
    });
    // Label
    addLathe(model, {
      profile: [
        [radius + 0.002, 0],
        [radius + 0.002, 0.04],
      ],
      startAngle: -115,
      endAngle: -45,
      segments: 4,
      position: [x, 0, 0.4 * height],
      material: INDOOR_FINISHES.paper,
    });
  });
}

function buildTeaSet(model: Model): void {
  const trayHeight = 0.015;
  const potRadius = 0.075;
  // Tray
  addPrism(model, {
    outline: createRectangle({ size: [0.44, 0.28], radius: 0.05 }),
    height: trayHeight,
    bevel: 0.004,
    material: FINISHES.teak,
  });
  withTransform(model, { position: [-0.07, 0.03, trayHeight] }, () => {
    // Teapot and lid knob
    addSphere(model, {
      radius: potRadius,
      scale: [1, 1, 0.85],
      position: [0, 0, 0.06],
      material: asPrimary(INDOOR_FINISHES.denim),
    });
    addSphere(model, { radius: 0.013, segments: 6, position: [0, 0, 0.132], material: FINISHES.white });
    // Spout
    addTube(model, {
      path: createFrontPath([
        [0.06, 0.04],
        [0.1, 0.06],
        [0.115, 0.1],
        [0.135, 0.115],
      ]),
      radius: 0.017,
      endRadius: 0.008,
      material: asPrimary(INDOOR_FINISHES.denim),
    });
    // Handle
    addFrontRing(model, {
      radius: 0.036,
      tubeRadius: 0.007,
      segments: 12,
      position: [-0.085, 0, 0.068],
      material: asPrimary(INDOOR_FINISHES.denim),
    });
  });
  addCup(model, { position: [0.06, -0.07, trayHeight], material: FINISHES.white });
  addCup(model, { position: [0.14, 0.04, trayHeight], material: FINISHES.white });
}

export const kitchenware: ModelFamily = {
  kind: 'kitchenware',
  category: 'kitchen',
  traits: TRAITS.solidObject,
  name: { en: 'Kitchenware', es: 'Menaje' },
  keywords: ['accessories', 'utensilios'],
  mounting: { type: 'surface' },
  variants: [
    {
      id: 'fruit-bowl',
      name: { en: 'Fruit bowl', es: 'Frutero' },
      price: 30,
      build: buildFruitBowl,
    },
    {
      id: 'knife-block',
      name: { en: 'Knife block', es: 'Taco de cuchillos' },
      price: 80,
      build: buildKnifeBlock,
    },
    {
      id: 'dish-rack',
      name: { en: 'Dish rack', es: 'Escurreplatos' },
      price: 30,
      build: buildDishRack,
    },
    {
      id: 'casserole',
      name: { en: 'Casserole pot', es: 'Cazuela' },
      price: 90,
      keywords: ['pan', 'olla'],
      build: buildCasserole,
    },
    {
      id: 'storage-jars',
      name: { en: 'Storage jars', es: 'Botes de cocina' },
      price: 35,
      build: buildStorageJars,
    },
    {
      id: 'tea-set',
      name: { en: 'Tea set', es: 'Juego de té' },
      price: 60,
      keywords: ['teapot', 'cups', 'tetera', 'tazas'],
      build: buildTeaSet,
    },
  ],
};
