import {
  createId,
  detectRooms,
  type Divider,
  flatMapInSteps,
  getDistance,
  getFloorEntities,
  getPolygonArea,
  getPolygonEdges,
  getRegionArea,
  getWallLength,
  getWallPoint,
  getWallSegment,
  groupItems,
  interpolateValue,
  isPointInRegion,
  MAX_DIVIDER_COUNT,
  type Project,
  type Region,
  runSubtask,
  type Segment,
  subtractShapes,
  sumBy,
  type Task,
  TOLERANCE,
  toWallCoordinates,
  type WallAxis,
} from '@atrio/engine';

import { normalizeWords } from './itemNames';
import { connectOpenEdges, findOpenEdges, type FloorBoundaries } from './openRoomEdges';
import { coversRegion, getOverlapArea, type RoomSource } from './roomSources';

interface FloorSources {
  /** The polygons that need dividers. */
  openSources: RoomSource[];
  /** The floors that walls alone enclose. */
  walledSources: RoomSource[];
}

/** A polygon that is alone in a room and fills this share of it needs no divider. */
const MIN_FILL_RATIO = 0.75;
/** Of two polygons that overlap by more than this share of the smaller one, only one gets dividers. */
const MAX_OVERLAP_RATIO = 0.2;
/** A smaller polygon is a threshold, a step or a mat. */
const MIN_SOURCE_AREA = 0.5;
/** A smaller space that no polygon covers joins a neighboring room. */
const MIN_REMAINDER_AREA = 2;
/** A larger polygon with walls along less than half of its outline is the plot or a flat roof. */
const MAX_UNWALLED_AREA = 80;
/** A balcony's polygon can include a closet of this area. */
const MAX_CLOSET_AREA = 2;
const MAX_SOURCE_CORNER_COUNT = 200;
const GROUND_PATTERN =
  /garden|lawn|grass|\b(plot|road|street|drive|pool)|jardin|cesped|parcela|calle|piscin|pelouse/;
const SIDE_SAMPLE_DISTANCE = 0.005;
const SIDE_SAMPLE_RATIOS = [0.1, 0.5, 0.9];

function getTotalLength(segments: Segment[]): number {
  return sumBy(segments, (segment) => getDistance(...segment));
}

function getOpenRatio(project: Project, { floor, points }: RoomSource): number {
  const openEdges = findOpenEdges({ project, floorId: floor.id, dividers: [] }, points);
  return getTotalLength(openEdges) / getTotalLength(getPolygonEdges(points));
}

/** Returns true for a polygon that models the ground, or a slab under several rooms. */
function isGround(project: Project, source: RoomSource): boolean {
  const { floor, name, points } = source;
  const coveredRooms = getFloorEntities(project.rooms, floor.id).filter((room) => coversRegion(points, room));
  return (
    GROUND_PATTERN.test(normalizeWords(name)) ||
    (getPolygonArea(points) > MAX_UNWALLED_AREA && getOpenRatio(project, source) > 0.5) ||
    sumBy(coveredRooms, getRegionArea) > MAX_CLOSET_AREA
  );
}

function needsDividers(project: Project, source: RoomSource, isAlone: boolean): boolean {
  const { enclosingRoom, floorVisible, name, points } = source;
  const area = getPolygonArea(points);
  if (area < MIN_SOURCE_AREA || points.length > MAX_SOURCE_CORNER_COUNT) return false;
  if (!enclosingRoom) return floorVisible && !isGround(project, source);
  const fillsRoom = isAlone && area >= MIN_FILL_RATIO * getRegionArea(enclosingRoom);
  return (floorVisible || name !== '') && !fillsRoom;
}

function doSourcesOverlap({ points }: RoomSource, other: RoomSource): boolean {
  const minArea = Math.min(getPolygonArea(points), getPolygonArea(other.points));
  return getOverlapArea(points, { polygon: other.points, holes: [] }) > MAX_OVERLAP_RATIO * minArea;
}

/** Returns distances along `divider` in each of its parts between the ends of other `dividers`. */
function getSampleDistances(divider: WallAxis, dividers: WallAxis[]): number[] {
  const length = getWallLength(divider);
  const junctionDistances = dividers
    .flatMap(getWallSegment)
    .map((point) => toWallCoordinates(divider, point))
    .filter(
      ([distance, leftOffset]) =>
        Math.abs(leftOffset) <= TOLERANCE && distance > TOLERANCE && distance < length - TOLERANCE,
    )
    .map(([distance]) => distance);
  const limits = [0, ...new Set(junctionDistances), length].sort((a, b) => a - b);
  return limits
    .slice(1)
    .flatMap((end, index) => SIDE_SAMPLE_RATIOS.map((ratio) => interpolateValue(limits[index], end, ratio)));
}

