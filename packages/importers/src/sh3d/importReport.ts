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
  | 'unsupported'
  | 'unsupportedDetail';

export type AdjustmentReason =
  | 'levelMerged'
  | 'levelMissing'
  | 'slabResized'
  | 'arcSegmented'
  | 'slopeLeveled'
  | 'wallResized'
  | 'openingFitted'
  | 'openingRepeated'
  | 'styleSubstituted'
  | 'roomsMerged'
  | 'roomReshaped'
  | 'surfaceAdded'
  | 'terracePaved'
  | 'stairRebuilt'
  | 'roofRebuilt'
  | 'tiltRemoved'
  | 'mirroringRemoved'
  | 'objectResized'
  | 'groupSplit'
  | 'catalogSubstituted'
  | 'nameShortened'
  | 'finishesReplaced'
  | 'timeZoneEstimated';

export interface ReportedItem<Reason> {
  kind: ImportItemKind;
  /** The name in the file. Empty if the item has none. */
  name: string;
  reason: Reason;
}

type SkippedItem = ReportedItem<SkipReason>;
type AdjustedItem = ReportedItem<AdjustmentReason>;

/** Each step of an import appends the items that it omits or changes. */
export interface ImportReport {
  skippedItems: SkippedItem[];
  adjustedItems: AdjustedItem[];
}
