import {
  getBounds,
  getBoundsCorners,
  getDotProduct,
  getStairGeometry,
  type Project,
  rotatePoint,
  type Stair,
  subtractVectors,
} from '@atrio/engine';

import type { AxisSurvey } from './axisSurvey';
import { createChain, type InsideChain, TICK_TOLERANCE } from './chain';

/** Returns the width and the position of the first riser of `stair`, and the size of the rectangle around its flights. */
export function createStairChains(project: Project, stair: Stair, surveys: AxisSurvey[]): InsideChain[] {
  const { treads, outline, well } = getStairGeometry(project, stair);
  const [inner, outer] = [treads[0].innerEdge[0], treads[0].outerEdge[0]];
  const isSquare = surveys.some(
    ({ direction }) => Math.abs(getDotProduct(subtractVectors(outer, inner), direction)) <= TICK_TOLERANCE,
  );
  const ties = (isSquare ? [[inner, outer]] : [[inner], [outer]]).flatMap((points) =>
    surveys.flatMap((survey) => survey.locateAny(points)),
  );
  const width: InsideChain = { ...createChain(outer, inner), side: stair.turn };
  if (well) return [width, ...ties];

  const [, frontRight, backRight, backLeft] = getBoundsCorners(
    getBounds(outline.map((point) => rotatePoint(point, -stair.rotation))),
  ).map((corner) => rotatePoint(corner, stair.rotation));
  const length: InsideChain = { ...createChain(frontRight, backRight), side: 'either' };
  const overallWidth: InsideChain = { ...createChain(backLeft, backRight), side: 'either' };
  return [width, length, ...(stair.shape === 'straight' ? [] : [overallWidth]), ...ties];
}
