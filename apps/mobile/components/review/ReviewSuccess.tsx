import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, EmptyState, Icon } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

const CHECK_NAMES = ['access', 'walls', 'openings', 'windows', 'stairs', 'roofs', 'objects'] as const;

export function ReviewSuccess(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('review');
  return (
    <EmptyState
      icon="shield-checkmark-outline"
      tone="success"
      title={t('success.title')}
      message={t('success.message')}
    >
      <View role="list" aria-label={t('success.checklist')}>
        {CHECK_NAMES.map((checkName) => (
          <View key={checkName} role="listitem" style={styles.check}>
            <Icon name="checkmark-circle" size={sizes.smallIcon} color="success" />
            <AppText style={styles.label}>{t(`checks.${checkName}`)}</AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('success.disclaimer')}
      </AppText>
    </EmptyState>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  check: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  label: { flex: 1 },
}));
