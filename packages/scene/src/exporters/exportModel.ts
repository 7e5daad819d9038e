import type { Language } from '@atrio/catalog';
import {
  type CompleteStep,
  completeTask,
  createPlotSolids,
  createSubtask,
  findEntity,
  findGroundProfile,
  type Face,
  type Floor,
  getFloorEntities,
  getFloorSolids,
  getObjectName,
  getSortedFloors,
  getTerrainSolid,
  type GroundProfile,
  groupItems,
  isArchitecturePiece,
  ModelTooLargeError,
  type PlacedObject,
  prepareFloorSolids,
  type Project,
  type Solid,
  type TaskOptions,
} from '@atrio/engine';
import { type BufferGeometry, Matrix4 } from 'three';

import type { AssetCache } from '../assets/assetCache';
import { createCeilingSolids } from '../meshes/ceilings';
import type { Surface } from '../meshes/meshPart';
import { buildSolidMeshes } from '../meshes/solidMeshBuilder';
import { MAX_OBJECT_VERTEX_COUNT } from '../objects/objectBudget';
import { fitModelToGround } from '../objects/ground-fit/fitModelToGround';
import { getPrimitiveSurface } from '../objects/objectMeshes';
import { getModelPose, getModelScale } from '../objects/objectPlacement';
import { createPrimitiveGeometry } from '../objects/primitiveGeometry';
import { createModelCache, type ExportLoaders } from './exportLoaders';
import { bakePhotoUvs, type ExportMaterial, getMaterialName, loadExportMaterial } from './exportMaterial';
import { splitGeometry } from './splitGeometry';
import { removeTJunctions } from './tJunctions';

export interface ModelExportOptions extends TaskOptions {
  /** Architecture pieces belong to the building and are exported regardless. */
  includesFurniture: boolean;
  includesTerrain: boolean;
  /** Default: true. */
  includesBasements?: boolean;
  /** The language of the objects' node names. Default: English. */
  language?: Language;
  getFloorName?: (floor: Floor) => string;
  /** Default: the solids of the floor and its ceilings. */
  getSolids?: (project: Project, floorId: string) => Solid[];
}

/** Indexed triangles in meters with Y up. Copies of an object share their parts. */
export interface ExportPart {
  geometry: BufferGeometry;
  material: ExportMaterial;
}

/** One layer of a floor, or one object. */
export interface ExportNode {
  name: string;
  parts: ExportPart[];
  /** Rotation and translation. */
  pose: Matrix4;
}

/** A floor, or the site. */
export interface ExportGroup {
  name: string;
  nodes: ExportNode[];
}

export class EmptyModelError extends Error {
  constructor() {
    super('The project has no geometry that includesFurniture, includesTerrain and includesBasements select');
  }
}

/** The fraction of an export's progress that `buildExportGroups` takes. */
export const MODEL_PROGRESS = 0.3;
/** Bounds the size of a part, which an exporter writes in one step. */
const MAX_PART_FACE_COUNT = 800;

class NodeBuilder {
  private readonly models: AssetCache;
  private readonly materialsByName = new Map<string, ExportMaterial>();
  private readonly partsByVariant = new Map<string, ExportPart[]>();
  private objectVertexCount = 0;

  constructor(private readonly loaders: ExportLoaders) {
    this.models = createModelCache(loaders);
  }

  /** Returns one node for each layer of `solids`. */
  async buildLayerNodes(solids: Solid[], completeStep: CompleteStep): Promise<ExportNode[]> {
    const nodes: ExportNode[] = [];
    const solidsByLayer = groupItems(solids, (solid) => solid.layer);
    for (const [layer, layerSolids] of solidsByLayer) {
      const faces = layerSolids.flatMap((solid) => solid.faces);
      const parts: ExportPart[] = [];
      for (let start = 0; start < faces.length; start += MAX_PART_FACE_COUNT) {
        const progress = (nodes.length + start / faces.length) / solidsByLayer.size;
        const batch: Face[] = [];
        for (const face of faces.slice(start, start + MAX_PART_FACE_COUNT)) {
          // One face of a timber frame has hundreds of vertices, so each face is a step.
          batch.push(removeTJunctions(face));
          await completeStep(progress);
        }
        for (const { materialId, geometry } of buildSolidMeshes([
          { elementId: layer, layer, faces: batch },
        ])) {
          const surface: Surface = { type: 'appearance', id: materialId };
          bakePhotoUvs(geometry, surface);
          const material = await this.getMaterial(surface);
          if (geometry.index?.count) parts.push({ geometry, material });
        }
      }
      nodes.push({ name: layer, parts, pose: new Matrix4() });
    }
    return nodes;
  }

