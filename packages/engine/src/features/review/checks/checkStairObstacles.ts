import { memoizeByReference } from '../../../foundation/caches/referenceCache';
import { createRectangle, getPolygonArea } from '../../../foundation/math/polygon';
import { sumBy } from '../../../foundation/math/scalar';
import {
  getDistance,
  getVectorAngle,
  interpolatePoint,
  subtractVectors,
} from '../../../foundation/math/vector';
import { toPlanPoint } from '../../../foundation/math/vector3';
import {
  getStairGeometry,
  TREAD_THICKNESS,
  type StairGeometry,
} from '../../../geometry/stairs/stairGeometry';
import { getFloor } from '../../../model/queries/floorQueries';
import type { Floor } from '../../../model/schemas/floorSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import { MIN_PASSAGE_WIDTH, PASSAGE_HEIGHTS } from '../doorClearance';
import { getSilhouette, searchObstacles, type ClearanceVolume, type Obstacle } from '../obstacles';
import { createIssue, type ReviewIssue } from '../reviewIssue';
import { clipToZone } from '../zones';

/** In m². An object may reach about 0.1 m over the side of a tread, as a picture or a radiator does. */
const MAX_INTRUSION_AREA = 0.03;

function getTreadVolumes({ treads }: StairGeometry, floor: Floor): ClearanceVolume[] {
  return treads.map(({ polygon, elevation }) => {
    const height = elevation - floor.elevation;
    return { floorId: floor.id, zone: polygon, heights: { start: height - TREAD_THICKNESS, end: height } };
  });
}

/** Returns the space that a person needs along the walking line, which includes the approach to both ends. */
function getPassageVolumes({ walkLine }: StairGeometry, floor: Floor): ClearanceVolume[] {
  return walkLine.slice(1).map((point, index) => {
    const [start, end] = [walkLine[index], point].map(toPlanPoint);
    const angle = getVectorAngle(subtractVectors(end, start));
    const height = walkLine[index][2] - floor.elevation;
    return {
      floorId: floor.id,
      zone: createRectangle(
        interpolatePoint(start, end, 0.5),
        getDistance(start, end),
        MIN_PASSAGE_WIDTH,
        angle,
      ),
      heights: { start: height + PASSAGE_HEIGHTS.start, end: height + PASSAGE_HEIGHTS.end },
    };
  });
}

const getStairVolumes = memoizeByReference((geometry: StairGeometry, floor: Floor): ClearanceVolume[] => [
  ...getTreadVolumes(geometry, floor),
  ...getPassageVolumes(geometry, floor),
]);

function searchIntrudingObstacles(project: Project, volume: ClearanceVolume): Obstacle[] {
  return searchObstacles(project, volume).filter(
    (obstacle) =>
      sumBy(getSilhouette(obstacle), (polygon) => getPolygonArea(clipToZone(polygon, volume.zone))) >
      MAX_INTRUSION_AREA,
  );
}

/** Reports the objects that pass through the treads of a stair or stand in its way. One that fits under it is valid. */
export function checkStairObstacles(project: Project, floorId: string): ReviewIssue[] {
  const floor = getFloor(project, floorId);
  return project.stairs
    .filter((stair) => stair.floorId === floorId || stair.toFloorId === floorId)
    .flatMap((stair) => {
      const volumes = getStairVolumes(getStairGeometry(project, stair), floor);
      const obstacles = new Set(volumes.flatMap((volume) => searchIntrudingObstacles(project, volume)));
      return [...obstacles].map(({ object: { id: elementId, x, y } }) =>
        createIssue('objectOnStair', { elementId, floorId, position: [x, y], relatedElementId: stair.id }),
      );
    });
}
