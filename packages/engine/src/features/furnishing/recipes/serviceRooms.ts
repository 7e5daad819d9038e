import { pickRandom } from '../../../foundation/math/random';
import { clampValue } from '../../../foundation/math/scalar';
import { getItemSize } from '../../../geometry/objects/objectGeometry';
import { applyPose, getPosition, type Volume } from '../../../geometry/objects/volume';
import { createRunGroup, createWallGroup } from '../groups';
import { createPiece, createPieceAgainstWall, type FurnitureGroup } from '../pieces';
import { getCornerCost, getLongestSideRotation, placeAgainstWall, placeFreestanding } from '../placement';
import type { RoomLayout } from '../roomLayout';
import { placeCeilingLight, placeInCorner, placeOnFreeWall, placePicture, placePlant } from './decoration';

const CAR_IDS = [
  'car-sedan',
  'car-hatchback',
  'car-station-wagon',
  'car-suv',
  'car-sports',
  'car-convertible',
];
const MIN_VEHICLE_DOOR_WIDTH = 2.2;
const PARKING_BAY_WIDTH = 2.4;
const MAX_BAYS_PER_DOOR = 6;
const BUMPER_GAP = 0.05;
const HALL_PASSAGE_WIDTH = 0.9;
const MAX_SHELVING_COUNT = 4;

function createCarAlternatives({ random }: RoomLayout): FurnitureGroup[] {
  return [pickRandom(random, CAR_IDS), 'car-hatchback', 'car-city'].map((id) => ({
    pieces: [createPiece(id)],
  }));
}

/** Places a car nose first in each bay behind `door`. Returns the number of cars. */
function placeCars(layout: RoomLayout, door: Volume): number {
  const bayCount = clampValue(Math.floor(door.width / PARKING_BAY_WIDTH), 1, MAX_BAYS_PER_DOOR);
  const bayOffsets = Array.from(
    { length: bayCount },
    (_, index) => door.width * ((index + 0.5) / bayCount - 0.5),
  );
  return bayOffsets.filter((x) =>
    createCarAlternatives(layout).some((car) => {
      const bay = applyPose(
        { x, y: -(door.depth + car.pieces[0].depth) / 2 - BUMPER_GAP, rotation: 0 },
        door,
      );
      return placeFreestanding(layout, [car], {
        target: getPosition(bay),
        rotations: [bay.rotation],
        maxDistance: 0.6,
      });
    }),
  ).length;
}

export function furnishGarage(layout: RoomLayout): void {
  const carCounts = layout.entrances
    .filter(({ width }) => width >= MIN_VEHICLE_DOOR_WIDTH)
    .map((door) => placeCars(layout, door));
  if (carCounts.every((carCount) => carCount === 0)) {
    placeFreestanding(layout, createCarAlternatives(layout), {
      rotations: [getLongestSideRotation(layout) + 90],
    });
  }
  for (const id of ['workbench', 'utility-shelving', 'tool-chest'])
    placeAgainstWall(layout, [createWallGroup(id, { clearance: 0.4 })], { getCost: getCornerCost });
  const bicycle = createPiece('bicycle-road', { y: -getItemSize('bicycle-road').width / 2, rotation: 90 });
  placeOnFreeWall(layout, [{ pieces: [bicycle] }]);
  placeCeilingLight(layout, 'ceiling-light-tube');
}

export function furnishLaundry(layout: RoomLayout): void {
  const materialId = layout.selection.cabinetColor;
  const runs = [
    ['washing-machine', 'tumble-dryer', 'kitchen-sink'],
    ['washing-machine', 'tumble-dryer'],
    ['laundry-stack'],
    ['washing-machine'],
  ].map((ids): FurnitureGroup => {
    const { pieces, clearances } = createRunGroup(ids);
    return {
      pieces: pieces.map((piece) => (piece.catalogId === 'kitchen-sink' ? { ...piece, materialId } : piece)),
      clearances,
      extras: pieces.map(({ x, width }) => [
        createPieceAgainstWall('kitchen-wall', { x, width, materialId }),
      ]),
    };
  });
  placeAgainstWall(layout, runs, { getCost: getCornerCost });
  for (const id of ['utility-shelving', 'ironing-board']) placeOnFreeWall(layout, [createWallGroup(id)]);
  placeInCorner(layout, [createWallGroup('laundry-basket', { clearance: 0 })]);
  placeCeilingLight(layout, 'ceiling-light');
}

export function furnishHall(layout: RoomLayout): void {
  const { selection } = layout;
  placeOnFreeWall(layout, [
    createWallGroup('console-table', {
      clearance: HALL_PASSAGE_WIDTH,
      topIds: [selection.tableLamp, selection.ornament],
      aboveId: selection.mirror,
    }),
    createWallGroup('shoe-cabinet', { clearance: HALL_PASSAGE_WIDTH, aboveId: selection.mirror }),
  ]);
  placePlant(layout);
  placePicture(layout);
  placeFreestanding(layout, [{ pieces: [createPiece('rug-runner')] }], { maxDistance: 0.5 });
  placeCeilingLight(layout);
}

export function furnishStorage(layout: RoomLayout): void {
  const shelving = createWallGroup('utility-shelving');
  for (let index = 0; index < MAX_SHELVING_COUNT; index++)
    placeAgainstWall(layout, [shelving], { getCost: getCornerCost });
  placeOnFreeWall(layout, [createWallGroup('vacuum-cleaner', { clearance: 0 })]);
  placeInCorner(layout, [createWallGroup('laundry-basket', { clearance: 0 })]);
  placeCeilingLight(layout, 'ceiling-light');
}
