import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { getBounds, getBoundsCenter } from '../../foundation/math/bounds';
import type { Point, Point3 } from '../../foundation/math/point';
import { clampValue, interpolateValue } from '../../foundation/math/scalar';
import { addVectors, rotatePoint } from '../../foundation/math/vector';
import { toPlanPoint, toPoint3 } from '../../foundation/math/vector3';
import { getFloor, getSortedFloors } from '../../model/queries/floorQueries';
import { type Floor, MIN_FLOOR_HEIGHT } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Stair } from '../../model/schemas/stairSchema';
import { MIN_HEADROOM, type RailingSegment, type SlabVoid } from '../railings/railing';
import { createRailingSegments } from '../railings/railingSegments';
import { getLevelAt, hasLeveledRooms } from '../rooms/roomLevels';
import { layOutStair, type SpiralWell } from './stairLayout';
import { getTreadPolygon, type StairTread } from './stairTread';
import { createStairVoid, getTreadsOutline } from './stairVoids';

export interface StairGeometry {
  lowerFloor: Floor;
  upperFloor: Floor;
  /** Elevations of the floors of the rooms in which the stair starts and ends. */
  bottomElevation: number;
  topElevation: number;
  builtRiser: number;
  /** Tread depth on the walking line. A spiral reduces it where headroom requires. */
  builtTread: number;
  /** One for each riser, landings included. The last one is at `topElevation`. */
  treads: StairTread[];
  outline: Point[];
  well: SpiralWell | null;
  /** From a point on `lowerFloor` in front of the stair to a point on `upperFloor` beyond it. */
  walkLine: Point3[];
  railings: RailingSegment[];
  voids: SlabVoid[];
}

/** Review reports a built riser above this height. */
export const MAX_COMFORTABLE_RISER = 0.2;
export const TREAD_THICKNESS = 0.04;
const MAX_STEP_COUNT = 2_000;
/** Keeps a quotient such as 2.7 / 0.18 = 15.000000000000002 from adding a step. */
const STEP_COUNT_TOLERANCE = 1e-6;

/** Returns the line of the nosings above one side of `treads`. It is level across a landing. */
function getPitchLine(
  treads: StairTread[],
  edgeName: 'innerEdge' | 'outerEdge',
  isSpiral: boolean,
): Point3[] {
  return treads.slice(0, -1).flatMap((tread, treadIndex) => {
    const isLanding = !isSpiral && tread.innerEdge.length === 1;
    const endElevation = isLanding ? tread.elevation : treads[treadIndex + 1].elevation;
    const segmentCount = Math.max(tread[edgeName].length - 1, 1);
    return tread[edgeName].map((point, index) =>
      toPoint3(point, interpolateValue(tread.elevation, endElevation, index / segmentCount)),
    );
  });
}

const computeStairGeometry = memoizeByReference(
  (
    stair: Stair,
    lowerFloor: Floor,
    upperFloor: Floor,
    floors: Floor[],
    bottomLevel: number,
    topLevel: number,
  ): StairGeometry => {
    const bottomElevation = lowerFloor.elevation + bottomLevel;
    const topElevation = upperFloor.elevation + topLevel;
    const rise = topElevation - bottomElevation;
    const stepCount = clampValue(Math.ceil(rise / stair.riser - STEP_COUNT_TOLERANCE), 1, MAX_STEP_COUNT);
    const builtRiser = rise / stepCount;
    const headroomStepCount = Math.ceil((MIN_HEADROOM + TREAD_THICKNESS) / builtRiser);
    const layout = layOutStair(stair, { stepCount, headroomStepCount });

    const { turn } = stair;
    const toPlan = ([x, y]: Point): Point =>
      addVectors([stair.x, stair.y], rotatePoint([turn === 'left' ? x : -x, y], stair.rotation));
    const treads = layout.treads.map((tread, index): StairTread => {
      const innerEdge = tread.innerEdge.map(toPlan);
      const outerEdge = tread.outerEdge.map(toPlan);
      return {
        polygon: getTreadPolygon({ innerEdge, outerEdge }),
        elevation: topElevation - (stepCount - 1 - index) * builtRiser,
        innerEdge,
        outerEdge,
        walkPoints: tread.walkPoints.map(toPlan),
      };
    });
    const well = layout.well && {
      center: toPlan(layout.well.center),
      perimeter: layout.well.perimeter.map(toPlan),
    };

    return {
      lowerFloor,
      upperFloor,
      bottomElevation,
      topElevation,
      builtRiser,
      builtTread: layout.builtTread,
      treads,
      outline: getTreadsOutline(treads, well),
      well,
      walkLine: [
        toPoint3(toPlan(layout.entry), bottomElevation),
        ...treads.flatMap(({ walkPoints, elevation }) =>
          walkPoints.map((point) => toPoint3(point, elevation)),
        ),
        toPoint3(toPlan(layout.exit), topElevation),
      ],
      railings: [
        ...createRailingSegments(getPitchLine(treads, 'outerEdge', well !== null), turn),
        ...createRailingSegments(
          getPitchLine(treads, 'innerEdge', well !== null),
          turn === 'left' ? 'right' : 'left',
        ),
      ],
      voids: floors
        .filter(({ elevation }) => elevation > lowerFloor.elevation && elevation <= upperFloor.elevation)
        .map((floor) =>
          createStairVoid({ treads, well, builtRiser, turn }, floor, floor === upperFloor ? topLevel : 0),
        ),
    };
  },
);

/** Returns the steps of `stair`, which climb from the lower of its two floors to the higher one. */
export function getStairGeometry(project: Project, stair: Stair): StairGeometry {
  const [lowerFloor, upperFloor] = [
    getFloor(project, stair.floorId),
    getFloor(project, stair.toFloorId),
  ].sort((a, b) => a.elevation - b.elevation);
  const floors = getSortedFloors(project);
  const levelGeometry = computeStairGeometry(stair, lowerFloor, upperFloor, floors, 0, 0);
  if (!hasLeveledRooms(project)) return levelGeometry;
  const { walkLine } = levelGeometry;
  const bottomLevel = getLevelAt(project, lowerFloor.id, toPlanPoint(walkLine[0]));
  const topLevel = getLevelAt(project, upperFloor.id, toPlanPoint(walkLine[walkLine.length - 1]));
  const hasRise = upperFloor.elevation + topLevel - lowerFloor.elevation - bottomLevel >= MIN_FLOOR_HEIGHT;
  return hasRise
    ? computeStairGeometry(stair, lowerFloor, upperFloor, floors, bottomLevel, topLevel)
    : levelGeometry;
}

export function getStairOutline(project: Project, stair: Stair): Point[] {
  return getStairGeometry(project, stair).outline;
}

/** Returns the center of the smallest rectangle around `stair` that is aligned with its first flight. */
export function getStairCenter(project: Project, stair: Stair): Point {
  const alignedOutline = getStairOutline(project, stair).map((point) => rotatePoint(point, -stair.rotation));
  return rotatePoint(getBoundsCenter(getBounds(alignedOutline)), stair.rotation);
}
