import type { Bounds, DisplayFormat, Floor, Opening, Project, Room, Solid, Task } from '@atrio/engine';

import type { DimensionPrimitive, Primitive } from '../primitives/primitive';

/** The texts of the views, in the user's language. */
export interface ViewLabels {
  getFloorName(floor: Floor): string;
  getRoomName(room: Room): string;
  getPlanTitle(floorName: string): string;
  /** `direction` is the plan direction that the facade faces, in degrees from +x. */
  getElevationTitle(direction: number): string;
  getSectionTitle(letter: string): string;
  getPlotCaption(values: Record<'area' | 'builtArea' | 'coverage', string>): string;
  sitePlan: string;
  wallTop: string;
  roofTop: string;
  highestPoint: string;
  tagPrefixes: Record<Opening['kind'], string>;
}

export interface DrawingInput {
  project: Project;
  /** Solids that the engine does not produce: ceilings and architecture pieces. */
  sceneSolids: Solid[];
  /** Architecture pieces belong to the building and are drawn regardless. */
  includesFurniture: boolean;
  includesElevations: boolean;
  displayFormat: DisplayFormat;
  labels: ViewLabels;
}

/** One annotated drawing in meters. `textSize` is the font size in meters, which the drawing's scale determines. */
export interface View {
  title: string;
  /** Returns bounds that hold the drawing and its dimensions, without drawing them. */
  getBounds(textSize: number): Bounds;
  draw(textSize: number): Task<Primitive[]>;
  /** Separate from `draw`, because a DXF file defines every dimension before its first entity. */
  drawDimensions(textSize: number): DimensionPrimitive[];
}

/** Views that share a scale. */
export interface ViewGroup {
  kind: 'plan' | 'projection';
  views: View[];
}
