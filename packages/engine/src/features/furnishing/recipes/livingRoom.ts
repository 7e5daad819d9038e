import { isInInterval } from '../../../foundation/math/interval';
import { roundToStep, TOLERANCE } from '../../../foundation/math/scalar';
import { rotatePoint } from '../../../foundation/math/vector';
import { getItemSize } from '../../../geometry/objects/objectGeometry';
import { applyPose, getPosition } from '../../../geometry/objects/volume';
import { createRunGroup, createWallGroup } from '../groups';
import {
  createClearance,
  createPiece,
  createPieceAgainstWall,
  createStackedPiece,
  type FurnitureGroup,
  type Piece,
} from '../pieces';
import {
  getCenterCost,
  getFreeAreaCenter,
  getNearestDistance,
  placeAgainstWall,
  placeFreestanding,
  type PositionCost,
} from '../placement';
import type { RoomLayout } from '../roomLayout';
import { isAtAngle, isOnWallFace } from '../roomShell';
import {
  placeCeilingLight,
  placeCurtains,
  placeInCorner,
  placeOnFreeWall,
  placePicture,
  placePlant,
} from './decoration';

/** Distances in meters from the television's wall to the back of the sofa. */
const WALL_TO_WALL_SPAN = { start: 2.5, end: 4.6 };
const FREESTANDING_SPANS = [3.6, 3.1];
const MAX_CENTERED_OFFSET = 0.9;
const DOOR_DISTANCE_WEIGHT = 0.25;
const LEG_ROOM = 0.4;
const SIDE_GAP = 0.08;
const ARMCHAIR_GAP = 0.6;
const RUG_DEPTH = 1.9;
const RUG_MARGIN = 0.35;
const PICTURE_GAP = 0.35;
const TELEVISION_CLEARANCE = 0.6;
const MIN_TWO_ARMCHAIR_AREA = 22;
const MIN_PIANO_AREA = 42;
const MIN_SECOND_SEATING_AREA = 65;

/** Creates a sofa with its back at y = 0, and the tables, lamps, armchairs and rug around it. */
function createSeating(
  { selection, floorArea }: RoomLayout,
  sofaId: string,
  hasWall: boolean,
): Required<FurnitureGroup> {
  const sofa = createPieceAgainstWall(sofaId, { materialId: selection.fabricColor });
  const tableY = -(sofa.depth + LEG_ROOM + getItemSize(selection.coffeeTable).depth / 2);
  const table = createPiece(selection.coffeeTable, { y: tableY });
  const createEndPiece = (catalogId: string, sideSign: number): Piece =>
    createPiece(catalogId, {
      x: sideSign * ((sofa.width + getItemSize(catalogId).width) / 2 + SIDE_GAP),
      y: -sofa.depth / 2,
    });
  const sideTable = createEndPiece(selection.sideTable, 1);
  const armchairOffset = (table.width + getItemSize(selection.armchair).depth) / 2 + ARMCHAIR_GAP;
  const armchairs = (floorArea >= MIN_TWO_ARMCHAIR_AREA ? [-1, 1] : [-1]).map((sideSign) => [
    createPiece(selection.armchair, {
      x: sideSign * armchairOffset,
      y: tableY - SIDE_GAP,
      rotation: -90 * sideSign,
      materialId: selection.accentColor,
    }),
  ]);
  const rugs = [RUG_MARGIN, 0].map((margin) => [
    createPiece(selection.rug, {
      y: tableY,
      width: sofa.width + 2 * margin,
      depth: RUG_DEPTH - RUG_MARGIN + margin,
    }),
  ]);
  return {
    pieces: [sofa],
    clearances: [
      createClearance({ x: 0, y: -sofa.depth - LEG_ROOM / 2, width: table.width, depth: LEG_ROOM }),
    ],
    extras: [
      [table, createStackedPiece('book-stack', table)],
      ...rugs,
      [sideTable, createStackedPiece(selection.tableLamp, sideTable)],
      [createEndPiece(selection.floorLamp, -1)],
      ...armchairs,
      hasWall ? [createPieceAgainstWall(selection.picture, { z: sofa.height + PICTURE_GAP })] : [],
    ],
  };
}

