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
  | 'camera';

export type SkipReason =
  | 'invalidValues'
  | 'hidden'
  | 'zeroLength'
  | 'noWall'
  | 'overlappingOpening'
  | 'notEnclosed'
  | 'noFloorAbove'
  | 'noCatalogMatch'
  | 'unsupported';

export type AdjustmentReason =
  | 'levelMerged'
  | 'arcSegmented'
  | 'slopeLeveled'
  | 'wallResized'
  | 'openingFitted'
  | 'openingRepeated'
  | 'roomsMerged'
  | 'roomReshaped'
  | 'terracePaved'
  | 'stairRebuilt'
  | 'roofRebuilt'
  | 'tiltRemoved'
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

export type SkippedItem = ReportedItem<SkipReason>;
export type AdjustedItem = ReportedItem<AdjustmentReason>;

/** Each step of an import appends the items that it omits or changes. */
export interface ImportReport {
  skippedItems: SkippedItem[];
  adjustedItems: AdjustedItem[];
}
