import { findCatalogItem } from '@atrio/catalog';

import { getFloorEntities } from '../../model/queries/entities';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import {
  getBaseUnitVolumes,
  getFloorKitchenLayouts,
  getWallUnitVolumes,
} from '../kitchen-runs/kitchenQueries';
import {
  getMountingType,
  isServicePoint,
  SERVICE_SYMBOL_SIZE,
  SOLID_RATIOS,
} from '../objects/objectGeometry';
import { getObjectVolume, type Volume } from '../objects/volume';
import { getBuiltOpenings } from '../openings/doorLevels';
import { getOpeningVolume, getWallVolumes } from '../openings/wallVolumes';
import { getBuiltWallHeight } from '../wall-tops/wallTop';
import { getBaseHeight } from './baseHeight';
import { isAgainstWall } from './carriedObjects';
import { canSupport, type ObjectDraft } from './objectSupport';

/** Returns the solid part of `object`, or undefined for an item that people walk on, under or through. */
function getSolidVolume(object: ObjectDraft): Volume | undefined {
  const ratio = SOLID_RATIOS[findCatalogItem(object.catalogId)?.traits.obstacle ?? 'body'];
  const volume = getObjectVolume(object);
  return ratio > 0 ? { ...volume, width: volume.width * ratio, depth: volume.depth * ratio } : undefined;
}

/** Returns the part of `object` that must stay out of walls, or undefined if it may join or pass under them. */
export function getPlacementVolume(object: ObjectDraft): Volume | undefined {
  const item = findCatalogItem(object.catalogId);
  if (item?.category === 'architecture') return undefined;
  const isRugOrCurtain = item?.traits.planFill === 'carpet' || item?.mounting.type === 'wall';
  return isRugOrCurtain ? getObjectVolume(object) : getSolidVolume(object);
}

function getOpeningVolumes(project: Project, wall: Wall, kinds: Opening['kind'][]): Volume[] {
  return getBuiltOpenings(project, wall.id)
    .filter(({ kind }) => kinds.includes(kind))
    .map((opening) => getOpeningVolume(opening, wall));
}

/** Returns the kitchen units that `object` must stay out of. It may stand on their worktop, or be a socket or a blind. */
export function getKitchenVolumes(project: Project, object: ObjectDraft): Volume[] {
  if (isServicePoint(object) || !getSolidVolume(object)) return [];
  const canStandOnWorktop = getMountingType(object.catalogId) === 'surface';
  return getFloorKitchenLayouts(project, object.floorId)
    .flatMap((layout) => [
      ...(canStandOnWorktop ? [] : getBaseUnitVolumes(layout)),
      ...getWallUnitVolumes(layout),
    ])
    .map((volume) => ({ ...volume, z: volume.z + getBaseHeight(project, object) }));
}

/** Returns what `object` may never overlap: kitchen runs, `walls` and, unless it is a curtain, the openings of the wall that it hangs on. */
export function getFixedObstacles(project: Project, object: ObjectDraft, walls: Wall[]): Volume[] {
  const item = findCatalogItem(object.catalogId);
  const volume = getObjectVolume(object);
  const coversOpenings = item?.mounting.type !== 'wall' || item.traits.obstacle === 'none';
  const wallVolumes = walls.flatMap((wall) => [
    ...(item?.traits.isBuiltIn
      ? []
      : getWallVolumes(project, { ...wall, height: getBuiltWallHeight(project, wall) }, volume)),
    ...(coversOpenings || !isAgainstWall(object, wall)
      ? []
      : getOpeningVolumes(project, wall, ['door', 'window'])),
  ]);
  return [...wallVolumes, ...getKitchenVolumes(project, object)];
}

/** Returns the space in which the plan symbol of a service point with `volume` would cover that of `other`. */
function getSymbolClearance(other: ObjectDraft, { z, width, height }: Volume): Volume {
  return {
    ...getObjectVolume(other),
    z,
    height,
    width: Math.max(2 * SERVICE_SYMBOL_SIZE - width, SERVICE_SYMBOL_SIZE),
  };
}

/** Returns what a new `object` avoids too: the doorways of `walls`, and the objects that it cannot stand on or lie under. */
export function getOccupiedVolumes(project: Project, object: ObjectDraft, walls: Wall[]): Volume[] {
  // Furniture may stand in front of a socket.
  const others = getFloorEntities(project.objects, object.floorId).filter(
    (other) => other.id !== object.id && isServicePoint(other) === isServicePoint(object),
  );
  if (isServicePoint(object))
    return others.map((other) => getSymbolClearance(other, getObjectVolume(object)));
  if (!getSolidVolume(object))
    return others.filter(({ catalogId }) => catalogId === object.catalogId).map(getObjectVolume);
  const mountingType = getMountingType(object.catalogId);
  return [
    ...others
      .filter((other) => mountingType !== 'surface' || !canSupport(other, object))
      .flatMap((other) => getSolidVolume(other) ?? []),
    ...(mountingType === 'floor' ? walls.flatMap((wall) => getOpeningVolumes(project, wall, ['door'])) : []),
  ];
}
