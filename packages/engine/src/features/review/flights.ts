import { memoizeByReference } from '../../foundation/caches/referenceCache';
import type { Point, Point3 } from '../../foundation/math/point';
import { getDirection, offsetPoint } from '../../foundation/math/vector';
import { offsetPoint3, subtractVectors3, toPlanPoint, toPoint3 } from '../../foundation/math/vector3';
import type { SlabVoid } from '../../geometry/railings/railing';
import { getRampGeometry, getRampOutline, type RampGeometry } from '../../geometry/ramps/rampGeometry';
import { getStairGeometry } from '../../geometry/stairs/stairGeometry';
import { APPROACH_DISTANCE } from '../../geometry/stairs/stairLayout';
import type { Project } from '../../model/schemas/projectSchema';
import type { Ramp } from '../../model/schemas/rampSchema';

/** The walking surface of a stair or a ramp. */
export interface Flight {
  outline: Point[];
  /** Level, convex and counter-clockwise. Those of a ramp approximate its slope. */
  treads: { polygon: Point[]; elevation: number }[];
  /** From a point in front of one end to a point beyond the other. */
  walkLine: Point3[];
  voids: SlabVoid[];
}

const RAMP_TREAD_RISE = 0.1;
const MAX_RAMP_TREAD_COUNT = 200;

function getApproachPoint(end: Point3, neighbor: Point3): Point3 {
  const direction = getDirection(toPlanPoint(neighbor), toPlanPoint(end));
  return toPoint3(offsetPoint(toPlanPoint(end), direction, APPROACH_DISTANCE), end[2]);
}

/** Inserts points into `line` until no segment rises by more than `maxRise`. */
function subdivideLine(line: Point3[], maxRise: number): Point3[] {
  return line.flatMap((start, index) => {
    const step = subtractVectors3(line[index + 1] ?? start, start);
    const count = Math.max(Math.ceil(Math.abs(step[2]) / maxRise), 1);
    return Array.from({ length: count }, (_, partIndex) => offsetPoint3(start, step, partIndex / count));
  });
}

const createRampFlight = memoizeByReference((geometry: RampGeometry, ramp: Ramp): Flight => {
  const maxRise = Math.max(RAMP_TREAD_RISE, Math.abs(geometry.rise) / MAX_RAMP_TREAD_COUNT);
  const [left, center, right] = [geometry.leftEdge, geometry.walkLine, geometry.rightEdge].map((line) =>
    subdivideLine(line, maxRise),
  );
  const lastIndex = center.length - 1;
  return {
    outline: getRampOutline(ramp),
    treads: center.slice(1).map((end, index) => ({
      polygon: [left[index], right[index], right[index + 1], left[index + 1]].map(toPlanPoint),
      elevation: (center[index][2] + end[2]) / 2,
    })),
    walkLine: [
      getApproachPoint(center[0], center[1]),
      ...center,
      getApproachPoint(center[lastIndex], center[lastIndex - 1]),
    ],
    voids: geometry.voids,
  };
});

export function getRampFlight(project: Project, ramp: Ramp): Flight {
  return createRampFlight(getRampGeometry(project, ramp), ramp);
}

export function getFlights(project: Project): Flight[] {
  return [
    ...project.stairs.map((stair) => getStairGeometry(project, stair)),
    ...project.ramps.map((ramp) => getRampFlight(project, ramp)),
  ];
}
