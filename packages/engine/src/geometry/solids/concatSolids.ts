import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import type { Solid } from './solid';

const flattenGroups = memoizeByReference((groups: Solid[][]) => groups.flat());

/** Concatenates `groups`. The result keeps its identity while every non-empty group does. */
export function concatSolids(groups: Solid[][]): Solid[] {
  return flattenGroups(internArray(groups.filter((group) => group.length > 0)));
}
