import { type ElementRef, findEntity, findRoomAt, type Project } from '@atrio/engine';
import type { CameraMode } from '@atrio/scene';

import { getInitialSettings } from './environmentSettings';
import { type InitialView, ViewerRuntime } from './viewerRuntime';
import { createViewerStore, type EnvironmentSettings, type ViewerState } from './viewerStore';

/** What a 3D view showed when it was closed. */
export interface ViewerSnapshot {
  view: InitialView | null;
  environment: Omit<EnvironmentSettings, 'site'>;
  display: Pick<ViewerState, 'floorId' | 'isXray' | 'section'>;
  mode: CameraMode;
  planFloorId: string;
}

/** The view that a link asks for. Without one, the viewer continues where it was. */
export interface ViewRequest {
  mode?: CameraMode;
  roomId?: string;
}

interface PlanState {
  project: Project;
  floorId: string;
  selection: ElementRef | null;
}

interface StartOptions extends ViewRequest {
  snapshot?: ViewerSnapshot;
  /** Starts with the plan's floor in place of the whole building, if there is no snapshot. */
  prefersFloorView?: boolean;
}

export function takeSnapshot(runtime: ViewerRuntime, planFloorId: string): ViewerSnapshot {
  const { date, minuteOfDay, weather, seasonOverride, lightsOverride, floorId, isXray, section, mode } =
    runtime.store.getState();
  return {
    view: runtime.getCurrentView(),
    environment: { date, minuteOfDay, weather, seasonOverride, lightsOverride },
    display: { floorId, isXray, section },
    mode,
    planFloorId,
  };
}

function hasIndoorSelection({ project, selection }: PlanState): boolean {
  const object = selection && findEntity(project, 'objects', selection.id);
  return Boolean(object && findRoomAt(project, object.floorId, [object.x, object.y]));
}

/** Returns a runtime that continues from `snapshot`. A view of one floor follows the plan to another. */
export function createViewerRuntime(
  plan: PlanState,
  { mode, roomId, snapshot, prefersFloorView = false }: StartOptions,
): ViewerRuntime {
  const settings = {
    ...getInitialSettings(plan.project, new Date().getFullYear()),
    ...snapshot?.environment,
  };
  const store = createViewerStore(settings, mode ?? 'orbit');
  if (roomId !== undefined) return new ViewerRuntime(store, { roomId });
  if (mode !== undefined) return new ViewerRuntime(store);
  if (!snapshot) {
    if (prefersFloorView || plan.project.isPartOfBuilding || hasIndoorSelection(plan))
      store.setState({ floorId: plan.floorId });
    return new ViewerRuntime(store);
  }
  const showedWholeBuilding = snapshot.mode === 'orbit' && snapshot.display.floorId === null;
  const canContinue = showedWholeBuilding || snapshot.planFloorId === plan.floorId;
  store.setState(canContinue ? snapshot.display : { floorId: plan.floorId });
  return new ViewerRuntime(store, canContinue ? snapshot.view : null);
}
