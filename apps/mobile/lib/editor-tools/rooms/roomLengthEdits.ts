import {
  findEntity,
  findMinimum,
  getDirection,
  getDistance,
  getRoomEdges,
  getRoomSpans,
  isParallelogram,
  MIN_WALL_LENGTH,
  type Project,
  releaseLengthLocks,
  resizeRoom,
  type Room,
  type RoomEdge,
} from '@atrio/engine';

import type { LengthEdit } from '../editorTool';

const MAX_DIRECTION_DIFFERENCE = 0.01;

/** Returns what a tape measures in `room`: its overall sizes, and then its edges in their order around it. */
function getMeasurableEdges(project: Project, room: Room): RoomEdge[] {
  const spans = isParallelogram(room.polygon) ? [] : getRoomSpans(project, room);
  return [...spans, ...getRoomEdges(project, room)].filter(
    ({ isEditable, length }) => isEditable && length >= MIN_WALL_LENGTH,
  );
}

/** Returns one edge for each length of `room`. The opposite edges of a parallelogram are one length. */
export function getRoomLengths(project: Project, room: Room): RoomEdge[] {
  const edges = getMeasurableEdges(project, room);
  return isParallelogram(room.polygon) ? edges.slice(0, 2) : edges;
}

/** Returns the edge after `previousEdge`, whose index changes if a new length gives the room another first vertex. */
function findNextEdge(edges: RoomEdge[], previousEdge: RoomEdge): RoomEdge | undefined {
  const direction = getDirection(previousEdge.start, previousEdge.end);
  const currentEdge = findMinimum(
    edges.filter(
      ({ start, end }) => getDistance(getDirection(start, end), direction) < MAX_DIRECTION_DIFFERENCE,
    ),
    ({ start, end }) => getDistance(start, previousEdge.start) + getDistance(end, previousEdge.end),
  );
  return currentEdge && edges[(edges.indexOf(currentEdge) + 1) % edges.length];
}

/** Returns the edit of `edge`, as number `position` of a sequence that goes once around `room`. */
export function createRoomLengthEdit(
  project: Project,
  room: Room,
  edge: RoomEdge,
  position: number = 1,
): LengthEdit {
  const totalCount = getRoomLengths(project, room).length;

  function findNextEdit(nextProject: Project): LengthEdit | undefined {
    const nextRoom = findEntity(nextProject, 'rooms', room.id);
    const nextEdge = nextRoom && findNextEdge(getMeasurableEdges(nextProject, nextRoom), edge);
    return nextEdge && createRoomLengthEdit(nextProject, nextRoom, nextEdge, position + 1);
  }

  return {
    title: edge.index < room.polygon.length ? 'editor:lengthDialog.roomEdge' : 'walls:overallLength',
    segment: [edge.start, edge.end],
    createCommand: (length) => (current) => resizeRoom(current, room.id, edge.index, length),
    releaseLock: edge.isLocked
      ? (current) => releaseLengthLocks(current, [{ roomId: room.id, edgeIndex: edge.index }])
      : undefined,
    sequence: { position, totalCount, findNextEdit },
  };
}
