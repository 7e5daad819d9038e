import { interpolatePoint, toRadians } from '@atrio/engine';
import {
  addBox,
  addLoft,
  addMesh,
  addRoundedBox,
  addTube,
  asPrimary,
  createGridFaces,
  FINISHES,
  getCellCenters,
  getPolarPoint,
  mirrorY,
  smoothOutline,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLegs } from '../parts/legs';
import { addCrossLegs } from '../parts/tables';
import { addThrowPillow } from '../parts/upholstery';

function buildTuftedOttoman(model: Model): void {
  const width = 0.9;
  const depth = 0.6;
  const legHeight = 0.13;
  const baseHeight = 0.17;
  const material = asPrimary(FINISHES.navy);
  addLegs(model, {
    shape: 'turned',
    span: [width - 0.12, depth - 0.12],
    height: legHeight,
    thickness: 0.06,
    material: FINISHES.walnut,
  });
  addBox(model, { size: [width, depth, baseHeight], position: [0, 0, legHeight], bevel: 0.02, material });
  for (const x of getCellCenters(3, width - 0.02)) {
    mirrorY(model, () =>
      addRoundedBox(model, {
        size: [width / 3 + 0.02, depth / 2 + 0.02, 0.14],
        position: [x, depth / 4 - 0.005, legHeight + baseHeight - 0.02],
        radius: 0.05,
        material,
      }),
    );
  }
}

function buildKnittedPouf(model: Model): void {
  const braidCount = 16;
  const profile = smoothOutline(
    [
      [0.17, 0],
      [0.26, 0.07],
      [0.28, 0.17],
      [0.25, 0.28],
      [0.15, 0.345],
      [0, 0.33],
    ],
    4,
  );
  // Across one braid. The two strands lead by `rowOffset`, which makes each stitch a V.
  const braidColumns = [
    { relief: 0, rowOffset: 1 },
    { relief: 1, rowOffset: 0.5 },
    { relief: 0.45, rowOffset: 0 },
    { relief: 1, rowOffset: 0.5 },
  ];
  const angles = getCellCenters(braidCount * braidColumns.length, 360);
  const stitches = profile.flatMap((point, row) =>
    angles.map((angle, column) => {
      const { relief, rowOffset } = braidColumns[column % braidColumns.length];
      const [radius, z] = interpolatePoint(point, profile[row + 1] ?? point, rowOffset);
      const height = row % 2 === 0 ? relief : 0.45 * relief;
      const vertex: Vec3 = [...getPolarPoint(radius * (1 + 0.05 * height), angle), z * (1 + 0.03 * height)];
      return { vertex, brightness: 0.6 + 0.55 * height };
    }),
  );
  addMesh(model, {
    vertices: stitches.map(({ vertex }) => vertex),
    brightness: stitches.map(({ brightness }) => brightness),
    faces: createGridFaces(profile.length, angles.length, true),
    creaseAngle: 180,
    material: asPrimary(FINISHES.mustard),
  });
}

function buildFootstool(model: Model): void {
  const frameHeight = 0.34;
  addCrossLegs(model, { span: [0.44, 0.38], height: frameHeight, thickness: 0.032, material: FINISHES.oak });
  addRoundedBox(model, {
    size: [0.56, 0.42, 0.1],
    position: [0, 0, frameHeight],
    radius: 0.04,
    material: asPrimary(FINISHES.sage),
  });
}

/** Returns the line from the bottom of the bean bag to the center of its seat, at `angle` degrees from +x. */
function createBeanBagMeridian(angle: number): Vec3[] {
  const frontProfile: Vec2[] = [
    [0.3, 0],
    [0.46, 0.09],
    [0.45, 0.23],
    [0.34, 0.32],
    [0.18, 0.29],
    [0, 0.26],
  ];
  const backProfile: Vec2[] = [
    [0.32, 0],
    [0.47, 0.15],
    [0.45, 0.5],
    [0.33, 0.74],
    [0.16, 0.48],
    [0, 0.26],
  ];
  const backRatio = ((1 + Math.sin(toRadians(angle))) / 2) ** 2;
  const profile = frontProfile.map((point, index) => interpolatePoint(point, backProfile[index], backRatio));
  return smoothOutline(profile, 3).map(([radius, z]) => [...getPolarPoint(radius, angle), z]);
}

function buildBeanBag(model: Model): void {
  const meridians = getCellCenters(24, 360).map(createBeanBagMeridian);
  const sections = meridians[0].map((_, row) => meridians.map((meridian) => meridian[row]));
  addLoft(model, { sections, creaseAngle: 100, material: asPrimary(FINISHES.rust) });
  addThrowPillow(model, { position: [0.03, -0.02, 0.28], rotation: [-32, 0, -8], material: FINISHES.cream });
  for (const seamAngle of spaceEvenly(6, 0, 300))
    addTube(model, {
      path: createBeanBagMeridian(seamAngle).slice(1),
      radius: 0.006,
      segments: 3,
      material: INDOOR_FINISHES.clay,
    });
}

export const ottomans: ModelFamily = {
  kind: 'ottoman',
  category: 'living',
  traits: TRAITS.upholstery,
  name: { en: 'Ottoman', es: 'Puf' },
  keywords: ['pouffe', 'footrest', 'reposapiés'],
  variants: [
    {
      id: 'ottoman-tufted',
      name: { en: 'Tufted ottoman', es: 'Otomana capitoné' },
      price: 260,
      build: buildTuftedOttoman,
    },
    {
      id: 'pouf-knitted',
      name: { en: 'Knitted pouf', es: 'Puf de punto' },
      price: 70,
      footprint: { w: 0.564, d: 0.564, h: 0.35 },
      build: buildKnittedPouf,
    },
    {
      id: 'footstool',
      name: { en: 'Footstool', es: 'Reposapiés' },
      price: 110,
      build: buildFootstool,
    },
    {
      id: 'bean-bag',
      name: { en: 'Bean bag', es: 'Puf pera' },
      price: 120,
      footprint: { w: 0.94, d: 0.94, h: 0.745 },
      build: buildBeanBag,
    },
  ],
};
