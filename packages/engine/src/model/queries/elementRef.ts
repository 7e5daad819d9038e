export type ElementKind =
  'wall' | 'opening' | 'room' | 'stair' | 'ramp' | 'elevator' | 'roof' | 'terrainFeature' | 'object';

/** Identifies a selectable entity of a project. */
export interface ElementRef {
  kind: ElementKind;
  id: string;
}
