import { resolveOpeningStyle, type DoorLeafDesign } from '@atrio/catalog';

import type { Opening } from '../../model/schemas/openingSchema';

const GLAZED_LEAF_DESIGNS: DoorLeafDesign[] = ['glazed', 'gridded'];

export function isGlazedDoor(opening: Opening): boolean {
  const style = resolveOpeningStyle(opening);
  return style.kind === 'door' && style.leaf !== null && GLAZED_LEAF_DESIGNS.includes(style.leaf.design);
}
