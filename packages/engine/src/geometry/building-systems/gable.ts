import type { Interval } from '../../foundation/math/interval';
import { interpolateValue } from '../../foundation/math/scalar';
import type { Segment } from '../../foundation/math/segment';
import type { Face } from '../solids/solid';
import type { WallPiece } from '../wall-pieces/wallPieces';

/** The part of a wall between its top and one roof plane, in the wall's plane. */
export interface Gable {
  /** Reaches from the wall's base to the highest point of `rake`. */
  piece: WallPiece;
  /** The underside of the roof, from the smaller distance to the greater one. */
  rake: Segment;
}

/** How a building system continues into a gable. */
export interface GableStyle {
  /** Thickness of the flat core between the timbers, as a fraction of the wall's thickness. */
  coreThicknessRatio: number;
  buildTimbers: (gable: Gable) => Face[][];
}

/** Returns the distances of `piece` at which the roof is higher than `height`. */
export function getDistancesBelowRake({ piece, rake: [start, end] }: Gable, height: number): Interval {
  if (height >= Math.max(start[1], end[1])) return { start: piece.start, end: piece.start };
  const crossing = interpolateValue(start[0], end[0], (height - start[1]) / (end[1] - start[1]));
  return { start: start[1] < height ? crossing : piece.start, end: end[1] < height ? crossing : piece.end };
}
