import {
  findEntity,
  findFloorBelow,
  findRoomAt,
  type Layer,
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
  /** `id` is that of the room below. */
  | { kind: 'ceiling'; id: string }
  | { kind: 'roof'; id: string };

const MIN_FLOOR_NORMAL_Y = 0.9;
/** Includes the steep lower slope of a mansard. */
const MAX_CEILING_NORMAL_Y = -0.3;
const CEILING_LAYERS: Layer[] = ['rooms', 'slabs', 'roofs'];

export function getEditableSurface(
  project: Project,
  part: MeshPart,
  { face, point }: Intersection,
): EditableSurface | null {
  const solid = face && findVertexSolid(part, face.a);
  if (!solid || part.floorId === null) return null;
  const planPoint = toPlanPoint(toEnginePoint(point));
  if (face.normal.y < MAX_CEILING_NORMAL_Y && CEILING_LAYERS.includes(solid.layer)) {
    const floorId = solid.layer === 'slabs' ? findFloorBelow(project, part.floorId)?.id : part.floorId;
    const roomBelow = floorId && findRoomAt(project, floorId, planPoint);
    if (roomBelow) return { kind: 'ceiling', id: roomBelow.id };
  }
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
