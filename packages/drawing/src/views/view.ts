import type { Bounds, DisplayFormat, Floor, Opening, Point, Project, Room, Solid, Task } from '@atrio/engine';

import type { InstallationSymbol } from '../plan/symbols/serviceSymbols';
import type { DimensionPrimitive, Primitive } from '../primitives/primitive';

const PLAN_KINDS = [
  'existingPlan',
  'demolitionPlan',
  'floorPlan',
  'furniturePlan',
  'electricalPlan',
] as const;
/** In the order of a set. A kind for which the project has no content gives no sheet. */
export const SHEET_KINDS = [
  ...PLAN_KINDS,
  'sitePlan',
  'elevations',
  'sections',
  'wallElevations',
  'schedules',
  'budget',
] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

/** A runs along the building's x axis, and B along its y axis. */
export const SECTION_LETTERS = ['A', 'B'] as const;

/** The texts of the views, in the user's language. */
export interface ViewLabels {
  getFloorName(floor: Floor): string;
  getRoomName(room: Room): string;
  getPlanTitle(kind: (typeof PLAN_KINDS)[number] | 'proposedPlan', floorName: string): string;
  /** `direction` is the plan direction that the facade faces, in degrees from +x. */
  getElevationTitle(direction: number): string;
  getSectionTitle(letter: string): string;
  getPlotCaption(values: Record<'area' | 'builtArea' | 'coverage', string>): string;
  getWallElevationsTitle(roomName: string, floorName: string): string;
  /** `direction` leads from the room to the wall, in degrees from +x. */
  getWallTitle(direction: number): string;
  getWainscotNote(material: string, height: string): string;
  getSplashbackNote(material: string, height: string): string;
  getStairLines(values: { riserCount: number; riser: string; going: string }): string[];
  installationSymbols: Record<InstallationSymbol, string>;
  legend: Record<
    | 'keptWall'
    | 'removedWall'
    | 'newWall'
    | 'removedElement'
    | 'newElement'
    | 'newFlooring'
    | 'newWallFinish'
    | 'mountingHeight',
    string
  >;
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
  /** The models of `getWallFixtures`. */
  fixtureSolids: Solid[];
  sheetKinds: readonly SheetKind[];
  /** A plan position that a section passes through. Without one it is placed automatically. */
  sectionPoints?: Partial<Record<(typeof SECTION_LETTERS)[number], Point>>;
  displayFormat: DisplayFormat;
  labels: ViewLabels;
}

/** One annotated drawing in meters. `textSize` is the font size in meters, which the drawing's scale determines. */
export interface View {
  kind: SheetKind;
  title: string;
  /** Returns bounds that hold the drawing and its dimensions, without drawing them. */
  getBounds(textSize: number): Bounds;
  draw(textSize: number): Task<Primitive[]>;
  /** Separate from `draw`, because a DXF file defines every dimension before its first entity. */
  drawDimensions(textSize: number): Task<DimensionPrimitive[]>;
}

/** Views that share a scale. */
export interface ViewGroup {
  kind: 'plan' | 'projection';
  views: View[];
  /** The numbers of views that a sheet may hold. */
  viewCounts: number[];
  /** Names the sheets. Without it, the titles of their views do. */
  title?: string;
}
