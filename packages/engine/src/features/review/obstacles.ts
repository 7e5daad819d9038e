import { findCatalogItem, getPlanSymbol, type CatalogItem } from '@atrio/catalog';
import RBush from 'rbush';

import { memoizeByFloor } from '../../foundation/caches/referenceCache';
import { doBoundsIntersect, getBounds, mergeBounds } from '../../foundation/math/bounds';
import { doIntervalsOverlap, type Interval } from '../../foundation/math/interval';
import type { Bounds, Point } from '../../foundation/math/point';
import {
  createItemTransform,
  getObjectOutline,
  getObjectSize,
  isServicePoint,
  SOLID_RATIOS,
} from '../../geometry/objects/objectGeometry';
import { getBuiltWallHeight } from '../../geometry/wall-tops/wallTop';
import { getFloorWallGraph, type WallBody } from '../../geometry/walls/wallGraph';
import { getOutlineBetween } from '../../geometry/walls/wallOutline';
import { getFloorEntities } from '../../model/queries/entities';
import { getFloor } from '../../model/queries/floorQueries';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { clipToZone, intersectsZone, type Zone } from './zones';

/** The solid part of an object. */
export interface Obstacle extends Bounds {
  object: PlacedObject;
  item: CatalogItem;
  /** `object` at the scale of its solid part. */
  core: PlacedObject;
  outline: Point[];
  /** Above the object's floor. */
  heights: Interval;
}

/** A volume on one floor. `heights` are above that floor. */
export interface ClearanceVolume {
  floorId: string;
  zone: Zone;
  heights: Interval;
}

function createObstacles(object: PlacedObject): Obstacle[] {
  const item = findCatalogItem(object.catalogId);
  const solidRatio = item ? SOLID_RATIOS[item.traits.obstacle] : 0;
  if (!item || solidRatio === 0 || isServicePoint(object)) return [];
  const core = { ...object, scale: object.scale * solidRatio };
  const outline = getObjectOutline(core);
  const heights = { start: object.z, end: object.z + getObjectSize(object).height };
  return [{ ...getBounds(outline), object, item, core, outline, heights }];
}

const indexObstacles = memoizeByFloor(
  (objects: PlacedObject[]) => {
    const obstacles = objects.flatMap(createObstacles);
    return { obstacles, index: new RBush<Obstacle>().load(obstacles) };
  },
  (objects) => objects[0]?.floorId,
);

export function getFloorObstacles(project: Project, floorId: string): Obstacle[] {
  return indexObstacles(getFloorEntities(project.objects, floorId)).obstacles;
}

export function getSilhouette({ item, core, outline }: Obstacle): Point[][] {
  const toPlanPoint = createItemTransform(core);
  return getPlanSymbol(item.id)?.regions.map(({ polygon }) => polygon.map(toPlanPoint)) ?? [outline];
}

/** Returns the vertices of the part of an obstacle's silhouette that is inside `zone`. */
export function clipObstacle(obstacle: Obstacle, zone: Zone): Point[] {
  if (!intersectsZone(obstacle.outline, zone)) return [];
  return getSilhouette(obstacle).flatMap((polygon) => clipToZone(polygon, zone));
}

export function searchObstaclesInBounds(project: Project, floorId: string, bounds: Bounds): Obstacle[] {
  return indexObstacles(getFloorEntities(project.objects, floorId)).index.search(bounds);
}

export function searchObstacles(project: Project, { floorId, zone, heights }: ClearanceVolume): Obstacle[] {
  return searchObstaclesInBounds(project, floorId, getBounds(zone)).filter(
    (obstacle) => doIntervalsOverlap(obstacle.heights, heights) && clipObstacle(obstacle, zone).length > 0,
  );
}

/** A wall, and the distance by which its own floor lies below the floor that was searched. */
interface ReachingWall {
  body: WallBody;
  depth: number;
}

const getFloorWallRanges = memoizeByFloor(
  (project: Project, floorId: string) =>
    project.floors.map(({ id, elevation }) => {
      const graph = getFloorWallGraph(project, id);
      const depth = getFloor(project, floorId).elevation - elevation;
      const maxHeight = graph.walls.reduce((height, wall) => Math.max(height, wall.height), 0);
      return { graph, depth, heights: { start: -depth, end: id === floorId ? Infinity : maxHeight - depth } };
    }),
  (_, floorId) => floorId,
);

/** Returns the walls within `bounds` that may be at `heights` above a floor, such as a double-height wall of another. */
export function searchReachingWalls(
  project: Project,
  floorId: string,
  bounds: Bounds,
  heights: Interval,
): ReachingWall[] {
  return getFloorWallRanges(project, floorId).flatMap(({ graph, depth, heights: wallHeights }) =>
    doIntervalsOverlap(wallHeights, heights)
      ? graph.index.search(bounds).map((body) => ({ body, depth }))
      : [],
  );
}

/** Returns the walls that enter one of `zones` at `heights` above the floor. */
export function searchBlockingWalls(
  project: Project,
  floorId: string,
  zones: Zone[],
  heights: Interval,
): Wall[] {
  const zoneBounds = zones.map((zone) => getBounds(zone));
  const entersZone = (body: WallBody): boolean =>
    zones.some(
      (zone, index) =>
        doBoundsIntersect(body, zoneBounds[index]) && intersectsZone(getOutlineBetween(body.endpoints), zone),
    );
  return searchReachingWalls(project, floorId, mergeBounds(zoneBounds), heights)
    .filter(
      ({ body, depth }) => entersZone(body) && getBuiltWallHeight(project, body.wall) - depth > heights.start,
    )
    .map(({ body }) => body.wall);
}
