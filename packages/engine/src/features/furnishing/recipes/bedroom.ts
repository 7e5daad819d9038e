import { pickRandom } from '../../../foundation/math/random';
import { getItemSize } from '../../../geometry/objects/objectGeometry';
import { applyPose, overlapsAny } from '../../../geometry/objects/volume';
import { createWallGroup } from '../groups';
import {
  createClearance,
  createPiece,
  createPieceAgainstWall,
  createStackedPiece,
  type FurnitureGroup,
} from '../pieces';
import {
  getCenterCost,
  getCornerCost,
  getNearestDistance,
  placeAgainstWall,
  placeFreestanding,
  type PositionCost,
} from '../placement';
import type { RoomLayout } from '../roomLayout';
import { placeCeilingLight, placeCurtains, placeInCorner, placeOnFreeWall, placePlant } from './decoration';
import { placeDesk } from './office';

/** -1 is the left of a bed and 1 its right, as seen from its foot. */
type SideSign = -1 | 1;

const UPHOLSTERED_BED_IDS = ['bed-upholstered', 'bed-single-upholstered'];
const MIN_DOUBLE_BEDROOM_AREA = 8.5;
const MIN_SUITE_AREA = 17;
const NIGHTSTAND_GAP = 0.04;
const BEDSIDE_WIDTH = 0.56;
const BEDSIDE_LENGTH = 1.1;
/** How far a rug extends beyond the bed, by preference. */
const RUG_MARGINS = [0.5, 0.3];
const RUG_DEPTH = 1.7;
const PICTURE_GAP = 0.25;
const WINDOW_BEHIND_BED_COST = 2;
const DOOR_DISTANCE_WEIGHT = 0.4;
const CORNER_GAP_WEIGHT = 2;
const CORNER_BED_VARIANTS: { openSide: SideSign; getAlignmentCost: PositionCost }[] = [
  { openSide: 1, getAlignmentCost: ({ leftGap }) => CORNER_GAP_WEIGHT * leftGap },
  { openSide: -1, getAlignmentCost: ({ rightGap }) => CORNER_GAP_WEIGHT * rightGap },
];

function createBedGroup(
  { selection, floorArea }: RoomLayout,
  bedId: string,
  openSides: SideSign[],
): FurnitureGroup {
  const bed = createPieceAgainstWall(bedId, {
    materialId: UPHOLSTERED_BED_IDS.includes(bedId) ? selection.fabricColor : undefined,
  });
  const nightstandOffset = (bed.width + getItemSize(selection.nightstand).width) / 2 + NIGHTSTAND_GAP;
  const nightstands = openSides.map((sign) =>
    createPieceAgainstWall(selection.nightstand, { x: sign * nightstandOffset }),
  );
  const extras = [[createPieceAgainstWall(selection.picture, { z: bed.height + PICTURE_GAP })]];
  if (openSides.length === 2) {
    const rugs = RUG_MARGINS.map((margin) =>
      createPiece(selection.rug, {
        y: RUG_DEPTH / 2 - bed.depth - margin,
        width: bed.width + 2 * margin,
        depth: RUG_DEPTH,
      }),
    );
    extras.push(...rugs.map((rug) => [rug]));
  }
  if (openSides.length === 2 && floorArea >= MIN_SUITE_AREA) {
    const bench = createPieceAgainstWall('bed-bench', { materialId: selection.fabricColor });
    extras.push([{ ...bench, y: bench.y - bed.depth - NIGHTSTAND_GAP }]);
  }
  return {
    pieces: [
      bed,
      ...nightstands,
      ...nightstands.map((nightstand) => createStackedPiece(selection.tableLamp, nightstand)),
    ],
    clearances: openSides.map((sign) =>
      createClearance({
        x: (sign * (bed.width + BEDSIDE_WIDTH)) / 2,
        y: -bed.depth / 2,
        width: BEDSIDE_WIDTH,
        depth: BEDSIDE_LENGTH,
      }),
    ),
    extras,
  };
}

