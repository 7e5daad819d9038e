import {
  getRoofSurfaces,
  getSlabRegions,
  getWalkableSurfaces,
  isRoofWalkable,
  type PlanSurface,
  type Project,
  SLAB_THICKNESS,
} from '@atrio/engine';

/** A planar surface that stops the walker's head and body. */
export interface Platform extends PlanSurface {
  /** Distance to its underside, for head clearance. */
  thickness: number;
  isWalkable: boolean;
}

export function getPlatforms(project: Project): Platform[] {
  const slabs = project.floors.flatMap(({ id, elevation }) =>
    getSlabRegions(project, id).map((region): Platform => ({
      region,
      getElevation: () => elevation,
      thickness: SLAB_THICKNESS,
      isWalkable: true,
    })),
  );
  const pitchedRoofs = project.roofs
    .filter((roof) => !isRoofWalkable(roof))
    .flatMap((roof) => getRoofSurfaces(project, roof));
  return [
    ...slabs,
    ...getWalkableSurfaces(project).map((surface) => ({ ...surface, isWalkable: true })),
    ...pitchedRoofs.map((surface) => ({ ...surface, isWalkable: false })),
  ];
}
