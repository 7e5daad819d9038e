import { Color, MathUtils, Matrix3, Vector3 } from 'three';
import type { Finish } from './finishes';
import type { Model, ModelPart, Vec3 } from './model';
import { withTransform, type Transform } from './transforms';

const DEFAULT_CREASE_ANGLE = 40;
const MIN_TRIANGLE_AREA = 1e-10;

export interface PartOptions extends Transform {
  material: Finish;
  /** Edges sharper than this angle in degrees are shaded as creases: 0 is faceted, 180 is smooth. */
  creaseAngle?: number;
}

interface MeshOptions extends PartOptions {
  vertices: readonly Vec3[];
  /** Convex polygons as indices into `vertices`, counter-clockwise from outside. */
  faces: readonly number[][];
  /** One normal for each vertex, replacing the computed normals. */
  normals?: readonly Vec3[];
  /** One color multiplier for each vertex. */
  brightness?: readonly number[];
}

interface Triangle {
  corners: number[];
  /** Normal of the source polygon, with a length proportional to its area. */
  weightedNormal: Vector3;
}

function triangulateFaces(points: Vector3[], faces: readonly number[][]): Triangle[] {
  return faces.flatMap((face) => {
    const weightedNormal = new Vector3();
    const triangles: Triangle[] = [];
    for (let index = 2; index < face.length; index++) {
      const corners = [face[0], face[index - 1], face[index]];
      const [first, second, third] = corners.map((corner) => points[corner]);
      const cross = second.clone().sub(first).cross(third.clone().sub(first));
      if (cross.length() / 2 < MIN_TRIANGLE_AREA) continue;
      weightedNormal.add(cross);
      triangles.push({ corners, weightedNormal });
    }
    return weightedNormal.length() / 2 < MIN_TRIANGLE_AREA ? [] : triangles;
  });
}

function averageNormals(faceNormal: Vector3, adjacentNormals: Set<Vector3>, creaseAngle: number): Vector3 {
  const sum = new Vector3();
  for (const normal of adjacentNormals) {
    if (normal === faceNormal || MathUtils.radToDeg(normal.angleTo(faceNormal)) < creaseAngle)
      sum.add(normal);
  }
  return (sum.length() < MIN_TRIANGLE_AREA ? faceNormal.clone() : sum).normalize();
}

function createPart(model: Model, options: MeshOptions): ModelPart {
  const { material: finish, normals, brightness, creaseAngle = DEFAULT_CREASE_ANGLE } = options;
  const points = options.vertices.map((vertex) => new Vector3(...vertex).applyMatrix4(model.transform));
  const isMirrored = model.transform.determinant() < 0;
  const faces = isMirrored ? options.faces.map((face) => [...face].reverse()) : options.faces;
  const triangles = triangulateFaces(points, faces);
  const adjacentNormals = points.map(() => new Set<Vector3>());
  for (const { corners, weightedNormal } of triangles) {
    for (const corner of corners) adjacentNormals[corner].add(weightedNormal);
  }

  const getRandomFactor = (variation = 0): number =>
    variation ? 1 + model.random(-variation, variation) : 1;
  const partColor = new Color(finish.color).multiplyScalar(getRandomFactor(finish.partVariation));
  const factors = points.map(
    (_, index) => (brightness?.[index] ?? 1) * getRandomFactor(finish.vertexVariation),
  );
  const normalMatrix = new Matrix3().getNormalMatrix(model.transform);
  const part: ModelPart = { finish, positions: [], normals: [], colors: [], indices: [] };
  const indexByKey = new Map<string, number>();
  for (const { corners, weightedNormal } of triangles) {
    for (const corner of corners) {
      const normal = normals
        ? new Vector3(...normals[corner]).applyNormalMatrix(normalMatrix)
        : averageNormals(weightedNormal, adjacentNormals[corner], creaseAngle);
      const key = [corner, ...normal.toArray().map((component) => Math.round(component * 100))].join();
      const index = indexByKey.get(key) ?? indexByKey.size;
      if (index === indexByKey.size) {
        indexByKey.set(key, index);
        part.positions.push(...points[corner].toArray());
        part.normals.push(...normal.toArray());
        part.colors.push(...partColor.toArray().map((channel) => Math.min(1, channel * factors[corner])));
      }
      part.indices.push(index);
    }
  }
  return part;
}

/** Adds one part. Every primitive ends here. Degenerate triangles are dropped. */
export function addMesh(model: Model, options: MeshOptions): void {
  withTransform(model, options, () => {
    const part = createPart(model, options);
    if (part.indices.length > 0) model.parts.push(part);
  });
}
