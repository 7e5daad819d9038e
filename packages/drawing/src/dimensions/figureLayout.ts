import { type Bounds, createRectangle, getBounds, getBoundsCenter, type Point } from '@atrio/engine';
import RBush from 'rbush';

import { getTextBounds, measureText } from '../primitives/measureText';
import type { TextPrimitive } from '../primitives/primitive';

interface Obstacle extends Bounds {
  outline: Point[];
  cost: number;
}

/** The cost of covering each kind of obstacle. */
export const OBSTACLE_COSTS = { symbol: 1, line: 3, solid: 1000 };
/** Clearance at the ends of a text, and above and below it, as multiples of its font size. */
const TEXT_MARGINS = { end: 0.2, side: 0.1 };

/** Returns true if a normal of an edge of `a` separates `a` from `b`. */
function hasSeparatingEdge(a: Point[], b: Point[]): boolean {
  for (let index = 0; index < a.length; index++) {
    const next = a[(index + 1) % a.length];
    const normalX = next[1] - a[index][1];
    const normalY = a[index][0] - next[0];
    let maxA = -Infinity;
    let minB = Infinity;
    for (let i = 0; i < a.length; i++) maxA = Math.max(maxA, a[i][0] * normalX + a[i][1] * normalY);
    for (let i = 0; i < b.length; i++) minB = Math.min(minB, b[i][0] * normalX + b[i][1] * normalY);
    if (minB > maxA) return true;
  }
  return false;
}

/** Returns the rotated rectangle that `text` occupies with its clearance. */
export function getTextOutline(primitive: TextPrimitive): Point[] {
  const { text, size, rotation } = primitive;
  return createRectangle(
    getBoundsCenter(getTextBounds(primitive)),
    measureText(text, size) + 2 * TEXT_MARGINS.end * size,
    (1 + 2 * TEXT_MARGINS.side) * size,
    rotation,
  );
}

/**
 * Tracks what a drawing's figures must avoid. Outlines are segments or convex counter-clockwise polygons at any angle,
 * because the bounds of a slanted wall would cover the rooms beside it.
 */
export class FigureLayout {
  private readonly index = new RBush<Obstacle>();

  /** No figure is placed outside `limits`. */
  constructor(private readonly limits: Bounds) {}

  clone(): FigureLayout {
    const layout = new FigureLayout(this.limits);
    layout.index.load(this.index.all());
    return layout;
  }

  addObstacle(outline: Point[], cost: number = OBSTACLE_COSTS.solid): void {
    this.index.insert({ ...getBounds(outline), outline, cost });
  }

  /** Returns the total cost of the obstacles that `outline` overlaps. */
  getCost(outline: Point[]): number {
    const bounds = getBounds(outline);
    const { minX, minY, maxX, maxY } = this.limits;
    if (bounds.minX < minX || bounds.minY < minY || bounds.maxX > maxX || bounds.maxY > maxY) return Infinity;
    let cost = 0;
    for (const obstacle of this.index.search(bounds)) {
      if (!hasSeparatingEdge(outline, obstacle.outline) && !hasSeparatingEdge(obstacle.outline, outline))
        cost += obstacle.cost;
    }
    return cost;
  }

  /**
   * Reserves and returns the candidate with the least sum of `penalty` and cost, or undefined if all cover something solid.
   * `candidates` must be in ascending order of `penalty`.
   */
  placeBest<Candidate extends { penalty: number }>(
    candidates: Candidate[],
    getOutline: (candidate: Candidate) => Point[],
  ): Candidate | undefined {
    let best: Candidate | undefined;
    let bestCost = OBSTACLE_COSTS.solid;
    for (const candidate of candidates) {
      if (candidate.penalty >= bestCost) break;
      const cost = candidate.penalty + this.getCost(getOutline(candidate));
      if (cost < bestCost) [best, bestCost] = [candidate, cost];
    }
    if (best) this.addObstacle(getOutline(best));
    return best;
  }
}
