import type { Project } from '../project/projectSchema';
import { internArray } from '../project/referenceCache';
import type { Solid } from '../solids/solid';

export function getRoofSolids(_project: Project, _floorId: string): Solid[] {
  return internArray([]);
}
