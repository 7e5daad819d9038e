import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { getRegionDistance } from '../../foundation/math/polygon';
import { roundToStep, TOLERANCE } from '../../foundation/math/scalar';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import { getGroundFloor } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import { MAX_WALL_THICKNESS } from '../../model/schemas/wallSchema';
import type { WorkLocation } from './renovationChanges';

/** The existing home or the design, with the one that it is compared to. */
export interface ComparisonSide {
  project: Project;
  otherProject: Project;
  /** The floor of `otherProject` for each floor that both have. */
  otherFloorIds: ReadonlyMap<string, string>;
  /** Returns the floor and room of the design at a point of one of this side's floors. */
  locateWork: (floorId: string, point: Point) => WorkLocation;
}

export interface Comparison {
  existing: ComparisonSide;
  design: ComparisonSide;
}

/** A floor that was deleted and added again has another id and the same index. */
function pairFloors(existing: Project, design: Project): [existingId: string, designId: string][] {
  const addedFloors = design.floors.filter(({ id }) => !findEntity(existing, 'floors', id));
  return existing.floors.flatMap(({ id, index }) => {
    const designFloor =
      findEntity(design, 'floors', id) ?? addedFloors.find((floor) => floor.index === index);
    return designFloor ? [[id, designFloor.id]] : [];
  });
}

function locatePoint(design: Project, floorId: string | undefined, point: Point): WorkLocation {
  if (!floorId) return { floorId: getGroundFloor(design).id };
  const room = findMinimum(
    getFloorEntities(design.rooms, floorId),
    (candidate) => roundToStep(getRegionDistance(point, candidate), TOLERANCE),
    MAX_WALL_THICKNESS / 2,
  );
  return { floorId, roomId: room?.id };
}

export function createComparison(existing: Project, design: Project): Comparison {
  const floorPairs = pairFloors(existing, design);
  const designFloorIds = new Map(floorPairs);
  return {
    existing: {
      project: existing,
      otherProject: design,
      otherFloorIds: designFloorIds,
      locateWork: (floorId, point) => locatePoint(design, designFloorIds.get(floorId), point),
    },
    design: {
      project: design,
      otherProject: existing,
      otherFloorIds: new Map(floorPairs.map(([existingId, designId]) => [designId, existingId])),
      locateWork: (floorId, point) => locatePoint(design, floorId, point),
    },
  };
}
