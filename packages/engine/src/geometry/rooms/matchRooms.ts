import RBush from 'rbush';

import { getBounds } from '../../foundation/math/bounds';
import { intersectShapes } from '../../foundation/math/clipping';
import { groupItems } from '../../foundation/math/collections';
import type { Bounds, Point, Region } from '../../foundation/math/point';
import { getRegionArea } from '../../foundation/math/polygon';
import { sumBy, TOLERANCE } from '../../foundation/math/scalar';
import { getDistance } from '../../foundation/math/vector';
import type { Room } from '../../model/schemas/roomSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { findFaceContacts } from '../walls/wallFaces';
import { getWallGraph } from '../walls/wallGraph';

interface RoomMatchInput {
  /** The regions that `walls` enclose. */
  regions: Region[];
  walls: Wall[];
  /** The rooms that `previousWalls` enclosed. */
  rooms: Room[];
  previousWalls: Wall[];
  detachedRooms: Room[];
}

interface Candidate {
  room: Room;
  region: Region;
  score: number;
}

type CandidateFinder = (rooms: Room[], regions: Region[]) => Candidate[];

/** Minimum share of the wall faces around a room and a region that both must have. */
const MIN_SHARED_FACE_RATIO = 0.5;
/** Minimum overlap of a room and a region, as a share of the smaller one. */
const MIN_OVERLAP_RATIO = 0.5;
/** Minimum overlap, as a share of the larger one, at which a region is a detached room drawn again. */
const MIN_REDRAWN_RATIO = 0.9;

function areRingsEqual(a: Point[], b: Point[]): boolean {
  return (
    a.length === b.length && a.every((point, index) => point[0] === b[index][0] && point[1] === b[index][1])
  );
}

export function areRegionsEqual(a: Region, b: Region): boolean {
  return (
    areRingsEqual(a.polygon, b.polygon) &&
    a.holes.length === b.holes.length &&
    a.holes.every((hole, index) => areRingsEqual(hole, b.holes[index]))
  );
}

function createRegionIndex(regions: Region[]): RBush<Bounds & { region: Region }> {
  return new RBush<Bounds & { region: Region }>().load(
    regions.map((region) => ({ ...getBounds(region.polygon), region })),
  );
}

function findEqualOutlines(rooms: Room[], regions: Region[]): Candidate[] {
  const roomsByStartPoint = groupItems(rooms, (room) => room.polygon[0].join());
  return regions.flatMap((region) => {
    const room = roomsByStartPoint
      .get(region.polygon[0].join())
      ?.find(({ polygon }) => areRingsEqual(polygon, region.polygon));
    return room ? [{ room, region, score: 1 }] : [];
  });
}

/** Pairs a room that an edit rotated or mirrored with its region, whose polygon can start at another corner. */
function findEqualCorners(rooms: Room[], regions: Region[]): Candidate[] {
  const index = createRegionIndex(regions);
  return rooms.flatMap((room) =>
    index
      .search(getBounds(room.polygon))
      .filter(
        ({ region: { polygon } }) =>
          polygon.length === room.polygon.length &&
          polygon.every((corner) => room.polygon.some((other) => getDistance(corner, other) < 2 * TOLERANCE)),
      )
      .map(({ region }) => ({ room, region, score: 1 })),
  );
}

function getFaceKeys(region: Region, walls: Wall[]): string[] {
  const contacts = findFaceContacts(getWallGraph(walls), region.polygon);
  return [...new Set(contacts.map(({ body, side }) => `${side}:${body.wall.id}`))];
}

/** Pairs rooms and regions by the wall faces around them, which identifies a room however far its walls moved. */
function findSharedFaces(
  rooms: Room[],
  regions: Region[],
  { walls, previousWalls }: RoomMatchInput,
): Candidate[] {
  const isSplitOrMerge = rooms.length !== regions.length;
  if (isSplitOrMerge) return [];
  const regionFaces = regions.flatMap((region) =>
    getFaceKeys(region, walls).map((key, _, keys) => ({ key, region, faceCount: keys.length })),
  );
  const facesByKey = groupItems(regionFaces, ({ key }) => key);
  return rooms
    .flatMap((room) => {
      const keys = getFaceKeys(room, previousWalls);
      const sharedFaces = keys.flatMap((key) => facesByKey.get(key) ?? []);
      return [...groupItems(sharedFaces, ({ region }) => region)].map(([region, faces]) => ({
        room,
        region,
        score: faces.length / Math.max(keys.length, faces[0].faceCount),
      }));
    })
    .filter(({ score }) => score > MIN_SHARED_FACE_RATIO);
}

/** Scores pairs by overlap area, so the larger part of a split and the larger room of a merge match first. */
function findOverlaps(rooms: Room[], regions: Region[]): Candidate[] {
  const index = createRegionIndex(regions);
  return rooms.flatMap((room) =>
    index
      .search(getBounds(room.polygon))
      .map(({ region }) => ({ room, region, score: sumBy(intersectShapes([room], [region]), getRegionArea) }))
      .filter(
        ({ region, score }) =>
          score > MIN_OVERLAP_RATIO * Math.min(getRegionArea(room), getRegionArea(region)),
      ),
  );
}

function findRedrawnRooms(rooms: Room[], regions: Region[]): Candidate[] {
  return findOverlaps(rooms, regions).filter(
    ({ room, region, score }) =>
      score > MIN_REDRAWN_RATIO * Math.max(getRegionArea(room), getRegionArea(region)),
  );
}

/** Assigns at most one region to each stored room, and each region to at most one room. */
export function matchRooms(input: RoomMatchInput): Map<Room, Region> {
  const regionsByRoom = new Map<Room, Region>();
  const freeRegions = new Set(input.regions);

  function assignRegions(rooms: Room[], findCandidates: CandidateFinder): void {
    const freeRooms = rooms.filter((room) => !regionsByRoom.has(room));
    if (freeRooms.length === 0 || freeRegions.size === 0) return;
    findCandidates(freeRooms, [...freeRegions])
      .sort((a, b) => b.score - a.score)
      .forEach(({ room, region }) => {
        if (!regionsByRoom.has(room) && freeRegions.delete(region)) regionsByRoom.set(room, region);
      });
  }

  assignRegions(input.rooms, findEqualOutlines);
  assignRegions(input.rooms, findEqualCorners);
  assignRegions(input.rooms, (rooms, regions) => findSharedFaces(rooms, regions, input));
  if (input.regions.length > input.rooms.length) assignRegions(input.detachedRooms, findRedrawnRooms);
  assignRegions(input.rooms, findOverlaps);
  assignRegions(input.detachedRooms, findOverlaps);
  return regionsByRoom;
}
