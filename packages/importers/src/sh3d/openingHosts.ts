import {
  expandBounds,
  getBounds,
  getCrossProduct,
  getUnitVector,
  getWallDirection,
  getWallLength,
  getWallSegment,
  offsetPoint,
  toRadians,
  toWallCoordinates,
  type Bounds,
  type OpeningRectangle,
  type Point,
  type Wall,
} from '@atrio/engine';
import RBush from 'rbush';

import type { HomePiece } from './homeSchema';
import type { PlacedItem } from './importFloors';
import type { ImportedWall } from './importWalls';

export interface OpeningHost {
  wall: Wall;
  /** The cut-out of the piece in the wall's coordinates. It can extend beyond the wall. */
  cutOut: OpeningRectangle;
  /** The fraction of `cutOut` that is inside the wall. */
  coverage: number;
  score: number;
}

/** How far a piece can be turned from a wall, in degrees, and clear of its face, in meters. */
const STRAIGHT_TOLERANCE = { angle: 5, gap: 0.02 };
const ARC_TOLERANCE = { angle: 20, gap: 0.25 };
const MIN_CUT_OUT_SIZE = 0.01;
const MIN_COVERAGE = 0.25;
/** The coverage that one meter of distance outweighs. It decides between walls of about equal coverage. */
const DISTANCE_PENALTY = 0.1;

function getInsideLength(start: number, length: number, limit: number): number {
  return Math.max(0, Math.min(start + length, limit) - Math.max(start, 0));
}

function measureHost(
  piece: PlacedItem<HomePiece>,
  { wall, floorElevation }: ImportedWall,
): OpeningHost | null {
  const tolerance = wall.arcId ? ARC_TOLERANCE : STRAIGHT_TOLERANCE;
  const direction = getUnitVector(piece.angle);
  if (Math.abs(getCrossProduct(direction, getWallDirection(wall))) > Math.sin(toRadians(tolerance.angle)))
    return null;

  const centerOffset = (piece.wallLeft + piece.wallWidth / 2 - 0.5) * piece.width;
  const center = offsetPoint(
    [piece.x, piece.y],
    direction,
    piece.modelMirrored ? -centerOffset : centerOffset,
  );
  const [distance, leftOffset] = toWallCoordinates(wall, center);
  const centerLineDistance = Math.abs(leftOffset);
  if (centerLineDistance > (wall.thickness + piece.depth) / 2 + tolerance.gap) return null;

  const width = piece.width * piece.wallWidth;
  const height = piece.height * piece.wallHeight;
  if (Math.min(width, height) < MIN_CUT_OUT_SIZE) return null;
  const offset = distance - width / 2;
  const top = piece.floor.elevation + piece.elevation + piece.height * (1 - piece.wallTop);
  const sill = top - height - floorElevation;
  const insideArea =
    getInsideLength(offset, width, getWallLength(wall)) * getInsideLength(sill, height, wall.height);
  const coverage = insideArea / (width * height);
  return coverage >= MIN_COVERAGE
    ? {
        wall,
        cutOut: { offset, width, sill, height },
        coverage,
        score: coverage - DISTANCE_PENALTY * centerLineDistance,
      }
    : null;
}

/** Returns a function that finds the walls of any floor that a door or window cuts, the best match first. */
export function createHostFinder(walls: ImportedWall[]): (piece: PlacedItem<HomePiece>) => OpeningHost[] {
  const index = new RBush<Bounds & { importedWall: ImportedWall }>().load(
    walls.map((importedWall) => {
      const { wall } = importedWall;
      return {
        ...expandBounds(getBounds(getWallSegment(wall)), wall.thickness),
        importedWall,
      };
    }),
  );
  return (piece) => {
    const center: Point = [piece.x, piece.y];
    return index
      .search(expandBounds(getBounds([center]), (piece.width + piece.depth) / 2))
      .flatMap(({ importedWall }) => measureHost(piece, importedWall) ?? [])
      .sort((a, b) => b.score - a.score);
  };
}
