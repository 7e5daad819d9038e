import type { Material, Mesh } from 'three';

import { type ObjectGeometry, PLACEMENT_MAP_WIDTH, TEXELS_PER_PLACEMENT } from '../objects/objectGeometry';
import { addShaderExtension, insertBefore } from './shaderExtension';

const DECLARATIONS = /* glsl */ `
uniform usampler2D placementMap;
uniform float tilesPerMeter;
attribute float placementIndex;

vec4 readPlacementTexel(int offset) {
  int index = int(placementIndex) * ${TEXELS_PER_PLACEMENT} + offset;
  ivec2 texel = ivec2(index % ${PLACEMENT_MAP_WIDTH}, index / ${PLACEMENT_MAP_WIDTH});
  return uintBitsToFloat(texelFetch(placementMap, texel, 0));
}

// Returns the first three unsigned bytes of two signed 16-bit words.
vec3 unpackBytes(vec2 words) {
  return mod(vec3(words.x, floor(words.x / 256.0), words.y), 256.0);
}

vec2 getBoxUv(vec3 point, vec3 direction) {
  vec3 weights = abs(direction);
  if (weights.y > max(weights.x, weights.z)) return vec2(point.x, -point.z);
  return weights.x > weights.z ? point.zy : point.xy;
}
`;

const TRANSFORMATION = /* glsl */ `
vec4 originAndCosine = readPlacementTexel(0);
vec4 scaleAndSine = readPlacementTexel(1);
float cosine = originAndCosine.w;
float sine = scaleAndSine.w;
mat3 rotation = mat3(cosine, 0.0, -sine, 0.0, 1.0, 0.0, sine, 0.0, cosine);
vec3 scaledPosition = position * scaleAndSine.xyz;
vec3 scaledNormal = normalize((mod(unpackBytes(normal.xy) + 128.0, 256.0) - 128.0) / scaleAndSine.xyz);

// The chunks of three that follow read these values in place of the attributes.
#define position (rotation * scaledPosition + originAndCosine.xyz)
#define normal (rotation * scaledNormal)
#define uv (getBoxUv(scaledPosition, scaledNormal) * tilesPerMeter)
#if defined(USE_COLOR)
  vec3 unpackedColor = unpackBytes(color.xy) / 255.0;
  #define color unpackedColor
#endif
`;

/** Makes `material` decode and place the vertices of the current geometry of `mesh`. No other mesh may use it. */
export function addPlacementShader(material: Material, mesh: Mesh<ObjectGeometry>): void {
  addShaderExtension(material, 'placement', (shader) => {
    const source = insertBefore(shader.vertexShader, 'uv_pars_vertex', DECLARATIONS);
    shader.vertexShader = insertBefore(source, 'uv_vertex', TRANSFORMATION);
    shader.uniforms.tilesPerMeter = { value: mesh.geometry.tilesPerMeter };
    shader.uniforms.placementMap = {
      get value() {
        return mesh.geometry.placementMap;
      },
    };
  });
}
