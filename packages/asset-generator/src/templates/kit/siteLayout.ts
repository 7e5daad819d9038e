import {
  createRandom,
  getUnitVector,
  interpolateValue,
  rotatePoint,
  roundPoint,
  scaleVector,
  type Point,
} from '@atrio/engine';

import type { FloorBuilder, ObjectOptions } from './floorBuilder';
import { extractPoints, type Area, type Positions, type Range } from './shapes';
import type { TemplateBuilder } from './templateBuilder';

/** A part of a ring around the origin. `angles` are in degrees from +x. */
interface RingSector {
  radii: Range;
  angles?: Range;
}

/** Returns the range from `-extent` to `extent`, which also serves as a pair of mirrored coordinates. */
export function mirrorValue(extent: number): Range {
  return [-extent, extent];
}

/** Returns `count` copies of `points`, rotated in equal steps around the origin. */
export function repeatRadially(points: Point[], count: number): Point[][] {
  return Array.from({ length: count }, (_, index) =>
    points.map((point) => roundPoint(rotatePoint(point, (360 * index) / count))),
  );
}

/** Adds `count` copies of the objects, rotated in equal steps around the origin. */
export function addRadialObjects(
  floor: FloorBuilder,
  catalogId: string,
  input: Positions & ObjectOptions & { count: number },
): void {
  const [firstPoints, { count, rotation = 0, ...options }] = extractPoints(input);
  repeatRadially(firstPoints, count).forEach((points, index) =>
    floor.addObjects(catalogId, { ...options, points, rotation: (rotation + (360 * index) / count) % 360 }),
  );
}

/** Scatters `count` plants over a ring sector, at positions that are the same on every run. */
export function scatterPlants(
  floor: FloorBuilder,
  catalogId: string,
  { radii, angles = [0, 360], count, ...options }: RingSector & ObjectOptions & { count: number },
): void {
  const random = createRandom(`${catalogId} ${radii.join()}`);
  const points = Array.from({ length: count }, (_, index) => {
    const direction = getUnitVector(interpolateValue(...angles, (index + random()) / count));
    return roundPoint(scaleVector(direction, interpolateValue(...radii, random())));
  });
  floor.addPlants(catalogId, { ...options, points });
}

/** Adds a hill whose top is level over the area: the sum of two opposite slopes. */
export function addPlateau(builder: TemplateBuilder, area: Area, height: number): void {
  for (const direction of [0, 180])
    builder.addTerrain({ ...area, kind: 'slope', depthOrHeight: height, direction, datum: null });
}
