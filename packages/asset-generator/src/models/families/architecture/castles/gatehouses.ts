import {
  addFrontProfile,
  createRectangle,
  createSymmetricOutline,
  FINISHES,
  mirrorX,
  mirrorY,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { createArchBand, createArchCurve, createArchedWallOutline } from '../../construction/archCurves';
import type { Arch } from '../../construction/archCurves';
import { addGrille } from '../../construction/carpentry';
import { addMasonry } from '../../construction/masonry';
import {
  addConicalCap,
  addCrenellatedTower,
  addFightingPlatform,
  addTurretBody,
  CASTLE_STONE_SIZE,
} from '../parts/fortification';
import { CASTLE_STONE, STONE_TRIM } from '../parts/stonework';

const PASSAGE: Arch = { shape: 'pointed', span: 3.6, springHeight: 2.8 };
const DEPTH = 6;

/** Adds a crenellated block with a vaulted passage, a raised portcullis and a coat of arms. */
function addGateBlock(model: Model, { width, height }: { width: number; height: number }): void {
  const vaultTop = 6.3;
  const pierWidth = (width - PASSAGE.span) / 2;
  const plan = createRectangle({ size: [width, DEPTH] });
  const masonry = { stoneSize: CASTLE_STONE_SIZE, capped: false, material: CASTLE_STONE };
  const vault = createArchedWallOutline({
    width: PASSAGE.span + 0.02,
    height: vaultTop - PASSAGE.springHeight,
    opening: createArchCurve({ ...PASSAGE, springHeight: 0 }),
  });
  const shield = createSymmetricOutline([
    [0, 0],
    [0.55, 0.5],
    [0.6, 1.3],
  ]);
  mirrorX(model, () =>
    addMasonry(model, {
      ...masonry,
      outline: createRectangle({ size: [pierWidth, DEPTH], center: [(width - pierWidth) / 2, 0] }),
      height: vaultTop,
    }),
  );
  addFrontProfile(model, {
    outline: vault,
    depth: DEPTH,
    position: [0, 0, PASSAGE.springHeight],
    material: CASTLE_STONE,
  });
  addMasonry(model, { ...masonry, outline: plan, height: height - vaultTop, position: [0, 0, vaultTop] });
  mirrorY(model, () =>
    addFrontProfile(model, {
      outline: createArchBand({ ...PASSAGE, span: PASSAGE.span - 0.1 }, 0.45),
      depth: 0.4,
      position: [0, DEPTH / 2, 0],
      material: STONE_TRIM,
    }),
  );
  addGrille(model, {
    size: [PASSAGE.span, 3],
    position: [0, -DEPTH / 2 + 0.4, 3],
    spacing: 0.42,
    radius: 0.07,
    material: FINISHES.black,
  });
  addFrontProfile(model, {
    outline: shield,
    depth: 0.3,
    position: [0, -DEPTH / 2, 7.1],
    material: FINISHES.red,
  });
  addFightingPlatform(model, plan, height);
}

function buildTwinTowerGatehouse(model: Model): void {
  addGateBlock(model, { width: 8, height: 10 });
  mirrorX(model, () =>
    withTransform(model, { position: [5.3, -1.2, 0] }, () =>
      addCrenellatedTower(model, { width: 5.4, height: 12.5, sideCount: 12 }),
    ),
  );
}

function buildGateTower(model: Model): void {
  const width = 8.5;
  const turretWidth = 2;
  addGateBlock(model, { width, height: 12 });
  mirrorX(model, () =>
    withTransform(model, { position: [width / 2, -DEPTH / 2, 10.2] }, () =>
      addConicalCap(model, {
        width: turretWidth,
        level: addTurretBody(model, turretWidth, CASTLE_STONE),
        material: FINISHES.slate,
      }),
    ),
  );
}

export const gatehouses: ModelFamily = {
  kind: 'gatehouse',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Gatehouses', es: 'Puertas de castillo' },
  keywords: ['castle', 'gate', 'barbican', 'castillo', 'barbacana'],
  variants: [
    {
      id: 'gatehouse-twin-tower',
      name: { en: 'Twin-tower gatehouse', es: 'Puerta entre dos torres' },
      price: 720000,
      build: buildTwinTowerGatehouse,
    },
    {
      id: 'gatehouse-tower',
      name: { en: 'Gate tower', es: 'Torre puerta' },
      price: 410000,
      build: buildGateTower,
    },
  ],
};
