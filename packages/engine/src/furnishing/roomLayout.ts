import { getBounds, getBoundsCenter } from '../math/bounds';
import { findMinimum } from '../math/collections';
import type { Point, Region } from '../math/point';
import { getLabelPosition, getOutlineDistance, getRegionArea, isPointInRegion } from '../math/polygon';
import { createRandom, pickRandom, type Random } from '../math/random';
import { sumBy } from '../math/scalar';
import { getCeilingHeightAt } from '../objects/ceilingHeight';
import { getMountingType, getObjectSize, isFloorCovering, type ObjectPose } from '../objects/objectGeometry';
import { getRoomObjects } from '../objects/objectQueries';
import type { Project } from '../project/projectSchema';
import type { Room } from '../rooms/roomSchema';
import {
  type FurnishingStyle,
  FURNISHING_STYLES,
  type FurnitureSelection,
  selectFurniture,
} from './furnishingStyles';
import { type FurnitureGroup, HEADROOM, type Piece } from './pieces';
import { createRoomShell, type RoomShell } from './roomShell';
import { applyPose, getPosition, isInSpace, overlapsAny, type Volume } from './volume';
import { getConnectedPoints, ROUTE_WIDTH } from './walkingRoute';

export interface LayoutOptions {
  /** Defaults to a style that depends on `seed` only, so that the rooms of one home match. */
  style?: FurnishingStyle;
  /** Selects among the items, colors and equally good positions of the style. */
  seed?: string;
  /** Replaces single choices of the style. */
  selection?: Partial<FurnitureSelection>;
  /** A plan polygon that limits the furniture to a part of an open-plan room. */
  area?: Point[];
}

/** It is replaced and never mutated, so that a placement can be rolled back. */
interface LayoutContents {
  addedPieces: Piece[];
  /** Includes the objects that the room had before, as does `rugs`. */
  solids: Volume[];
  rugs: Volume[];
  clearances: Volume[];
  /** Points that one walking route must connect. */
  accessPoints: Point[];
}

/** A room that is being furnished. All positions are in plan coordinates. */
export interface RoomLayout extends RoomShell {
  room: Room;
  /** The middle and the size in m² of the furnished space. */
  center: Point;
  floorArea: number;
  /** True if only a part of the room is furnished. */
  isOpenPlan: boolean;
  ceilingHeight: number;
  selection: FurnitureSelection;
  random: Random;
  contents: LayoutContents;
}

/** A faucet, a lamp or the back of a sofa may rise this far above a window sill. */
const MAX_HEIGHT_ABOVE_SILL = 0.35;
/** The edge of a rug may reach this far into the space in front of a door. */
const MAX_RUG_INTRUSION = 0.3;
/** A rim or an inlay can make an item this much taller than its top surface. */
const SURFACE_RELIEF = 0.03;
const CENTER_TOLERANCE = 0.05;

/** Returns the point farthest from the edges. Where there are many, as in a rectangle, it returns the middle one. */
function getRegionCenter(region: Region): Point {
  const pole = getLabelPosition(region);
  const middle = getBoundsCenter(getBounds(region.polygon));
  const distanceLoss = getOutlineDistance(pole, region.polygon) - getOutlineDistance(middle, region.polygon);
  return isPointInRegion(middle, region) && distanceLoss < CENTER_TOLERANCE ? middle : pole;
}

function addPieces(contents: LayoutContents, pieces: Piece[]): LayoutContents {
  return {
    ...contents,
    addedPieces: [...contents.addedPieces, ...pieces],
    solids: [...contents.solids, ...pieces.filter(({ catalogId }) => !isFloorCovering(catalogId))],
    rugs: [...contents.rugs, ...pieces.filter(({ catalogId }) => isFloorCovering(catalogId))],
  };
}

function createContents(project: Project, room: Room, { floorSpace, entrances }: RoomShell): LayoutContents {
  const existingPieces = getRoomObjects(project, room).map((object) => ({
    ...object,
    ...getObjectSize(object),
    materialId: undefined,
  }));
  const empty = { addedPieces: [], solids: [], rugs: [], clearances: [], accessPoints: [] };
  const { solids, rugs } = addPieces(empty, existingPieces);
  return {
    ...empty,
    solids,
    rugs,
    accessPoints: getConnectedPoints(floorSpace, solids, entrances.map(getPosition)),
  };
}

