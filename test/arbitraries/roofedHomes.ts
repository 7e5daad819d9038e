import {
  addRoof,
  coverFloor,
  getSortedFloors,
  ROOF_TYPES,
  type Point,
  type Project,
  type RoofInput,
  type Wall,
} from '@atrio/engine';
import fc from 'fast-check';

import { buildRectangleOutline } from '../builders/outlines';
import {
  buildEmptyProject,
  buildProjectWithWalls,
  buildWall,
  buildWallLoop,
  GROUND_FLOOR_ID,
} from '../builders/projects';

type RoofStyle = Pick<RoofInput, 'type' | 'overhang'>;

/** A room of one floor against one side of the main body. */
interface WingPlan {
  /** Distance from the start of the side. */
  offset: number;
  width: number;
  depth: number;
  /** Distance by which the second side wall leans inwards. */
  skew: number;
  roof: RoofStyle;
}

export interface RoofedHomePlan {
  width: number;
  depth: number;
  /** For each upper floor, the distance by which its east wall stands back from the one below. */
  setbacks: number[];
  /** The wings on the east and the north side. */
  wings: [WingPlan | null, WingPlan | null];
  roof: RoofStyle;
  /** True if each wing has a drawn roof. Roofs that follow the walls cover the rest. */
  hasDrawnRoofs: boolean;
}

const halfMeters = (min: number, max: number): fc.Arbitrary<number> =>
  fc.noBias(fc.integer({ min: 2 * min, max: 2 * max })).map((value) => value / 2);

const roofStyle = fc.record({
  type: fc.constantFrom(...ROOF_TYPES),
  overhang: fc.constantFrom(0.5, 0.5, 0.3, 0),
});

const wingPlan = fc.option(
  fc.record({
    offset: fc.constantFrom(0, 0, 0.3, 0.5, 1, 2),
    width: halfMeters(3, 8),
    depth: halfMeters(1.5, 6),
    skew: fc.constantFrom(0, 0, 0.7),
    roof: roofStyle,
  }),
);

/** Sizes are multiples of 0.5 m, so that eaves, ridges and walls often coincide exactly. */
export const roofedHomePlan: fc.Arbitrary<RoofedHomePlan> = fc.record({
  width: halfMeters(8, 12),
  depth: halfMeters(6, 9),
  setbacks: fc.array(fc.constantFrom(0, 0, 0.3, 0.4, 1.5, 2.5), { maxLength: 2 }),
  wings: fc.tuple(wingPlan, wingPlan),
  roof: roofStyle,
  hasDrawnRoofs: fc.boolean(),
});

function getWingOutline(wing: WingPlan, sideLength: number, toPlanPoint: (point: Point) => Point): Point[] {
  const end = Math.min(wing.offset + wing.width, sideLength);
  const points: Point[] = [
    [wing.offset, 0],
    [wing.offset, wing.depth],
    [end - wing.skew, wing.depth],
    [end, 0],
  ];
  return points.map(toPlanPoint);
}

function getWingRoofs({ width, depth, wings: [east, north] }: RoofedHomePlan): RoofInput[] {
  return [
    east && { ...east.roof, outline: getWingOutline(east, depth, ([y, x]) => [width + x, y]) },
    north && { ...north.roof, outline: getWingOutline(north, width, ([x, y]) => [x, depth + y]) },
  ].flatMap((roof) => (roof ? { ...roof, floorId: GROUND_FLOOR_ID } : []));
}

export function buildRoofedHome(plan: RoofedHomePlan): Project {
  const floorIds = getSortedFloors(buildEmptyProject(plan.setbacks.length + 1)).map(({ id }) => id);
  const wingRoofs = getWingRoofs(plan);
  let { width } = plan;
  const walls: Wall[] = [
    ...floorIds.flatMap((floorId, index) => {
      width -= plan.setbacks[index - 1] ?? 0;
      return buildWallLoop(buildRectangleOutline(0, 0, width, plan.depth), { floorId });
    }),
    ...wingRoofs.flatMap(({ outline }) =>
      [0, 1, 2].map((index) => buildWall(outline[index], outline[index + 1])),
    ),
  ];
  const commands = [
    ...(plan.hasDrawnRoofs ? wingRoofs : []).map((roof) => (project: Project) => addRoof(project, roof)),
    ...floorIds.map((floorId) => (project: Project) => coverFloor(project, { ...plan.roof, floorId })),
  ];
  return commands.reduce(
    (project, command) => {
      // `coverFloor` rejects a floor that the floor above covers.
      const result = command(project);
      return result.ok ? result.project : project;
    },
    buildProjectWithWalls(walls, floorIds.length),
  );
}
