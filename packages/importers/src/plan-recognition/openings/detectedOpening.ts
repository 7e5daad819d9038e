import type { Strip } from '../math/strip';
import type { DoorSymbol } from './doorSymbols';

/** A rectangle in the line of a wall, with what is drawn there. */
export interface DetectedOpening extends Strip {
  symbol?: DoorSymbol;
  /** The number of lines that run through it from end to end. */
  lineCount: number;
}

/** A gap between walls that may be an opening. */
export interface OpeningCandidate extends DetectedOpening {
  /** See `countCorners`. */
  cornerCount: number;
  /** True if no long wall nearby is parallel or perpendicular to it. */
  isOblique: boolean;
}
