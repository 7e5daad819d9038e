import { getAppearance } from '@atrio/catalog';
import { getFaceNormal, triangulateFace, type Face, type Point3, type Solid } from '@atrio/engine';
import { BufferAttribute, BufferGeometry } from 'three';

import { setGeometryBounds } from './geometryBounds';

/** The vertices from `start` (inclusive) to `end` (exclusive) belong to `solid`. */
export interface SolidRange {
  solid: Solid;
  start: number;
  end: number;
}

/** All faces of one material, with `position`, `normal` and `uv` attributes in three's axes. */
export interface SolidMesh {
  materialId: string;
  geometry: BufferGeometry;
  solidRanges: SolidRange[];
}

interface VertexBuffers {
  tilesPerMeter: number;
  positions: number[];
  normals: number[];
  uvs: number[];
  indices: number[];
  solidRanges: SolidRange[];
}

const EAST: Point3 = [1, 0, 0];
const UP: Point3 = [0, 0, 1];
const MIN_HORIZONTAL_LENGTH = 0.001;

function getHorizontalAxis(normal: Point3): Point3 {
  const length = Math.sqrt(normal[0] * normal[0] + normal[1] * normal[1]);
  return length < MIN_HORIZONTAL_LENGTH ? EAST : [-normal[1] / length, normal[0] / length, 0];
}

function appendFace(buffers: VertexBuffers, face: Face, isTerrain: boolean): void {
  const { positions, normals, uvs, indices, tilesPerMeter } = buffers;
  const faceNormal = getFaceNormal(face);
  // Smooth terrain facets share the plan projection, so the texture has no seams on a mound.
  const projection = isTerrain && face.normals ? UP : faceNormal;
  const axis = face.textureAxis ?? getHorizontalAxis(projection);
  const uX = axis[0] * tilesPerMeter;
  const uY = axis[1] * tilesPerMeter;
  const uZ = axis[2] * tilesPerMeter;
  // v = projection × u, which runs up the face.
  const vX = projection[1] * uZ - projection[2] * uY;
  const vY = projection[2] * uX - projection[0] * uZ;
  const vZ = projection[0] * uY - projection[1] * uX;

  const firstVertex = positions.length / 3;
  const vertices = face.holes ? face.vertices.concat(...face.holes) : face.vertices;
  for (let index = 0; index < vertices.length; index++) {
    const vertex = vertices[index];
    const x = vertex[0];
    const y = vertex[1];
    const z = vertex[2];
    const normal = face.normals?.[index] ?? faceNormal;
    positions.push(x, z, -y);
    normals.push(normal[0], normal[2], -normal[1]);
    uvs.push(x * uX + y * uY + z * uZ, x * vX + y * vY + z * vZ);
  }
  const triangles = triangulateFace(face);
  for (let index = 0; index < triangles.length; index += 3) {
    indices.push(
      firstVertex + triangles[index],
      firstVertex + triangles[index + 1],
      firstVertex + triangles[index + 2],
    );
  }
}

function createVertexBuffers(materialId: string): VertexBuffers {
  const tilesPerMeter = 1 / (getAppearance(materialId).texture?.tileSize ?? 1);
  return { tilesPerMeter, positions: [], normals: [], uvs: [], indices: [], solidRanges: [] };
}

function createGeometry({ positions, normals, uvs, indices }: VertexBuffers): BufferGeometry {
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(new Float32Array(positions), 3))
    .setAttribute('normal', new BufferAttribute(new Float32Array(normals), 3))
    .setAttribute('uv', new BufferAttribute(new Float32Array(uvs), 2))
    .setIndex(new BufferAttribute(new Uint32Array(indices), 1));
}

/** Merges the faces of solids into one geometry for each material. One UV unit is one texture tile. */
export class SolidMeshBuilder {
  private readonly buffersByMaterialId = new Map<string, VertexBuffers>();

  addSolid(solid: Solid): void {
    const isTerrain = solid.layer === 'terrain';
    for (const face of solid.faces) {
      let buffers = this.buffersByMaterialId.get(face.materialId);
      if (!buffers) {
        buffers = createVertexBuffers(face.materialId);
        this.buffersByMaterialId.set(face.materialId, buffers);
      }
      const { positions, solidRanges } = buffers;
      let range = solidRanges[solidRanges.length - 1];
      if (range?.solid !== solid) {
        range = { solid, start: positions.length / 3, end: 0 };
        solidRanges.push(range);
      }
      appendFace(buffers, face, isTerrain);
      range.end = positions.length / 3;
    }
  }

  createMeshes(): SolidMesh[] {
    return [...this.buffersByMaterialId].map(([materialId, buffers]) => ({
      materialId,
      geometry: setGeometryBounds(createGeometry(buffers)),
      solidRanges: buffers.solidRanges,
    }));
  }
}

export function buildSolidMeshes(solids: readonly Solid[]): SolidMesh[] {
  const builder = new SolidMeshBuilder();
  for (const solid of solids) builder.addSolid(solid);
  return builder.createMeshes();
}
