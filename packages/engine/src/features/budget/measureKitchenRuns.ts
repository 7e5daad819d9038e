import type { ConstructionItemId } from '@atrio/catalog';

import { groupItems } from '../../foundation/math/collections';
import { getIntervalLength } from '../../foundation/math/interval';
import { sumBy } from '../../foundation/math/scalar';
import { WORKTOP_DEPTH, WORKTOP_HEIGHT, type KitchenUnit } from '../../geometry/kitchen-runs/baseUnits';
import { getKitchenLayout, WALL_UNIT_DEPTH } from '../../geometry/kitchen-runs/kitchenLayout';
import { getSpanInterval, type KitchenSpan } from '../../geometry/kitchen-runs/kitchenSpans';
import type { KitchenRun } from '../../model/schemas/kitchenRunSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { getMaterialItem, getConstructionItem, type BudgetItem } from './budgetItems';
import { measureCustomFinishes } from './measureCustomFinishes';
import { createTerms, type Measurement, type Term } from './measurement';

/** What a unit costs in addition to its length of base units. */
const UNIT_ITEM_IDS: Record<KitchenUnit['kind'], ConstructionItemId[]> = {
  cupboard: [],
  corner: [],
  filler: [],
  drawers: ['kitchen-run-drawers'],
  sink: ['kitchen-run-sink'],
  hob: ['kitchen-run-hob', 'kitchen-run-drawers'],
  oven: ['kitchen-run-oven'],
  hobAndOven: ['kitchen-run-hob', 'kitchen-run-oven'],
  dishwasher: ['kitchen-run-dishwasher'],
};

/** Returns the length on each leg along the center line of `spans`, so that a corner counts once. */
function getCenterLengths(spans: KitchenSpan[], depth: number): number[] {
  return [...groupItems(spans, ({ legIndex }) => legIndex).values()].map((legSpans) =>
    sumBy(legSpans, (span) => getIntervalLength(getSpanInterval(span, depth / 2))),
  );
}

function measureKitchenRun(project: Project, run: KitchenRun): Measurement[] {
  const { baseSpans, units, wallUnits, hoods, splashbacks } = getKitchenLayout(project, run);
  const source = {
    groupId: 'kitchen',
    element: { kind: 'kitchenRun', id: run.id },
    floorId: run.floorId,
  } as const;
  const measureItem = (item: BudgetItem, terms: Term[]): Measurement => ({ ...source, item, terms });
  const baseLengths = getCenterLengths(baseSpans, WORKTOP_DEPTH);
  const splashbackTerms = splashbacks.map((panel) => ({
    operands: [getIntervalLength(panel), panel.top - WORKTOP_HEIGHT],
  }));
  return [
    measureItem(getConstructionItem('kitchen-run-base'), createTerms(...baseLengths)),
    measureItem(
      getConstructionItem('kitchen-run-wall'),
      createTerms(...getCenterLengths(wallUnits, WALL_UNIT_DEPTH)),
    ),
    measureItem(getConstructionItem('kitchen-run-worktop'), createTerms(...baseLengths)),
    measureItem(
      getMaterialItem(project, run.worktopMaterialId),
      baseLengths.map((length) => ({ operands: [length, WORKTOP_DEPTH] })),
    ),
    ...(run.splashbackMaterialId
      ? [measureItem(getMaterialItem(project, run.splashbackMaterialId), splashbackTerms)]
      : []),
    ...units
      .flatMap(({ kind }) => UNIT_ITEM_IDS[kind])
      .map((id) => measureItem(getConstructionItem(id), createTerms(1))),
    measureItem(getConstructionItem('kitchen-run-hood'), createTerms(hoods.length)),
    ...measureCustomFinishes(project, source, [run.frontMaterialId], units.length + wallUnits.length),
  ];
}

export function measureKitchenRuns(project: Project): Measurement[] {
  return project.kitchenRuns.flatMap((run) => measureKitchenRun(project, run));
}
