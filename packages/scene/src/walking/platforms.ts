import {
  type Face,
  getElevatorGeometry,
  getFloor,
  getRampGeometry,
  getRoofSolids,
  getSlabRegions,
  getStairGeometry,
  getWalkableSurfaces,
  type Project,
  type Region,
  SLAB_THICKNESS,
  toRegion,
} from '@atrio/engine';

import { isUpwardFace, type PlanSurface, projectFace } from '../meshes/planSurface';

/** A planar surface that the walker can stand on. */
export interface Platform extends PlanSurface {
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

function createPlanarPlatform(face: Pick<Face, 'vertices' | 'holes'>): Platform {
  return { ...projectFace(face), thickness: THIN_PLATFORM_THICKNESS };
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
    .map((vertices) => createPlanarPlatform({ vertices }));
  const cabins = project.elevators.flatMap((elevator) => {
    const { cabin, servedFloors } = getElevatorGeometry(project, elevator);
    return servedFloors.map((floor) => createLevelPlatform(toRegion(cabin), floor.elevation));
  });
  // Roofs stop the head under an attic's slope.
  const roofs = project.floors
    .flatMap((floor) => getRoofSolids(project, floor.id))
    .flatMap((solid) => (solid.layer === 'roofs' ? solid.faces : []))
    .filter(isUpwardFace)
    .map((face) => ({ ...createPlanarPlatform(face), thickness: SLAB_THICKNESS }));
  const objectSurfaces = project.objects.flatMap((object) =>
    getWalkableSurfaces(object).map(({ polygon, height }) =>
      createLevelPlatform(toRegion(polygon), getFloor(project, object.floorId).elevation + height),
    ),
  );
  return [...slabs, ...treads, ...ramps, ...cabins, ...roofs, ...objectSurfaces];
}
