import { sumBy } from '@atrio/engine';
import {
  Box3,
  BufferAttribute,
  DataTexture,
  InstancedBufferAttribute,
  InstancedBufferGeometry,
  InterleavedBuffer,
  InterleavedBufferAttribute,
  type Matrix4,
  RGBAIntegerFormat,
  Sphere,
  UnsignedIntType,
  Vector3,
} from 'three';

import { type ModelPrimitive, type PrimitivePlacement, VERTEX_LAYOUT } from '../assets/model';

export const PLACEMENT_MAP_WIDTH = 64;
export const TEXELS_PER_PLACEMENT = 2;
const TEXEL_CHANNEL_COUNT = 4;
/** Collapses a model to a point. The shader divides normals by it, so it is not 0. */
const HIDDEN_SCALE = new Vector3().setScalar(1e-6);

/** One primitive of a placed object. */
export interface ObjectPlacement extends PrimitivePlacement {
  objectId: string;
  /** In the scene's axes. */
  bounds: Box3;
  isArchitecture: boolean;
  isHiddenInXray: boolean;
}

/** Stores `(origin, cosine)` and `(scale, sine)` for the placement at `index`. */
function writePlacement(
  values: Float32Array,
  index: number,
  { primitive: { metersPerUnit }, scale, pose }: PrimitivePlacement,
): void {
  const { 0: cosine, 8: sine, 12: x, 13: y, 14: z } = pose.elements;
  values.set(
    [x, y, z, cosine, scale.x * metersPerUnit, scale.y * metersPerUnit, scale.z * metersPerUnit, sine],
    index * TEXELS_PER_PLACEMENT * TEXEL_CHANNEL_COUNT,
  );
}

function encodePlacements(placements: PrimitivePlacement[]): Float32Array {
  const rowCount = Math.floor((placements.length * TEXELS_PER_PLACEMENT) / PLACEMENT_MAP_WIDTH) + 1;
  const values = new Float32Array(rowCount * PLACEMENT_MAP_WIDTH * TEXEL_CHANNEL_COUNT);
  placements.forEach((placement, index) => writePlacement(values, index, placement));
  return values;
}

function createPlacementMap(values: Float32Array): DataTexture {
  const rowCount = values.length / (PLACEMENT_MAP_WIDTH * TEXEL_CHANNEL_COUNT);
  // The floats are uploaded as their bits, because for a float texture three requests an extension that a phone may lack.
  const bits = new Uint32Array(values.buffer);
  const texture = new DataTexture(bits, PLACEMENT_MAP_WIDTH, rowCount, RGBAIntegerFormat, UnsignedIntType);
  texture.needsUpdate = true;
  return texture;
}

interface MergedPrimitives {
  vertices: Int16Array;
  indices: Uint32Array;
  /** The index of each vertex's primitive. */
  primitiveIndices: Float32Array;
}

function mergePrimitives(primitives: ModelPrimitive[]): MergedPrimitives {
  const totalVertexCount = sumBy(primitives, (primitive) => primitive.vertexCount);
  const vertices = new Int16Array(totalVertexCount * VERTEX_LAYOUT.stride);
  const primitiveIndices = new Float32Array(totalVertexCount);
  const indices = new Uint32Array(sumBy(primitives, (primitive) => primitive.indices.length));
  let firstVertex = 0;
  let indexCount = 0;
  for (let primitiveIndex = 0; primitiveIndex < primitives.length; primitiveIndex++) {
    const { vertices: sourceVertices, indices: sourceIndices, vertexCount } = primitives[primitiveIndex];
    vertices.set(sourceVertices, firstVertex * VERTEX_LAYOUT.stride);
    primitiveIndices.fill(primitiveIndex, firstVertex, firstVertex + vertexCount);
    for (let index = 0, end = sourceIndices.length; index < end; index += 3) {
      indices[indexCount++] = firstVertex + sourceIndices[index];
      indices[indexCount++] = firstVertex + sourceIndices[index + 1];
      indices[indexCount++] = firstVertex + sourceIndices[index + 2];
    }
    firstVertex += vertexCount;
  }
  return { vertices, indices, primitiveIndices };
}

/**
 * Draws `placements` in one call. Their vertices are copied as the files store them, and `placementShader.ts`
 * transforms them, because a loop over the vertices is slow without a JIT. Copies of one primitive are instanced.
 */
