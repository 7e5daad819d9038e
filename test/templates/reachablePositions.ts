import {
  expandBounds,
  getBounds,
  getBoundsCorners,
  getStructureBounds,
  getUnitVector,
  isPointInBounds,
  scaleVector,
  toPlanPoint,
  type Point3,
} from '@atrio/engine';
import type { WalkWorld } from '@atrio/scene';

const STEP_LENGTH = 0.35;
const CELL_SIZE = 0.3;
const STEPS = [0, 90, 180, 270].map((heading) => scaleVector(getUnitVector(heading), STEP_LENGTH));
/** Leaves room to walk around the building. */
const SEARCH_MARGIN = 1.5;

/** Yields the positions that the walk camera can reach from `start`, by a breadth-first search of its own steps. */
export function* findReachablePositions(world: WalkWorld, start: Point3): Generator<Point3> {
  const corners = getBoundsCorners(getStructureBounds(world.project)!);
  const bounds = expandBounds(getBounds([start, ...corners]), SEARCH_MARGIN);
  const visitedCells = new Set<string>();
  const queue = [start];
  for (const position of queue) {
    yield position;
    for (const step of STEPS) {
      const next = world.moveWalker(position, step);
      const cell = next.map((coordinate) => Math.round(coordinate / CELL_SIZE)).join();
      if (visitedCells.has(cell) || !isPointInBounds(toPlanPoint(next), bounds)) continue;
      visitedCells.add(cell);
      queue.push(next);
    }
  }
}
