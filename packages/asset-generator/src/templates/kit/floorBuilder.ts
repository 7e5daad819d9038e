import { findCatalogItem, findOpeningStyle } from '@atrio/catalog';
import {
  addObject,
  addOpening,
  addRamp,
  addRoof,
  addRoofOpening,
  addStair,
  addWalls,
  coverFloor,
  createRandom,
  EXPOSED_FINISH_ID,
  findRoomAt,
  findWallAt,
  getDirection,
  getDistance,
  getLabelPosition,
  getVectorAngle,
  interpolatePoint,
  roundCoordinate,
  toWallCoordinates,
  updateRoom,
  type FurnishingOptions,
  type FurnishingType,
  type ObjectInput,
  type OpeningChanges,
  type Point,
  type RampInput,
  type RoofInput,
  type RoofOpeningChanges,
  type StairInput,
} from '@atrio/engine';

import { getDoorSwing } from './doorSwing';
import type { ProjectDraft } from './projectDraft';
import { ROOM_KINDS, type RoomKind, type RoomTraits } from './roomKinds';
import { getRoomWalls, type StyledEdge } from './roomWalls';
import { extractOutline, extractPoints, type Area, type Positions } from './shapes';
import { getWallProperties, type WallStyle } from './wallStyle';

interface RoomOptions extends Partial<RoomTraits>, Pick<FurnishingOptions, 'selection'> {
  kind: RoomKind;
  /** Furnishes the parts of an open-plan room separately, in this order. */
  zones?: (Area & { type: FurnishingType })[];
}

/** The area follows the center lines of the walls. `facade` replaces the layout's facade or parapet for this room. */
export type RoomPlan = RoomOptions & Area & { facade?: WallStyle };

interface FloorLayout {
  facade: WallStyle;
  partition?: WallStyle;
  /** The free edges of outdoor rooms. Defaults to a low wall of the facade's material. */
  parapet?: WallStyle;
  /** For the rooms whose kind has no finish of its own. */
  finishes?: Pick<RoomTraits, 'floorMaterialId' | 'wallPaintId'>;
  rooms: RoomPlan[];
}

export type ObjectOptions = Omit<ObjectInput, 'floorId' | 'catalogId' | 'x' | 'y'>;
type OpeningOptions = Pick<OpeningChanges, 'width' | 'height' | 'sill' | 'hingeSide'> & {
  isSwingReversed?: boolean;
};
export type RoofOptions = Omit<RoofInput, 'floorId' | 'outline'>;

const PARTITION_THICKNESS = 0.12;
const PARAPET_HEIGHT = 1;
const WALL_SEARCH_TOLERANCE = 0.05;
const PLANT_SCALE_VARIATION = 0.24;

/** Adds elements to one floor. Lengths are in meters, with x east and y north. */
export class FloorBuilder {
  constructor(
    private readonly draft: ProjectDraft,
    readonly floorId: string,
  ) {}

  /** Adds rooms that do not overlap, with the walls around and between them. */
  addRooms({ facade, partition, parapet, finishes, rooms }: FloorLayout): void {
    const partitionStyle = {
      thickness: PARTITION_THICKNESS,
      outerFinishId: partition?.innerFinishId ?? null,
      ...partition,
    };
    const parapetStyle = {
      ...facade,
      height: PARAPET_HEIGHT,
      innerFinishId: facade.outerFinishId ?? EXPOSED_FINISH_ID,
      ...parapet,
    };
    const outlinedRooms = rooms.map((room) => {
      const [outline, { facade: ownStyle, ...fields }] = extractOutline(room);
      const options: RoomOptions = { ...finishes, ...ROOM_KINDS[room.kind], ...fields };
      const { isOutdoor = false } = options;
      return { outline, options, isOutdoor, boundaryStyle: ownStyle ?? (isOutdoor ? parapetStyle : facade) };
    });
    this.addEdges(getRoomWalls(outlinedRooms, partitionStyle));
    for (const { outline, options } of outlinedRooms) {
      this.describeRoom(getLabelPosition({ polygon: outline, holes: [] }), options);
    }
  }

  /** Adds walls along `path`. Their outer side is on the right, so an outline runs counter-clockwise. */
  addWalls({ path, isClosed, ...style }: WallStyle & { path: Point[]; isClosed?: boolean }): void {
    const ends = isClosed ? [...path.slice(1), path[0]] : path.slice(1);
    this.addEdges(ends.map((end, index) => ({ start: path[index], end, style })));
  }

