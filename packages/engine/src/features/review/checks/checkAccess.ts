import { groupItems } from '../../../foundation/math/collections';
import { getLabelPosition, getRegionArea } from '../../../foundation/math/polygon';
import { sumBy } from '../../../foundation/math/scalar';
import type { Task } from '../../../foundation/tasks/task';
import { isBalcony } from '../../../geometry/porches/balconyLevel';
import { getRampGeometry } from '../../../geometry/ramps/rampGeometry';
import { getFloor, getGroundFloor } from '../../../model/queries/floorQueries';
import { getPassageCost, isUsableIndoorRoom } from '../../../model/queries/roomUsage';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Room } from '../../../model/schemas/roomSchema';
import { AccessGraph } from '../access/accessGraph';
import { DisjointSets } from '../access/disjointSets';
import { isElevatorShaft } from '../access/elevatorShaft';
import { createIssue, type ReviewIssue, type ReviewMessageKey } from '../reviewIssue';
import { checkDoorDrops } from './checkDoorDrops';

/** Returns the floors that stairs, ramps and elevators connect to the ground floor or to a reachable room. */
function getServedFloorIds(project: Project, graph: AccessGraph): Set<string> {
  const groundFloorId = getGroundFloor(project).id;
  const floorSets = new DisjointSets<string>();
  const connections = [
    ...project.rooms.filter((room) => graph.isReachable(room)).map(({ floorId }) => [groundFloorId, floorId]),
    ...project.stairs.map(({ floorId, toFloorId }) => [floorId, toFloorId]),
    ...project.ramps.map((ramp) => [
      ramp.floorId,
      getRampGeometry(project, ramp).toFloor?.id ?? ramp.floorId,
    ]),
    ...project.elevators.map(({ floorIds }) => floorIds),
  ];
  connections.forEach((floorIds) => floorIds.forEach((id) => floorSets.joinNodes(id, floorIds[0])));
  return new Set(project.floors.map(({ id }) => id).filter((id) => floorSets.areJoined(id, groundFloorId)));
}

/** Returns the groups of connected rooms that have no access, largest first. Each starts with its likeliest entrance. */
function getUnreachableGroups(project: Project, graph: AccessGraph): Room[][] {
  const groundFloorIndex = getGroundFloor(project).index;
  const getFloorDistance = ({ floorId }: Room): number =>
    Math.abs(getFloor(project, floorId).index - groundFloorIndex);
  const rooms = project.rooms
    .filter(
      (room) =>
        (isUsableIndoorRoom(room) || isBalcony(project, room)) &&
        !graph.isReachable(room) &&
        !isElevatorShaft(project, room),
    )
    .map((room) => ({ room, floorDistance: getFloorDistance(room), cost: getPassageCost(room) }))
    .sort((a, b) => a.floorDistance - b.floorDistance || a.cost - b.cost)
    .map(({ room }) => room);
  return graph.groupConnectedRooms(rooms).sort((a, b) => sumBy(b, getRegionArea) - sumBy(a, getRegionArea));
}

function getMessageKey(graph: AccessGraph, room: Room, isFloorServed: boolean): ReviewMessageKey {
  if (graph.hasDeadEndDoor(room)) return 'roomWithDeadEndDoor';
  if (!isFloorServed) return 'roomOnUnreachableFloor';
  return graph.hasDoor(room) ? 'roomWithUnreachableDoor' : 'roomWithoutAccess';
}

function locateRoom(room: Room): Pick<ReviewIssue, 'elementId' | 'floorId' | 'position'> {
  return { elementId: room.id, floorId: room.floorId, position: getLabelPosition(room) };
}

/** Reports each group of connected rooms once, since one door or stair gives access to all of it. */
function checkRoomAccess(project: Project, graph: AccessGraph): ReviewIssue[] {
  const servedFloorIds = getServedFloorIds(project, graph);
  const groupsByFloorId = groupItems(getUnreachableGroups(project, graph), ([room]) => room.floorId);

  return [...groupsByFloorId].flatMap(([floorId, groups]) =>
    groups.map((rooms, index) => {
      const isServed = servedFloorIds.has(floorId);
      if (!isServed && index === 0) return createIssue('floorWithoutAccess', locateRoom(rooms[0]));
      const room =
        rooms.find((candidate) => graph.hasDeadEndDoor(candidate) && candidate.floorId === floorId) ??
        rooms[0];
      return createIssue('roomWithoutAccess', {
        ...locateRoom(room),
        messageKey: getMessageKey(graph, room, isServed),
      });
    }),
  );
}

export function* checkAccess(project: Project): Task<ReviewIssue[]> {
  const graph = yield* AccessGraph.createGraph(project);
  return [...checkRoomAccess(project, graph), ...checkDoorDrops(project, graph)];
}
