import type { ConstructionItemId } from '@atrio/catalog';

import { groupItems } from '../../foundation/math/collections';
import { subtractIntervals } from '../../foundation/math/interval';
import { roundCoordinate, sumBy } from '../../foundation/math/scalar';
import { getClippedOpeningSize, getWallOpenings } from '../../geometry/openings/openingQueries';
import { findPierBack, getPierIntervals, hasPiers } from '../../geometry/walls/piers';
import { getOppositeSide, WALL_SIDES } from '../../geometry/walls/wallAxis';
import { findWallCurve } from '../../geometry/walls/wallCurves';
import { getFloorWalls, type WallGeometry } from '../../geometry/walls/wallGeometry';
import { getFloorWallGraph } from '../../geometry/walls/wallGraph';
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

function getNetAreaTerms(project: Project, run: WallGeometry[], runLength: number): Term[] {
  const openingTerms = run
    .flatMap(({ wall }) =>
      getWallOpenings(project, wall.id).map((opening) => getClippedOpeningSize(opening, wall)),
    )
    .filter(({ width, height }) => width * height > 0)
    .map(({ width, height }) => ({ operands: [width, height], isSubtracted: true }));
  return [{ operands: [runLength, run[0].wall.height] }, ...openingTerms];
}

function getStructureItems({ isExisting, materialId, buildingSystem }: Wall): BudgetItem[] {
  if (isExisting) return [];
  const material = getBudgetItem('material', materialId);
  return buildingSystem === 'conventional'
    ? [material]
    : [material, getConstructionItem(SYSTEM_ITEM_IDS[buildingSystem])];
}

/** Returns the spans that take a finish: a pier's front and free ends, or the parts of a wall that no pier hides. */
function getVisibleSpans(project: Project, geometry: WallGeometry): WallSpan[] {
  const { wall, startCut, endCut } = geometry;
  if (!hasPiers(getFloorWallGraph(project, wall.floorId))) return geometry.left.concat(geometry.right);
  const pierBack = findPierBack(project, wall);
  if (pierBack) {
    const frontSpans = geometry[getOppositeSide(pierBack.side)];
    const endSpans = [startCut, endCut]
      .filter(({ joinType }) => joinType === 'free')
      .map(() => ({ ...frontSpans[0], start: 0, end: wall.thickness }));
    return [...frontSpans, ...endSpans];
  }
  const hiddenIntervals = getPierIntervals(project, wall).filter(
    ({ coveringWall }) => coveringWall.height >= wall.height,
  );
  return WALL_SIDES.flatMap((side) => {
    const cuts = hiddenIntervals.filter((interval) => interval.side === side);
    return geometry[side].flatMap((span) =>
      subtractIntervals(span, cuts).map((part) => ({ ...span, ...part })),
    );
  });
}

function getLengthsByFinishId(spans: WallSpan[]): Map<string, number> {
  const lengths = new Map<string, number>();
  spans.forEach(({ finishId, start, end }) => {
    if (finishId !== null) lengths.set(finishId, (lengths.get(finishId) ?? 0) + end - start);
  });
  return lengths;
}

/** Measures a straight wall, or the chords of a curve as one wall. */
function measureRun(project: Project, run: WallGeometry[], exteriorGroupId: BomGroupId): Measurement[] {
  const [{ wall }] = run;
  const { id, floorId } = wall;
  const runLength = sumBy(run, ({ length }) => length);
  const element = { kind: 'wall', id } as const;
  const terms = getNetAreaTerms(project, run, runLength);
  const structure = getStructureItems(wall).map((item): Measurement => ({
    groupId: 'walls',
    item,
    element,
    floorId,
    terms,
  }));
  const spansByGroupId = groupItems(
    run.flatMap((geometry) => getVisibleSpans(project, geometry)),
    (span) => (span.isExterior ? exteriorGroupId : 'finishes'),
  );
  const finishes = [...spansByGroupId].flatMap(([groupId, spans]) =>
    Array.from(getLengthsByFinishId(spans), ([finishId, length]): Measurement => ({
      groupId,
      item: getBudgetItem('material', finishId),
      element,
      floorId,
      terms,
      sideCount: roundCoordinate(length / runLength),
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
  const geometries = project.floors.flatMap((floor) => getFloorWalls(project, floor.id).walls);
  const runs = groupItems(geometries, ({ wall }) => findWallCurve(project, wall.id) ?? wall);
  return [...runs.values()].flatMap((run) => measureRun(project, run, exteriorGroupId));
}

export function measureOpenings(project: Project): Measurement[] {
  return project.floors.flatMap((floor) =>
    getFloorEntities(project.walls, floor.id)
      .flatMap((wall) => getWallOpenings(project, wall.id))
      .filter((opening) => !opening.isExisting)
      .map((opening) => measureOpening(opening, floor.id)),
  );
}
