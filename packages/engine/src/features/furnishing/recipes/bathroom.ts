import { createWallGroup, type WallGroupOptions } from '../groups';
import {
  createClearance,
  createFrontClearance,
  createPieceAgainstWall,
  type FurnitureGroup,
} from '../pieces';
import { getCornerCost, getNearestDistance, placeAgainstWall } from '../placement';
import type { RoomLayout } from '../roomLayout';
import { placeCeilingLight, placeInCorner, placeOnFreeWall, placePlant } from './decoration';

const MIN_SHOWER_AREA = 2.6;
const MIN_BATHTUB_AREA = 4.8;
const MIN_BATHTUB_AND_SHOWER_AREA = 7.5;
const MIN_DOUBLE_VANITY_AREA = 9;
/** The square in front of a fixture in which a person stands. */
const STANDING_SIZE = 0.56;
const COMPACT_SHOWER_SIZE = { width: 0.75, depth: 0.75 };
const STANDING_WIDTH = 0.66;
const ELBOW_SPACE_DEPTH = 0.4;
const BASIN_SIDE_GAP = 0.3;
const TOILET_BAY_WIDTH = 0.76;

function createFixtureGroup(catalogId: string, options?: WallGroupOptions): FurnitureGroup {
  const group = createWallGroup(catalogId, options);
  return {
    ...group,
    clearances: [createFrontClearance(group.pieces[0], STANDING_SIZE, STANDING_WIDTH)],
  };
}

function createToiletGroup(catalogId: string): FurnitureGroup {
  const toilet = createPieceAgainstWall(catalogId);
  const holder = createPieceAgainstWall('toilet-paper-holder');
  const sideWidth = (TOILET_BAY_WIDTH - toilet.width) / 2;
  const sideClearances = [-1, 1].map((sign) =>
    createClearance({
      x: (sign * (toilet.width + sideWidth)) / 2,
      y: ELBOW_SPACE_DEPTH / 2 - toilet.depth,
      width: sideWidth,
      depth: ELBOW_SPACE_DEPTH,
    }),
  );
  return {
    pieces: [toilet],
    clearances: [createFrontClearance(toilet, STANDING_SIZE, STANDING_SIZE), ...sideClearances],
    extras: [[{ ...holder, x: (toilet.width + holder.width) / 2 }]],
  };
}

function placeToilet(layout: RoomLayout): boolean {
  return placeAgainstWall(layout, [...new Set([layout.selection.toilet, 'toilet'])].map(createToiletGroup), {
    getCost: (position) => (getCornerCost(position) - getNearestDistance(position, layout.entrances)) / 2,
  });
}

function placeBasinAndToilet(layout: RoomLayout): boolean {
  const { selection, floorArea, windows } = layout;
  const basinIds = [
    floorArea >= MIN_DOUBLE_VANITY_AREA ? 'vanity-double' : selection.basin,
    'vanity',
    'washbasin-wall',
  ];
  return placeAgainstWall(
    layout,
    [...new Set(basinIds)].map((id) => createFixtureGroup(id, { aboveId: selection.mirror })),
    {
      // A window above the basin would leave no wall for its mirror.
      getCost: (position) =>
        -2 * Math.min(1, getNearestDistance(position, windows)) -
        Math.min(BASIN_SIDE_GAP, getCornerCost(position)),
      placeDependents: () => placeToilet(layout),
    },
  );
}

/** The models of showers and bathtubs have their fittings on the left, so they belong in a left corner. */
function placeBath(
  layout: RoomLayout,
  alternatives: FurnitureGroup[],
  placeDependents?: () => boolean,
): boolean {
  return placeAgainstWall(layout, alternatives, {
    getCost: (position) =>
      position.leftGap > 0 ? Infinity : -getNearestDistance(position, layout.entrances),
    placeDependents,
  });
}

export function furnishBathroom(layout: RoomLayout): void {
  const { selection, floorArea } = layout;
  const bathtubs = [...new Set([selection.bathtub, 'bathtub'])].map((id) => createFixtureGroup(id));
  const showers = [
    createFixtureGroup(selection.shower),
    createFixtureGroup('shower-square'),
    createFixtureGroup('shower-quadrant', COMPACT_SHOWER_SIZE),
  ];
  const placeFixtures = (): boolean => placeBasinAndToilet(layout);
  const hasBathtub = floorArea >= MIN_BATHTUB_AREA && placeBath(layout, bathtubs, placeFixtures);
  const hasBath = hasBathtub || (floorArea >= MIN_SHOWER_AREA && placeBath(layout, showers, placeFixtures));
  if (!hasBath && !placeFixtures()) placeToilet(layout);

  if (floorArea >= MIN_BATHTUB_AND_SHOWER_AREA) {
    if (hasBathtub) placeBath(layout, showers);
    placeInCorner(layout, [createWallGroup('linen-tower')]);
    placePlant(layout);
  }
  placeOnFreeWall(
    layout,
    ['towel-rail-heated', 'towel-bar'].map((id) => createWallGroup(id, { clearance: 0.3 })),
  );
  placeCeilingLight(layout, 'ceiling-light');
}
