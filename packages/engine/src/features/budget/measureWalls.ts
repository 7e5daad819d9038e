import type { ConstructionItemId } from '@atrio/catalog';

import { groupItems } from '../../foundation/math/collections';
import { roundCoordinate } from '../../foundation/math/scalar';
import { getClippedOpeningSize, getWallOpenings } from '../../geometry/openings/openingQueries';
import { getFloorWalls, type WallGeometry } from '../../geometry/walls/wallGeometry';
import type { WallSpan } from '../../geometry/walls/wallSpans';
import { getFloorEntities } from '../../model/queries/entities';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { BuildingSystem, Wall } from '../../model/schemas/wallSchema';
import { hasSeparateFacades, type BomGroupId } from './bomGroups';
import { getBudgetItem, getConstructionItem, type BudgetItem } from './budgetItems';
import { createTerms, type Measurement, type Term } from './measurement';

const SYSTEM_ITEM_IDS: Record<Exclude<BuildingSystem, 'conventional'>, ConstructionItemId> = {
  log: 'system-log',
  timberFrame: 'system-timber-frame',
  postBeam: 'system-post-beam',
  adobe: 'system-adobe',
  rammedEarth: 'system-rammed-earth',
  quincha: 'system-quincha',
};

function getNetAreaTerms({ wall, length }: WallGeometry, openings: Opening[]): Term[] {
  const openingTerms = openings
    .map((opening) => getClippedOpeningSize(opening, wall))
    .filter(({ width, height }) => width * height > 0)
    .map(({ width, height }) => ({ operands: [width, height], isSubtracted: true }));
  return [{ operands: [length, wall.height] }, ...openingTerms];
}

function getStructureItems({ isExisting, materialId, buildingSystem }: Wall): BudgetItem[] {
  if (isExisting) return [];
  const material = getBudgetItem('material', materialId);
  return buildingSystem === 'conventional'
    ? [material]
    : [material, getConstructionItem(SYSTEM_ITEM_IDS[buildingSystem])];
}

function getLengthsByFinishId(spans: WallSpan[]): Map<string, number> {
  const lengths = new Map<string, number>();
  spans.forEach(({ finishId, start, end }) => {
    if (finishId !== null) lengths.set(finishId, (lengths.get(finishId) ?? 0) + end - start);
  });
  return lengths;
}

function measureWall(
  geometry: WallGeometry,
  openings: Opening[],
  exteriorGroupId: BomGroupId,
): Measurement[] {
  const { id, floorId } = geometry.wall;
  const element = { kind: 'wall', id } as const;
  const terms = getNetAreaTerms(geometry, openings);
  const structure = getStructureItems(geometry.wall).map((item): Measurement => ({
    groupId: 'walls',
    item,
    element,
    floorId,
    terms,
  }));
  const spansByGroupId = groupItems(geometry.left.concat(geometry.right), (span) =>
    span.isExterior ? exteriorGroupId : 'finishes',
  );
  const finishes = [...spansByGroupId].flatMap(([groupId, spans]) =>
    Array.from(getLengthsByFinishId(spans), ([finishId, length]): Measurement => ({
      groupId,
      item: getBudgetItem('material', finishId),
      element,
      floorId,
      terms,
      sideCount: roundCoordinate(length / geometry.length),
    })),
  );
  return structure.concat(finishes);
}

function measureOpening({ id, styleId }: Opening, floorId: string): Measurement {
  return {
    groupId: 'openings',
    item: getBudgetItem('opening', styleId),
    element: { kind: 'opening', id },
    floorId,
    terms: createTerms(1),
  };
}

/** Measures the structure and the finishes of all walls. */
export function measureWalls(project: Project): Measurement[] {
  const exteriorGroupId = hasSeparateFacades(project) ? 'facades' : 'finishes';
  return project.floors
    .flatMap((floor) => getFloorWalls(project, floor.id).walls)
    .flatMap((geometry) =>
      measureWall(geometry, getWallOpenings(project, geometry.wall.id), exteriorGroupId),
    );
}

export function measureOpenings(project: Project): Measurement[] {
  return project.floors.flatMap((floor) =>
    getFloorEntities(project.walls, floor.id)
      .flatMap((wall) => getWallOpenings(project, wall.id))
      .filter((opening) => !opening.isExisting)
      .map((opening) => measureOpening(opening, floor.id)),
  );
}
