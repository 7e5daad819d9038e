import { findCatalogItem } from '@atrio/catalog';
import {
  type Bounds,
  clampValue,
  type Divider,
  findVisibleTraceImage,
  getBounds,
  getBoundsArea,
  getBoundsCenter,
  getBoundsCorners,
  getFloorEntities,
  getObjectOutline,
  getTraceImageOutline,
  getWallEnd,
  getWallStart,
  isPointInBounds,
  mergeBounds,
  type Point,
  type Project,
  type Wall,
} from '@atrio/engine';

import {
  anchorViewport,
  type CanvasRect,
  fitViewport,
  getRectCenter,
  getVisibleBounds,
  insetRect,
  revealBounds,
  type Viewport,
} from './viewport';

/** The area that an empty project shows. */
const DEFAULT_BOUNDS: Bounds = { minX: 0, minY: 0, maxX: 10, maxY: 8 };
/** Space around framed elements for their dimensions and handles, in points. */
const FRAME_PADDING = 42;
/** Leaves space to draw beside a small plan, in points for one meter. */
const MAX_FRAME_SCALE = 70;
const MIN_STADIUM_AREA_RATIO = 4;
const MIN_BUILDING_SCALE_RATIO = 0.85;
const MIN_FULL_WIDTH_SCALE_RATIO = 0.7;

function getEndpoints(axes: (Wall | Divider)[]): Point[] {
  return axes.flatMap((axis) => [getWallStart(axis), getWallEnd(axis)]);
}

function getPictureCorners(project: Project, floorId: string): Point[] {
  const traceImage = findVisibleTraceImage(project, floorId);
  return traceImage ? getTraceImageOutline(traceImage) : [];
}

export function frameBounds(bounds: Bounds, visibleRect: CanvasRect): Viewport {
  return fitViewport(bounds, insetRect(visibleRect, FRAME_PADDING), MAX_FRAME_SCALE);
}

/** Returns the bounds of all walls and terrain features, and of a floor's objects, ramps and picture. */
export function getSiteBounds(project: Project, floorId: string): Bounds {
  const points = [
    ...getEndpoints(project.walls),
    ...getPictureCorners(project, floorId),
    ...getFloorEntities(project.objects, floorId).flatMap(getObjectOutline),
    ...getFloorEntities(project.ramps, floorId).flatMap((ramp) => ramp.path),
    ...project.terrainFeatures.flatMap((feature) => feature.polygon),
    ...project.plots.flatMap((plot) => plot.polygon),
  ];
  return points.length > 0 ? getBounds(points) : DEFAULT_BOUNDS;
}

/** Returns the corners of a floor's stands if they are its building, and `wallPoints` only their service rooms. */
function getStadiumCorners(project: Project, floorId: string, wallPoints: Point[]): Point[] {
  const corners = getFloorEntities(project.objects, floorId)
    .filter(({ catalogId }) => findCatalogItem(catalogId)?.traits.role === 'stadiumStand')
    .flatMap((stand) => getObjectOutline(stand));
  const minArea = MIN_STADIUM_AREA_RATIO * getBoundsArea(getBounds(wallPoints));
  return getBoundsArea(getBounds(corners)) > minArea ? corners : [];
}

/** Returns the bounds of a floor's walls, dividers, stadium and picture, or of the site if it has none of them. */
export function getBuildingBounds(project: Project, floorId: string): Bounds {
  const wallPoints = getEndpoints(getFloorEntities(project.walls, floorId));
  const points = [
    ...wallPoints,
    ...getEndpoints(getFloorEntities(project.dividers, floorId)),
    ...getStadiumCorners(project, floorId, wallPoints),
    ...getPictureCorners(project, floorId),
  ];
  return points.length > 0 ? getBounds(points) : getSiteBounds(project, floorId);
}

export function isOnCanvas(bounds: Bounds, canvasRect: CanvasRect, viewport: Viewport): boolean {
  const canvasBounds = getVisibleBounds(canvasRect, viewport);
  return getBoundsCorners(bounds).every((corner) => isPointInBounds(corner, canvasBounds));
}

/** Returns the nearest viewport that shows all of `bounds`, zooming out if necessary. */
function revealAll(bounds: Bounds, visibleRect: CanvasRect, viewport: Viewport): Viewport {
  return revealBounds(bounds, insetRect(visibleRect, FRAME_PADDING), viewport);
}

/** Returns the nearest viewport at the same zoom that shows `bounds`, or a part of it if it is too large. */
export function revealPart(bounds: Bounds, visibleRect: CanvasRect, viewport: Viewport): Viewport {
  const completeViewport = revealAll(bounds, visibleRect, viewport);
  if (completeViewport.scale === viewport.scale) return completeViewport;
  const [x, y] = getBoundsCenter(getVisibleBounds(visibleRect, viewport));
  const nearestPoint: Point = [
    clampValue(x, bounds.minX, bounds.maxX),
    clampValue(y, bounds.minY, bounds.maxY),
  ];
  return revealAll(getBounds([nearestPoint]), visibleRect, viewport);
}

/** Returns a viewport that shows `bounds` with all of the building, or else its whole width, if that costs little zoom. */
export function revealWithBuilding(
  bounds: Bounds,
  buildingBounds: Bounds,
  visibleRect: CanvasRect,
  viewport: Viewport,
): Viewport {
  const closeViewport = revealAll(bounds, visibleRect, viewport);
  const combinedBounds = mergeBounds([bounds, buildingBounds]);
  const wideViewport = revealAll(combinedBounds, visibleRect, viewport);
  if (wideViewport.scale >= MIN_BUILDING_SCALE_RATIO * closeViewport.scale) return wideViewport;

  const fullWidthBounds = { ...bounds, minX: combinedBounds.minX, maxX: combinedBounds.maxX };
  const { scale } = revealAll(fullWidthBounds, visibleRect, viewport);
  if (scale < MIN_FULL_WIDTH_SCALE_RATIO * closeViewport.scale) return closeViewport;
  const centeredViewport = anchorViewport(getBoundsCenter(buildingBounds), getRectCenter(visibleRect), scale);
  return revealAll(fullWidthBounds, visibleRect, centeredViewport);
}
