import { fitKitchenToWall } from '@atrio/engine';
import type { ProjectScene } from '@atrio/scene';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogSheet } from '@/components/catalog/CatalogSheet';
import { usePlaceItem } from '@/components/plan-editor/objects/usePlaceItem';
import { useActiveFloor } from '@/components/plan-editor/useActiveFloor';
import { useRunCommand } from '@/components/plan-editor/useRunCommand';
import { useEditorStore } from '@/lib/stores/editorStore';
import { getItemDestination, type ItemDestination } from '@/lib/viewer/editing/itemDestination';

import { useViewer, useViewerState } from '../viewerContext';

/** A kitchen run fills the wall that this item would hang on. */
const KITCHEN_ITEM_ID = 'kitchen-wall';

/** The catalog, from which a tap places an item where the user is looking. */
export function AddObjectSheet({ scene }: { scene: ProjectScene }): ReactNode {
  const { t } = useTranslation('sceneEditing');
  const { store } = useViewer();
  const filter = useViewerState((state) => state.catalogFilter);
  const closeSheet = useViewerState((state) => state.closeSheet);
  const planFloorId = useActiveFloor().id;
  const placeItem = usePlaceItem();
  const runCommand = useRunCommand();

  /** Closes the catalog and displays the floor on which the item will be. */
  function revealDestination(catalogId: string): ItemDestination {
    const { mode, floorId } = store.getState();
    const destination = getItemDestination(scene, catalogId, {
      mode,
      isFloorView: floorId !== null,
      planFloorId,
    });
    closeSheet();
    useEditorStore.getState().activateFloor(destination.floorId);
    if (destination.needsFloorView) store.setState({ floorId: destination.floorId });
    return destination;
  }

  function addItem(catalogId: string, name?: string): void {
    const { floorId, position } = revealDestination(catalogId);
    placeItem(catalogId, floorId, position, name);
  }

  function fillWallWithKitchen(): void {
    const { floorId, position } = revealDestination(KITCHEN_ITEM_ID);
    const result = runCommand((project) => fitKitchenToWall(project, floorId, position));
    if (!result.ok || !result.createdId) return;
    useEditorStore.getState().selectElement({ kind: 'kitchenRun', id: result.createdId });
    store.getState().openSheet({ type: 'properties' });
  }

  return (
    <CatalogSheet
      filter={filter}
      onFilterChange={(catalogFilter) => store.setState({ catalogFilter })}
      onSelect={addItem}
      kitchenRunAction={{ title: t('fillWall'), onPress: fillWallWithKitchen }}
      onClose={closeSheet}
    />
  );
}
