import { isDeepEqual } from '../../foundation/caches/equality';
import { getRegionRings } from '../../foundation/math/polygon';
import { type FacePart, findFaceFinish, getFacePosition } from '../../geometry/walls/faceFinishes';
import { getWallRunIds } from '../../geometry/walls/wallCurves';
import { findFaceContacts } from '../../geometry/walls/wallFaces';
import { getFloorWallGraph } from '../../geometry/walls/wallGraph';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import type { FaceFinish } from '../../model/schemas/finishSchemas';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';

/** A room keeps this many finishes whose wall is gone, for a wall that is drawn there again. */
const MAX_DETACHED_FINISH_COUNT = 16;
/** A new wall takes a finish that is at most its thickness plus this distance away, as a pier is from its host. */
const NEW_WALL_TOLERANCE = 0.05;

function getFaceParts(project: Project, room: Room): FacePart[] {
  const graph = getFloorWallGraph(project, room.floorId);
  return getRegionRings(room)
    .flatMap((ring) => findFaceContacts(graph, ring))
    .map(({ body: { wall }, side, start, end }) => ({ wall, side, start, end }));
}

/** Returns the faces of the room before the edit, each with its finish if the edit left that finish alone. */
function getPreviousFaces(
  previousProject: Project,
  { id, faceFinishes = [] }: Room,
): (FacePart & { finish: FaceFinish })[] {
  const previousRoom = findEntity(previousProject, 'rooms', id);
  if (!previousRoom) return [];
  return getFaceParts(previousProject, previousRoom).flatMap((part) => {
    const previousFinish = findFaceFinish(previousRoom.faceFinishes ?? [], part);
    const finish = faceFinishes.find((candidate) => isDeepEqual(candidate, previousFinish));
    return finish ? { ...part, finish } : [];
  });
}

function syncRoom(previousProject: Project, project: Project, room: Room): Room {
  const finishes = room.faceFinishes ?? [];
  const previousFaces = getPreviousFaces(previousProject, room);

  function findMovedFinish({ wall, side }: FacePart): FaceFinish | undefined {
    const runIds = getWallRunIds(project, wall.id);
    return previousFaces.find((face) => face.side === side && runIds.includes(face.wall.id))?.finish;
  }

  function findNewWallFinish(part: FacePart): FaceFinish | undefined {
    return findEntity(previousProject, 'walls', part.wall.id)
      ? undefined
      : findFaceFinish(finishes, part, part.wall.thickness + NEW_WALL_TOLERANCE);
  }

  const matches = getFaceParts(project, room).flatMap((part) => {
    const finish = findFaceFinish(finishes, part) ?? findMovedFinish(part) ?? findNewWallFinish(part);
    return finish ? { part, finish } : [];
  });
  const faceFinishes = [
    ...matches.map(({ part, finish }) => ({ ...finish, ...getFacePosition(part) })),
    ...finishes
      .filter((finish) => !matches.some((match) => match.finish === finish))
      .slice(0, MAX_DETACHED_FINISH_COUNT),
  ];
  const isUnchanged =
    faceFinishes.length === finishes.length &&
    faceFinishes.every((finish) => finishes.some((other) => isDeepEqual(finish, other)));
  return isUnchanged ? room : { ...room, faceFinishes };
}

/** Moves the face finishes of the rooms to where their walls are after an edit of `previousProject`. */
export function syncFaceFinishes(previousProject: Project, project: Project): Project {
  if (project.walls === previousProject.walls && project.dividers === previousProject.dividers)
    return project;
  const isAffected = (room: Room): boolean =>
    room !== findEntity(previousProject, 'rooms', room.id) ||
    getFloorEntities(project.walls, room.floorId) !== getFloorEntities(previousProject.walls, room.floorId);
  const rooms = project.rooms.map((room) =>
    room.faceFinishes && isAffected(room) ? syncRoom(previousProject, project, room) : room,
  );
  return rooms.every((room, index) => room === project.rooms[index]) ? project : { ...project, rooms };
}
