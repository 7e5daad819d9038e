import { findMinimum, MIN_FLOOR_HEIGHT } from '@atrio/engine';

import type { Home, HomeLevel } from './homeSchema';
import type { ImportReport } from './importReport';
import { isRoofPiece, isRoofPlane } from './importRoofs';
import { isOpeningPiece } from './openingStyles';

/** A level whose walls are all higher than this is a story. */
const MAX_EAVE_WALL_HEIGHT = 1.5;

/** Returns true for a level without a floor, whose walls only close the space under its roof. */
function isRoofLevel(home: Home, { id, elevation }: HomeLevel): boolean {
  const pieces = home.pieces.filter(({ level, visible }) => level === id && visible);
  const upperLevelIds = new Set<string | undefined>(
    home.levels.filter((level) => level.elevation > elevation - MIN_FLOOR_HEIGHT).map((level) => level.id),
  );
  return (
    home.walls.some(
      ({ level, height = home.wallHeight, heightAtEnd = height }) =>
        level === id && Math.min(height, heightAtEnd) < MAX_EAVE_WALL_HEIGHT,
    ) &&
    !home.rooms.some(({ level }) => upperLevelIds.has(level)) &&
    pieces.some((piece) => isRoofPlane(piece) && isRoofPiece(piece)) &&
    !pieces.some(isOpeningPiece)
  );
}

/**
 * Moves the contents of a top level that only holds the roof to the story below, and removes its walls. They would
 * enclose a room that the file does not have, and the walls below rise to the roof in their place.
 */
export function mergeRoofLevel(home: Home, report: ImportReport): Home {
  const walledLevelIds = new Set(home.walls.map(({ level }) => level));
  const walledLevels = home.levels.filter(({ id, viewable }) => viewable && walledLevelIds.has(id));
  const roofLevel = findMinimum(walledLevels, ({ elevation }) => -elevation);
  if (!roofLevel || !isRoofLevel(home, roofLevel)) return home;
  const lowerLevels = walledLevels.filter(
    ({ elevation }) => elevation <= roofLevel.elevation - MIN_FLOOR_HEIGHT,
  );
  const story = findMinimum(lowerLevels, ({ elevation }) => -elevation);
  if (!story) return home;

  report.adjustedItems.push({ kind: 'level', name: roofLevel.name, reason: 'roofLevelMerged' });
  const moveItem = <Item extends { level?: string }>(item: Item): Item =>
    item.level === roofLevel.id ? { ...item, level: story.id } : item;
  const rise = roofLevel.elevation - story.elevation;
  return {
    ...home,
    levels: home.levels.filter((level) => level !== roofLevel),
    walls: home.walls.filter(({ level }) => level !== roofLevel.id),
    pieces: home.pieces.map((piece) =>
      piece.level === roofLevel.id ? moveItem({ ...piece, elevation: piece.elevation + rise }) : piece,
    ),
    labels: home.labels.map(moveItem),
    dimensions: home.dimensions.map(moveItem),
  };
}
