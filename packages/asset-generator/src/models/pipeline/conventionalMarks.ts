import type { CatalogItem } from '@atrio/catalog';
import {
  findMinimum,
  getVectorAngle,
  getVectorLength,
  groupItems,
  normalizeDegrees,
  scaleVector,
  type Point,
  type Region,
} from '@atrio/engine';
import { createCircle, getCellCenters, getPolarPoint, type PlanMarks } from '../kit';
import { clipPolylines, closeRing } from './polylines';

const EDGE_MARGIN = 0.05;
const HANGER_SPACING = 0.12;
const BOOK_SPACING = 0.07;
const DRAIN_RADIUS = 0.05;
const CROWN_RAY_SPACING_DEGREES = 30;

/** Returns lines that are centered on the origin and fit `halfWidth` and `halfDepth`. */
type MarkFactory = (halfWidth: number, halfDepth: number) => Point[][];

function createCircleLine(radius: number): Point[] {
  return closeRing(createCircle({ radius, segments: 20 }));
}

function createDiagonals(halfWidth: number, halfDepth: number): Point[][] {
  return [halfDepth, -halfDepth].map((y) => [
    [-halfWidth, -y],
    [halfWidth, y],
  ]);
}

function createShowerMarks(halfWidth: number, halfDepth: number): Point[][] {
  return [...createDiagonals(halfWidth, halfDepth), createCircleLine(DRAIN_RADIUS)];
}

function createLampMarks(halfWidth: number, halfDepth: number): Point[][] {
  const radius = 0.7 * Math.min(halfWidth, halfDepth);
  return [...createDiagonals(radius, radius), createCircleLine(radius)];
}

function createHangers(halfWidth: number, halfDepth: number): Point[][] {
  const [slant, reach] = getPolarPoint(0.75 * halfDepth, 80);
  const hangerPositions = getCellCenters(Math.round((2 * halfWidth) / HANGER_SPACING), 2 * halfWidth);
  const rail: Point[] = [
    [-halfWidth, 0],
    [halfWidth, 0],
  ];
  return [
    rail,
    ...hangerPositions.map((x): Point[] => [
      [x - slant, -reach],
      [x + slant, reach],
    ]),
  ];
}

function createBooks(halfWidth: number, halfDepth: number): Point[][] {
  const bookPositions = getCellCenters(Math.round((2 * halfWidth) / BOOK_SPACING), 2 * halfWidth);
  return bookPositions.map((x, index) => [
    [x, halfDepth],
    [x, -halfDepth * (index % 3 === 0 ? 0.3 : 0.7)],
  ]);
}

function createSnowflake(halfWidth: number, halfDepth: number): Point[][] {
  const radius = 0.5 * Math.min(halfWidth, halfDepth);
  return [30, 90, 150].map((angle) => [getPolarPoint(radius, angle), getPolarPoint(-radius, angle)]);
}

function createDrum(halfWidth: number, halfDepth: number): Point[][] {
  return [0.8, 0.55].map((ratio) => createCircleLine(ratio * Math.min(halfWidth, halfDepth)));
}

const MARK_FACTORIES: Record<PlanMarks, MarkFactory> = {
  books: createBooks,
  diagonals: createDiagonals,
  drum: createDrum,
  hangers: createHangers,
  lamp: createLampMarks,
  shower: createShowerMarks,
  snowflake: createSnowflake,
};

/** Returns the lines that drafting convention draws in place of a top view, clipped to `silhouette`. */
export function createConventionalMarks(
  planMarks: PlanMarks,
  { w, d }: CatalogItem['footprint'],
  silhouette: Region[],
): Point[][] {
  return clipPolylines(MARK_FACTORIES[planMarks](w / 2 - EDGE_MARGIN, d / 2 - EDGE_MARGIN), silhouette);
}

/** Returns a plant's symbol: a trunk, and a ray towards the farthest point of `crown` in each sector. */
export function createCrownMarks(crown: Point[]): Point[][] {
  const sectors = groupItems(crown, (point) =>
    Math.floor(normalizeDegrees(getVectorAngle(point)) / CROWN_RAY_SPACING_DEGREES),
  );
  const tips = [...sectors.values()].map(
    (points) => findMinimum(points, (point) => -getVectorLength(point)) ?? points[0],
  );
  const rays = tips.map((tip) => [scaleVector(tip, 0.16), scaleVector(tip, 0.8)]);
  return [createCircleLine(0.07 * Math.max(...tips.map(getVectorLength))), ...rays];
}
