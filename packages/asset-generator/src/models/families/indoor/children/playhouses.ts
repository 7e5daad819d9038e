import {
  addBeam,
  addBox,
  addCylinder,
  addFrontProfile,
  addPolygon,
  addRod,
  asPrimary,
  createCircle,
  FINISHES,
  getPolarPoint,
  mirrorX,
  repeatRadially,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec3,
} from '../../../kit';
import { addCabinet } from '../parts/cabinet';
import { addCup, addOpenCylinder } from '../parts/contents';
import { addOvenDoor } from '../parts/cooking';
import { INDOOR_FINISHES, TOY_FINISHES } from '../parts/indoorFinishes';
import { addDecal, addFrame, addKnobRow, createArchedOutline } from '../parts/panels';
import { addLeverFaucet } from '../parts/plumbing';
import { addRoundPad, addThrowPillow } from '../parts/upholstery';

function buildTeepee(model: Model): void {
  const radius = 0.72;
  const apexHeight = 1.4;
  const sideCount = 5;
  const apex: Vec3 = [0, 0, apexHeight];
  const [left, right] = [-1, 1].map((side): Vec3 => [
    ...getPolarPoint(radius, -90 + (side * 180) / sideCount),
    0.02,
  ]);
  const doorTop: Vec3 = [0, 0.35 * left[1], 0.65 * apexHeight];
  repeatRadially(model, sideCount, (index) => {
    // Pole
    addRod(model, {
      start: [left[0], left[1], 0],
      end: [-0.18 * left[0], -0.18 * left[1], 1.18 * apexHeight],
      radius: 0.014,
      material: FINISHES.oak,
    });
    // Cloth side
    if (index > 0) addPolygon(model, { points: [left, right, apex], material: asPrimary(FINISHES.cream) });
  });
  mirrorX(model, () => {
    // Door opening and its folded flap
    addPolygon(model, { points: [right, apex, doorTop], material: asPrimary(FINISHES.cream) });
    addPolygon(model, { points: [right, doorTop, [0.24, right[1] + 0.05, 0.3]], material: FINISHES.teal });
  });
  // Floor mat
  addRoundPad(model, { radius: 0.55, height: 0.04, material: INDOOR_FINISHES.mint });
  addThrowPillow(model, { position: [-0.05, -0.1, 0.04], material: FINISHES.mustard });
}

function buildPlayKitchen(model: Model): void {
  const width = 0.8;
  const depth = 0.34;
  const counterHeight = 0.55;
  const height = 1.02;
  const material = asPrimary(FINISHES.blush);
  addCabinet(model, {
    size: [width, depth, counterHeight],
    columns: [['door'], ['open']],
    material,
    front: { handle: { shape: 'knob', material: FINISHES.oak } },
    legs: { shape: 'tapered', height: 0.06, material: FINISHES.oak },
    top: { material: FINISHES.pine, thickness: 0.02, overhang: 0.01 },
  });
  addOvenDoor(model, {
    size: [0.37, 0.36],
    position: [0.19, -depth / 2, 0.08],
    material: FINISHES.white,
    handleMaterial: FINISHES.oak,
  });
  // Oven control panel
  addBox(model, { size: [0.37, 0.03, 0.08], position: [0.19, -depth / 2, 0.445], material: FINISHES.white });
  addKnobRow(model, {
    count: 3,
    width: 0.3,
    position: [0.19, -depth / 2 - 0.015, 0.485],
    material: FINISHES.red,
  });
  // Burners
  for (const x of [0.1, 0.28])
    addCylinder(model, {
      radius: 0.07,
      height: 0.008,
      position: [x, -0.02, counterHeight],
      material: FINISHES.charcoal,
    });
  addOpenCylinder(model, {
    radius: 0.1,
    height: 0.025,
    position: [-0.2, -0.04, counterHeight],
    material: FINISHES.steel,
  });
  addLeverFaucet(model, { position: [-0.2, 0.1, counterHeight], material: FINISHES.steel });
  // Back panel
  addFrontProfile(model, {
    outline: createArchedOutline({ width, height: height - counterHeight, rise: 0.14 }),
    depth: 0.018,
    position: [0, depth / 2 - 0.01, counterHeight],
    material: INDOOR_FINISHES.mint,
  });
  // Shelf
  addBox(model, {
    size: [width - 0.1, 0.1, 0.016],
    position: [0, depth / 2 - 0.065, 0.8],
    material: FINISHES.pine,
  });
  spaceEvenly(3, -0.2, 0.2).forEach((x, index) =>
    addCup(model, { position: [x, depth / 2 - 0.07, 0.816], material: TOY_FINISHES[index] }),
  );
}

