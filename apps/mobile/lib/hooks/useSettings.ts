import { createContext } from 'react';
import { useStore } from 'zustand';

import type { SettingsState, SettingsStore } from '../stores/settingsStore';
import { useRequiredContext } from './useRequiredContext';

export const SettingsStoreContext = createContext<SettingsStore | null>(null);

export function useSettings(): SettingsState {
  return useStore(useRequiredContext(SettingsStoreContext, 'AppProviders'));
}
