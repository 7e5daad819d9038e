import { type ElementRef, getFloor, type Project, type Season } from '@atrio/engine';

import type { MeshPart, PartRole } from '../meshes/meshPart';

export type Section =
  /** Cuts away everything above `elevation`. */
  | { type: 'horizontal'; elevation: number }
  /**
   * The plane lies `offset` meters from the building's center along `direction`, in degrees
   * counter-clockwise from +x. It cuts away the side that `direction` points to, unless it is flipped.
   */
  | { type: 'vertical'; direction: number; offset: number; isFlipped: boolean };

export interface DisplayOptions {
  /** The floor to show from above, without roofs, higher floors or the site; `null` shows all. */
  floorId: string | null;
  isXray: boolean;
  section: Section | null;
  /** True for a view from inside: ceilings cast shadows and sunlight through windows is at full strength. */
  isInterior: boolean;
  /** The background of a single floor. */
  backdrop: 'light' | 'dark';
  /** Marks what a renovation removes and adds. */
  showsChanges: boolean;
  /** The element to outline. */
  selection: ElementRef | null;
}

export const DEFAULT_DISPLAY_OPTIONS: DisplayOptions = {
  floorId: null,
  isXray: false,
  section: null,
  isInterior: false,
  backdrop: 'light',
  showsChanges: false,
  selection: null,
};

const XRAY_HIDDEN_ROLES: PartRole[] = ['facade', 'roof', 'ceiling'];
const SINGLE_FLOOR_ROLES: PartRole[] = ['facade', 'interior', 'indoorObjects'];

/** Sections leave the ground solid, with the pools that are set into it. */
export function canCutPart({ role }: MeshPart): boolean {
  return role !== 'terrain' && role !== 'sunkenObjects';
}

/** Returns the parts of one floor seen from above. A floor without a building shows its objects. */
export function getSingleFloorParts(parts: MeshPart[], floorId: string): MeshPart[] {
  const floorParts = parts.filter((part) => part.floorId === floorId);
  const buildingParts = floorParts.filter((part) => SINGLE_FLOOR_ROLES.includes(part.role));
  return buildingParts.length > 0 ? buildingParts : floorParts;
}

/** Includes the floors below, so that a stairwell leads somewhere. */
function getPartsUpToFloor(project: Project, parts: MeshPart[], floorId: string): MeshPart[] {
  const { elevation } = getFloor(project, floorId);
  const lowerParts = parts.filter(
    (part) =>
      part.floorId !== null &&
      SINGLE_FLOOR_ROLES.includes(part.role) &&
      getFloor(project, part.floorId).elevation < elevation,
  );
  return [...lowerParts, ...getSingleFloorParts(parts, floorId)];
}

export function getVisibleParts(
  project: Project,
  parts: MeshPart[],
  options: DisplayOptions,
  season: Season,
): MeshPart[] {
  const candidates = options.floorId === null ? parts : getPartsUpToFloor(project, parts, options.floorId);
  return candidates.filter(({ role, surface }) => {
    if (options.isXray && XRAY_HIDDEN_ROLES.includes(role)) return false;
    return !(season === 'winter' && surface.type === 'model' && surface.id === 'deciduous');
  });
}
