import {
  type Bounds,
  createRandom,
  getBoundsCenter,
  getUnitVector,
  interpolateValue,
  offsetPoint,
} from '@atrio/engine';
import type { Mesh } from 'three';

import { COMMON_SHADER } from '../materials/commonShader';
import type { SceneUniforms } from '../materials/sceneUniforms';
import { createBillboards } from './billboards';

const GROVE_COUNT = 150;
const TREES_PER_GROVE = 12;
const GROVE_RADIUS = 34;
/** Meters beyond the project's terrain. */
const GROVE_DISTANCE = { min: 270, max: 1100 };
const TREE_HEIGHT = { min: 6, max: 12 };

const VERTEX_SHADER = /* glsl */ `
// Plan x and y, height, and a random value.
attribute vec4 billboard;
varying vec2 vCorner;
varying float vVariation;
varying float vDistance;

void main() {
  vec3 base = vec3(billboard.x, 0.0, -billboard.y);
  vec3 right = normalize(cross(base - cameraPosition, vec3(0.0, 1.0, 0.0)));
  vec3 offset = right * position.x * (1.0 + 0.6 * billboard.w) + vec3(0.0, position.y + 0.5, 0.0);
  vCorner = 2.0 * position.xy;
  vVariation = billboard.w;
  vDistance = distance(base, cameraPosition);
  gl_Position = projectionMatrix * viewMatrix * vec4(base + offset * billboard.z, 1.0);
}
`;

const FRAGMENT_SHADER = /* glsl */ `
${COMMON_SHADER}
varying vec2 vCorner;
varying float vVariation;
varying float vDistance;

void main() {
  vec4 noise = sampleSmoothNoise(vCorner * 3.5 + vVariation * 50.0);
  float radius = length((vCorner + vec2(0.0, 0.3)) * vec2(1.0, 0.8)) + 0.28 * noise.r;
  vec3 color = mix(vec3(0.03, 0.085, 0.025), vec3(0.075, 0.15, 0.03), vVariation);
  color = replaceHue(color, grassHue, grassHueRatio);
  color = replaceHue(color, mix(foliageHues[0], foliageHues[1], vVariation), 0.7 * foliageHueRatio);
  color = mix(color, vec3(0.3), 0.5 * snowRatio);
  color *= skyLight * (1.3 + 0.8 * vCorner.y + 0.9 * noise.g);
  gl_FragColor = vec4(applyToneMapping(applyFog(color, 0.75 * vDistance)), 1.0 - smoothstep(0.92, 1.0, radius));
  #include <colorspace_fragment>
}
`;

/** Returns groves far outside `terrainBounds`, which give the lawn depth and scale. */
export function createDistantTrees(uniforms: SceneUniforms, terrainBounds: Bounds): Mesh {
  const random = createRandom('distant trees');
  const { minX, minY, maxX, maxY } = terrainBounds;
  const terrainRadius = Math.hypot(maxX - minX, maxY - minY) / 2;
  const values: number[] = [];
  // From the farthest grove to the nearest, which is the order that blending needs.
  for (let groveIndex = 0; groveIndex < GROVE_COUNT; groveIndex++) {
    const distance =
      terrainRadius + interpolateValue(GROVE_DISTANCE.max, GROVE_DISTANCE.min, groveIndex / GROVE_COUNT);
    const center = offsetPoint(getBoundsCenter(terrainBounds), getUnitVector(random(0, 360)), distance);
    for (let treeIndex = 0; treeIndex < TREES_PER_GROVE; treeIndex++) {
      const position = offsetPoint(center, getUnitVector(random(0, 360)), random(0, GROVE_RADIUS));
      values.push(position[0], position[1], random(TREE_HEIGHT.min, TREE_HEIGHT.max), random());
    }
  }
  const trees = createBillboards(new Float32Array(values), {
    uniforms: { ...uniforms },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
  });
  // Behind glass and every other transparent surface.
  trees.renderOrder = -1;
  return trees;
}
