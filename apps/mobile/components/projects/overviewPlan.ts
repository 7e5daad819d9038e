import { createFloorPlan, type PlanOptions, type Primitive } from '@atrio/drawing';
import {
  expandBounds,
  getGroundFloor,
  getProjectBounds,
  getSortedFloors,
  type Bounds,
  type Floor,
  type Project,
} from '@atrio/engine';

import { fitViewport, insetRect } from '@/lib/editor-tools/viewport';

const LABEL_SIZE_POINTS = 8;
/** In meters. It covers half of the thickest wall. */
export const BOUNDS_MARGIN = 0.5;

export interface OverviewPlan {
  primitives: Primitive[];
  bounds: Bounds;
}

export interface OverviewOptions extends Pick<PlanOptions, 'displayFormat' | 'getRoomName'> {
  /** In points. */
  frame: { width: number; height: number; padding: number };
  /** The area to show, or null for everything on the floor. */
  focusBounds: Bounds | null;
}

/** Returns the floor with the living room, else one with walls. The ground floor is preferred, then the lowest. */
export function selectOverviewFloor(project: Project): Floor {
  const groundFloor = getGroundFloor(project);
  const findFloorWith = (entities: { floorId: string }[]): Floor | undefined =>
    [groundFloor, ...getSortedFloors(project)].find(({ id }) =>
      entities.some(({ floorId }) => floorId === id),
    );
  const livingRooms = project.rooms.filter((room) => room.templateType === 'livingRoom');
  return findFloorWith(livingRooms) ?? findFloorWith(project.walls) ?? groundFloor;
}

/** Returns `project` without the roofs and the terrain, unless it has no walls to show instead. */
export function removeHiddenElements(project: Project): Project {
  return project.walls.length > 0 ? { ...project, roofs: [], terrainFeatures: [], plots: [] } : project;
}

/** Returns a plan without dimensions whose labels are legible in `frame`, or null if there is nothing to show. */
export function drawOverviewPlan(
  project: Project,
  floorId: string,
  { frame, focusBounds, ...labelOptions }: OverviewOptions,
): OverviewPlan | null {
  const contentBounds = focusBounds ?? getProjectBounds(project, floorId);
  if (!contentBounds) return null;
  const bounds = expandBounds(contentBounds, BOUNDS_MARGIN);
  const { scale } = fitViewport(bounds, insetRect({ x: 0, y: 0, ...frame }, frame.padding));
  const primitives = createFloorPlan(removeHiddenElements(project), floorId, {
    ...labelOptions,
    dimensionMode: 'none',
    textSize: LABEL_SIZE_POINTS / scale,
  });
  return {
    bounds,
    // Catalog pieces such as domes are on the layer of the roofs.
    primitives: project.walls.length > 0 ? primitives.filter(({ layer }) => layer !== 'roofs') : primitives,
  };
}
