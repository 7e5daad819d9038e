import { getAppearance, type MaterialPhoto } from '@atrio/catalog';
import { Matrix3 } from 'three';

/** Returns the number of UV units in a meter of the appearance with `materialId`. */
export function getTilesPerMeter(materialId: string): number {
  return 1 / (getAppearance(materialId).texture?.tileSize ?? 1);
}

/** Maps UVs, which assume a square tile, to `photo`. It centers the photo on the origin, where a model has its middle. */
export function getPhotoUvMatrix({ width, height }: MaterialPhoto): Matrix3 {
  return new Matrix3().setUvTransform(0.5, 0, 1, width / height, 0, 0, 0);
}
