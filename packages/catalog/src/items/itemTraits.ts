/** A drafting symbol for a point of the electrical, data or water installation. */
export type ServiceSymbol =
  | 'socket'
  | 'doubleSocket'
  | 'weatherproofSocket'
  | 'cookerOutlet'
  | 'switch'
  | 'doubleSwitch'
  | 'twoWaySwitch'
  | 'dimmer'
  | 'data'
  | 'television'
  | 'coldWater'
  | 'hotAndColdWater'
  | 'drain';

export type GroundFit =
  /** Follows the ground at every point, as a path does. */
  | 'draped'
  /** Rotates as one body, as a car does. */
  | 'tilted'
  /** Stays level, and its feet extend down to the ground. */
  | 'footed'
  /** Like `footed`, with one step for each original width that it is stretched to. */
  | 'stepped'
  /** Stays level at the highest ground, on added posts. */
  | 'raised'
  /** Like `raised`, on an added concrete base. */
  | 'plinth'
  /** Stays upright, and ends just under the surface, so that a chimney does not reach into the attic. */
  | 'trimmed';

/** How the app treats an item. Code reads these, and never compares an item's id, kind or section with a literal. */
export interface ItemTraits {
  role:
    | 'general'
    /** Stays when a living or dining room is furnished again, whose recipes would not replace it. */
    | 'openPlanFixture'
    /** Marks the dining area of a living room that is furnished again. */
    | 'diningTable'
    /** Does not block a door that it fits through. Templates omit it from their budgets. */
    | 'vehicle'
    /** Stands for anything that the catalog lacks, so the user names it. */
    | 'plainBox'
    /** Thumbnails frame it with the building. */
    | 'playingField'
    /** The plan editor frames it with the building. */
    | 'stadiumStand';
  /** The part that the review treats as solid: `none` for an item that people walk on, under or through. */
  obstacle: 'body' | 'shaft' | 'stem' | 'trunk' | 'none';
  /** May be recessed into a wall, as every wall-mounted item may. */
  isBuiltIn: boolean;
  /** Stops the walk camera where the model reaches eye height. */
  blocksWalker: boolean;
  planStyle:
    | 'topView'
    /** A border replaces the detail lines, which would obscure the furniture and the label on the item. */
    | 'bordered'
    /** Dashed and unfilled at any `z`, because a filled symbol would hide what is under the item. */
    | 'overhead'
    /** Exported plans cut it, to show the supports that people walk between. */
    | 'cut';
  /** Replaces the top view in plans, at a size that stays legible. Furnishing and emptying a room leave the item. */
  serviceSymbol?: ServiceSymbol;
  /** The fill of the plan symbol. `PlacedObject.materialId` replaces every fill but `foliage`. */
  planFill: 'background' | 'foliage' | 'water' | 'decking' | 'paving' | 'carpet';
  /** The surface that the user can replace, which selects the featured materials. One photo fills a `photo`. */
  primarySurface: 'furniture' | 'textile' | 'building' | 'planter' | 'pot' | 'edging' | 'photo' | 'none';
  /** The shape of the ambient shadow under an outdoor item. */
  groundShadow: 'footprint' | 'disc';
  /** How the item adapts to uneven ground. Without it, the item stands upright on the ground at its center. */
  groundFit?: GroundFit;
}
