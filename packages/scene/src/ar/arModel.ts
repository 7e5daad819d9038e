import {
  type CompleteStep,
  createTaskScheduler,
  getBaseHeight,
  groupItems,
  ModelTooLargeError,
  type Project,
  sumBy,
  type TaskOptions,
} from '@atrio/engine';
import { Matrix4 } from 'three';

import { encodeGlb } from '../exporters/exportGlb';
import type { ExportLoaders } from '../exporters/exportLoaders';
import { buildExportGroups, type ExportPart, MODEL_PROGRESS } from '../exporters/exportModel';
import { getPlacedParts, type PlacedPart } from '../exporters/placedParts';
import { getArSolids } from './arSolids';
import { mergeParts } from './mergeParts';
import { encodeMeshFile } from './meshFile';
import type { ArModelLayout } from './modelLayout';

/** SceneView reads `glb`. SceneKit cannot, and gets `meshes`. Each name is also the file extension. */
export type ArModelFormat = 'glb' | 'meshes';

interface ArModel {
  /** Merged by material, in the frame of the model's layout. */
  meshes: ExportPart[];
  /** True if the furniture was left out to respect the triangle limit. */
  omitsFurniture: boolean;
}

interface ArModelOptions extends TaskOptions {
  maxTriangleCount?: number;
}

/** About 100 MB of mesh buffers. */
const MAX_TRIANGLE_COUNT = 1_500_000;
/** The GLB encoder writes a mesh in one step, so a larger mesh would block the UI for longer. */
const MESH_TRIANGLE_COUNT = 8000;

/** Returns `project` without terrain, with the objects that stood on it at the level of the ground floor. */
function removeTerrain(project: Project): Project {
  const objects = project.objects.map((object) => ({
    ...object,
    z: object.z - getBaseHeight(project, object),
  }));
  return { ...project, objects, terrainFeatures: [], plots: [] };
}

function getTriangleCount({ indices }: PlacedPart): number {
  return indices.length / 3;
}

/** Returns batches of parts that share a material and hold about `MESH_TRIANGLE_COUNT` triangles. */
function batchParts(parts: PlacedPart[]): PlacedPart[][] {
  return [...groupItems(parts, (part) => part.material).values()].flatMap((materialParts) => {
    let triangleCount = 0;
    const batches = groupItems(materialParts, (part) => {
      triangleCount += getTriangleCount(part);
      return Math.floor(triangleCount / MESH_TRIANGLE_COUNT);
    });
    return [...batches.values()];
  });
}

async function buildMeshes(
  parts: PlacedPart[],
  { matrix }: ArModelLayout,
  completeStep: CompleteStep,
): Promise<ExportPart[]> {
  let progress = MODEL_PROGRESS;
  const completePart = (): Promise<void> => completeStep((progress += (1 - MODEL_PROGRESS) / parts.length));
  const meshes: ExportPart[] = [];
  for (const batch of batchParts(parts)) {
    meshes.push({ material: batch[0].material, geometry: await mergeParts(batch, matrix, completePart) });
  }
  return meshes;
}

/** Builds the part of `project` that is above ground. Rejects with `ModelTooLargeError` past the triangle limit. */
export async function buildArModel(
  project: Project,
  layout: ArModelLayout,
  loaders: ExportLoaders,
  { maxTriangleCount = MAX_TRIANGLE_COUNT, ...taskOptions }: ArModelOptions = {},
): Promise<ArModel> {
  const completeStep = createTaskScheduler(taskOptions);
  const levelProject = removeTerrain(project);

  async function buildModel(includesFurniture: boolean): Promise<ArModel> {
    const options = {
      includesFurniture,
      includesTerrain: false,
      includesBasements: false,
      getSolids: getArSolids,
    };
    const parts = getPlacedParts(await buildExportGroups(levelProject, loaders, options, completeStep));
    if (sumBy(parts, getTriangleCount) > maxTriangleCount)
      throw new ModelTooLargeError('triangles', maxTriangleCount);
    return { meshes: await buildMeshes(parts, layout, completeStep), omitsFurniture: !includesFurniture };
  }

  try {
    return await buildModel(true);
  } catch (error) {
    if (!(error instanceof ModelTooLargeError)) throw error;
    return buildModel(false);
  }
}

/** Returns the chunks of a model file. Encode a model once: the GLB encoder changes its geometry. */
export function encodeArModel(
  { meshes }: ArModel,
  format: ArModelFormat,
  options: TaskOptions = {},
): AsyncIterable<Uint8Array> {
  const completeStep = createTaskScheduler(options);
  if (format === 'meshes') return encodeMeshFile(meshes, completeStep);
  const name = 'model';
  return encodeGlb(name, [{ name, nodes: [{ name, parts: meshes, pose: new Matrix4() }] }], completeStep);
}
