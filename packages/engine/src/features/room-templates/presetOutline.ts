import {
  doBoundsIntersect,
  expandBounds,
  getBounds,
  getBoundsArea,
  getBoundsAround,
  getBoundsCenter,
  getBoundsCorners,
  isPointInBounds,
} from '../../foundation/math/bounds';
import { findMinimum } from '../../foundation/math/collections';
import type { Bounds, Point } from '../../foundation/math/point';
import { getPolygonEdges } from '../../foundation/math/polygon';
import { offsetRingEdges } from '../../foundation/math/ringOffset';
import { addVectors, roundPoint, subtractVectors } from '../../foundation/math/vector';
import { METERS_PER_FOOT } from '../../foundation/units/conversions';
import type { UnitSystem } from '../../foundation/units/unitSystem';
import { snapToGrid } from '../../geometry/snapping/snapPoint';
import { getWallAlignment } from '../../geometry/snapping/wallAlignment';
import { createWallAxis, getWallBounds } from '../../geometry/walls/wallAxis';
import { getFloorWallGraph, type WallGraph } from '../../geometry/walls/wallGraph';
import type { Project } from '../../model/schemas/projectSchema';
import { DEFAULT_WALL_THICKNESS } from '../../model/schemas/wallSchema';
import { isRoomType, ROOM_TEMPLATES, SHAPE_POLYGONS, type RoomPreset } from './roomTemplates';

/** A preset joins the parallel walls within this distance. */
const ALIGNMENT_RADIUS = 0.6;
/** A preset does not shrink to a shorter distance between wall center lines. */
const MIN_FITTED_SIZE = 1;
/** Inside dimensions are multiples of this length. */
const SIZE_STEPS: Record<UnitSystem, number> = { metric: 0.1, imperial: METERS_PER_FOOT / 2 };

function getInsidePolygon(preset: RoomPreset): Point[] {
  if (!isRoomType(preset)) return SHAPE_POLYGONS[preset];
  const { width, depth } = ROOM_TEMPLATES[preset];
  return getBoundsCorners({ minX: 0, minY: 0, maxX: width, maxY: depth });
}

/** Returns the largest part of `bounds` beside `obstacle` that contains `center`, or else `bounds`. */
function excludeObstacle(bounds: Bounds, obstacle: Bounds, center: Point): Bounds {
  if (!doBoundsIntersect(expandBounds(bounds, -DEFAULT_WALL_THICKNESS / 2), obstacle)) return bounds;
  const parts = getBoundsAround(bounds, obstacle).filter(
    (part) =>
      isPointInBounds(center, part) &&
      Math.min(part.maxX - part.minX, part.maxY - part.minY) >= MIN_FITTED_SIZE,
  );
  return findMinimum(parts, (part) => -getBoundsArea(part)) ?? bounds;
}

/** Shrinks `rectangle` towards `center`, so that the walls of `graph` do not run through it. */
function fitBetweenWalls(graph: WallGraph, rectangle: Point[], center: Point): Point[] {
  const bounds = getBounds(rectangle);
  return getBoundsCorners(
    graph.index
      .search(bounds)
      .reduce((remainder, { wall }) => excludeObstacle(remainder, getWallBounds(wall), center), bounds),
  );
}

/**
 * Returns the wall center lines of `preset` around `center`, on the grid or against the nearby walls. A rectangular
 * preset shrinks to fit a smaller gap.
 */
export function getRoomPresetOutline(
  project: Project,
  floorId: string,
  preset: RoomPreset,
  center: Point,
  gridSize: number,
): Point[] {
  const insidePolygon = getInsidePolygon(preset).map((point) => snapToGrid(point, SIZE_STEPS[project.unit]));
  const outline = offsetRingEdges(insidePolygon, () => DEFAULT_WALL_THICKNESS / 2);
  const firstCorner = snapToGrid(
    addVectors(outline[0], subtractVectors(center, getBoundsCenter(getBounds(outline)))),
    gridSize,
  );
  const gridOutline = outline.map((point) => addVectors(firstCorner, subtractVectors(point, outline[0])));
  const axes = getPolygonEdges(gridOutline).map(([start, end]) => createWallAxis(start, end));
  const graph = getFloorWallGraph(project, floorId);
  const alignment = getWallAlignment(graph, axes, ALIGNMENT_RADIUS, center);
  const alignedOutline = gridOutline.map((point) => roundPoint(addVectors(point, alignment)));
  return alignedOutline.length === 4 ? fitBetweenWalls(graph, alignedOutline, center) : alignedOutline;
}
