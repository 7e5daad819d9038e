import {
  getElevatorGeometry,
  getRoofSolids,
  getRampGeometry,
  getSlabRegions,
  getStairGeometry,
  SLAB_THICKNESS,
  toRegion,
  type Face,
  type Project,
  type Region,
} from '@atrio/engine';

import { isUpwardFace, projectFace, type PlanSurface } from '../meshes/planSurface';
import { getKnownObjects, transformItemPosition } from '../objects/objectPlacement';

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
  const objectSurfaces = getKnownObjects(project.objects).flatMap(({ object, item }) =>
    (item.walkableSurfaces ?? []).map(({ outline, height }) =>
      createPlanarPlatform({
        vertices: outline.map(([x, y]) => transformItemPosition(project, object, [x, y, height])),
      }),
    ),
  );
  return [...slabs, ...treads, ...ramps, ...cabins, ...roofs, ...objectSurfaces];
}
