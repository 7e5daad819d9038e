import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { intersectShapes } from '../../foundation/math/clipping';
import { groupItems } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import {
  clipToHalfPlane,
  createOutwardStrip,
  getRegionEdges,
  removeSlivers,
} from '../../foundation/math/regionEdges';
import { getSegmentDistance, type Segment } from '../../foundation/math/segment';
import {
  getDirection,
  getLeftNormal,
  interpolatePoint,
  offsetPoint,
  scaleVector,
} from '../../foundation/math/vector';
import { toPlanPoint } from '../../foundation/math/vector3';
import { createPrism } from '../solids/primitives';
import type { Face, Solid } from '../solids/solid';
import { sweepRoofLine } from './lineSweep';
import type { PlacedRoof } from './placedRoof';
import { getOutlineRegion } from './roofCoverage';
import { cutRoofPlane } from './roofCuts';
import { getCrossSlope, type RoofLine, type RoofLineKind } from './roofLines';
import { getSurfaceElevation, getUndersideElevation, type RoofPlacement } from './roofPlacement';
import type { RoofPlane } from './roofPlanes';
import { EDGE_TOLERANCE } from './segmentOverlap';

/** A folded strip that covers a roof line, with one wing on each side. */
interface TrimSection {
  wingWidth: number;
  /** Thickness at the outer edge of a wing. */
  edgeThickness: number;
  /** Thickness near the fold. */
  crownThickness: number;
  extension: number;
  /** Defaults to the roof's material. */
  materialId?: string;
}

const TRIM_SECTIONS: Partial<Record<RoofLineKind, TrimSection>> = {
  ridge: { wingWidth: 0.15, edgeThickness: 0.035, crownThickness: 0.07, extension: 0.05 },
  hip: { wingWidth: 0.13, edgeThickness: 0.03, crownThickness: 0.06, extension: 0.01 },
  verge: { wingWidth: 0.08, edgeThickness: 0.022, crownThickness: 0.022, extension: 0.004 },
  valley: {
    wingWidth: 0.09,
    edgeThickness: 0.012,
    crownThickness: 0.012,
    extension: 0.004,
    materialId: 'zinc',
  },
};
/** Position of the crown along a wing, as a fraction of its width. */
const CROWN_RATIO = 0.3;
const BOARD_MATERIAL_ID = FIXTURE_APPEARANCES.whiteTrim.id;
const CLOSURE_MATERIAL_ID = 'clapboard-white';
const CLOSURE_THICKNESS = 0.02;
const FOLD: Point = [0, 0];

function getTrimProfile({ segment, plane, adjacentPlane }: RoofLine, section: TrimSection): Point[] {
  const leftWing = getDirection(FOLD, [-1, -getCrossSlope(plane, segment)]);
  const rightWing = getDirection(FOLD, adjacentPlane ? [1, getCrossSlope(adjacentPlane, segment)] : [0, -1]);
  const getWingPoints = (wing: Point, normal: Point): Point[] => {
    const edge = scaleVector(wing, section.wingWidth);
    const crown = offsetPoint(scaleVector(edge, CROWN_RATIO), normal, section.crownThickness);
    return [edge, offsetPoint(edge, normal, section.edgeThickness), crown];
  };
  return [
    FOLD,
    ...getWingPoints(rightWing, getLeftNormal(rightWing)),
    ...getWingPoints(leftWing, scaleVector(getLeftNormal(leftWing), -1)).reverse(),
  ];
}

export function createTrimFaces(placedRoof: RoofPlacement, line: RoofLine): Face[][] {
  const section = TRIM_SECTIONS[line.kind];
  if (!section) return [];
  const { extension, materialId = placedRoof.roof.materialId } = section;
  return [sweepRoofLine(placedRoof, line, { profile: getTrimProfile(line, section), materialId, extension })];
}

/** Returns the slab of `plane`, with a soffit beneath it and boards along its `freeEdges`. */
export function createSlabFaces(placedRoof: RoofPlacement, plane: RoofPlane, freeEdges: Segment[]): Face[] {
  const [top, bottom, ...sides] = createPrism({
    outline: plane.region,
    top: (point) => getSurfaceElevation(placedRoof, plane, point),
    bottom: (point) => getUndersideElevation(placedRoof, plane, point),
    materialId: placedRoof.roof.materialId,
    bottomMaterialId: BOARD_MATERIAL_ID,
  });
  const isFascia = ({ vertices }: Face): boolean => {
    const midpoint = interpolatePoint(toPlanPoint(vertices[0]), toPlanPoint(vertices[1]), 0.5);
    return freeEdges.some((segment) => getSegmentDistance(midpoint, ...segment) < EDGE_TOLERANCE);
  };
  return [
    { ...top, textureAxis: [plane.uphill[1], -plane.uphill[0], 0] },
    bottom,
    ...sides.map((side) => (isFascia(side) ? { ...side, materialId: BOARD_MATERIAL_ID } : side)),
  ];
}

/**
 * Returns a panel that closes the attic along an abutment, for where no wall reaches the roof. Against a higher
 * roof, it stands on this roof and closes the attic of the other one.
 */
function createClosureFaces(
  placedRoof: PlacedRoof,
  { kind, segment, plane, hiddenPart }: RoofLine,
): Face[][] {
  if (kind !== 'abutment') return [];
  const { roof, atticElevation } = placedRoof;
  const getBottomElevation = (point: Point): number =>
    hiddenPart ? getSurfaceElevation(placedRoof, plane, point) : atticElevation;
  const getTopElevation = (point: Point): number =>
    hiddenPart
      ? getSurfaceElevation(placedRoof, hiddenPart.upperPlane, point) - hiddenPart.upperDepth
      : getUndersideElevation(placedRoof, plane, point);
  const strip = clipToHalfPlane(
    createOutwardStrip(segment, -CLOSURE_THICKNESS),
    (point) => getTopElevation(point) - getBottomElevation(point) - EDGE_TOLERANCE,
  );
  return removeSlivers(intersectShapes([strip], [getOutlineRegion(roof)])).map((outline) =>
    createPrism({
      outline,
      bottom: getBottomElevation,
      top: getTopElevation,
      materialId: CLOSURE_MATERIAL_ID,
    }),
  );
}

/** Returns the slabs of a roof, and its ridge, hip, verge and valley trim. */
export const getCoveringSolids = memoizeByReference((placedRoof: PlacedRoof): Solid[] => {
  const { lines } = placedRoof.geometry;
  const holes = placedRoof.cuts.map(({ hole }) => hole);
  const holeEdges = holes.flatMap(getRegionEdges);
  const freeLinesByPlane = groupItems(
    lines.filter((line) => !line.adjacentPlane),
    (line) => line.plane,
  );
  return [
    ...placedRoof.uncutPlanes.flatMap((plane) => {
      const freeEdges = (freeLinesByPlane.get(plane) ?? []).map(({ segment }) => segment).concat(holeEdges);
      return cutRoofPlane(plane, holes).map((part) => createSlabFaces(placedRoof, part, freeEdges));
    }),
    ...lines.flatMap((line) => createTrimFaces(placedRoof, line)),
    ...lines.flatMap((line) => createClosureFaces(placedRoof, line)),
  ].map((faces) => ({ elementId: placedRoof.roof.id, layer: 'roofs', faces }));
});
