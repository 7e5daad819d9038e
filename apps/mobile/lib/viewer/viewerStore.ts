import type { CalendarDate, Season, SiteFields } from '@atrio/engine';
import type { CameraMode, EditableSurface, Section, WalkLocation, Weather } from '@atrio/scene';
import { createStore, type StoreApi } from 'zustand';

import type { Theme } from '@/constants/theme';

import { NO_SHEET_INSETS, type SheetInsets } from '../layout/sheetPlacement';

type ViewerSheet =
  { type: 'section' | 'environment' | 'date' | 'location' } | { type: 'material'; surface: EditableSurface };

export interface EnvironmentSettings {
  site: SiteFields;
  date: CalendarDate;
  minuteOfDay: number;
  weather: Weather;
  /** Null follows the date and hemisphere. */
  seasonOverride: Season | null;
  /** Null turns the lights on from dusk to dawn. */
  lightsOverride: boolean | null;
}

/** The view state of one opening of the viewer. None of it is saved with the project except `site`. */
export interface ViewerState extends EnvironmentSettings {
  mode: CameraMode;
  floorId: string | null;
  isXray: boolean;
  section: Section | null;
  backdrop: Theme['name'];
  sheet: ViewerSheet | null;
  sheetInsets: SheetInsets;
  walkLocation: WalkLocation | null;
  /** From 0 to 1 while the next frame waits for programs and textures, and otherwise null. */
  uploadProgress: number | null;
  selectMode: (mode: CameraMode) => void;
  openSheet: (sheet: ViewerSheet) => void;
  closeSheet: () => void;
}

export type ViewerStore = StoreApi<ViewerState>;

export function createViewerStore(settings: EnvironmentSettings, mode: CameraMode): ViewerStore {
  return createStore<ViewerState>((setState) => ({
    ...settings,
    mode,
    floorId: null,
    isXray: false,
    section: null,
    backdrop: 'light',
    sheet: null,
    sheetInsets: NO_SHEET_INSETS,
    walkLocation: null,
    uploadProgress: null,
    // The floor selector belongs to orbit mode, and a sheet would cover the joystick.
    selectMode: (nextMode) =>
      setState((state) => (state.mode === nextMode ? state : { mode: nextMode, floorId: null, sheet: null })),
    openSheet: (sheet) => setState({ sheet }),
    closeSheet: () => setState({ sheet: null }),
  }));
}
