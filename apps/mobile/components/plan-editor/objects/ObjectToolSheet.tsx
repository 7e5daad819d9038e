import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogSheet } from '@/components/catalog/CatalogSheet';
import type { CatalogFilter } from '@/lib/editor-tools/objects/objectTool';
import { useEditorStore } from '@/lib/stores/editorStore';

import type { ToolOptionsProps } from '../editorProps';
import { usePlaceItem } from './usePlaceItem';

/** The catalog, from which a tap places an item at the center of the canvas. */
export function ObjectToolSheet({
  floorId,
  options,
  onOptionsChange,
}: ToolOptionsProps<CatalogFilter>): ReactNode {
  const { t } = useTranslation('kitchen');
  const placeItem = usePlaceItem();
  const activateTool = useEditorStore((state) => state.activateTool);
  return (
    <CatalogSheet
      filter={options}
      onFilterChange={onOptionsChange}
      onSelect={(catalogId, name) =>
        placeItem(catalogId, floorId, useEditorStore.getState().canvasCenter, name)
      }
      kitchenRunAction={{ title: t('draw'), onPress: () => activateTool('kitchenRun') }}
      onClose={() => activateTool('select')}
    />
  );
}
