import { findCatalogItem } from '@atrio/catalog';
import {
  type CompleteStep,
  getFloor,
  groupItems,
  type PlacedObject,
  type Project,
  sumBy,
} from '@atrio/engine';
import { Matrix4 } from 'three';

import type { AssetCache } from '../assets/assetCache';
import { isInsideBuilding } from '../meshes/footprint';
import { setGeometryBounds } from '../meshes/geometryBounds';
import { getSurfaceKey, type MeshPart, type PartRole, type Surface } from '../meshes/meshPart';
import type { ModelPrimitive } from './model';
import { mergePlacements, type PrimitivePlacement } from './objectMeshBuilder';
import { getModelPose, getModelScale } from './objectPlacement';

/** Copies get their own instanced draw call once it saves merging this many vertices. */
const MIN_INSTANCED_VERTEX_COUNT = 8_000;
/** The fraction of the progress that loading the models takes. */
const LOADING_PROGRESS = 0.4;

type PartBatch = Omit<MeshPart, 'geometry' | 'solidRanges'> & { placements: PrimitivePlacement[] };

/** Returns true if `object` is outside the outer walls of its floor. */
export function isOutdoorObject(project: Project, object: PlacedObject): boolean {
  return !isInsideBuilding(project, object.floorId, [object.x, object.y]);
}

function getObjectRole(project: Project, object: PlacedObject): PartRole {
  if (isOutdoorObject(project, object)) {
    return findCatalogItem(object.catalogId)?.groundCut ? 'sunkenObjects' : 'outdoorObjects';
  }
  // Chimneys, dormers and domes are hidden with the roof that they stand on.
  return object.z >= getFloor(project, object.floorId).height ? 'roof' : 'indoorObjects';
}

export function getPrimitiveSurface({ materialName }: ModelPrimitive, { materialId }: PlacedObject): Surface {
  return materialName === 'primary' && materialId
    ? { type: 'appearance', id: materialId }
    : { type: 'model', id: materialName };
}

/** Returns a batch for each primitive of `copies`, which differ only in position and rotation. */
function createBatches(project: Project, copies: PlacedObject[], primitives: ModelPrimitive[]): PartBatch[] {
  const [object] = copies;
  const role = getObjectRole(project, object);
  const scale = getModelScale(object);
  const poses = copies.map((copy) => getModelPose(project, copy));
  return primitives.map((primitive): PartBatch => {
    const surface = getPrimitiveSurface(primitive, object);
    const isInstanced = (copies.length - 1) * primitive.vertexCount >= MIN_INSTANCED_VERTEX_COUNT;
    return {
      role,
      floorId: object.floorId,
      surface,
      placements: (isInstanced ? [new Matrix4()] : poses).map((pose) => ({ primitive, scale, pose })),
      instanceMatrices: isInstanced ? poses : undefined,
    };
  });
}

function mergeBatches(batches: PartBatch[]): PartBatch[] {
  const groups = groupItems(batches, (batch) =>
    batch.instanceMatrices
      ? batch
      : JSON.stringify([batch.floorId, batch.role, getSurfaceKey(batch.surface)]),
  );
  return [...groups.values()].map((group) => ({
    ...group[0],
    placements: group.flatMap((batch) => batch.placements),
  }));
}

/** Loads the models of `objects` and merges them by floor and material. Frequent copies are instanced. */
export async function buildObjectParts(
  project: Project,
  objects: readonly PlacedObject[],
  assets: AssetCache,
  completeStep: CompleteStep,
): Promise<MeshPart[]> {
  const copyGroups = groupItems(objects, (object) => {
    const { catalogId, floorId, materialId, scale, axisScale } = object;
    return JSON.stringify([catalogId, floorId, materialId, scale, axisScale, getObjectRole(project, object)]);
  });
  const batchesByGroup: PartBatch[][] = [];
  for (const copies of copyGroups.values()) {
    batchesByGroup.push(createBatches(project, copies, await assets.getModel(copies[0].catalogId)));
    await completeStep((LOADING_PROGRESS * batchesByGroup.length) / copyGroups.size);
  }

  const batches = mergeBatches(batchesByGroup.flat());
  const progressPerPlacement = (1 - LOADING_PROGRESS) / sumBy(batches, (batch) => batch.placements.length);
  let progress = LOADING_PROGRESS;
  const parts: MeshPart[] = [];
  for (const { placements, ...part } of batches) {
    const geometry = await mergePlacements(placements, part.surface, () => {
      progress += progressPerPlacement;
      return completeStep(progress);
    });
    parts.push({ ...part, geometry: setGeometryBounds(geometry), solidRanges: [] });
  }
  return parts;
}
