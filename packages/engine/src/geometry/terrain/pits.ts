import { findCatalogItem } from '@atrio/catalog';

import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { getBounds, getBoundsCenter } from '../../foundation/math/bounds';
import type { Point } from '../../foundation/math/point';
import { getFloorEntities } from '../../model/queries/entities';
import { getFloor } from '../../model/queries/floorQueries';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { createItemTransform } from '../objects/objectGeometry';

/** The hollow of an object that is sunk into the ground, such as a pool. */
export interface Pit {
  polygon: Point[];
  center: Point;
  bottomElevation: number;
}

const findObjectPit = memoizeByReference((object: PlacedObject, floorElevation: number): Pit | undefined => {
  const groundCut = findCatalogItem(object.catalogId)?.groundCut;
  if (!groundCut) return undefined;
  const heightScale = object.scale * object.axisScale[2];
  const toPlanFrame = createItemTransform(object);
  return {
    polygon: groundCut.outline.map(toPlanFrame),
    center: toPlanFrame(getBoundsCenter(getBounds(groundCut.outline))),
    bottomElevation: floorElevation + object.z - groundCut.depth * heightScale,
  };
});

export function getPits(project: Project, floorId: string): Pit[] {
  const { elevation } = getFloor(project, floorId);
  return getFloorEntities(project.objects, floorId)
    .filter(({ catalogId }) => findCatalogItem(catalogId)?.groundCut)
    .flatMap((object) => findObjectPit(object, elevation) ?? []);
}

/** Returns the outlines of the pits that reach below a floor. */
export function getPitOutlines(project: Project, floorId: string): Point[][] {
  const { elevation } = getFloor(project, floorId);
  const pits = getPits(project, floorId).filter((pit) => pit.bottomElevation < elevation);
  return pits.map((pit) => pit.polygon);
}
