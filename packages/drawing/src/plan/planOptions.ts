import { type Bounds, type DisplayFormat, isDeepEqual, type Room } from '@atrio/engine';

/** Height in meters above the floor at which a plan cuts the building, off the round heights of vertices. */
export const PLAN_CUT_HEIGHT = 1.3037;

/** `walls` measures center lines, the lengths that the editor changes. */
type DimensionMode = 'none' | 'walls';

export interface SymbolOptions {
  displayFormat: DisplayFormat;
  /** Font size of labels, in meters. Marks with a constant size on screen or paper are multiples of it. */
  textSize: number;
}

export interface PlanOptions extends SymbolOptions {
  dimensionMode: DimensionMode;
  /** Draws the roofs from above, in place of their dashed eaves and the labels beneath them. */
  showsRoofPlan?: boolean;
  /** Marks what a renovation removes and adds. */
  showsChanges?: boolean;
  /** Adds the notes and kept dimensions. With `legible`, those whose texts would collide are reduced. */
  annotationMode?: 'complete' | 'legible';
  /** Areas that the caller paints over, which labels keep clear of. */
  reservedBounds?: Bounds[];
  /** Areas that labels avoid where they can. */
  avoidedBounds?: Bounds[];
  /** Returns the displayed name of `room`, which is a localized default if `room.name` is empty. */
  getRoomName: (room: Room) => string;
  /** Returns the text under the name of `room`. Defaults to its area. */
  getRoomDetail?: (room: Room) => string;
}

let latestOptions: SymbolOptions | undefined;

/** Returns the same object until the zoom or the format changes. As a cache key, it releases the results of other zooms. */
export function internSymbolOptions({ displayFormat, textSize }: SymbolOptions): SymbolOptions {
  const options = { displayFormat, textSize };
  if (!latestOptions || !isDeepEqual(latestOptions, options)) latestOptions = options;
  return latestOptions;
}
