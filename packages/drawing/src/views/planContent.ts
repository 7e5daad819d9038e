import {
  expandBounds,
  type Floor,
  getBoundsArea,
  getFloorElements,
  getFloorGeometry,
  getFloorKitchenLayouts,
  getGroundFloor,
  getObjectOutline,
  getRegionArea,
  getSortedFloors,
  getWorktopRegions,
  isAboveRooms,
  isArchitecturePiece,
  isPointInPolygon,
  type PlacedObject,
  type Project,
  sumBy,
} from '@atrio/engine';

import { getFurnitureBounds } from '../plan/symbols/objectSymbols';
import { getPlanCorners } from '../projections/buildingModel';
import type { Building } from './building';

/** Distance in meters by which an object may pass the building's box and still be on a floor plan. */
const OBJECT_TOLERANCE = 0.1;
/** Furniture that covers more of the rooms leaves no clear path for the inside chains. */
const MAX_FURNITURE_AREA_RATIO = 0.08;

/** Returns `project` without what only the site plan shows: the terrain, the garden and objects on the roof. */
export function removeSite(project: Project, { box, model }: Building): Project {
  const outline = getPlanCorners(expandBounds(box, OBJECT_TOLERANCE), model);
  const isInBuilding = (object: PlacedObject): boolean =>
    getObjectOutline(object).every((corner) => isPointInPolygon(corner, outline));
  const objects = project.objects
    .filter((object) => isArchitecturePiece(object) || isInBuilding(object))
    .filter((object) => !isAboveRooms(project, object));
  return { ...project, terrainFeatures: [], plots: [], objects };
}

export function removeFurniture(project: Project): Project {
  return { ...project, kitchenRuns: [], objects: project.objects.filter(isArchitecturePiece) };
}

/** Returns the objects that a renovation's plans show beside the kitchen runs, with or without furniture. */
export function selectWorkObjects({ objects }: Project, changedIds: ReadonlySet<string>): PlacedObject[] {
  return objects.filter((object) => isArchitecturePiece(object) || changedIds.has(object.id));
}

/** Returns true if the furniture of a floor and its inside dimensions need a sheet each. */
export function isCrowded(furnished: Project, unfurnished: Project, floorId: string): boolean {
  const getObjectArea = (project: Project): number =>
    sumBy(getFurnitureBounds(project, floorId), getBoundsArea);
  const worktopArea = sumBy(
    getFloorKitchenLayouts(furnished, floorId).flatMap((layout) => getWorktopRegions(layout)),
    getRegionArea,
  );
  const roomArea = sumBy(getFloorGeometry(furnished, floorId).rooms, ({ area }) => area);
  return (
    getObjectArea(furnished) - getObjectArea(unfurnished) + worktopArea > MAX_FURNITURE_AREA_RATIO * roomArea
  );
}

/**
 * Returns the floors that have a plan, from the lowest. Below the ground floor, objects and elevator stops alone are
 * surroundings, which the site plan shows.
 */
export function getDrawnFloors(project: Project): Floor[] {
  return getSortedFloors(project).filter((floor) => {
    const elements = getFloorElements(project, floor.id);
    return floor.index < getGroundFloor(project).index
      ? elements.some(({ kind }) => kind !== 'object' && kind !== 'elevator')
      : elements.length > 0;
  });
}