function buildDollhouse(model: Model): void {
  const width = 0.66;
  const depth = 0.28;
  const wallHeight = 0.54;
  const gableHeight = 0.26;
  addCabinet(model, {
    size: [width, depth, wallHeight],
    columns: [
      ['open', 'open'],
      ['open', 'open'],
    ],
    material: asPrimary(FINISHES.cream),
  });
  // Gable
  addFrontProfile(model, {
    outline: [
      [-width / 2, 0],
      [width / 2, 0],
      [0, gableHeight],
    ],
    depth,
    position: [0, 0, wallHeight],
    material: asPrimary(FINISHES.cream),
  });
  // Attic window
  addFrame(model, {
    outline: createCircle({ radius: 0.055, segments: 12 }),
    border: 0.012,
    depth: 0.014,
    position: [0, -depth / 2 - 0.003, wallHeight + 0.1],
    material: FINISHES.white,
    panelMaterial: INDOOR_FINISHES.sky,
  });
  // Chimney
  addBox(model, {
    size: [0.07, 0.07, 0.18],
    position: [0.19, 0, wallHeight + 0.1],
    material: FINISHES.brick,
  });
  // Roof
  mirrorX(model, () =>
    addBeam(model, {
      start: [width / 2 + 0.04, 0, wallHeight - 0.02],
      end: [0, 0, wallHeight + gableHeight + 0.01],
      width: depth + 0.05,
      height: 0.022,
      material: FINISHES.rust,
    }),
  );
  [0.02, wallHeight / 2].forEach((z, floorIndex) =>
    [-0.16, 0.16].forEach((x, roomIndex) => {
      const material = TOY_FINISHES[2 * floorIndex + roomIndex];
      // Window
      addDecal(model, {
        size: [0.1, 0.1],
        position: [x, depth / 2 - 0.012, z + 0.14],
        material: INDOOR_FINISHES.sky,
      });
      // Sofa
      addBox(model, { size: [0.17, 0.09, 0.045], position: [x, -0.07, z], bevel: 0.01, material });
      addBox(model, { size: [0.17, 0.025, 0.095], position: [x, -0.02, z], bevel: 0.01, material });
    }),
  );
}

export const playhouses: ModelFamily = {
  kind: 'pretend-play',
  category: 'children',
  traits: TRAITS.solidObject,
  name: { en: 'Pretend play', es: 'Juego simbólico' },
  keywords: ['toy', 'kids', 'juguete', 'niños'],
  variants: [
    {
      id: 'play-tent',
      name: { en: 'Play tent', es: 'Tipi infantil' },
      price: 75,
      keywords: ['teepee', 'tienda'],
      build: buildTeepee,
    },
    {
      id: 'play-kitchen',
      name: { en: 'Play kitchen', es: 'Cocinita' },
      price: 120,
      snapsToWall: true,
      build: buildPlayKitchen,
    },
    {
      id: 'dollhouse',
      name: { en: 'Dollhouse', es: 'Casa de muñecas' },
      price: 90,
      mounting: { type: 'surface' },
      build: buildDollhouse,
    },
  ],
};
