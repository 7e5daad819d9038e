import { findMinimum } from '../../../foundation/math/collections';
import type { Task } from '../../../foundation/tasks/task';
import { getFloorGeometry } from '../../../geometry/floors/floorGeometry';
import { getRampGeometry } from '../../../geometry/ramps/rampGeometry';
import { getGroundFloor } from '../../../model/queries/floorQueries';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Room } from '../../../model/schemas/roomSchema';
import { AccessGraph } from '../access/accessGraph';
import { DisjointSets } from '../access/disjointSets';
import { isElevatorShaft } from '../access/elevatorShaft';
import { createIssue, type ReviewIssue, type ReviewMessageKey } from '../reviewIssue';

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

export function* checkAccess(project: Project): Task<ReviewIssue[]> {
  const graph = yield* AccessGraph.createGraph(project);
  const servedFloorIds = getServedFloorIds(project, graph);

  function getMessageKey(room: Room): ReviewMessageKey {
    if (graph.hasDeadEndDoor(room)) return 'roomWithDeadEndDoor';
    if (!servedFloorIds.has(room.floorId)) return 'roomOnUnreachableFloor';
    return graph.hasDoor(room) ? 'roomWithUnreachableDoor' : 'roomWithoutAccess';
  }

  return project.floors.flatMap(({ id: floorId }) => {
    const unreachableRooms = getFloorGeometry(project, floorId).rooms.filter(
      ({ room }) => !room.isOutdoor && !graph.isReachable(room) && !isElevatorShaft(project, room),
    );
    const roomIssues = unreachableRooms.map(({ room, labelPosition: position }) =>
      createIssue('roomWithoutAccess', {
        elementId: room.id,
        floorId,
        position,
        messageKey: getMessageKey(room),
      }),
    );
    const largestRoom = findMinimum(unreachableRooms, ({ area }) => -area);
    if (!largestRoom || servedFloorIds.has(floorId)) return roomIssues;
    const { id: elementId, polygon } = largestRoom.room;
    return [createIssue('floorWithoutAccess', { elementId, floorId, position: polygon[0] }), ...roomIssues];
  });
}
