import { type CommandResult, getRoomEdges, type Project, type Room, setRoomEdgeLength } from '@atrio/engine';

import { unwrapProject } from './projects';

/** The south edge and the east edge of an upright rectangle. */
export const WIDTH_EDGE = 0;
export const DEPTH_EDGE = 1;

export type TypedLength = [roomName: string, edgeIndex: number, length: number];

export function getNamedRoom({ rooms }: Project, roomName: string): Room {
  const room = rooms.find(({ name }) => name === roomName);
  if (!room) throw new Error(`No room has the name "${roomName}"`);
  return room;
}

export function typeLength(project: Project, [roomName, edgeIndex, length]: TypedLength): CommandResult {
  return setRoomEdgeLength(project, getNamedRoom(project, roomName).id, edgeIndex, length);
}

export function typeLengths(project: Project, ...lengths: TypedLength[]): Project {
  return lengths.reduce((current, length) => unwrapProject(typeLength(current, length)), project);
}

/** Returns the lengths of the locked edges of a room in their order, rounded to 0.1 mm. */
export function getLockedLengths(project: Project, roomName: string): number[] {
  return getRoomEdges(project, getNamedRoom(project, roomName))
    .filter(({ isLocked }) => isLocked)
    .map(({ length }) => Number(length.toFixed(4)));
}
