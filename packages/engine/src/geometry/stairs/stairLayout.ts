import type { Point } from '../../foundation/math/point';
import { interpolateValue, toDegrees } from '../../foundation/math/scalar';
import { getUnitVector, interpolatePoint, offsetPoint } from '../../foundation/math/vector';
import { DEFAULT_STAIR_SIZE, type Stair, type StairShape } from '../../model/schemas/stairSchema';
import { getTreadPolygon, type StairTread } from './stairTread';

type StairPlan = Pick<Stair, 'shape' | 'width' | 'tread'>;
type TreadLayout = Omit<StairTread, 'polygon' | 'elevation'>;

export interface SpiralWell {
  center: Point;
  /** The outer circle, from the end of the top landing around to that landing's start. */
  perimeter: Point[];
}

/** A left-turning stair whose lowest riser is centered on the origin and that starts climbing towards +y. */
interface StairLayout {
  treads: TreadLayout[];
  /** Tread depth along the walking line. */
  builtTread: number;
  entry: Point;
  exit: Point;
  well: SpiralWell | null;
}

interface StairSteps {
  stepCount: number;
  /** The number of steps whose combined rise gives full headroom under a tread. */
  headroomStepCount: number;
}

export const SPIRAL_COLUMN_RADIUS = 0.07;
/** Distance of `entry` and `exit` from the stair. */
export const APPROACH_DISTANCE = 0.4;
const SPIRAL_LANDING_ANGLE = 90;
const SPIRAL_WALK_LINE_RATIO = 2 / 3;
const MAX_SPIRAL_TREAD_ANGLE = 45;
const MAX_ARC_SEGMENT_ANGLE = 12;
const SAMPLE_STEP_COUNTS: Record<StairShape, number> = { straight: 8, L: 11, U: 11, spiral: 12 };

interface Flight {
  /** Ends of the first riser. */
  inner: Point;
  outer: Point;
  direction: Point;
  treadCount: number;
}

function layOutFlight({ inner, outer, direction, treadCount }: Flight, tread: number): TreadLayout[] {
  const center = interpolatePoint(inner, outer, 0.5);
  return Array.from({ length: treadCount }, (_, index) => {
    const distances = [index * tread, (index + 1) * tread];
    return {
      innerEdge: distances.map((distance) => offsetPoint(inner, direction, distance)),
      outerEdge: distances.map((distance) => offsetPoint(outer, direction, distance)),
      walkPoints: [offsetPoint(center, direction, (index + 0.5) * tread)],
    };
  });
}

/** Returns the landing that starts at `nearY`, and the start of the flight that leaves it. */
function layOutLanding(stair: StairPlan, nearY: number): [TreadLayout, Omit<Flight, 'treadCount'>] {
  const { width } = stair;
  const centerY = nearY + width / 2;
  const farY = nearY + width;
  const pivot: Point = [-width / 2, nearY];
  const nearCorner: Point = [width / 2, nearY];
  const farCorner: Point = [width / 2, farY];
  if (stair.shape === 'L') {
    const outer: Point = [-width / 2, farY];
    return [
      { innerEdge: [pivot], outerEdge: [nearCorner, farCorner, outer], walkPoints: [[0, centerY]] },
      { inner: pivot, outer, direction: [-1, 0] },
    ];
  }
  const outer: Point = [pivot[0] - width, nearY];
  return [
    {
      innerEdge: [pivot],
      outerEdge: [nearCorner, farCorner, [outer[0], farY], outer],
      walkPoints: [0, -width].map((x) => [x, centerY]),
    },
    { inner: pivot, outer, direction: [0, -1] },
  ];
}

function layOutFlights(stair: StairPlan, stepCount: number): StairLayout {
  const { width, tread } = stair;
  const hasLanding = stair.shape !== 'straight' && stepCount > 1;
  let flight: Flight = {
    inner: [-width / 2, 0],
    outer: [width / 2, 0],
    direction: [0, 1],
    treadCount: hasLanding ? Math.floor((stepCount - 1) / 2) : stepCount,
  };
  const treads = layOutFlight(flight, tread);
  if (hasLanding) {
    const [landing, flightStart] = layOutLanding(stair, flight.treadCount * tread);
    flight = { ...flightStart, treadCount: stepCount - flight.treadCount - 1 };
    treads.push(landing, ...layOutFlight(flight, tread));
  }
  const [topCenter] = treads[stepCount - 1].walkPoints;
  return {
    treads,
    builtTread: tread,
    entry: [0, -APPROACH_DISTANCE],
    exit: offsetPoint(topCenter, flight.direction, tread / 2 + APPROACH_DISTANCE),
    well: null,
  };
}

function layOutSpiral(
  { width, tread }: StairPlan,
  { stepCount, headroomStepCount }: StairSteps,
): StairLayout {
  const outerRadius = SPIRAL_COLUMN_RADIUS + width;
  const walkRadius = SPIRAL_COLUMN_RADIUS + width * SPIRAL_WALK_LINE_RATIO;
  const middleRadius = SPIRAL_COLUMN_RADIUS + width / 2;
  const center: Point = [-middleRadius, 0];
  const requestedAngle = toDegrees(tread / walkRadius);
  // A wider tread would bring the top landing too low over the steps beneath it.
  const headroomAngle = (360 - SPIRAL_LANDING_ANGLE) / Math.min(headroomStepCount, stepCount);
  const treadAngle = Math.min(requestedAngle, headroomAngle, MAX_SPIRAL_TREAD_ANGLE);
  const landingStart = (stepCount - 1) * treadAngle;
  const landingEnd = landingStart + SPIRAL_LANDING_ANGLE;

  const getPoint = (radius: number, angle: number): Point =>
    offsetPoint(center, getUnitVector(angle), radius);
  const getArc = (startAngle: number, endAngle: number): Point[] => {
    const segmentCount = Math.ceil((endAngle - startAngle) / MAX_ARC_SEGMENT_ANGLE);
    return Array.from({ length: segmentCount + 1 }, (_, index) =>
      getPoint(outerRadius, interpolateValue(startAngle, endAngle, index / segmentCount)),
    );
  };

  return {
    treads: Array.from({ length: stepCount }, (_, index) => {
      const startAngle = index * treadAngle;
      const endAngle = index === stepCount - 1 ? landingEnd : startAngle + treadAngle;
      return {
        innerEdge: [center],
        outerEdge: getArc(startAngle, endAngle),
        walkPoints: [getPoint(middleRadius, (startAngle + endAngle) / 2)],
      };
    }),
    builtTread: (tread * treadAngle) / requestedAngle,
    entry: [0, -APPROACH_DISTANCE],
    exit: getPoint(outerRadius + APPROACH_DISTANCE, (landingStart + landingEnd) / 2),
    well: { center, perimeter: getArc(landingEnd, landingStart + 360) },
  };
}

export function layOutStair(stair: StairPlan, steps: StairSteps): StairLayout {
  return stair.shape === 'spiral' ? layOutSpiral(stair, steps) : layOutFlights(stair, steps.stepCount);
}

/** Returns the treads of a short left-turning stair, from the lowest to the highest, for an illustration. */
export function getSampleTreads(shape: StairShape): Point[][] {
  const stepCount = SAMPLE_STEP_COUNTS[shape];
  const { treads } = layOutStair(
    { ...DEFAULT_STAIR_SIZE, shape },
    { stepCount, headroomStepCount: stepCount },
  );
  return treads.map(getTreadPolygon);
}
