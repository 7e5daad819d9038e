import { type CatalogCategory, findCatalogItem } from '@atrio/catalog';
import {
  areParallel,
  doIntervalsOverlap,
  type FaceSpan,
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  getFaceIntervals,
  getFloorEntities,
  getKitchenLayout,
  getMountingType,
  getObjectOutline,
  getRegionEdges,
  getRoomFaceSpans,
  getRoomKitchenRuns,
  getRoomUsages,
  getSideSign,
  getSortedFloors,
  getUnitVector,
  getValueRange,
  getWallDirection,
  getWallPoint,
  intersectIntervals,
  type Interval,
  isPointInRegion,
  isUsableIndoorRoom,
  isInInterval,
  isServicePoint,
  flatMapInSteps,
  type Task,
  type KitchenLayout,
  type PlacedObject,
  type Point,
  type Project,
  type Room,
  type Segment,
  type WallAxis,
  type WallBand,
} from '@atrio/engine';

import { isTile } from '../projections/surfaces';

/** A straight side of a room as seen from inside. Intervals are positions along `right`. */
export interface RoomWall {
  room: Room;
  right: Point;
  /** Position of the face along the viewing direction. */
  depth: number;
  extent: Interval;
  faces: (FaceSpan & { extent: Interval })[];
  fixtures: PlacedObject[];
  /** The parts of the room's kitchen runs that have their backs to the wall. */
  kitchen: Pick<KitchenLayout, 'units' | 'wallUnits'> & { splashbacks: WallBand[] };
}

const FIXTURE_CATEGORIES: (CatalogCategory | undefined)[] = ['kitchen', 'appliances', 'bathroom'];
/** Each room takes a sheet and its models, so a hotel shows only its first ones. */
const MAX_ROOM_COUNT = 12;
// Lengths are in meters.
const MIN_WALL_LENGTH = 0.6;
const MAX_FIXTURE_GAP = 0.15;
const FACE_TOLERANCE = 0.01;

/** Returns the positions along `right` of the part of `axis` between two distances from its start. */
export function projectInterval(axis: WallAxis, { start, end }: Interval, right: Point): Interval {
  return getValueRange([start, end].map((distance) => getDotProduct(getWallPoint(axis, distance), right)));
}

function getKitchensAndBathrooms(project: Project): Room[] {
  return getSortedFloors(project)
    .flatMap(({ id }) => getFloorEntities(project.rooms, id))
    .filter(isUsableIndoorRoom)
    .filter(
      (room) =>
        getRoomUsages(room).some((usage) => usage === 'kitchen' || usage === 'bathroom') ||
        getRoomKitchenRuns(project, room).length > 0,
    )
    .slice(0, MAX_ROOM_COUNT);
}

/** What stands on a worktop is no fixture. */
function getRoomFixtures(project: Project, room: Room): PlacedObject[] {
  return getFloorEntities(project.objects, room.floorId).filter(
    (object) =>
      (isServicePoint(object) || FIXTURE_CATEGORIES.includes(findCatalogItem(object.catalogId)?.category)) &&
      getMountingType(object.catalogId) !== 'surface' &&
      isPointInRegion([object.x, object.y], room),
  );
}

function createRoomWall(
  project: Project,
  room: Room,
  fixtures: PlacedObject[],
  [start, end]: Segment,
): RoomWall {
  const right = getDirection(end, start);
  const depth = getCrossProduct(right, start);
  const extent = getValueRange([start, end].map((point) => getDotProduct(point, right)));
  const getGap = (point: Point): number => depth - getCrossProduct(right, point);

  const faces = getRoomFaceSpans(project, room).flatMap((face) => {
    const { wall, direction } = face.geometry;
    const facePoint = getWallPoint(wall, face.span.start, (getSideSign(face.side) * wall.thickness) / 2);
    if (wall.arcId || !areParallel(direction, right) || Math.abs(getGap(facePoint)) > FACE_TOLERANCE)
      return [];
    return getFaceIntervals(face)
      .map((interval) => projectInterval(wall, interval, right))
      .filter((interval) => doIntervalsOverlap(interval, extent))
      .map((interval) => ({ ...face, extent: intersectIntervals(interval, extent) }));
  });

  function isAgainstWall(outline: Point[]): boolean {
    const positions = getValueRange(outline.map((point) => getDotProduct(point, right)));
    return (
      Math.abs(Math.min(...outline.map(getGap))) < MAX_FIXTURE_GAP &&
      isInInterval((positions.start + positions.end) / 2, extent)
    );
  }
  const isBackedByWall = ({ leg, start: legStart, end: legEnd }: Interval & { leg: WallAxis }): boolean =>
    areParallel(getWallDirection(leg), right) &&
    isAgainstWall([getWallPoint(leg, legStart), getWallPoint(leg, legEnd)]);
  const runs = getRoomKitchenRuns(project, room);
  const layouts = runs.map((run) => getKitchenLayout(project, run));
  const kitchen = {
    units: layouts.flatMap(({ units }) => units).filter(isBackedByWall),
    wallUnits: layouts.flatMap(({ wallUnits }) => wallUnits).filter(isBackedByWall),
    splashbacks: runs.flatMap(({ splashbackMaterialId: materialId }, index) =>
      materialId
        ? layouts[index].splashbacks.filter(isBackedByWall).map(({ top }) => ({ materialId, height: top }))
        : [],
    ),
  };
  return {
    room,
    right,
    depth,
    extent,
    faces,
    kitchen,
    fixtures: fixtures.filter((fixture) => isAgainstWall(getObjectOutline(fixture))),
  };
}

/** Returns false for a fixture of the next wall, which shows its side. */
export function isFacingViewer({ rotation }: PlacedObject, right: Point): boolean {
  return areParallel(getUnitVector(rotation), right);
}

function hasContent({ right, faces, fixtures, kitchen }: RoomWall): boolean {
  const isTiled = faces.some(({ span }) => span.wainscot || isTile(span.finishId ?? ''));
  return (
    faces.length > 0 &&
    (isTiled || fixtures.some((fixture) => isFacingViewer(fixture, right)) || kitchen.units.length > 0)
  );
}

/** Returns, for each kitchen and bathroom, the walls that have units, fixtures or tiles, clockwise. */
export function getRoomWalls(project: Project): Task<RoomWall[][]> {
  return flatMapInSteps(getKitchensAndBathrooms(project), (room) => {
    const fixtures = getRoomFixtures(project, room);
    const walls = getRegionEdges(room)
      .filter((edge) => getDistance(...edge) >= MIN_WALL_LENGTH)
      .map((edge) => createRoomWall(project, room, fixtures, edge))
      .filter(hasContent);
    return walls.length > 0 ? [walls.reverse()] : [];
  });
}

/** Returns the objects whose models the wall elevations show. */
export function* getWallFixtures(project: Project): Task<PlacedObject[]> {
  return [...new Set((yield* getRoomWalls(project)).flat().flatMap(({ fixtures }) => fixtures))];
}
