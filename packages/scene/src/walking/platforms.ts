import {
  getFloorSurfaces,
  getRoofSurfaces,
  getWalkableSurfaces,
  isRoofWalkable,
  type PlanSurface,
  type Project,
  getPlaneHeight,
  getRoofUndersides,
} from '@atrio/engine';

/** A planar surface that stops the walker's head and body. */
export interface Platform extends PlanSurface {
  /** Distance to its underside, for head clearance. */
  thickness: number;
  isWalkable: boolean;
}

export function getPlatforms(project: Project): Platform[] {
  const slabs = project.floors.flatMap(({ id, elevation }) =>
    getFloorSurfaces(project, id).map(({ region, level, thickness }): Platform => ({
      region,
      getElevation: () => elevation + level,
      thickness,
      isWalkable: true,
    })),
  );
  const pitchedRoofs = project.roofs
    .filter((roof) => !isRoofWalkable(roof))
    .flatMap((roof) => getRoofSurfaces(project, roof));
  const undersides = project.floors.flatMap(({ id, elevation }) =>
    getRoofUndersides(project, id).map(({ region, plane }): Platform => ({
      region,
      getElevation: (x, y) => elevation + getPlaneHeight(plane, [x, y]),
      thickness: 0,
      isWalkable: false,
    })),
  );
  return [
    ...slabs,
    ...undersides,
    ...getWalkableSurfaces(project).map((surface) => ({ ...surface, isWalkable: true })),
    ...pitchedRoofs.map((surface) => ({ ...surface, isWalkable: false })),
  ];
}
