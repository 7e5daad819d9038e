import type { WebGLProgramParametersWithUniforms } from 'three';

import { COMMON_SHADER } from './commonShader';
import { insertBefore } from './shaderExtension';

/** Preprocessor flags for the costly parts of the surface shader. Each combination is another program. */
export type SurfaceFeature =
  'SURFACE_TERRAIN' | 'SURFACE_GRASS' | 'SURFACE_FOLIAGE' | 'SURFACE_GLASS' | 'SURFACE_WATER';

const VARYINGS = /* glsl */ `
varying vec3 vScenePosition;
`;

const VERTEX_OUTPUT = /* glsl */ `
vScenePosition = (modelMatrix * vec4(transformed, 1.0)).xyz;
`;

const FRAGMENT_DECLARATIONS = /* glsl */ `
${VARYINGS}
${COMMON_SHADER}
uniform vec3 groundLight;
uniform vec3 indoorDaylight;
uniform float indoorSunRatio;
uniform vec3 lampLight;
uniform float wetRatio;
uniform float glossiness;
uniform float metalness;
uniform bool isRoof;
uniform bool isObject;
uniform bool isDeciduous;
uniform bool isEmissive;

// The channels are described in lighting/siteMap.ts and lighting/floorLightMap.ts.
uniform sampler2D siteMap;
uniform vec4 siteTransform;
uniform vec2 siteRange;
uniform sampler2D floorMap;
uniform vec4 floorTransform;
uniform vec2 floorRange;
uniform sampler2D lowerFloorMap;
uniform vec4 lowerFloorTransform;
uniform vec2 lowerFloorRange;

vec4 samplePlanMap(sampler2D planMap, vec4 transform, vec3 position) {
  return textureLod(planMap, (vec2(position.x, -position.z) - transform.xy) * transform.zw, 0.0);
}
`;

/** Reads the baked maps in front of the surface, so that each side of a wall gets its own room's light. */
const PLAN_MAP_SAMPLING = /* glsl */ `
vec3 faceNormal = normalize((vec4(nonPerturbedNormal, 0.0) * viewMatrix).xyz);
float elevation = vScenePosition.y;
float sampleOffset = isObject ? 0.03 : 0.4;
vec3 frontPosition = vScenePosition + faceNormal * sampleOffset;
vec4 site = samplePlanMap(siteMap, siteTransform, vScenePosition);
float coverDistance = mix(siteRange.x, siteRange.y, site.r) - elevation;
// The maps are too coarse to tell a steep roof from the space under it.
bool isRoofTop = isRoof && faceNormal.y > 0.1;
if (isRoofTop) coverDistance = 0.0;
float shelterRatio = smoothstep(0.35, 0.9, coverDistance) * step(0.002, site.r);

vec4 room = vec4(0.0);
vec2 roomRange = floorRange;
#ifndef SURFACE_TERRAIN
  // The underside of a slab is the ceiling of the floor below.
  if (elevation < floorRange.x - 0.05) {
    room = samplePlanMap(lowerFloorMap, lowerFloorTransform, frontPosition);
    roomRange = lowerFloorRange;
  } else {
    room = samplePlanMap(floorMap, floorTransform, frontPosition);
  }
#endif
float indoorRatio = smoothstep(0.08, 0.3, room.g) * step(elevation + 0.1 * faceNormal.y, roomRange.y + 0.05);
if (isRoofTop) indoorRatio = 0.0;
`;

