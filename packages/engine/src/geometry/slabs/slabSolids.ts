import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import { doBoundsIntersect, getBounds } from '../../foundation/math/bounds';
import { subtractShapes, toRegion } from '../../foundation/math/clipping';
import {
  getIntervalLength,
  intersectIntervals,
  isInInterval,
  splitInterval,
  type Interval,
} from '../../foundation/math/interval';
import type { Point, Region } from '../../foundation/math/point';
import { findLargestRegion, isPointInAnyRegion } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getFloorEntities } from '../../model/queries/entities';
import { findFloorBelow, getFloor } from '../../model/queries/floorQueries';
import { getRoomLevel } from '../../model/queries/roomUsage';
import { SLAB_THICKNESS } from '../../model/schemas/floorSchema';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { buildConventionalWall } from '../building-systems/conventionalWall';
import { getCenterLineFootprint } from '../floors/centerLineFootprint';
import { getOpeningInterval, getWallOpenings } from '../openings/openingQueries';
import { getLeveledThresholds } from '../room-levels/levelSteps';
import { getSlabBottom, getSunkenRooms } from '../rooms/roomLevels';
import { createPrism } from '../solids/primitives';
import type { Solid } from '../solids/solid';
import { createWallPiece, getCrossingDistances, splitIntoPieces } from '../wall-pieces/wallPieces';
import { getWallPoint } from '../walls/wallAxis';
import { getFloorWalls, type WallGeometry } from '../walls/wallGeometry';
import { hasVolume } from '../walls/wallGraph';
import { getSpanAt } from '../walls/wallSpans';
import { orientFlooring } from './flooring';
import { getOutlinesBelow, getSlabOutline, isOpenToBelow } from './slabRegions';
import { getSlabVoids } from './slabVoids';

const CEILING_MATERIALS = {
  leftMaterialId: FIXTURE_APPEARANCES.ceiling.id,
  rightMaterialId: FIXTURE_APPEARANCES.ceiling.id,
  bottomMaterialId: FIXTURE_APPEARANCES.ceiling.id,
};

const buildRoomSlab = memoizeByReference((room: Room, voids: Point[][], elevation: number): Solid[] =>
  (voids.length === 0 ? [room] : subtractShapes([room], voids)).map((outline) => ({
    elementId: room.id,
    layer: 'slabs',
    faces: orientFlooring(
      room,
      createPrism({
        outline,
        bottom: elevation + getSlabBottom(room),
        top: elevation + getRoomLevel(room),
        materialId: FIXTURE_APPEARANCES.ceiling.id,
        topMaterialId: room.isVoid || room.isOpenToBelow ? FIXTURE_APPEARANCES.slab.id : room.floorMaterialId,
      }),
    ),
  })),
);

/** Returns the floor material of the larger of the `rooms` on the two sides of a wall at `distance`. */
function getThresholdMaterialId({ left, right }: WallGeometry, rooms: Room[], distance: number): string {
  const roomIds = [getSpanAt(left, distance).roomId, getSpanAt(right, distance).roomId];
  const adjacentRooms = rooms.filter((room) => roomIds.includes(room.id));
  return findLargestRegion(adjacentRooms)?.floorMaterialId ?? FIXTURE_APPEARANCES.slab.id;
}

/** Returns the parts of a line along a wall, `leftOffset` from its axis, that are inside `regions`. */
function getIntervalsInRegions(geometry: WallGeometry, regions: Region[], leftOffset: number): Interval[] {
  const { wall, length } = geometry;
  return splitInterval({ start: 0, end: length }, getCrossingDistances(geometry, regions, leftOffset)).filter(
    ({ start, end }) => {
      const midpoint = getWallPoint(wall, (start + end) / 2, leftOffset);
      return isPointInAnyRegion(midpoint, regions);
    },
  );
}

/** Returns the parts of a facade whose outer face stands over `interiorBelow`. */
const getSetbacks = memoizeByReference((geometry: WallGeometry, interiorBelow: Region[]): Interval[] => {
  const { wall, exteriorSide } = geometry;
  const faceOffset = (exteriorSide === 'left' ? wall.thickness : -wall.thickness) / 2;
  return internArray(exteriorSide ? getIntervalsInRegions(geometry, interiorBelow, faceOffset) : []);
});

