import { getProjectBounds, runSubtask, type Task } from '@atrio/engine';

import { createBuildingModel } from '../projections/buildingModel';
import { createBuilding } from './building';
import { createFloorPlanViews } from './floorPlanViews';
import { createElevationViews, createSectionViews } from './projectedViews';
import { createSitePlanView } from './sitePlanView';
import type { DrawingInput, ViewGroup } from './view';
import { createWallElevationGroups } from './wallElevationViews';

function* createAllGroups(input: DrawingInput): Task<ViewGroup[]> {
  const { project, sceneSolids } = input;
  const model = yield* createBuildingModel(project, sceneSolids);
  yield 1;
  const projectBounds = getProjectBounds(project);
  if (!projectBounds) return [];
  const building = yield* runSubtask(createBuilding(input, model), 1, 1);
  yield 1;
  const site: ViewGroup = {
    kind: 'plan',
    views: [createSitePlanView(input, building, projectBounds)],
    viewCounts: [1],
  };
  if (!building) return [site];
  yield 1;
  const plans = yield* runSubtask(createFloorPlanViews(input, building), 1, 1);
  yield 1;
  return [
    { kind: 'plan', views: plans, viewCounts: [1] },
    site,
    { kind: 'projection', views: createElevationViews(input, building), viewCounts: [4, 2] },
    { kind: 'projection', views: createSectionViews(input, building), viewCounts: [2, 1] },
    ...(yield* runSubtask(createWallElevationGroups(input, building), 1, 1)),
  ];
}

/** Returns the views of `input.sheetKinds`, in the order of a set. An empty project has none. */
export function* createViewGroups(input: DrawingInput): Task<ViewGroup[]> {
  return (yield* createAllGroups(input))
    .map((group) => ({ ...group, views: group.views.filter(({ kind }) => input.sheetKinds.includes(kind)) }))
    .filter(({ views }) => views.length > 0);
}
