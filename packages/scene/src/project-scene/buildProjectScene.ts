import {
  type CompleteStep,
  completeTask,
  createSubtask,
  createTaskScheduler,
  getObjectSize,
  getOmittedDetails,
  prepareFloorSolids,
  type Project,
  type TaskOptions,
} from '@atrio/engine';
import { Box3, Vector3 } from 'three';

import type { AssetCache } from '../assets/assetCache';
import { createPartMesh, type PartMesh } from '../display/partMesh';
import { bakeLightMaps } from '../lighting/bakeLightMaps';
import { SceneUniforms } from '../materials/sceneUniforms';
import { createSurfaceMaterial } from '../materials/surfaceMaterial';
import { loadSurfaceStyle } from '../materials/surfaceStyle';
import { createCeilingSolids } from '../meshes/ceilings';
import { buildFloorParts, createSolidParts } from '../meshes/floorMeshes';
import { getPartBounds } from '../meshes/geometryBounds';
import { buildGroundParts } from '../meshes/groundMeshes';
import type { MeshPart } from '../meshes/meshPart';
import { buildSolidMeshes } from '../meshes/solidMeshBuilder';
import { loadArchitectureModels } from '../objects/architectureModels';
import { applyObjectBudget } from '../objects/objectBudget';
import { buildObjectParts } from '../objects/objectMeshes';
import { getKnownObjects, getModelPose } from '../objects/objectPlacement';
import { ProjectScene } from './projectScene';

/** The progress at which each stage ends. */
const STAGE_ENDS = { models: 0.3, solids: 0.5, building: 0.7, objects: 0.8, lighting: 0.95 };
/** The bounds of a project that has nothing but terrain. */
const EMPTY_SITE_BOUNDS = new Box3(new Vector3(-10, 0, -10), new Vector3(10, 3, 10));

async function buildBuildingParts(project: Project, completeStep: CompleteStep): Promise<MeshPart[]> {
  const parts: MeshPart[] = [];
  const floorCount = project.floors.length;
  for (const [index, floor] of project.floors.entries()) {
    const completeFloorStep = createSubtask(completeStep, index / floorCount, (index + 1) / floorCount);
    parts.push(
      ...(await buildFloorParts(project, floor.id, completeFloorStep)),
      ...createSolidParts(buildSolidMeshes(createCeilingSolids(project, floor)), 'ceiling', floor.id),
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
 * Builds the scene of `fullProject` in slices. Rejects with `CancellationError` if `options.signal` aborts, and with
 * `ModelTooLargeError` if the project is too large even without its details.
 */
export async function buildProjectScene(
  fullProject: Project,
  assets: AssetCache,
  options: TaskOptions = {},
): Promise<ProjectScene> {
  const completeStep = createTaskScheduler(options);
  const project = await applyObjectBudget(
    fullProject,
    assets,
    createSubtask(completeStep, 0, STAGE_ENDS.models),
  );
  await completeTask(
    prepareFloorSolids(project),
    createSubtask(completeStep, STAGE_ENDS.models, STAGE_ENDS.solids),
  );
  const buildingParts = await buildBuildingParts(
    project,
    createSubtask(completeStep, STAGE_ENDS.solids, STAGE_ENDS.building),
  );
  const groundParts = buildGroundParts(project);
  const completeObjectStep = createSubtask(completeStep, STAGE_ENDS.building, STAGE_ENDS.objects);
  const objectParts = await buildObjectParts(project, project.objects, assets, completeObjectStep);

  const partBounds = getPartBounds([...buildingParts, ...objectParts]);
  const bounds = partBounds.isEmpty() ? EMPTY_SITE_BOUNDS : partBounds;
  const buildingBounds = getBuildingBounds(project, buildingParts);
  const completeLightingStep = createSubtask(completeStep, STAGE_ENDS.objects, STAGE_ENDS.lighting);
  const { terrainMaps, mapsByFloorId } = await bakeLightMaps(project, bounds, completeLightingStep);

  const parts = [...buildingParts, ...objectParts, ...groundParts];
  const styles = await Promise.all(parts.map((part) => loadSurfaceStyle(part.surface, assets)));
  await completeStep(1);

  const uniforms = new SceneUniforms();
  const meshesByPart = new Map<MeshPart, PartMesh>();
  parts.forEach((part, index) => {
    const lightMaps = mapsByFloorId.get(part.floorId) ?? terrainMaps;
    const material = createSurfaceMaterial(part, styles[index], lightMaps, uniforms);
    const castShadow = part.role !== 'terrain' && !material.transparent;
    meshesByPart.set(part, createPartMesh(part.geometry, material, { castShadow, receiveShadow: true }));
  });
  return new ProjectScene({
    project,
    isSimplified: project !== fullProject || getOmittedDetails(project).length > 0,
    meshesByPart,
    architectureModels: await loadArchitectureModels(project, assets),
    uniforms,
    siteMap: terrainMaps.site,
    floorMaps: [terrainMaps, ...mapsByFloorId.values()].map((maps) => maps.floor),
    bounds,
    buildingBounds: buildingBounds.isEmpty() ? bounds : buildingBounds,
  });
}
