import { memoizeByReference } from '../../foundation/caches/referenceCache';
import type { Point } from '../../foundation/math/point';
import { isPointInAnyRegion } from '../../foundation/math/polygon';
import { getGroundFloor } from '../../model/queries/floorQueries';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { getFloorExtent } from '../floors/floorExtent';
import { getLevelAt } from '../rooms/roomLevels';
import type { HeightField } from '../terrain/relief';
import { createTerrainHeightField } from '../terrain/terrainHeight';

type ObjectPosition = Pick<PlacedObject, 'floorId' | 'x' | 'y'>;

/** Returns `getBaseHeight` for many objects of one project. */
export const getBaseHeightField = memoizeByReference((project: Project) => {
  const floor = getGroundFloor(project);
  const builtRegions = project.floors
    .filter(({ index }) => index <= floor.index)
    .flatMap(({ id }) => getFloorExtent(project, id));
  const getGroundHeight: HeightField =
    project.terrainFeatures.length === 0 ? () => 0 : createTerrainHeightField(project, { ignoresPits: true });
  return ({ floorId, x, y }: ObjectPosition): number => {
    const center: Point = [x, y];
    if (floorId !== floor.id || isPointInAnyRegion(center, builtRegions))
      return getLevelAt(project, floorId, center);
    return getGroundHeight(center) - floor.elevation;
  };
});

/** Returns the height of the slab or terrain under `object`, above the elevation of its floor. */
export function getBaseHeight(project: Project, object: ObjectPosition): number {
  return getBaseHeightField(project)(object);
}
