import { FIXTURE_APPEARANCES } from '@atrio/catalog';
import {
  createTaskScheduler,
  type Face,
  getDotProduct3,
  isArchitecturePiece,
  type PlacedObject,
  type Point3,
  preparePlanGeometry,
  type Project,
  type Solid,
  type TaskOptions,
} from '@atrio/engine';
import type { BufferGeometry } from 'three';

import { createCeilingSolids } from '../meshes/ceilings';
import type { ModelPrimitive } from '../objects/model';
import { mergePlacements, normalizeNormals } from '../objects/objectMeshBuilder';
import { getPrimitiveSurface } from '../objects/objectMeshes';
import { getModelPose, getModelScale } from '../objects/objectPlacement';
import { createModelCache, type ExportLoaders } from './exportLoaders';

/** A triangle is flat if the dot products of its vertex normals reach this value. */
const MIN_FLAT_COSINE = 0.9999;

function toEnginePoints(values: ArrayLike<number>): Point3[] {
  const points: Point3[] = [];
  for (let index = 0; index < values.length; index += 3) {
    points.push([values[index], -values[index + 2], values[index + 1]]);
  }
  return points;
}

function createTriangleFaces({ attributes, index }: BufferGeometry, materialId: string): Face[] {
  const points = toEnginePoints(attributes.position.array);
  const normals = toEnginePoints(attributes.normal.array);
  const indices = index?.array ?? [];
  const faces: Face[] = [];
  for (let offset = 0; offset < indices.length; offset += 3) {
    const a = indices[offset];
    const b = indices[offset + 1];
    const c = indices[offset + 2];
    const isFlat =
      Math.min(getDotProduct3(normals[a], normals[b]), getDotProduct3(normals[a], normals[c])) >
      MIN_FLAT_COSINE;
    faces.push({
      materialId,
      vertices: [points[a], points[b], points[c]],
      normals: isFlat ? undefined : [normals[a], normals[b], normals[c]],
    });
  }
  return faces;
}

async function createModelSolid(
  project: Project,
  object: PlacedObject,
  primitive: ModelPrimitive,
): Promise<Solid> {
  const surface = getPrimitiveSurface(primitive, object);
  const placement = { primitive, scale: getModelScale(object), pose: getModelPose(project, object) };
  const geometry = normalizeNormals(await mergePlacements([placement], surface, async () => {}));
  const materialId = surface.type === 'appearance' ? surface.id : FIXTURE_APPEARANCES.slab.id;
  return { elementId: object.id, layer: 'objects', faces: createTriangleFaces(geometry, materialId) };
}

/** Returns the parts of the building that the scene adds to the engine's solids: ceilings and architecture pieces. */
export async function loadSceneSolids(
  project: Project,
  loaders: ExportLoaders,
  options: TaskOptions = {},
): Promise<Solid[]> {
  const completeStep = createTaskScheduler(options);
  const models = createModelCache(loaders);
  const solids: Solid[] = [];
  for (const progress of preparePlanGeometry(project)) await completeStep(progress);
  for (const floor of project.floors) {
    solids.push(...createCeilingSolids(project, floor));
    await completeStep(0);
  }
  const pieces = project.objects.filter(isArchitecturePiece);
  for (const [index, piece] of pieces.entries()) {
    for (const primitive of await models.getModel(piece.catalogId)) {
      solids.push(await createModelSolid(project, piece, primitive));
      await completeStep(index / pieces.length);
    }
  }
  return solids.filter((solid) => solid.faces.length > 0);
}
