import {
  type Bounds,
  getBounds,
  getObjectOutline,
  interpolatePoint,
  type Point3,
  type Project,
  roundToStep,
  type Segment,
  toPlanPoint,
} from '@atrio/engine';
import RBush from 'rbush';
import { type Matrix4, Vector3 } from 'three';

import type { ModelPrimitive } from '../assets/model';
import { orientModel } from '../assets/orientModel';
import { toEnginePoint } from '../coordinates';
import type { ArchitectureModels } from '../objects/architectureModels';
import { getModelPose, getModelScale } from '../objects/objectPlacement';
import { decodePositions } from '../objects/primitiveGeometry';

/** Cross-sections are cached at multiples of this elevation, in meters. */
const SECTION_STEP = 0.1;

type SectionEdge = Bounds & { segment: Segment };

/** An indexed triangle mesh in three's axes. */
interface TriangleMesh {
  positions: Float32Array;
  indices: ArrayLike<number>;
}

/** Returns the plan segments in which the horizontal plane at `elevation` cuts the triangles of a mesh. */
function cutMesh({ positions, indices }: TriangleMesh, elevation: number): Segment[] {
  const isAbove = (cornerIndex: number): boolean => positions[3 * indices[cornerIndex] + 1] > elevation;
  const getCorner = (cornerIndex: number): Point3 =>
    toEnginePoint(new Vector3().fromArray(positions, 3 * indices[cornerIndex]));
  const segments: Segment[] = [];
  for (let index = 0; index < indices.length; index += 3) {
    const isFirstAbove = isAbove(index);
    if (isFirstAbove === isAbove(index + 1) && isFirstAbove === isAbove(index + 2)) continue;
    const corners = [index, index + 1, index + 2].map(getCorner);
    const [start, end] = corners.flatMap((corner, cornerIndex) => {
      const next = corners[(cornerIndex + 1) % 3];
      if (corner[2] > elevation === next[2] > elevation) return [];
      const ratio = (elevation - corner[2]) / (next[2] - corner[2]);
      return [interpolatePoint(toPlanPoint(corner), toPlanPoint(next), ratio)];
    });
    segments.push([start, end]);
  }
  return segments;
}

/** The surface of one architecture piece. It is transformed and cut only once the walker is beside it. */
class ArchitectureCollider {
  private readonly sectionsByElevation = new Map<number, RBush<SectionEdge>>();
  private meshes: TriangleMesh[] | undefined;

  constructor(
    private readonly primitives: ModelPrimitive[],
    private readonly matrix: Matrix4,
  ) {}

  /** Returns the edges of the cross-section at `elevation` that intersect `bounds`. */
  searchSection(bounds: Bounds, elevation: number): Segment[] {
    const sectionElevation = roundToStep(elevation, SECTION_STEP);
    const section = this.sectionsByElevation.get(sectionElevation) ?? this.createSection(sectionElevation);
    this.sectionsByElevation.set(sectionElevation, section);
    return section.search(bounds).map(({ segment }) => segment);
  }

  private createSection(elevation: number): RBush<SectionEdge> {
    this.meshes ??= this.primitives.map((primitive) => ({
      positions: decodePositions(primitive, this.matrix),
      indices: primitive.indices,
    }));
    const segments = this.meshes.flatMap((mesh) => cutMesh(mesh, elevation));
    return new RBush<SectionEdge>().load(segments.map((segment) => ({ ...getBounds(segment), segment })));
  }
}

export type BoundedCollider = Bounds & { collider: ArchitectureCollider };

/** Returns a collider for each object of `project` that has one of `models`. */
export function createArchitectureColliders(project: Project, models: ArchitectureModels): BoundedCollider[] {
  return project.objects.flatMap((object) => {
    const primitives = models.get(object.catalogId);
    if (!primitives) return [];
    const matrix = getModelPose(project, object).scale(getModelScale(object));
    return {
      ...getBounds(getObjectOutline(object)),
      collider: new ArchitectureCollider(orientModel(primitives, object), matrix),
    };
  });
}
