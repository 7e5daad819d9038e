import { findCatalogItem } from '@atrio/catalog';

import { getFloor } from '../floors/floorQueries';
import type { Point } from '../math/point';
import { createItemTransform } from '../objects/objectGeometry';
import type { PlacedObject } from '../objects/placedObjectSchema';
import { getFloorEntities } from '../project/entities';
import type { Project } from '../project/projectSchema';
import { memoizeByReference } from '../project/referenceCache';

/** The hollow of an object that is sunk into the ground, such as a pool. */
export interface Pit {
  polygon: Point[];
  bottomElevation: number;
}

const findObjectPit = memoizeByReference((object: PlacedObject, floorElevation: number): Pit | undefined => {
  const groundCut = findCatalogItem(object.catalogId)?.groundCut;
  if (!groundCut) return undefined;
  const heightScale = object.scale * object.axisScale[2];
  const polygon = groundCut.outline.map(createItemTransform(object));
  return { polygon, bottomElevation: floorElevation + object.z - groundCut.depth * heightScale };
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
