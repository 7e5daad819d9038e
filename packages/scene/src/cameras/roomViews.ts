import {
  findLargestRegion,
  findMinimum,
  getDotProduct,
  getFloor,
  getUnitVector,
  isUsableIndoorRoom,
  type Room,
  sumBy,
} from '@atrio/engine';

import type { SceneModel } from '../project-scene/sceneModel';
import { type WalkWorld } from '../walking/walkWorld';
import { frameOutline, getGridAngle } from './framedOrbit';
import { findInteriorEye } from './interiorEye';
import { getRoomSubjects } from './roomSubjects';
import type { Viewpoint } from './viewpoint';
import { getWalkWorld, type WalkerEye } from './walkController';

export const ROOM_VIEW_TYPES = ['inside', 'above'] as const;
export type RoomViewType = (typeof ROOM_VIEW_TYPES)[number];

/** Each looks into a corner, so that two walls drop and two stay. */
const CORNER_HEADINGS = [120, 60, 150, 30, 210, 330, 240, 300];
const PITCH_FROM_ABOVE = -50;

/** Frames `room` from the corner that most of its furniture faces. Among similar corners it takes the closer view. */
function getViewFromAbove({ project }: SceneModel, room: Room, aspect: number): Viewpoint {
  const floor = getFloor(project, room.floorId);
  const gridAngle = getGridAngle(project, floor.id);
  const subjects = getRoomSubjects(project, room);
  const orbits = CORNER_HEADINGS.map((heading) =>
    frameOutline(room.polygon, floor, { heading: heading + gridAngle, pitch: PITCH_FROM_ABOVE }, aspect),
  );
  const orbit = findMinimum(orbits, ({ heading, distance }) => {
    const facingSubjects = subjects.filter(
      ({ frontDirection }) => getDotProduct(frontDirection, getUnitVector(heading)) < 0,
    );
    return distance / (1 + sumBy(facingSubjects, ({ weight }) => weight));
  });
  return { mode: 'orbit', floorId: floor.id, orbit: orbit ?? orbits[0] };
}

/** Returns a view of `room`. A room in which nobody can stand is seen from above with either `type`. */
export function getRoomViewpoint(
  model: SceneModel,
  room: Room,
  type: RoomViewType,
  aspect: number,
): Viewpoint {
  const eye = type === 'inside' ? findInteriorEye(getWalkWorld(model), room) : undefined;
  return eye ? { mode: 'walk', ...eye } : getViewFromAbove(model, room, aspect);
}

/** Returns the best standing position in the largest indoor room, if there is one. */
export function findMainRoomEye(world: WalkWorld): WalkerEye | undefined {
  const room = findLargestRegion(world.project.rooms.filter(isUsableIndoorRoom));
  return room && findInteriorEye(world, room);
}
