import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import {
  createCenteredInterval,
  divideInterval,
  getValueRange,
  isInInterval,
  subtractIntervals,
  type Interval,
} from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { getPolygonEdges } from '../../foundation/math/polygon';
import { intersectSegments } from '../../foundation/math/segment';
import { toPoint3 } from '../../foundation/math/vector3';
import { createCylinder } from '../solids/primitives';
import type { Face } from '../solids/solid';
import type { WallPiece } from '../wall-pieces/wallPieces';
import { getWallPoint } from '../walls/wallAxis';
import { buildInfill, layOutFrame, type Bay, type FrameDimensions } from './frameLayout';
import type { GableStyle } from './gable';
import { buildGableFrame } from './gableFrame';
import { buildMembers, createMember, getMemberOutlines, type Member } from './wallMembers';

const FRAME: FrameDimensions = {
  postWidth: 0.09,
  maxPostSpacing: 1.2,
  trimmerWidth: 0.09,
  solePlateHeight: 0.09,
  topPlateHeight: 0.1,
};
/** Plaster covers the canes up to this share of the wall's height. */
const PLASTER_HEIGHT_RATIO = 0.48;
const PLASTER_THICKNESS_RATIO = 0.85;
/** Thickness of the daub that fills the gaps between the bare canes. */
const DAUB_THICKNESS = 0.012;
const RAIL_HEIGHT = 0.08;
const CANE_RADIUS = 0.036;
const CANE_SPACING = 0.075;
const CANE_SEGMENT_COUNT = 4;
const LATH_HEIGHT = 0.03;
const LATH_SPACING = 0.45;
const LATH_PROJECTION = 0.006;

/** Returns the heights that the convex `opening` covers at `distance`, which are none beside it. */
function getOpeningHeights(piece: WallPiece, opening: Point[], distance: number): Interval[] {
  const crossings = getPolygonEdges(opening).flatMap(
    ([start, end]) =>
      intersectSegments(start, end, [distance, 0], [distance, piece.geometry.wall.height])?.[1] ?? [],
  );
  return crossings.length > 1 ? [getValueRange(crossings)] : [];
}

function buildCanes(piece: WallPiece, bay: Bay, openings: Point[][], radius: number): Face[][] {
  const { geometry, elevation } = piece;
  const bayOpenings = bay.openings.length > 0 ? openings : [];
  return divideInterval(bay.distances, CANE_SPACING)
    .filter((distance) => isInInterval(distance, piece))
    .flatMap((distance) => {
      const position = getWallPoint(geometry.wall, distance);
      const gaps = bayOpenings.flatMap((opening) => getOpeningHeights(piece, opening, distance));
      return subtractIntervals(bay.heights, gaps).map(({ start, end }) =>
        createCylinder({
          start: toPoint3(position, elevation + start),
          end: toPoint3(position, elevation + end),
          radius,
          segmentCount: CANE_SEGMENT_COUNT,
          materialId: FIXTURE_APPEARANCES.cane.id,
        }),
      );
    });
}

/** Builds a light frame filled with canes, which are plastered below a rail and bound with laths above it. */
export function buildQuinchaWall(piece: WallPiece, openings: Point[][]): Face[][] {
  const { thickness, height } = piece.geometry.wall;
  const plasterHeight = height * PLASTER_HEIGHT_RATIO;
  const caneRadius = Math.min(CANE_RADIUS, thickness / 2 - 2 * LATH_PROJECTION);
  const frame = layOutFrame(piece, openings, FRAME);
  const obstacles = [...openings, ...getMemberOutlines(frame.members)];
  const createRail = ({ distances }: Bay, center: number, railHeight: number): Member =>
    createMember(piece, { distances, heights: createCenteredInterval(center, railHeight) }, obstacles);

  const caneBays = frame.bays.map((bay) => ({
    ...bay,
    heights: { start: plasterHeight, end: bay.heights.end },
  }));
  const members = [...frame.members, ...frame.bays.map((bay) => createRail(bay, plasterHeight, RAIL_HEIGHT))];
  const laths = caneBays.flatMap((bay) =>
    divideInterval(bay.heights, LATH_SPACING).map((center) => createRail(bay, center, LATH_HEIGHT)),
  );
  return [
    ...buildMembers(piece, members, thickness),
    ...buildInfill(piece, members, openings, thickness * PLASTER_THICKNESS_RATIO, {
      start: 0,
      end: plasterHeight,
    }),
    ...buildInfill(piece, members, openings, DAUB_THICKNESS, { start: plasterHeight, end: height }),
    ...caneBays.flatMap((bay) => buildCanes(piece, bay, openings, caneRadius)),
    ...buildMembers(piece, laths, 2 * (caneRadius + LATH_PROJECTION), FIXTURE_APPEARANCES.wood.id),
  ];
}

export const QUINCHA_GABLE: GableStyle = {
  coreThicknessRatio: PLASTER_THICKNESS_RATIO,
  buildTimbers: (gable) => buildGableFrame(gable, FRAME),
};
