import {
  createWallAxis,
  flatMapInSteps,
  getDirection,
  getDistance,
  getFloor,
  getLeftNormal,
  getVectorAngle,
  groupItems,
  interpolatePoint,
  isInInterval,
  isPointInPolygon,
  offsetPoint,
  type Project,
  runSubtask,
  sumBy,
  type Task,
} from '@atrio/engine';

import { type HomePiece, type HomeRoom, pieceSchema } from './homeSchema';
import type { PlacedItem } from './importFloors';
import type { ImportReport } from './importReport';
import type { ImportedWall } from './importWalls';
import { createHostFinder } from './openingHosts';
import { extendWall, findWallGaps, type WallGap } from './wallGaps';

interface GapSource {
  walls: ImportedWall[];
  openings: PlacedItem<HomePiece>[];
  rooms: PlacedItem<HomeRoom>[];
}

/** A shorter gap is a wall that was meant to touch its neighbor. */
const MAX_CRACK_LENGTH = 0.05;
const DOORWAY_WIDTHS = { start: 0.55, end: 1.3 };
const DOORWAY_HEIGHT = 2.1;
/** The share of a gap's length that doors and windows must fill. */
const MIN_FILLED_RATIO = 0.7;
/** Distance from the wall's face at which the room on each side of a gap is looked up. */
const ROOM_SAMPLE_DISTANCE = 0.2;
const SEARCH_PROGRESS = 0.8;

const BLANK_PIECE = pieceSchema.parse({ x: '0', y: '0', width: '0', depth: '0', height: '0', sashes: [] });

/** Returns the `gaps` that doors or windows stand in. */
function findFilledGaps(project: Project, gaps: WallGap[], openings: PlacedItem<HomePiece>[]): Set<WallGap> {
  const bridges = gaps.map(({ wall, segment }): ImportedWall => ({
    wall: { ...wall, ...createWallAxis(...segment) },
    floorElevation: getFloor(project, wall.floorId).elevation,
    rise: 0,
  }));
  const hostsByWall = groupItems(openings.flatMap(createHostFinder(bridges)), ({ wall }) => wall);
  return new Set(
    gaps.filter(({ segment }, index) => {
      const hosts = hostsByWall.get(bridges[index].wall) ?? [];
      const filledLength = sumBy(hosts, ({ cutOut, coverage }) => cutOut.width * coverage);
      return filledLength >= MIN_FILLED_RATIO * getDistance(...segment);
    }),
  );
}

/** Returns true for a gap as wide as a door that separates two rooms or, where the file has none, two wall ends. */
function isDoorway({ wall, segment, isBetweenEnds }: WallGap, rooms: PlacedItem<HomeRoom>[]): boolean {
  if (wall.height < DOORWAY_HEIGHT || !isInInterval(getDistance(...segment), DOORWAY_WIDTHS)) return false;
  const normal = getLeftNormal(getDirection(...segment));
  const [leftRoom, rightRoom] = [1, -1].map((side) => {
    const distance = side * (wall.thickness / 2 + ROOM_SAMPLE_DISTANCE);
    const point = offsetPoint(interpolatePoint(...segment, 0.5), normal, distance);
    return rooms.find(({ floor, points }) => floor.id === wall.floorId && isPointInPolygon(point, points));
  });
  return leftRoom !== rightRoom || (!leftRoom && isBetweenEnds);
}

function createDoorway(project: Project, { wall, segment }: WallGap): PlacedItem<HomePiece> {
  const [x, y] = interpolatePoint(...segment, 0.5);
  const floor = getFloor(project, wall.floorId);
  const size = { width: getDistance(...segment), depth: wall.thickness, height: DOORWAY_HEIGHT };
  const angle = getVectorAngle(getDirection(...segment));
  return { ...BLANK_PIECE, catalogId: 'doorway', x, y, angle, ...size, floor, ceilingHeight: floor.height };
}

/**
 * Extends the walls across the gaps that stand for doors and windows, because an opening needs a wall and a room a
 * closed outline. An empty gap becomes a doorway.
 */
export function* closeWallGaps(
  emptyProject: Project,
  { walls, openings, rooms }: GapSource,
  report: ImportReport,
): Task<Omit<GapSource, 'rooms'>> {
  const project = { ...emptyProject, walls: walls.map(({ wall }) => wall) };
  const allGaps = yield* runSubtask(findWallGaps(project), 0, SEARCH_PROGRESS);
  const gaps = allGaps.filter(({ wall }) => wall.arcId === undefined);
  const cracks = gaps.filter(({ segment }) => getDistance(...segment) <= MAX_CRACK_LENGTH);
  const filledGaps = findFilledGaps(project, gaps, openings);
  const doorwayGaps = yield* runSubtask(
    flatMapInSteps(gaps, (gap) => (!filledGaps.has(gap) && isDoorway(gap, rooms) ? [gap] : [])),
    SEARCH_PROGRESS,
    1,
  );
  cracks.forEach(() => report.adjustedItems.push({ kind: 'wall', name: '', reason: 'wallResized' }));
  filledGaps.forEach(() => report.adjustedItems.push({ kind: 'wall', name: '', reason: 'gapClosed' }));
  doorwayGaps.forEach(() => report.adjustedItems.push({ kind: 'wall', name: '', reason: 'doorwayAdded' }));

  const gapsByWall = groupItems([...cracks, ...filledGaps, ...doorwayGaps], ({ wall }) => wall);
  return {
    walls: walls.map((imported) => ({
      ...imported,
      wall: extendWall(imported.wall, gapsByWall.get(imported.wall) ?? []),
    })),
    openings: [...openings, ...doorwayGaps.map((gap) => createDoorway(project, gap))],
  };
}