function getVoidsNear(voids: Point[][], outline: Point[]): Point[][] {
  return internArray(voids.filter((polygon) => doBoundsIntersect(getBounds(polygon), getBounds(outline))));
}

/**
 * Builds the slab under a wall. Its sides continue the facade, and its top is the threshold of each doorway.
 * Elsewhere on a facade the top has the facade's finish, because the edge of a hidden face shows as a dotted line.
 * Along `setbacks` the slab is part of the ceiling of the floor below. A doorway has no threshold inside `voids`.
 */
const buildWallSlab = memoizeByReference(
  (
    openings: Opening[],
    rooms: Room[],
    geometry: WallGeometry,
    setbacks: Interval[],
    voids: Point[][],
    elevation: number,
  ): Solid[] => {
    const isFacade = geometry.exteriorSide !== null;
    const doorways = openings.filter(({ sill }) => sill < TOLERANCE).map(getOpeningInterval);
    const gaps = getIntervalsInRegions(geometry, voids.map(toRegion), 0)
      .flatMap((interval) => doorways.map((doorway) => intersectIntervals(interval, doorway)))
      .filter((gap) => getIntervalLength(gap) > TOLERANCE);
    const pieces = splitIntoPieces(
      geometry,
      gaps.concat(isFacade ? doorways : [], setbacks).flatMap(({ start, end }) => [start, end]),
      (distance) => {
        const piece = createWallPiece(geometry, distance, elevation - SLAB_THICKNESS, SLAB_THICKNESS);
        if (gaps.some((gap) => isInInterval(distance, gap))) return { ...piece, height: 0 };
        const showsFloor = !isFacade || doorways.some((doorway) => isInInterval(distance, doorway));
        const isSetBack = setbacks.some((setback) => isInInterval(distance, setback));
        return {
          ...piece,
          topMaterialId: showsFloor
            ? getThresholdMaterialId(geometry, rooms, distance)
            : piece.edgeMaterialId,
          bottomMaterialId: isFacade ? piece.edgeMaterialId : FIXTURE_APPEARANCES.ceiling.id,
          ...(isSetBack && CEILING_MATERIALS),
        };
      },
    );
    return pieces
      .filter((piece) => piece.height > 0)
      .flatMap((piece) => buildConventionalWall(piece, []))
      .map((faces) => ({ elementId: geometry.wall.floorId, layer: 'slabs', faces }));
  },
);

/** Builds and yields the slab of each room, with the room's id, and under each wall, with the floor's id. */
export function* generateSlabSolids(project: Project, floorId: string): Generator<Solid[]> {
  const { elevation } = getFloor(project, floorId);
  const outline = getSlabOutline(project, floorId);
  const voids = getSlabVoids(project, floorId);
  const floorBelow = findFloorBelow(project, floorId);
  const interiorBelow = floorBelow ? getCenterLineFootprint(project, floorBelow.id) : internArray([]);
  const rooms = getFloorEntities(project.rooms, floorId).filter((room) => !isOpenToBelow(project, room));
  const roomsById = new Map<string | null, Room>(rooms.map((room) => [room.id, room]));

  for (const room of rooms) yield buildRoomSlab(room, getVoidsNear(voids, room.polygon), elevation);
  for (const room of getFloorEntities(project.rooms, floorId)) {
    if (room.isOpenToBelow) yield buildRoomSlab(room, getOutlinesBelow(project, floorId), elevation);
  }
  const sunkenThresholds = getSunkenRooms(project, floorId).flatMap((room) =>
    getLeveledThresholds(project, room),
  );
  const wallVoids = voids.concat(sunkenThresholds.map(({ region }) => region.polygon));
  for (const geometry of getFloorWalls(project, floorId).walls.filter(hasVolume)) {
    const { wall, length, left, right } = geometry;
    const adjacentRooms = internArray(left.concat(right).flatMap((span) => roomsById.get(span.roomId) ?? []));
    const isOnSlab = adjacentRooms.length > 0 || isPointInAnyRegion(getWallPoint(wall, length / 2), outline);
    if (!isOnSlab) continue;
    yield buildWallSlab(
      getWallOpenings(project, wall.id),
      adjacentRooms,
      geometry,
      getSetbacks(geometry, interiorBelow),
      getVoidsNear(wallVoids, geometry.outline),
      elevation,
    );
  }
}
