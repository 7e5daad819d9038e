import type { Region } from '../../foundation/math/point';
import { getLabelPosition, isPointInAnyRegion, isPointInRegion } from '../../foundation/math/polygon';
import type { Segment } from '../../foundation/math/segment';
import type { Task } from '../../foundation/tasks/task';
import { findKeptLocks, getLockedSegments } from '../../geometry/rooms/edgeLocks';
import { areRegionsEqual, matchRooms } from '../../geometry/rooms/matchRooms';
import { keepSpanLocks } from '../../geometry/rooms/spanLocks';
import { detectRooms, getWallUnion } from '../../geometry/walls/detectRooms';
import { getFloorEntities } from '../../model/queries/entities';
import { numberRooms } from '../../model/queries/roomNumbers';
import { createId } from '../../model/schemas/ids';
import type { Project } from '../../model/schemas/projectSchema';
import {
  DEFAULT_FLOOR_MATERIAL_ID,
  DEFAULT_WALL_PAINT_ID,
  type Room,
  roomFinishesSchema,
} from '../../model/schemas/roomSchema';

/** Detached rooms after the most recent ones are kept only if they have a name. */
const RECENT_DETACHED_ROOM_COUNT = 50;

/** A region that a divider bounds is outdoor if it was split from an outdoor `source`, or lies outside the walls. */
function isNewRoomOutdoor(
  project: Project,
  floorId: string,
  region: Region,
  source: Room | undefined,
): boolean {
  if (project.dividers.length === 0) return false;
  const { rooms: enclosures, footprint } = getWallUnion(getFloorEntities(project.walls, floorId));
  if (enclosures.some((enclosure) => enclosure === region)) return false;
  return source?.isOutdoor ?? !isPointInAnyRegion(getLabelPosition(region), footprint);
}

/** Returns an unnamed room for `region`, with the finishes of the room that it was split from, if any. */
function createRoom(project: Project, floorId: string, region: Region, lockedSegments: Segment[]): Room {
  const interiorPoint = getLabelPosition(region);
  const source = getFloorEntities(project.rooms, floorId).find((room) =>
    isPointInRegion(interiorPoint, room),
  );
  return {
    id: createId(),
    floorId,
    polygon: region.polygon,
    holes: region.holes,
    lockedEdgeIndices: findKeptLocks(region.polygon, lockedSegments),
    lockedSpanLengths: [],
    name: '',
    floorMaterialId: DEFAULT_FLOOR_MATERIAL_ID,
    wallPaintId: DEFAULT_WALL_PAINT_ID,
    ...(source && roomFinishesSchema.parse(source)),
    isOutdoor: isNewRoomOutdoor(project, floorId, region, source),
    ...(source?.level !== undefined && { level: source.level }),
  };
}

export function syncFloorRooms(project: Project, floorId: string, previousProject: Project): Project {
  const walls = getFloorEntities(project.walls, floorId);
  const previousWalls = getFloorEntities(previousProject.walls, floorId);
  const rooms = getFloorEntities(project.rooms, floorId);
  const detachedRooms = getFloorEntities(project.detachedRooms, floorId);
  const regions = detectRooms(walls, getFloorEntities(project.dividers, floorId));
  const regionsByRoom = matchRooms({ regions, walls, rooms, previousWalls, detachedRooms });
  const restoredRooms = detachedRooms.filter((room) => regionsByRoom.has(room));
  const lockedSegments = [...rooms, ...restoredRooms].flatMap(getLockedSegments);

  function applyRegion(room: Room): Room {
    const region = regionsByRoom.get(room);
    if (!region || areRegionsEqual(room, region)) return room;
    const { polygon, holes } = region;
    const locks = keepSpanLocks(polygon, findKeptLocks(polygon, lockedSegments, room), room);
    return { ...room, polygon, holes, ...locks };
  }

  const matchedRegions = new Set(regionsByRoom.values());
  const nextRooms = [
    ...project.rooms.filter((room) => room.floorId !== floorId || regionsByRoom.has(room)).map(applyRegion),
    ...restoredRooms.map(applyRegion),
    ...regions
      .filter((region) => !matchedRegions.has(region))
      .map((region) => createRoom(project, floorId, region, lockedSegments)),
  ];
  const isUnchanged =
    nextRooms.length === project.rooms.length &&
    nextRooms.every((room, index) => room === project.rooms[index]);
  if (isUnchanged) return project;

  const nextDetachedRooms = [...rooms, ...project.detachedRooms]
    .filter((room) => !regionsByRoom.has(room))
    .filter((room, index) => index < RECENT_DETACHED_ROOM_COUNT || room.name !== '');
  return { ...project, rooms: nextRooms, detachedRooms: nextDetachedRooms };
}

/**
 * Makes the stored rooms equal to the regions that walls and dividers enclose, keeping their ids, names and finishes.
 * With `previousProject`, the project before an edit, only floors whose boundaries or room count changed are processed.
 * Returns the same project if its rooms are already correct.
 */
export function syncRooms(project: Project, previousProject?: Project): Project {
  const syncedProject = project.floors
    .filter(
      ({ id }) =>
        !previousProject ||
        getFloorEntities(previousProject.walls, id) !== getFloorEntities(project.walls, id) ||
        getFloorEntities(previousProject.dividers, id) !== getFloorEntities(project.dividers, id) ||
        getFloorEntities(previousProject.rooms, id).length !== getFloorEntities(project.rooms, id).length,
    )
    .reduce((current, floor) => syncFloorRooms(current, floor.id, previousProject ?? project), project);
  return syncedProject.rooms === previousProject?.rooms ? syncedProject : numberRooms(syncedProject);
}

/** Like `syncRooms` for all floors, with one step for each. */
export function* syncRoomsInSteps(project: Project): Task<Project> {
  let syncedProject = project;
  for (const [index, floor] of project.floors.entries()) {
    syncedProject = syncFloorRooms(syncedProject, floor.id, project);
    yield (index + 1) / project.floors.length;
  }
  return numberRooms(syncedProject);
}
