import type { CalendarDate, ElementRef, Season, SiteFields } from '@atrio/engine';
import type { CameraMode, EditableSurface, RoomViewType, Section, WalkLocation, Weather } from '@atrio/scene';
import { createStore, type StoreApi } from 'zustand';

import type { Theme } from '@/constants/theme';

import { type CatalogFilter, DEFAULT_CATALOG_FILTER } from '../editor-tools/objects/objectTool';
import { NO_SHEET_INSETS, type SheetInsets } from '../layout/sheetPlacement';

/** The sheets that edit the selected element. */
const SELECTION_SHEET_TYPES = ['properties', 'objectMaterial', 'replacement'] as const;
export type SelectionSheetType = (typeof SELECTION_SHEET_TYPES)[number];

type ViewerSheet =
  | { type: 'section' | 'environment' | 'date' | 'location' | 'views' | 'catalog' }
  | { type: SelectionSheetType }
  | { type: 'material'; surface: EditableSurface };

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
  showsChanges: boolean;
  section: Section | null;
  backdrop: Theme['name'];
  /** The selection of the editor store, if 3D can outline it. */
  selection: ElementRef | null;
  sheet: ViewerSheet | null;
  sheetInsets: SheetInsets;
  catalogFilter: CatalogFilter;
  roomViewType: RoomViewType;
  walkLocation: WalkLocation | null;
  /** From 0 to 1 while the next frame waits for programs and textures, and otherwise null. */
  uploadProgress: number | null;
  selectMode: (mode: CameraMode) => void;
  setSelection: (selection: ElementRef | null) => void;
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
    showsChanges: false,
    section: null,
    backdrop: 'light',
    selection: null,
    sheet: null,
    sheetInsets: NO_SHEET_INSETS,
    catalogFilter: DEFAULT_CATALOG_FILTER,
    roomViewType: 'inside',
    walkLocation: null,
    uploadProgress: null,
    // The floor selector belongs to orbit mode, and a sheet would cover the joystick.
    selectMode: (nextMode) =>
      setState((state) => (state.mode === nextMode ? state : { mode: nextMode, floorId: null, sheet: null })),
    setSelection: (selection) =>
      setState(({ sheet }) => {
        const hasSelectionSheet = SELECTION_SHEET_TYPES.some((type) => type === sheet?.type);
        return { selection, sheet: hasSelectionSheet && !selection ? null : sheet };
      }),
    openSheet: (sheet) => setState({ sheet }),
    closeSheet: () => setState({ sheet: null }),
  }));
}
