import type { ElementRef } from '@atrio/engine';
import { isPickableElement } from '@atrio/scene';
import { useEffect, useEffectEvent } from 'react';

import { useEditorStore } from '@/lib/stores/editorStore';
import type { ViewerState, ViewerStore } from '@/lib/viewer/viewerStore';

/** Returns the floor that is displayed from above or that the walker is on. */
function getViewedFloorId({ floorId, walkLocation }: ViewerState): string | null {
  return floorId ?? (walkLocation?.isInBuilding ? walkLocation.floor.id : null);
}

/** Gives a 3D view the selection and the change marks of the plan, and makes each follow the other to another floor. */
export function usePlanSync(store: ViewerStore, planFloorId: string, selection: ElementRef | null): void {
  useEffect(() => {
    store.getState().setSelection(selection && isPickableElement(selection) ? selection : null);
  }, [store, selection]);

  useEffect(() => {
    if (store.getState().floorId !== null) store.setState({ floorId: planFloorId });
  }, [store, planFloorId]);

  const showsChanges = useEditorStore((state) => state.showsChanges);
  useEffect(() => store.setState({ showsChanges }), [store, showsChanges]);

  const followViewer = useEffectEvent((state: ViewerState, previousState: ViewerState) => {
    const floorId = getViewedFloorId(state);
    if (floorId !== null && floorId !== getViewedFloorId(previousState) && floorId !== planFloorId)
      useEditorStore.getState().activateFloor(floorId);
  });
  useEffect(() => store.subscribe((state, previousState) => followViewer(state, previousState)), [store]);
}
