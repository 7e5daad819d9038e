import { getProjectBounds, hasGround, runSubtask, type Task } from '@atrio/engine';

import { createBuildingModel } from '../projections/buildingModel';
import { createBuilding } from './building';
import { createFloorPlanViews } from './floorPlanViews';
import { createProjectedViews } from './projectedViews';
import { createSitePlanView } from './sitePlanView';
import type { DrawingInput, ViewGroup } from './view';

/** Returns the floor plans, the site plan, and the elevations and sections. An empty project has none. */
export function* createViewGroups(input: DrawingInput): Task<ViewGroup[]> {
  const { project, sceneSolids } = input;
  const model = yield* createBuildingModel(project, sceneSolids);
  yield 1;
  const projectBounds = getProjectBounds(project);
  if (!projectBounds) return [];
  const building = yield* runSubtask(createBuilding(project, model), 1, 1);
  yield 1;
  const site: ViewGroup = { kind: 'plan', views: [createSitePlanView(input, building, projectBounds)] };
  if (!building) return [site];
  yield 1;
  const groups: ViewGroup[] = [
    { kind: 'plan', views: createFloorPlanViews(input, building) },
    ...(hasGround(project) ? [site] : []),
    { kind: 'projection', views: createProjectedViews(input, building) },
  ];
  return groups.filter(({ views }) => views.length > 0);
}
