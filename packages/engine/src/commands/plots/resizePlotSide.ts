import type { Point } from '../../foundation/math/point';
import { getSignedArea, isSelfIntersecting } from '../../foundation/math/polygon';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  getLeftNormal,
  offsetPoint,
  roundPoint,
  subtractVectors,
} from '../../foundation/math/vector';
import { getPlotSides } from '../../geometry/plots/plotGeometry';
import type { Plot } from '../../model/schemas/plotSchema';

/** Returns an outline for each unmeasured side that can take up the change, starting with the most opposite side. */
function getStretchedOutlines(plot: Plot, sideIndex: number, length: number): Point[][] {
  const sides = getPlotSides(plot);
  const side = sides[sideIndex];
  const direction = getDirection(...side.segment);
  const countSteps = (index: number): number => (index - sideIndex + sides.length) % sides.length;
  return [...sides.keys()]
    .filter((index) => index !== sideIndex && !sides[index].isMeasured)
    .sort((a, b) => getDotProduct(subtractVectors(sides[a].outward, sides[b].outward), side.outward))
    .map((freeIndex) =>
      plot.polygon.map((corner, index) =>
        index !== sideIndex && countSteps(index) <= countSteps(freeIndex)
          ? roundPoint(offsetPoint(corner, direction, length - side.length))
          : corner,
      ),
    );
}

/** Moves one corner until its sides have `lengths`. Returns no outline if they cannot meet. */
function getHingedOutlines(polygon: Point[], cornerIndex: number, lengths: number[]): Point[][] {
  const previousIndex = (cornerIndex + polygon.length - 1) % polygon.length;
  const [start, end] = [polygon[previousIndex], polygon[(cornerIndex + 1) % polygon.length]];
  const [startLength, endLength] = [lengths[previousIndex], lengths[cornerIndex]];
  const span = getDistance(start, end);
  const distance = (startLength ** 2 - endLength ** 2 + span ** 2) / (2 * span);
  if (!(Math.abs(distance) < startLength)) return [];
  const direction = getDirection(start, end);
  const sign = getCrossProduct(direction, subtractVectors(polygon[cornerIndex], start)) < 0 ? -1 : 1;
  const leftOffset = sign * Math.sqrt(startLength ** 2 - distance ** 2);
  const movedCorner = offsetPoint(
    offsetPoint(start, direction, distance),
    getLeftNormal(direction),
    leftOffset,
  );
  return [polygon.map((corner, index) => (index === cornerIndex ? roundPoint(movedCorner) : corner))];
}

/** Returns the outline in which a side has `length` and every measured side keeps its own, if there is one. */
export function resizePlotSide(plot: Plot, sideIndex: number, length: number): Point[] | undefined {
  const { polygon } = plot;
  const lengths = getPlotSides(plot).map((side, index) => (index === sideIndex ? length : side.length));
  return [
    ...getStretchedOutlines(plot, sideIndex, length),
    ...getHingedOutlines(polygon, sideIndex, lengths),
    ...getHingedOutlines(polygon, (sideIndex + 1) % polygon.length, lengths),
  ].find((outline) => !isSelfIntersecting(outline) && getSignedArea(outline) * getSignedArea(polygon) > 0);
}
