import type { RenovationItemId } from '@atrio/catalog';

import { getConstructionItem } from './budgetItems';
import type { Measurement } from './measurement';

/** Returns the measurement of demolition or making good, with the location and arithmetic of `source`. */
export function createRenovationMeasurement(
  itemId: RenovationItemId,
  { element, floorId, roomId, terms, subject }: Omit<Measurement, 'groupId' | 'item'>,
): Measurement {
  return {
    groupId: 'demolition',
    item: getConstructionItem(itemId),
    element,
    floorId,
    roomId,
    terms,
    subject,
  };
}
