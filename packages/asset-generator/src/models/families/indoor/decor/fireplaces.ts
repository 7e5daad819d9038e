import {
  addBox,
  addFrontProfile,
  asPrimary,
  createRectangle,
  createSymmetricOutline,
  FINISHES,
  getCellCenters,
  mirrorX,
  offsetOutline,
  TRAITS,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addFlames, addLogFire } from '../parts/fire';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { createArchedOutline, createUprightRectangle } from '../parts/panels';
import { addTableTop } from '../parts/tables';
import { buildSuspendedFireplace } from './suspendedFireplace';

/** Adds a block with a dark-lined `opening` in its front, both given as [x, z] points. */
function addChimneyBreast(
  model: Model,
  {
    outline,
    opening,
    depth,
    material,
  }: { outline: Vec2[]; opening: Vec2[]; depth: number; material: Finish },
): void {
  addFrontProfile(model, { outline, holes: [opening], depth, material });
  addFrontProfile(model, {
    outline: opening,
    holes: [offsetOutline(opening, -0.008)],
    depth: depth - 0.02,
    material: INDOOR_FINISHES.recess,
  });
  addFrontProfile(model, {
    outline: opening,
    depth: 0.02,
    position: [0, depth / 2 - 0.02, 0],
    material: INDOOR_FINISHES.recess,
  });
}

function createFireboxOpening({
  width,
  height,
  bottom,
  rise,
}: {
  width: number;
  height: number;
  bottom: number;
  rise: number;
}): Vec2[] {
  return createArchedOutline({ width, height, rise }).map(([x, z]) => [x, z + bottom]);
}

function buildClassicFireplace(model: Model): void {
  const width = 1.36;
  const depth = 0.36;
  const height = 1.1;
  const hearthHeight = 0.05;
  const material = asPrimary(FINISHES.limestone);
  addBox(model, {
    size: [width + 0.16, depth + 0.3, hearthHeight],
    position: [0, -0.15, 0],
    bevel: 0.008,
    material: FINISHES.slate,
  });
  addChimneyBreast(model, {
    outline: createUprightRectangle(width, height),
    opening: createFireboxOpening({ width: 0.78, height: 0.74, bottom: hearthHeight, rise: 0.16 }),
    depth,
    material,
  });
  mirrorX(model, () => {
    addBox(model, {
      size: [0.16, 0.05, height - hearthHeight],
      position: [0.57, -depth / 2 - 0.02, hearthHeight],
      bevel: 0.012,
      material,
    });
    for (const z of [hearthHeight, height - 0.2])
      addBox(model, {
        size: [0.2, 0.08, 0.12],
        position: [0.57, -depth / 2 - 0.03, z],
        bevel: 0.012,
        material,
      });
  });
  addTableTop(model, {
    outline: createRectangle({ size: [width + 0.16, depth + 0.12], center: [0, -0.06] }),
    height: height + 0.06,
    thickness: 0.06,
    material,
  });
  addLogFire(model, { width: 0.55, position: [0, -0.07, hearthHeight + 0.008] });
}

function buildStoneFireplace(model: Model): void {
  const width = 1.6;
  const depth = 0.5;
  const mantelHeight = 1.25;
  const hearthHeight = 0.2;
  const openingWidth = 0.86;
  const courseHeight = 0.21;
  const stone = asPrimary({ ...FINISHES.granite, partVariation: 0.25 });
  const outline = createSymmetricOutline([
    [width / 2, 0],
    [width / 2, mantelHeight],
    [0.6, mantelHeight + 0.15],
    [0.45, 2.45],
  ]);
  addChimneyBreast(model, {
    outline,
    opening: createFireboxOpening({ width: openingWidth, height: 0.8, bottom: hearthHeight, rise: 0.05 }),
    depth,
    material: FINISHES.cream,
  });
  // Hearth
  for (const x of getCellCenters(4, width + 0.1))
    addBox(model, {
      size: [(width + 0.1) / 4, depth + 0.3, hearthHeight],
      position: [x, -0.148, 0],
      bevel: 0.02,
      material: stone,
    });
  // Jambs
  for (let course = 0; course < 5; course++) {
    const z = hearthHeight + course * courseHeight;
    const stoneWidth = (width - openingWidth) / 2 + (course % 2 === 0 ? 0.04 : 0.01);
    mirrorX(model, () =>
      addBox(model, {
        size: [stoneWidth, depth + 0.03, courseHeight],
        position: [(openingWidth + stoneWidth) / 2, -0.02, z],
        bevel: 0.02,
        material: stone,
      }),
    );
  }
  // Lintel
  addBox(model, {
    size: [openingWidth, 0.1, courseHeight + 0.04],
    position: [0, 0.01 - depth / 2, mantelHeight - courseHeight - 0.04],
    bevel: 0.02,
    material: stone,
  });
  // Mantel
  addBox(model, {
    size: [width + 0.14, depth + 0.14, 0.13],
    position: [0, -0.068, mantelHeight],
    bevel: 0.012,
    material: FINISHES.walnut,
  });
  addLogFire(model, { width: 0.6, position: [0, -0.13, hearthHeight + 0.008] });
}

function buildLinearFireplace(model: Model): void {
  const width = 1.4;
  const height = 0.5;
  const depth = 0.18;
  addChimneyBreast(model, {
    outline: createUprightRectangle(width, height, 0.02),
    opening: createRectangle({ size: [width - 0.16, height - 0.16], center: [0, height / 2] }),
    depth,
    material: asPrimary(FINISHES.steel),
  });
  addFlames(model, { width: width - 0.3, height: 0.25, position: [0, -0.04, 0.085] });
}

export const fireplaces: ModelFamily = {
  kind: 'fireplace',
  category: 'decor',
  traits: { ...TRAITS.solidObject, isBuiltIn: true },
  name: { en: 'Fireplace', es: 'Chimenea' },
  keywords: ['fire', 'hearth', 'heating', 'fuego', 'hogar'],
  snapsToWall: true,
  variants: [
    {
      id: 'fireplace-classic',
      name: { en: 'Classic fireplace', es: 'Chimenea clásica' },
      price: 2400,
      build: buildClassicFireplace,
    },
    {
      id: 'fireplace-stone',
      name: { en: 'Stone fireplace', es: 'Chimenea rústica de piedra' },
      price: 4200,
      build: buildStoneFireplace,
    },
    {
      id: 'fireplace-linear',
      name: { en: 'Wall-mounted fireplace', es: 'Chimenea de pared' },
      price: 850,
      mounting: { type: 'wall', elevation: 0.5 },
      build: buildLinearFireplace,
    },
    {
      id: 'fireplace-suspended',
      name: { en: 'Suspended fireplace', es: 'Chimenea suspendida' },
      price: 5600,
      mounting: { type: 'ceiling' },
      snapsToWall: false,
      thumbnail: { azimuth: 14, altitude: 2 },
      footprint: { w: 1, d: 1, h: 2.17 },
      build: buildSuspendedFireplace,
    },
  ],
};
