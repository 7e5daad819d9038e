import {
  doBoundsIntersect,
  expandBounds,
  getBounds,
  getFloor,
  getFloorEntities,
  getStructureBounds,
  getWallEnd,
  getWallStart,
  type Point,
  type Project,
  sumBy,
} from '@atrio/engine';

import {
  BOUNDS_MARGIN,
  drawOverviewPlan,
  type OverviewOptions,
  type OverviewPlan,
  removeHiddenElements,
  selectOverviewFloor,
} from './overviewPlan';

/** At any one of these counts, a detailed plan takes about 0.1 s without a JIT. */
const DETAIL_LIMITS = {
  floorWalls: 400,
  wallContacts: 1500,
  elements: 1500,
  stairSteps: 1000,
  roofCorners: 16,
  terrainCorners: 60,
  rampPoints: 200,
};
const PRICING_LIMITS = { ...DETAIL_LIMITS, roofCorners: 64, terrainCorners: 200 };
const MAX_OUTLINE_WALL_COUNT = 2000;

/** Counts the pairs of `axes` whose bounds intersect. The time of wall joins and room detection grows with it. */
function countWallContacts(axes: Point[][]): number {
  const wallBounds = axes.map((axis) => getBounds(axis));
  const matchCount = sumBy(
    wallBounds,
    (a) => wallBounds.filter((b) => a !== b && doBoundsIntersect(a, b)).length,
  );
  return matchCount / 2;
}

function estimateStairStepCount(project: Project): number {
  return sumBy(
    project.stairs,
    ({ floorId, toFloorId, riser }) =>
      Math.abs(getFloor(project, toFloorId).elevation - getFloor(project, floorId).elevation) / riser + 1,
  );
}

function isWithinLimits(project: Project, wallAxes: Point[][], limits: typeof DETAIL_LIMITS): boolean {
  const { walls, openings, rooms, objects, elevators, roofs, terrainFeatures, ramps } = project;
  return (
    wallAxes.length <= limits.floorWalls &&
    sumBy([walls, openings, rooms, objects, elevators], ({ length }) => length) <= limits.elements &&
    sumBy(roofs, ({ outline, holes = [] }) => outline.length + holes.flat().length) <= limits.roofCorners &&
    sumBy(terrainFeatures, ({ polygon }) => polygon.length) <= limits.terrainCorners &&
    sumBy(ramps, ({ path }) => path.length) <= limits.rampPoints &&
    estimateStairStepCount(project) <= limits.stairSteps &&
    countWallContacts(wallAxes) <= limits.wallContacts
  );
}

function getWallAxes(project: Project, floorId: string): Point[][] {
  return getFloorEntities(project.walls, floorId).map((wall) => [getWallStart(wall), getWallEnd(wall)]);
}

/** Returns true if the budget of `project` takes a bounded time. It needs the geometry of all floors, roofs and terrain. */
export function canPriceQuickly(project: Project): boolean {
  const states = project.existingState ? [project, { ...project, ...project.existingState }] : [project];
  return states.every((state) =>
    state.floors.every(({ id }) => isWithinLimits(state, getWallAxes(state, id), PRICING_LIMITS)),
  );
}

/** Returns the plan for a project's card in bounded time. Above DETAIL_LIMITS it has only the walls' center lines. */
export function drawThumbnailPlan(
  project: Project,
  options: Omit<OverviewOptions, 'focusBounds'>,
): OverviewPlan | 'empty' | 'tooLarge' {
  const floorId = selectOverviewFloor(project).id;
  const wallAxes = getWallAxes(project, floorId);
  if (isWithinLimits(removeHiddenElements(project), wallAxes, DETAIL_LIMITS))
    return (
      drawOverviewPlan(project, floorId, { ...options, focusBounds: getStructureBounds(project) }) ?? 'empty'
    );

  if (wallAxes.length === 0 || wallAxes.length > MAX_OUTLINE_WALL_COUNT) return 'tooLarge';
  return {
    bounds: expandBounds(getBounds(wallAxes.flat()), BOUNDS_MARGIN),
    primitives: wallAxes.map((points) => ({
      type: 'polyline',
      layer: 'walls',
      points,
      lineWeight: 'medium',
    })),
  };
}
