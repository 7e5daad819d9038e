import { AR_SCALE_DENOMINATORS, type ArScaleMode } from '@atrio/scene';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, SegmentedControl } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { useArController, useArState } from './arContext';

const SCALE_MODES: ArScaleMode[] = ['fullSize', 'tabletop'];
const MAX_MODE_SWITCH_WIDTH = 232;

/** The choice of scale, and the badge that shows it. */
export function ScaleControls(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('ar');
  const controller = useArController();
  const scaleMode = useArState((state) => state.placement.scaleMode);
  const ratio = `1:${AR_SCALE_DENOMINATORS[scaleMode]}`;
  return (
    <>
      <SegmentedControl
        isFloating
        accessibilityLabel={t('scale.label')}
        options={SCALE_MODES.map((value) => ({ value, label: t(`scale.${value}`) }))}
        value={scaleMode}
        onChange={(value) => controller.dispatch({ type: 'selectScale', scaleMode: value })}
        style={styles.modes}
      />
      <View accessible aria-label={t('scale.badge', { ratio })} style={styles.badge}>
        <AppText variant="label" color="inverseText" align="center">
          {ratio}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  modes: { flex: 1, maxWidth: MAX_MODE_SWITCH_WIDTH, marginHorizontal: 'auto' },
  badge: {
    minWidth: sizes.button,
    padding: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.inverseSurface,
    ...shadows.floating,
  },
}));
