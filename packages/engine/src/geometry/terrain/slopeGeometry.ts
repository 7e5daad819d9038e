import { intersectShapes } from '../../foundation/math/clipping';
import { findMinimum } from '../../foundation/math/collections';
import type { Point, Region } from '../../foundation/math/point';
import { findLargestRegion, getPolygonCentroid, getPolygonDistance } from '../../foundation/math/polygon';
import { getLeftNormal, roundPoint } from '../../foundation/math/vector';
import { getGroundFloor } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import type { SlopeDatum, TerrainFeature } from '../../model/schemas/terrainFeatureSchema';
import { getFloorExtent } from '../floors/floorExtent';
import { createFeatureAxis, getDownhillVector, type DirectedOutline } from './featureAxis';
import { createSlopeRelief } from './slopeRelief';

export interface SlopeSize {
  /** In the downhill direction. */
  length: number;
  width: number;
}

export function getSlopeSize(slope: DirectedOutline): SlopeSize {
  const downhill = getDownhillVector(slope);
  return {
    length: createFeatureAxis(slope.polygon, downhill).length,
    width: createFeatureAxis(slope.polygon, getLeftNormal(downhill)).length,
  };
}

function getBuildings(project: Project): Region[] {
  return getFloorExtent(project, getGroundFloor(project).id);
}

/** Returns the centroid of the largest building inside `polygon`, at which cut and fill balance. */
function findBuildingCenter(project: Project, polygon: Point[]): Point | undefined {
  const building = findLargestRegion(intersectShapes(getBuildings(project), [polygon]));
  return building && getPolygonCentroid(building.polygon);
}

/** Returns the ground floor's level at the building on a slope, at the nearest one, or else at the slope's center. */
export function createSlopeDatum(project: Project, polygon: Point[]): SlopeDatum {
  const center = getPolygonCentroid(polygon);
  const nearestBuilding = findMinimum(getBuildings(project), (building) =>
    getPolygonDistance(center, building.polygon),
  );
  const position =
    findBuildingCenter(project, polygon) ?? getPolygonCentroid(nearestBuilding?.polygon ?? polygon);
  return { position: roundPoint(position), elevation: getGroundFloor(project).elevation };
}

/** Returns the height of `slope` above the ground floor at the building on it, before grading. */
export function findSlopeHeightAtBuilding(project: Project, slope: TerrainFeature): number | undefined {
  const center = findBuildingCenter(project, slope.polygon);
  return center && createSlopeRelief(slope).getHeight(center) - getGroundFloor(project).elevation;
}