/** Creates a television against the wall, and `seating` that faces it from `span` meters. */
function createTelevisionGroup(
  { selection }: RoomLayout,
  seating: Required<FurnitureGroup>,
  span: number,
): FurnitureGroup {
  const stand = createPieceAgainstWall(selection.tvStand);
  const seatingPose = { x: 0, y: -span, rotation: 180 };
  const viewArea = {
    x: 0,
    y: -stand.depth - TELEVISION_CLEARANCE / 2,
    width: stand.width,
    depth: TELEVISION_CLEARANCE,
  };
  return {
    pieces: [
      ...seating.pieces.map((piece) => applyPose(piece, seatingPose)),
      stand,
      createStackedPiece('tv', stand),
    ],
    clearances: [
      createClearance(viewArea),
      ...seating.clearances.map((area) => applyPose(area, seatingPose)),
    ],
    extras: seating.extras.map((extra) => extra.map((piece) => applyPose(piece, seatingPose))),
  };
}

/** Returns the distances between opposite walls that suit a sofa and a television. */
function getWallSpans({ sides }: RoomLayout): number[] {
  const spans = sides.flatMap((side) =>
    sides
      .filter((other) => isAtAngle(other, side, 180))
      .map((other) => -rotatePoint([other.x - side.x, other.y - side.y], -side.rotation)[1]),
  );
  return [...new Set(spans.map((span) => roundToStep(span, TOLERANCE)))].filter((span) =>
    isInInterval(span, WALL_TO_WALL_SPAN),
  );
}

/** `maxOffset` limits the distance of the television from the middle of its wall. */
function placeSeatingWithTelevision(layout: RoomLayout, sofaId: string, maxOffset: number): boolean {
  const getCost: PositionCost = (position) =>
    getCenterCost(position) > maxOffset
      ? Infinity
      : getCenterCost(position) - DOOR_DISTANCE_WEIGHT * getNearestDistance(position, layout.entrances);
  const halfWidth = getItemSize(sofaId).width / 2;
  const placeAtSpan = (span: number, hasWall: boolean): boolean =>
    placeAgainstWall(layout, [createTelevisionGroup(layout, createSeating(layout, sofaId, hasWall), span)], {
      getCost: (position) => {
        const backCorners = [-halfWidth, halfWidth].map((x) =>
          applyPose({ x, y: -span, rotation: 0 }, position),
        );
        const isValid =
          !hasWall || backCorners.every((corner) => isOnWallFace(getPosition(corner), layout.wallFaces));
        return isValid ? getCost(position) : Infinity;
      },
    });
  return (
    getWallSpans(layout).some((span) => placeAtSpan(span, true)) ||
    FREESTANDING_SPANS.some((span) => placeAtSpan(span, false))
  );
}

function placeSeating(layout: RoomLayout): boolean {
  const sofaIds = [layout.selection.sofa, 'sofa-loveseat'];
  return (
    sofaIds.some((sofaId) =>
      [MAX_CENTERED_OFFSET, Infinity].some((maxOffset) =>
        placeSeatingWithTelevision(layout, sofaId, maxOffset),
      ),
    ) ||
    placeAgainstWall(
      layout,
      sofaIds.map((sofaId) => createSeating(layout, sofaId, true)),
    ) ||
    placeFreestanding(
      layout,
      sofaIds.map((sofaId) => createSeating(layout, sofaId, false)),
    )
  );
}

export function furnishLivingRoom(layout: RoomLayout): void {
  const { selection, floorArea } = layout;
  placeSeating(layout);
  placeCurtains(layout);
  if (floorArea >= MIN_PIANO_AREA) placeInCorner(layout, [createWallGroup('piano-grand')]);
  if (floorArea >= MIN_SECOND_SEATING_AREA)
    placeFreestanding(layout, [createSeating(layout, 'sofa-loveseat', false)], {
      target: getFreeAreaCenter(layout),
    });
  placePlant(layout);
  if (floorArea >= MIN_TWO_ARMCHAIR_AREA) {
    placeOnFreeWall(layout, [
      createRunGroup([selection.bookcase, selection.bookcase]),
      createWallGroup(selection.bookcase),
    ]);
    placeOnFreeWall(layout, [
      createWallGroup(selection.sideboard, {
        topIds: [selection.tableLamp, selection.ornament],
        aboveId: selection.mirror,
      }),
    ]);
    placePlant(layout);
  } else {
    placeInCorner(layout, [createWallGroup(selection.bookcase)]);
  }
  placePicture(layout);
  placeCeilingLight(layout);
}
