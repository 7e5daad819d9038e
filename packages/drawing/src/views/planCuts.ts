import { findCatalogItem } from '@atrio/catalog';
import { type Floor, getFloorEntities, groupItems, type Project, runSubtask, type Task } from '@atrio/engine';

import { PLAN_CUT_HEIGHT } from '../plan/planOptions';
import type { Primitive } from '../primitives/primitive';
import type { BuildingModel } from '../projections/buildingModel';
import { cutHorizontally } from '../projections/cuts';

/** Replaces the symbol of each column and arch in `plan` with its cut and the dashed outline of what is overhead. */
export function* cutArchitecturePieces(
  plan: Primitive[],
  project: Project,
  floor: Floor,
  { solids }: BuildingModel,
): Task<Primitive[]> {
  const pieceIds = new Set(
    getFloorEntities(project.objects, floor.id)
      .filter(({ catalogId }) => findCatalogItem(catalogId)?.traits.planStyle === 'cut')
      .map(({ id }) => id),
  );
  if (pieceIds.size === 0) return plan;
  const pieceSolids = solids.map(({ solid }) => solid).filter(({ elementId }) => pieceIds.has(elementId));
  const cutsById = new Map<string | undefined, Primitive[]>();
  for (const [elementId, group] of groupItems(pieceSolids, (solid) => solid.elementId)) {
    const { regions, primitives } = yield* runSubtask(
      cutHorizontally(group, floor.elevation + PLAN_CUT_HEIGHT),
      1,
      1,
    );
    if (regions.length > 0)
      cutsById.set(
        elementId,
        primitives.map((primitive) => ({ ...primitive, elementId })),
      );
  }

  return plan.flatMap((primitive): Primitive | Primitive[] => {
    const pendingCut = cutsById.get(primitive.elementId);
    if (!pendingCut) return primitive;
    if (primitive.type !== 'polygon') return [];
    return [
      { ...primitive, fill: undefined, lineWeight: 'hairline', isDashed: true },
      ...pendingCut.splice(0),
    ];
  });
}
