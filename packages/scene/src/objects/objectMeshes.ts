import { findCatalogItem } from '@atrio/catalog';
import {
  type CompleteStep,
  getFloor,
  groupItems,
  interpolateValue,
  type PlacedObject,
  type Project,
} from '@atrio/engine';
import type { Box3 } from 'three';

import type { AssetCache } from '../assets/assetCache';
import type { ModelPrimitive, PrimitivePlacement } from '../assets/model';
import { getSurfaceKey, type MeshPart, type PartRole, type Surface } from '../meshes/meshPart';
import { getTilesPerMeter } from '../meshes/textureScale';
import { ObjectGeometry, type ObjectPlacement } from './objectGeometry';
import { getModelPose, getModelScale, isOutdoorObject } from './objectPlacement';
import { isObjectHiddenInXray } from './xrayObjects';

/** Copies get their own instanced draw call once it saves merging this many vertices. */
const MIN_INSTANCED_VERTEX_COUNT = 8_000;
/** The fraction of the progress that loading the models takes. */
const LOADING_PROGRESS = 0.8;

type PartBatch = Omit<MeshPart, 'geometry' | 'solidRanges'> & {
  placements: ObjectPlacement[];
  isInstanced: boolean;
};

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

function getPlacementBounds({ primitive, scale, pose }: PrimitivePlacement): Box3 {
  const bounds = primitive.bounds.clone();
  bounds.min.multiply(scale);
  bounds.max.multiply(scale);
  return bounds.applyMatrix4(pose);
}

/** Returns a batch for each primitive of `copies`, which differ only in position, rotation and size. */
function createBatches(project: Project, copies: PlacedObject[], primitives: ModelPrimitive[]): PartBatch[] {
  const [object] = copies;
  const role = getObjectRole(project, object);
  const isArchitecture = findCatalogItem(object.catalogId)?.category === 'architecture';
  const copyStates = copies.map((copy) => ({
    scale: getModelScale(copy),
    pose: getModelPose(project, copy),
    isHiddenInXray: isObjectHiddenInXray(project, copy),
  }));
  return primitives.map((primitive) => ({
    role,
    floorId: object.floorId,
    surface: getPrimitiveSurface(primitive, object),
    isInstanced: (copies.length - 1) * primitive.vertexCount >= MIN_INSTANCED_VERTEX_COUNT,
    placements: copyStates.map(({ scale, pose, isHiddenInXray }) => ({
      primitive,
      scale,
      pose,
      isArchitecture,
      isHiddenInXray,
      bounds: getPlacementBounds({ primitive, scale, pose }),
    })),
  }));
}

function mergeBatches(batches: PartBatch[]): PartBatch[] {
  const groups = groupItems(batches, (batch) =>
    batch.isInstanced ? batch : JSON.stringify([batch.floorId, batch.role, getSurfaceKey(batch.surface)]),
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
    const { catalogId, floorId, materialId } = object;
    return JSON.stringify([catalogId, floorId, materialId, getObjectRole(project, object)]);
  });
  const batchesByGroup: PartBatch[][] = [];
  for (const copies of copyGroups.values()) {
    batchesByGroup.push(createBatches(project, copies, await assets.getModel(copies[0].catalogId)));
    await completeStep((LOADING_PROGRESS * batchesByGroup.length) / copyGroups.size);
  }

  const batches = mergeBatches(batchesByGroup.flat());
  const parts: MeshPart[] = [];
  for (const { role, floorId, surface, placements } of batches) {
    const tilesPerMeter = surface.type === 'appearance' ? getTilesPerMeter(surface.id) : undefined;
    parts.push({
      role,
      floorId,
      surface,
      geometry: new ObjectGeometry(placements, tilesPerMeter),
      solidRanges: [],
    });
    await completeStep(interpolateValue(LOADING_PROGRESS, 1, parts.length / batches.length));
  }
  return parts;
}
