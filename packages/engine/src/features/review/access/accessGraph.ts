import RBush from 'rbush';

import { expandBounds, getBounds } from '../../../foundation/math/bounds';
import { groupItems, splitIntoBatches } from '../../../foundation/math/collections';
import { divideInterval } from '../../../foundation/math/interval';
import type { Point } from '../../../foundation/math/point';
import { getRegionDistance, isPointInAnyRegion } from '../../../foundation/math/polygon';
import { getSegmentDistance } from '../../../foundation/math/segment';
import { runSubtask, type Task } from '../../../foundation/tasks/task';
import { getFloorFootprint } from '../../../geometry/floors/floorGeometry';
import { findDoorAt } from '../../../geometry/openings/findDoorAt';
import { getClippedOpeningSize, getWallOpenings } from '../../../geometry/openings/openingQueries';
import { getOpenEdges, type OpenEdge } from '../../../geometry/rooms/openEdges';
import { findRoomAt } from '../../../geometry/rooms/roomQueries';
import { getStairGeometry } from '../../../geometry/stairs/stairGeometry';
import { isWithinStep, MAX_STEP_HEIGHT } from '../../../geometry/walkable-surfaces/stepHeight';
import { getBuiltWallHeight } from '../../../geometry/wall-tops/wallTop';
import { findEnclosure } from '../../../geometry/walls/enclosures';
import {
  createWallAxis,
  getWallLength,
  getWallPoint,
  WALL_SIDES,
  type WallSide,
} from '../../../geometry/walls/wallAxis';
import { getFloorWalls, type WallGeometry } from '../../../geometry/walls/wallGeometry';
import { findWallAt } from '../../../geometry/walls/wallQueries';
import { getSpanAt, type WallSpan } from '../../../geometry/walls/wallSpans';
import { findEntity } from '../../../model/queries/entities';
import { getFloor } from '../../../model/queries/floorQueries';
import { getRoomLevel, getRailingStyle } from '../../../model/queries/roomUsage';
import type { Opening } from '../../../model/schemas/openingSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Room } from '../../../model/schemas/roomSchema';
import type { Stair } from '../../../model/schemas/stairSchema';
import { getFacePoint } from '../zones';
import { DisjointSets } from './disjointSets';
import { getGroundElevation } from './groundElevation';
import { createPlatforms, type Platform } from './platforms';

/** A `WallSpan` stands for a part of a wall that is low enough to step over. */
type AccessNode = 'outside' | Room | Platform['owner'] | Opening | WallSpan;

/** A position at which a person crosses a wall. */
interface Threshold {
  geometry: WallGeometry;
  /** From the wall's start. */
  distance: number;
  sill: number;
}

/** The widest horizontal gap between two surfaces that meet. */
const MAX_STEP_LENGTH = 0.3;
/** Distance from a wall's face at which a second wall counts as built against it. */
const ADJACENT_WALL_DISTANCE = 0.02;
const ELEMENTS_PER_STEP = 32;

function canStepOnto({ region, getElevation }: Platform, point: Point, elevation: number): boolean {
  return (
    isWithinStep(getElevation(point[0], point[1]), elevation) &&
    getRegionDistance(point, region) <= MAX_STEP_LENGTH
  );
}

function hasVertexNear({ region, getElevation }: Platform, other: Platform): boolean {
  return region.polygon.some((point) => canStepOnto(other, point, getElevation(point[0], point[1])));
}

/** A room without a floor is no part of any route. */
function toNodes(room: Room): AccessNode[] {
  return room.isOpenToBelow ? [] : [room];
}

/** The parts of a project between which a person can walk. */
export class AccessGraph {
  private readonly components = new DisjointSets<AccessNode>();
  private readonly nodesWithDoors = new Set<AccessNode>();
  private readonly nodesWithDeadEnds = new Set<AccessNode>();
  private readonly platformIndex = new RBush<Platform>();
  private readonly project: Project;

  private constructor(project: Project) {
    this.project = project;
  }

