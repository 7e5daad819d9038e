import type { CatalogCategory } from '@atrio/catalog';

import type { EditorTool } from '../editorTool';

export type CatalogFilter = CatalogCategory | 'recent';

export const DEFAULT_CATALOG_FILTER: CatalogFilter = 'living';

/** The catalog sheet covers the canvas while this tool is active, so it only keeps the sheet's filter. */
export const objectTool: EditorTool<null, CatalogFilter> = {
  initialState: null,
  defaultOptions: DEFAULT_CATALOG_FILTER,
  handleEvent: () => ({ state: null }),
  getFeedback: () => ({ hint: null }),
};
