import { findMinimum } from '../../../foundation/math/collections';
import { getIntervalLength } from '../../../foundation/math/interval';
import { clampValue, TOLERANCE } from '../../../foundation/math/scalar';
import { sumBy } from '../../../foundation/math/scalar';
import { getItemSize } from '../../../geometry/objects/objectGeometry';
import { applyPose } from '../../../geometry/objects/volume';
import { doesPieceFit } from '../groupFit';
import {
  createFrontClearance,
  createPieceAgainstWall,
  createStackedPiece,
  type FurnitureGroup,
  type Piece,
  type PieceFields,
} from '../pieces';
import { getNearestDistance } from '../placement';
import type { RoomLayout } from '../roomLayout';
import { AISLE_WIDTH, CORNER_UNIT_SIZE, UNIT_WIDTH, type CounterPlan, type CounterRun } from './kitchenRuns';

/** The stretch of wall that one unit occupies. */
type Slot = CounterRun;

const MIN_APPLIANCE_WIDTH = 0.5;
const MIN_FILLER_WIDTH = 0.15;
const MIN_HOOD_HEIGHT = 0.6;
const MIN_LENGTH_FOR_PANTRY = 4.8;
/** The distance between the centers of the sink and the hob that leaves a worktop between them. */
const SINK_TO_HOB_DISTANCE = 1.4;
/** Comparable to a distance error in meters. */
const COSTS = { sinkWithoutWindow: 1.5, sinkAtEnd: 0.4, hobWithoutHood: 4, hobAtEnd: 1.2 };
const COUNTERTOP_ITEM_IDS = ['espresso-machine', 'fruit-bowl', 'toaster', 'storage-jars'];

function createUnit(catalogId: string, slot: Slot, fields: PieceFields = {}): Piece {
  const x = (slot.start + slot.end) / 2;
  return applyPose(
    createPieceAgainstWall(catalogId, { x, width: getIntervalLength(slot), ...fields }),
    slot.side,
  );
}

/** Divides `run` into equal slots that are as near to the standard width as possible. */
function getSlots(run: CounterRun): Slot[] {
  const length = getIntervalLength(run);
  if (length < MIN_FILLER_WIDTH) return [];
  const slotCount = Math.max(
    1,
    Math.min(Math.round(length / UNIT_WIDTH), Math.floor(length / MIN_APPLIANCE_WIDTH)),
  );
  const width = length / slotCount;
  return Array.from({ length: slotCount }, (_, index) => ({
    side: run.side,
    start: run.start + index * width,
    end: run.start + (index + 1) * width,
  }));
}

/** Puts a tall unit at the outer end of `plan` where it fits, and returns it with the rest of the plan. */
function reserveTallUnit(
  layout: RoomLayout,
  plan: CounterPlan,
  catalogId: string,
  fields?: PieceFields,
): { unit: Piece; plan: CounterPlan } | undefined {
  const { width } = getItemSize(catalogId);
  const first = plan[0];
  const last = plan[plan.length - 1];
  // A remainder that is too narrow for a unit would be a gap in the run.
  const getUnitWidth = (run: CounterRun): number =>
    getIntervalLength(run) - width < MIN_FILLER_WIDTH ? getIntervalLength(run) : width;
  const start = first.start + getUnitWidth(first);
  const end = last.end - getUnitWidth(last);
  return [
    { run: first, slot: { ...first, end: start }, plan: [{ ...first, start }, ...plan.slice(1)] },
    { run: last, slot: { ...last, start: end }, plan: [...plan.slice(0, -1), { ...last, end }] },
  ]
    .filter(({ run }) => getIntervalLength(run) >= width)
    .map((option) => ({ unit: createUnit(catalogId, option.slot, fields), plan: option.plan }))
    .sort((a, b) => getNearestDistance(b.unit, layout.windows) - getNearestDistance(a.unit, layout.windows))
    .find(({ unit }) => doesPieceFit(layout, unit));
}

/** Returns a hood whose chimney is shortened under a low ceiling. */
function createHood(layout: RoomLayout, slot: Slot): Piece {
  const hood = createUnit('hood-chimney', slot);
  const clearHeight = layout.getCeilingHeight([hood.x, hood.y]) - hood.z - TOLERANCE;
  return { ...hood, height: clampValue(clearHeight, MIN_HOOD_HEIGHT, hood.height) };
}

