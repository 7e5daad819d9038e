import { addStair } from '../../../commands/stairs/stairCommands';
import { doBoundsIntersect, getBounds } from '../../../foundation/math/bounds';
import { intersectShapes } from '../../../foundation/math/clipping';
import type { Point, Region } from '../../../foundation/math/point';
import { getRegionArea } from '../../../foundation/math/polygon';
import { runTask } from '../../../foundation/tasks/task';
import { getRoofHeightAt } from '../../../geometry/headroom/roofUndersides';
import { getWallOpenings } from '../../../geometry/openings/openingQueries';
import { MIN_HEADROOM } from '../../../geometry/railings/railing';
import { getCirculationOutlines } from '../../../geometry/slabs/circulationOutlines';
import { getFloorWallGraph } from '../../../geometry/walls/wallGraph';
import { findEntity, getFloorEntities } from '../../../model/queries/entities';
import {
  findFloorAbove,
  findFloorBelow,
  getFloor,
  getGroundFloor,
} from '../../../model/queries/floorQueries';
import { getPassageCost } from '../../../model/queries/roomUsage';
import type { Floor } from '../../../model/schemas/floorSchema';
import { createId } from '../../../model/schemas/ids';
import type { Opening } from '../../../model/schemas/openingSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Room } from '../../../model/schemas/roomSchema';
import {
  DEFAULT_STAIR_SIZE,
  STAIR_SHAPES,
  stairSchema,
  type Stair,
} from '../../../model/schemas/stairSchema';
import { AccessGraph } from '../access/accessGraph';
import { getDoorClearances, PASSAGE_HEIGHTS } from '../doorClearance';
import { searchObstructions } from '../obstructions';
import type { ReviewIssue } from '../reviewIssue';
import { intersectsZone, type Zone } from '../zones';
import { findAddedIssues } from './addedIssues';
import type { ReviewFix } from './reviewFix';
import { getStairPlacements } from './stairPlacements';

/** An area that two rooms on adjacent floors have in common. */
interface StairSite {
  lowerRoom: Room;
  upperRoom: Room;
  region: Region;
}

/** In m². No stair fits a smaller area. */
const MIN_SITE_AREA = 6;
const MAX_SITE_COUNT = 6;
const OBSTACLE_HEIGHTS = { start: PASSAGE_HEIGHTS.start, end: Infinity };

function getSites(lowerRooms: Room[], upperRooms: Room[]): StairSite[] {
  return lowerRooms.flatMap((lowerRoom) => {
    const bounds = getBounds(lowerRoom.polygon);
    return upperRooms
      .filter(({ polygon }) => doBoundsIntersect(bounds, getBounds(polygon)))
      .flatMap((upperRoom) =>
        intersectShapes([lowerRoom], [upperRoom]).map((region) => ({ lowerRoom, upperRoom, region })),
      )
      .filter(({ region }) => getRegionArea(region) >= MIN_SITE_AREA);
  });
}

/** Returns the sites at which a stair would connect `targetRoom` to another floor. Halls come first. */
function getRankedSites(project: Project, targetRoom: Room): StairSite[] {
  const { floorId } = targetRoom;
  const graph = runTask(AccessGraph.createGraph(project));
  const rooms = getFloorEntities(project.rooms, floorId).filter((room) =>
    graph.areConnected(room, targetRoom),
  );
  const getOtherRooms = (floor: Floor | undefined): Room[] =>
    project.rooms.filter(
      (room) => room.floorId === floor?.id && !room.isOpenToBelow && !graph.areConnected(room, targetRoom),
    );
  const getCost = ({ lowerRoom, upperRoom }: StairSite): number =>
    getPassageCost(lowerRoom) + getPassageCost(upperRoom);
  const isBasement = getFloor(project, floorId).index < getGroundFloor(project).index;
  const sites = isBasement
    ? getSites(rooms, getOtherRooms(findFloorAbove(project, floorId)))
    : getSites(getOtherRooms(findFloorBelow(project, floorId)), rooms);
  return sites.sort((a, b) => getCost(a) - getCost(b) || getRegionArea(b.region) - getRegionArea(a.region));
}

