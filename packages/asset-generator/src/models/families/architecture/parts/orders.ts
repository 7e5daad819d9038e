import { interpolateValue } from '@atrio/engine';
import {
  addBox,
  addFrontProfile,
  addLathe,
  addLoft,
  addRod,
  addSideProfile,
  addTube,
  createCircle,
  createSymmetricOutline,
  getPolarPoint,
  liftOutline,
  mirrorX,
  mirrorXY,
  repeatRadially,
  spaceEvenly,
  withTransform,
  type Finish,
  type Model,
  type Transform,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { createStar } from '../../construction/shapes';
import { MARBLE, STONE_TRIM } from './stonework';

export interface Column {
  order: keyof typeof CAPITALS;
  height: number;
  diameter: number;
  isFluted?: boolean;
  shaft?: Finish;
  position?: Vec3;
}

/** Capitals and bases are modeled for a shaft of radius 1 and scaled to the column. */
const NECK_RADIUS = 0.8;
const BASE_HEIGHT = 0.9;
const FLUTE_COUNT = 20;
const SIDE_COUNT = 12;

function addAbacus(
  model: Model,
  { width, bottom, top }: { width: number; bottom: number; top: number },
): void {
  addBox(model, { size: [width, width, top - bottom], position: [0, 0, bottom], material: MARBLE });
}

function addDoricCapital(model: Model): void {
  addLathe(model, {
    profile: [
      [NECK_RADIUS, 0],
      [0.84, 0.15],
      [1.06, 0.45],
      [1.04, 0.52],
    ],
    segments: SIDE_COUNT,
    material: MARBLE,
  });
  addAbacus(model, { width: 2.14, bottom: 0.52, top: 0.9 });
}

function addIonicCapital(model: Model): void {
  const voluteX = 1.05;
  const voluteRadius = 0.5;
  const spiral = spaceEvenly(15, 0, 1).map((ratio) =>
    getPolarPoint(voluteRadius * (1 - 0.9 * ratio), 90 - 680 * ratio),
  );
  addLathe(model, {
    profile: [
      [NECK_RADIUS, 0],
      [1, 0.4],
    ],
    segments: SIDE_COUNT,
    material: MARBLE,
  });
  addBox(model, { size: [2 * voluteX, 1.76, 0.42], position: [0, 0, 0.38], material: MARBLE });
  mirrorX(model, () =>
    addRod(model, {
      start: [voluteX, -0.9, 0.3],
      end: [voluteX, 0.9, 0.3],
      radius: voluteRadius,
      segments: 10,
      material: STONE_TRIM,
    }),
  );
  mirrorXY(model, () =>
    addTube(model, {
      path: spiral.map(([x, z]) => [voluteX + x, 0.9, 0.3 + z]),
      radius: 0.08,
      segments: 3,
      material: MARBLE,
    }),
  );
  addAbacus(model, { width: 2.1, bottom: 0.8, top: 1 });
}

function addCorinthianCapital(model: Model): void {
  const leafTiers = [
    { count: 8, top: 0.8, reach: 1.2, angle: 0 },
    { count: 8, top: 1.4, reach: 1.3, angle: 22.5 },
    { count: 4, top: 2, reach: 1.75, angle: 45 },
  ];
  addLathe(model, {
    profile: [
      [NECK_RADIUS, 0],
      [0.82, 1.3],
      [1.15, 2],
    ],
    segments: 8,
    material: STONE_TRIM,
  });
  for (const { count, top, reach, angle } of leafTiers) {
    const leaf: Vec2[] = [
      [0.7, top - 0.85],
      [0.9, top - 0.8],
      [reach - 0.2, top - 0.2],
      [reach, top - 0.3],
      [reach - 0.08, top],
      [0.75, top - 0.15],
    ];
    repeatRadially(model, count, () =>
      addFrontProfile(model, { outline: leaf, depth: 0.48, rotation: [0, 0, angle], material: MARBLE }),
    );
  }
  addAbacus(model, { width: 2.5, bottom: 2, top: 2.3 });
}

const CAPITALS = {
  doric: { height: 0.9, addCapital: addDoricCapital },
  tuscan: { height: 0.9, addCapital: addDoricCapital },
  ionic: { height: 1, addCapital: addIonicCapital },
  corinthian: { height: 2.3, addCapital: addCorinthianCapital },
};

/** Adds the base and capital of `column`, and returns the levels of the bottom and top of its shaft. */
export function addColumnEnds(model: Model, { order, height, diameter }: Column): Vec2 {
  const radius = diameter / 2;
  const scale: Vec3 = [radius, radius, radius];
  const shaftTop = height - CAPITALS[order].height * radius;
  withTransform(model, { position: [0, 0, shaftTop], scale }, () => CAPITALS[order].addCapital(model));
  if (order === 'doric') return [0, shaftTop];
  addBox(model, { size: [2.7, 2.7, 0.35], scale, material: MARBLE });
  addLathe(model, {
    profile: [
      [1.3, 0.35],
      [1.32, 0.52],
      [1.1, 0.62],
      [1.18, 0.78],
      [0.9, BASE_HEIGHT],
    ],
    scale,
    segments: SIDE_COUNT,
    creaseAngle: 90,
    material: MARBLE,
  });
  return [BASE_HEIGHT * radius, shaftTop];
}

export function addColumn(model: Model, column: Column): void {
  withTransform(model, column, () => {
    const [bottom, top] = addColumnEnds(model, column);
    const sections = spaceEvenly(4, 0, 1).map((level) => {
      const radius = (column.diameter / 2) * interpolateValue(1, NECK_RADIUS, level ** 1.5);
      const plan = column.isFluted
        ? createStar({ radius, innerRadius: radius * 0.92, pointCount: FLUTE_COUNT })
        : createCircle({ radius, segments: SIDE_COUNT });
      return liftOutline(plan, interpolateValue(bottom, top, level));
    });
    addLoft(model, { sections, capped: false, creaseAngle: 35, material: column.shaft ?? MARBLE });
  });
}

/** Returns the [outward offset, z] section of an architrave, frieze and cornice. */
export function createEntablatureSection(height: number, thickness: number): Vec2[] {
  const unitFace: Vec2[] = [
    [0, 0],
    [0, 0.37],
    [0.03, 0.37],
    [0.03, 0.41],
    [0, 0.41],
    [0, 0.8],
    [0.19, 0.84],
    [0.22, 1],
  ];
  return [
    ...unitFace.map(([offset, z]): Vec2 => [offset * height, z * height]),
    [-thickness, height],
    [-thickness, 0],
  ];
}

/** Adds a straight entablature along x that is molded on both faces. */
export function addEntablatureBeam(model: Model, options: Transform & { size: Vec3 }): void {
  const [length, thickness, height] = options.size;
  const face = createEntablatureSection(height, thickness).slice(0, -2);
  addSideProfile(model, {
    ...options,
    outline: createSymmetricOutline(face.map(([offset, z]) => [thickness / 2 + offset, z])),
    width: length,
    material: MARBLE,
  });
}
