import { UNIT_SYSTEMS } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LanguageRows } from '@/components/settings/LanguageRows';
import { LocationPermissionRow } from '@/components/settings/LocationPermissionRow';
import { PaletteChoice } from '@/components/settings/PaletteChoice';
import { ThemeChoice } from '@/components/settings/ThemeChoice';
import { AppText, NoticeBanner, RadioRow, Screen, SectionHeading } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useSettings } from '@/lib/hooks';
import type { Settings } from '@/lib/stores/settingsStore';
import { showToast } from '@/lib/stores/toastStore';

interface SettingsScreenProps {
  /** The values of the open project, which are displayed in place of those for new projects. */
  projectSettings?: Partial<Settings>;
  onChange?: (changes: Partial<Settings>) => void;
  /** Further fields, above the settings. */
  children?: ReactNode;
}

export function SettingsScreen({ projectSettings, onChange, children }: SettingsScreenProps): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { settings, updateSettings } = useSettings();
  const { language, theme, unitSystem, palette } = { ...settings, ...projectSettings };

  function changeSettings(changes: Partial<Settings>): void {
    onChange?.(changes);
    updateSettings(changes).catch(() => showToast({ message: t('notSaved'), tone: 'danger' }));
  }

  return (
    <Screen title={t('title')}>
      {children}
      <SectionHeading title={t('language.title')} />
      <LanguageRows value={language} onChange={(value) => changeSettings({ language: value })} />

      <SectionHeading title={t('theme.title')} />
      <ThemeChoice value={theme} onChange={(value) => changeSettings({ theme: value })} />

      <SectionHeading title={t('units.title')} />
      {UNIT_SYSTEMS.map((value) => (
        <RadioRow
          key={value}
          title={t(`common:unitSystems.${value}`)}
          subtitle={t(`units.${value}`)}
          isSelected={value === unitSystem}
          onPress={() => changeSettings({ unitSystem: value })}
        />
      ))}

      <SectionHeading title={t('palette.title')} />
      <PaletteChoice value={palette} onChange={(value) => changeSettings({ palette: value })} />
      <AppText variant="caption" color="textSecondary" style={styles.note}>
        {t(projectSettings ? 'scope.openProject' : 'scope.newProjects')}
      </AppText>

      <SectionHeading title={t('location.title')} />
      <LocationPermissionRow />
      <NoticeBanner tone="neutral" icon="lock-closed-outline" message={t('privacy')} style={styles.note} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.md },
});
