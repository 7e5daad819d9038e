import { doBoundsIntersect, expandBounds, getBounds } from '../../foundation/math/bounds';
import { getIntervalLength, splitInterval, subtractIntervals } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { getPolygonEdges, getRegionRings } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import type { Segment } from '../../foundation/math/segment';
import { getFloorEntities } from '../../model/queries/entities';
import type { Divider } from '../../model/schemas/dividerSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { findAxisOverlap, getAxisPart, projectOnAxis } from '../walls/dividerGeometry';
import {
  createWallAxis,
  getWallBounds,
  getWallPoint,
  toWallCoordinates,
  type WallAxis,
} from '../walls/wallAxis';
import { findFaceContacts } from '../walls/wallFaces';
import { getFloorWallGraph } from '../walls/wallGraph';
import { findRoomAt } from './roomQueries';

/** A part of a room's outline that is a divider, with one neighbor behind it. */
export interface OpenEdge {
  divider: Divider;
  /** The room is to its left. */
  segment: Segment;
  /** Undefined if no room lies behind the divider. */
  neighbor: Room | undefined;
}

const MIN_OPEN_LENGTH = 5 * TOLERANCE;
const NEIGHBOR_PROBE_DISTANCE = 2 * TOLERANCE;

/** Returns the distances along `axis` of the room corners on its line. */
function getCornerDistances(project: Project, floorId: string, axis: WallAxis): number[] {
  return getFloorEntities(project.rooms, floorId)
    .flatMap((room) => getRegionRings(room).flat())
    .map((corner) => toWallCoordinates(axis, corner))
    .filter(([, leftOffset]) => Math.abs(leftOffset) < TOLERANCE)
    .map(([distance]) => distance);
}

function getRingOpenEdges(project: Project, floorId: string, ring: Point[], dividers: Divider[]): OpenEdge[] {
  const contacts = findFaceContacts(getFloorWallGraph(project, floorId), ring);
  return getPolygonEdges(ring).flatMap((edge, edgeIndex) => {
    const axis = createWallAxis(...edge);
    const wallIntervals = contacts
      .filter((contact) => contact.edgeIndex === edgeIndex)
      .map((contact) => projectOnAxis(axis, getAxisPart(contact.body.wall, contact)));
    return dividers.flatMap((divider) => {
      const overlap = findAxisOverlap(axis, divider);
      if (!overlap) return [];
      return subtractIntervals(overlap, wallIntervals)
        .flatMap((interval) => splitInterval(interval, getCornerDistances(project, floorId, axis)))
        .filter((interval) => getIntervalLength(interval) > MIN_OPEN_LENGTH)
        .map((interval) => {
          const probePoint = getWallPoint(
            axis,
            (interval.start + interval.end) / 2,
            -NEIGHBOR_PROBE_DISTANCE,
          );
          return {
            divider,
            segment: getAxisPart(axis, interval),
            neighbor: findRoomAt(project, floorId, probePoint),
          };
        });
    });
  });
}

export function getOpenEdges(project: Project, room: Room): OpenEdge[] {
  const bounds = expandBounds(getBounds(room.polygon), TOLERANCE);
  const dividers = getFloorEntities(project.dividers, room.floorId).filter((divider) =>
    doBoundsIntersect(getWallBounds(divider), bounds),
  );
  if (dividers.length === 0) return [];
  return getRegionRings(room).flatMap((ring) => getRingOpenEdges(project, room.floorId, ring, dividers));
}

/** Returns the rooms that `divider` bounds. */
export function getDividerRooms(project: Project, divider: Divider): Room[] {
  return getFloorEntities(project.rooms, divider.floorId).filter((room) =>
    getOpenEdges(project, room).some((edge) => edge.divider === divider),
  );
}
