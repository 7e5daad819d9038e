import { addObject, type ObjectInput, type Point, type Project } from '@atrio/engine';

import { GROUND_FLOOR_ID, unwrapProject } from './projects';

export function addTestObject(
  project: Project,
  catalogId: string,
  [x, y]: Point,
  fields: Partial<ObjectInput> = {},
): Project {
  return unwrapProject(addObject(project, { floorId: GROUND_FLOOR_ID, catalogId, x, y, ...fields }));
}
