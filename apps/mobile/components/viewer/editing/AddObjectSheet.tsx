import { fitKitchenToWall, type Point } from '@atrio/engine';
import type { ReactNode } from 'react';

import { CatalogSheet } from '@/components/catalog/CatalogSheet';
import { usePlaceItem } from '@/components/plan-editor/objects/usePlaceItem';
import { useActiveFloor } from '@/components/plan-editor/useActiveFloor';
import { useRunCommand } from '@/components/plan-editor/useRunCommand';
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
  const runCommand = useRunCommand();

  /** Closes the sheet, shows the floor on which an item appears, and passes its position to `addElement`. */
  function addAtDestination(catalogId: string, addElement: (floorId: string, position: Point) => void): void {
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
    addElement(floorId, position);
  }

  function addKitchen(floorId: string, position: Point): void {
    const result = runCommand((project) => fitKitchenToWall(project, floorId, position));
    if (result.ok && result.createdId)
      useEditorStore.getState().selectElement({ kind: 'kitchenRun', id: result.createdId });
  }

  return (
    <CatalogSheet
      filter={filter}
      onFilterChange={(catalogFilter) => store.setState({ catalogFilter })}
      onSelect={(catalogId, name) =>
        addAtDestination(catalogId, (floorId, position) => placeItem(catalogId, floorId, position, name))
      }
      onDrawKitchen={() => addAtDestination('kitchen-base', addKitchen)}
      onClose={closeSheet}
    />
  );
}