/** Returns the regions on the two sides of `divider`, wherever it separates them. The outside is undefined. */
function findSeparatedRegions(
  divider: WallAxis,
  dividers: WallAxis[],
  regions: Region[],
): (Region | undefined)[][] {
  return getSampleDistances(divider, dividers)
    .map((distance) =>
      [SIDE_SAMPLE_DISTANCE, -SIDE_SAMPLE_DISTANCE].map((leftOffset) => {
        const point = getWallPoint(divider, distance, leftOffset);
        return regions.find((region) => isPointInRegion(point, region));
      }),
    )
    .filter(([left, right]) => left !== right);
}

/** Removes the `dividers` that separate nothing, or only a small remainder from the first room beside it. */
function pruneDividers({ project, floorId, dividers }: FloorBoundaries, sources: RoomSource[]): WallAxis[] {
  const rooms = detectRooms(getFloorEntities(project.walls, floorId), dividers);
  // The parts of the undivided rooms that are too small to be detected.
  const slivers = subtractShapes(getFloorEntities(project.rooms, floorId), rooms);
  const regions = [...rooms, ...slivers];
  const remainders = slivers.concat(
    rooms.filter(
      (room) =>
        getRegionArea(room) < MIN_REMAINDER_AREA && !sources.some(({ points }) => coversRegion(points, room)),
    ),
  );
  const neighborsByRemainder = new Map<Region, Region>();
  function joinRemainder([left, right]: (Region | undefined)[]): boolean {
    if (!left || !right) return false;
    const [remainder, neighbor] = remainders.includes(left) ? [left, right] : [right, left];
    if (remainders.includes(remainder) && !neighborsByRemainder.has(remainder))
      neighborsByRemainder.set(remainder, neighbor);
    return neighborsByRemainder.get(remainder) === neighbor;
  }
  return dividers.filter((divider) => !findSeparatedRegions(divider, dividers, regions).every(joinRemainder));
}

function* createFloorDividers(
  project: Project,
  floorId: string,
  { openSources, walledSources }: FloorSources,
  maxCount: number,
): Task<Divider[]> {
  // Where polygons overlap, as a false ceiling does its room, a named one wins, and then the one with more walls.
  const rankedSources = yield* runSubtask(
    flatMapInSteps(openSources, (source) => [
      { source, rank: (source.name ? 0 : 2) + getOpenRatio(project, source) },
    ]),
    0,
    0,
  );
  const dividers: WallAxis[] = [];
  const boundaries = { project, floorId, dividers };
  const acceptedSources: RoomSource[] = [];
  for (const { source } of rankedSources.sort((a, b) => a.rank - b.rank)) {
    yield acceptedSources.length / openSources.length;
    if (acceptedSources.some((other) => doSourcesOverlap(source, other))) continue;
    const newDividers = connectOpenEdges(boundaries, findOpenEdges(boundaries, source.points));
    if (dividers.length + newDividers.length > maxCount) break;
    dividers.push(...newDividers);
    acceptedSources.push(source);
  }
  return pruneDividers(boundaries, [...acceptedSources, ...walledSources]).map((axis) => ({
    id: createId(),
    floorId,
    ...axis,
  }));
}

/** Returns the dividers that give each of `sources` a room of its own where the walls of `project` do not. */
export function* importDividers(project: Project, sources: RoomSource[]): Task<Divider[]> {
  const sourcesByRoom = groupItems(sources, ({ enclosingRoom }) => enclosingRoom);
  const openSources = yield* runSubtask(
    flatMapInSteps(sources, (source) =>
      needsDividers(project, source, sourcesByRoom.get(source.enclosingRoom)?.length === 1) ? [source] : [],
    ),
    0,
    0,
  );
  const floorEntries = [...groupItems(openSources, ({ floor }) => floor.id)];
  const dividers: Divider[] = [];
  for (const [index, [floorId, floorSources]] of floorEntries.entries()) {
    const walledSources = sources.filter(
      (source) =>
        source.enclosingRoom?.floorId === floorId && source.floorVisible && !floorSources.includes(source),
    );
    const task = createFloorDividers(
      project,
      floorId,
      { openSources: floorSources, walledSources },
      MAX_DIVIDER_COUNT - dividers.length,
    );
    dividers.push(
      ...(yield* runSubtask(task, index / floorEntries.length, (index + 1) / floorEntries.length)),
    );
  }
  return dividers;
}
