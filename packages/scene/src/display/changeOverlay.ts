import {
  type ChangeMark,
  getChangeMarks,
  getDistance,
  getRegionEdges,
  offsetShapes,
  type Point,
  type Project,
  type Region,
} from '@atrio/engine';
import {
  BufferGeometry,
  Color,
  DoubleSide,
  Float32BufferAttribute,
  Mesh,
  ShaderMaterial,
  ShapeUtils,
  Uniform,
  Vector2,
} from 'three';

import type { DisplayOptions } from './displayOptions';

const REMOVED_COLOR = new Color('#DC2626').convertLinearToSRGB();
const ADDED_COLOR = new Color('#2563EB').convertLinearToSRGB();
/** A mark stands this far off the surfaces that it covers, in meters. */
const CLEARANCE = 0.012;
/** The `frame` of a vertex that is far from every edge. */
const BORDERLESS_FRAME = [1, 1, 2, 2];
const QUAD_CORNERS = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 0],
  [1, 1],
  [0, 1],
];
const STRENGTHS: Record<ChangeMark['subject'], number> = {
  wall: 1,
  element: 0.4,
  flooring: 0.45,
  wallFinish: 1,
};

// `frame` holds a vertex's position in its rectangular face, and the size of that face, in meters.
const VERTEX_SHADER = /* glsl */ `
attribute vec4 frame;
attribute vec2 style;
varying vec4 vFrame;
varying vec2 vStyle;
varying float vDiagonal;

void main() {
  vFrame = frame;
  vStyle = style;
  vDiagonal = position.x + position.y + position.z;
  gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
}
`;

const FRAGMENT_SHADER = /* glsl */ `
uniform vec3 removedColor;
uniform vec3 addedColor;
varying vec4 vFrame;
varying vec2 vStyle;
varying float vDiagonal;

const float BORDER_WIDTH = 0.03;
const float PATTERN_PERIOD = 0.24;

float getStripe(float distance, float ratio) {
  float phase = distance / PATTERN_PERIOD;
  float blur = fwidth(phase) + 0.001;
  return 1.0 - smoothstep(ratio - blur, ratio + blur, abs(2.0 * fract(phase) - 1.0));
}

void main() {
  vec2 margins = min(vFrame.xy, vFrame.zw - vFrame.xy);
  float border = step(min(margins.x, margins.y), BORDER_WIDTH * (0.5 + 0.5 * vStyle.y));
  float dash = getStripe(margins.x < margins.y ? vFrame.y : vFrame.x, 0.6);
  float removedOpacity = max(0.2 * vStyle.y, border * dash);
  float addedOpacity = max((0.12 + 0.55 * getStripe(vDiagonal, 0.2)) * vStyle.y, border);
  gl_FragColor = mix(vec4(removedColor, removedOpacity), vec4(addedColor, addedOpacity), vStyle.x);
}
`;

function triangulateRegion({ polygon, holes }: Region): Point[] {
  const toVectors = (ring: Point[]): Vector2[] => ring.map((point) => new Vector2(...point));
  const points = [polygon, ...holes].flat();
  return ShapeUtils.triangulateShape(toVectors(polygon), holes.map(toVectors)).flatMap((triangle) =>
    triangle.map((index) => points[index]),
  );
}

function createMarkGeometry(marks: ChangeMark[]): BufferGeometry {
  const positions: number[] = [];
  const frames: number[] = [];
  const styles: number[] = [];
  for (const { isNew, subject, regions, elevations } of marks) {
    const height = elevations.end + CLEARANCE - elevations.start;
    const addVertex = ([x, y]: Point, heightRatio: number, frame: number[]): void => {
      positions.push(x, elevations.start + heightRatio * height, -y);
      frames.push(...frame);
      styles.push(Number(isNew), STRENGTHS[subject]);
    };
    for (const region of offsetShapes(regions, CLEARANCE)) {
      triangulateRegion(region).forEach((point) => addVertex(point, 1, BORDERLESS_FRAME));
      for (const edge of getRegionEdges(region)) {
        const length = getDistance(...edge);
        QUAD_CORNERS.forEach(([u, v]) => addVertex(edge[u], v, [u * length, v * height, length, height]));
      }
    }
  }
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('frame', new Float32BufferAttribute(frames, 4))
    .setAttribute('style', new Float32BufferAttribute(styles, 2));
}

/** Draws what a renovation removes as red volumes with dashed edges, and hatches what it adds in blue. */
export class ChangeOverlay {
  readonly mesh = new Mesh(
    new BufferGeometry(),
    new ShaderMaterial({
      uniforms: { removedColor: new Uniform(REMOVED_COLOR), addedColor: new Uniform(ADDED_COLOR) },
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
      side: DoubleSide,
      forceSinglePass: true,
      transparent: true,
      depthWrite: false,
    }),
  );
  private project: Project | null = null;
  private floorId: string | null = null;

  setSubject(project: Project, { showsChanges, floorId }: DisplayOptions): void {
    this.mesh.visible = showsChanges;
    if (!showsChanges || (project === this.project && floorId === this.floorId)) return;
    this.project = project;
    this.floorId = floorId;
    this.mesh.geometry.dispose();
    this.mesh.geometry = createMarkGeometry(
      getChangeMarks(project).filter((mark) => floorId === null || mark.floorId === floorId),
    );
  }
}
