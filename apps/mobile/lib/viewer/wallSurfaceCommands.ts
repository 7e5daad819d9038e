import {
  acceptCommand,
  chainCommands,
  findWallGeometry,
  getFloorGeometry,
  getSpanAt,
  rejectCommand,
  setFacadeFinish,
  setWallFinish,
  setWallMaterial,
  updateRoom,
  type Command,
  type CommandResult,
  type Project,
  type Wall,
  type WallGeometry,
  type WallSpan,
} from '@atrio/engine';
import type { EditableSurface } from '@atrio/scene';

export type WallSurface = Extract<EditableSurface, { kind: 'wall' }>;

/** Returns the tapped wall and the part of its side that was tapped. */
export function findWallSpan(
  project: Project,
  { id, side, distance }: WallSurface,
): { geometry: WallGeometry; span: WallSpan } | null {
  const geometry = findWallGeometry(project, id);
  return geometry ? { geometry, span: getSpanAt(geometry[side], distance) } : null;
}

/** Gives a room `finishId`, and removes the overrides of the wall sides that face only that room. */
function getRoomFinishCommands(
  project: Project,
  floorId: string,
  roomId: string,
  finishId: string,
): Command[] {
  const resetCommands = getFloorGeometry(project, floorId).walls.flatMap((geometry) =>
    (['left', 'right'] as const)
      .filter((side) => geometry[side].every((span) => span.roomId === roomId))
      .map(
        (side): Command =>
          (current) =>
            setWallFinish(current, geometry.wall.id, side, null),
      ),
  );
  return [(current) => updateRoom(current, roomId, { wallPaintId: finishId }), ...resetCommands];
}

function getFacadeMaterialCommands(project: Project, materialId: string): Command[] {
  return project.floors
    .flatMap((floor) => getFloorGeometry(project, floor.id).walls)
    .filter(({ exteriorSide }) => exteriorSide !== null)
    .map(
      ({ wall }) =>
        (current) =>
          setWallMaterial(current, { wallId: wall.id }, materialId),
    );
}

function getCopyCommands(
  project: Project,
  wall: Wall,
  { roomId, finishId, isExterior }: WallSpan,
): Command[] {
  if (!isExterior)
    return roomId && finishId ? getRoomFinishCommands(project, wall.floorId, roomId, finishId) : [];
  if (finishId === null) return getFacadeMaterialCommands(project, wall.materialId);
  return project.floors.map((floor) => (current) => setFacadeFinish(current, floor.id, finishId));
}

/** Copies what the tapped side shows to all facades if it is exterior, or else its finish to its whole room. */
export function copyWallSurface(project: Project, surface: WallSurface): CommandResult {
  const target = findWallSpan(project, surface);
  if (!target) return rejectCommand('elementNotFound');
  return chainCommands(
    acceptCommand(project),
    ...getCopyCommands(project, target.geometry.wall, target.span),
  );
}
