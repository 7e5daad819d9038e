import { getBounds, getBoundsCenter, getBoundsCorners } from '../math/bounds';
import type { Point } from '../math/point';
import { getPolygonEdges } from '../math/polygon';
import { offsetRingEdges } from '../math/ringOffset';
import { addVectors, roundPoint, subtractVectors } from '../math/vector';
import type { Project, UnitSystem } from '../project/projectSchema';
import { snapToGrid } from '../snapping/snapPoint';
import { getWallAlignment } from '../snapping/wallAlignment';
import { METERS_PER_FOOT } from '../units/conversions';
import { createWallAxis } from '../walls/wallAxis';
import { getFloorWallGraph } from '../walls/wallGraph';
import { DEFAULT_WALL_THICKNESS } from '../walls/wallSchema';
import { isRoomType, ROOM_TEMPLATES, type RoomPreset, SHAPE_POLYGONS } from './roomTemplates';

/** A preset joins the parallel walls within this distance. */
const ALIGNMENT_RADIUS = 0.6;
/** Inside dimensions are multiples of this length. */
const SIZE_STEPS: Record<UnitSystem, number> = { metric: 0.1, imperial: METERS_PER_FOOT / 2 };

function getInsidePolygon(preset: RoomPreset): Point[] {
  if (!isRoomType(preset)) return SHAPE_POLYGONS[preset];
  const { width, depth } = ROOM_TEMPLATES[preset];
  return getBoundsCorners({ minX: 0, minY: 0, maxX: width, maxY: depth });
}

/** Returns the wall center lines of `preset` around `center`, on the grid or against the nearby walls. */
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
  const alignment = getWallAlignment(getFloorWallGraph(project, floorId), axes, ALIGNMENT_RADIUS, center);
  return gridOutline.map((point) => roundPoint(addVectors(point, alignment)));
}
