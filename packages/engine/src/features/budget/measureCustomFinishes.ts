import { parseCustomMaterialId } from '@atrio/catalog';

import type { Project } from '../../model/schemas/projectSchema';
import { getCustomFinishItem } from './budgetItems';
import { createTerms, type Measurement } from './measurement';

/** Counts `pieceCount` pieces for each custom material in `materialIds`. A product's price includes any other. */
export function measureCustomFinishes(
  project: Project,
  { groupId, element, floorId }: Pick<Measurement, 'groupId' | 'element' | 'floorId'>,
  materialIds: (string | null | undefined)[],
  pieceCount: number = 1,
): Measurement[] {
  return [...new Set(materialIds)].flatMap((id) =>
    id && parseCustomMaterialId(id)
      ? { groupId, element, floorId, item: getCustomFinishItem(project, id), terms: createTerms(pieceCount) }
      : [],
  );
}
