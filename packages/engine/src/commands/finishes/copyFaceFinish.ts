import { getFaceSpans, type WallFaceRef } from '../../geometry/walls/faceSpans';
import { getFloorWalls } from '../../geometry/walls/wallGeometry';
import type { Project } from '../../model/schemas/projectSchema';
import { chainCommands, rejectCommand } from '../entities/editResult';
import { updateRoom } from '../rooms/roomCommands';
import { acceptCommand, type Command, type CommandResult } from '../synchronization/defineCommand';
import { setFacadeFinish, setWallMaterial } from '../walls/wallFinishCommands';

/** Copies the finish, direction and wainscot of `face` to all walls of its room. */
export function copyFaceToRoom(project: Project, face: WallFaceRef): CommandResult {
  const span = getFaceSpans(project, face).at(0)?.span;
  if (!span?.roomId) return rejectCommand('elementNotFound');
  return updateRoom(project, span.roomId, {
    ...(span.finishId !== null && { wallPaintId: span.finishId }),
    isWallFinishRotated: span.isRotated,
    wainscot: span.wainscot ?? undefined,
  });
}

function getFacadeMaterialCommands(project: Project, floorId: string, materialId: string): Command[] {
  return getFloorWalls(project, floorId)
    .walls.filter(({ exteriorSide }) => exteriorSide !== null)
    .map(
      ({ wall }) =>
        (next) =>
          setWallMaterial(next, { wallId: wall.id }, materialId),
    );
}

/** Copies the finish of `face`, or the wall material that it exposes, to the facades of `floorIds`. */
export function copyFaceToFacades(project: Project, face: WallFaceRef, floorIds: string[]): CommandResult {
  const faceSpan = getFaceSpans(project, face).at(0);
  if (!faceSpan) return rejectCommand('elementNotFound');
  const { finishId } = faceSpan.span;
  const commands = floorIds.flatMap((floorId): Command[] =>
    finishId === null
      ? getFacadeMaterialCommands(project, floorId, faceSpan.geometry.wall.materialId)
      : [(next) => setFacadeFinish(next, floorId, finishId)],
  );
  return chainCommands(acceptCommand(project), ...commands);
}
