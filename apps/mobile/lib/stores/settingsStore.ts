import { LANGUAGES } from '@atrio/catalog';
import { PALETTE_NAMES, UNIT_SYSTEMS } from '@atrio/engine';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { THEME_NAMES } from '@/constants/theme';

import type { SettingsStorage } from '../services/settingsStorage';

const STORAGE_KEY = 'settings';

const settingsSchema = z.object({
  /** Null follows the device language. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  /** Null follows the system's color scheme. */
  theme: z.enum(THEME_NAMES).nullable().catch(null),
  unitSystem: z.enum(UNIT_SYSTEMS).catch('metric'),
  palette: z.enum(PALETTE_NAMES).catch('standard'),
  /** The catalog items that were placed last, newest first. */
  recentCatalogIds: z.array(z.string()).catch([]),
});
export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS = settingsSchema.parse({});

export interface SettingsState {
  settings: Settings;
  isLoaded: boolean;
  loadSettings: () => Promise<void>;
  /** Applies `changes` at once, and rejects if they cannot be stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

async function readSettings(storage: SettingsStorage): Promise<Settings> {
  try {
    return settingsSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
  } catch {
    // Unreadable settings must not prevent the app from starting.
    return DEFAULT_SETTINGS;
  }
}

export function createSettingsStore(storage: SettingsStorage): SettingsStore {
  return createStore<SettingsState>((setState, getState) => ({
    settings: DEFAULT_SETTINGS,
    isLoaded: false,
    async loadSettings() {
      setState({ settings: await readSettings(storage), isLoaded: true });
    },
    updateSettings(changes) {
      const settings = { ...getState().settings, ...changes };
      setState({ settings });
      return storage.setItem(STORAGE_KEY, JSON.stringify(settings));
    },
  }));
}
