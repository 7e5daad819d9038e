import { createContext } from 'react';
import { useStore } from 'zustand';

import type { AutosaveState, AutosaveStore } from '../stores/autosaveStore';
import { useRequiredContext } from './useRequiredContext';

export const AutosaveStoreContext = createContext<AutosaveStore | null>(null);

export function useAutosaveStoreApi(): AutosaveStore {
  return useRequiredContext(AutosaveStoreContext, 'AppProviders');
}

export function useAutosave<Selection>(selector: (state: AutosaveState) => Selection): Selection {
  return useStore(useAutosaveStoreApi(), selector);
}
