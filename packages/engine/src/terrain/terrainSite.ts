import { getFloorGeometry } from '../building/floorGeometry';
import { getGroundFloor, getSortedFloors } from '../floors/floorQueries';
import type { Floor } from '../floors/floorSchema';
import { expandBounds, getBounds, getBoundsCorners } from '../math/bounds';
import { subtractShapes } from '../math/clipping';
import type { Bounds, Region } from '../math/point';
import { removeSlivers } from '../math/regionEdges';
import { roundToStep } from '../math/scalar';
import { getObjectOutline } from '../objects/objectGeometry';
import type { PlacedObject } from '../objects/placedObjectSchema';
import type { Project } from '../project/projectSchema';
import { memoizeByReference } from '../project/referenceCache';
import { getWallEnd, getWallStart } from '../walls/wallAxis';
import { getPits, type Pit } from './pits';
import { getNaturalHeight, getReliefs } from './reliefs';

/** A part of a floor's footprint that rests on or in the ground. */
export interface Foundation {
  floorId: string;
  region: Region;
  elevation: number;
}

/** Everything other than the terrain features that shapes the ground. */
export interface TerrainSite {
  bounds: Bounds;
  groundFloorElevation: number;
  /** Ordered from the lowest floor to the highest. */
  foundations: Foundation[];
  pits: Pit[];
}

const SITE_MARGIN = 12;
/** The site grows in steps of this many meters, so that most edits leave its bounds unchanged. */
const SITE_STEP = 8;
/** A ground floor that is raised higher than this stands on stilts instead of a plinth. */
const MAX_PLINTH_HEIGHT = 1.5;
/** An upper floor that clears the hillside by more than this is a cantilever. */
const MIN_CANTILEVER_CLEARANCE = 0.5;
const MIN_FOUNDATION_WIDTH = 0.3;

function getFoundations(project: Project): Foundation[] {
  const reliefs = getReliefs(project.terrainFeatures);
  const groundFloor = getGroundFloor(project);
  const getClearance = (floor: Floor, { polygon }: Region): number =>
    floor.elevation - Math.max(0, ...polygon.map((point) => getNaturalHeight(reliefs, point)));

  const foundations: Foundation[] = [];
  for (const floor of getSortedFloors(project)) {
    const isUpperFloor = floor.index > groundFloor.index;
    const maxClearance = isUpperFloor ? MIN_CANTILEVER_CLEARANCE : MAX_PLINTH_HEIGHT;
    const isGrounded = (region: Region): boolean => getClearance(floor, region) <= maxClearance;
    let regions = getFloorGeometry(project, floor.id).footprint.filter(isGrounded);
    if (isUpperFloor && regions.length > 0) {
      const lowerRegions = foundations.map((foundation) => foundation.region);
      regions = removeSlivers(subtractShapes(regions, lowerRegions), MIN_FOUNDATION_WIDTH).filter(isGrounded);
    }
    foundations.push(...regions.map((region) => ({ floorId: floor.id, region, elevation: floor.elevation })));
  }
  return foundations;
}

const getObjectCorners = memoizeByReference((object: PlacedObject) => getObjectOutline(object));

function getSiteBounds({ walls, objects, terrainFeatures }: Project): Bounds {
  const points = [
    ...walls.map(getWallStart),
    ...walls.map(getWallEnd),
    ...objects.flatMap((object) => getObjectCorners(object)),
    ...terrainFeatures.flatMap((feature) => feature.polygon),
    ...getReliefs(terrainFeatures).flatMap(({ grid }) =>
      getBoundsCorners(expandBounds(grid.bounds, grid.step)),
    ),
  ];
  const contentBounds = getBounds(points.length > 0 ? points : [[0, 0]]);
  const { minX, minY, maxX, maxY } = expandBounds(contentBounds, SITE_MARGIN);
  return {
    minX: roundToStep(minX, SITE_STEP),
    minY: roundToStep(minY, SITE_STEP),
    maxX: roundToStep(maxX, SITE_STEP),
    maxY: roundToStep(maxY, SITE_STEP),
  };
}

export const getTerrainSite = memoizeByReference((project: Project): TerrainSite => {
  const groundFloor = getGroundFloor(project);
  return {
    bounds: getSiteBounds(project),
    groundFloorElevation: groundFloor.elevation,
    foundations: getFoundations(project),
    pits: getPits(project, groundFloor.id),
  };
});
