import {
  findEntity,
  findRoomAt,
  type Point,
  type Project,
  toPlanPoint,
  toWallCoordinates,
  type WallSide,
} from '@atrio/engine';
import { type Intersection, Raycaster, Vector2 } from 'three';

import { toEnginePoint } from '../coordinates';
import type { MeshPart } from '../meshes/meshPart';
import type { ProjectScene } from './projectScene';

/** A surface whose material the user can change. */
export type EditableSurface =
  | { kind: 'wall'; id: string; side: WallSide; /** Distance from the wall's start. */ distance: number }
  | { kind: 'room'; id: string }
  | { kind: 'roof'; id: string };

const MIN_FLOOR_NORMAL_Y = 0.9;

function getEditableSurface(
  project: Project,
  part: MeshPart,
  { face, point }: Intersection,
): EditableSurface | null {
  const solid = face && part.solidRanges.find(({ start, end }) => face.a >= start && face.a < end)?.solid;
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

/**
 * Returns the wall, floor or roof that the last frame showed at `viewPoint`, from `[0, 0]` at the top left
 * to `[1, 1]`. The ray passes through objects, which have too many triangles to test within a frame.
 */
export function pickSurface(scene: ProjectScene, viewPoint: Point): EditableSurface | null {
  const raycaster = new Raycaster();
  raycaster.setFromCamera(new Vector2(2 * viewPoint[0] - 1, 1 - 2 * viewPoint[1]), scene.camera);
  const [closest] = [...scene.meshesByPart]
    .filter(([part, mesh]) => mesh.visible && part.solidRanges.length > 0)
    .flatMap(([part, mesh]) =>
      raycaster
        .intersectObject(mesh)
        .filter(
          ({ point }) => !mesh.material.clippingPlanes?.some((plane) => plane.distanceToPoint(point) < 0),
        )
        .map((intersection) => ({ part, intersection })),
    )
    .sort((a, b) => a.intersection.distance - b.intersection.distance);
  return closest ? getEditableSurface(scene.contents.project, closest.part, closest.intersection) : null;
}