/** Returns the zones in front of the doors or the windows around `room`. */
function getOpeningZones(project: Project, room: Room, kind: Opening['kind']): Zone[] {
  return getFloorWallGraph(project, room.floorId)
    .index.search(getBounds(room.polygon))
    .flatMap(({ wall }) =>
      getWallOpenings(project, wall.id)
        .filter((opening) => opening.kind === kind)
        .flatMap((opening) => getDoorClearances(wall, opening)),
    );
}

function intersectsAny(polygons: Point[][], zone: Zone): boolean {
  return polygons.some((polygon) => intersectsZone(polygon, zone));
}

/** Returns a test for whether a zone of the floor of `room` is free of objects, stairs, ramps and elevators. */
function createVacancyTest(project: Project, { floorId }: Room): (zone: Zone) => boolean {
  const outlines = getCirculationOutlines(project, floorId);
  return (zone) =>
    !intersectsAny(outlines, zone) &&
    searchObstructions(project, { floorId, zone, heights: OBSTACLE_HEIGHTS }).length === 0;
}

/** Yields one stair of each shape that fits `site`, away from the windows if possible. Freestanding ones come last. */
function* generateStairs(
  project: Project,
  { lowerRoom, upperRoom, region }: StairSite,
): Generator<Stair, void> {
  const doorZones = [lowerRoom, upperRoom].flatMap((room) => getOpeningZones(project, room, 'door'));
  const windowZones = getOpeningZones(project, lowerRoom, 'window');
  const isVacantBelow = createVacancyTest(project, lowerRoom);
  const isVacantAbove = createVacancyTest(project, upperRoom);
  const fields = { ...DEFAULT_STAIR_SIZE, floorId: lowerRoom.floorId, toFloorId: upperRoom.floorId };
  const freestandingStairs: Stair[] = [];
  for (const shape of STAIR_SHAPES) {
    const stair = stairSchema.parse({ ...fields, id: createId(), shape, x: 0, y: 0, rotation: 0 });
    const placements = getStairPlacements(project, stair, region).filter(
      ({ body, entry, exit }) =>
        !intersectsAny(doorZones, body) &&
        [body, entry].every(isVacantBelow) &&
        [body, exit].every(isVacantAbove) &&
        exit.every((corner) => getRoofHeightAt(project, upperRoom.floorId, corner) >= MIN_HEADROOM),
    );
    const wallPlacements = placements.filter(({ isAgainstWall }) => isAgainstWall);
    const candidates = wallPlacements.length > 0 ? wallPlacements : placements;
    const placement = candidates.find(({ body }) => !intersectsAny(windowZones, body)) ?? candidates.at(0);
    if (placement?.isAgainstWall) yield placement.stair;
    else if (placement) freestandingStairs.push(placement.stair);
  }
  yield* freestandingStairs;
}

/** Adds a stair along a wall, from the adjacent floor that is nearer to the ground. */
export function* generateStairFixes(project: Project, issue: ReviewIssue): Generator<ReviewFix, void> {
  const targetRoom = findEntity(project, 'rooms', issue.elementId);
  if (!targetRoom) return;
  for (const site of getRankedSites(project, targetRoom).slice(0, MAX_SITE_COUNT)) {
    const { lowerRoom, upperRoom } = site;
    const [room, fromRoom] =
      lowerRoom.floorId === issue.floorId ? [lowerRoom, upperRoom] : [upperRoom, lowerRoom];
    for (const stair of generateStairs(project, site)) {
      const result = addStair(project, stair);
      if (
        !result.ok ||
        findAddedIssues(project, result.project).some(({ elementKind }) => elementKind === 'stair')
      )
        continue;
      yield {
        project: result.project,
        action: { type: 'addStair', roomId: room.id, fromRoomId: fromRoom.id },
      };
    }
  }
}
