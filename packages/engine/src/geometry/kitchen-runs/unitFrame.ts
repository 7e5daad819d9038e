import { getBoundsCorners } from '../../foundation/math/bounds';
import type { Shape } from '../../foundation/math/clipping';
import type { Point, Point3 } from '../../foundation/math/point';
import { createCylinder, createPrism } from '../solids/primitives';
import type { Face } from '../solids/solid';
import { getWallPoint, type WallAxis } from '../walls/wallAxis';

/** A closed part of a kitchen. */
export type Part = Face[];
export type Extent = readonly [min: number, max: number];

/** Coordinates along a leg, out of its wall and above its floor, in meters. */
export interface UnitFrame {
  leg: WallAxis;
  elevation: number;
}

export interface UnitBox {
  along: Extent;
  out: Extent;
  up: Extent;
}

export function insetExtent([min, max]: Extent, margin: number): Extent {
  return [min + margin, max - margin];
}

export function getExtentCenter([min, max]: Extent): number {
  return (min + max) / 2;
}

export function createExtent(center: number, length: number): Extent {
  return [center - length / 2, center + length / 2];
}

export function getUnitRectangle(leg: WallAxis, { along, out }: Omit<UnitBox, 'up'>): Point[] {
  return getBoundsCorners({ minX: along[0], maxX: along[1], minY: out[0], maxY: out[1] }).map((corner) =>
    getWallPoint(leg, ...corner),
  );
}

export function createUnitPrism(
  { elevation }: Pick<UnitFrame, 'elevation'>,
  outline: Shape,
  up: Extent,
  materialId: string,
): Part {
  return createPrism({ outline, bottom: elevation + up[0], top: elevation + up[1], materialId });
}

export function createUnitBox(frame: UnitFrame, box: UnitBox, materialId: string): Part {
  return createUnitPrism(frame, getUnitRectangle(frame.leg, box), box.up, materialId);
}

/** Returns a cylinder between each two consecutive `points`, which are in the coordinates of `frame`. */
export function createUnitRods(
  { leg, elevation }: UnitFrame,
  points: Point3[],
  radius: number,
  materialId: string,
): Part[] {
  const path = points.map(([along, out, up]): Point3 => [...getWallPoint(leg, along, out), elevation + up]);
  return path.slice(1).map((end, index) => createCylinder({ start: path[index], end, radius, materialId }));
}