  /** Builds the graph of `project` in short steps. It reports no progress. */
  static *createGraph(project: Project): Task<AccessGraph> {
    const graph = new AccessGraph(project);
    const platforms = yield* runSubtask(createPlatforms(project), 0, 0);
    graph.platformIndex.load(platforms);
    for (const batch of splitIntoBatches(platforms, ELEMENTS_PER_STEP)) {
      yield 0;
      batch.forEach((platform) => graph.connectPlatform(platform));
    }
    project.stairs.forEach((stair) => graph.connectProtrudingStair(stair));
    for (const batch of splitIntoBatches(
      project.dividers.length > 0 ? project.rooms : [],
      ELEMENTS_PER_STEP,
    )) {
      yield 0;
      batch.forEach((room) => graph.connectAcrossDividers(room));
    }
    const walls = project.floors.flatMap(({ id }) => getFloorWalls(project, id).walls);
    for (const batch of splitIntoBatches(walls, ELEMENTS_PER_STEP)) {
      yield 0;
      batch.forEach((geometry) => graph.connectAcrossWall(geometry));
    }
    return graph;
  }

  isReachable(node: AccessNode): boolean {
    return this.areConnected(node, 'outside');
  }

  areConnected(a: AccessNode, b: AccessNode): boolean {
    return this.components.areJoined(a, b);
  }

  /** Groups the `rooms` between which a person can walk. */
  groupConnectedRooms(rooms: Room[]): Room[][] {
    return [...groupItems(rooms, (room) => this.components.findRoot(room)).values()];
  }

  hasDoor(room: Room): boolean {
    return this.nodesWithDoors.has(room);
  }

  /** Returns true if an outside door of `room` opens into the air or the soil. */
  hasDeadEndDoor(room: Room): boolean {
    return this.nodesWithDeadEnds.has(room);
  }

  /** Returns the room, ground, platforms or second door that a person steps onto from one side of a threshold. */
  findAdjacentNodes({ geometry, distance, sill }: Threshold, side: WallSide): AccessNode[] {
    const { project } = this;
    const { wall } = geometry;
    const room = findEntity(project, 'rooms', getSpanAt(geometry[side], distance).roomId ?? '');
    if (room) return toNodes(room);

    const facePoint = getFacePoint(wall, side, distance, ADJACENT_WALL_DISTANCE);
    const adjacentWall = findWallAt(project, wall.floorId, facePoint, 0);
    if (adjacentWall)
      return [findDoorAt(project, adjacentWall, facePoint)].filter((door) => door !== undefined);

    // The rest of the building has a landing on every floor.
    if (project.isPartOfBuilding && sill <= MAX_STEP_HEIGHT) return ['outside'];
    const point = getFacePoint(wall, side, distance, MAX_STEP_LENGTH);
    return this.findOutsideNodes(point, getFloor(project, wall.floorId).elevation + sill);
  }

  /** Returns the ground and the platforms outside all rooms that are within a step of `elevation` at `point`. */
  private findOutsideNodes(point: Point, elevation: number): AccessNode[] {
    const owners = this.platformIndex
      .search(expandBounds(getBounds([point]), MAX_STEP_LENGTH))
      .filter((platform) => !platform.room && canStepOnto(platform, point, elevation))
      .map(({ owner }) => owner);
    return isWithinStep(getGroundElevation(this.project, point), elevation) ? ['outside', ...owners] : owners;
  }

  private findNodesBehind(room: Room, { segment, neighbor }: OpenEdge): AccessNode[] {
    if (room.isOpenToBelow) return [];
    if (neighbor) return toNodes(neighbor);
    if (findEnclosure(this.project, room)) return [];
    const axis = createWallAxis(...segment);
    const { elevation } = getFloor(this.project, room.floorId);
    const nodes = divideInterval({ start: 0, end: getWallLength(axis) }, MAX_STEP_LENGTH).flatMap(
      (distance) => this.findOutsideNodes(getWallPoint(axis, distance, -MAX_STEP_LENGTH), elevation),
    );
    // A railing has gaps only for stairs and ramps.
    return getRailingStyle(room) === 'none' ? nodes : nodes.filter((node) => node !== 'outside');
  }

