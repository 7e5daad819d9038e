import { FIXTURE_APPEARANCES } from '@atrio/catalog';
import { Color, DoubleSide, FrontSide, MeshPhongMaterial, Uniform } from 'three';

import type { MeshPart, PartRole } from '../meshes/meshPart';
import type { SceneUniforms } from './sceneUniforms';
import { addShaderExtension, addSrgbOutput } from './shaderExtension';
import { extendPhongShader, type SurfaceFeature } from './surfaceShader';
import type { SurfaceStyle } from './surfaceStyle';

const OBJECT_ROLES: PartRole[] = ['indoorObjects', 'outdoorObjects', 'sunkenObjects'];
const MAX_SPECULAR = 0.08;
const MIN_SHININESS = 4;
const MAX_SHININESS = 300;

/** Phong is the base because a phone draws at its full pixel ratio and has no environment map. */
export function createSurfaceMaterial(
  part: MeshPart,
  style: SurfaceStyle,
  lightMapUniforms: Record<string, Uniform>,
  sceneUniforms: SceneUniforms,
): MeshPhongMaterial {
  const glossiness = (1 - style.roughness) ** 2;
  const features: SurfaceFeature[] =
    part.role === 'terrain' ? [...style.features, 'SURFACE_TERRAIN'] : style.features;
  const material = new MeshPhongMaterial({
    color: style.color,
    map: style.colorMap,
    normalMap: style.normalMap,
    vertexColors: part.surface.type === 'model',
    specular: new Color().setScalar(MAX_SPECULAR * glossiness),
    shininess: MIN_SHININESS + MAX_SHININESS * glossiness ** 2,
    opacity: style.opacity,
    transparent: style.opacity < 1,
    depthWrite: style.opacity === 1,
    side: features.includes('SURFACE_FOLIAGE') ? DoubleSide : FrontSide,
    // With back faces alone, sunlight leaks into rooms where a wall meets the floor.
    shadowSide: DoubleSide,
    clipShadows: true,
    // The edge of a wall cap under a slab or gable would show as a dotted line on the facade.
    polygonOffset: part.surface.id === FIXTURE_APPEARANCES.wallCap.id,
    polygonOffsetFactor: 1,
    polygonOffsetUnits: 2,
    dithering: !style.colorMap,
  });
  material.defines = Object.fromEntries(features.map((feature) => [feature, '']));
  addShaderExtension(material, 'surface', (shader) => {
    extendPhongShader(shader);
    Object.assign(shader.uniforms, sceneUniforms, lightMapUniforms, {
      glossiness: new Uniform(glossiness),
      metalness: new Uniform(style.metalness),
      isRoof: new Uniform(part.role === 'roof'),
      isObject: new Uniform(OBJECT_ROLES.includes(part.role)),
      isDeciduous: new Uniform(part.surface.id === 'deciduous'),
      isEmissive: new Uniform(part.surface.id === 'emissive'),
    });
  });
  return addSrgbOutput(material);
}
