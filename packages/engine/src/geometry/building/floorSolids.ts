import { memoizeByFloor } from '../../foundation/caches/referenceCache';
import { ELEMENT_KINDS } from '../../model/queries/elementRef';
import type { Project } from '../../model/schemas/projectSchema';
import { ELEMENT_GEOMETRY } from '../elements/elementGeometry';
import { concatSolids } from '../solids/concatSolids';
import type { Solid } from '../solids/solid';

/** Returns every built solid of a floor, without objects and terrain. The array keeps its identity until one changes. */
export const getFloorSolids = memoizeByFloor(
  (project: Project, floorId: string): Solid[] =>
    concatSolids(
      ELEMENT_KINDS.flatMap((kind) => [...(ELEMENT_GEOMETRY[kind].generateSolids?.(project, floorId) ?? [])]),
    ),
  (_, floorId) => floorId,
);
