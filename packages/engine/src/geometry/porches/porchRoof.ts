import { findMinimum } from '../../foundation/math/collections';
import { getIntervalLength } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { clampValue, roundCoordinate, toDegrees, toRadians } from '../../foundation/math/scalar';
import { roundPoint } from '../../foundation/math/vector';
import { getFloor } from '../../model/queries/floorQueries';
import { getRoomLevel } from '../../model/queries/roomUsage';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { expandToCenterLines } from '../floors/centerLineFootprint';
import { getRoomBoundary, mergeBoundaryParts } from '../rooms/roomBoundary';
import { toWallCoordinates } from '../walls/wallAxis';
import { getFloorWallGraph } from '../walls/wallGraph';

/** Height of the underside above the porch's floor at the low edge. It leaves 2.1 m under the beam. */
const MIN_EAVE_HEIGHT = 2.26;
/** Keeps the upper edge below the surface of a flat roof on the same wall. */
const TOP_CLEARANCE = 0.02;
const PITCH_RANGE = { min: 2, max: 15 };

/** Returns the wall with which a porch or balcony has the longest contact. */
export function findHostWall(project: Project, room: Room): Wall | undefined {
  return findMinimum(
    mergeBoundaryParts(getRoomBoundary(project, room)),
    ({ intervals }) => -roundCoordinate(Math.max(...intervals.map(getIntervalLength))),
  )?.wall;
}

function getDepth(outline: Point[], wall: Wall): number {
  return Math.max(...outline.map((corner) => Math.abs(toWallCoordinates(wall, corner)[1])));
}

/**
 * Returns the shape of a roof that descends from the top of the host wall of `porch`. The default pitch is the steepest
 * that keeps `MIN_EAVE_HEIGHT`. A steeper `customPitch` keeps that height too, and meets the house higher up.
 */
export function fitPorchRoof(
  project: Project,
  porch: Room,
  customPitch?: number,
): Pick<Roof, 'outline' | 'pitch' | 'baseHeight'> {
  const graph = getFloorWallGraph(project, porch.floorId);
  const outline = expandToCenterLines(graph, porch.polygon).map(roundPoint);
  const wall = findHostWall(project, porch);
  const depth = wall ? getDepth(outline, wall) : 0;
  const topHeight =
    Math.min(wall?.height ?? Infinity, getFloor(project, porch.floorId).height) - TOP_CLEARANCE;
  const minBaseHeight = getRoomLevel(porch) + MIN_EAVE_HEIGHT;
  const maxPitch = Math.floor(toDegrees(Math.atan2(topHeight - minBaseHeight, depth)));
  const pitch = customPitch ?? clampValue(maxPitch, PITCH_RANGE.min, PITCH_RANGE.max);
  const baseHeight = Math.max(topHeight - depth * Math.tan(toRadians(pitch)), minBaseHeight);
  return { outline, pitch, baseHeight: roundCoordinate(baseHeight) };
}
