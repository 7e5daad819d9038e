import { type CatalogCategory, findCatalogItem } from '@atrio/catalog';
import {
  findMinimum,
  findRoomAt,
  getDistance,
  getFloorExtent,
  getFloorGeometry,
  getGroundFloor,
  getItemSize,
  getPolygonDistance,
  getUnitVector,
  getVectorAngle,
  isUsableIndoorRoom,
  offsetPoint,
  offsetPoint3,
  type Point,
  type Project,
  toPlanPoint,
} from '@atrio/engine';
import { type CameraMode, getViewRay, pickScene, type ProjectScene } from '@atrio/scene';

interface ItemDestination {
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

/** Returns the point at the center of the view, or the nearest room if an item for indoors would land outside. */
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
  if (hit?.floorId && hit.surface?.kind !== 'roof' && findRoomAt(project, hit.floorId, point))
    return { floorId: hit.floorId, position: point, needsFloorView: false };

  const category = findCatalogItem(catalogId)?.category;
  const isForIndoors = !OUTDOOR_CATEGORIES.some((candidate) => candidate === category);
  const rooms = getFloorGeometry(project, planFloorId).rooms.filter(({ room }) => isUsableIndoorRoom(room));
  const nearestRoom = findMinimum(rooms, ({ room }) => getPolygonDistance(point, room.polygon));
  if (nearestRoom && mode === 'orbit' && (isFloorView || isForIndoors))
    return { floorId: planFloorId, position: nearestRoom.labelPosition, needsFloorView: true };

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
