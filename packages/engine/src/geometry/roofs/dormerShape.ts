import type { DormerStyle } from '@atrio/catalog';

import type { Point } from '../../foundation/math/point';
import { clipToHalfPlane, removeSpikes } from '../../foundation/math/regionEdges';
import { toDegrees, toRadians } from '../../foundation/math/scalar';
import {
  getDotProduct,
  getLeftNormal,
  getUnitVector,
  offsetPoint,
  scaleVector,
} from '../../foundation/math/vector';
import type { RoofOpeningShape } from '../../model/schemas/roofOpeningSchema';
import { getPlaneRise, type Slope } from './roofPlanes';

/** The roof of a dormer is the lowest of its `facets`, and the roof beneath it is the lowest of its `hosts`. */
export interface DormerShape {
  facets: Slope[];
  hosts: Slope[];
}

/** A convex area that has one facet and one host. */
export interface DormerCell {
  polygon: Point[];
  facet: Slope;
  host: Slope;
}

/** Vertical thickness of a dormer's roof. */
const ROOF_DEPTH = 0.12;
const SIDE_SLOPE = Math.tan(toRadians(35));
const SHED_SLOPE = Math.tan(toRadians(6));
const ARCH_POINTS = [20, 38, 56, 73, 90].map(getUnitVector);
const GABLE_PROFILE: Point[] = [
  [1, 0],
  [0, SIDE_SLOPE],
];

/** `profile` runs from an eave to the ridge, in units of half the width. `frontSlope` rises from the front. */
const ROOF_SHAPES: Record<DormerStyle['roofShape'], { profile: Point[]; frontSlope?: number }> = {
  gable: { profile: GABLE_PROFILE },
  hip: { profile: GABLE_PROFILE, frontSlope: SIDE_SLOPE },
  shed: { profile: [], frontSlope: SHED_SLOPE },
  arch: {
    profile: ARCH_POINTS.map(([x, y]) => scaleVector([x, y - ARCH_POINTS[0][1]], 1 / ARCH_POINTS[0][0])),
  },
};

export function createDormerShape(
  { position, width, height }: RoofOpeningShape,
  { roofShape }: DormerStyle,
  hosts: Slope[],
): DormerShape {
  const { profile, frontSlope } = ROOF_SHAPES[roofShape];
  const eaveRise = getPlaneRise(hosts[0], position) + height + ROOF_DEPTH;
  const createFacet = (uphill: Point, slope: number, [distance, rise]: Point): Slope => ({
    uphill,
    slope,
    pitch: toDegrees(Math.atan(slope)),
    originRise: eaveRise + rise - slope * getDotProduct(uphill, offsetPoint(position, uphill, -distance)),
    depth: ROOF_DEPTH,
  });
  const sideFacets = [1, -1].flatMap((sign) =>
    profile.slice(1).map((end, index) => {
      const slope = (end[1] - profile[index][1]) / (profile[index][0] - end[0]);
      return createFacet(
        scaleVector(getLeftNormal(hosts[0].uphill), sign),
        slope,
        scaleVector(end, width / 2),
      );
    }),
  );
  const frontFacets = frontSlope ? [createFacet(hosts[0].uphill, frontSlope, [0, 0])] : [];
  return { facets: [...sideFacets, ...frontFacets], hosts };
}

function clipToLowest(polygon: Point[], slope: Slope, slopes: Slope[]): Point[] {
  return slopes.reduce(
    (part, other) =>
      clipToHalfPlane(part, (point) => getPlaneRise(other, point) - getPlaneRise(slope, point)),
    polygon,
  );
}

/** Divides the part of the convex `area` in which `getElevation` is greater for the facet than for the host. */
export function getDormerCells(
  { facets, hosts }: DormerShape,
  area: Point[],
  getElevation: (slope: Slope, point: Point) => number,
): DormerCell[] {
  return facets.flatMap((facet) =>
    hosts.flatMap((host) => {
      const cell = clipToLowest(clipToLowest(area, facet, facets), host, hosts);
      const polygon = removeSpikes(
        clipToHalfPlane(cell, (point) => getElevation(facet, point) - getElevation(host, point)),
      );
      return polygon.length > 0 ? { polygon, facet, host } : [];
    }),
  );
}
