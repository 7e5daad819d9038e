import type { LocalizedText } from '@atrio/catalog';
import type { ModelFamily } from '../kit';

/** Related families of one category, which the catalog sheet lists under one heading. */
export interface ModelSection {
  id: string;
  name: LocalizedText;
  families: ModelFamily[];
}
