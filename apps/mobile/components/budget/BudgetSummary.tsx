import { type Budget, type BudgetOmission, formatMoney, formatQuantity, getUnitSymbol } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, Badge, Chip, FigureText, Icon } from '@/components/ui';
import { opacity, radius, sizes, spacing } from '@/constants/theme';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';
import { createThemedStyles } from '@/lib/theme';

import { BreakdownBar } from './BreakdownBar';

/** The sheet of omissions names the rest. */
const MAX_LISTED_NAME_COUNT = 7;

interface BudgetSummaryProps {
  budget: Budget;
  omissions: BudgetOmission[];
  /** A chip beside that of the currency. */
  filterChip: ReactNode;
  onPressCurrency: () => void;
  onPressOmissions: () => void;
}

export function BudgetSummary({
  budget,
  omissions,
  filterChip,
  onPressCurrency,
  onPressOmissions,
}: BudgetSummaryProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const { total, unpricedLineCount, costPerArea, floorArea } = budget;

  function formatOmission({ label, names }: BudgetOmission): string {
    const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
    const count = names.length - MAX_LISTED_NAME_COUNT;
    return `${label}: ${count > 0 ? t('omissions.more', { names: listedNames, number: count }) : listedNames}`;
  }

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="caption" color="textSecondary" style={styles.title}>
          {t('summary.total')}
        </AppText>
        {filterChip}
        <Chip
          icon="swap-horizontal"
          label={format.currency}
          accessibilityLabel={t('currency.change', { currency: format.currency })}
          onPress={onPressCurrency}
        />
      </View>
      <FigureText testID="budget-total" aria-live="polite" variant="total">
        {formatMoney(total, format)}
      </FigureText>
      {costPerArea !== null && total > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('summary.costPerArea', {
            cost: formatMoney(costPerArea, format),
            unit: getUnitSymbol('m2', format),
            area: formatQuantity(floorArea, 'm2', format),
          })}
        </AppText>
      )}
      <BreakdownBar budget={budget} />
      {unpricedLineCount > 0 && (
        <View style={styles.badge}>
          <Badge tone="warning" label={t('summary.unpriced', { count: unpricedLineCount })} />
        </View>
      )}
      <AppPressable
        role="button"
        accessibilityHint={t('omissions.title')}
        onPress={onPressOmissions}
        style={({ pressed }) => [styles.omissions, pressed && styles.pressed]}
      >
        <AppText variant="caption" color="textSecondary" style={styles.omissionsText}>
          {omissions.map(formatOmission).join('\n')}
        </AppText>
        <Icon name="chevron-forward" size={sizes.smallIcon} color="textDisabled" />
      </AppPressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    marginTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginRight: -spacing.sm,
  },
  title: { flexGrow: 1 },
  omissions: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  omissionsText: { flex: 1 },
  pressed: { opacity: opacity.pressed },
  badge: { flexDirection: 'row', paddingTop: spacing.md },
}));
