import { findWallGeometry, type PlacedObject, type Project } from '@atrio/engine';

import { findObjectMount } from './objectMount';

/** Returns true if X-ray hides the facade, ceiling or object that supports `object`. */
export function isObjectHiddenInXray(project: Project, object: PlacedObject): boolean {
  const mount = findObjectMount(project, object);
  if (!mount) return false;
  return mount.type === 'wall'
    ? Boolean(findWallGeometry(project, mount.wallId)?.exteriorSide)
    : !mount.isUnderSlab;
}
