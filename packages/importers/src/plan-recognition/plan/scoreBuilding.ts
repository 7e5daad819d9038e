import { sumBy } from '@atrio/engine';

import { getWeightedQuantile } from '../math/statistics';
import { type Building, isInFacade } from './building';

const MIN_CLEAR_DOOR_SCORE = 2.5;
/** In pixels. Smaller arcs match letters and textures by chance. */
const MIN_CLEAR_DOOR_WIDTH = 22;
/** In pixels. Thinner main walls are more likely single lines of another wall style. */
const MIN_USUAL_THICKNESS = 7;
const CONCLUSIVE_DOOR_COUNT = 3;
/** In square meters. With fewer doors, the partitions may be drawn in another style than the facade. */
const MAX_AREA_PER_DOOR = 25;
const MIN_REGULARITY = 0.4;
/** Relative to the side of a square with the area of all rooms. */
const MIN_LONG_WALL_RATIO = 0.13;
const MIN_LONG_WALL_ASPECT_RATIO = 4;
/** Relative to the picture. Boards and tiles can enclose a small area by chance, but have no door. */
const MIN_ROOM_AREA_FRACTIONS = { withDoor: 0.03, withoutDoor: 0.09 };
const BASE_DOOR_COUNT = 3;
const MAIN_THICKNESS_QUANTILE = 0.7;

function countClearDoors({ openings }: Building): number {
  return openings.filter(
    ({ symbol, length }) => symbol && symbol.score >= MIN_CLEAR_DOOR_SCORE && length >= MIN_CLEAR_DOOR_WIDTH,
  ).length;
}

function getMainThickness({ pieces }: Building): number {
  return getWeightedQuantile(
    pieces.map(({ length, thickness }) => ({ value: thickness, weight: length })),
    MAIN_THICKNESS_QUANTILE,
  );
}

/** Returns the fraction of the wall length that is in long straight walls. Misread furniture and textures have few. */
function getRegularity({ pieces, roomArea }: Building): number {
  const minLength = MIN_LONG_WALL_RATIO * Math.sqrt(roomArea);
  const longPieces = pieces.filter(
    ({ length, thickness }) => length >= Math.max(minLength, MIN_LONG_WALL_ASPECT_RATIO * thickness),
  );
  return sumBy(longPieces, ({ length }) => length) / sumBy(pieces, ({ length }) => length);
}

/** Returns how well `building` explains its picture, or 0 if it does not resemble a floor plan. */
export function scoreBuilding(building: Building): number {
  const { pieces, openings, exterior, roomArea } = building;
  const doorCount = countClearDoors(building);
  const minAreaFraction = MIN_ROOM_AREA_FRACTIONS[doorCount > 0 ? 'withDoor' : 'withoutDoor'];
  const isPlan =
    openings.some((opening) => isInFacade(opening, building)) &&
    roomArea >= minAreaFraction * exterior.data.length &&
    roomArea >= sumBy(pieces, ({ length, thickness }) => length * thickness) &&
    getRegularity(building) >= MIN_REGULARITY;
  if (!isPlan) return 0;
  return (
    roomArea *
    (BASE_DOOR_COUNT + doorCount) *
    getRegularity(building) ** 2 *
    Math.min(1, getMainThickness(building) / MIN_USUAL_THICKNESS) ** 2
  );
}

/** Returns true if no other wall style needs to be tried. */
export function isConclusive(building: Building): boolean {
  const area = building.roomArea / building.pixelsPerMeter ** 2;
  const expectedDoorCount = Math.min(CONCLUSIVE_DOOR_COUNT, area / MAX_AREA_PER_DOOR);
  return countClearDoors(building) >= expectedDoorCount && getMainThickness(building) >= MIN_USUAL_THICKNESS;
}
