import { type DataTexture, Uniform, type Vector2, type Vector4 } from 'three';

/** Baked values over the plan, which the shaders look up by position. */
export interface PlanMap {
  texture: DataTexture;
  /** `(minX, minY, 1 / width, 1 / depth)` in meters. */
  transform: Vector4;
  /** The lowest and highest elevation that the map applies to. */
  range: Vector2;
}

/** Returns the uniforms `<name>Map`, `<name>Transform` and `<name>Range`. */
export function getPlanMapUniforms(name: string, map: PlanMap): Record<string, Uniform> {
  return {
    [`${name}Map`]: new Uniform(map.texture),
    [`${name}Transform`]: new Uniform(map.transform),
    [`${name}Range`]: new Uniform(map.range),
  };
}
