import { FIXTURE_APPEARANCES, type ModelMaterialName } from '@atrio/catalog';
import {
  completeTask,
  createFaceCounter,
  createTaskScheduler,
  isArchitecturePiece,
  type PlacedObject,
  preparePlanGeometry,
  type Project,
  type Solid,
  type TaskOptions,
} from '@atrio/engine';
import type { BufferGeometry } from 'three';

import type { ModelPrimitive } from '../assets/model';
import { createCeilingSolids } from '../meshes/ceilings';
import type { Surface } from '../meshes/meshPart';
import { getPrimitiveSurface } from '../objects/objectMeshes';
import { getModelPose, getModelScale } from '../objects/objectPlacement';
import { createPrimitiveGeometry } from '../objects/primitiveGeometry';
import { createModelCache, type ExportLoaders } from './exportLoaders';
import { createModelFaces } from './modelFaces';
import { findMeanMaterialId, findVertexMaterialIds } from './modelTints';

/** Drawings show no planting, not even the reeds of a moat. */
const FOLIAGE_MATERIAL_NAMES: ModelMaterialName[] = ['evergreen', 'deciduous'];

/** Returns the function that gives the material of a vertex. Drawings tint by material, not by vertex color. */
function createMaterialLookup(geometry: BufferGeometry, surface: Surface): (vertexIndex: number) => string {
  if (surface.type === 'appearance') return () => surface.id;
  if (surface.id === 'glass') return () => FIXTURE_APPEARANCES.glass.id;
  const colors = geometry.attributes.color.array;
  if (surface.id === 'primary') {
    const materialId = findMeanMaterialId(colors);
    return () => materialId;
  }
  const materialIds = findVertexMaterialIds(colors);
  return (vertexIndex) => materialIds[vertexIndex];
}

function createModelSolid(project: Project, object: PlacedObject, primitive: ModelPrimitive): Solid {
  const surface = getPrimitiveSurface(primitive, object);
  const placement = { primitive, scale: getModelScale(object), pose: getModelPose(project, object) };
  const geometry = createPrimitiveGeometry(placement, surface);
  const faces = createModelFaces(geometry, createMaterialLookup(geometry, surface));
  return { elementId: object.id, layer: 'objects', faces };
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
  await completeTask(preparePlanGeometry(project), completeStep);
  for (const floor of project.floors) {
    solids.push(...createCeilingSolids(project, floor));
    await completeStep(0);
  }
  const countFaces = createFaceCounter();
  const pieces = project.objects.filter(isArchitecturePiece);
  for (const [index, piece] of pieces.entries()) {
    for (const primitive of await models.getObjectModel(piece)) {
      if (FOLIAGE_MATERIAL_NAMES.includes(primitive.materialName)) continue;
      const solid = createModelSolid(project, piece, primitive);
      countFaces([solid]);
      solids.push(solid);
      await completeStep(index / pieces.length);
    }
  }
  return solids.filter((solid) => solid.faces.length > 0);
}
