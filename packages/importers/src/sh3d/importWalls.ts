import {
  clampValue,
  createArc,
  createArcWalls,
  createWall,
  createWallAxis,
  getDistance,
  getFixedSlots,
  getWallLength,
  getWallPoint,
  getWallSegment,
  groupItems,
  isPointInPolygon,
  isStraightSweep,
  MAX_COORDINATE,
  MAX_WALL_COUNT,
  MAX_WALL_THICKNESS,
  MIN_WALL_LENGTH,
  MIN_WALL_THICKNESS,
  roundCoordinate,
  SLAB_THICKNESS,
  TOLERANCE,
  toRadians,
  type Opening,
  type Point,
  type Project,
  type Roof,
  type Task,
  type Wall,
} from '@atrio/engine';

import type { HomePiece, HomeWall } from './homeSchema';
import type { PlacedItem } from './importFloors';
import type { AdjustmentReason, ImportReport } from './importReport';
import { assertCountLimit } from './sh3dFileError';

export interface ImportedWall {
  /** A sloping wall has the height of its higher end, until `levelWalls` lowers it. */
  wall: Wall;
  floorElevation: number;
  /** The difference between the heights of the two ends in the file. */
  rise: number;
}

interface WallSource {
  walls: PlacedItem<HomeWall>[];
  openings: PlacedItem<HomePiece>[];
  defaultHeight: number;
}

/** A shorter wall is an accidental click. A longer one can close a room, so it is extended to MIN_WALL_LENGTH. */
const MIN_SOURCE_LENGTH = 0.01;
const MIN_LEVELED_HEIGHT = 0.05;

/** Returns `wall` as a curve with a chord for each of `openings` on it, or undefined if it is too flat or too small. */
function createChords(wall: Wall, sweep: number, openings: HomePiece[]): Wall[] | undefined {
  if (isStraightSweep(wall, sweep)) return undefined;
  const arc = createArc(...getWallSegment(wall), sweep);
  const arcOpenings = openings.flatMap(({ x, y, width, depth }) => {
    const center: Point = [x, y];
    const isOnWall = Math.abs(getDistance(arc.center, center) - arc.radius) <= (wall.thickness + depth) / 2;
    return isOnWall ? { center, width } : [];
  });
  const chords = createArcWalls(wall, arc, getFixedSlots(arc, wall, arcOpenings));
  return chords.length > 1 && chords.every((chord) => getWallLength(chord) >= MIN_WALL_LENGTH)
    ? chords
    : undefined;
}

function extendToMinLength(wall: Wall): Wall {
  const length = getWallLength(wall);
  if (length >= MIN_WALL_LENGTH) return wall;
  const extension = (MIN_WALL_LENGTH + TOLERANCE - length) / 2;
  return {
    ...wall,
    ...createWallAxis(getWallPoint(wall, -extension), getWallPoint(wall, length + extension)),
  };
}

function importWall(
  project: Project,
  source: PlacedItem<HomeWall>,
  { openings, defaultHeight }: Omit<WallSource, 'walls'>,
  report: ImportReport,
): ImportedWall[] {
  const { floor, ceilingHeight, height: startHeight = defaultHeight, heightAtEnd = startHeight } = source;
  const start: Point = [source.xStart, source.yStart];
  const end: Point = [source.xEnd, source.yEnd];
  const length = getDistance(start, end);
  if (length < MIN_SOURCE_LENGTH) {
    report.skippedItems.push({ kind: 'wall', name: '', reason: 'zeroLength' });
    return [];
  }
  const maxHeight = Math.max(startHeight, heightAtEnd);
  const thickness = clampValue(source.thickness, MIN_WALL_THICKNESS, MAX_WALL_THICKNESS);
  // A wall that ends at its ceiling in the file gets the floor's height, like a drawn one, and then follows it.
  const slabGap = floor.height - SLAB_THICKNESS - maxHeight;
  const endsAtCeiling = maxHeight > ceilingHeight - TOLERANCE && slabGap > -TOLERANCE;
  const leavesGap = endsAtCeiling && slabGap > TOLERANCE;
  const height = endsAtCeiling ? floor.height : maxHeight;
  const baseWall = createWall(project, {
    floorId: floor.id,
    start,
    end,
    thickness,
    height,
    leftFinishId: source.leftSideColor ?? null,
    rightFinishId: source.rightSideColor ?? null,
  });
  const chords = createChords(baseWall, -toRadians(source.arcExtent), openings);
  const walls = chords ?? [extendToMinLength(baseWall)];
  const coordinates = walls.flatMap(getWallSegment).flat();
  if (maxHeight < TOLERANCE || coordinates.some((coordinate) => Math.abs(coordinate) > MAX_COORDINATE)) {
    report.skippedItems.push({ kind: 'wall', name: '', reason: 'invalidValues' });
    return [];
  }

  const reportAdjustment = (reason: AdjustmentReason): void => {
    report.adjustedItems.push({ kind: 'wall', name: '', reason });
  };
  if (source.arcExtent !== 0 && !chords) reportAdjustment('arcStraightened');
  if (startHeight !== heightAtEnd) reportAdjustment('slopeLeveled');
  if (thickness !== source.thickness || length < MIN_WALL_LENGTH || leavesGap)
    reportAdjustment('wallResized');

  return walls.map((wall) => ({
    wall,
    floorElevation: floor.elevation,
    rise: Math.abs(heightAtEnd - startHeight),
  }));
}

export function* importWalls(
  project: Project,
  source: WallSource,
  report: ImportReport,
): Task<ImportedWall[]> {
  const openingsByFloor = groupItems(source.openings, (opening) => opening.floor);
  const walls: ImportedWall[] = [];
  for (const [index, wall] of source.walls.entries()) {
    walls.push(
      ...importWall(project, wall, { ...source, openings: openingsByFloor.get(wall.floor) ?? [] }, report),
    );
    assertCountLimit('wall', walls.length, MAX_WALL_COUNT);
    yield (index + 1) / source.walls.length;
  }
  return walls;
}

function isUnderRoof(wall: Wall, roofs: Roof[]): boolean {
  const midpoint = getWallPoint(wall, getWallLength(wall) / 2);
  return roofs.some(
    ({ floorId, outline }) => floorId === wall.floorId && isPointInPolygon(midpoint, outline),
  );
}

/**
 * Gives each sloping wall its mean height, which keeps its area, or its lower height under one of the `roofs`, whose
 * gable fills the remainder. A wall stays high enough for its `openings`.
 */
export function levelWalls(walls: ImportedWall[], openings: Opening[], roofs: Roof[]): Wall[] {
  const openingsByWallId = groupItems(openings, (opening) => opening.wallId);
  return walls.map(({ wall, rise }) => {
    if (rise === 0) return wall;
    const leveledHeight = wall.height - (isUnderRoof(wall, roofs) ? rise : rise / 2);
    const openingTops = (openingsByWallId.get(wall.id) ?? []).map(({ sill, height }) => sill + height);
    return { ...wall, height: roundCoordinate(Math.max(leveledHeight, MIN_LEVELED_HEIGHT, ...openingTops)) };
  });
}
