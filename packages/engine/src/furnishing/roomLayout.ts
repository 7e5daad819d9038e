import { getBounds, getBoundsCenter } from '../math/bounds';
import type { Point, Region } from '../math/point';
import {
  findLargestRegion,
  getLabelPosition,
  getOutlineDistance,
  getRegionArea,
  isPointInRegion,
} from '../math/polygon';
import { createRandom, pickRandom, type Random } from '../math/random';
import { sumBy } from '../math/scalar';
import { getCeilingHeightAt } from '../objects/ceilingHeight';
import { getObjectSize, isFloorCovering } from '../objects/objectGeometry';
import { getRoomObjects } from '../objects/objectQueries';
import type { Project } from '../project/projectSchema';
import type { Room } from '../rooms/roomSchema';
import {
  type FurnishingStyle,
  FURNISHING_STYLES,
  type FurnitureSelection,
  selectFurniture,
} from './furnishingStyles';
import type { Piece } from './pieces';
import { createRoomShell, type RoomShell } from './roomShell';
import { getPosition, type Volume } from './volume';
import { getConnectedPoints } from './walkingRoute';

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

const CENTER_TOLERANCE = 0.05;

/** Returns the point farthest from the edges. Where there are many, as in a rectangle, it returns the middle one. */
function getRegionCenter(region: Region): Point {
  const pole = getLabelPosition(region);
  const middle = getBoundsCenter(getBounds(region.polygon));
  const distanceLoss = getOutlineDistance(pole, region.polygon) - getOutlineDistance(middle, region.polygon);
  return isPointInRegion(middle, region) && distanceLoss < CENTER_TOLERANCE ? middle : pole;
}

export function addPieces(contents: LayoutContents, pieces: Piece[]): LayoutContents {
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
  const center = getRegionCenter(findLargestRegion(regions) ?? room);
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
