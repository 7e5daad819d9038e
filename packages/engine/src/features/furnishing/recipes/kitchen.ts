import { findMinimum } from '../../../foundation/math/collections';
import { getIntervalLength } from '../../../foundation/math/interval';
import { applyPose, getPosition, IDENTITY_POSE } from '../../../geometry/objects/volume';
import { placeGroup } from '../groupFit';
import { createTableGroup, createWallGroup } from '../groups';
import { createFrontClearance, createPiece, createStackedPiece } from '../pieces';
import { getCornerCost, getFreeAreaCenter, placeAgainstWall, placeFreestanding } from '../placement';
import type { RoomLayout } from '../roomLayout';
import { placeCeilingLight, placeInCorner, placeOnFreeWall } from './decoration';
import { getCounterPlans, type CounterPlan } from './kitchenRuns';
import { createKitchenUnits } from './kitchenUnits';

const MIN_ISLAND_AREA = 13;
const MIN_ISLAND_AND_TABLE_AREA = 26;
/** From the wall behind the counter to the near edge of the island. */
const ISLAND_DISTANCE = 1.65;
const STOOL_CLEARANCE = 0.6;
const MAX_ISLAND_SHIFT = 0.6;

/** Places the best counter that includes a fridge, or else the best counter and a separate fridge. */
function placeCounter(layout: RoomLayout): CounterPlan | undefined {
  const plans = layout.hasKitchenRun ? [] : getCounterPlans(layout);
  const placeUnits = (plan: CounterPlan, fridgeId?: string): boolean => {
    const units = createKitchenUnits(layout, plan, fridgeId);
    return units !== undefined && placeGroup(layout, units, IDENTITY_POSE);
  };
  const fridgeIds = layout.floorArea >= MIN_ISLAND_AREA ? [layout.selection.fridge, 'fridge'] : ['fridge'];
  const completePlan = plans.find((plan) => fridgeIds.some((fridgeId) => placeUnits(plan, fridgeId)));
  if (completePlan) return completePlan;
  const plan = plans.find((candidate) => placeUnits(candidate));
  placeAgainstWall(layout, [createWallGroup('fridge')], { getCost: getCornerCost });
  return plan;
}

/** Places an island parallel to the longest run of `plan`. */
function placeIsland(layout: RoomLayout, plan: CounterPlan): boolean {
  const run = findMinimum(plan, (candidate) => -getIntervalLength(candidate));
  if (!run) return false;
  return ['kitchen-island-breakfast', 'kitchen-island'].some((catalogId) => {
    const island = createPiece(catalogId, { materialId: layout.selection.cabinetColor });
    const pose = applyPose(
      { x: (run.start + run.end) / 2, y: -ISLAND_DISTANCE - island.depth / 2, rotation: 0 },
      run.side,
    );
    const group = {
      pieces: [island],
      clearances: [createFrontClearance(island, STOOL_CLEARANCE)],
      extras: [[createStackedPiece('fruit-bowl', island)], [createPiece('pendant-triple')]],
    };
    return placeFreestanding(layout, [group], {
      target: getPosition(pose),
      rotations: [pose.rotation],
      maxDistance: MAX_ISLAND_SHIFT,
    });
  });
}

function placeBreakfastTable(layout: RoomLayout): boolean {
  const roundTable = createTableGroup({
    tableId: 'dining-table-round',
    chairId: layout.selection.diningChair,
    centerpieceId: 'fruit-bowl',
  });
  return (
    (layout.floorArea >= MIN_ISLAND_AREA &&
      placeFreestanding(layout, [roundTable], { target: getFreeAreaCenter(layout) })) ||
    placeOnFreeWall(layout, [createWallGroup('dining-set-two', { aboveId: 'clock-wall' })])
  );
}

export function furnishKitchen(layout: RoomLayout): void {
  const plan = placeCounter(layout) ?? [];
  const hasIsland = layout.floorArea >= MIN_ISLAND_AREA && placeIsland(layout, plan);
  if (!layout.isOpenPlan) {
    if (!hasIsland || layout.floorArea >= MIN_ISLAND_AND_TABLE_AREA) placeBreakfastTable(layout);
    placeInCorner(layout, [createWallGroup('pedal-bin', { clearance: 0 })]);
  }
  placeCeilingLight(layout, layout.selection.ceilingLight);
}