export function createRoomLayout(project: Project, room: Room, options: LayoutOptions): RoomLayout {
  const { seed = '', style = pickRandom(createRandom(`${seed} style`), FURNISHING_STYLES) } = options;
  const shell = createRoomShell(project, room, options.area);
  const { regions } = shell.furnishedSpace;
  const center = getRegionCenter(findMinimum(regions, (region) => -getRegionArea(region)) ?? room);
  const random = createRandom(`${center.map(Math.round).join()} ${seed} ${style}`);
  return {
    ...shell,
    room,
    center,
    floorArea: sumBy(regions, getRegionArea),
    isOpenPlan: options.area !== undefined,
    ceilingHeight: getCeilingHeightAt(project, room.floorId, center),
    selection: { ...selectFurniture(style, random), ...options.selection },
    random,
    contents: createContents(project, room, shell),
  };
}

function blocksWindow({ windows }: RoomLayout, piece: Piece): boolean {
  const allowance = getMountingType(piece.catalogId) === 'wall' ? 0 : MAX_HEIGHT_ABOVE_SILL;
  return overlapsAny({ ...piece, z: piece.z - allowance }, windows);
}

function doesRugFit({ furnishedSpace, contents, entrances }: RoomLayout, rug: Piece): boolean {
  const core = { ...rug, width: rug.width - 2 * MAX_RUG_INTRUSION, depth: rug.depth - 2 * MAX_RUG_INTRUSION };
  return !overlapsAny(rug, contents.rugs) && !overlapsAny(core, entrances) && isInSpace(rug, furnishedSpace);
}

/** Returns true if `piece`, in plan coordinates, is inside the room and clear of everything in it. */
export function doesPieceFit(layout: RoomLayout, piece: Piece): boolean {
  const { contents, entrances, furnishedSpace, wallTops, ceilingHeight } = layout;
  if (isFloorCovering(piece.catalogId)) return doesRugFit(layout, piece);
  if (overlapsAny(piece, entrances) || !isInSpace(piece, furnishedSpace)) return false;
  const mountingType = getMountingType(piece.catalogId);
  return (
    (mountingType === 'ceiling' ? piece.z > 0 : piece.z + piece.height <= ceilingHeight) &&
    !overlapsAny(
      mountingType === 'surface' ? { ...piece, z: piece.z + SURFACE_RELIEF } : piece,
      contents.solids,
    ) &&
    (piece.isWindowTreatment || !(overlapsAny(piece, contents.clearances) || blocksWindow(layout, piece))) &&
    !(mountingType === 'wall' && overlapsAny(piece, wallTops))
  );
}

function positionPiece({ ceilingHeight }: RoomLayout, piece: Piece, pose: ObjectPose): Piece {
  const isOnCeiling = getMountingType(piece.catalogId) === 'ceiling';
  return applyPose(isOnCeiling ? { ...piece, z: ceilingHeight - piece.height } : piece, pose);
}

function canBlockRoute({ catalogId, z }: Piece): boolean {
  return z < HEADROOM && getMountingType(catalogId) !== 'surface' && !isFloorCovering(catalogId);
}

/** Adds `group` with its origin at `pose` if it fits and leaves the walking route open. Returns whether it did. */
export function placeGroup(layout: RoomLayout, group: FurnitureGroup, pose: ObjectPose): boolean {
  const { contents, floorSpace } = layout;
  if (!group.pieces.every((piece) => doesPieceFit(layout, positionPiece(layout, piece, pose)))) return false;
  const clearances = (group.clearances ?? []).map((clearance) => applyPose(clearance, pose));
  if (
    clearances.some(
      (clearance) => !isInSpace(clearance, floorSpace) || overlapsAny(clearance, contents.solids),
    )
  )
    return false;

  const pieces = group.pieces.map((piece) => positionPiece(layout, piece, pose));
  const walkableClearances = clearances.filter(({ width, depth }) => Math.min(width, depth) > ROUTE_WIDTH);
  const accessPoints = [...contents.accessPoints, ...walkableClearances.map(getPosition)];
  const nextContents = {
    ...addPieces(contents, pieces),
    clearances: [...contents.clearances, ...clearances],
    accessPoints,
  };
  if (
    pieces.some(canBlockRoute) &&
    getConnectedPoints(floorSpace, nextContents.solids, accessPoints).length < accessPoints.length
  )
    return false;

  layout.contents = nextContents;
  group.extras?.forEach((extra) => placeGroup(layout, { pieces: extra }, pose));
  return true;
}
