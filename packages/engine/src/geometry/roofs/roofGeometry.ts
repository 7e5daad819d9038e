import { findMinimum, groupItems } from '../../foundation/math/collections';
import type { Region } from '../../foundation/math/point';
import { getRegionArea } from '../../foundation/math/polygon';
import { getTotalLength } from '../../foundation/math/regionEdges';
import { roundCoordinate, roundToStep, sumBy, toRadians } from '../../foundation/math/scalar';
import { getVectorAngle } from '../../foundation/math/vector';
import type { RoofShape } from '../../model/schemas/roofSchema';
import { subtractHiddenParts, type HiddenRoofPart } from './hiddenRoofParts';
import { NO_OBSTACLES, type RoofObstacles } from './roofCoverage';
import { computeRoofLines, type RoofLine } from './roofLines';
import { getPlaneRise, type RoofPlane } from './roofPlanes';
import { computeRoofSurface, type RoofSurface } from './roofSurface';

interface RoofDrainage {
  /** The lines that have a gutter. */
  eaves: RoofLine[];
  gutterLength: number;
  defaultDownpipeCount: number;
}

export interface RoofGeometry extends RoofDrainage {
  /** The plan extent, including the overhang. A roof that is entirely hidden keeps it, so that the plan shows it. */
  regions: Region[];
  planes: RoofPlane[];
  lines: RoofLine[];
  /** Sloped area in m². */
  area: number;
  /** Height of the highest point above the lowest eave. */
  ridgeRise: number;
  /** Downhill direction of the largest plane, in degrees from +x. */
  direction: number;
}

export const GUTTER_LENGTH_PER_DOWNPIPE = 10;
const MIN_DOWNPIPE_COUNT = 2;
const GUTTER_LENGTH_STEP = 0.01;

function getDefaultDownpipeCount(gutterLength: number): number {
  if (gutterLength === 0) return 0;
  const roundedLength = roundToStep(gutterLength, GUTTER_LENGTH_STEP);
  return Math.max(MIN_DOWNPIPE_COUNT, Math.ceil(roundedLength / GUTTER_LENGTH_PER_DOWNPIPE));
}

export function createRoofDrainage(eaves: RoofLine[]): RoofDrainage {
  const gutterLength = getTotalLength(eaves.map((eave) => eave.segment));
  return { eaves, gutterLength, defaultDownpipeCount: getDefaultDownpipeCount(gutterLength) };
}

export function createRoofGeometry(
  roof: RoofShape,
  surface: RoofSurface,
  hiddenParts: HiddenRoofPart[],
): RoofGeometry {
  const { coverage } = surface;
  const partsByPlane = groupItems(hiddenParts, (part) => part.plane);
  const planes = surface.planes.flatMap((plane) => {
    const parts = partsByPlane.get(plane);
    return parts ? subtractHiddenParts([plane.region], parts).map((region) => ({ ...plane, region })) : plane;
  });
  const lines = computeRoofLines(roof.type, planes, coverage, hiddenParts);
  const rises = planes.flatMap((plane) => plane.region.polygon.map((point) => getPlaneRise(plane, point)));
  const largestPlane = findMinimum(surface.planes, (plane) => -getRegionArea(plane.region));
  return {
    regions: planes.length > 0 ? subtractHiddenParts(coverage.regions, hiddenParts) : coverage.regions,
    planes,
    lines,
    ...createRoofDrainage(lines.filter((line) => line.kind === 'eave')),
    area: sumBy(planes, (plane) => getRegionArea(plane.region) / Math.cos(toRadians(plane.pitch))),
    ridgeRise: Math.max(0, ...rises),
    direction: roof.direction ?? roundCoordinate(getVectorAngle(largestPlane?.uphill ?? [0, 1]) + 180),
  };
}

/** Returns the surface of `roof`, with heights relative to its lowest eave. */
export function computeRoofGeometry(roof: RoofShape, obstacles: RoofObstacles = NO_OBSTACLES): RoofGeometry {
  return createRoofGeometry(roof, computeRoofSurface(roof, obstacles), []);
}
