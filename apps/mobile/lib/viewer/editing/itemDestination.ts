import { type CatalogCategory, findCatalogItem } from '@atrio/catalog';
import {
  findEnclosure,
  findMinimum,
  findRoomAt,
  getDistance,
  getFloorExtent,
  getFloorGeometry,
  getGroundFloor,
  getItemSize,
  getMountingType,
  getPolygonDistance,
  getRegionEdges,
  getUnitVector,
  getVectorAngle,
  isUsableIndoorRoom,
  offsetPoint,
  offsetPoint3,
  type Point,
  type Point3,
  type Project,
  type Room,
  toPlanPoint,
  toPoint3,
} from '@atrio/engine';
import { type CameraMode, getViewRay, pickScene, type ProjectScene } from '@atrio/scene';

import { intersectRoomWalls } from './dragTargets';

export interface ItemDestination {
  floorId: string;
  position: Point;
  /** True if only the view of that floor shows the position. */
  needsFloorView: boolean;
}

interface ViewConditions {
  mode: CameraMode;
  isFloorView: boolean;
  planFloorId: string;
}

const VIEW_CENTER: Point = [0.5, 0.5];
const OUTDOOR_CATEGORIES: CatalogCategory[] = [
  'vegetation',
  'vehicles',
  'sports',
  'pools',
  'decks',
  'pergolas',
  'garden',
  'architecture',
];
// In meters.
const WALL_CLEARANCE = 0.2;
/** The distance at which an item appears when the view is on the sky or on distant ground. */
const MAX_FIRST_PERSON_DISTANCE = 8;
const SEARCH_STEP = 0.5;

/** Returns the first point from `start` along `direction` that is `clearance` meters outside the ground floor. */
function findOutdoorPoint(project: Project, start: Point, direction: Point, clearance: number): Point {
  const regions = getFloorExtent(project, getGroundFloor(project).id);
  let point = start;
  while (regions.some(({ polygon }) => getPolygonDistance(point, polygon) < clearance))
    point = offsetPoint(point, direction, SEARCH_STEP);
  return point;
}

/** Returns the point in front of the wall of `room` that lies along `viewDirection` from `start`. */
function findWallAhead(project: Project, room: Room, start: Point, viewDirection: Point3): Point {
  const ray = { origin: toPoint3(start, 0), direction: viewDirection };
  const target = intersectRoomWalls(ray, getRegionEdges(findEnclosure(project, room) ?? room));
  return target ? offsetPoint(toPlanPoint(target.point), target.normal, WALL_CLEARANCE) : start;
}

/**
 * Returns the point at the center of the view, or for a wall item the wall behind it. An item for indoors that
 * would land outside goes into the largest room.
 */
export function getItemDestination(
  scene: ProjectScene,
  catalogId: string,
  { mode, isFloorView, planFloorId }: ViewConditions,
): ItemDestination {
  const { project } = scene.contents;
  const { origin, direction } = getViewRay(scene.camera, VIEW_CENTER);
  const hit = pickScene(scene, VIEW_CENTER);
  const aheadPoint = toPlanPoint(offsetPoint3(origin, direction, MAX_FIRST_PERSON_DISTANCE));
  const backward = getUnitVector(getVectorAngle(toPlanPoint(direction)) + 180);
  const point = hit ? offsetPoint(toPlanPoint(hit.point), backward, WALL_CLEARANCE) : aheadPoint;
  const isRoofHit = hit?.surface?.kind === 'roof';
  if (isRoofHit && hit.floorId && getMountingType(catalogId) === 'roof')
    return { floorId: hit.floorId, position: toPlanPoint(hit.point), needsFloorView: false };

  const viewedRoom = hit?.floorId && !isRoofHit ? findRoomAt(project, hit.floorId, point) : undefined;
  const getRoomPosition = (room: Room, position: Point): Point =>
    getMountingType(catalogId) === 'wall' ? findWallAhead(project, room, position, direction) : position;
  if (viewedRoom)
    return {
      floorId: viewedRoom.floorId,
      position: getRoomPosition(viewedRoom, point),
      needsFloorView: false,
    };

  const category = findCatalogItem(catalogId)?.category;
  const isForIndoors = !OUTDOOR_CATEGORIES.some((candidate) => candidate === category);
  const rooms = getFloorGeometry(project, planFloorId).rooms.filter(({ room }) => isUsableIndoorRoom(room));
  const fallback = findMinimum(rooms, ({ room, area }) =>
    isFloorView ? getPolygonDistance(point, room.polygon) : -area,
  );
  if (fallback && mode === 'orbit' && (isFloorView || isForIndoors))
    return {
      floorId: planFloorId,
      position: getRoomPosition(fallback.room, fallback.labelPosition),
      needsFloorView: true,
    };

  const isTooFar = mode !== 'orbit' && getDistance(point, toPlanPoint(origin)) > MAX_FIRST_PERSON_DISTANCE;
  const { width, depth } = getItemSize(catalogId);
  const position = findOutdoorPoint(
    project,
    isTooFar ? aheadPoint : point,
    backward,
    Math.min(width, depth) / 2,
  );
  return { floorId: isFloorView ? planFloorId : getGroundFloor(project).id, position, needsFloorView: false };
}
