import { offsetPoint3, subtractVectors3 } from '@atrio/engine';
import {
  addLathe,
  addMesh,
  FINISHES,
  getPolarPoint,
  mirrorY,
  spaceEvenly,
  withTransform,
  type Finish,
  type Model,
  type PartOptions,
  type Vec2,
  type Vec3,
} from '../../../kit';

const GOLDEN_ANGLE = 137.5;

interface LeafShape {
  /** The width at equal steps from the base to the tip, as a fraction of the greatest width. */
  widthRatios: number[];
  /** The fraction of each step that the margin fills: 1 is a whole blade, and less splits it into leaflets. */
  marginFill: number;
}

const LEAF_SHAPES = {
  oval: { widthRatios: [0.08, 0.75, 1, 0.75, 0], marginFill: 1 },
  blade: { widthRatios: [0.5, 0.9, 1, 0.7, 0], marginFill: 1 },
  split: { widthRatios: [0.62, 0.95, 1, 0.86, 0.55, 0], marginFill: 0.62 },
  feathered: {
    widthRatios: [0.03, 0.03, 0.6, 0.85, 1, 1, 1, 0.95, 0.85, 0.7, 0.5, 0.3, 0],
    marginFill: 0.15,
  },
} satisfies Record<string, LeafShape>;

export function createLeafFinish(color: string): Finish {
  return { ...FINISHES.foliage, color };
}

/** Returns the heading in degrees of the leaf at `index`, in a spiral that spreads leaves evenly. */
export function getLeafHeading(index: number): number {
  return index * GOLDEN_ANGLE;
}

interface LeafOptions {
  shape: keyof typeof LEAF_SHAPES;
  length: number;
  width: number;
  /** Degrees that the midrib bends downwards between base and tip. */
  droop: number;
  material: Finish;
  position: Vec3;
}

/** Adds a leaf that leaves `position` towards `heading`, rising at `pitch` degrees. */
export function addLeaf(model: Model, options: LeafOptions & { heading: number; pitch: number }): void {
  const { shape, length, width, droop, heading, pitch, material, position } = options;
  const { widthRatios, marginFill } = LEAF_SHAPES[shape];
  const stepCount = widthRatios.length - 1;
  const midrib: Vec3[] = [];
  const margin: Vec3[] = [];
  let [x, z] = [0, 0];
  widthRatios.forEach((widthRatio, index) => {
    const angle = pitch - (droop * index) / stepCount;
    const halfWidth = (widthRatio * width) / 2;
    const [foldX, foldZ] = getPolarPoint(0.4 * halfWidth, angle + 40);
    midrib.push([x, 0, z]);
    margin.push([x + foldX, halfWidth, z + foldZ]);
    const [stepX, stepZ] = getPolarPoint(length / stepCount, angle);
    x += stepX;
    z += stepZ;
  });

  const leafletEnds = margin
    .slice(1)
    .map((next, index) => offsetPoint3(margin[index], subtractVectors3(next, margin[index]), marginFill));
  const vertices = [...midrib, ...margin, ...leafletEnds];
  const marginOffset = midrib.length;
  const endOffset = marginFill === 1 ? marginOffset + 1 : 2 * marginOffset;
  const faces = leafletEnds.map((_, index) => [index, index + 1, endOffset + index, marginOffset + index]);
  const brightness = vertices.map((_, index) => (index < marginOffset ? 1.3 : 0.9));
  withTransform(model, { position, rotation: [0, 0, heading] }, () =>
    mirrorY(model, () => addMesh(model, { vertices, faces, brightness, creaseAngle: 180, material })),
  );
}

/** Adds `count` leaves around `position`, from the lowest pitch of `pitchRange` to the highest. */
export function addRosette(model: Model, options: LeafOptions & { count: number; pitchRange: Vec2 }): void {
  spaceEvenly(options.count, ...options.pitchRange).forEach((pitch, index) =>
    addLeaf(model, {
      ...options,
      length: options.length * model.random(0.8, 1),
      heading: getLeafHeading(index),
      pitch,
    }),
  );
}

/** [radius, z] up the outside of a pot, as fractions of its rim radius and height. */
const POT_PROFILES = {
  tapered: [
    [0.7, 0],
    [0.92, 0.8],
    [1, 0.8],
    [1, 1],
  ],
  straight: [
    [0.92, 0],
    [1, 0.06],
    [1, 1],
  ],
  round: [
    [0.65, 0],
    [1.05, 0.25],
    [1.15, 0.6],
    [1, 1],
  ],
} satisfies Record<string, Vec2[]>;

/** Adds a pot that is filled with soil up to `height`. */
export function addPot(
  model: Model,
  options: PartOptions & { shape: keyof typeof POT_PROFILES; radius: number; height: number },
): void {
  const { shape, radius, height, material } = options;
  const rimHeight = 1.08 * height;
  withTransform(model, options, () => {
    addLathe(model, {
      profile: [[0, 0], ...POT_PROFILES[shape], [0.88, 1], [0.86, 0.9]],
      scale: [radius, radius, rimHeight],
      material,
    });
    addLathe(model, {
      profile: [
        [0.88 * radius, height],
        [0, height],
      ],
      material: FINISHES.soil,
    });
  });
}
