import {
  clampValue,
  createId,
  findMinimum,
  groupItems,
  MAX_FLOOR_COUNT,
  MAX_HEIGHT,
  MIN_FLOOR_HEIGHT,
  roundCoordinate,
  SLAB_THICKNESS,
  type Floor,
} from '@atrio/engine';

import type { Home, HomeLevel } from './homeSchema';
import type { ImportItemKind, ImportReport } from './importReport';
import { importName } from './itemNames';
import { assertCountLimit } from './sh3dFileError';

interface FloorPlacement {
  floor: Floor;
  /** Height of the underside of the level above in the file, whose slabs can have any thickness. */
  ceilingHeight: number;
}

export type PlacedItem<Item> = Item & FloorPlacement;

interface ImportedFloors {
  floors: Floor[];
  /** Adds its floor to each of `items`, and omits those that are hidden. */
  placeItems<Item extends { level?: string; name?: string; visible?: boolean }>(
    kind: ImportItemKind,
    items: Item[],
  ): PlacedItem<Item>[];
}

/** Groups `levels` that are too close to be separate floors. Users stack such levels as drawing layers. */
function groupLevels(levels: HomeLevel[]): HomeLevel[][] {
  const groups: HomeLevel[][] = [];
  for (const level of [...levels].sort((a, b) => a.elevation - b.elevation)) {
    const lastGroup = groups.at(-1);
    if (lastGroup && level.elevation - lastGroup[0].elevation < MIN_FLOOR_HEIGHT) lastGroup.push(level);
    else groups.push([level]);
  }
  return groups;
}

/** A layer that is not viewable holds an alternative to the other layers of its floor. */
function getDisplayedLevels(group: HomeLevel[]): HomeLevel[] {
  return group.some((level) => level.viewable) ? group.filter((level) => level.viewable) : group;
}

export function importFloors(home: Home, projectId: string, report: ImportReport): ImportedFloors {
  const implicitLevel = {
    id: '',
    name: '',
    elevation: 0,
    height: home.wallHeight,
    floorThickness: 0,
    viewable: true,
  };
  const groups = groupLevels(home.levels.length > 0 ? home.levels : [implicitLevel]).map(getDisplayedLevels);
  assertCountLimit('floor', groups.length, MAX_FLOOR_COUNT);

  const wallsByLevelId = groupItems(home.walls, (wall) => wall.level);
  const mainLevels = groups.map(
    (group) => findMinimum(group, ({ id }) => -(wallsByLevelId.get(id)?.length ?? 0)) ?? group[0],
  );
  const groundDistances = mainLevels.map((level) => Math.abs(level.elevation));
  const groundIndex = groundDistances.lastIndexOf(Math.min(...groundDistances));

  const placements = mainLevels.map((level, index): FloorPlacement => {
    const levelAbove = mainLevels.at(index + 1);
    // The height of a level is its ceiling height, and that of a floor includes a slab.
    const height = roundCoordinate(
      levelAbove ? levelAbove.elevation - level.elevation : level.height + SLAB_THICKNESS,
    );
    return {
      floor: {
        id: createId(),
        projectId,
        index: index - groundIndex,
        elevation: level.elevation,
        height: clampValue(height, MIN_FLOOR_HEIGHT, MAX_HEIGHT),
        name: importName('level', level.name, report),
      },
      ceilingHeight: height - (levelAbove?.floorThickness ?? SLAB_THICKNESS),
    };
  });
  const placementsByLevelId = new Map<string | undefined, FloorPlacement>(
    groups.flatMap((group, index) => group.map((level) => [level.id, placements[index]] as const)),
  );

  const hiddenLevelIds = new Set<string | undefined>();
  for (const level of home.levels) {
    if (!placementsByLevelId.has(level.id)) {
      hiddenLevelIds.add(level.id);
      report.skippedItems.push({ kind: 'level', name: level.name, reason: 'hidden' });
    } else if (!mainLevels.includes(level)) {
      report.adjustedItems.push({ kind: 'level', name: level.name, reason: 'levelMerged' });
    } else if (level !== mainLevels[0] && level.floorThickness !== SLAB_THICKNESS) {
      report.adjustedItems.push({ kind: 'level', name: level.name, reason: 'slabResized' });
    }
  }

  return {
    floors: placements.map(({ floor }) => floor),
    placeItems: (kind, items) =>
      items.flatMap((item) => {
        const name = item.name ?? '';
        if (item.visible === false || hiddenLevelIds.has(item.level)) {
          report.skippedItems.push({ kind, name, reason: 'hidden' });
          return [];
        }
        const placement = placementsByLevelId.get(item.level);
        if (item.level && !placement) report.adjustedItems.push({ kind, name, reason: 'levelMissing' });
        return [{ ...item, ...(placement ?? placements[groundIndex]) }];
      }),
  };
}
