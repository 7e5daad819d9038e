import {
  BufferAttribute,
  type BufferGeometry,
  Color,
  DoubleSide,
  Group,
  InstancedBufferGeometry,
  Matrix4,
  Mesh,
  NotEqualStencilFunc,
  ReplaceStencilOp,
  ShaderMaterial,
  Uniform,
} from 'three';

import type { MeshPart } from '../meshes/meshPart';
import { buildSolidMeshes } from '../meshes/solidMeshBuilder';
import { findPlacements } from '../objects/placementLookup';
import { decodePositions } from '../objects/primitiveGeometry';

const OUTLINE_COLOR = new Color('#2563EB').convertLinearToSRGB();
/** The silhouette is shifted in this many directions, whose union is the outline. */
const DIRECTION_COUNT = 8;
/** Higher than any count that a section's caps leave in the stencil buffer. */
const STENCIL_MARK = 128;
/** Each pass skips the pixels of earlier ones. `width` is a fraction of the view's longer side. */
const PASSES = [
  { color: OUTLINE_COLOR, width: 0, opacity: 0 },
  { color: new Color('#FFFFFF'), width: 0.0014, opacity: 1 },
  { color: OUTLINE_COLOR, width: 0.0042, opacity: 1 },
];
const FIRST_RENDER_ORDER = 100;

const VERTEX_SHADER = /* glsl */ `
uniform float width;

void main() {
  float angle = radians(360.0) * float(gl_InstanceID) / ${DIRECTION_COUNT}.0;
  vec2 focalLengths = vec2(projectionMatrix[0][0], projectionMatrix[1][1]);
  vec2 shift = vec2(cos(angle), sin(angle)) * focalLengths / min(focalLengths.x, focalLengths.y);
  gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  gl_Position.xy += 2.0 * width * shift * gl_Position.w;
}
`;

const FRAGMENT_SHADER = /* glsl */ `
uniform vec3 color;
uniform float opacity;

void main() {
  gl_FragColor = vec4(color, opacity);
}
`;

function createPassMaterial({ color, width, opacity }: (typeof PASSES)[number]): ShaderMaterial {
  return new ShaderMaterial({
    uniforms: { color: new Uniform(color), width: new Uniform(width), opacity: new Uniform(opacity) },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    side: DoubleSide,
    transparent: true,
    depthTest: false,
    depthWrite: false,
    stencilWrite: true,
    stencilRef: STENCIL_MARK,
    stencilFunc: NotEqualStencilFunc,
    stencilZPass: ReplaceStencilOp,
  });
}

function createSilhouette(
  positions: BufferGeometry['attributes'][string],
  index: BufferAttribute | null,
): BufferGeometry {
  const geometry = new InstancedBufferGeometry().setAttribute('position', positions).setIndex(index);
  geometry.instanceCount = DIRECTION_COUNT;
  return geometry;
}

/** Draws a line around the silhouette of one element, also where something covers it. The element keeps its colors. */
export class SelectionOutline {
  readonly root = new Group();
  private readonly materials = PASSES.map(createPassMaterial);
  private geometries: BufferGeometry[] = [];
  private parts: MeshPart[] = [];
  private elementId: string | null = null;

  constructor() {
    this.root.matrixAutoUpdate = false;
  }

  setElement(parts: MeshPart[], elementId: string | null): void {
    if (parts === this.parts && elementId === this.elementId) return;
    this.parts = parts;
    this.elementId = elementId;
    this.root.clear();
    for (const geometry of this.geometries) geometry.dispose();
    this.geometries = elementId === null ? [] : this.createSilhouettes(parts, elementId);
    for (const geometry of this.geometries) {
      this.materials.forEach((material, passIndex) => {
        const properties = { renderOrder: FIRST_RENDER_ORDER + passIndex, frustumCulled: false };
        this.root.add(Object.assign(new Mesh(geometry, material), properties));
      });
    }
  }

  /** Moves the outline of an object. */
  setPose(pose: Matrix4): void {
    this.root.matrix.copy(pose);
    this.root.matrixWorldNeedsUpdate = true;
  }

  dispose(): void {
    for (const resource of [...this.geometries, ...this.materials]) resource.dispose();
  }

  private createSilhouettes(parts: MeshPart[], elementId: string): BufferGeometry[] {
    const placements = findPlacements(parts, elementId).map(
      ({ geometry, index }) => geometry.placements[index],
    );
    this.setPose(placements[0]?.pose ?? new Matrix4());
    if (placements.length > 0) {
      return placements.map(({ primitive, scale }) =>
        createSilhouette(
          new BufferAttribute(decodePositions(primitive, new Matrix4().scale(scale)), 3),
          new BufferAttribute(new Uint32Array(primitive.indices), 1),
        ),
      );
    }
    const ranges = parts.flatMap((part) =>
      part.solidRanges.filter(({ solid }) => solid.elementId === elementId),
    );
    return buildSolidMeshes([...new Set(ranges.map(({ solid }) => solid))]).map(({ geometry }) =>
      createSilhouette(geometry.attributes.position, geometry.index),
    );
  }
}