  /** Names, finishes and furnishes the room that walls enclose around `point`. */
  describeRoom(point: Point, { kind, zones, selection, ...overrides }: RoomOptions): void {
    const room = findRoomAt(this.draft.project, this.floorId, point);
    if (!room) throw this.draft.createError(`no room encloses [${point.join(', ')}] for kind ${kind}`);
    const traits: RoomTraits = { ...ROOM_KINDS[kind], ...overrides };
    const { name, furnishing = traits.templateType, ...properties } = traits;
    this.draft.runCommand(updateRoom, room.id, { ...properties, name: name.en });
    this.draft.names.set(room.id, name);
    const parts =
      zones?.map((zone) => ({ type: zone.type, area: extractOutline(zone)[0] })) ??
      (furnishing ? [{ type: furnishing }] : []);
    this.draft.furnishings.push(
      ...parts.map((part) => ({ roomId: room.id, options: { ...part, selection } })),
    );
  }

  /** Adds a door or window centered on each position. Its size defaults to that of the style. */
  addOpenings(styleId: string, input: Positions & OpeningOptions): void {
    const style = findOpeningStyle(styleId);
    if (!style) throw this.draft.createError(`styleId ${styleId} is not an opening style`);
    const [points, { isSwingReversed = false, width = style.defaultSize.width, ...changes }] =
      extractPoints(input);
    for (const point of points) {
      const wall = findWallAt(this.draft.project, this.floorId, point, WALL_SEARCH_TOLERANCE);
      if (!wall) throw this.draft.createError(`no wall at [${point.join(', ')}] for ${styleId}`);
      const [distance] = toWallCoordinates(wall, point);
      this.draft.runCommand(addOpening, {
        wallId: wall.id,
        kind: style.kind,
        styleId,
        width,
        offset: roundCoordinate(distance - width / 2),
        ...(style.kind === 'door' && getDoorSwing(this.draft.project, wall, distance, isSwingReversed)),
        ...changes,
      });
    }
  }

  /** Adds a stair to the floor above, which must exist already. */
  addStair(input: Omit<StairInput, 'floorId'>): void {
    this.draft.runCommand(addStair, { ...input, floorId: this.floorId });
  }

  addRamp(input: Omit<RampInput, 'floorId'>): void {
    this.draft.runCommand(addRamp, { ...input, floorId: this.floorId });
  }

  /** Roofs every indoor part that no floor or roof covers yet. */
  coverWithRoof(options: RoofOptions): void {
    this.draft.runCommand(coverFloor, { ...options, floorId: this.floorId });
  }

  addRoof(input: Area & RoofOptions): void {
    const [outline, options] = extractOutline(input);
    this.draft.runCommand(addRoof, { ...options, outline, floorId: this.floorId });
  }

  /** Adds a roof window or dormer with the middle of its lower edge at each position. */
  addRoofOpenings(styleId: string, input: Positions & Pick<RoofOpeningChanges, 'width' | 'height'>): void {
    const [points, size] = extractPoints(input);
    for (const position of points)
      this.draft.runCommand(addRoofOpening, { ...size, floorId: this.floorId, styleId, position });
  }

  /** Adds an item at each position. At rotation 0 it faces south, at 90 east. Without `z` it rests on what is under it. */
  addObjects(catalogId: string, input: Positions & ObjectOptions): void {
    const [points, options] = extractPoints(input);
    for (const [x, y] of points) {
      this.draft.runCommand(addObject, { ...options, floorId: this.floorId, catalogId, x, y });
    }
  }

  /** Adds objects with a varied rotation and size, so that no two plants look the same. */
  addPlants(catalogId: string, input: Positions & ObjectOptions): void {
    const [points, { scale = 1, ...options }] = extractPoints(input);
    for (const point of points) {
      const random = createRandom(`${catalogId} ${point.join()}`);
      const variation = 1 + PLANT_SCALE_VARIATION * (random() - 0.5);
      this.addObjects(catalogId, {
        points: [point],
        rotation: Math.round(360 * random()),
        scale: scale * variation,
        ...options,
      });
    }
  }

  /** Fills `path` with a gapless run of a hedge, fence, railing or wall piece. The fronts face the path's right. */
  addRun(catalogId: string, { path, ...options }: ObjectOptions & { path: Point[] }): void {
    const item = findCatalogItem(catalogId);
    if (!item) throw this.draft.createError(`catalogId ${catalogId} is not in the catalog`);
    const preferredWidth = options.size?.width ?? item.footprint.w * (options.scale ?? 1);
    path.slice(1).forEach((end, segmentIndex) => {
      const start = path[segmentIndex];
      const length = getDistance(start, end);
      const count = Math.max(1, Math.round(length / preferredWidth));
      this.addObjects(catalogId, {
        ...options,
        points: Array.from({ length: count }, (_, index) =>
          interpolatePoint(start, end, (index + 0.5) / count),
        ),
        rotation: getVectorAngle(getDirection(start, end)),
        size: { ...options.size, width: length / count },
      });
    });
  }

  private addEdges(edges: StyledEdge[]): void {
    const walls = edges.map(({ start, end, style }) => ({
      floorId: this.floorId,
      start,
      end,
      ...getWallProperties(style),
    }));
    this.draft.runCommand(addWalls, walls);
  }
}
