import { getVectorAngle, subtractVectors } from '@atrio/engine';
import {
  addBox,
  addLoft,
  addMesh,
  addWalkableSurface,
  asPrimary,
  createFinish,
  createGridFaces,
  createRectangle,
  FINISHES,
  getCellCenters,
  getPolarPoint,
  mirrorX,
  spaceEvenly,
} from '../../../../kit';
import type { Finish, Model, PartOptions, Vec2, Vec3 } from '../../../../kit';
import { repeatAlongEdges } from '../../../construction/shapes';
import { addSteps } from '../../../construction/steps';
import { RECESS } from '../../parts/stonework';

/** Maps a fraction along a stand and a distance behind its front edge to a plan position. */
export interface StandPlan {
  getPoint: (along: number, depth: number) => Vec2;
  /** Straight blocks of seats. An aisle runs along both sides of each. */
  blockCount: number;
}

interface Tier {
  rowCount: number;
  /** Distance of the first row behind the front edge of the stand. */
  setback: number;
  /** Level of the floor in front of the first row. */
  level: number;
  /** Width of one seat or bench; omitted for bare steps. */
  seatWidth?: number;
  seats: Finish;
  structure?: Finish;
}

export const ROW_DEPTH = 0.85;
export const ROW_RISE = 0.4;
const AISLE_HALF_WIDTH = 0.55;
const CONCRETE = asPrimary(FINISHES.concrete);

export const LOWER_TIER: Tier = {
  rowCount: 14,
  setback: 0,
  level: 0,
  seatWidth: 0.62,
  seats: createFinish('#2F66B8'),
};
const UPPER_TIER: Tier = {
  rowCount: 12,
  setback: LOWER_TIER.rowCount * ROW_DEPTH,
  level: 8.4,
  seatWidth: 0.62,
  seats: createFinish('#C8382F'),
};

export function createStraightPlan({ width, blockCount }: { width: number; blockCount: number }): StandPlan {
  return { blockCount, getPoint: (along, depth) => [(along - 0.5) * width, depth] };
}

/** Returns a plan that curves around the origin, clockwise from -x through `sweep` degrees. */
export function createCurvedPlan(options: { radius: number; blockCount: number; sweep?: number }): StandPlan {
  const { radius, blockCount, sweep = 90 } = options;
  return { blockCount, getPoint: (along, depth) => getPolarPoint(radius + depth, 180 - sweep * along) };
}

function getRowPath(plan: StandPlan, depth: number): Vec2[] {
  return spaceEvenly(plan.blockCount + 1, 0, 1).map((along) => plan.getPoint(along, depth));
}

/** Sweeps the closed [depth, z] `section` along `plan`. */
export function addStandSection(model: Model, plan: StandPlan, section: Vec2[], material: Finish): void {
  const sections = spaceEvenly(plan.blockCount + 1, 0, 1).map((along) =>
    section.map(([depth, z]): Vec3 => [...plan.getPoint(along, depth), z]),
  );
  addLoft(model, { sections, material });
}

/** Adds one row of seats as a single part: a pan and a two-sided back for each seat. */
function addSeats(model: Model, options: PartOptions & { length: number; seatWidth: number }): void {
  const seatCount = Math.max(1, Math.round(options.length / options.seatWidth));
  const halfWidth = options.length / seatCount / 2 - 0.05;
  const seatSide: Vec2[] = [
    [-0.05, 0],
    [-0.08, 0.38],
    [0.3, 0.36],
    [0.4, 0.78],
    [0.42, 0.36],
  ];
  const seatFaces = createGridFaces(seatSide.length, 2, false);
  const centers = getCellCenters(seatCount, options.length);
  const vertices = centers.flatMap((x) =>
    seatSide.flatMap(([y, z]): Vec3[] => [
      [x - halfWidth, y, z],
      [x + halfWidth, y, z],
    ]),
  );
  const faces = centers.flatMap((_, seat) =>
    seatFaces.map((face) => face.map((index) => index + seat * 2 * seatSide.length)),
  );
  addMesh(model, { ...options, vertices, faces, creaseAngle: 110 });
}

export function addTier(model: Model, plan: StandPlan, tier: Tier): void {
  const { rowCount, setback, level, seatWidth, seats, structure = CONCRETE } = tier;
  const rows = Array.from({ length: rowCount }, (_, row) => ({
    front: setback + row * ROW_DEPTH,
    top: level + (row + 1) * ROW_RISE,
  }));
  const back = setback + rowCount * ROW_DEPTH;
  const steps = rows.flatMap(({ front, top }): Vec2[] => [
    [front, top],
    [front + ROW_DEPTH, top],
  ]);
  addStandSection(model, plan, [[setback, 0], ...steps, [back, 0]], structure);
  for (const { front, top } of rows) {
    addWalkableSurface(model, {
      outline: [...getRowPath(plan, front), ...getRowPath(plan, front + ROW_DEPTH).reverse()],
      height: top,
    });
    if (seatWidth === undefined) continue;
    repeatAlongEdges(model, getRowPath(plan, front + ROW_DEPTH / 2), (length) =>
      addSeats(model, {
        length: length - 2 * AISLE_HALF_WIDTH,
        seatWidth,
        position: [0, 0, top],
        material: seats,
      }),
    );
  }
}

/** Adds the outer wall behind `tier`, with piers and entrances. */
function addRearFacade(model: Model, plan: StandPlan, tier: Tier): void {
  const back = tier.setback + tier.rowCount * ROW_DEPTH;
  const height = tier.level + tier.rowCount * ROW_RISE + 1.1;
  const thickness = 0.3;
  addStandSection(
    model,
    plan,
    createRectangle({ size: [thickness, height], center: [back + thickness / 2, height / 2] }),
    CONCRETE,
  );
  repeatAlongEdges(model, getRowPath(plan, back + thickness), (length) => {
    addBox(model, { size: [length * 0.3, 0.3, 2.8], material: RECESS });
    addBox(model, {
      size: [length * 0.6, 0.3, height * 0.15],
      position: [0, 0, height * 0.7],
      material: tier.seats,
    });
    mirrorX(model, () =>
      addBox(model, {
        size: [0.6, 0.4, height - 0.2],
        position: [length * 0.38, 0.1, 0],
        material: FINISHES.white,
      }),
    );
  });
}

export function addSingleTierStand(model: Model, plan: StandPlan, tier: Tier = LOWER_TIER): void {
  addTier(model, plan, tier);
  addRearFacade(model, plan, tier);
}

/** Adds both tiers, with a band of glazed boxes between them and a stair in the middle aisle. */
export function addTwoTierStand(model: Model, plan: StandPlan, seatWidth: number): void {
  const { setback, level } = UPPER_TIER;
  const stairTop = plan.getPoint(0.5, setback);
  const aisleAngle = getVectorAngle(subtractVectors(stairTop, plan.getPoint(0.5, 0)));
  addSteps(model, {
    width: 2 * AISLE_HALF_WIDTH,
    height: level,
    stepCount: Math.round(level / ROW_RISE),
    tread: ROW_DEPTH / 2,
    position: [...stairTop, 0],
    rotation: [0, 0, aisleAngle - 90],
    material: CONCRETE,
  });
  addTier(model, plan, { ...LOWER_TIER, seatWidth });
  addSingleTierStand(model, plan, { ...UPPER_TIER, seatWidth });
  repeatAlongEdges(model, getRowPath(plan, setback), (length) =>
    addBox(model, {
      size: [length - 1, 0.3, 1.5],
      position: [0, 0, level - 1.8],
      material: FINISHES.darkGlass,
    }),
  );
}
