import { BOM_TEXTS, type Command, formatMoney } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, MarqueeText } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useApplyCommand } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

import { Checkbox, getCheckedState } from './Checkbox';

interface SubtotalHeaderProps {
  name: string;
  subtotal: number;
  parts: { isExcluded: boolean }[];
  createCommand: (isExcluded: boolean) => Command;
}

/** The name and subtotal of a group or a floor, with the checkbox that includes it in the total. */
export function SubtotalHeader({ name, subtotal, parts, createCommand }: SubtotalHeaderProps): ReactNode {
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const applyCommand = useApplyCommand();
  const state = getCheckedState(parts);

  return (
    <View style={styles.header}>
      <Checkbox
        state={state}
        accessibilityLabel={t('group.include', { name })}
        iconSize={sizes.smallIcon}
        onPress={() => applyCommand(createCommand(state === true))}
      >
        <MarqueeText variant="label" color="textSecondary">
          {name}
        </MarqueeText>
      </Checkbox>
      <AppText variant="label" color="textSecondary">
        {state ? formatMoney(subtotal, format) : BOM_TEXTS.excluded[format.language]}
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
});
