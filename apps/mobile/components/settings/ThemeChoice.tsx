import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '@/components/ui';
import { spacing, THEME_NAMES, type ThemeName } from '@/constants/theme';

const CHOICES = ['system', ...THEME_NAMES] as const;

interface ThemeChoiceProps {
  /** Null follows the system's color scheme. */
  value: ThemeName | null;
  onChange: (themeName: ThemeName | null) => void;
}

export function ThemeChoice({ value, onChange }: ThemeChoiceProps): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <SegmentedControl
      accessibilityLabel={t('theme.title')}
      options={CHOICES.map((choice) => ({ value: choice, label: t(`theme.${choice}`) }))}
      value={value ?? 'system'}
      onChange={(choice) => onChange(choice === 'system' ? null : choice)}
      style={styles.choice}
    />
  );
}

const styles = StyleSheet.create({
  choice: { marginTop: spacing.sm },
});
