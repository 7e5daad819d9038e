import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

export function TemplateNotice(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('editor');
  return (
    <View style={styles.notice}>
      <Icon name="lock-closed-outline" size={spacing.lg} color="accent" />
      <AppText variant="caption" style={styles.text}>
        {t('templateNotice')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: spacing.xxxl,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentBackground,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}));
