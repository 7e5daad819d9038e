import { FIXTURE_APPEARANCES } from '@atrio/catalog';
import {
  createTaskScheduler,
  isArchitecturePiece,
  type PlacedObject,
  preparePlanGeometry,
  type Project,
  type Solid,
  type TaskOptions,
} from '@atrio/engine';

import { createCeilingSolids } from '../meshes/ceilings';
import type { ModelPrimitive } from '../objects/model';
import { getPrimitiveSurface } from '../objects/objectMeshes';
import { getModelPose, getModelScale } from '../objects/objectPlacement';
import { createPrimitiveGeometry } from '../objects/primitiveGeometry';
import { createModelCache, type ExportLoaders } from './exportLoaders';
import { createModelFaces } from './modelFaces';

function createModelSolid(project: Project, object: PlacedObject, primitive: ModelPrimitive): Solid {
  const surface = getPrimitiveSurface(primitive, object);
  const placement = { primitive, scale: getModelScale(object), pose: getModelPose(project, object) };
  const geometry = createPrimitiveGeometry(placement, surface);
  const { glass, whiteTrim } = FIXTURE_APPEARANCES;
  // Drawings tint by material, so a surface that has only vertex colors stays white.
  const defaultAppearance = primitive.materialName === 'glass' ? glass : whiteTrim;
  const materialId = surface.type === 'appearance' ? surface.id : defaultAppearance.id;
  return { elementId: object.id, layer: 'objects', faces: createModelFaces(geometry, materialId) };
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
      solids.push(createModelSolid(project, piece, primitive));
      await completeStep(index / pieces.length);
    }
  }
  return solids.filter((solid) => solid.faces.length > 0);
}