const ALBEDO = /* glsl */ `
vec2 noisePosition = vScenePosition.xz + elevation * vec2(0.83, 0.61);
vec4 coarseNoise = sampleNoise(mat2(0.8, 0.6, -0.6, 0.8) * noisePosition * 0.21);
vec4 fineNoise = sampleNoise(noisePosition * 1.13);

#if defined(SURFACE_GRASS)
  #ifdef USE_MAP
    vec3 rotatedTexel = texture2D(map, mat2(0.55, 0.41, -0.41, 0.55) * vMapUv).rgb;
    diffuseColor.rgb = mix(diffuseColor.rgb, rotatedTexel, smoothstep(0.35, 0.65, fineNoise.b));
  #endif
  vec4 fieldNoise = sampleNoise(mat2(0.47, 0.88, -0.88, 0.47) * noisePosition * 0.035);
  diffuseColor.rgb *= 0.76 + 0.2 * coarseNoise.r + 0.1 * fineNoise.r + 0.2 * fieldNoise.r;
  diffuseColor.r *= 0.82 + 0.2 * coarseNoise.g + 0.22 * fieldNoise.g;
  diffuseColor.rgb = replaceHue(diffuseColor.rgb, grassHue, grassHueRatio * (0.7 + 0.5 * coarseNoise.b));
#elif defined(USE_MAP)
  diffuseColor.rgb *= 0.88 + 0.15 * coarseNoise.r + 0.09 * fineNoise.r;
#endif

#ifdef SURFACE_TERRAIN
  // Shallow slopes are shaded as steeper ones, or a high sun would flatten them.
  normal = normalize(normal + 1.3 * (viewMatrix * vec4(faceNormal.x, 0.0, faceNormal.z, 0.0)).xyz);
  diffuseColor.rgb *= 1.0 - 0.16 * smoothstep(0.0, 0.5, length(faceNormal.xz));
#endif

#ifdef SURFACE_FOLIAGE
  if (isDeciduous) {
    float hueBlend = smoothstep(0.3, 0.7, 0.7 * coarseNoise.g + 0.3 * fineNoise.g);
    float seasonHueRatio = diffuseColor.r > diffuseColor.g ? blossomHueRatio : foliageHueRatio;
    diffuseColor.rgb = replaceHue(diffuseColor.rgb, mix(foliageHues[0], foliageHues[1], hueBlend), seasonHueRatio);
  }
#endif

float surfaceGloss = glossiness;
#if defined(SURFACE_WATER)
  vec4 wave = sampleSmoothNoise(vScenePosition.xz * 2.9 + time * 0.35);
  vec4 ripple = sampleSmoothNoise(mat2(0.8, 0.6, -0.6, 0.8) * vScenePosition.xz * 4.7 - time * 0.3);
  vec2 slope = (wave.rg + ripple.rg - 1.0) * 0.2;
  normal = normalize(normal + (viewMatrix * vec4(slope.x, 0.0, slope.y, 0.0)).xyz);
  float caustic = pow(1.0 - abs(wave.b - ripple.b), 9.0);
  diffuseColor.rgb = diffuseColor.rgb * (0.55 + 0.3 * fineNoise.a) + caustic * wave.a * vec3(0.16, 0.3, 0.3);
#elif defined(SURFACE_GLASS)
  // Clear glass darkens what is behind it; only nearly opaque glass scatters light.
  diffuseColor.rgb *= smoothstep(0.1, 0.8, diffuseColor.a);
#else
  float exposureRatio = (1.0 - shelterRatio) * (1.0 - indoorRatio);
  float upwardRatio = smoothstep(0.25, 0.5, faceNormal.y + 0.2 * (fineNoise.a - 0.5));
  float wetness = wetRatio * exposureRatio * upwardRatio;
  diffuseColor.rgb *= 1.0 - 0.25 * wetness;
  #if !defined(SURFACE_GRASS) && !defined(SURFACE_FOLIAGE)
    surfaceGloss = max(surfaceGloss, wetness * (0.45 + 0.5 * fineNoise.g));
  #endif
  float snowCover = snowRatio * exposureRatio * upwardRatio;
  vec3 snowColor = vec3(0.88, 0.9, 0.93) * (0.88 + 0.08 * coarseNoise.a + 0.05 * fineNoise.g);
  // An overcast sky casts little shade, so slopes that face away from the sun are tinted instead.
  snowColor *= mix(vec3(1.0), vec3(0.56, 0.63, 0.77), smoothstep(0.0, 0.4, -dot(faceNormal.xz, sunDirection.xz)));
  #ifdef SURFACE_TERRAIN
    snowColor *= vec3(0.84, 0.87, 0.91);
  #endif
  diffuseColor.rgb = mix(diffuseColor.rgb, snowColor, 0.96 * snowCover);
  normal = normalize(mix(normal, nonPerturbedNormal, 0.7 * snowCover));
  surfaceGloss *= 1.0 - snowCover;
#endif
vec3 sceneNormal = normalize((vec4(normal, 0.0) * viewMatrix).xyz);
`;

