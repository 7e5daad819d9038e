import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { unionShapes } from '../../foundation/math/clipping';
import { getRegionArea } from '../../foundation/math/polygon';
import { getFloor, getGroundFloor } from '../../model/queries/floorQueries';
import { getRoomLevel } from '../../model/queries/roomUsage';
import type { Project } from '../../model/schemas/projectSchema';
import type { TerrainKind } from '../../model/schemas/terrainFeatureSchema';
import { getSunkenRooms } from '../rooms/roomLevels';
import { integrateVolumes, type EarthVolumes } from './earthVolumes';
import { createGradingChangeField, getGradingZones } from './grading';
import { getTerrainModel, type TerrainModel } from './terrainModel';

export interface Earthwork extends EarthVolumes {
  /** `grading` is the leveling of sloped ground around buildings and pools. */
  source: TerrainKind | 'basementFloor' | 'sunkenRoom' | 'grading';
  /** Set if `source` is a terrain kind. */
  featureId?: string;
  /** Set if `source` is `basementFloor`. */
  floorId?: string;
}

const MIN_VOLUME = 0.005;

const computeEarthworks = memoizeByReference(({ reliefs, pads, cuts, getGroundHeight }: TerrainModel) => {
  const moundWorks = reliefs
    .filter(({ feature }) => feature.kind === 'mound')
    .map(({ feature, getHeight }): Earthwork => ({
      source: 'mound',
      featureId: feature.id,
      ...integrateVolumes([unionShapes([feature.polygon])], reliefs, getHeight),
    }));
  const cutWorks = cuts.flatMap(({ source, regions, getHeight, mesh }): Earthwork[] => {
    if (source.type === 'pit' || mesh) return [];
    const volumes = integrateVolumes(
      [regions],
      reliefs,
      (point) => getHeight(point) - getGroundHeight(point),
    );
    return source.type === 'feature'
      ? [{ source: source.feature.kind, featureId: source.feature.id, ...volumes }]
      : [{ source: 'basementFloor', floorId: source.floorId, ...volumes }];
  });
  const gradingWork: Earthwork = {
    source: 'grading',
    ...integrateVolumes(getGradingZones(pads), reliefs, createGradingChangeField(reliefs, pads)),
  };
  return [...moundWorks, ...cutWorks, gradingWork].filter(
    (work) => work.cutVolume + work.fillVolume >= MIN_VOLUME,
  );
});

/** Measures the sunken rooms of the ground floor, without the depth that a plinth holds. A basement's pit includes its own. */
function getSunkenRoomWorks(project: Project): Earthwork[] {
  const { id, elevation } = getGroundFloor(project);
  return getSunkenRooms(project, id).flatMap((room) => {
    const depth = -getRoomLevel(room) - Math.max(0, elevation);
    return depth > 0 ? { source: 'sunkenRoom', cutVolume: depth * getRegionArea(room), fillVolume: 0 } : [];
  });
}

/**
 * Returns the earth that is dug out or added. A slope describes the existing land and moves none.
 * The beds of ground slabs and of paving, and the pits of pools, belong to their own prices.
 */
export function getEarthworks(project: Project): Earthwork[] {
  const groundIndex = getGroundFloor(project).index;
  const hasBasement = project.floors.some((floor) => floor.index < groundIndex);
  const sunkenRoomWorks = getSunkenRoomWorks(project);
  if (project.terrainFeatures.length === 0 && !hasBasement) return sunkenRoomWorks;
  return computeEarthworks(getTerrainModel(project))
    .filter(({ floorId }) => floorId === undefined || getFloor(project, floorId).index < groundIndex)
    .concat(sunkenRoomWorks);
}
