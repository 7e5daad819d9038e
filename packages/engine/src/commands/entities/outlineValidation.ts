import type { Point } from '../../foundation/math/point';
import { getPolygonArea, isSelfIntersecting, removeCollinearPoints } from '../../foundation/math/polygon';
import { rejectCommand, type Rejection } from './editResult';

/** Area in m² below which an outline is an accidental stroke. */
const MIN_OUTLINE_AREA = 0.25;

/** Returns the rejection for an `outline` that is not a simple polygon of usable size, or null for a valid one. */
export function rejectInvalidOutline(outline: Point[], maxCornerCount: number): Rejection | null {
  if (outline.length > maxCornerCount) {
    return rejectCommand('countLimitExceeded', { field: 'outline', max: maxCornerCount });
  }
  if (isSelfIntersecting(removeCollinearPoints(outline))) return rejectCommand('selfIntersectingOutline');
  return getPolygonArea(outline) < MIN_OUTLINE_AREA ? rejectCommand('outlineTooSmall') : null;
}
