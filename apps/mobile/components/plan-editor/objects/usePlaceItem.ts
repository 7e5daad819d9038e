import { addObject, type Point, snapToGrid } from '@atrio/engine';
import { Keyboard } from 'react-native';

import { addRecentId } from '@/lib/catalog/recentItems';
import { useSettings } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useRunCommand } from '../useRunCommand';

const POSITION_STEP = 0.01;

/** Returns a function that adds a catalog item at `position`, selects it and lists it as recent. */
export function usePlaceItem(): (catalogId: string, floorId: string, position: Point, name?: string) => void {
  const runCommand = useRunCommand();
  const { settings, updateSettings } = useSettings();

  return (catalogId, floorId, position, name) => {
    const [x, y] = snapToGrid(position, POSITION_STEP);
    // With a tolerance of 0, only an item that would cut through a wall is moved to its face.
    const result = runCommand((project) =>
      addObject(project, { floorId, catalogId, name, x, y, snapTolerance: 0, isCustomized: true }),
    );
    if (!result.ok || !result.createdId) return;
    Keyboard.dismiss();
    useEditorStore.getState().selectElement({ kind: 'object', id: result.createdId });
    // If storage is full, the list lasts for this session and autosave reports the failure.
    updateSettings({ recentCatalogIds: addRecentId(settings.recentCatalogIds, catalogId) }).catch(
      () => undefined,
    );
  };
}
