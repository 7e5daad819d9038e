import { type Budget, formatMoney, formatQuantity, getUnitSymbol } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Badge, Chip, FigureText } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';
import { createThemedStyles } from '@/lib/theme';

import { BreakdownBar } from './BreakdownBar';

interface BudgetSummaryProps {
  budget: Budget;
  onPressCurrency: () => void;
}

export function BudgetSummary({ budget, onPressCurrency }: BudgetSummaryProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const { total, excludedTotal, unpricedLineCount, costPerArea, floorArea } = budget;

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="caption" color="textSecondary">
          {t('summary.total')}
        </AppText>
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
      {(excludedTotal > 0 || unpricedLineCount > 0) && (
        <View style={styles.badges}>
          {excludedTotal > 0 && (
            <Badge label={t('summary.excluded', { amount: formatMoney(excludedTotal, format) })} />
          )}
          {unpricedLineCount > 0 && (
            <Badge tone="warning" label={t('summary.unpriced', { count: unpricedLineCount })} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    marginTop: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.md },
}));
