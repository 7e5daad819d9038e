import { type BomLine, formatBomLine } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { type ColorName, spacing } from '@/constants/theme';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

import { PriceField } from './PriceField';
import { PriceRow } from './PriceRow';
import { RateField } from './RateField';

interface BomLineRowProps {
  line: BomLine;
  /** The width of the column of totals. Null places the total above the price. */
  totalWidth: number | null;
  onPress: () => void;
  onFocus: () => void;
}

function getTotalColor({ isExcluded, displayPrice }: BomLine): ColorName {
  if (isExcluded) return 'textSecondary';
  return displayPrice === null ? 'warning' : 'text';
}

export function BomLineRow({ line, totalWidth, onPress, onFocus }: BomLineRowProps): ReactNode {
  const { t } = useTranslation('budget');
  const texts = formatBomLine(line, useBudgetFormat());
  const caption = line.excludedPart ? `${texts.quantity} · ${t('line.partlyExcluded')}` : texts.quantity;
  const isStacked = totalWidth === null;
  return (
    <PriceRow item={line} caption={caption} isMuted={line.isExcluded} onPress={onPress}>
      <View style={isStacked ? styles.stack : styles.columns}>
        {line.itemKind === 'rate' ? (
          <RateField line={line} onFocus={onFocus} />
        ) : (
          <PriceField item={line} onFocus={onFocus} />
        )}
        <View style={[styles.total, { minWidth: totalWidth }]}>
          <AppText
            testID={`line-total-${line.itemId}`}
            variant="bodyStrong"
            align="right"
            color={getTotalColor(line)}
          >
            {texts.total}
          </AppText>
        </View>
      </View>
    </PriceRow>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
  stack: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  total: { pointerEvents: 'none' },
});