export class ObjectGeometry extends InstancedBufferGeometry {
  readonly placementMap: DataTexture;
  /** Those that X-ray hides are last, so that a shorter draw call omits them. */
  readonly placements: ObjectPlacement[];
  private readonly xrayPlacements: ObjectPlacement[];
  private readonly isInstanced: boolean;
  private readonly placementValues: Float32Array;
  private isXray = false;
  private hiddenObjectIds: ReadonlySet<string> = new Set();

  constructor(
    unorderedPlacements: ObjectPlacement[],
    readonly tilesPerMeter: number = 1,
  ) {
    super();
    this.xrayPlacements = unorderedPlacements.filter((placement) => !placement.isHiddenInXray);
    this.placements = this.xrayPlacements.concat(
      unorderedPlacements.filter((placement) => placement.isHiddenInXray),
    );
    this.isInstanced = new Set(this.placements.map((placement) => placement.primitive)).size === 1;
    this.instanceCount = this.isInstanced ? this.placements.length : 1;
    this.placementValues = encodePlacements(this.placements);
    this.placementMap = createPlacementMap(this.placementValues);
    this.boundingBox = this.placements.reduce((box, { bounds }) => box.union(bounds), new Box3());
    this.boundingSphere = this.boundingBox.getBoundingSphere(new Sphere());
    this.createAttributes();
  }

  getVisiblePlacements(): ObjectPlacement[] {
    return this.isXray ? this.xrayPlacements : this.placements;
  }

  setXray(isXray: boolean): void {
    if (isXray === this.isXray) return;
    this.isXray = isXray;
    const placements = this.getVisiblePlacements();
    if (this.isInstanced) this.instanceCount = placements.length;
    else this.drawRange.count = sumBy(placements, ({ primitive }) => primitive.indices.length);
  }

  isObjectHidden(objectId: string): boolean {
    return this.hiddenObjectIds.has(objectId);
  }

  /** Hides the objects with `objectIds` and shows all others. */
  setHiddenObjects(objectIds: ReadonlySet<string>): void {
    this.placements.forEach(({ objectId }, index) => {
      const isHidden = objectIds.has(objectId);
      if (isHidden !== this.hiddenObjectIds.has(objectId))
        this.overridePlacement(index, isHidden ? { scale: HIDDEN_SCALE } : {});
    });
    this.hiddenObjectIds = objectIds;
  }

  /** Draws the placement at `index` with `pose` in place of its own. */
  setPlacementPose(index: number, pose: Matrix4): void {
    this.overridePlacement(index, { pose });
    // Frustum culling must not omit the moved object.
    const { min, max } = this.placements[index].bounds;
    this.boundingSphere?.union(new Sphere(new Vector3().setFromMatrixPosition(pose), min.distanceTo(max)));
  }

  override dispose(): void {
    this.placementMap.dispose();
    super.dispose();
  }

  private overridePlacement(index: number, changes: Partial<PrimitivePlacement>): void {
    writePlacement(this.placementValues, index, { ...this.placements[index], ...changes });
    this.placementMap.needsUpdate = true;
  }

  private createAttributes(): void {
    const { placements, isInstanced } = this;
    const primitives = placements.map((placement) => placement.primitive);
    const { vertices, indices, primitiveIndices } = mergePrimitives(
      isInstanced ? [primitives[0]] : primitives,
    );
    const buffer = new InterleavedBuffer(vertices, VERTEX_LAYOUT.stride);
    this.setIndex(new BufferAttribute(indices, 1));
    this.setAttribute('position', new InterleavedBufferAttribute(buffer, 3, VERTEX_LAYOUT.position));
    // A buffer of three has one element type, so the shader unpacks the bytes of these two words.
    this.setAttribute('normal', new InterleavedBufferAttribute(buffer, 2, VERTEX_LAYOUT.normal));
    this.setAttribute('color', new InterleavedBufferAttribute(buffer, 2, VERTEX_LAYOUT.color));
    this.setAttribute(
      'placementIndex',
      isInstanced
        ? new InstancedBufferAttribute(new Float32Array([...placements.keys()]), 1)
        : new BufferAttribute(primitiveIndices, 1),
    );
  }
}
