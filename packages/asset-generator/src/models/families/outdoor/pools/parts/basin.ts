import { getDirection, getDistance, getLeftNormal, interpolatePoint, offsetPoint } from '@atrio/engine';
import {
  addLoft,
  addPrism,
  addTube,
  asPrimary,
  createArc,
  createFinish,
  FINISHES,
  liftOutline,
  mirrorX,
  offsetOutline,
  setGroundCut,
  spaceEvenly,
  withTransform,
} from '../../../../kit';
import type { Finish, Model, Transform, Vec2, Vec3 } from '../../../../kit';
import { addLadder } from '../../../construction/carpentry';
import { addRegion } from '../../../construction/regions';
import { closePath } from '../../../construction/shapes';

const COPING_HEIGHT = 0.07;
export const WATER_LEVEL = -0.12;
export const POOL_LINING = createFinish('#8ED6E6');
const LADDER_STEEL = createFinish('#C9CED4');
const COPING_OVERHANG = 0.03;
const COPING_STONE_LENGTH = 0.7;
const FLOOR_THICKNESS = 0.25;

interface BasinOptions {
  /** The water's edge. */
  outline: Vec2[];
  depth: number;
  copingWidth?: number;
  coping?: Finish;
  lining?: Finish;
  water?: Finish;
}

/** Adds the inward-facing walls, the floor and the water of a basin. */
export function addLining(
  model: Model,
  options: Pick<BasinOptions, 'outline' | 'lining' | 'water'> & {
    floor: number;
    waterLevel: number;
    top: number;
  },
): void {
  const { outline, floor, waterLevel, top, lining = POOL_LINING, water = FINISHES.water } = options;
  addPrism(model, {
    outline: offsetOutline(outline, 0.03),
    holes: [outline],
    height: top - floor,
    position: [0, 0, floor],
    material: lining,
  });
  addRegion(model, { region: outline, position: [0, 0, floor], material: lining });
  addRegion(model, { region: outline, position: [0, 0, waterLevel], material: water });
}

/** Adds a ring of separate stones or boards that overhangs the inside of `outline`. */
export function addCoping(
  model: Model,
  options: { outline: Vec2[]; width: number; level: number; material: Finish },
): void {
  const inner = closePath(offsetOutline(options.outline, -COPING_OVERHANG));
  const outer = closePath(offsetOutline(options.outline, options.width));
  const stoneLength = Math.max(COPING_STONE_LENGTH, 2 * options.width);
  inner.slice(1).forEach((end, edge) => {
    const start = inner[edge];
    const stoneCount = Math.ceil(getDistance(start, end) / stoneLength);
    const outward = getLeftNormal(getDirection(end, start));
    const innerJoints = spaceEvenly(stoneCount + 1, 0, 1).map((ratio) => interpolatePoint(start, end, ratio));
    const squareJoints = innerJoints
      .slice(1, -1)
      .map((joint) => offsetPoint(joint, outward, options.width + COPING_OVERHANG));
    const outerJoints = [outer[edge], ...squareJoints, outer[edge + 1]];
    for (let stone = 0; stone < stoneCount; stone++) {
      const outline = [
        innerJoints[stone],
        outerJoints[stone],
        outerJoints[stone + 1],
        innerJoints[stone + 1],
      ];
      addPrism(model, {
        outline,
        height: COPING_HEIGHT,
        position: [0, 0, options.level],
        material: options.material,
      });
    }
  });
}

/** Adds a basin that is sunk into the terrain. */
export function addSunkenBasin(model: Model, options: BasinOptions): void {
  const { outline, depth, copingWidth = 0.4, coping = FINISHES.limestone } = options;
  const pit = offsetOutline(outline, copingWidth * 0.75);
  addLining(model, { ...options, floor: -depth, waterLevel: WATER_LEVEL, top: 0 });
  addCoping(model, { outline, width: copingWidth, level: 0, material: asPrimary(coping) });
  // The footing keeps the bottom of the pit well below the floor, so that the two cannot z-fight.
  addLoft(model, {
    sections: [liftOutline(outline, -depth - FLOOR_THICKNESS), liftOutline(outline, -depth)],
    capped: false,
    material: options.lining ?? POOL_LINING,
  });
  setGroundCut(model, { outline: pit, depth: depth + FLOOR_THICKNESS });
}

/** Adds a ladder at a pool edge that runs along x, with the water towards -y. */
export function addPoolLadder(model: Model, transform: Transform): void {
  const handrail: Vec3[] = [
    [0.25, 0.3, 0],
    ...createArc({ radius: 0.22, center: [0.08, 0.5], startAngle: 0, endAngle: 180, segments: 5 }).map(
      ([y, z]): Vec3 => [0.25, y, z],
    ),
    [0.25, -0.14, 0],
  ];
  withTransform(model, transform, () => {
    mirrorX(model, () => addTube(model, { path: handrail, radius: 0.025, material: LADDER_STEEL }));
    addLadder(model, { height: 1, run: 0, position: [0, -0.14, -1], material: LADDER_STEEL });
  });
}
