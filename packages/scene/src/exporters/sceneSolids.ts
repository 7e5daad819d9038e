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

function hasFaces({ faces }: Solid): boolean {
  return faces.length > 0;
}

function createModelSolid(project: Project, object: PlacedObject, primitive: ModelPrimitive): Solid {
  const surface = getPrimitiveSurface(primitive, object);
  const placement = { primitive, scale: getModelScale(object), pose: getModelPose(project, object) };
  const geometry = createPrimitiveGeometry(placement, surface);
  const faces = createModelFaces(geometry, createMaterialLookup(geometry, surface));
  return { elementId: object.id, layer: 'objects', faces };
}

/** Returns the models of `objects` as solids, without their foliage. */
export async function loadObjectSolids(
  project: Project,
  objects: PlacedObject[],
  loaders: ExportLoaders,
  options: TaskOptions = {},
): Promise<Solid[]> {
  const completeStep = createTaskScheduler(options);
  const models = createModelCache(loaders);
  const countFaces = createFaceCounter();
  const solids: Solid[] = [];
  for (const [index, object] of objects.entries()) {
    for (const primitive of await models.getObjectModel(object)) {
      if (FOLIAGE_MATERIAL_NAMES.includes(primitive.materialName)) continue;
      const solid = createModelSolid(project, object, primitive);
      countFaces([solid]);
      solids.push(solid);
      await completeStep(index / objects.length);
    }
  }
  return solids.filter(hasFaces);
}

/** Returns the parts of the building that the scene adds to the engine's solids: ceilings and architecture pieces. */
export async function loadSceneSolids(
  project: Project,
  loaders: ExportLoaders,
  options: TaskOptions = {},
): Promise<Solid[]> {
  const completeStep = createTaskScheduler(options);
  const ceilings: Solid[] = [];
  await completeTask(preparePlanGeometry(project), completeStep);
  for (const floor of project.floors) {
    ceilings.push(...createCeilingSolids(project, floor).filter(hasFaces));
    await completeStep(0);
  }
  return ceilings.concat(
    await loadObjectSolids(project, project.objects.filter(isArchitecturePiece), loaders, options),
  );
}
