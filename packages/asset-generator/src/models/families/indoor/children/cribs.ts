import {
  addRod,
  addRoundedBox,
  addSideProfile,
  addSurface,
  addTube,
  asPrimary,
  createArc,
  FINISHES,
  getPolarPoint,
  mirrorX,
  mirrorY,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addSpindlePanel } from '../parts/beds';
import { addBowl } from '../parts/contents';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { createSidePath } from '../parts/outlines';
import { createArchedOutline } from '../parts/panels';
import { addRoundPad } from '../parts/upholstery';

function buildCrib(model: Model): void {
  const length = 1.26;
  const depth = 0.66;
  const height = 0.92;
  const baseHeight = 0.3;
  const material = asPrimary(FINISHES.pine);
  mirrorY(model, () =>
    addSpindlePanel(model, {
      width: length,
      height,
      lowerRailHeight: baseHeight - 0.04,
      position: [0, depth / 2, 0],
      material,
    }),
  );
  mirrorX(model, () =>
    addSideProfile(model, {
      outline: createArchedOutline({ width: depth, height: height - baseHeight + 0.1, rise: 0.1 }),
      width: 0.025,
      position: [length / 2, 0, baseHeight - 0.04],
      material: FINISHES.white,
    }),
  );
  addRoundedBox(model, {
    size: [length - 0.03, depth - 0.03, 0.11],
    position: [0, 0, baseHeight],
    radius: 0.03,
    material: INDOOR_FINISHES.mint,
  });
}

function buildCradle(model: Model): void {
  const standHeight = 0.45;
  const basketHeight = 0.26;
  const hoodRadius = 0.235;
  const rocker = createArc({ radius: 0.7, center: [0, 0.715], startAngle: -115, endAngle: -65, segments: 6 });
  mirrorX(model, () => {
    // Rocker and legs
    addTube(model, { path: createSidePath(rocker, 0.28), radius: 0.016, material: FINISHES.oak });
    mirrorY(model, () =>
      addRod(model, {
        start: [0.28, 0.2, 0.045],
        end: [0.26, 0.1, standHeight + 0.01],
        radius: 0.015,
        material: FINISHES.oak,
      }),
    );
  });
  addBowl(model, {
    radius: 0.24,
    height: basketHeight,
    segments: 20,
    scale: [1.9, 1, 1],
    position: [0, 0, standHeight - 0.04],
    material: asPrimary(FINISHES.rattan),
  });
  // Mattress
  addRoundPad(model, {
    radius: 0.19,
    height: 0.06,
    scale: [1.9, 1, 1],
    position: [0, 0, standHeight + 0.1],
    material: FINISHES.white,
  });
  // Hood
  addSurface(model, {
    segments: [8, 4],
    getPoint: (u, v) => {
      const [y, reach] = getPolarPoint(hoodRadius, 180 * u);
      const [x, z] = getPolarPoint(reach, 180 - 78 * v);
      return [1.9 * x, y, standHeight + basketHeight - 0.04 + 1.25 * z];
    },
    material: FINISHES.blush,
  });
}

export const cribs: ModelFamily = {
  kind: 'crib',
  category: 'children',
  traits: TRAITS.solidObject,
  name: { en: 'Crib', es: 'Cuna' },
  keywords: ['cot', 'baby', 'nursery', 'bed', 'bebé'],
  variants: [
    {
      id: 'crib',
      name: { en: 'Crib', es: 'Cuna' },
      price: 280,
      snapsToWall: true,
      build: buildCrib,
    },
    {
      id: 'cradle',
      name: { en: 'Rocking cradle', es: 'Moisés' },
      price: 170,
      keywords: ['bassinet'],
      build: buildCradle,
    },
  ],
};
