import { MAX_CONTACT_LENGTHS } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DraftField, Sheet } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { useDrawingSettings } from './useDrawingSettings';

const FIELD_NAMES = ['contactName', 'address'] as const;

export function ContactSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('export');
  const { settings, updateSettings } = useDrawingSettings();
  return (
    <Sheet title={t('contact.title')} subtitle={t('contact.subtitle')} onClose={onClose}>
      <View style={styles.fields}>
        {FIELD_NAMES.map((name) => (
          <DraftField
            key={name}
            label={t(`contact.${name}`)}
            value={settings[name] ?? ''}
            maxLength={MAX_CONTACT_LENGTHS[name]}
            autoCapitalize="words"
            onCommit={(text) => updateSettings({ [name]: text.trim() })}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md, paddingTop: spacing.sm } });
