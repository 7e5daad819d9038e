import { resolveOpeningStyle } from '@atrio/catalog';

import { intersectShapes, subtractShapes } from '../../foundation/math/clipping';
import { doIntervalsOverlap, getIntervalLength, type Interval } from '../../foundation/math/interval';
import type { Point, Region } from '../../foundation/math/point';
import { isPointInRegion } from '../../foundation/math/polygon';
import { getRegionEdges } from '../../foundation/math/regionEdges';
import { normalizeDegrees } from '../../foundation/math/scalar';
import { getSegmentDistance, type Segment } from '../../foundation/math/segment';
import {
  getDirection,
  getDistance,
  getLeftNormal,
  getVectorAngle,
  interpolatePoint,
  offsetPoint,
} from '../../foundation/math/vector';
import { toPlanPoint } from '../../foundation/math/vector3';
import { getElevatorGeometry, getFloorElevators } from '../../geometry/elevators/elevatorGeometry';
import type { ObjectPose } from '../../geometry/objects/objectGeometry';
import { createSpace, type Space, type Volume } from '../../geometry/objects/volume';
import { getHingedLeafCount } from '../../geometry/opening-models/doorParts';
import { getOpeningInterval, getWallOpenings } from '../../geometry/openings/openingQueries';
import { getRampGeometry } from '../../geometry/ramps/rampGeometry';
import { getOpenEdges } from '../../geometry/rooms/openEdges';
import { getRoomBoundary, type BoundaryPart } from '../../geometry/rooms/roomBoundary';
import { getCirculationOutlines } from '../../geometry/slabs/circulationOutlines';
import { getStairGeometry } from '../../geometry/stairs/stairGeometry';
import { getBuiltWallHeight } from '../../geometry/wall-tops/wallTop';
import { subtractSegments } from '../../geometry/walls/dividerGeometry';
import { getSideSign, getWallDirection, getWallPoint } from '../../geometry/walls/wallAxis';
import { getFloor } from '../../model/queries/floorQueries';
import { getRoomLevel } from '../../model/queries/roomUsage';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { createClearance } from './pieces';

/** A wall face. Its pose is at its left end as seen from the room, with the room at negative y. */
export interface RoomSide extends ObjectPose {
  length: number;
}

/** The parts of a building that constrain the furniture of one room. */
export interface RoomShell {
  /** The room without its stairs, ramps, elevators and slab voids. */
  floorSpace: Space;
  /** The part of `floorSpace` that receives furniture. */
  furnishedSpace: Space;
  /** The outline of the room without its dividers. */
  wallFaces: Segment[];
  sides: RoomSide[];
  /** The space in front of each door, including its swing, at each divider and at each end of a stair or ramp. */
  entrances: Volume[];
  /** The space in front of each window, from its sill to its head. */
  windows: Volume[];
  /** The space above each wall, in which nothing can hang. */
  wallTops: Volume[];
}

const DOOR_APPROACH_DEPTH = 0.75;
const GARAGE_DOOR_DEPTH = 0.55;
/** Keeps furniture off the frame of an opening. */
const FRAME_MARGIN = 0.06;
const WINDOW_DEPTH = 0.5;
const WALL_TOP_DEPTH = 0.02;
const PASSAGE_WIDTH = 0.9;
const LANDING_SIZE = 1;
const ANGLE_TOLERANCE_DEGREES = 0.05;
const ON_WALL_TOLERANCE = 0.002;

function createFaceVolume(
  { wall, side }: BoundaryPart,
  range: Interval,
  extent: Pick<Volume, 'z' | 'depth' | 'height'>,
): Volume {
  const leftOffset = (getSideSign(side) * (wall.thickness + extent.depth)) / 2;
  const [x, y] = getWallPoint(wall, (range.start + range.end) / 2, leftOffset);
  const rotation = getVectorAngle(getWallDirection(wall)) + (side === 'left' ? 180 : 0);
  return { x, y, rotation, width: getIntervalLength(range), ...extent };
}

function getOpeningDepth(opening: Opening, part: BoundaryPart): number {
  const style = resolveOpeningStyle(opening);
  if (style.kind === 'window') return WINDOW_DEPTH;
  if (style.operation === 'overhead') return GARAGE_DOOR_DEPTH;
  const leafCount = getHingedLeafCount(style);
  if (leafCount === 0 || opening.swingSide !== part.side) return DOOR_APPROACH_DEPTH;
  return Math.max(DOOR_APPROACH_DEPTH, opening.width / leafCount);
}

