import { intersectShapes, unionShapes } from '../../foundation/math/clipping';
import { findMinimum } from '../../foundation/math/collections';
import type { Point, Region } from '../../foundation/math/point';
import {
  clipToHalfPlane,
  getOutwardNormal,
  getRegionEdges,
  getTotalLength,
} from '../../foundation/math/regionEdges';
import { toRadians } from '../../foundation/math/scalar';
import type { Segment } from '../../foundation/math/segment';
import {
  getDistance,
  getDotProduct,
  getLeftNormal,
  getUnitVector,
  offsetPoint,
  scaleVector,
} from '../../foundation/math/vector';
import { DEFAULT_FRONT_DIRECTION, type RoofShape } from '../../model/schemas/roofSchema';
import { absorbArea, createGableEnds, findWingEnds } from './gableEnds';
import { mergeRegions, removeThinParts, splitAtThinParts } from './regionCleanup';
import type { RoofCoverage } from './roofCoverage';
import { EDGE_TOLERANCE, getSegmentOverlap, subtractOverlaps } from './segmentOverlap';
import { computeSkeletonFaces, createSkeletonFace, getEdgeDistance, type SkeletonFace } from './skeleton';

/** An unbounded plane of a roof. */
export interface Slope {
  /** Unit plan vector in the direction of steepest ascent. */
  uphill: Point;
  pitch: number;
  /** Tangent of `pitch`. */
  slope: number;
  /** Height of the plane at the plan origin, above the roof's lowest eave. */
  originRise: number;
  /** Vertical distance to the underside, where it differs from that of the roof. */
  depth?: number;
}

/** One planar part of a roof's surface. */
export interface RoofPlane extends Slope {
  region: Region;
}

export const MANSARD_LOWER_PITCH = 70;
const MANSARD_LOWER_RUN = 0.8;
/** Length in meters by which an edge at the front takes precedence as the low edge of a single plane. */
const FRONT_BIAS = 0.01;

/** Returns the height of `plane` at `point`, above the roof's lowest eave. */
export function getPlaneRise({ uphill, slope, originRise }: Slope, point: Point): number {
  return originRise + slope * getDotProduct(uphill, point);
}

function getFrontVector(roof: RoofShape): Point {
  return getUnitVector(roof.frontDirection ?? DEFAULT_FRONT_DIRECTION);
}

/** Returns the direction away from the longest contact with a higher wall, or else towards the longest edge. */
function getDownhillDirection(roof: RoofShape, { regions, contacts }: RoofCoverage): Point {
  if (roof.direction !== undefined) return getUnitVector(roof.direction);
  const edges =
    contacts.length > 0
      ? contacts.map(([start, end]): Segment => [end, start])
      : regions.flatMap(getRegionEdges);
  const lowEdge = findMinimum(
    edges,
    (edge) =>
      -FRONT_BIAS * getDotProduct(getOutwardNormal(edge), getFrontVector(roof)) -
      getDistance(edge[0], edge[1]),
  );
  return lowEdge ? getOutwardNormal(lowEdge) : [0, -1];
}

/** Returns a face that rises against `downhill` over the fraction `depthRatio` of the extent of `regions`. */
function createSpanningFace(regions: Region[], downhill: Point, depthRatio: number): SkeletonFace {
  const points = regions.flatMap((region) => region.polygon);
  const edgeDirection = getLeftNormal(downhill);
  const depths = points.map((point) => getDotProduct(point, downhill));
  const positions = points.map((point) => getDotProduct(point, edgeDirection));
  const edgeOrigin = scaleVector(downhill, Math.max(...depths));
  const start = offsetPoint(edgeOrigin, edgeDirection, Math.min(...positions) - 1);
  const end = offsetPoint(edgeOrigin, edgeDirection, Math.max(...positions) + 1);
  const depth = (Math.max(...depths) - Math.min(...depths)) * depthRatio;
  const polygon = [
    offsetPoint(start, downhill, 1),
    offsetPoint(end, downhill, 1),
    offsetPoint(end, downhill, -depth),
    offsetPoint(start, downhill, -depth),
  ];
  return createSkeletonFace([start, end], polygon);
}

function isEdgeAbutting(edge: Segment, roof: RoofShape, coverage: RoofCoverage): boolean {
  const overlaps = coverage.contacts
    .filter((contact) => getDotProduct(getOutwardNormal(contact), getOutwardNormal(edge)) > 0)
    .map((contact) => getSegmentOverlap(edge, contact, roof.overhang + EDGE_TOLERANCE))
    .filter((overlap) => overlap !== null);
  const freeLength = getTotalLength(subtractOverlaps(edge, overlaps));
  return overlaps.length > 0 && freeLength < 2 * (roof.overhang + EDGE_TOLERANCE);
}

/**
 * Gives the area that the edges of the floor above would drain to the roof's own faces. It would otherwise rise
 * against the wall as a flap.
 */
