import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { intersectShapes, offsetShapes, subtractShapes } from '../../foundation/math/clipping';
import type { Region } from '../../foundation/math/point';
import { removeSlivers } from '../../foundation/math/regionEdges';
import { sumBy, TOLERANCE } from '../../foundation/math/scalar';
import { getGroundFloor, getSortedFloors } from '../../model/queries/floorQueries';
import { getRoomLevel } from '../../model/queries/roomUsage';
import type { Floor } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { getFloorExtent } from '../floors/floorExtent';
import { getRoomBoundary } from '../rooms/roomBoundary';
import { getSunkenRooms } from '../rooms/roomLevels';
import { getPits, type Pit } from './pits';
import { getNaturalHeightField, getReliefs } from './reliefs';

/** A part of a floor's footprint that rests on or in the ground. */
interface Foundation {
  floorId: string;
  region: Region;
  elevation: number;
}

/** Everything other than the terrain features that shapes the ground. */
export interface TerrainSite {
  groundFloorElevation: number;
  /** Ordered from the lowest floor to the highest. */
  foundations: Foundation[];
  /** The rooms whose floors are below their storeys. */
  sunkenFloors: Foundation[];
  pits: Pit[];
}

/** A ground floor that is raised higher than this stands on stilts instead of a plinth. */
const MAX_PLINTH_HEIGHT = 1.5;
/** An upper floor that clears the hillside by more than this is a cantilever. */
const MIN_CANTILEVER_CLEARANCE = 0.5;
const MIN_FOUNDATION_WIDTH = 0.3;

function getFoundations(project: Project): Foundation[] {
  const reliefs = getReliefs(project.terrainFeatures);
  const getNaturalHeight = getNaturalHeightField(reliefs);
  const maxNaturalHeight = sumBy(reliefs, ({ heightRange }) => heightRange.end);
  const groundFloor = getGroundFloor(project);
  const getClearance = (floor: Floor, { polygon }: Region): number =>
    floor.elevation - Math.max(0, ...polygon.map(getNaturalHeight));

  const foundations: Foundation[] = [];
  for (const floor of getSortedFloors(project)) {
    const isUpperFloor = floor.index > groundFloor.index;
    const maxClearance = isUpperFloor ? MIN_CANTILEVER_CLEARANCE : MAX_PLINTH_HEIGHT;
    if (floor.elevation - maxNaturalHeight > maxClearance) continue;
    const isGrounded = (region: Region): boolean => getClearance(floor, region) <= maxClearance;
    let regions = getFloorExtent(project, floor.id).filter(isGrounded);
    if (isUpperFloor && regions.length > 0) {
      const lowerRegions = foundations.map((foundation) => foundation.region);
      regions = removeSlivers(subtractShapes(regions, lowerRegions), MIN_FOUNDATION_WIDTH).filter(isGrounded);
    }
    foundations.push(...regions.map((region) => ({ floorId: floor.id, region, elevation: floor.elevation })));
  }
  return foundations;
}

/** The hollow of a sunken room reaches under its walls, so that a doorway between two such rooms is clear. */
function getSunkenFloors(project: Project, { id: floorId, elevation }: Floor): Foundation[] {
  return getSunkenRooms(project, floorId).flatMap((room) => {
    const margin = Math.max(0, ...getRoomBoundary(project, room).map(({ wall }) => wall.thickness / 2));
    return intersectShapes(offsetShapes([room], margin + TOLERANCE), getFloorExtent(project, floorId)).map(
      (region) => ({
        floorId,
        region,
        elevation: elevation + getRoomLevel(room),
      }),
    );
  });
}

export const getTerrainSite = memoizeByReference((project: Project): TerrainSite => {
  const groundFloor = getGroundFloor(project);
  const foundations = getFoundations(project);
  return {
    groundFloorElevation: groundFloor.elevation,
    foundations,
    sunkenFloors: project.floors
      .filter(
        ({ id, index }) => index <= groundFloor.index && foundations.some(({ floorId }) => floorId === id),
      )
      .flatMap((floor) => getSunkenFloors(project, floor)),
    pits: getPits(project, groundFloor.id),
  };
});
