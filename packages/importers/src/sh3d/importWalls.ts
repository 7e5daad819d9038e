import {
  clampValue,
  createId,
  createWall,
  getDirection,
  getDistance,
  getWallLength,
  getWallPoint,
  groupItems,
  interpolatePoint,
  isPointInPolygon,
  MAX_COORDINATE,
  MAX_WALL_COUNT,
  MAX_WALL_THICKNESS,
  MIN_WALL_LENGTH,
  MIN_WALL_THICKNESS,
  offsetPoint,
  roundCoordinate,
  SLAB_THICKNESS,
  TOLERANCE,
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
import { divideArc } from './wallArcs';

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
const MIN_ARC_DEGREES = 1;
const MIN_LEVELED_HEIGHT = 0.05;

function getVertices(source: HomeWall, openings: HomePiece[]): Point[] {
  const start: Point = [source.xStart, source.yStart];
  const end: Point = [source.xEnd, source.yEnd];
  const vertices = Math.abs(source.arcExtent) < MIN_ARC_DEGREES ? [start, end] : divideArc(source, openings);
  if (vertices.length > 2 || getDistance(start, end) >= MIN_WALL_LENGTH) return vertices;
  const halfLength = (MIN_WALL_LENGTH + TOLERANCE) / 2;
  return [-halfLength, halfLength].map((distance) =>
    offsetPoint(interpolatePoint(start, end, 0.5), getDirection(start, end), distance),
  );
}

function importWall(
  project: Project,
  source: PlacedItem<HomeWall>,
  { openings, defaultHeight }: Omit<WallSource, 'walls'>,
  report: ImportReport,
): ImportedWall[] {
  const { floor, ceilingHeight, height: startHeight = defaultHeight, heightAtEnd = startHeight } = source;
  const length = Math.hypot(source.xEnd - source.xStart, source.yEnd - source.yStart);
  if (length < MIN_SOURCE_LENGTH) {
    report.skippedItems.push({ kind: 'wall', name: '', reason: 'zeroLength' });
    return [];
  }
  const vertices = getVertices(source, openings);
  const maxHeight = Math.max(startHeight, heightAtEnd);
  if (maxHeight < TOLERANCE || vertices.flat().some((coordinate) => Math.abs(coordinate) > MAX_COORDINATE)) {
    report.skippedItems.push({ kind: 'wall', name: '', reason: 'invalidValues' });
    return [];
  }

  const thickness = clampValue(source.thickness, MIN_WALL_THICKNESS, MAX_WALL_THICKNESS);
  // A wall under a slab that is thicker than SLAB_THICKNESS in the file would leave a gap in the facade.
  const leavesGap =
    maxHeight > ceilingHeight - TOLERANCE && maxHeight < floor.height - SLAB_THICKNESS - TOLERANCE;
  const height = leavesGap ? floor.height : maxHeight;
  const arcFields = vertices.length > 2 && { arcId: createId() };

  const reportAdjustment = (reason: AdjustmentReason): void => {
    report.adjustedItems.push({ kind: 'wall', name: '', reason });
  };
  if (source.arcExtent !== 0 && !arcFields) reportAdjustment('arcStraightened');
  if (startHeight !== heightAtEnd) reportAdjustment('slopeLeveled');
  if (thickness !== source.thickness || length < MIN_WALL_LENGTH || leavesGap)
    reportAdjustment('wallResized');

  return vertices.slice(1).map((end, index) => ({
    wall: {
      ...createWall(project, { floorId: floor.id, start: vertices[index], end, thickness, height }),
      ...arcFields,
      id: createId(),
    },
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
