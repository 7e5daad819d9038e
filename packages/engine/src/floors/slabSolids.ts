import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import { buildConventionalWall } from '../building-systems/conventionalWall';
import { doBoundsIntersect, getBounds } from '../math/bounds';
import { subtractShapes } from '../math/clipping';
import { findMinimum } from '../math/collections';
import type { Point, Region } from '../math/point';
import { getRegionArea, isPointInRegion } from '../math/polygon';
import { getFloorEntities } from '../project/entities';
import type { Project } from '../project/projectSchema';
import { internArray, memoizeByReference } from '../project/referenceCache';
import type { Room } from '../rooms/roomSchema';
import { createPrism } from '../solids/primitives';
import type { Solid } from '../solids/solid';
import { getSlabVoids } from '../stairs/slabVoids';
import { getWallPoint } from '../walls/wallAxis';
import { getFloorWalls, type WallGeometry } from '../walls/wallGeometry';
import { hasVolume } from '../walls/wallGraph';
import { createWallPiece, splitIntoPieces } from '../walls/wallPieces';
import { getSpanAt } from '../walls/wallSpans';
import { getFloor } from './floorQueries';
import { SLAB_THICKNESS } from './floorSchema';
import { getSlabOutline, isOpenToBelow } from './slabRegions';

const buildRoomSlab = memoizeByReference((room: Room, voids: Point[][], elevation: number): Solid[] =>
  (voids.length === 0 ? [room] : subtractShapes([room], voids)).map((outline) => ({
    elementId: room.id,
    layer: 'slabs',
    faces: createPrism({
      outline,
      bottom: elevation - SLAB_THICKNESS,
      top: elevation,
      materialId: FIXTURE_APPEARANCES.ceiling.id,
      topMaterialId: room.floorMaterialId,
    }),
  })),
);

/** Returns the floor material of the larger of the `rooms` on the two sides of a wall at `distance`. */
function getThresholdMaterialId({ left, right }: WallGeometry, rooms: Room[], distance: number): string {
  const roomIds = [getSpanAt(left, distance).roomId, getSpanAt(right, distance).roomId];
  const adjacentRooms = rooms.filter((room) => roomIds.includes(room.id));
  return (
    findMinimum(adjacentRooms, (room) => -getRegionArea(room))?.floorMaterialId ?? FIXTURE_APPEARANCES.slab.id
  );
}

/** Builds the slab under a wall. Its sides continue the facade, and its top is the threshold of each doorway. */
const buildWallSlab = memoizeByReference(
  (geometry: WallGeometry, rooms: Room[], elevation: number): Solid[] =>
    splitIntoPieces(geometry, [], (distance) => ({
      ...createWallPiece(geometry, distance, elevation - SLAB_THICKNESS, SLAB_THICKNESS),
      topMaterialId: getThresholdMaterialId(geometry, rooms, distance),
      bottomMaterialId: FIXTURE_APPEARANCES.ceiling.id,
    }))
      .flatMap((piece) => buildConventionalWall(piece, []))
      .map((faces) => ({ elementId: geometry.wall.floorId, layer: 'slabs', faces })),
);

const buildSlab = memoizeByReference(
  (walls: WallGeometry[], rooms: Room[], outline: Region[], voids: Point[][], elevation: number): Solid[] => {
    const roomsById = new Map<string | null, Room>(rooms.map((room) => [room.id, room]));
    const roomSlabs = rooms.flatMap((room) => {
      const roomVoids = voids.filter((polygon) =>
        doBoundsIntersect(getBounds(polygon), getBounds(room.polygon)),
      );
      return buildRoomSlab(room, internArray(roomVoids), elevation);
    });
    const wallSlabs = walls.filter(hasVolume).flatMap((geometry) => {
      const adjacentRooms = geometry.left
        .concat(geometry.right)
        .flatMap((span) => roomsById.get(span.roomId) ?? []);
      const midpoint = getWallPoint(geometry.wall, geometry.length / 2);
      const isOnSlab =
        adjacentRooms.length > 0 || outline.some((region) => isPointInRegion(midpoint, region));
      return isOnSlab ? buildWallSlab(geometry, internArray(adjacentRooms), elevation) : [];
    });
    return roomSlabs.concat(wallSlabs);
  },
);

/** Returns a floor's slab as one solid for each room, with the room's id, and one under each wall, with the floor's id. */
export function getSlabSolids(project: Project, floorId: string): Solid[] {
  return buildSlab(
    getFloorWalls(project, floorId).walls,
    internArray(getFloorEntities(project.rooms, floorId).filter((room) => !isOpenToBelow(project, room))),
    getSlabOutline(project, floorId),
    getSlabVoids(project, floorId),
    getFloor(project, floorId).elevation,
  );
}
