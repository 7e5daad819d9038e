import {
  clampValue,
  createId,
  doesOpeningFit,
  doIntervalsOverlap,
  findFreeOffset,
  findMinimum,
  flatMapInSteps,
  getDotProduct,
  getIntervalLength,
  getUnitVector,
  getWallDirection,
  getWallLength,
  getWallPoint,
  RECTANGLE_FIELDS,
  roundCoordinate,
  subtractIntervals,
  TOLERANCE,
  toWallCoordinates,
  type Opening,
  type OpeningRectangle,
  type Task,
  type Wall,
} from '@atrio/engine';

import type { HomePiece } from './homeSchema';
import type { PlacedItem } from './importFloors';
import type { ImportReport } from './importReport';
import type { ImportedWall } from './importWalls';
import { createHostFinder, type OpeningHost } from './openingHosts';
import { chooseOpeningStyle, isBareFrame } from './openingStyles';

/** Frames of adjacent openings overlap by up to this length. */
const MAX_SLIDE_DISTANCE = 0.2;
/** An opening that would keep less of its height beside another one is a duplicate. */
const MIN_TRIMMED_HEIGHT_RATIO = 0.5;
const MIN_REPORTED_CHANGE = 0.005;
const MIN_LAYER_COVERAGE = 0.9;
const LAYER_STYLE_IDS = { door: 'door-doorway', window: 'window-picture' };

function clampToWall(cutOut: OpeningRectangle, wall: Wall): OpeningRectangle {
  const wallLength = getWallLength(wall);
  const width = Math.min(cutOut.width, wallLength);
  const sill = Math.max(cutOut.sill, 0);
  return {
    offset: roundCoordinate(clampValue(cutOut.offset, 0, wallLength - width)),
    width: roundCoordinate(width),
    sill: roundCoordinate(sill),
    height: roundCoordinate(Math.min(cutOut.sill + cutOut.height, wall.height) - sill),
  };
}

/** Returns `rectangle` without the heights that `neighbors` occupy, as for a fanlight that overlaps its door. */
function trimHeight(rectangle: OpeningRectangle, neighbors: Opening[]): OpeningRectangle | null {
  const { offset, width, sill, height } = rectangle;
  const occupiedHeights = neighbors
    .filter((other) =>
      doIntervalsOverlap(
        { start: offset, end: offset + width },
        { start: other.offset, end: other.offset + other.width },
      ),
    )
    .map((other) => ({ start: other.sill, end: other.sill + other.height }));
  const freeHeights = subtractIntervals({ start: sill, end: sill + height }, occupiedHeights);
  const largest = findMinimum(freeHeights, (interval) => -getIntervalLength(interval));
  if (!largest || getIntervalLength(largest) < MIN_TRIMMED_HEIGHT_RATIO * height) return null;
  return {
    ...rectangle,
    sill: roundCoordinate(largest.start),
    height: roundCoordinate(getIntervalLength(largest)),
  };
}

function fitOpening(cutOut: OpeningRectangle, wall: Wall, neighbors: Opening[]): OpeningRectangle | null {
  const rectangle = clampToWall(cutOut, wall);
  if (doesOpeningFit(rectangle, wall, neighbors)) return rectangle;
  const offset = findFreeOffset(rectangle, wall, neighbors);
  const canSlide = offset !== undefined && Math.abs(offset - rectangle.offset) <= MAX_SLIDE_DISTANCE;
  return canSlide ? { ...rectangle, offset } : trimHeight(rectangle, neighbors);
}

function getSwing(
  { sashes, angle, modelMirrored }: HomePiece,
  wall: Wall,
): Pick<Opening, 'hingeSide' | 'swingSide'> {
  const sash = sashes.at(0);
  // The back of a piece that points along its wall is on the wall's left.
  const isAlongWall = getDotProduct(getUnitVector(angle), getWallDirection(wall)) > 0;
  const isHingedOnLeft = (!sash || sash.xAxis < 0.5) !== modelMirrored;
  const opensBackwards = sash !== undefined && getUnitVector((sash.startAngle + sash.endAngle) / 2)[1] > 0;
  return {
    hingeSide: isHingedOnLeft === isAlongWall ? 'start' : 'end',
    swingSide: opensBackwards === isAlongWall ? 'left' : 'right',
  };
}

/** Of two pieces in the same place, the larger one is kept, and a door rather than the frame around it. */
function sortByPrecedence(pieces: PlacedItem<HomePiece>[]): PlacedItem<HomePiece>[] {
  return pieces
    .map((piece) => ({ piece, precedence: isBareFrame(piece) ? 0 : piece.width * piece.height }))
    .sort((a, b) => b.precedence - a.precedence)
    .map(({ piece }) => piece);
}

/** Returns true if `other` is a further layer of the wall of `host`, such as insulation, that would block the opening. */
function isParallelLayer(host: OpeningHost, other: OpeningHost): boolean {
  const [, leftOffset] = toWallCoordinates(other.wall, getWallPoint(host.wall, host.cutOut.offset));
  const contactDistance = (host.wall.thickness + other.wall.thickness) / 2;
  return other.coverage >= MIN_LAYER_COVERAGE && Math.abs(leftOffset) >= contactDistance - TOLERANCE;
}

export function importOpenings(
  pieces: PlacedItem<HomePiece>[],
  walls: ImportedWall[],
  report: ImportReport,
): Task<Opening[]> {
  const findHosts = createHostFinder(walls);
  const openingsByWall = new Map<Wall, Opening[]>();

  /** Returns null if other openings leave no space. */
  function addOpening(
    piece: HomePiece,
    { wall, cutOut }: OpeningHost,
    overrides?: Partial<Opening>,
  ): Opening | null {
    const neighbors = openingsByWall.get(wall) ?? [];
    const rectangle = fitOpening(cutOut, wall, neighbors);
    if (!rectangle) return null;
    const opening: Opening = {
      id: createId(),
      wallId: wall.id,
      ...rectangle,
      ...chooseOpeningStyle(piece, rectangle),
      ...getSwing(piece, wall),
      ...(piece.color && { frameMaterialId: piece.color, leafMaterialId: piece.color }),
      isExisting: false,
      ...overrides,
    };
    openingsByWall.set(wall, [...neighbors, opening]);
    return opening;
  }

  return flatMapInSteps(sortByPrecedence(pieces), (piece) => {
    const item = { kind: 'opening', name: piece.name } as const;
    const [host, ...otherHosts] = findHosts(piece);
    const opening = host && addOpening(piece, host);
    if (!opening) {
      report.skippedItems.push({ ...item, reason: host ? 'overlappingOpening' : 'noWall' });
      return [];
    }
    report.adjustedItems.push({ ...item, reason: 'styleSubstituted' });
    if (
      RECTANGLE_FIELDS.some((field) => Math.abs(opening[field] - host.cutOut[field]) >= MIN_REPORTED_CHANGE)
    ) {
      report.adjustedItems.push({ ...item, reason: 'openingFitted' });
    }
    // An existing opening is not priced, so the budget counts the piece once.
    const layerFields = { kind: opening.kind, styleId: LAYER_STYLE_IDS[opening.kind], isExisting: true };
    const layerOpenings = otherHosts
      .filter((other) => isParallelLayer(host, other))
      .flatMap((layer) => addOpening(piece, layer, layerFields) ?? []);
    if (layerOpenings.length > 0) report.adjustedItems.push({ ...item, reason: 'openingRepeated' });
    return [opening, ...layerOpenings];
  });
}
