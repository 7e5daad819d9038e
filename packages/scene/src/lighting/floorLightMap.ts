import {
  expandBounds,
  findEnclosure,
  type Floor,
  getBounds,
  getFloorEntities,
  getLeveledRooms,
  getBaseUnitVolumes,
  getFloorKitchenLayouts,
  getObjectVolume,
  getPolygonEdges,
  getRegionRings,
  getRoomCeilings,
  getRoomLevel,
  type Point,
  type Project,
  type Region,
  toPlanPoint,
  type Volume,
} from '@atrio/engine';

import { BuildCache } from '../buildCache';
import { paintContactShadow, visitSegment } from './gridPainting';
import { getLampPositions, type WindowLight } from './lightSources';
import { CHANNEL_COUNT, createEmptyPlanMap, MAX_CHANNEL_VALUE, PlanGrid } from './planGrid';
import type { PlanMap } from './planMap';

const LAMP_CHANNEL = 0;
/** 0 outdoors, so the shader also reads it as the indoor mask. */
const DAYLIGHT_CHANNEL = 1;
/** At its maximum throughout a room that is open to below, whose walls the shader then leaves unshaded at the floor. */
const WALL_DISTANCE_CHANNEL = 2;
const CONTACT_SHADOW_CHANNEL = 3;

const MIN_CELL_SIZE = 0.12;
const MAX_CELLS_PER_SIDE = 160;
/** A room's light extends this far into its walls, which covers door thresholds and inner reveals. */
const WALL_OVERLAP = 0.16;
const MAX_WALL_DISTANCE = 0.6;
const MAX_ATTIC_HEIGHT = 10;

const BASE_DAYLIGHT_VALUE = 0.56 * MAX_CHANNEL_VALUE;
const BASE_LAMP_VALUE = 0.3 * MAX_CHANNEL_VALUE;
const WINDOW_LIGHT = { radius: 4.5, strengthPerArea: 0.11, maxStrength: 0.36 };
const CEILING_LIGHT = { radius: 3, strength: 0.32, spacing: 3.6 };
const LAMP_LIGHT = { radius: 2, strength: 0.5 };
const CONTACT_SHADOW = { channel: CONTACT_SHADOW_CHANNEL, blurRadius: 0.28, strength: 1 };
/** Only objects that rest on the floor and are taller than a rug shade it. */
const MAX_SHADING_BASE_HEIGHT = 0.4;
const MIN_SHADING_OBJECT_HEIGHT = 0.15;

/** The light of rooms without windows or objects. Its cells know their room, so that light stops at walls. */
class RoomGrid {
  readonly grid: PlanGrid;
  /** The 1-based index of each cell's room, or 0 outside all rooms, by the cell's offset. */
  private readonly roomNumbers: Uint16Array;

  constructor(
    private readonly rooms: Region[],
    openRooms: Region[],
  ) {
    const bounds = expandBounds(getBounds(rooms.flatMap((room) => room.polygon)), WALL_OVERLAP);
    this.grid = new PlanGrid(bounds, MIN_CELL_SIZE, MAX_CELLS_PER_SIDE);
    this.roomNumbers = new Uint16Array(this.grid.values.length);
    rooms.forEach((room, index) => this.paintInterior(room, index + 1));
    rooms.forEach((room, index) => this.paintEdges(room, index + 1));
    openRooms.forEach((room) => this.markOpenToBelow(room));
    for (const position of rooms.flatMap((room) => getCeilingLightPositions(room, this.grid.cellSize))) {
      this.addLight(this.grid, LAMP_CHANNEL, position, CEILING_LIGHT);
    }
  }

  /** Adds a light with radial falloff to the room that contains `position`, in this grid or a clone of it. */
  addLight(
    grid: PlanGrid,
    channel: number,
    position: Point,
    { radius, strength }: { radius: number; strength: number },
  ): void {
    const { roomNumbers } = this;
    const roomNumber = roomNumbers[grid.getCellOffset(position)];
    if (roomNumber === 0) return;
    const { values } = grid;
    const peakValue = strength * MAX_CHANNEL_VALUE;
    const limits = expandBounds(getBounds(this.rooms[roomNumber - 1].polygon), WALL_OVERLAP);
    grid.visitDisc({ center: position, radius, limits }, (offset, weight) => {
      if (roomNumbers[offset] === roomNumber) values[offset + channel] += weight * peakValue;
    });
  }

  private assignCell(offset: number, roomNumber: number): void {
    this.roomNumbers[offset] = roomNumber;
    this.grid.values[offset + LAMP_CHANNEL] = BASE_LAMP_VALUE;
    this.grid.values[offset + DAYLIGHT_CHANNEL] = BASE_DAYLIGHT_VALUE;
  }

  private paintInterior(room: Region, roomNumber: number): void {
    const { values } = this.grid;
    this.grid.visitRings(getRegionRings(room), (startOffset, endOffset) => {
      for (let offset = startOffset; offset < endOffset; offset += CHANNEL_COUNT) {
        this.assignCell(offset, roomNumber);
        values[offset + WALL_DISTANCE_CHANNEL] = MAX_CHANNEL_VALUE;
      }
    });
  }

  private markOpenToBelow(room: Region): void {
    this.grid.visitRings(getRegionRings(room), (startOffset, endOffset) => {
      for (let offset = startOffset; offset < endOffset; offset += CHANNEL_COUNT)
        this.grid.values[offset + WALL_DISTANCE_CHANNEL] = MAX_CHANNEL_VALUE;
    });
  }

