import {
  type CompleteStep,
  completeTask,
  createSubtask,
  createTaskScheduler,
  getObjectSize,
  getOmittedDetails,
  getTerrainSolid,
  prepareFloorSolids,
  type Project,
  type TaskOptions,
} from '@atrio/engine';
import { Box3, Vector3 } from 'three';

import type { AssetCache } from '../assets/assetCache';
import { BuildCache } from '../buildCache';
import { bakeLightMaps, type LightMaps } from '../lighting/bakeLightMaps';
import { loadSurfaceStyle, type SurfaceStyle } from '../materials/surfaceStyle';
import { createCeilingSolids } from '../meshes/ceilings';
import { buildFloorParts, createSolidParts } from '../meshes/floorMeshes';
import { getPartBounds } from '../meshes/geometryBounds';
import { buildGroundParts, buildPlotParts } from '../meshes/groundMeshes';
import type { MeshPart } from '../meshes/meshPart';
import { buildSolidMeshes } from '../meshes/solidMeshBuilder';
import { type ArchitectureModels, loadArchitectureModels } from '../objects/architectureModels';
import { applyObjectBudget } from '../objects/objectBudget';
import { buildObjectParts } from '../objects/objectMeshes';
import { getKnownObjects, getModelPose } from '../objects/objectPlacement';

/** The geometry and baked light of one state of a project. */
export interface SceneModel {
  project: Project;
  /** True if details or objects are omitted to stay within their budgets. */
  isSimplified: boolean;
  parts: MeshPart[];
  /** The style of each of `parts`. */
  styles: SurfaceStyle[];
  /** The maps of the terrain are at `null`. */
  lightMapsByFloorId: Map<string | null, LightMaps>;
  architectureModels: ArchitectureModels;
  /** Bounds of everything but the terrain. */
  bounds: Box3;
  /** Bounds of the building without its garden, which the camera frames. */
  buildingBounds: Box3;
  cache: BuildCache;
}

/** The progress at which each stage ends. */
const STAGE_ENDS = { models: 0.3, solids: 0.5, building: 0.7, objects: 0.8, lighting: 0.95 };
/** The bounds of a project that has nothing but terrain. */
const EMPTY_SITE_BOUNDS = new Box3(new Vector3(-10, 0, -10), new Vector3(10, 3, 10));

async function buildBuildingParts(
  project: Project,
  completeStep: CompleteStep,
  cache: BuildCache,
): Promise<MeshPart[]> {
  const parts: MeshPart[] = [];
  const floorCount = project.floors.length;
  for (const [index, floor] of project.floors.entries()) {
    const completeFloorStep = createSubtask(completeStep, index / floorCount, (index + 1) / floorCount);
    const ceilings = createCeilingSolids(project, floor, cache);
    parts.push(
      ...(await buildFloorParts(project, floor.id, completeFloorStep, cache)),
      ...cache.getValue(`ceilings/${floor.id}`, ceilings, () =>
        createSolidParts(buildSolidMeshes(ceilings), 'ceiling', floor.id),
      ),
    );
  }
  return parts;
}

/** Returns the bounds of `buildingParts` and of the architecture pieces, such as towers and domes. */
function getBuildingBounds(project: Project, buildingParts: MeshPart[]): Box3 {
  const bounds = getPartBounds(buildingParts);
  for (const { object, item } of getKnownObjects(project.objects)) {
    if (item.category !== 'architecture') continue;
    const { width, depth, height } = getObjectSize(object);
    const box = new Box3(new Vector3(-width / 2, 0, -depth / 2), new Vector3(width / 2, height, depth / 2));
    bounds.union(box.applyMatrix4(getModelPose(project, object)));
  }
  return bounds;
}

/**
 * Builds the model of `fullProject` in slices, sharing every unchanged part and light map with `previousModel`.
 * Rejects with `CancellationError` if `options.signal` aborts, and with `ModelTooLargeError` if the project is too
 * large even without its details.
 */
export async function buildSceneModel(
  fullProject: Project,
  assets: AssetCache,
  options: TaskOptions,
  previousModel?: SceneModel,
): Promise<SceneModel> {
  const cache = new BuildCache(previousModel?.cache);
  const completeStep = createTaskScheduler(options);
  const project = await applyObjectBudget(
    fullProject,
    assets,
    createSubtask(completeStep, 0, STAGE_ENDS.models),
  );
  await cache.getValue('preparation', cache.getBuildingRevision(project), () =>
    completeTask(
      prepareFloorSolids(project),
      createSubtask(completeStep, STAGE_ENDS.models, STAGE_ENDS.solids),
    ),
  );
  const buildingParts = await buildBuildingParts(
    project,
    createSubtask(completeStep, STAGE_ENDS.solids, STAGE_ENDS.building),
    cache,
  );
  const terrain = getTerrainSolid(project);
  const groundParts = [
    ...cache.getValue('ground', terrain, () => buildGroundParts(project)),
    ...cache.getValue('plots', [terrain, project.plots], () => buildPlotParts(project)),
  ];
  const completeObjectStep = createSubtask(completeStep, STAGE_ENDS.building, STAGE_ENDS.objects);
  const objectParts = await buildObjectParts(project, project.objects, assets, completeObjectStep, cache);

  const partBounds = getPartBounds([...buildingParts, ...objectParts]);
  const bounds = partBounds.isEmpty() ? EMPTY_SITE_BOUNDS : partBounds;
  const buildingBounds = getBuildingBounds(project, buildingParts);
  const completeLightingStep = createSubtask(completeStep, STAGE_ENDS.objects, STAGE_ENDS.lighting);
  const lightMapsByFloorId = await bakeLightMaps(project, bounds, completeLightingStep, cache);

  const parts = [...buildingParts, ...objectParts, ...groundParts];
  const styles = await Promise.all(parts.map((part) => loadSurfaceStyle(part.surface, assets)));
  const architectureModels = await loadArchitectureModels(project, assets);
  await completeStep(1);

  return {
    project,
    isSimplified: project !== fullProject || getOmittedDetails(project).length > 0,
    parts,
    styles,
    lightMapsByFloorId,
    architectureModels,
    bounds,
    buildingBounds: buildingBounds.isEmpty() ? bounds : buildingBounds,
    cache,
  };
}
