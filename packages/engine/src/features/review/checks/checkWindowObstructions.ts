import { doBoundsIntersect, expandBounds, getBounds } from '../../../foundation/math/bounds';
import { divideInterval, isInInterval } from '../../../foundation/math/interval';
import type { Point } from '../../../foundation/math/point';
import { areParallel } from '../../../foundation/math/vector';
import { doesOpeningFit } from '../../../geometry/openings/openingFit';
import { getOpeningHost } from '../../../geometry/openings/openingHost';
import {
  getOpeningCenter,
  getOpeningInterval,
  getWallOpenings,
} from '../../../geometry/openings/openingQueries';
import { getPlacedRoof } from '../../../geometry/roofs/placedRoof';
import { findRoofPlanesAt } from '../../../geometry/roofs/roofElevation';
import { getSurfaceElevation, getUndersideElevation } from '../../../geometry/roofs/roofPlacement';
import {
  getWallDirection,
  getWallPoint,
  getWallSegment,
  toWallCoordinates,
  WALL_SIDES,
} from '../../../geometry/walls/wallAxis';
import { getFloorWallGraph, type WallBody } from '../../../geometry/walls/wallGraph';
import type { Opening } from '../../../model/schemas/openingSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Roof } from '../../../model/schemas/roofSchema';
import type { Wall } from '../../../model/schemas/wallSchema';
import { getSillElevation } from '../buriedDoors';
import { CLEARANCE_TOLERANCE, getApproachZones } from '../doorClearance';
import { searchBlockingWalls } from '../obstacles';
import { createIssue, type ReviewIssue } from '../reviewIssue';
import { getFacePoint } from '../zones';
import { findWallOverlaps } from './checkWallOverlaps';

/** A wall or roof within this distance of a wall's face touches its windows. */
const CONTACT_DISTANCE = 0.05;
const ROOF_SAMPLE_SPACING = 0.25;

/** Returns true if `other` is a second leaf of `wall`, with an opening in line with `window`. */
function hasAlignedOpening(project: Project, other: Wall, wall: Wall, window: Opening): boolean {
  const [distance] = toWallCoordinates(other, getWallPoint(wall, getOpeningCenter(window)));
  return (
    areParallel(getWallDirection(wall), getWallDirection(other)) &&
    getWallOpenings(project, other.id).some((opening) => isInInterval(distance, getOpeningInterval(opening)))
  );
}

/** Returns a wall that ends in `window` or covers it, unless `overlappingWalls` already reports that wall. */
function findCrossingWall(project: Project, body: WallBody, window: Opening): Wall | undefined {
  const { wall } = body;
  const graph = getFloorWallGraph(project, wall.floorId);
  const zones = getApproachZones(wall, window, { depth: CONTACT_DISTANCE, inset: CLEARANCE_TOLERANCE });
  const heights = { start: window.sill + CLEARANCE_TOLERANCE, end: window.sill + window.height };
  return searchBlockingWalls(project, wall.floorId, zones, heights)
    .filter((other) => !hasAlignedOpening(project, other, wall, window))
    .find((other) => findWallOverlaps(graph, body).every((overlap) => overlap.other.wall !== other));
}

function getContactPoints(wall: Wall, window: Opening): Point[] {
  return divideInterval(getOpeningInterval(window), ROOF_SAMPLE_SPACING).flatMap((distance) =>
    WALL_SIDES.map((side) => getFacePoint(wall, side, distance, CONTACT_DISTANCE)),
  );
}

/** Returns a roof that meets `wall` between the sill and the head of `window`. */
function findCrossingRoof(project: Project, wall: Wall, window: Opening): Roof | undefined {
  const sillElevation = getSillElevation(project, wall, window);
  const minElevation = sillElevation + CLEARANCE_TOLERANCE;
  const maxElevation = sillElevation + window.height - CLEARANCE_TOLERANCE;
  const bounds = getBounds(getWallSegment(wall));
  return project.roofs
    .map((roof) => getPlacedRoof(project, roof))
    .filter(
      ({ eaveElevation, depth, surface }) =>
        eaveElevation - depth < maxElevation &&
        doBoundsIntersect(expandBounds(surface.bounds, wall.thickness), bounds),
    )
    .find((placedRoof) =>
      getContactPoints(wall, window).some((point) =>
        findRoofPlanesAt(placedRoof, point).some(
          (plane) =>
            getSurfaceElevation(placedRoof, plane, point) > minElevation &&
            getUndersideElevation(placedRoof, plane, point) < maxElevation,
        ),
      ),
    )?.roof;
}

function checkWindow(project: Project, body: WallBody, window: Opening): ReviewIssue[] {
  const { wall } = body;
  const location = { floorId: wall.floorId, position: getWallPoint(wall, getOpeningCenter(window)) };
  const crossingWall = findCrossingWall(project, body, window);
  const roof = findCrossingRoof(project, wall, window);
  return [
    crossingWall &&
      createIssue('blockedWindow', { ...location, elementId: window.id, relatedElementId: crossingWall.id }),
    roof && createIssue('roofAcrossWindow', { ...location, elementId: roof.id, relatedElementId: window.id }),
  ].filter((issue) => issue !== undefined);
}

/** Reports the walls and roofs that cross a window that fits its wall. */
export function checkWindowObstructions(project: Project, floorId: string): ReviewIssue[] {
  return getFloorWallGraph(project, floorId).bodies.flatMap((body) =>
    getWallOpenings(project, body.wall.id)
      .filter(
        (opening) =>
          opening.kind === 'window' &&
          doesOpeningFit(opening, getOpeningHost(project, opening, body.wall), []),
      )
      .flatMap((window) => checkWindow(project, body, window)),
  );
}
