import { getBounds, intersectShapes, toDegrees, toRadians } from '@atrio/engine';
import {
  addPrism,
  addWalkableSurface,
  asPrimary,
  createFinish,
  createRectangle,
  FINISHES,
  spaceEvenly,
} from '../../../../kit';
import type { Finish, Model, Vec2 } from '../../../../kit';
import { createRingSector } from '../../../construction/shapes';

interface PavingOptions {
  outline: Vec2[];
  /** Outlines of the stones or boards. They are clipped to `outline`. */
  units: Vec2[][];
  top?: number;
  material: Finish;
  joint?: Finish;
}

export const PAVING_HEIGHT = 0.08;
const UNIT_THICKNESS = 0.03;

/** Returns rectangles of `unitSize` in running bond that cover `outline`, with `gap` between them. */
export function createRunningBond(outline: Vec2[], [length, width]: Vec2, gap: number): Vec2[][] {
  const { minX, minY, maxX, maxY } = getBounds(outline);
  const units: Vec2[][] = [];
  for (let row = 0; minY + row * width < maxY; row++) {
    for (let x = minX + (row % 2) * (length / 2); x - length / 2 < maxX; x += length) {
      units.push(
        createRectangle({ size: [length - gap, width - gap], center: [x, minY + (row + 0.5) * width] }),
      );
    }
  }
  return units;
}

/** Returns concentric courses of stones between two radii, from 0 to `sweep` degrees. */
export function createRadialBond(options: {
  innerRadius: number;
  outerRadius: number;
  courseCount: number;
  sweep: number;
}): Vec2[][] {
  const { innerRadius, outerRadius, courseCount, sweep } = options;
  const gap = 0.025;
  const courseWidth = (outerRadius - innerRadius) / courseCount;
  return spaceEvenly(courseCount, innerRadius, outerRadius - courseWidth).flatMap((radius) => {
    const middleRadius = radius + courseWidth / 2;
    const stoneCount = Math.round((toRadians(sweep) * middleRadius) / (courseWidth * 1.3));
    const stoneAngle = sweep / stoneCount;
    return spaceEvenly(stoneCount, 0, sweep - stoneAngle).map((startAngle) =>
      createRingSector({
        innerRadius: radius + gap,
        outerRadius: radius + courseWidth,
        startAngle,
        endAngle: startAngle + stoneAngle - toDegrees(gap / middleRadius),
        segments: 1,
      }),
    );
  });
}

/** Adds a walkable surface of separate units on a bed that shows in their joints. */
export function addPaving(model: Model, options: PavingOptions): void {
  const { outline, units, top = PAVING_HEIGHT, joint = createFinish('#77726A') } = options;
  const material = { ...asPrimary(options.material), partVariation: 0.14 };
  const bedTop = top - UNIT_THICKNESS;
  const bedThickness = Math.min(bedTop, 0.16);
  addPrism(model, {
    outline,
    height: bedThickness,
    position: [0, 0, bedTop - bedThickness],
    material: joint,
  });
  for (const { polygon } of units.flatMap((unit) => intersectShapes([unit], [outline]))) {
    addPrism(model, { outline: polygon, height: UNIT_THICKNESS, position: [0, 0, bedTop], material });
  }
  addWalkableSurface(model, { outline, height: top });
}

export function addDecking(
  model: Model,
  outline: Vec2[],
  top: number,
  material: Finish = FINISHES.teak,
): void {
  const boardSize: Vec2 = [3, 0.15];
  addPaving(model, {
    outline,
    units: createRunningBond(outline, boardSize, 0.012),
    top,
    material,
    joint: FINISHES.walnut,
  });
}