const INDIRECT_LIGHT = /* glsl */ `
// Walls that face different ways stay distinguishable in the shade.
float orientationFactor = 1.0 + 0.09 * dot(sceneNormal.xz, vec2(0.35, 0.94));
float sideRatio = 1.0 - abs(faceNormal.y);

vec3 outdoorLight = mix(groundLight, skyLight, 0.5 + 0.5 * sceneNormal.y);
outdoorLight *= 1.0 - 0.25 * shelterRatio * max(faceNormal.y, 0.0);
#ifdef SURFACE_TERRAIN
  outdoorLight *= 1.0 - 0.6 * site.g;
  reflectedLight.directDiffuse *= 1.0 - 0.3 * site.g;
#endif
#ifdef SURFACE_FOLIAGE
  // Leaves transmit light.
  outdoorLight += 0.25 * skyLight;
#endif
float lampElevation = mix(siteRange.x, siteRange.y, site.a);
outdoorLight += lampLight * site.b * site.b * (1.0 - smoothstep(0.0, 1.5, elevation - lampElevation));

float floorDistance = elevation - roomRange.x;
bool isOpenToBelow = !isObject && room.b > 0.99;
float edgeDistance = min(isOpenToBelow ? 1.0 : floorDistance, roomRange.y - elevation);
float occlusion = 1.0 - 0.24 * sideRatio * (1.0 - smoothstep(-0.15, 0.55, edgeDistance));
if (isObject) {
  occlusion *= 0.84 + dot(sceneNormal, vec3(-0.1, 0.3, 0.05));
  occlusion *= mix(0.75, 1.0, smoothstep(0.0, 0.6, floorDistance + 0.6 * max(faceNormal.y, 0.0)));
} else {
  occlusion *= mix(0.68, 1.0, smoothstep(-0.2, 0.75, room.b));
  occlusion *= 1.0 - 0.62 * room.a * (1.0 - smoothstep(0.0, 0.5, floorDistance));
  // Darkens a sloped soffit, which would otherwise match the ceiling and the wall behind it.
  occlusion *= 1.0 - 0.6 * max(-faceNormal.y, 0.0) * length(faceNormal.xz);
}
float lampFalloff = 1.0 - 0.3 * sideRatio * (1.0 - smoothstep(0.0, 1.8, floorDistance));
vec3 indoorLight = (indoorDaylight * room.g + lampLight * 1.35 * room.r * lampFalloff) * occlusion;

reflectedLight.directDiffuse *= mix(1.0, indoorSunRatio, indoorRatio);
irradiance = PI * orientationFactor * mix(outdoorLight, indoorLight, indoorRatio);
`;

const OUTPUT = /* glsl */ `
vec3 viewRay = vScenePosition - cameraPosition;
float viewDistance = length(viewRay);
viewRay /= viewDistance;

vec3 reflectedRay = reflect(viewRay, sceneNormal);
vec3 outdoorReflection = mix(0.6 * groundLight, getSkyColor(reflectedRay), smoothstep(-0.45, 0.05, reflectedRay.y));
vec3 reflection = mix(outdoorReflection, indoorLight * (0.7 + 0.3 * reflectedRay.y), indoorRatio);
float grazingRatio = pow(1.0 - min(abs(dot(viewRay, sceneNormal)), 1.0), 4.0);
#if defined(SURFACE_GLASS)
  float reflectance = surfaceGloss * mix(0.22 * (1.0 - indoorRatio), 0.9, grazingRatio);
  // Clear glass has a lower opacity when it is seen from a room.
  diffuseColor.a *= mix(1.0, diffuseColor.a, indoorRatio);
#else
  float reflectance = surfaceGloss * mix(0.05, 0.7, grazingRatio);
#endif
outgoingLight = mix(outgoingLight, reflection * diffuseColor.rgb * 1.3, metalness);
float coverage = mix(diffuseColor.a, 1.0, reflectance);
outgoingLight = mix(outgoingLight, reflection, reflectance / coverage);
diffuseColor.a = coverage;

#ifdef SURFACE_GLASS
  vec3 behindPosition = vScenePosition - faceNormal * 0.6;
  float lampBehind = isObject ? 0.0 : samplePlanMap(floorMap, floorTransform, behindPosition).r;
  outgoingLight += (1.0 - indoorRatio) * lampBehind * lampLight * lampLight * (1.7 + 4.0 * diffuseColor.rgb) * vec3(1.0, 0.8, 0.5);
#endif
#ifdef SURFACE_WATER
  outgoingLight += 0.4 * lampLight.r * lampLight.r * diffuseColor.rgb;
#endif
if (isEmissive) outgoingLight += 2.5 * sqrt(lampLight) * diffuseColor.rgb;

outgoingLight = applyToneMapping(applyFog(outgoingLight, viewDistance));
`;

/**
 * Extends three's Phong shader, which keeps the sun and its shadow, with texture variation, seasons,
 * weather, baked indirect light, sky reflections and fog.
 */
export function extendPhongShader(shader: WebGLProgramParametersWithUniforms): void {
  shader.vertexShader = insertBefore(shader.vertexShader, 'clipping_planes_pars_vertex', VARYINGS);
  shader.vertexShader = insertBefore(shader.vertexShader, 'fog_vertex', VERTEX_OUTPUT);

  let source = insertBefore(shader.fragmentShader, 'clipping_planes_pars_fragment', FRAGMENT_DECLARATIONS);
  source = insertBefore(source, 'lights_phong_fragment', PLAN_MAP_SAMPLING + ALBEDO);
  source = insertBefore(source, 'lights_fragment_end', INDIRECT_LIGHT);
  shader.fragmentShader = insertBefore(source, 'opaque_fragment', OUTPUT);
}
