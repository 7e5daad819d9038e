import {
  addObject,
  type ObjectInput,
  type PlacedObject,
  placedObjectSchema,
  type Point,
  type Project,
} from '@atrio/engine';

import { GROUND_FLOOR_ID, unwrapProject } from './projects';

export function buildPlacedObject(catalogId: string, fields: Partial<PlacedObject> = {}): PlacedObject {
  const pose = { x: 0, y: 0, z: 0, rotation: 0, scale: 1 };
  return placedObjectSchema.parse({ id: catalogId, floorId: GROUND_FLOOR_ID, catalogId, ...pose, ...fields });
}

export function addTestObject(
  project: Project,
  catalogId: string,
  [x, y]: Point,
  fields: Partial<ObjectInput> = {},
): Project {
  return unwrapProject(addObject(project, { floorId: GROUND_FLOOR_ID, catalogId, x, y, ...fields }));
}