/** Prefers a headboard on a solid wall, far from the door. */
function createBedCost({ windows, entrances }: RoomLayout, getAlignmentCost: PositionCost): PositionCost {
  const headboard = createClearance({ x: 0, y: 0, width: 1.6, depth: 0.2 });
  return (position) =>
    getAlignmentCost(position) +
    (overlapsAny(applyPose(headboard, position), windows) ? WINDOW_BEHIND_BED_COST : 0) -
    DOOR_DISTANCE_WEIGHT * getNearestDistance(position, entrances);
}

function placeWardrobe(layout: RoomLayout): boolean {
  const wardrobes = [layout.selection.wardrobe, 'wardrobe'].map((id) =>
    createWallGroup(id, { clearance: 0.6 }),
  );
  return placeInCorner(layout, wardrobes) || placeAgainstWall(layout, wardrobes, { getCost: getCornerCost });
}

/** Places a bed with one long side against a wall, and a nightstand on the other. */
function placeCornerBed(layout: RoomLayout, bedId: string, placeDependents?: () => boolean): boolean {
  return CORNER_BED_VARIANTS.some(({ openSide, getAlignmentCost }) =>
    placeAgainstWall(layout, [createBedGroup(layout, bedId, [openSide])], {
      getCost: createBedCost(layout, getAlignmentCost),
      placeDependents,
    }),
  );
}

/** Places a bed so that a wardrobe also fits, or else alone. `prefersCenter` first tries a nightstand on both sides. */
function placeBed(layout: RoomLayout, bedIds: string[], { prefersCenter = false } = {}): boolean {
  const centeredGroups = prefersCenter ? bedIds.map((id) => createBedGroup(layout, id, [-1, 1])) : [];
  const getCost = createBedCost(layout, getCenterCost);
  return [() => placeWardrobe(layout), undefined].some(
    (placeDependents) =>
      placeAgainstWall(layout, centeredGroups, { getCost, placeDependents }) ||
      bedIds.some((id) => placeCornerBed(layout, id, placeDependents)),
  );
}

function placeSingleBed(layout: RoomLayout, bedId: string): void {
  if (placeBed(layout, [...new Set([bedId, 'bed-single-storage'])])) return;
  placeAgainstWall(layout, [createWallGroup('bed-single-storage', { clearance: 0 })], {
    getCost: getCornerCost,
  });
}

export function furnishSingleBedroom(layout: RoomLayout): void {
  placeSingleBed(layout, layout.selection.singleBed);
  placeDesk(layout, ['desk-writing']);
  placeCurtains(layout);
  placeOnFreeWall(layout, [createWallGroup(layout.selection.bookcase)]);
  placeFreestanding(layout, [{ pieces: [createPiece('rug-round')] }], { maxDistance: 0.6 });
  placeCeilingLight(layout);
}

export function furnishChildBedroom(layout: RoomLayout): void {
  placeSingleBed(layout, pickRandom(layout.random, ['bunk-bed', 'house-bed', 'race-car-bed']));
  placeOnFreeWall(layout, [createWallGroup('childrens-desk', { seatId: 'childrens-chair' })]);
  placeCurtains(layout);
  placeOnFreeWall(layout, [createWallGroup('toy-bins', { aboveId: 'wall-shelf-hexagons' })]);
  placeInCorner(
    layout,
    ['play-tent', 'rocking-horse'].map((id) => createWallGroup(id, { clearance: 0 })),
  );
  placeFreestanding(layout, [{ pieces: [createPiece('rug-round')] }], { maxDistance: 0.6 });
  placeCeilingLight(layout);
}

export function furnishBedroom(layout: RoomLayout): void {
  const { selection, floorArea } = layout;
  if (
    floorArea < MIN_DOUBLE_BEDROOM_AREA ||
    !placeBed(layout, [...new Set([selection.doubleBed, 'bed-double'])], { prefersCenter: true })
  ) {
    furnishSingleBedroom(layout);
    return;
  }
  placeCurtains(layout);
  const dresserOptions = { topIds: [selection.ornament, 'photo-frame'], aboveId: selection.mirror };
  placeOnFreeWall(
    layout,
    [selection.dresser, 'dresser'].map((id) => createWallGroup(id, dresserOptions)),
  );
  if (floorArea >= MIN_SUITE_AREA)
    placeInCorner(layout, [createWallGroup(selection.armchair, { materialId: selection.accentColor })]);
  placePlant(layout);
  placeCeilingLight(layout);
}
