import { applyOffsets, intersectShapes, subtractShapes } from '../../foundation/math/clipping';
import type { Point, Region } from '../../foundation/math/point';
import { getOutlineDistance, getRegionRings, isPointInRegion } from '../../foundation/math/polygon';
import { createOutwardStrip, getRegionEdges, removeSlivers } from '../../foundation/math/regionEdges';
import type { Segment } from '../../foundation/math/segment';
import { getDirection, getDistance, offsetPoint } from '../../foundation/math/vector';
import type { RoofShape } from '../../model/schemas/roofSchema';
import { mergeRegions, removeThinParts } from './regionCleanup';
import { EDGE_TOLERANCE, getSegmentOverlap } from './segmentOverlap';

/** The parts of a building that a roof ends against. */
export interface RoofObstacles {
  /** Footprints of the floor above. */
  upperRegions: Region[];
  /** Indoor areas of the roof's own floor that lie outside its outline. */
  adjoiningRegions: Region[];
  /** Center lines of the walls that are higher than the roof's base. */
  higherWalls: Segment[];
}

/** The plan extent of a roof. */
export interface RoofCoverage {
  /** The outline with its overhang, minus the obstacles. */
  regions: Region[];
  /** The regions whose skeleton shapes the roof. They include the floor above, so that ridges run into it. */
  skeletonRegions: Region[];
  /** The edges of the outline with its overhang, before obstacles remove any part. */
  eaveEdges: Segment[];
  /** The parts of the outline that lie against an obstacle. */
  contacts: Segment[];
  /** Every segment along which the boundary of `regions` takes no gutter. */
  abutments: Segment[];
}

export const NO_OBSTACLES: RoofObstacles = { upperRegions: [], adjoiningRegions: [], higherWalls: [] };

/** An outline edge within this many meters of a wall's center line lies on that wall. */
export const WALL_CONTACT_DISTANCE = 0.3 + EDGE_TOLERANCE;

export function getOutlineRegion({ outline, holes = [] }: Pick<RoofShape, 'outline' | 'holes'>): Region {
  return { polygon: outline, holes };
}

/** Lengthens `contact` to `distance` past each corner of the outline that is at one of its ends, or on a wall's face there. */
function extendAtCorners([start, end]: Segment, corners: Point[], distance: number): Segment {
  const direction = getDirection(start, end);
  const getExtension = (point: Point): number => {
    const gap = Math.min(...corners.map((corner) => getDistance(corner, point)));
    return gap < WALL_CONTACT_DISTANCE ? gap + distance : 0;
  };
  return [
    offsetPoint(start, direction, -getExtension(start)),
    offsetPoint(end, direction, getExtension(end)),
  ];
}

/** Offsets too far and back again, so that two overhangs that just touch become one. */
function addOverhang(regions: Region[], overhang: number): Region[] {
  return removeSlivers(applyOffsets(regions, [overhang + EDGE_TOLERANCE, -EDGE_TOLERANCE]));
}

function isWellInside(point: Point, region: Region): boolean {
  return (
    isPointInRegion(point, region) &&
    getRegionRings(region).every((ring) => getOutlineDistance(point, ring) > EDGE_TOLERANCE)
  );
}

export function computeRoofCoverage(roof: RoofShape, obstacles: RoofObstacles): RoofCoverage {
  const { upperRegions, adjoiningRegions, higherWalls } = obstacles;
  const outlineRegions = removeSlivers(subtractShapes([roof.outline], roof.holes ?? []));
  const eaveRegions = addOverhang(outlineRegions, roof.overhang);
  const eaveEdges = eaveRegions.flatMap(getRegionEdges);
  const obstacleRegions = [...upperRegions, ...adjoiningRegions];
  const obstacleEdges = obstacleRegions.flatMap(getRegionEdges);
  const outlineEdges = outlineRegions.flatMap(getRegionEdges);
  const contacts = [...obstacleEdges, ...higherWalls].flatMap((obstacleEdge) =>
    outlineEdges
      .map((edge) => getSegmentOverlap(edge, obstacleEdge, WALL_CONTACT_DISTANCE))
      .filter((overlap) => overlap !== null),
  );
  if (obstacleRegions.length === 0 && contacts.length === 0) {
    return { regions: eaveRegions, skeletonRegions: eaveRegions, eaveEdges, contacts, abutments: [] };
  }

  const corners = outlineEdges.map(([start]) => start);
  const stripDepth = 2 * roof.overhang;
  const extendedContacts = contacts.map((contact) => extendAtCorners(contact, corners, stripDepth));
  const strips = extendedContacts.map((contact) => createOutwardStrip(contact, stripDepth));
  const removedRegions = [...subtractShapes(strips, outlineRegions), ...obstacleRegions];
  const hasFloorAbove = upperRegions.length > 0;
  const buildingRegions = hasFloorAbove
    ? addOverhang(mergeRegions([...outlineRegions, ...upperRegions]), roof.overhang)
    : eaveRegions;
  const overlapsOutline = (region: Region): boolean =>
    corners.some((corner) => isWellInside(corner, region)) ||
    removeSlivers(intersectShapes([region], outlineRegions)).length > 0;
  const regions = subtractShapes(
    hasFloorAbove ? intersectShapes(eaveRegions, buildingRegions) : eaveRegions,
    removedRegions,
  );
  return {
    regions: removeThinParts(regions).filter(overlapsOutline),
    skeletonRegions: buildingRegions.filter(overlapsOutline),
    eaveEdges,
    contacts,
    abutments: [...extendedContacts, ...obstacleEdges],
  };
}