function removeUpperFloorFaces(faces: SkeletonFace[], { regions, eaveEdges }: RoofCoverage): SkeletonFace[] {
  const ownFaces = faces.filter(({ edge }) =>
    eaveEdges.some((eaveEdge) => getSegmentOverlap(edge, eaveEdge)),
  );
  const upperFaces = faces.filter((face) => !ownFaces.includes(face));
  const upperPolygons = upperFaces.map((face) => face.polygon);
  const flaps = intersectShapes(mergeRegions(unionShapes(upperPolygons)), regions).flatMap(splitAtThinParts);
  const clipUpperFaces = (flap: Region): SkeletonFace[] =>
    upperFaces.flatMap((face) =>
      intersectShapes([face.polygon], [flap]).map(({ polygon }) => ({ ...face, polygon })),
    );
  return flaps.reduce(
    (currentFaces, flap) =>
      absorbArea(currentFaces, flap.polygon) ?? [...currentFaces, ...clipUpperFaces(flap)],
    ownFaces,
  );
}

/** Returns null for a roof that the skeleton does not shape, such as a gable on an outline without wings. */
function findSkeletonFaces(roof: RoofShape, coverage: RoofCoverage): SkeletonFace[] | null {
  const isGable = roof.type === 'gable';
  if (roof.type === 'flat' || roof.type === 'modern' || (isGable && roof.direction !== undefined))
    return null;
  const regionFaces = coverage.skeletonRegions.map(computeSkeletonFaces);
  if (!regionFaces.every((faces) => faces !== null)) return null;

  const faces = regionFaces.flat();
  const wingEnds = isGable ? findWingEnds(faces, getFrontVector(roof)) : [];
  const hasCourtyard = coverage.skeletonRegions.some((region) => region.holes.length > 0);
  if (isGable && wingEnds.length === 0 && !hasCourtyard) return null;
  const abuttingEdges = faces.map((face) => face.edge).filter((edge) => isEdgeAbutting(edge, roof, coverage));
  const isEnclosed = abuttingEdges.length === faces.length;
  const freeFaces = isEnclosed ? faces : createGableEnds(faces, abuttingEdges);
  // A ridge runs into a higher wall, unless the roof is so shallow that it only leans against it.
  const freeWingEnds = isGable ? findWingEnds(freeFaces, getFrontVector(roof)) : [];
  const gabledFaces = createGableEnds(freeFaces, freeWingEnds.length > 0 ? freeWingEnds : wingEnds);
  return coverage.contacts.length > 0 ? removeUpperFloorFaces(gabledFaces, coverage) : gabledFaces;
}

interface PlanePart extends Slope {
  polygon: Point[];
}

/** Returns the plane over `face` that has the height `rise` at the plan distance `run` from its edge. */
function createPlanePart(face: SkeletonFace, pitch: number, run: number = 0, rise: number = 0): PlanePart {
  const { polygon, uphill, edge } = face;
  const slope = Math.tan(toRadians(pitch));
  return { polygon, uphill, pitch, slope, originRise: rise - slope * (run + getDotProduct(uphill, edge[0])) };
}

function createMansardParts(face: SkeletonFace, pitch: number): PlanePart[] {
  const getUpperRun = (point: Point): number => getEdgeDistance(face, point) - MANSARD_LOWER_RUN;
  const lowerFace = { ...face, polygon: clipToHalfPlane(face.polygon, (point) => -getUpperRun(point)) };
  const upperFace = { ...face, polygon: clipToHalfPlane(face.polygon, getUpperRun) };
  const lowerPart = createPlanePart(lowerFace, MANSARD_LOWER_PITCH);
  return [
    lowerPart,
    createPlanePart(upperFace, pitch, MANSARD_LOWER_RUN, lowerPart.slope * MANSARD_LOWER_RUN),
  ];
}

/** Returns planes that cover `coverage.regions` exactly and meet without gaps. */
export function computeRoofPlanes(roof: RoofShape, coverage: RoofCoverage): RoofPlane[] {
  const { regions } = coverage;
  if (regions.length === 0) return [];
  const skeletonFaces = findSkeletonFaces(roof, coverage);
  const downhill = getDownhillDirection(roof, coverage);
  const isSinglePlane = roof.type === 'flat' || roof.type === 'modern';
  const faces =
    skeletonFaces ??
    (isSinglePlane
      ? [createSpanningFace(regions, downhill, 2)]
      : [downhill, scaleVector(downhill, -1)].map((direction) =>
          createSpanningFace(regions, direction, 0.5),
        ));

  const needsClipping = !skeletonFaces || coverage.skeletonRegions !== regions;
  return faces
    .flatMap((face) =>
      roof.type === 'mansard' ? createMansardParts(face, roof.pitch) : [createPlanePart(face, roof.pitch)],
    )
    .flatMap(({ polygon, ...plane }) => {
      const planeRegions = needsClipping ? intersectShapes([polygon], regions) : unionShapes([polygon]);
      return removeThinParts(planeRegions).map((region) => ({ ...plane, region }));
    });
}
