import { findCatalogItem } from '@atrio/catalog';
import {
  type CompleteStep,
  findGroundProfile,
  type GroundProfile,
  groupItems,
  interpolateValue,
  type PlacedObject,
  type Project,
  isAboveRooms,
} from '@atrio/engine';
import type { Box3, Matrix4 } from 'three';

import type { AssetCache } from '../assets/assetCache';
import type { ModelPrimitive, PrimitivePlacement } from '../assets/model';
import { BuildCache } from '../buildCache';
import { getSurfaceKey, type MeshPart, type PartRole, type Surface } from '../meshes/meshPart';
import { getTilesPerMeter } from '../meshes/textureScale';
import { fitModelToGround } from './ground-fit/fitModelToGround';
import { ObjectGeometry, type ObjectPlacement } from './objectGeometry';
import { getObjectMaterialId } from './objectMaterial';
import { getModelPose, getModelScale, isOutdoorObject } from './objectPlacement';
import { isObjectHiddenInXray } from './xrayObjects';

/** Copies get their own instanced draw call once it saves merging this many vertices. */
const MIN_INSTANCED_VERTEX_COUNT = 8_000;
/** The fraction of the progress that loading the models takes. */
const LOADING_PROGRESS = 0.8;

type PartBatch = Omit<MeshPart, 'geometry' | 'solidRanges'> & {
  /** Batches with one key become one part. */
  key: string;
  placements: ObjectPlacement[];
};

/** An object with everything that the rest of the project determines about its meshes. */
interface ObjectState {
  object: PlacedObject;
  role: PartRole;
  pose: Matrix4;
  groundProfile: GroundProfile | undefined;
  isHiddenInXray: boolean;
}

function getObjectRole(project: Project, object: PlacedObject): PartRole {
  if (isOutdoorObject(project, object)) {
    return findCatalogItem(object.catalogId)?.groundCut ? 'sunkenObjects' : 'outdoorObjects';
  }
  // Chimneys, dormers and domes are hidden with the roof that they stand on.
  return isAboveRooms(project, object) ? 'roof' : 'indoorObjects';
}

export function getPrimitiveSurface({ materialName }: ModelPrimitive, object: PlacedObject): Surface {
  const materialId = getObjectMaterialId(object);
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

function getObjectState(project: Project, object: PlacedObject): ObjectState {
  return {
    object,
    role: getObjectRole(project, object),
    pose: getModelPose(project, object),
    groundProfile: findGroundProfile(project, object),
    isHiddenInXray: isObjectHiddenInXray(project, object),
  };
}

/** Returns a batch for each primitive of `copies`, which differ only in position, rotation and size. */
function createBatches(groupKey: string, copies: ObjectState[], primitives: ModelPrimitive[]): PartBatch[] {
  const [{ object, role }] = copies;
  const isArchitecture = findCatalogItem(object.catalogId)?.category === 'architecture';
  const scales = copies.map((copy) => getModelScale(copy.object));
  return primitives.map((primitive, primitiveIndex) => {
    const surface = getPrimitiveSurface(primitive, object);
    const isInstanced = (copies.length - 1) * primitive.vertexCount >= MIN_INSTANCED_VERTEX_COUNT;
    return {
      key: isInstanced
        ? `${groupKey}/${primitiveIndex}`
        : `${object.floorId}/${role}/${getSurfaceKey(surface)}`,
      role,
      floorId: object.floorId,
      surface,
      placements: copies.map(({ object: { id }, pose, isHiddenInXray }, index) => ({
        objectId: id,
        primitive,
        scale: scales[index],
        pose,
        isArchitecture,
        isHiddenInXray,
        bounds: getPlacementBounds({ primitive, scale: scales[index], pose }),
      })),
    };
  });
}

function mergeBatches(batches: PartBatch[]): MeshPart {
  const [{ role, floorId, surface }] = batches;
  const placements = batches.flatMap((batch) => batch.placements);
  const tilesPerMeter = surface.type === 'appearance' ? getTilesPerMeter(surface.id) : undefined;
  return { role, floorId, surface, geometry: new ObjectGeometry(placements, tilesPerMeter), solidRanges: [] };
}

/** Loads the models of `objects` and merges them by floor and material. Frequent copies are instanced. */
export async function buildObjectParts(
  project: Project,
  objects: readonly PlacedObject[],
  assets: AssetCache,
  completeStep: CompleteStep,
  cache = new BuildCache(),
): Promise<MeshPart[]> {
  const structureRevision = cache.getStructureRevision(project);
  const copyGroups = groupItems(
    objects.map((object) =>
      cache.getValue(`object/${object.id}`, [object, structureRevision], () =>
        getObjectState(project, object),
      ),
    ),
    ({ object, role, groundProfile }) =>
      JSON.stringify([
        object.catalogId,
        object.floorId,
        getObjectMaterialId(object),
        object.isMirrored,
        role,
        groundProfile && object.id,
      ]),
  );
  const batchesByGroup: PartBatch[][] = [];
  for (const [key, copies] of copyGroups) {
    const [{ object, groundProfile }] = copies;
    const primitives = await assets.getObjectModel(object);
    batchesByGroup.push(
      cache.getValue(`copies/${key}`, copies, () =>
        createBatches(key, copies, fitModelToGround(primitives, object, groundProfile)),
      ),
    );
    await completeStep((LOADING_PROGRESS * batchesByGroup.length) / copyGroups.size);
  }

  const batchGroups = groupItems(batchesByGroup.flat(), (batch) => batch.key);
  const parts: MeshPart[] = [];
  for (const [key, batches] of batchGroups) {
    parts.push(cache.getValue(`objects/${key}`, batches, () => mergeBatches(batches)));
    await completeStep(interpolateValue(LOADING_PROGRESS, 1, parts.length / batchGroups.size));
  }
  return parts;
}
