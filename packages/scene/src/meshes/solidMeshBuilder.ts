import { getFaceNormal, triangulateFace, type Face, type Point3, type Solid } from '@atrio/engine';
import { BufferAttribute, BufferGeometry } from 'three';

import { getTilesPerMeter } from './textureScale';

/** The vertices from `start` (inclusive) to `end` (exclusive) belong to `solid`. */
export interface SolidRange {
  solid: Solid;
  start: number;
  end: number;
  /** The same range in the index buffer. */
  indexStart: number;
  indexEnd: number;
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

function appendPolygon(buffers: VertexBuffers, face: Face, isTerrain: boolean): void {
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
    const u = face.textureDistances ? face.textureDistances[index] * tilesPerMeter : x * uX + y * uY + z * uZ;
    uvs.push(u, x * vX + y * vY + z * vZ);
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

/** Appends a quad whose edges `b`–`c` and `d`–`a` are vertical. */
function appendUprightQuad(buffers: VertexBuffers, a: Point3, b: Point3, c: Point3, d: Point3): void {
  const { positions, tilesPerMeter: scale } = buffers;
  const startX = a[0];
  const startY = a[1];
  const endX = b[0];
  const endY = b[1];
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  if (length === 0) return;
  const signedLength = c[2] + d[2] > a[2] + b[2] ? length : -length;
  const axisX = deltaX / signedLength;
  const axisY = deltaY / signedLength;
  const startU = (startX * axisX + startY * axisY) * scale;
  const endU = startU + signedLength * scale;
  const first = positions.length / 3;
  positions.push(startX, a[2], -startY, endX, b[2], -endY, endX, c[2], -endY, startX, d[2], -startY);
  buffers.normals.push(axisY, 0, axisX, axisY, 0, axisX, axisY, 0, axisX, axisY, 0, axisX);
  buffers.uvs.push(startU, a[2] * scale, endU, b[2] * scale, endU, c[2] * scale, startU, d[2] * scale);
  buffers.indices.push(first, first + 1, first + 2, first, first + 2, first + 3);
}

/** Appends a level quad and returns true, unless the diagonal `a`–`c` lies outside it. */
function appendLevelQuad(buffers: VertexBuffers, a: Point3, b: Point3, c: Point3, d: Point3): boolean {
  const { positions, tilesPerMeter: uScale } = buffers;
  const { 0: ax, 1: ay, 2: z } = a;
  const { 0: bx, 1: by } = b;
  const { 0: cx, 1: cy } = c;
  const { 0: dx, 1: dy } = d;
  const diagonalX = cx - ax;
  const diagonalY = cy - ay;
  const isUpward = (bx - ax) * diagonalY > (by - ay) * diagonalX;
  const isSecondTriangleUpward = diagonalX * (dy - ay) > diagonalY * (dx - ax);
  if (isUpward !== isSecondTriangleUpward) return false;
  const normalY = isUpward ? 1 : -1;
  const vScale = normalY * uScale;
  const first = positions.length / 3;
  positions.push(ax, z, -ay, bx, z, -by, cx, z, -cy, dx, z, -dy);
  buffers.normals.push(0, normalY, 0, 0, normalY, 0, 0, normalY, 0, 0, normalY, 0);
  buffers.uvs.push(ax * uScale, ay * vScale, bx * uScale, by * vScale);
  buffers.uvs.push(cx * uScale, cy * vScale, dx * uScale, dy * vScale);
  buffers.indices.push(first, first + 1, first + 2, first, first + 2, first + 3);
  return true;
}

function isVerticalEdge(start: Point3, end: Point3): boolean {
  return start[0] === end[0] && start[1] === end[1];
}

/** Most faces of a building are upright or level quads, which need neither a general normal nor triangulation. */
function appendFace(buffers: VertexBuffers, face: Face, isTerrain: boolean): void {
  if (face.vertices.length === 4 && !face.holes?.length && !face.normals && !face.textureAxis) {
    const { 0: a, 1: b, 2: c, 3: d } = face.vertices;
    const z = a[2];
    if (z === c[2] && z === b[2] && z === d[2] && appendLevelQuad(buffers, a, b, c, d)) return;
    if (isVerticalEdge(c, d) && isVerticalEdge(a, b)) return appendUprightQuad(buffers, b, c, d, a);
    if (isVerticalEdge(b, c) && isVerticalEdge(d, a)) return appendUprightQuad(buffers, a, b, c, d);
  }
  appendPolygon(buffers, face, isTerrain);
}

function createVertexBuffers(materialId: string): VertexBuffers {
  const tilesPerMeter = getTilesPerMeter(materialId);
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

  /** Adds `faces`, which belong to `solid`. */
  addSolid(solid: Solid, faces: Face[] = solid.faces): void {
    const isTerrain = solid.layer === 'terrain';
    for (let index = 0; index < faces.length;) {
      const { materialId } = faces[index];
      const buffers = this.getBuffers(materialId);
      const start = buffers.positions.length / 3;
      const indexStart = buffers.indices.length;
      while (index < faces.length && faces[index].materialId === materialId)
        appendFace(buffers, faces[index++], isTerrain);
      const end = buffers.positions.length / 3;
      buffers.solidRanges.push({ solid, start, end, indexStart, indexEnd: buffers.indices.length });
    }
  }

  createMeshes(): SolidMesh[] {
    return [...this.buffersByMaterialId].map(([materialId, buffers]) => ({
      materialId,
      geometry: createGeometry(buffers),
      solidRanges: buffers.solidRanges,
    }));
  }

  private getBuffers(materialId: string): VertexBuffers {
    let buffers = this.buffersByMaterialId.get(materialId);
    if (!buffers) {
      buffers = createVertexBuffers(materialId);
      this.buffersByMaterialId.set(materialId, buffers);
    }
    return buffers;
  }
}

export function buildSolidMeshes(solids: readonly Solid[]): SolidMesh[] {
  const builder = new SolidMeshBuilder();
  for (const solid of solids) builder.addSolid(solid);
  return builder.createMeshes();
}
