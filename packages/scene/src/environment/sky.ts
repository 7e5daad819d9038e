import { Mesh, PlaneGeometry, ShaderMaterial } from 'three';

import { COMMON_SHADER } from '../materials/commonShader';
import type { SceneUniforms } from '../materials/sceneUniforms';
import { addSrgbOutput } from '../materials/shaderExtension';

const VERTEX_SHADER = /* glsl */ `
varying vec3 vDirection;

void main() {
  // The quad fills the view on the far plane. Each corner is unprojected to its view ray.
  vec2 slope = (position.xy + projectionMatrix[2].xy) / vec2(projectionMatrix[0].x, projectionMatrix[1].y);
  vDirection = vec3(slope, -1.0) * mat3(viewMatrix);
  gl_Position = vec4(position.xy, 1.0, 1.0);
}
`;

const FRAGMENT_SHADER = /* glsl */ `
#include <common>
#include <dithering_pars_fragment>
${COMMON_SHADER}
uniform vec3 cloudColor;
uniform float overcastRatio;
uniform float starVisibility;
varying vec3 vDirection;

float getCloudDensity(vec2 position) {
  const mat2 NEXT_OCTAVE = mat2(1.7, 1.3, -1.3, 1.7);
  float density = 0.0;
  float weight = 0.52;
  for (int octave = 0; octave < 5; octave++) {
    density += weight * sampleSmoothNoise(position).r;
    position = NEXT_OCTAVE * position;
    weight *= 0.5;
  }
  return density;
}

vec3 addStars(vec3 color, vec3 direction) {
  vec2 position = direction.xz / (1.0 + direction.y) * 190.0;
  float magnitude = smoothstep(0.975, 1.0, rand(floor(position) / 400.0));
  float disc = 1.0 - smoothstep(0.05, 0.32, length(fract(position) - 0.5));
  return color + starVisibility * magnitude * disc * smoothstep(0.02, 0.2, direction.y);
}

vec3 addClouds(vec3 color, vec3 direction) {
  float density = getCloudDensity(direction.xz / (direction.y + 0.16) * 1.5 + 9.0);
  float threshold = mix(0.53, 0.05, overcastRatio);
  float opacity = smoothstep(threshold, threshold + 0.2, density) * smoothstep(0.01, 0.14, direction.y);
  float thickness = smoothstep(threshold + 0.12, 0.9, density);
  return mix(color, mix(cloudColor, 0.55 * cloudColor + 0.25 * zenithColor, thickness), 0.92 * opacity);
}

// Blends a silhouette with the given height above the horizon over the sky.
vec3 addRidge(vec3 color, vec3 ridgeColor, float height, vec3 direction) {
  return mix(ridgeColor, color, smoothstep(height - 0.0012, height + 0.0012, direction.y));
}

vec3 addLandscape(vec3 color, vec3 direction) {
  vec2 bearing = normalize(direction.xz + 1e-6);
  vec4 hills = 0.72 * sampleSmoothNoise(bearing * 4.0 + 20.0) + 0.22 * sampleSmoothNoise(bearing * 13.0)
    + 0.06 * sampleSmoothNoise(bearing * 45.0);
  vec3 farColor = mix(fogColor, mix(horizonColor, zenithColor, 0.3), 0.6);
  color = addRidge(color, mix(farColor, color, 0.7 * overcastRatio), 0.055 * hills.r, direction);
  color = addRidge(color, mix(fogColor, farColor, 0.45), 0.032 * hills.g, direction);
  return addRidge(color, fogColor, 0.002 + 0.013 * hills.b, direction);
}

void main() {
  vec3 direction = normalize(vDirection);
  vec3 color = getSkyColor(direction);
  if (direction.y > 0.0) {
    float sunProximity = max(dot(direction, sunDirection), 0.0);
    float sunDisc = 6.0 * smoothstep(0.9996, 0.9998, sunProximity) + 0.9 * pow(sunProximity, 350.0);
    color += sunDisc * (1.0 - overcastRatio) * (haloColor + vec3(0.5, 0.42, 0.3));
    color = addClouds(addStars(color, direction), direction);
  }
  if (direction.y < 0.06) color = addLandscape(color, direction);
  gl_FragColor = vec4(applyToneMapping(color), 1.0);
  #include <colorspace_fragment>
  #include <dithering_fragment>
}
`;

/** Returns the sky with its sun, clouds, stars and the hills on the horizon. */
export function createSky(uniforms: SceneUniforms): Mesh {
  const material = new ShaderMaterial({
    uniforms: { ...uniforms },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    depthWrite: false,
    dithering: true,
  });
  const sky = new Mesh(new PlaneGeometry(2, 2), addSrgbOutput(material));
  sky.frustumCulled = false;
  // Drawn after the other opaque meshes, so that the depth test skips its hidden fragments.
  sky.renderOrder = 1;
  return sky;
}
