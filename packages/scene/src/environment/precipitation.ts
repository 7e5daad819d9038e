import { createRandom } from '@atrio/engine';
import type { Mesh, Uniform } from 'three';

import type { SceneUniforms } from '../materials/sceneUniforms';
import { BILLBOARD_VALUE_COUNT, createBillboards } from './billboards';

const PARTICLE_COUNT = 6_000;

const VERTEX_SHADER = /* glsl */ `
uniform float time;
uniform float snowRatio;
uniform sampler2D siteMap;
uniform vec4 siteTransform;
uniform vec2 siteRange;
// Four random values.
attribute vec4 billboard;
varying vec2 vCorner;
varying float vOpacity;

const float VOLUME_SIZE = 22.0;
const vec3 RAIN_VELOCITY = vec3(0.9, -9.0, 0.4);
const vec3 SNOW_VELOCITY = vec3(0.25, -1.1, 0.1);
const vec2 RAIN_SIZE = vec2(0.016, 0.55);
const vec2 SNOW_SIZE = vec2(0.075);

void main() {
  float variation = 0.7 + 0.6 * billboard.w;
  vec3 velocity = mix(RAIN_VELOCITY, SNOW_VELOCITY, snowRatio) * variation;
  vec3 center = billboard.xyz * VOLUME_SIZE + velocity * time;
  center.xz += snowRatio * 0.3 * sin(time * variation + billboard.zx * 40.0);

  // Particles wrap around inside a cube in front of the camera.
  vec3 forward = -vec3(viewMatrix[0].z, viewMatrix[1].z, viewMatrix[2].z);
  vec3 volumeOrigin = cameraPosition + (0.42 * forward - 0.5) * VOLUME_SIZE;
  center = volumeOrigin + mod(center - volumeOrigin, VOLUME_SIZE);

  float cover = textureLod(siteMap, (center.xz * vec2(1.0, -1.0) - siteTransform.xy) * siteTransform.zw, 0.0).r;
  bool isSheltered = cover > 0.0 && center.y < mix(siteRange.x, siteRange.y, cover) + RAIN_SIZE.y;

  vec4 viewCenter = viewMatrix * vec4(center, 1.0);
  vec3 lengthAxis = mix(mat3(viewMatrix) * normalize(velocity), vec3(0.0, 1.0, 0.0), snowRatio);
  vec2 size = isSheltered ? vec2(0.0) : mix(RAIN_SIZE, SNOW_SIZE, snowRatio) * variation;
  viewCenter.xyz += vec3(position.x * size.x, 0.0, 0.0) + lengthAxis * position.y * size.y;

  vCorner = 2.0 * position.xy;
  vOpacity = mix(0.5, 0.95, snowRatio) * smoothstep(0.6, 2.5, -viewCenter.z);
  gl_Position = projectionMatrix * viewCenter;
}
`;

const FRAGMENT_SHADER = /* glsl */ `
uniform vec3 skyLight;
varying vec2 vCorner;
varying float vOpacity;

void main() {
  gl_FragColor = vec4(0.12 + skyLight, vOpacity * (1.0 - smoothstep(0.4, 1.0, length(vCorner))));
  #include <colorspace_fragment>
}
`;

/** Returns rain or snow, animated in the vertex shader. Particles under a roof or ceiling are not drawn. */
export function createPrecipitation(
  uniforms: SceneUniforms,
  lightMapUniforms: Record<string, Uniform>,
): Mesh {
  const random = createRandom('precipitation');
  const values = new Float32Array(PARTICLE_COUNT * BILLBOARD_VALUE_COUNT).map(() => random());
  return createBillboards(values, {
    uniforms: { ...uniforms, ...lightMapUniforms },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
  });
}