  private connectAcrossDividers(room: Room): void {
    getOpenEdges(this.project, room)
      .flatMap((edge) => this.findNodesBehind(room, edge))
      .forEach((node) => this.components.joinNodes(room, node));
  }

  private connectThreshold(node: AccessNode, threshold: Threshold): void {
    const sideNodes = WALL_SIDES.map((side) => this.findAdjacentNodes(threshold, side));
    const isDeadEnd = threshold.geometry.isExterior && sideNodes.some((nodes) => nodes.length === 0);
    sideNodes.flat().forEach((adjacentNode) => {
      this.components.joinNodes(node, adjacentNode);
      this.nodesWithDoors.add(adjacentNode);
      if (isDeadEnd) this.nodesWithDeadEnds.add(adjacentNode);
    });
  }

  private connectAcrossWall(geometry: WallGeometry): void {
    const { wall, left, right } = geometry;
    getWallOpenings(this.project, wall.id).forEach((opening) => {
      const { width } = getClippedOpeningSize(opening, wall);
      if (opening.kind === 'door' && width > 0)
        this.connectThreshold(opening, {
          geometry,
          distance: opening.offset + width / 2,
          sill: opening.sill,
        });
    });
    if (getBuiltWallHeight(this.project, wall) > MAX_STEP_HEIGHT) return;
    [...left, ...right].forEach((span) =>
      this.connectThreshold(span, { geometry, distance: (span.start + span.end) / 2, sill: 0 }),
    );
  }

  /** Connects an indoor stair whose top passes the outer wall, which `blockedStair` reports as the one cause. */
  private connectProtrudingStair(stair: Stair): void {
    const { project } = this;
    const { lowerFloor, upperFloor, treads } = getStairGeometry(project, stair);
    const points = treads.flatMap((tread) => tread.walkPoints);
    const upperRooms = points.map((point) => findRoomAt(project, upperFloor.id, point));
    const lastRoom = upperRooms.findLast((room) => room !== undefined);
    const startsIndoors = findRoomAt(project, lowerFloor.id, points[0])?.isOutdoor === false;
    if (startsIndoors && lastRoom && !upperRooms.at(-1)) this.components.joinNodes(stair, lastRoom);
  }

  private meetsGround({ floor, samplePoints, getElevation }: Platform): boolean {
    const footprint = getFloorFootprint(this.project, floor.id);
    return samplePoints.some(
      (point) =>
        isWithinStep(getGroundElevation(this.project, point), getElevation(point[0], point[1])) &&
        !isPointInAnyRegion(point, footprint),
    );
  }

  /** Returns the room that `platform` stands in, or if that has no floor, the galleries whose edges it reaches. */
  private findPlatformRooms({ room, region }: Platform): Room[] {
    if (!room?.isOpenToBelow) return room ? [room] : [];
    return getOpenEdges(this.project, room)
      .filter(({ segment }) =>
        region.polygon.some((point) => getSegmentDistance(point, ...segment) <= MAX_STEP_LENGTH),
      )
      .flatMap(({ neighbor }) => neighbor ?? []);
  }

  private connectPlatform(platform: Platform): void {
    const { owner, room, floor, elevation } = platform;
    this.findPlatformRooms(platform)
      .filter((candidate) => isWithinStep(floor.elevation + getRoomLevel(candidate), elevation))
      .forEach((candidate) => this.components.joinNodes(owner, candidate));
    if (!room && !this.isReachable(owner) && this.meetsGround(platform))
      this.components.joinNodes(owner, 'outside');
    this.platformIndex.search(expandBounds(platform, MAX_STEP_LENGTH)).forEach((other) => {
      const isNewNeighbor =
        other.owner !== owner &&
        other.room === room &&
        !this.areConnected(owner, other.owner) &&
        hasVertexNear(platform, other);
      if (isNewNeighbor) this.components.joinNodes(owner, other.owner);
    });
  }
}
