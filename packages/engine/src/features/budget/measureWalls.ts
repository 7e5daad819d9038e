import { type ConstructionItemId, findOpeningStyle } from '@atrio/catalog';

import { groupItems } from '../../foundation/math/collections';
import { getWallOpenings } from '../../geometry/openings/openingQueries';
import { findWallCurve } from '../../geometry/walls/wallCurves';
import { getFloorWalls, type WallGeometry } from '../../geometry/walls/wallGeometry';
import { getFloorEntities } from '../../model/queries/entities';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { BuildingSystem, Wall } from '../../model/schemas/wallSchema';
import { getConstructionItem, getMaterialItem, type BudgetItem } from './budgetItems';
import { measureCustomFinishes } from './measureCustomFinishes';
import { createTerms, type Measurement, type Term } from './measurement';
import { getNetAreaTerms, measureWallFinishes } from './measureWallFinishes';
import { getSizedOpening } from './sizedOpening';

const SYSTEM_ITEM_IDS: Record<Exclude<BuildingSystem, 'conventional'>, ConstructionItemId> = {
  log: 'system-log',
  timberFrame: 'system-timber-frame',
  postBeam: 'system-post-beam',
  adobe: 'system-adobe',
  rammedEarth: 'system-rammed-earth',
  quincha: 'system-quincha',
};

function getStructureItems(project: Project, { isExisting, materialId, buildingSystem }: Wall): BudgetItem[] {
  if (isExisting) return [];
  const material = getMaterialItem(project, materialId);
  return buildingSystem === 'conventional'
    ? [material]
    : [material, getConstructionItem(SYSTEM_ITEM_IDS[buildingSystem])];
}

export function measureWallStructure(project: Project, wall: Wall, terms: Term[]): Measurement[] {
  return getStructureItems(project, wall).map((item) => ({
    groupId: 'walls',
    item,
    element: { kind: 'wall', id: wall.id },
    floorId: wall.floorId,
    terms,
    size: [wall.thickness],
  }));
}

/** Measures a straight wall, or the chords of a curve as one wall. */
function measureRun(project: Project, run: WallGeometry[]): Measurement[] {
  const [{ wall }] = run;
  const terms = getNetAreaTerms(project, run, { start: 0, end: wall.height });
  return measureWallStructure(project, wall, terms).concat(measureWallFinishes(project, run));
}

function measureOpening(project: Project, opening: Opening, floorId: string): Measurement[] {
  const { id, styleId, frameMaterialId, leafMaterialId } = opening;
  const purchase: Measurement = {
    groupId: 'openings',
    ...getSizedOpening(styleId, opening, findOpeningStyle(styleId)?.defaultSize),
    element: { kind: 'opening', id },
    floorId,
    terms: createTerms(1),
  };
  const finishes = measureCustomFinishes(project, purchase, [frameMaterialId, leafMaterialId]);
  return opening.isExisting ? finishes : [purchase, ...finishes];
}

/** Measures the structure and the finishes of all walls. */
export function measureWalls(project: Project): Measurement[] {
  const geometries = project.floors.flatMap((floor) => getFloorWalls(project, floor.id).walls);
  const runs = groupItems(geometries, ({ wall }) => findWallCurve(project, wall.id) ?? wall);
  // In an attic, the chords of a curve that are outer walls are lower than the others.
  return [...runs.values()]
    .flatMap((run) => [...groupItems(run, ({ wall }) => wall.height).values()])
    .flatMap((run) => measureRun(project, run));
}

export function measureOpenings(project: Project): Measurement[] {
  return project.floors.flatMap((floor) =>
    getFloorEntities(project.walls, floor.id)
      .flatMap((wall) => getWallOpenings(project, wall.id))
      .flatMap((opening) => measureOpening(project, opening, floor.id)),
  );
}
