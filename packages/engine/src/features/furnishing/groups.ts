import { getItemSize } from '../../geometry/objects/objectGeometry';
import { applyPose } from '../../geometry/objects/volume';
import {
  createClearance,
  createFrontClearance,
  createPiece,
  createPieceAgainstWall,
  createRun,
  createStackedPiece,
  type FurnitureGroup,
  type Piece,
  type PieceFields,
} from './pieces';

export interface WallGroupOptions extends PieceFields {
  /** Free depth in front of the item, in meters. */
  clearance?: number;
  /** Items that stand on it, evenly spaced. */
  topIds?: string[];
  /** A wall item that hangs above it. */
  aboveId?: string;
  /** A seat in front of it. */
  seatId?: string;
}

interface TableGroupOptions {
  tableId: string;
  chairId: string;
  centerpieceId?: string;
  pendantId?: string;
  rugId?: string;
}

const DEFAULT_CLEARANCE = 0.65;
const GAP_ABOVE_FURNITURE = 0.08;
const SEAT_GAP = 0.01;
const SEAT_PITCH = 0.62;
/** Space behind a seat to pull it out. */
const SEAT_CLEARANCE = 0.3;
const MIN_WIDTH_FOR_END_SEATS = 1.9;
const RUG_MARGIN = 0.1;

/** Creates one item against a wall, with what stands on it, hangs above it and sits at it. */
export function createWallGroup(catalogId: string, options: WallGroupOptions = {}): FurnitureGroup {
  const { clearance = DEFAULT_CLEARANCE, topIds = [], aboveId, seatId, ...fields } = options;
  const base = createPieceAgainstWall(catalogId, fields);
  const extras = topIds.map((topId, index) => [
    createStackedPiece(topId, base, { x: base.width * ((index + 0.5) / topIds.length - 0.5) }),
  ]);
  if (aboveId) {
    const above = createPieceAgainstWall(aboveId);
    const tops = [base, ...extras.flat()].map(({ z, height }) => z + height + GAP_ABOVE_FURNITURE);
    extras.push([{ ...above, z: Math.max(above.z, ...tops) }]);
  }
  if (!seatId)
    return {
      pieces: [base],
      extras,
      clearances: clearance > 0 ? [createFrontClearance(base, clearance)] : [],
    };

  const seatDepth = getItemSize(seatId).depth;
  const seat = createPiece(seatId, { y: -(base.depth + SEAT_GAP + seatDepth / 2), rotation: 180 });
  return {
    pieces: [base, seat],
    extras,
    clearances: [createFrontClearance({ ...seat, rotation: 0 }, SEAT_CLEARANCE)],
  };
}

/** Creates a gapless run of units against a wall, from left to right as seen from the room. */
export function createRunGroup(catalogIds: string[], fields: PieceFields = {}): FurnitureGroup {
  const pieces = createRun(catalogIds.map((catalogId) => createPieceAgainstWall(catalogId, fields)));
  return { pieces, clearances: pieces.map((piece) => createFrontClearance(piece, DEFAULT_CLEARANCE)) };
}

function createSeatRow(chairId: string, seatCount: number, tableExtent: number, rotation: number): Piece[] {
  const chair = createPiece(chairId);
  const seats = Array.from({ length: seatCount }, () => ({
    ...chair,
    y: (tableExtent + chair.depth) / 2 + SEAT_GAP,
  }));
  return createRun(seats, Math.max(0, SEAT_PITCH - chair.width)).map((seat) =>
    applyPose(seat, { x: 0, y: 0, rotation }),
  );
}

/** Creates a table at the origin with as many chairs as it seats. */
export function createTableGroup({
  tableId,
  chairId,
  centerpieceId,
  pendantId,
  rugId,
}: TableGroupOptions): FurnitureGroup {
  const table = createPiece(tableId);
  const seatsPerSide = Math.max(1, Math.floor(table.width / SEAT_PITCH));
  const seatsPerEnd = seatsPerSide === 1 || table.width >= MIN_WIDTH_FOR_END_SEATS ? 1 : 0;
  const chairs = [
    ...[0, 180].flatMap((rotation) => createSeatRow(chairId, seatsPerSide, table.depth, rotation)),
    ...[90, 270].flatMap((rotation) => createSeatRow(chairId, seatsPerEnd, table.width, rotation)),
  ];
  const chairDepth = getItemSize(chairId).depth;
  const getArea = (margin: number): { width: number; depth: number } => ({
    width: table.width + 2 * (Math.max(seatsPerEnd * chairDepth, SEAT_CLEARANCE) + margin),
    depth: table.depth + 2 * (chairDepth + margin),
  });
  return {
    pieces: [table, ...chairs],
    clearances: chairs.map((chair) =>
      applyPose(
        createClearance({
          x: 0,
          y: (chair.depth + SEAT_CLEARANCE) / 2,
          width: chair.width,
          depth: SEAT_CLEARANCE,
        }),
        chair,
      ),
    ),
    extras: [
      centerpieceId ? [createStackedPiece(centerpieceId, table)] : [],
      pendantId ? [createPiece(pendantId)] : [],
      rugId ? [createPiece(rugId, getArea(RUG_MARGIN))] : [],
    ],
  };
}
