import { BUILDING_SYSTEM_DEFAULTS, EXPOSED_FINISH_ID, type WallProperties } from '@atrio/engine';

/** `materialId` and `thickness` default to those of the building system, and `height` to that of the floor. */
export interface WallStyle extends Partial<
  Pick<WallProperties, 'buildingSystem' | 'materialId' | 'thickness' | 'height'>
> {
  /** Finish of the outer side. Defaults to the exposed material. */
  outerFinishId?: string | null;
  /** Finish of the inner side, or `'exposed'`. Defaults to the finish of each room. */
  innerFinishId?: string | null;
}

/** Returns the properties of a wall whose outer side is on its right, as in a counter-clockwise outline. */
export function getWallProperties(style: WallStyle): Partial<WallProperties> {
  const { outerFinishId = EXPOSED_FINISH_ID, innerFinishId = null, ...properties } = style;
  return {
    ...BUILDING_SYSTEM_DEFAULTS[style.buildingSystem ?? 'conventional'],
    ...properties,
    leftFinishId: innerFinishId,
    rightFinishId: outerFinishId,
  };
}
