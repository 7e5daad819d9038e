import { LANGUAGES, type Language } from '@atrio/catalog';
import { memoizeByReference } from '@atrio/engine';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { commitPendingDraft, DoubleTapGuard, iconFontAssets } from '@/components/ui';
import { fontAssets } from '@/constants/typography';
import { AutosaveStoreContext } from '@/lib/hooks/useAutosave';
import { useIsAppActive } from '@/lib/hooks/useIsAppActive';
import { ServicesContext } from '@/lib/hooks/useServices';
import { SettingsStoreContext } from '@/lib/hooks/useSettings';
import { i18n } from '@/lib/i18n/i18n';
import type { Services } from '@/lib/services/services';
import { createAutosaveStore } from '@/lib/stores/autosaveStore';
import { createSettingsStore } from '@/lib/stores/settingsStore';

import { AppThemeProvider } from './AppThemeProvider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Android can recreate its activity, which mounts the app again. Edits that failed to save must outlive that. */
const getAutosaveStore = memoizeByReference(createAutosaveStore);

/** Returns the first of the device's preferred languages that the app supports. */
function useDeviceLanguage(): Language {
  const supportedLanguages = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

/** Provides the services and the app-wide stores, and renders `children` once fonts and settings are loaded. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [settingsStore] = useState(() => createSettingsStore(services.settingsStorage));
  const autosaveStore = getAutosaveStore(services.projectRepository);
  const { settings, isLoaded: areSettingsLoaded, loadSettings } = useStore(settingsStore);
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  const deviceLanguage = useDeviceLanguage();
  const isAppActive = useIsAppActive();

  const language = settings.language ?? deviceLanguage;
  const isReady = areSettingsLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadSettings();
  }, [loadSettings]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  useEffect(() => {
    if (isAppActive) return;
    // The system can end an app in the background without blurring its field.
    commitPendingDraft();
    void autosaveStore.getState().flushSaves();
  }, [isAppActive, autosaveStore]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <SettingsStoreContext value={settingsStore}>
        <AutosaveStoreContext value={autosaveStore}>
          <AppThemeProvider>
            <GestureHandlerRootView onTouchStart={commitPendingDraft}>
              {children}
              <DoubleTapGuard />
            </GestureHandlerRootView>
          </AppThemeProvider>
        </AutosaveStoreContext>
      </SettingsStoreContext>
    </ServicesContext>
  );
}
