import { roundCoordinate } from '../../foundation/math/scalar';
import { getDotProduct } from '../../foundation/math/vector';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getOppositeSide, getWallDirection, getWallPoint, toWallCoordinates } from '../walls/wallAxis';
import { getOpeningCenter } from './openingQueries';

/** Returns `opening` on the parallel wall `target`, with the plan position, hinge and swing that it has on `source`. */
export function projectOpening(opening: Opening, source: Wall, target: Wall): Opening {
  const [center] = toWallCoordinates(target, getWallPoint(source, getOpeningCenter(opening)));
  const projected = {
    ...opening,
    wallId: target.id,
    offset: Math.max(roundCoordinate(center - opening.width / 2), 0),
  };
  if (getDotProduct(getWallDirection(source), getWallDirection(target)) > 0) return projected;
  return {
    ...projected,
    hingeSide: opening.hingeSide === 'start' ? 'end' : 'start',
    swingSide: getOppositeSide(opening.swingSide),
  };
}