/** Chooses a sink under a window, and a hob with wall above it for a hood and a worktop on both sides. */
function chooseWorkSlots(layout: RoomLayout, slots: Slot[]): { sink: Slot; hob: Slot } | undefined {
  const candidates = slots
    .map((slot, index) => ({
      slot,
      unit: createUnit('kitchen-sink', slot),
      isAtEnd: index === 0 || index === slots.length - 1,
      fitsHood: doesPieceFit(layout, createHood(layout, slot)),
    }))
    .filter(({ slot }) => getIntervalLength(slot) >= MIN_APPLIANCE_WIDTH);
  const pairs = candidates
    .filter(({ unit }) => doesPieceFit(layout, unit))
    .flatMap((sink) => candidates.filter((hob) => hob !== sink).map((hob) => ({ sink, hob })));
  const best = findMinimum(pairs, ({ sink, hob }) => {
    const spacingError = getNearestDistance(sink.unit, [hob.unit]) - SINK_TO_HOB_DISTANCE;
    const spacingCost = spacingError < 0 ? -2 * spacingError : spacingError / 2;
    const sinkCost =
      Math.min(COSTS.sinkWithoutWindow, getNearestDistance(sink.unit, layout.windows)) +
      (sink.isAtEnd ? COSTS.sinkAtEnd : 0);
    const hobCost = (hob.fitsHood ? 0 : COSTS.hobWithoutHood) + (hob.isAtEnd ? COSTS.hobAtEnd : 0);
    return spacingCost + sinkCost + hobCost;
  });
  return best && { sink: best.sink.slot, hob: best.hob.slot };
}

function createCornerUnits(
  [left, right]: CounterPlan,
  materialId: string,
): Required<Omit<FurnitureGroup, 'clearances'>> {
  const baseSlot = { side: right.side, start: 0, end: CORNER_UNIT_SIZE };
  const base = createUnit('kitchen-base-corner', baseSlot, { depth: CORNER_UNIT_SIZE, materialId });
  const fillerSlots = [
    { side: left.side, start: left.end, end: left.side.length - UNIT_WIDTH },
    { ...baseSlot, start: UNIT_WIDTH },
  ];
  return {
    pieces: [base],
    extras: [
      [createStackedPiece('kettle', base)],
      [
        createUnit(
          'kitchen-wall-corner',
          { ...baseSlot, end: UNIT_WIDTH },
          { depth: UNIT_WIDTH, materialId },
        ),
      ],
      ...fillerSlots.map((slot) => [createUnit('kitchen-wall', slot, { materialId })]),
    ],
  };
}

/** Fills `plan` with units, in plan coordinates. Returns undefined if it has no space for the sink, the hob or `fridgeId`. */
export function createKitchenUnits(
  layout: RoomLayout,
  plan: CounterPlan,
  fridgeId?: string,
): FurnitureGroup | undefined {
  const materialId = layout.selection.cabinetColor;
  const fridge = fridgeId ? reserveTallUnit(layout, plan, fridgeId) : undefined;
  if (fridgeId && !fridge) return undefined;
  const hasPantry = fridge && sumBy(plan, getIntervalLength) >= MIN_LENGTH_FOR_PANTRY;
  const pantry = hasPantry
    ? reserveTallUnit(layout, fridge.plan, 'kitchen-pantry', { materialId })
    : undefined;
  const slots = (pantry?.plan ?? fridge?.plan ?? plan).flatMap(getSlots);
  const workSlots = chooseWorkSlots(layout, slots);
  if (!workSlots) return undefined;

  const { sink, hob } = workSlots;
  const cabinets = slots
    .filter((slot) => slot !== sink && slot !== hob)
    .map((slot, index) => {
      const cabinetId = index % 2 === 0 ? 'kitchen-base-drawers' : 'kitchen-base';
      return createUnit(
        getIntervalLength(slot) < MIN_APPLIANCE_WIDTH ? 'kitchen-base-bottles' : cabinetId,
        slot,
        { materialId },
      );
    });
  const units = [
    ...[fridge, pantry].flatMap((tall) => tall?.unit ?? []),
    createUnit('kitchen-sink', sink, { materialId }),
    createUnit('kitchen-hob-oven', hob, { materialId }),
    ...cabinets,
  ];
  const wallUnits = slots.map((slot) =>
    slot === hob ? createHood(layout, slot) : createUnit('kitchen-wall', slot, { materialId }),
  );
  const countertopItems = cabinets
    .filter(({ width }, index) => width >= MIN_APPLIANCE_WIDTH && index % 2 === 0)
    .slice(0, COUNTERTOP_ITEM_IDS.length)
    .map((cabinet, index) => createStackedPiece(COUNTERTOP_ITEM_IDS[index], cabinet));
  const corner = plan.length > 1 ? createCornerUnits(plan, materialId) : { pieces: [], extras: [] };
  return {
    pieces: [...units, ...corner.pieces],
    clearances: units.map((unit) => createFrontClearance(unit, AISLE_WIDTH + UNIT_WIDTH - unit.depth)),
    extras: [...[...wallUnits, ...countertopItems].map((piece) => [piece]), ...corner.extras],
  };
}
