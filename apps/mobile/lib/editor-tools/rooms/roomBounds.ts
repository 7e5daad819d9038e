import {
  areParallel,
  type Bounds,
  DEFAULT_WALL_THICKNESS,
  findWallAt,
  getBoundsCenter,
  getWallDirection,
  getWallSegment,
  type Point,
  roundCoordinate,
  roundToStep,
  TOLERANCE,
} from '@atrio/engine';

import type { EditorContext } from '../editorTool';

/** One side of a dragged rectangle. */
interface Side {
  coordinate: number;
  halfThickness: number;
  /** True if `coordinate` is in line with a wall's end, so that it is a center line. Otherwise it is an inner face. */
  isAligned: boolean;
}

/** Returns half the thickness of the wall at each side of `bounds`: the wall that is there, or else a new one. */
function getHalfThicknesses(bounds: Bounds, { project, floorId }: EditorContext): Bounds {
  const [centerX, centerY] = getBoundsCenter(bounds);
  function getHalfThickness(point: Point, direction: Point): number {
    const wall = findWallAt(project, floorId, point, 0);
    return (
      (wall && areParallel(getWallDirection(wall), direction) ? wall.thickness : DEFAULT_WALL_THICKNESS) / 2
    );
  }
  return {
    minX: getHalfThickness([bounds.minX, centerY], [0, 1]),
    maxX: getHalfThickness([bounds.maxX, centerY], [0, 1]),
    minY: getHalfThickness([centerX, bounds.minY], [1, 0]),
    maxY: getHalfThickness([centerX, bounds.maxY], [1, 0]),
  };
}

/** Returns the inner faces of a room whose walls have their center lines on `bounds`. */
export function getInsideBounds(bounds: Bounds, context: EditorContext): Bounds {
  const insets = getHalfThicknesses(bounds, context);
  const [minX, minY] = [bounds.minX + insets.minX, bounds.minY + insets.minY];
  return {
    minX,
    minY,
    maxX: Math.max(bounds.maxX - insets.maxX, minX),
    maxY: Math.max(bounds.maxY - insets.maxY, minY),
  };
}

/** Returns the center lines of two opposite sides. Unless both are aligned, the inside size is a multiple of `step`. */
function getCenterLines(min: Side, max: Side, step: number): number[] {
  const minFace = min.coordinate + (min.isAligned ? min.halfThickness : 0);
  const maxFace = max.coordinate - (max.isAligned ? max.halfThickness : 0);
  const size = roundToStep(maxFace - minFace, step);
  return [
    min.isAligned ? min.coordinate : maxFace - size - min.halfThickness,
    max.isAligned ? max.coordinate : minFace + size + max.halfThickness,
  ].map(roundCoordinate);
}

/** Returns the center lines of the walls of the room that the user dragged out as `bounds`. */
export function getCenterLineBounds(bounds: Bounds, step: number, context: EditorContext): Bounds {
  const halfThicknesses = getHalfThicknesses(bounds, context);
  const { project, tracingGuides } = context;
  const endpoints = [...project.walls.map(getWallSegment), ...(tracingGuides?.wallLines ?? [])].flat();
  function getSide(name: keyof Bounds, axis: 0 | 1): Side {
    const coordinate = bounds[name];
    const isAligned = endpoints.some((endpoint) => Math.abs(endpoint[axis] - coordinate) < TOLERANCE);
    return { coordinate, halfThickness: halfThicknesses[name], isAligned };
  }
  const [minX, maxX] = getCenterLines(getSide('minX', 0), getSide('maxX', 0), step);
  const [minY, maxY] = getCenterLines(getSide('minY', 1), getSide('maxY', 1), step);
  return { minX, minY, maxX, maxY };
}
