import {
  getElevatorGeometry,
  getFaceNormal,
  getRampGeometry,
  getSlabRegions,
  getStairGeometry,
  SLAB_THICKNESS,
  toPlanPoint,
  toRegion,
  type Point,
  type Point3,
  type Project,
  type Region,
} from '@atrio/engine';

import { getKnownObjects, transformItemPosition } from '../objects/objectPlacement';

/** A planar surface that the walker can stand on. */
export interface Platform {
  region: Region;
  getElevation: (point: Point) => number;
  /** Distance to its underside, for head clearance. */
  thickness: number;
}

const THIN_PLATFORM_THICKNESS = 0.05;

function createLevelPlatform(
  region: Region,
  elevation: number,
  thickness = THIN_PLATFORM_THICKNESS,
): Platform {
  return { region, thickness, getElevation: () => elevation };
}

function createPlanarPlatform(vertices: Point3[]): Platform {
  const [normalX, normalY, normalZ] = getFaceNormal({ vertices });
  const [originX, originY, originZ] = vertices[0];
  return {
    region: toRegion(vertices.map(toPlanPoint)),
    thickness: THIN_PLATFORM_THICKNESS,
    getElevation: ([x, y]) => originZ - ((x - originX) * normalX + (y - originY) * normalY) / normalZ,
  };
}

export function getPlatforms(project: Project): Platform[] {
  const slabs = project.floors.flatMap((floor) =>
    getSlabRegions(project, floor.id).map((region) =>
      createLevelPlatform(region, floor.elevation, SLAB_THICKNESS),
    ),
  );
  const treads = project.stairs
    .flatMap((stair) => getStairGeometry(project, stair).treads)
    .map((tread) => createLevelPlatform(toRegion(tread.polygon), tread.elevation));
  const ramps = project.ramps
    .flatMap((ramp) => getRampGeometry(project, ramp).surfaces)
    .map(createPlanarPlatform);
  const cabins = project.elevators.flatMap((elevator) => {
    const { cabin, servedFloors } = getElevatorGeometry(project, elevator);
    return servedFloors.map((floor) => createLevelPlatform(toRegion(cabin), floor.elevation));
  });
  const objectSurfaces = getKnownObjects(project.objects).flatMap(({ object, item }) =>
    (item.walkableSurfaces ?? []).map(({ outline, height }) =>
      createPlanarPlatform(outline.map(([x, y]) => transformItemPosition(project, object, [x, y, height]))),
    ),
  );
  return [...slabs, ...treads, ...ramps, ...cabins, ...objectSurfaces];
}