function getOpeningVolumes(project: Project, boundary: BoundaryPart[], kind: Opening['kind']): Volume[] {
  return boundary.flatMap((part) =>
    getWallOpenings(project, part.wall.id).flatMap((opening) => {
      const { offset, width, sill, height } = opening;
      if (opening.kind !== kind || !doIntervalsOverlap(getOpeningInterval(opening), part)) return [];
      const range = { start: offset - FRAME_MARGIN, end: offset + width + FRAME_MARGIN };
      return createFaceVolume(part, range, { z: sill, height, depth: getOpeningDepth(opening, part) });
    }),
  );
}

/** Returns the points at which people enter the stairs, ramps and elevators of a floor. */
function getCirculationEntries(project: Project, floorId: string): Point[] {
  const floor = getFloor(project, floorId);
  const walkLines = [
    ...project.stairs.map((stair) => getStairGeometry(project, stair).walkLine),
    ...project.ramps.map((ramp) => getRampGeometry(project, ramp).walkLine),
  ];
  return walkLines
    .flatMap((walkLine) => [...walkLine.slice(0, 1), ...walkLine.slice(-1)])
    .filter((point) => Math.abs(point[2] - floor.elevation) < floor.height / 2)
    .map(toPlanPoint)
    .concat(
      getFloorElevators(project, floorId).map((elevator) => getElevatorGeometry(project, elevator).entry),
    );
}

/** Returns true if `side` is turned `degrees` counter-clockwise from `other`. */
export function isAtAngle(side: RoomSide, other: RoomSide, degrees: number): boolean {
  return Math.abs(normalizeDegrees(side.rotation - other.rotation) - degrees) < ANGLE_TOLERANCE_DEGREES;
}

export function isOnWallFace(point: Point, wallFaces: Segment[]): boolean {
  return wallFaces.some((face) => getSegmentDistance(point, ...face) < ON_WALL_TOLERANCE);
}

/** Returns the space that keeps the middle of an open edge passable. */
function createPassage([start, end]: Segment): Volume {
  const direction = getDirection(start, end);
  const [x, y] = offsetPoint(
    interpolatePoint(start, end, 0.5),
    getLeftNormal(direction),
    DOOR_APPROACH_DEPTH / 2,
  );
  const width = Math.min(getDistance(start, end), PASSAGE_WIDTH);
  return {
    ...createClearance({ x, y, width, depth: DOOR_APPROACH_DEPTH }),
    rotation: getVectorAngle(direction) + 180,
  };
}

function getSides(edges: Segment[], wallFaces: Segment[]): RoomSide[] {
  return edges
    .filter(([start, end]) =>
      [start, interpolatePoint(start, end, 0.5), end].every((point) => isOnWallFace(point, wallFaces)),
    )
    .map(([start, end]) => ({
      x: end[0],
      y: end[1],
      rotation: getVectorAngle(getDirection(end, start)),
      length: getDistance(start, end),
    }));
}

/** `area` limits the furniture to a part of `room`. */
export function createRoomShell(project: Project, room: Room, area?: Point[]): RoomShell {
  const boundary = getRoomBoundary(project, room);
  const level = getRoomLevel(room);
  const outlines = getCirculationOutlines(project, room.floorId);
  const furnishedRegions = area ? intersectShapes([room], [area]) : [room];
  const landings = getCirculationEntries(project, room.floorId)
    .filter((entry) => isPointInRegion(entry, room))
    .map(([x, y]) => createClearance({ x, y, width: LANDING_SIZE, depth: LANDING_SIZE }));
  const openEdges = getOpenEdges(project, room);
  const openSegments = openEdges.map(({ segment }) => segment);
  const getClosedEdges = (region: Region): Segment[] =>
    getRegionEdges(region).flatMap((edge) => subtractSegments(edge, openSegments));
  const wallFaces = getClosedEdges(room);
  const passages = openEdges.filter(({ neighbor }) => neighbor).map(({ segment }) => createPassage(segment));
  return {
    floorSpace: createSpace(subtractShapes([room], outlines)),
    furnishedSpace: createSpace(subtractShapes(furnishedRegions, outlines)),
    wallFaces,
    sides: getSides(furnishedRegions.flatMap(getClosedEdges), wallFaces),
    entrances: [...getOpeningVolumes(project, boundary, 'door'), ...passages, ...landings],
    windows: getOpeningVolumes(project, boundary, 'window').map((volume) => ({
      ...volume,
      z: volume.z - level,
    })),
    wallTops: boundary.map((part) =>
      createFaceVolume(part, part, {
        z: getBuiltWallHeight(project, part.wall) - level,
        depth: WALL_TOP_DEPTH,
        height: Infinity,
      }),
    ),
  };
}
