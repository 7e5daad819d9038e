import {
  addBox,
  addCylinder,
  addTube,
  asPrimary,
  createFinish,
  createRectangle,
  createSymmetricOutline,
  FINISHES,
  getCellCenters,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addRailing } from '../../construction/railings';
import { addGableRoof } from '../../construction/roofing';
import { addPlatform } from '../../construction/steps';
import {
  addSingleTierStand,
  addTwoTierStand,
  createStraightPlan,
  LOWER_TIER,
  ROW_DEPTH,
  ROW_RISE,
} from './parts/seating';

const STAND_PLAN = createStraightPlan({ width: 20, blockCount: 2 });

function buildBleachers(model: Model): void {
  const width = 6;
  const rowCount = 5;
  const rowDepth = 0.65;
  const rowRise = 0.25;
  const aluminum = asPrimary(FINISHES.concrete);
  for (let row = 0; row < rowCount; row++) {
    const y = row * rowDepth;
    const floorLevel = 0.1 + row * rowRise;
    addPlatform(model, {
      outline: createRectangle({ size: [width, rowDepth], center: [0, y] }),
      bottom: floorLevel - 0.04,
      top: floorLevel,
      material: aluminum,
    });
    addBox(model, {
      size: [width, 0.28, 0.05],
      position: [0, y + 0.25, floorLevel + 0.42],
      bevel: 0.015,
      material: FINISHES.blue,
    });
    for (const x of spaceEvenly(4, -width / 2 + 0.2, width / 2 - 0.2))
      addBox(model, {
        size: [0.06, 0.06, floorLevel + 0.42],
        position: [x, y + 0.25, 0],
        material: FINISHES.gray,
      });
  }
  const backY = (rowCount - 0.5) * rowDepth;
  addRailing(model, {
    path: [
      [-width / 2, backY],
      [width / 2, backY],
    ],
    style: 'bars',
    height: 1.4,
    position: [0, 0, rowCount * rowRise - 0.2],
    material: FINISHES.gray,
  });
}

function buildTerrace(model: Model): void {
  addSingleTierStand(model, STAND_PLAN, { ...LOWER_TIER, rowCount: 10, seatWidth: undefined });
  for (const row of [1, 4, 7]) {
    const barrier = createSymmetricOutline([
      [1.5, 0],
      [1.5, 0.95],
      [1.35, 1.1],
    ]);
    for (const centerX of getCellCenters(4, 19)) {
      addTube(model, {
        path: barrier.map(([x, z]) => [centerX + x, (row + 0.2) * ROW_DEPTH, (row + 1) * ROW_RISE + z]),
        radius: 0.07,
        segments: 4,
        material: FINISHES.red,
      });
    }
  }
}

function buildCoveredStand(model: Model): void {
  const rowCount = 7;
  const depth = rowCount * ROW_DEPTH;
  const eaveLevel = 6;
  addSingleTierStand(model, STAND_PLAN, { ...LOWER_TIER, rowCount, seats: createFinish('#2F8A58') });
  for (const x of spaceEvenly(5, -9.8, 9.8)) {
    for (const y of [0.15, depth])
      addCylinder(model, {
        radius: 0.12,
        height: eaveLevel + 0.3,
        position: [x, y, 0],
        segments: 6,
        material: FINISHES.white,
      });
  }
  addGableRoof(model, {
    size: [depth + 1.2, 20, 1.4],
    position: [0, depth / 2, eaveLevel],
    rotation: [0, 0, 90],
    thickness: 0.08,
    material: FINISHES.green,
  });
}

export const straightStands: ModelFamily = {
  kind: 'straight-stand',
  category: 'architecture',
  traits: { ...TRAITS.architecture, role: 'stadiumStand' },
  name: { en: 'Stands', es: 'Gradas' },
  keywords: ['stadium', 'grandstand', 'seating', 'estadio', 'tribuna', 'graderío'],
  variants: [
    {
      id: 'stand-bleachers',
      name: { en: 'Bleachers', es: 'Grada portátil' },
      price: 5200,
      build: buildBleachers,
    },
    {
      id: 'stand-terrace',
      name: { en: 'Standing terrace', es: 'Grada de pie' },
      price: 110000,
      build: buildTerrace,
    },
    {
      id: 'stand-single-tier',
      name: { en: 'Single-tier stand', es: 'Grada de un nivel' },
      price: 290000,
      build: (model) => addSingleTierStand(model, STAND_PLAN),
    },
    {
      id: 'stand-two-tier',
      name: { en: 'Two-tier stand', es: 'Grada de dos niveles' },
      price: 980000,
      build: (model) => addTwoTierStand(model, STAND_PLAN, 0.62),
    },
    {
      id: 'stand-covered',
      name: { en: 'Covered grandstand', es: 'Tribuna cubierta' },
      price: 210000,
      build: buildCoveredStand,
    },
  ],
};
