export type ImportItemKind =
  | 'level'
  | 'wall'
  | 'opening'
  | 'room'
  | 'stair'
  | 'roof'
  | 'furniture'
  | 'compass'
  | 'finishes'
  | 'dimensionLine'
  | 'label'
  | 'polyline'
  | 'backgroundImage'
  | 'camera'
  | 'baseboard'
  | 'price'
  | 'description';

type SkipReason =
  | 'invalidValues'
  | 'hidden'
  | 'zeroLength'
  | 'noWall'
  | 'overlappingOpening'
  | 'notEnclosed'
  | 'noFloorAbove'
  | 'noCatalogMatch'
  | 'tooManyAnnotations'
  | 'unsupported'
  | 'unsupportedDetail';

export type AdjustmentReason =
  | 'levelMerged'
  | 'levelMissing'
  | 'slabResized'
  | 'roofLevelMerged'
  | 'arcStraightened'
  | 'gapClosed'
  | 'doorwayAdded'
  | 'slopeLeveled'
  | 'wallResized'
  | 'openingFitted'
  | 'openingRepeated'
  | 'styleSubstituted'
  | 'roomsMerged'
  | 'roomReshaped'
  | 'surfaceAdded'
  | 'dividersAdded'
  | 'roomAdded'
  | 'voidAdded'
  | 'stairRebuilt'
  | 'roofRebuilt'
  | 'tiltRemoved'
  | 'objectResized'
  | 'groupSplit'
  | 'catalogSubstituted'
  | 'nameShortened'
  | 'textShortened'
  | 'texturesReplaced'
  | 'partColorsReplaced'
  | 'timeZoneEstimated';

export interface ReportedItem<Reason> {
  kind: ImportItemKind;
  /** The name in the file. Empty if the item has none. */
  name: string;
  reason: Reason;
  /** The catalog item that a piece of furniture became. */
  catalogId?: string;
  /** The area of a room, in m². */
  area?: number;
}

type SkippedItem = ReportedItem<SkipReason>;
type AdjustedItem = ReportedItem<AdjustmentReason>;

/** Each step of an import appends the items that it omits or changes. */
export interface ImportReport {
  skippedItems: SkippedItem[];
  adjustedItems: AdjustedItem[];
}
