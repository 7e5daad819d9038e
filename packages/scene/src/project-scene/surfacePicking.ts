import {
  findEntity,
  findRoomAt,
  type Project,
  toPlanPoint,
  toWallCoordinates,
  type WallSide,
} from '@atrio/engine';
import type { Intersection } from 'three';

import { toEnginePoint } from '../coordinates';
import { findVertexSolid, type MeshPart } from '../meshes/meshPart';

/** A surface whose material the user can change. */
export type EditableSurface =
  | { kind: 'wall'; id: string; side: WallSide; /** Distance from the wall's start. */ distance: number }
  | { kind: 'room'; id: string }
  | { kind: 'roof'; id: string };

const MIN_FLOOR_NORMAL_Y = 0.9;

export function getEditableSurface(
  project: Project,
  part: MeshPart,
  { face, point }: Intersection,
): EditableSurface | null {
  const solid = face && findVertexSolid(part, face.a);
  if (!solid || part.floorId === null) return null;
  const planPoint = toPlanPoint(toEnginePoint(point));
  if (findEntity(project, 'roofs', solid.elementId)) return { kind: 'roof', id: solid.elementId };

  const wall = findEntity(project, 'walls', solid.elementId);
  if (wall) {
    const [distance, leftOffset] = toWallCoordinates(wall, planPoint);
    return { kind: 'wall', id: wall.id, side: leftOffset > 0 ? 'left' : 'right', distance };
  }

  const isFloor = (solid.layer === 'rooms' || solid.layer === 'slabs') && face.normal.y > MIN_FLOOR_NORMAL_Y;
  const room = findRoomAt(project, part.floorId, planPoint);
  return isFloor && room ? { kind: 'room', id: room.id } : null;
}
