import { BOM_TEXTS, type BomGroup, formatMoney, setBomGroupExcluded } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, Icon, MarqueeText } from '@/components/ui';
import { opacity, sizes, spacing } from '@/constants/theme';
import { useApplyCommand } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

const CHECKBOX_ICONS = {
  true: 'checkbox-marked',
  mixed: 'minus-box',
  false: 'checkbox-blank-outline',
} as const;

function getCheckedState({ lines }: BomGroup): boolean | 'mixed' {
  if (lines.every((line) => line.isExcluded)) return false;
  return lines.some((line) => line.isExcluded) ? 'mixed' : true;
}

/** The name and subtotal of a group, with the checkbox that includes it in the total. */
export function BomGroupHeader({ group }: { group: BomGroup }): ReactNode {
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const applyCommand = useApplyCommand();
  const name = group.name[format.language];
  const checkedState = getCheckedState(group);

  return (
    <View style={styles.header}>
      <AppPressable
        role="checkbox"
        aria-checked={checkedState}
        aria-label={t('group.include', { name })}
        onPress={() =>
          applyCommand((project) => setBomGroupExcluded(project, group.id, checkedState === true))
        }
        style={({ pressed }) => [styles.checkbox, pressed && styles.pressed]}
      >
        <Icon
          name={{ material: CHECKBOX_ICONS[`${checkedState}`] }}
          size={sizes.smallIcon}
          color={checkedState ? 'primary' : 'textSecondary'}
        />
        <MarqueeText variant="label" color="textSecondary">
          {name}
        </MarqueeText>
      </AppPressable>
      <AppText variant="label" color="textSecondary">
        {checkedState ? formatMoney(group.subtotal, format) : BOM_TEXTS.excluded[format.language]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
  checkbox: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  pressed: { opacity: opacity.pressed },
});
