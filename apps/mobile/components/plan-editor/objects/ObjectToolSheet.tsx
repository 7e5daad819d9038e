import { addObject, snapToGrid } from '@atrio/engine';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { CatalogSheet } from '@/components/catalog/CatalogSheet';
import { addRecentId } from '@/lib/catalog/recentItems';
import type { CatalogFilter } from '@/lib/editor-tools/objects/objectTool';
import { useSettings } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import type { ToolOptionsProps } from '../editorProps';
import { useRunCommand } from '../useRunCommand';

const POSITION_STEP = 0.01;

/** The catalog, from which a tap places an item at the center of the canvas. */
export function ObjectToolSheet({
  floorId,
  options,
  onOptionsChange,
}: ToolOptionsProps<CatalogFilter>): ReactNode {
  const runCommand = useRunCommand();
  const { settings, updateSettings } = useSettings();
  const activateTool = useEditorStore((state) => state.activateTool);

  function placeItem(catalogId: string): void {
    const { canvasCenter, selectElement } = useEditorStore.getState();
    const [x, y] = snapToGrid(canvasCenter, POSITION_STEP);
    // With a tolerance of 0, only an item that would cut through a wall is moved to its face.
    const result = runCommand((project) =>
      addObject(project, { floorId, catalogId, x, y, snapTolerance: 0 }),
    );
    if (!result.ok || !result.createdId) return;
    Keyboard.dismiss();
    selectElement({ kind: 'object', id: result.createdId });
    // If storage is full, the list lasts for this session and autosave reports the failure.
    updateSettings({ recentCatalogIds: addRecentId(settings.recentCatalogIds, catalogId) }).catch(
      () => undefined,
    );
  }

  return (
    <CatalogSheet
      filter={options}
      onFilterChange={onOptionsChange}
      onSelect={placeItem}
      onClose={() => activateTool('select')}
    />
  );
}