  async getObjectParts(
    object: PlacedObject,
    groundProfile: GroundProfile | undefined,
    completePrimitive: () => Promise<void>,
  ): Promise<ExportPart[]> {
    const { catalogId, materialId, scale, axisScale, isMirrored } = object;
    const variantKey = JSON.stringify([catalogId, materialId, scale, axisScale, isMirrored, groundProfile]);
    const parts =
      this.partsByVariant.get(variantKey) ??
      (await this.buildObjectParts(object, groundProfile, completePrimitive));
    this.partsByVariant.set(variantKey, parts);
    return parts;
  }

  private async buildObjectParts(
    object: PlacedObject,
    groundProfile: GroundProfile | undefined,
    completePrimitive: () => Promise<void>,
  ): Promise<ExportPart[]> {
    const parts: ExportPart[] = [];
    for (const primitive of fitModelToGround(
      await this.models.getObjectModel(object),
      object,
      groundProfile,
    )) {
      this.objectVertexCount += primitive.vertexCount;
      if (this.objectVertexCount > MAX_OBJECT_VERTEX_COUNT)
        throw new ModelTooLargeError('object vertices', MAX_OBJECT_VERTEX_COUNT);
      const surface = getPrimitiveSurface(primitive, object);
      const placement = { primitive, scale: getModelScale(object), pose: new Matrix4() };
      const geometry = createPrimitiveGeometry(placement, surface);
      bakePhotoUvs(geometry, surface);
      await completePrimitive();
      const material = await this.getMaterial(surface);
      parts.push(...splitGeometry(geometry, MAX_PART_FACE_COUNT).map((run) => ({ geometry: run, material })));
    }
    return parts;
  }

  private async getMaterial(surface: Surface): Promise<ExportMaterial> {
    const name = getMaterialName(surface);
    const material = this.materialsByName.get(name) ?? (await loadExportMaterial(surface, this.loaders));
    this.materialsByName.set(name, material);
    return material;
  }
}

function getSolidsWithCeilings(project: Project, floorId: string): Solid[] {
  const floor = findEntity(project, 'floors', floorId);
  return floor ? getFloorSolids(project, floorId).concat(createCeilingSolids(project, floor)) : [];
}

async function buildFloorNodes(
  project: Project,
  floorId: string,
  builder: NodeBuilder,
  { includesFurniture, language = 'en', getSolids = getSolidsWithCeilings }: ModelExportOptions,
  completeStep: CompleteStep,
): Promise<ExportNode[]> {
  const solids = getSolids(project, floorId).filter(({ layer }) => includesFurniture || layer !== 'objects');
  const nodes = await builder.buildLayerNodes(solids, createSubtask(completeStep, 0, 0.5));
  const completeObjectStep = createSubtask(completeStep, 0.5, 1);
  const objects = getFloorEntities(project.objects, floorId);
  for (const [index, object] of objects.entries()) {
    if (!includesFurniture && !isArchitecturePiece(object)) continue;
    await completeObjectStep(index / objects.length);
    nodes.push({
      name: getObjectName(object, language),
      parts: await builder.getObjectParts(object, findGroundProfile(project, object), () =>
        completeObjectStep(index / objects.length),
      ),
      pose: getModelPose(project, object),
    });
  }
  return nodes;
}

/** Returns the geometry that every 3D format writes. Rejects with `EmptyModelError` or `ModelTooLargeError`. */
export async function buildExportGroups(
  project: Project,
  loaders: ExportLoaders,
  options: ModelExportOptions,
  completeStep: CompleteStep,
): Promise<ExportGroup[]> {
  const { includesTerrain, includesBasements = true, getFloorName } = options;
  const builder = new NodeBuilder(loaders);
  const floors = getSortedFloors(project).filter((floor) => includesBasements || floor.index >= 0);
  const groupProgress = MODEL_PROGRESS / (floors.length + (includesTerrain ? 1 : 0));
  const groups: ExportGroup[] = [];
  const createGroupTask = (): CompleteStep =>
    createSubtask(completeStep, groups.length * groupProgress, (groups.length + 1) * groupProgress);

  await completeTask(prepareFloorSolids(project), createSubtask(completeStep, 0, 0));
  for (const floor of floors) {
    const nodes = await buildFloorNodes(project, floor.id, builder, options, createGroupTask());
    groups.push({ name: getFloorName?.(floor) ?? `floor ${floor.index}`, nodes });
  }
  if (includesTerrain) {
    const nodes = await builder.buildLayerNodes(
      [getTerrainSolid(project), ...createPlotSolids(project)],
      createGroupTask(),
    );
    groups.push({ name: 'site', nodes });
  }

  const populatedGroups = groups.filter((group) => group.nodes.length > 0);
  if (populatedGroups.length === 0) throw new EmptyModelError();
  return populatedGroups;
}
