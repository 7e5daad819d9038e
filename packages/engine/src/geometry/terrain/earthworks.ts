import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { getBoundsCorners } from '../../foundation/math/bounds';
import { unionShapes } from '../../foundation/math/clipping';
import type { Point, Region } from '../../foundation/math/point';
import { getPolygonArea, getRegionArea, getRegionRings } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { triangulateRegion } from '../../foundation/math/triangulation';
import { interpolatePoint } from '../../foundation/math/vector';
import { getFloor, getGroundFloor } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import type { TerrainKind } from '../../model/schemas/terrainFeatureSchema';
import { getNaturalHeightField, type HeightField } from './reliefs';
import { getTerrainModel, type TerrainModel } from './terrainModel';

/** Volumes in m³. */
interface EarthVolumes {
  cutVolume: number;
  fillVolume: number;
}

export interface Earthwork extends EarthVolumes {
  /** `grading` is the leveling of sloped ground around buildings and pools. */
  source: TerrainKind | 'basementFloor' | 'grading';
  /** Set if `source` is a terrain kind. */
  featureId?: string;
  /** Set if `source` is `basementFloor`. */
  floorId?: string;
}

const MIN_SAMPLE_COUNT = 128;
const MIN_VOLUME = 0.005;

/** Integrates `getHeightChange` over `regions`, at the centroids of triangles that are quartered until small. */
function integrateVolumes(regions: Region[], getHeightChange: HeightField): EarthVolumes {
  const volumes = { cutVolume: 0, fillVolume: 0 };
  const maxSampleArea = sumBy(regions, getRegionArea) / MIN_SAMPLE_COUNT;
  const addTriangle = (a: Point, b: Point, c: Point, area: number): void => {
    const ab = interpolatePoint(a, b, 0.5);
    if (area <= maxSampleArea) {
      const volume = area * getHeightChange(interpolatePoint(ab, c, 1 / 3));
      volumes[volume < 0 ? 'cutVolume' : 'fillVolume'] += Math.abs(volume);
      return;
    }
    const bc = interpolatePoint(b, c, 0.5);
    const ca = interpolatePoint(c, a, 0.5);
    addTriangle(a, ab, ca, area / 4);
    addTriangle(b, bc, ab, area / 4);
    addTriangle(c, ca, bc, area / 4);
    addTriangle(ab, bc, ca, area / 4);
  };
  for (const region of regions) {
    const points = getRegionRings(region).flat();
    const corners = triangulateRegion(region).map((index) => points[index]);
    for (let index = 0; index < corners.length; index += 3) {
      const [a, b, c] = corners.slice(index, index + 3);
      addTriangle(a, b, c, getPolygonArea([a, b, c]));
    }
  }
  return volumes;
}

const computeEarthworks = memoizeByReference(({ reliefs, pads, cuts, getGroundHeight }: TerrainModel) => {
  const moundWorks = reliefs
    .filter(({ feature }) => feature.kind === 'mound')
    .map(({ feature, getHeight }): Earthwork => ({
      source: 'mound',
      featureId: feature.id,
      ...integrateVolumes(unionShapes([feature.polygon]), getHeight),
    }));
  const cutWorks = cuts.flatMap(({ source, regions, getHeight }): Earthwork[] => {
    if (source.type === 'pit') return [];
    const volumes = integrateVolumes(regions, (point) => getHeight(point) - getGroundHeight(point));
    return source.type === 'feature'
      ? [{ source: source.feature.kind, featureId: source.feature.id, ...volumes }]
      : [{ source: 'basementFloor', floorId: source.floorId, ...volumes }];
  });
  const getNaturalHeight = getNaturalHeightField(reliefs);
  const gradingWork: Earthwork = {
    source: 'grading',
    ...integrateVolumes(
      unionShapes(pads.map((pad) => getBoundsCorners(pad.bounds))),
      (point) => getGroundHeight(point) - getNaturalHeight(point),
    ),
  };
  return [...moundWorks, ...cutWorks, gradingWork].filter(
    (work) => work.cutVolume + work.fillVolume >= MIN_VOLUME,
  );
});

/**
 * Returns the earth that is dug out or added. A slope describes the existing land and moves none.
 * The bed of a ground slab and the pit of a pool belong to the price of the floor and of the pool.
 */
export function getEarthworks(project: Project): Earthwork[] {
  const groundIndex = getGroundFloor(project).index;
  const hasBasement = project.floors.some((floor) => floor.index < groundIndex);
  if (project.terrainFeatures.length === 0 && !hasBasement) return [];
  return computeEarthworks(getTerrainModel(project)).filter(
    ({ floorId }) => floorId === undefined || getFloor(project, floorId).index < groundIndex,
  );
}
