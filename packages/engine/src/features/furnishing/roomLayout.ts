import { getBounds, getBoundsCenter } from '../../foundation/math/bounds';
import type { Point, Region } from '../../foundation/math/point';
import {
  findLargestRegion,
  getLabelPosition,
  getOutlineDistance,
  getRegionArea,
  isPointInRegion,
} from '../../foundation/math/polygon';
import { createRandom, pickRandom, type Random } from '../../foundation/math/random';
import { sumBy } from '../../foundation/math/scalar';
import {
  getBaseUnitVolumes,
  getFloorKitchenLayouts,
  getRoomKitchenRuns,
  getWallUnitVolumes,
} from '../../geometry/kitchen-runs/kitchenQueries';
import { getCeilingHeightAt } from '../../geometry/object-placement/ceilingHeight';
import { getObjectSize, isFloorCovering, isServicePoint } from '../../geometry/objects/objectGeometry';
import { getRoomObjects } from '../../geometry/objects/objectQueries';
import { getPosition, type Volume } from '../../geometry/objects/volume';
import { getRoofCuts } from '../../geometry/roofs/placedRoof';
import { getRoomLevel } from '../../model/queries/roomUsage';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import {
  FURNISHING_STYLES,
  selectFurniture,
  type FurnishingStyle,
  type FurnitureSelection,
} from './furnishingStyles';
import type { Piece } from './pieces';
import { createRoomShell, type RoomShell } from './roomShell';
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
  /** Returns the clear height above the room's floor. */
  getCeilingHeight: (point: Point) => number;
  /** The holes that roof windows and dormers leave in the ceilings of the floor. */
  ceilingHoles: Region[];
  hasKitchenRun: boolean;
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
  const existingPieces = getRoomObjects(project, room)
    .filter((object) => !isServicePoint(object))
    .map((object) => ({
      ...object,
      ...getObjectSize(object),
      z: object.z - getRoomLevel(room),
      materialId: undefined,
    }));
  const kitchenVolumes = getFloorKitchenLayouts(project, room.floorId).flatMap((layout) => [
    ...getBaseUnitVolumes(layout),
    ...getWallUnitVolumes(layout),
  ]);
  const empty = { addedPieces: [], solids: kitchenVolumes, rugs: [], clearances: [], accessPoints: [] };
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
    hasKitchenRun: getRoomKitchenRuns(project, room).length > 0,
    isOpenPlan: options.area !== undefined,
    getCeilingHeight: (point) => getCeilingHeightAt(project, room.floorId, point),
    ceilingHoles: getRoofCuts(project, room.floorId).map(({ hole }) => hole),
    selection: { ...selectFurniture(style, random), ...options.selection },
    random,
    contents: createContents(project, room, shell),
  };
}
