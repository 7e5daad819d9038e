import { memoizeByValue } from '../../foundation/caches/valueCache';
import type { Point } from '../../foundation/math/point';
import { createRectangle, isPointInAnyRegion, isPointInPolygon } from '../../foundation/math/polygon';
import { getDirection, getDistance, getVectorAngle, interpolatePoint } from '../../foundation/math/vector';
import { toPlanPoint, toPoint3 } from '../../foundation/math/vector3';
import { getFloorEntities } from '../../model/queries/entities';
import { getFloor } from '../../model/queries/floorQueries';
import { getRoomLevel, getRailingStyle } from '../../model/queries/roomUsage';
import type { Floor } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { getElevatorGeometry, getFloorElevators } from '../elevators/elevatorGeometry';
import { trimSolidsAtRoofs } from '../headroom/trimSolids';
import { hasDetail } from '../model-detail/modelDetail';
import type { Railing } from '../railings/railing';
import { createRailingSegments, trimSegment } from '../railings/railingSegments';
import { getRailingSolids } from '../railings/railingSolids';
import { getRampGeometry } from '../ramps/rampGeometry';
import { getOpenEdges } from '../rooms/openEdges';
import { getSlabRegions } from '../slabs/slabRegions';
import type { Solid } from '../solids/solid';
import { getStairGeometry } from '../stairs/stairGeometry';

const ELEVATOR_EXIT_WIDTH = 0.9;

function createExitArea([innerPoint, outerPoint]: Point[], width: number): Point[] {
  const center = interpolatePoint(innerPoint, outerPoint, 0.5);
  return createRectangle(
    center,
    getDistance(innerPoint, outerPoint),
    width,
    getVectorAngle(getDirection(innerPoint, outerPoint)),
  );
}

/** Returns the areas in which the stairs, ramps and elevators meet a floor. */
function getExitAreas(project: Project, floor: Floor): Point[][] {
  const flights = [
    ...project.stairs.map((stair) => ({ width: stair.width, ...getStairGeometry(project, stair) })),
    ...project.ramps.map((ramp) => ({ width: ramp.width, ...getRampGeometry(project, ramp) })),
  ];
  return [
    ...flights.flatMap(({ walkLine, width }) =>
      [walkLine.slice(0, 2), walkLine.slice(-2)]
        .filter(
          (points) => points.length === 2 && Math.abs(points[0][2] - floor.elevation) < floor.height / 2,
        )
        .map((points) => createExitArea(points.map(toPlanPoint), width)),
    ),
    ...getFloorElevators(project, floor.id).map((elevator) =>
      createExitArea(
        [[elevator.x, elevator.y], getElevatorGeometry(project, elevator).entry],
        ELEVATOR_EXIT_WIDTH,
      ),
    ),
  ];
}

/** Keeps the identity of a railing through edits that do not change it, so that its solids stay cached. */
const internRailing = memoizeByValue((_room: Room, railing: Railing): Railing => railing);

function createRoomRailing(project: Project, room: Room): Railing {
  const floor = getFloor(project, room.floorId);
  const slabRegions = getSlabRegions(project, floor.id);
  const exitAreas = getExitAreas(project, floor);
  const isOnFreeSlab = (point: Point): boolean =>
    isPointInAnyRegion(point, slabRegions) && !exitAreas.some((area) => isPointInPolygon(point, area));
  const segments = getOpenEdges(project, room)
    .filter(({ neighbor }) => room.isOpenToBelow || !neighbor)
    .flatMap(({ segment, neighbor }) => {
      const elevation = floor.elevation + getRoomLevel(room.isOpenToBelow ? neighbor : room);
      const path = segment.map((point) => toPoint3(point, elevation));
      return createRailingSegments(path, room.isOpenToBelow ? 'right' : 'left');
    })
    .flatMap((segment) => trimSegment(segment, (point) => isOnFreeSlab(toPlanPoint(point))));
  return internRailing(room, {
    elementId: room.id,
    style: getRailingStyle(room),
    segments,
    footDepth: 0,
  });
}

/** Returns the guards along dividers: beyond those of a room that is open to below, and inside those of a balcony. */
export function getRoomRailings(project: Project, floorId: string): Railing[] {
  return getFloorEntities(project.rooms, floorId)
    .filter((room) => getRailingStyle(room) !== 'none')
    .map((room) => createRoomRailing(project, room));
}

export function* generateRoomRailingSolids(project: Project, floorId: string): Generator<Solid[]> {
  for (const railing of getRoomRailings(project, floorId)) {
    yield trimSolidsAtRoofs(
      project,
      getFloor(project, floorId),
      getRailingSolids(railing, hasDetail(project, 'balusters')),
    );
  }
}
