import { formatAngle } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';
import { useLanguage } from '@/lib/hooks';
import { createThemedStyles } from '@/lib/theme';

/** `northAngle` is in degrees clockwise from the top of the plan. */
export function NorthArrow({ northAngle }: { northAngle: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('plot');
  const angle = formatAngle(northAngle, useLanguage());
  return (
    <View accessible role="img" aria-label={t('northArrow', { angle })} style={styles.dial}>
      <View style={[styles.needle, { transform: [{ rotate: `${northAngle}deg` }] }]}>
        <Icon name={{ material: 'navigation' }} size={sizes.smallIcon} color="danger" />
        <View style={styles.letter}>
          <Icon name={{ material: 'alpha-n' }} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dial: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginTop: spacing.xs,
    marginRight: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  needle: { alignItems: 'center' },
  letter: { marginTop: -spacing.xs },
}));
