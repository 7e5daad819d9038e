import { type ElementRef, type Point3, sumBy } from '@atrio/engine';
import {
  BufferAttribute,
  BufferGeometry,
  Color,
  DoubleSide,
  Group,
  InstancedBufferGeometry,
  type Matrix4,
  Mesh,
  NotEqualStencilFunc,
  ReplaceStencilOp,
  ShaderMaterial,
  Uniform,
  Vector3,
} from 'three';

import { toEnginePoint } from '../coordinates';
import { setGeometryBounds } from '../meshes/geometryBounds';
import { getElementShape, type ShapeSource } from './elementShape';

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
    forceSinglePass: true,
    transparent: true,
    depthTest: false,
    depthWrite: false,
    stencilWrite: true,
    stencilRef: STENCIL_MARK,
    stencilFunc: NotEqualStencilFunc,
    stencilZPass: ReplaceStencilOp,
  });
}

/** Joins the positions and triangles of `geometries`. The `mergeGeometries` of three is slow without a JIT. */
function createSilhouette(geometries: BufferGeometry[]): BufferGeometry {
  const positions = new Float32Array(sumBy(geometries, ({ attributes }) => attributes.position.array.length));
  const indices = new Uint32Array(sumBy(geometries, ({ index }) => index?.count ?? 0));
  let vertexCount = 0;
  let indexCount = 0;
  for (const { attributes, index } of geometries) {
    positions.set(attributes.position.array, 3 * vertexCount);
    const source = index?.array ?? [];
    for (let offset = 0; offset < source.length; offset++)
      indices[indexCount++] = vertexCount + source[offset];
    vertexCount += attributes.position.count;
  }
  const silhouette = new InstancedBufferGeometry().setAttribute(
    'position',
    new BufferAttribute(positions, 3),
  );
  silhouette.instanceCount = DIRECTION_COUNT;
  return setGeometryBounds(silhouette.setIndex(new BufferAttribute(indices, 1)));
}

/** Draws a line around the silhouette of one element, also where something covers it. The element keeps its colors. */
export class SelectionOutline {
  private readonly meshes = PASSES.map((pass, index) => {
    const properties = { renderOrder: FIRST_RENDER_ORDER + index, frustumCulled: false };
    return Object.assign(new Mesh(new BufferGeometry(), createPassMaterial(pass)), properties);
  });
  readonly root = Object.assign(new Group().add(...this.meshes), { visible: false, matrixAutoUpdate: false });
  private source: ShapeSource | null = null;
  private element: ElementRef | null = null;
  private center: Point3 | null = null;

  setElement(source: ShapeSource, element: ElementRef | null): void {
    if (source === this.source && element === this.element) return;
    this.source = source;
    this.element = element;
    const shape = element && getElementShape(source, element);
    this.root.visible = Boolean(shape?.geometries.length);
    if (!shape) return;

    const silhouette = createSilhouette(shape.geometries);
    this.meshes[0].geometry.dispose();
    for (const mesh of this.meshes) mesh.geometry = silhouette;
    this.setPose(shape.pose);
    this.center =
      silhouette.boundingBox &&
      toEnginePoint(silhouette.boundingBox.getCenter(new Vector3()).applyMatrix4(shape.pose));
  }

  /** Returns the center of the element at its stored pose, or null without an element. */
  getCenter(): Point3 | null {
    return this.root.visible ? this.center : null;
  }

  /** Moves the outline of an object. */
  setPose(pose: Matrix4): void {
    this.root.matrix.copy(pose);
    this.root.matrixWorldNeedsUpdate = true;
  }
}
