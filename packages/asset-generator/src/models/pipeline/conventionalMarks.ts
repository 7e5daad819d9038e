import type { CatalogItem } from '@atrio/catalog';
import type { Point } from '@atrio/engine';
import { createCircle, getCellCenters, getPolarPoint } from '../kit';
import { closeRing } from './polylines';

const EDGE_MARGIN = 0.05;
const HANGER_SPACING = 0.12;

/** Returns lines that are centered on the origin and fit `halfWidth` and `halfDepth`. */
type MarkFactory = (halfWidth: number, halfDepth: number) => Point[][];

function createDiagonals(halfWidth: number, halfDepth: number): Point[][] {
  return [halfDepth, -halfDepth].map((y) => [
    [-halfWidth, -y],
    [halfWidth, y],
  ]);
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

function createSnowflake(halfWidth: number, halfDepth: number): Point[][] {
  const radius = 0.5 * Math.min(halfWidth, halfDepth);
  return [30, 90, 150].map((angle) => [getPolarPoint(radius, angle), getPolarPoint(-radius, angle)]);
}

function createDrum(halfWidth: number, halfDepth: number): Point[][] {
  return [0.8, 0.55].map((ratio) =>
    closeRing(createCircle({ radius: ratio * Math.min(halfWidth, halfDepth), segments: 20 })),
  );
}

const MARKS_BY_KIND = new Map<string, MarkFactory>([
  ['wardrobe', createHangers],
  ['wall-cabinet', createDiagonals],
  ['tall-cabinet', createDiagonals],
  ['shower', createDiagonals],
  ['refrigerator', createSnowflake],
  ['washing-machine', createDrum],
  ['dishwasher', createDrum],
]);

/** Returns the lines that drafting convention adds to an item whose top view is a plain rectangle. */
export function createConventionalMarks({ kind, footprint }: CatalogItem): Point[][] {
  return MARKS_BY_KIND.get(kind)?.(footprint.w / 2 - EDGE_MARGIN, footprint.d / 2 - EDGE_MARGIN) ?? [];
}