  private paintEdges(room: Region, roomNumber: number): void {
    const { grid, roomNumbers } = this;
    for (const edge of getRegionRings(room).flatMap(getPolygonEdges)) {
      visitSegment(grid, edge, MAX_WALL_DISTANCE, (offset, distance) => {
        if (distance < WALL_OVERLAP && roomNumbers[offset] === 0) this.assignCell(offset, roomNumber);
        const value = (distance / MAX_WALL_DISTANCE) * MAX_CHANNEL_VALUE;
        if (value < grid.values[offset + WALL_DISTANCE_CHANNEL])
          grid.values[offset + WALL_DISTANCE_CHANNEL] = value;
      });
    }
  }
}

/** Returns evenly spaced positions over the bounds of `room`. */
function getCeilingLightPositions(room: Region, minSpacing: number): Point[] {
  const { minX, minY, maxX, maxY } = getBounds(room.polygon);
  function divideRange(min: number, max: number): number[] {
    const count = Math.max(1, Math.round((max - min) / Math.max(CEILING_LIGHT.spacing, minSpacing)));
    return Array.from({ length: count }, (_, index) => min + ((index + 0.5) / count) * (max - min));
  }
  return divideRange(minX, maxX).flatMap((x) => divideRange(minY, maxY).map((y): Point => [x, y]));
}

function getMaxIndoorElevation(project: Project, floor: Floor): number {
  const ceilings = getRoomCeilings(project, floor);
  const isAttic = ceilings.length === 0 && getFloorEntities(project.roofs, floor.id).length > 0;
  if (isAttic) return floor.elevation + MAX_ATTIC_HEIGHT;
  return ceilings.reduce((maxElevation, { elevation }) => Math.max(maxElevation, elevation), floor.elevation);
}

interface PaintedChannel {
  channel: number;
  grid: PlanGrid;
  /** Represents `grid` among the inputs of a `BuildCache`. */
  revision: symbol;
}

function getShadingVolumes(project: Project, floorId: string): Volume[] {
  return [
    ...getFloorEntities(project.objects, floorId).map((object) => getObjectVolume(object)),
    ...getFloorKitchenLayouts(project, floorId).flatMap(getBaseUnitVolumes),
  ].filter(({ z, height }) => z <= MAX_SHADING_BASE_HEIGHT && height >= MIN_SHADING_OBJECT_HEIGHT);
}

/**
 * Bakes the indirect light of a floor's rooms. The cost of a fragment stays the same for any number of
 * rooms and lamps, and no light passes through a wall.
 */
export function createFloorLightMap(
  project: Project,
  floor: Floor,
  windowLights: WindowLight[],
  cache = new BuildCache(),
): PlanMap {
  const indoorRooms = getFloorEntities(project.rooms, floor.id).filter((room) => !room.isOutdoor);
  // The rooms on the two sides of a divider are lit as one.
  const rooms = [...new Set(indoorRooms.map((room) => findEnclosure(project, room) ?? room))];
  if (rooms.length === 0) return createEmptyPlanMap(floor.elevation);
  const floorLights = getFloorEntities(windowLights, floor.id);
  const openRooms = indoorRooms.filter((room) => room.isOpenToBelow);
  const roomRings = [rooms.map(getRegionRings), openRooms.map(getRegionRings)];
  const roomGrid = cache.getValue(`roomLight/${floor.id}`, roomRings, () => new RoomGrid(rooms, openRooms));
  const objects = getFloorEntities(project.objects, floor.id);

  /** Paints `sources` into one channel, which an edit that leaves them equal does not repaint. */
  function paintChannel<Source>(
    channel: number,
    sources: Source[],
    paintSource: (grid: PlanGrid, source: Source) => void,
  ): PaintedChannel {
    return cache.getValue(`floorLight/${floor.id}/${channel}`, [roomRings, sources], () => {
      const grid = roomGrid.grid.clone();
      for (const source of sources) paintSource(grid, source);
      return { channel, grid, revision: Symbol() };
    });
  }
  const daylight = paintChannel(DAYLIGHT_CHANNEL, floorLights, (grid, { position, area }) => {
    const strength = Math.min(area * WINDOW_LIGHT.strengthPerArea, WINDOW_LIGHT.maxStrength);
    roomGrid.addLight(grid, DAYLIGHT_CHANNEL, toPlanPoint(position), {
      radius: WINDOW_LIGHT.radius,
      strength,
    });
  });
  const lamps = paintChannel(LAMP_CHANNEL, getLampPositions(project, objects), (grid, position) =>
    roomGrid.addLight(grid, LAMP_CHANNEL, toPlanPoint(position), LAMP_LIGHT),
  );
  const shadows = paintChannel(CONTACT_SHADOW_CHANNEL, getShadingVolumes(project, floor.id), (grid, volume) =>
    paintContactShadow(grid, volume, CONTACT_SHADOW),
  );

  const minElevation = floor.elevation + Math.min(0, ...getLeveledRooms(project, floor.id).map(getRoomLevel));
  const maxElevation = getMaxIndoorElevation(project, floor);
  const inputs = [daylight.revision, lamps.revision, shadows.revision, minElevation, maxElevation];
  return cache.getValue(`floorLight/${floor.id}`, inputs, () => {
    const grid = daylight.grid.clone();
    for (const source of [lamps, shadows]) grid.copyChannel(source.grid, source.channel);
    return grid.createMap(minElevation, maxElevation);
  });
}
