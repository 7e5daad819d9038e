import { Box3, DirectionalLight, Matrix4, Vector3 } from 'three';

import { getBoxCorners } from '../meshes/geometryBounds';
import type { DirectLight } from './applyEnvironment';

const SHADOW_MAP_SIZE = 2048;
/** In texels of the shadow map. */
const SHADOW_BLUR_RADIUS = 1.5;
const NORMAL_BIAS = 2;
const DEPTH_BIAS = 0.5;
const FRUSTUM_MARGIN = 0.5;
/** A shadow ends after this many times the height of the scene. */
const MAX_SHADOW_LENGTH_RATIO = 20;
/** How far the terrain may lie below the scene's bounds and still receive shadows, in meters. */
const TERRAIN_DEPTH = 10;

export function createSunLight(): DirectionalLight {
  const light = new DirectionalLight();
  light.castShadow = true;
  light.shadow.mapSize.setScalar(SHADOW_MAP_SIZE);
  light.shadow.radius = SHADOW_BLUR_RADIUS;
  // The scene requests an update when the light or a caster changes.
  light.shadow.autoUpdate = false;
  return light;
}

/** Points `light` along `direction` and fits its shadow map tightly around `casterBounds`. */
export function aimSunLight(
  light: DirectionalLight,
  { direction, color }: DirectLight,
  casterBounds: Box3,
): void {
  const center = casterBounds.getCenter(new Vector3());
  light.color.copy(color);
  light.target.position.copy(center);
  light.position.copy(center).add(direction);

  const toLightSpace = new Matrix4()
    .lookAt(light.position, center, light.up)
    .setPosition(light.position)
    .invert();
  const { min, max } = new Box3()
    .setFromPoints(getBoxCorners(casterBounds).map((corner) => corner.applyMatrix4(toLightSpace)))
    .expandByScalar(FRUSTUM_MARGIN);
  const height = casterBounds.max.y - casterBounds.min.y + TERRAIN_DEPTH;
  const shadowLength = height / Math.max(direction.y, 1 / MAX_SHADOW_LENGTH_RATIO);

  const { shadow } = light;
  const frustum = {
    left: min.x,
    right: max.x,
    bottom: min.y,
    top: max.y,
    near: -max.z,
    far: shadowLength - min.z,
  };
  Object.assign(shadow.camera, frustum).updateProjectionMatrix();
  const texelSize = Math.max(max.x - min.x, max.y - min.y) / SHADOW_MAP_SIZE;
  shadow.normalBias = NORMAL_BIAS * texelSize;
  shadow.bias = (-DEPTH_BIAS * texelSize) / (frustum.far - frustum.near);
}
