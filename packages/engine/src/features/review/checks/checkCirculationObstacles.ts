import { memoizeByReference } from '../../../foundation/caches/referenceCache';
import { groupItems } from '../../../foundation/math/collections';
import { getIntervalLength } from '../../../foundation/math/interval';
import { createRectangle, getPolygonArea, isPointInPolygon } from '../../../foundation/math/polygon';
import { sumBy } from '../../../foundation/math/scalar';
import {
  getDistance,
  getVectorAngle,
  interpolatePoint,
  subtractVectors,
} from '../../../foundation/math/vector';
import { toPlanPoint, toPoint3 } from '../../../foundation/math/vector3';
import {
  getElevatorGeometry,
  getFloorElevators,
  type ElevatorGeometry,
} from '../../../geometry/elevators/elevatorGeometry';
import { getRampGeometry } from '../../../geometry/ramps/rampGeometry';
import { getStairGeometry, TREAD_THICKNESS } from '../../../geometry/stairs/stairGeometry';
import { getFloor } from '../../../model/queries/floorQueries';
import type { Floor } from '../../../model/schemas/floorSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import { MIN_PASSAGE_WIDTH, PASSAGE_HEIGHTS } from '../doorClearance';
import { getRampFlight, type Flight } from '../flights';
import type { ClearanceVolume, Obstacle } from '../obstacles';
import { isFloorFurnished, searchObstructions, type Obstruction } from '../obstructions';
import { createIssue, type ReviewCode, type ReviewIssue } from '../reviewIssue';

/** In m². An object may reach about 0.1 m over the side of a tread, as a picture or a radiator does. */
const MAX_INTRUSION_AREA = 0.03;
const MIN_BUILDING_HEIGHT = 5;

function getTreadVolumes({ treads }: Flight, floor: Floor): ClearanceVolume[] {
  return treads.map(({ polygon, elevation }) => {
    const height = elevation - floor.elevation;
    return { floorId: floor.id, zone: polygon, heights: { start: height - TREAD_THICKNESS, end: height } };
  });
}

/** Returns the space that a person needs along the walking line, which includes the approach to both ends. */
function getPassageVolumes({ walkLine }: Pick<Flight, 'walkLine'>, floor: Floor): ClearanceVolume[] {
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

const getFlightVolumes = memoizeByReference((flight: Flight, floor: Floor): ClearanceVolume[] => [
  ...getTreadVolumes(flight, floor),
  ...getPassageVolumes(flight, floor),
]);

/** Returns the inside of the shaft, and the way to its door if the elevator stops on `floor`. */
function getElevatorVolumes(
  { cabin, door, entry, servedFloors }: ElevatorGeometry,
  floor: Floor,
): ClearanceVolume[] {
  const approach = servedFloors.includes(floor) ? [entry, interpolatePoint(door.start, door.end, 0.5)] : [];
  return [
    { floorId: floor.id, zone: cabin, heights: { start: 0, end: floor.height } },
    ...getPassageVolumes({ walkLine: approach.map((point) => toPoint3(point, floor.elevation)) }, floor),
  ];
}

/** Returns true for the model of the storeys below an apartment, which its elevator passes through. */
function isSurroundingBuilding({ outline, heights }: Obstacle, { zone }: ClearanceVolume): boolean {
  return (
    getIntervalLength(heights) > MIN_BUILDING_HEIGHT &&
    zone.every((point) => isPointInPolygon(point, outline))
  );
}

function searchIntrusions(project: Project, volume: ClearanceVolume): Obstruction[] {
  return searchObstructions(project, volume, (obstacle) => isSurroundingBuilding(obstacle, volume)).filter(
    ({ polygons }) => sumBy(polygons, getPolygonArea) > MAX_INTRUSION_AREA,
  );
}

/** Reports the objects and kitchen runs in the way of a stair, ramp or elevator. One that fits under it is valid. */
export function checkCirculationObstacles(project: Project, floorId: string): ReviewIssue[] {
  if (!isFloorFurnished(project, floorId)) return [];
  const floor = getFloor(project, floorId);
  function checkVolumes(
    code: ReviewCode,
    relatedElementId: string,
    volumes: ClearanceVolume[],
  ): ReviewIssue[] {
    const intrusions = volumes.flatMap((volume) => searchIntrusions(project, volume));
    return [...groupItems(intrusions, ({ element }) => element.id).values()].map(([{ element, position }]) =>
      createIssue(code, {
        elementId: element.id,
        elementKind: element.kind,
        floorId,
        position,
        relatedElementId,
      }),
    );
  }
  return [
    ...project.stairs
      .filter((stair) => stair.floorId === floorId || stair.toFloorId === floorId)
      .flatMap((stair) =>
        checkVolumes('objectOnStair', stair.id, getFlightVolumes(getStairGeometry(project, stair), floor)),
      ),
    ...project.ramps
      .filter((ramp) => ramp.floorId === floorId || getRampGeometry(project, ramp).toFloor === floor)
      .flatMap((ramp) =>
        checkVolumes('objectOnRamp', ramp.id, getFlightVolumes(getRampFlight(project, ramp), floor)),
      ),
    ...getFloorElevators(project, floorId).flatMap((elevator) =>
      checkVolumes(
        'objectInElevator',
        elevator.id,
        getElevatorVolumes(getElevatorGeometry(project, elevator), floor),
      ),
    ),
  ];
}
