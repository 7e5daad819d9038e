import { getBounds, getBoundsCenter } from '../../foundation/math/bounds';
import { doIntervalsOverlap } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { getKitchenLayout } from '../../geometry/kitchen-runs/kitchenLayout';
import { getBaseUnitVolumes, getWallUnitVolumes } from '../../geometry/kitchen-runs/kitchenQueries';
import { getPosition, getVolumeOutline } from '../../geometry/objects/volume';
import type { ElementRef } from '../../model/queries/elementRef';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import {
  getFloorObstacles,
  getSilhouette,
  searchObstacles,
  type ClearanceVolume,
  type Obstacle,
} from './obstacles';
import { clipToZone } from './zones';

/** The part of an object, or of one straight piece of a kitchen run, that is inside a clearance volume. */
export interface Obstruction {
  element: ElementRef<'object' | 'kitchenRun'>;
  position: Point;
  polygons: Point[][];
}

export function isFloorFurnished(project: Project, floorId: string): boolean {
  return (
    getFloorObstacles(project, floorId).length + getFloorEntities(project.kitchenRuns, floorId).length > 0
  );
}

export function searchKitchenObstructions(
  project: Project,
  { floorId, zone, heights }: ClearanceVolume,
): Obstruction[] {
  return getFloorEntities(project.kitchenRuns, floorId).flatMap((run): Obstruction[] => {
    const layout = getKitchenLayout(project, run);
    return [...getBaseUnitVolumes(layout), ...getWallUnitVolumes(layout)]
      .filter(({ z, height }) => doIntervalsOverlap({ start: z, end: z + height }, heights))
      .map((volume) => clipToZone(getVolumeOutline(volume), zone))
      .filter((polygon) => polygon.length > 0)
      .map((polygon) => ({
        element: { kind: 'kitchenRun', id: run.id },
        position: getBoundsCenter(getBounds(polygon)),
        polygons: [polygon],
      }));
  });
}

/** Returns what enters `volume`, except for the objects that are `isAllowed` there. */
export function searchObstructions(
  project: Project,
  volume: ClearanceVolume,
  isAllowed: (obstacle: Obstacle) => boolean = () => false,
): Obstruction[] {
  return searchObstacles(project, volume)
    .filter((obstacle) => !isAllowed(obstacle))
    .map((obstacle): Obstruction => ({
      element: { kind: 'object', id: obstacle.object.id },
      position: getPosition(obstacle.object),
      polygons: getSilhouette(obstacle).map((polygon) => clipToZone(polygon, volume.zone)),
    }))
    .concat(searchKitchenObstructions(project, volume));
}
