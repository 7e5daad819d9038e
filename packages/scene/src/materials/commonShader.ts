import { NOISE_SIZE } from './noiseTexture';

/**
 * GLSL that the sky and the surfaces share. Tone mapping is done here because three skips its own for
 * render targets, and video frames must match the screen.
 */
export const COMMON_SHADER = /* glsl */ `
uniform sampler2D noiseMap;
uniform float time;
uniform vec3 sunDirection;
uniform vec3 zenithColor;
uniform vec3 horizonColor;
uniform vec3 haloColor;
uniform vec3 fogColor;
uniform vec2 fogRange;
uniform vec3 skyLight;
uniform float snowRatio;
uniform vec3 grassHue;
uniform float grassHueRatio;
uniform vec3 foliageHues[2];
uniform float foliageHueRatio;
uniform float blossomHueRatio;

const float NOISE_SIZE = ${NOISE_SIZE}.0;

// Four channels of value noise with one cell for each unit of position.
vec4 sampleNoise(vec2 position) {
  return texture2D(noiseMap, position / NOISE_SIZE);
}

// As sampleNoise, without the creases of bilinear interpolation.
vec4 sampleSmoothNoise(vec2 position) {
  vec2 ratio = smoothstep(0.0, 1.0, fract(position));
  return textureLod(noiseMap, (floor(position) + ratio + 0.5) / NOISE_SIZE, 0.0);
}

vec3 getSkyColor(vec3 direction) {
  float horizonWeight = exp(-4.5 * max(direction.y, 0.0));
  float sunProximity = max(dot(direction, sunDirection) * 0.5 + 0.5, 0.0);
  vec3 halo = haloColor * pow(sunProximity, 6.0) * (0.2 + 0.8 * horizonWeight);
  return mix(zenithColor, horizonColor, horizonWeight) + halo;
}

vec3 replaceHue(vec3 color, vec3 hue, float ratio) {
  return mix(color, hue * luminance(color), ratio);
}

vec3 applyFog(vec3 color, float viewDistance) {
  return mix(fogColor, color, exp(-max(viewDistance - fogRange.x, 0.0) / fogRange.y));
}

// Linear up to the shoulder, so materials keep their catalog colors; highlights compress towards white.
vec3 applyToneMapping(vec3 color) {
  const float SHOULDER = 0.68;
  const float HEADROOM = 1.0 - SHOULDER;
  float peak = max(color.r, max(color.g, color.b));
  if (peak <= SHOULDER) return color;
  float compressedPeak = 1.0 - HEADROOM * HEADROOM / (peak + HEADROOM - SHOULDER);
  float whiteRatio = 1.0 - 1.0 / (0.2 * (peak - compressedPeak) + 1.0);
  return mix(color * compressedPeak / peak, vec3(compressedPeak), whiteRatio);
}
`;
