import type { Interval } from '../../foundation/math/interval';
import type { Point, Region } from '../../foundation/math/point';
import type { FaceSpan } from '../../geometry/walls/faceSpans';
import type { WallSide } from '../../geometry/walls/wallAxis';
import type { WallGeometry } from '../../geometry/walls/wallGeometry';
import type { WallSpan } from '../../geometry/walls/wallSpans';
import type { ElementKind } from '../../model/queries/elementRef';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';

/** Positions that differ by less are the same, in meters. It absorbs the rounding of an edit and its inverse. */
export const POSITION_TOLERANCE = 0.005;

/** Where work happens. The ids are those of the design, also for something that only the existing home has. */
export interface WorkLocation {
  floorId: string;
  roomId?: string;
}

/** A part of a wall of the existing home that goes, or of a wall of the design that is new. */
export interface WallChange extends WorkLocation {
  action: 'remove' | 'add';
  geometry: WallGeometry;
  distances: Interval;
  /** They start above 0 where a wall is only lowered or raised. */
  heights: Interval;
  outline: Point[];
}

/** The part of an opening of the design that is cut, or of an existing one that is closed, in a wall that stays. */
export interface HoleChange extends WorkLocation {
  action: 'cut' | 'close';
  opening: Opening;
  size: [width: number, height: number];
  /** The parts of `size` that are open both before and after. */
  openSizes: [width: number, height: number][];
  outline: Point[];
}

export type ComparedKind = Exclude<ElementKind, 'wall' | 'room' | 'divider' | 'plot' | 'note' | 'dimension'>;

export interface ElementChange extends WorkLocation {
  /** An altered element stays, with another extent or other details. */
  action: 'add' | 'remove' | 'move' | 'alter' | 'replace';
  kind: ComparedKind;
  /** The id in the existing home. Absent for an added element. */
  existingId?: string;
  /** The id in the design. Absent for a removed element. */
  designId?: string;
  /** True for furniture, which takes no work to move or remove. */
  isLoose: boolean;
}

/** A null material is a bare surface. The two are equal for a surface that is marked "Redo". */
interface MaterialChange {
  existingMaterialId: string | null;
  materialId: string | null;
}

/** The parts of the floor or ceiling of a room of the design whose finish changes. */
export interface SurfaceChange extends MaterialChange {
  surface: 'floor' | 'ceiling';
  room: Room;
  regions: Region[];
}

/** A part of a wall face of the design whose finish changes. */
export interface FaceChange extends MaterialChange, FaceSpan {
  layer: 'finish' | 'skirting';
  /** Undefined on a new wall. */
  existingSpan: WallSpan | undefined;
  /** Above the room's floor. They may exceed the wall. */
  heights: Interval;
}

/** The part of a remaining wall's face that the end of a removed wall covered. */
export interface WallStrip {
  wallId: string;
  side: WallSide;
  /** The distance of its center from the wall's start. */
  distance: number;
  size: [width: number, height: number];
}

/** What a removed wall leaves to make good in a room of the design. */
export interface Repair {
  room: Room;
  /** The strip of floor and of ceiling where it stood. */
  regions: Region[];
  /** The strip on each remaining wall that it touched. */
  wallStrips: WallStrip[];
}

export interface RenovationChanges {
  /** The home as it is today. */
  existingProject: Project;
  /** The design's floor for each floor of the existing home that it keeps. */
  designFloorIds: ReadonlyMap<string, string>;
  /** The existing element that each element of the design continues, unchanged, moved or altered. */
  existingIds: ReadonlyMap<string, string>;
  walls: WallChange[];
  holes: HoleChange[];
  elements: ElementChange[];
  surfaces: SurfaceChange[];
  faces: FaceChange[];
  repairs: Repair[];
}
