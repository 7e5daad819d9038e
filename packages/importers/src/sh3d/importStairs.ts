import {
  clampValue,
  createId,
  DEFAULT_STAIR_SIZE,
  flatMapInSteps,
  getStairCenter,
  MAX_COMFORTABLE_RISER,
  roundCoordinate,
  roundPoint,
  SPIRAL_COLUMN_RADIUS,
  stairSchema,
  subtractVectors,
  type Floor,
  type Project,
  type Stair,
  type StairShape,
  type Task,
} from '@atrio/engine';

import type { HomePiece } from './homeSchema';
import type { PlacedItem } from './importFloors';
import type { ImportReport } from './importReport';
import { isPieceNamed } from './itemNames';

const STAIR_PATTERN = /\b(stair(s|case|way)?$|escalera|escalier|escada)|treppe$/;
const SPIRAL_PATTERN = /spiral|caracol|colimacon|helic|wendel|chiocciola/;
/** A lower flight is imported as steps from the catalog. */
const MIN_STAIR_HEIGHT = 1.5;
/** A stair can end this far below the floor that it serves. */
const MAX_TOP_GAP = 0.6;
const MAX_FLIGHT_WIDTH = 1.4;
const MIN_STRAIGHT_ASPECT_RATIO = 2;
const MAX_U_SHAPE_WIDTH = 2.4;
const L_SHAPE_PATTERN = /quarter|quart|corner|\bl\b/;

export function isStairPiece(piece: HomePiece): boolean {
  return (
    piece.height >= MIN_STAIR_HEIGHT &&
    (piece.staircaseCutOutShape !== undefined || isPieceNamed(piece, STAIR_PATTERN))
  );
}

/** The file has only the name and the bounding box of a stair. */
function inferShape(piece: HomePiece): StairShape {
  if (isPieceNamed(piece, SPIRAL_PATTERN)) return 'spiral';
  if (piece.width <= MAX_FLIGHT_WIDTH || piece.depth >= MIN_STRAIGHT_ASPECT_RATIO * piece.width)
    return 'straight';
  return piece.width > MAX_U_SHAPE_WIDTH || isPieceNamed(piece, L_SHAPE_PATTERN) ? 'L' : 'U';
}

/** Returns the flight width and the tread at which a stair fills the bounding box of a piece. */
function fitFlights(
  shape: StairShape,
  { width, depth }: HomePiece,
  stepCount: number,
): Pick<Stair, 'width' | 'tread'> {
  const flightStepCount = Math.floor(stepCount / 2);
  const shorterSide = Math.min(width, depth);
  switch (shape) {
    case 'straight':
      return { width, tread: depth / stepCount };
    case 'L':
      return {
        width: DEFAULT_STAIR_SIZE.width,
        tread: (shorterSide - DEFAULT_STAIR_SIZE.width) / flightStepCount,
      };
    case 'U':
      return { width: shorterSide / 2, tread: (depth - shorterSide / 2) / flightStepCount };
    case 'spiral':
      return { width: shorterSide / 2 - SPIRAL_COLUMN_RADIUS, tread: DEFAULT_STAIR_SIZE.tread };
  }
}

function clampToSchema(field: 'width' | 'tread', value: number): number {
  const { minValue, maxValue } = stairSchema.shape[field];
  return roundCoordinate(clampValue(value, minValue ?? value, maxValue ?? value));
}

/** Returns the stair that replaces `piece`, or undefined if it would start outside the coordinate range. */
function createStair(project: Project, piece: PlacedItem<HomePiece>, upperFloor: Floor): Stair | undefined {
  const shape = inferShape(piece);
  const stepCount = Math.ceil(
    roundCoordinate((upperFloor.elevation - piece.floor.elevation) / MAX_COMFORTABLE_RISER),
  );
  const { width, tread } = fitFlights(shape, piece, stepCount);
  const stairAtOrigin = stairSchema.parse({
    id: createId(),
    floorId: piece.floor.id,
    toFloorId: upperFloor.id,
    shape,
    x: 0,
    y: 0,
    rotation: piece.angle,
    width: clampToSchema('width', width),
    riser: MAX_COMFORTABLE_RISER,
    tread: clampToSchema('tread', tread),
    turn: piece.modelMirrored ? 'right' : 'left',
  });
  const [x, y] = roundPoint(subtractVectors([piece.x, piece.y], getStairCenter(project, stairAtOrigin)));
  return stairSchema.safeParse({ ...stairAtOrigin, x, y }).data;
}

/** `project.floors` must be in ascending order. */
export function importStairs(
  project: Project,
  pieces: PlacedItem<HomePiece>[],
  report: ImportReport,
): Task<Stair[]> {
  return flatMapInSteps(pieces, (piece) => {
    const item = { kind: 'stair', name: piece.name } as const;
    const bottom = piece.floor.elevation + Math.max(0, piece.elevation);
    const upperFloor = project.floors.find(
      ({ elevation }) =>
        elevation >= bottom + MIN_STAIR_HEIGHT / 2 && elevation <= bottom + piece.height + MAX_TOP_GAP,
    );
    const stair = upperFloor && createStair(project, piece, upperFloor);
    if (!stair) {
      report.skippedItems.push({ ...item, reason: upperFloor ? 'invalidValues' : 'noFloorAbove' });
      return [];
    }
    report.adjustedItems.push({ ...item, reason: 'stairRebuilt' });
    return [stair];
  });
}
