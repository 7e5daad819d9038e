import type { Point } from '../../foundation/math/point';
import { orientCounterClockwise, removeCollinearPoints } from '../../foundation/math/polygon';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getCrossProduct, subtractVectors } from '../../foundation/math/vector';
import { toPoint3 } from '../../foundation/math/vector3';
import { SLAB_THICKNESS, type Floor } from '../../model/schemas/floorSchema';
import type { Stair } from '../../model/schemas/stairSchema';
import { MIN_HEADROOM, type SlabVoid } from '../railings/railing';
import { createRailingSegments } from '../railings/railingSegments';
import type { SpiralWell } from './stairLayout';
import type { StairTread } from './stairTread';

const COLLINEAR_CROSS_PRODUCT = 1e-8;

function areCollinear(a: Point, b: Point, c: Point): boolean {
  return Math.abs(getCrossProduct(subtractVectors(b, a), subtractVectors(c, b))) < COLLINEAR_CROSS_PRODUCT;
}

/**
 * Returns the corners of the path down the inner edges of `treads`, across the lowest riser and up the outer
 * edges. The edge that the two flights of a U share is traced twice and cancels out.
 */
function traceTreads(treads: StairTread[]): Point[] {
  const innerPoints = treads.flatMap((tread) => tread.innerEdge).reverse();
  const corners: Point[] = [];
  for (const point of [...innerPoints, ...treads.flatMap((tread) => tread.outerEdge)]) {
    while (
      corners.length > 1 &&
      areCollinear(corners[corners.length - 2], corners[corners.length - 1], point)
    ) {
      corners.pop();
    }
    corners.push(point);
  }
  return corners;
}

/** Returns the counter-clockwise outline of consecutive `treads`. A spiral's outline is its whole circle. */
export function getTreadsOutline(treads: StairTread[], well: SpiralWell | null): Point[] {
  const ring = well
    ? [...treads[treads.length - 1].outerEdge, ...well.perimeter.slice(1, -1)]
    : traceTreads(treads);
  return orientCounterClockwise(removeCollinearPoints(ring));
}

/** Returns the treads that would have less than `MIN_HEADROOM` under the slab of `floor`, or that pass through it. */
function getVoidTreads(treads: StairTread[], floor: Floor, level: number, riser: number): StairTread[] {
  // Headroom is measured from the line of the nosings, which is one riser above the back of a tread.
  const minElevation = floor.elevation + Math.min(level, 0) - SLAB_THICKNESS - MIN_HEADROOM - riser;
  const maxElevation = floor.elevation + level + SLAB_THICKNESS + 2 * riser;
  return treads.filter(({ elevation }) => elevation > minElevation && elevation < maxElevation);
}

interface VoidSource {
  treads: StairTread[];
  well: SpiralWell | null;
  builtRiser: number;
  turn: Stair['turn'];
}

/** Returns the void in the slab of `floor`, in a room at `level`. Its guard leaves the highest tread open as the exit. */
export function createStairVoid(
  { treads, well, builtRiser, turn }: VoidSource,
  floor: Floor,
  level: number,
): SlabVoid {
  const voidTreads = well ? treads : getVoidTreads(treads, floor, level, builtRiser);
  const isArrivalFloor = treads[treads.length - 1].elevation - floor.elevation - level < TOLERANCE;
  const polygon = getTreadsOutline(voidTreads, well);
  const getGuardPath = (): Point[] => {
    if (!well) return traceTreads(voidTreads.slice(0, -1));
    return [...(isArrivalFloor ? [well.center] : treads[treads.length - 1].outerEdge), ...well.perimeter];
  };
  const guardPath = getGuardPath().map((point) => toPoint3(point, floor.elevation + level));
  return { floor, polygon, guards: createRailingSegments(guardPath, turn === 'left' ? 'right' : 'left') };
}
