import { toDegrees, toRadians } from '@atrio/engine';

/** A wider view keeps the horizontal angle of this aspect, because a wider angle would distort its sides. */
const MAX_UNCROPPED_ASPECT = 1.25;

/** Returns the fraction of a controller's image height that a view of `aspect` shows. */
export function getCropRatio(aspect: number): number {
  return Math.min(MAX_UNCROPPED_ASPECT / aspect, 1);
}

/** Returns the part of a controller's vertical `fieldOfView` that a view of `aspect` shows, in degrees. */
export function cropFieldOfView(fieldOfView: number, aspect: number): number {
  return 2 * toDegrees(Math.atan(Math.tan(toRadians(fieldOfView / 2)) * getCropRatio(aspect)));
}
