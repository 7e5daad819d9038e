import type { ReactNode } from 'react';

import { CatalogSheet } from '@/components/catalog/CatalogSheet';
import { usePlaceItem } from '@/components/plan-editor/objects/usePlaceItem';
import { useActiveFloor } from '@/components/plan-editor/useActiveFloor';
import { useEditorStore } from '@/lib/stores/editorStore';
import { getItemDestination } from '@/lib/viewer/editing/itemDestination';

import { useViewer, useViewerState } from '../viewerContext';

/** The catalog, from which a tap places an item where the user is looking. */
export function AddObjectSheet(): ReactNode {
  const { store, runtime } = useViewer();
  const filter = useViewerState((state) => state.catalogFilter);
  const closeSheet = useViewerState((state) => state.closeSheet);
  const planFloorId = useActiveFloor().id;
  const activateFloor = useEditorStore((state) => state.activateFloor);
  const placeItem = usePlaceItem();

  function addItem(catalogId: string, name?: string): void {
    const scene = runtime.getScene();
    if (!scene) return;
    const { mode, floorId: viewedFloorId } = store.getState();
    const { floorId, position, needsFloorView } = getItemDestination(scene, catalogId, {
      mode,
      isFloorView: viewedFloorId !== null,
      planFloorId,
    });
    closeSheet();
    activateFloor(floorId);
    if (needsFloorView) store.setState({ floorId });
    placeItem(catalogId, floorId, position, name);
  }

  return (
    <CatalogSheet
      filter={filter}
      onFilterChange={(catalogFilter) => store.setState({ catalogFilter })}
      onSelect={addItem}
      onClose={closeSheet}
    />
  );
}
