import { formatUnitPrice, parseMoney, type PricedItem, setPrice, BOM_TEXTS } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';

import { type CommitResult, DraftField } from '@/components/ui';
import { KEYBOARD_TYPES, NUMERIC_INPUT_PROPS } from '@/components/ui/numericInput';
import { spacing } from '@/constants/theme';
import { fontFamilies, textStyles } from '@/constants/typography';
import { useApplyCommand } from '@/lib/hooks';
import { useMeasureText } from '@/lib/hooks/useMeasureText';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';
import { createThemedStyles } from '@/lib/theme';

import { usePriceErrorMessage } from './usePriceErrorMessage';

/** Fields with a price up to this one have equal widths. */
const TYPICAL_PRICE = 999;

export const AMOUNT_INPUT_STYLE: TextStyle = {
  paddingLeft: spacing.xs,
  paddingRight: spacing.sm,
  fontSize: textStyles.body.fontSize,
  fontVariant: ['tabular-nums'],
  textAlign: 'right',
};

interface PriceFieldProps {
  item: PricedItem;
  onFocus: () => void;
}

/** Returns the width of a field that fits each of `priceTexts`. */
export function usePriceFieldWidth(priceTexts: string[]): number {
  const format = useBudgetFormat();
  const measureText = useMeasureText('bodyStrong');
  return measureText([...priceTexts, formatUnitPrice(TYPICAL_PRICE, format)]) + spacing.lg;
}

/** The editable price of one displayed unit of `item`. An override is highlighted and bold. */
export function PriceField({ item, onFocus }: PriceFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const applyCommand = useApplyCommand();
  const getErrorMessage = usePriceErrorMessage();
  const priceText = formatUnitPrice(item.displayPrice, format);
  const width = usePriceFieldWidth([priceText]);

  function commitPrice(text: string): CommitResult {
    const price = parseMoney(text, format);
    if (typeof price === 'string') return getErrorMessage(price, item.unit);
    return applyCommand((project) => setPrice(project, item, price));
  }

  return (
    <DraftField
      // The list recycles its rows, and a draft must not pass to another item.
      key={item.itemId}
      {...NUMERIC_INPUT_PROPS}
      isLabelHidden
      label={t('price.label', { name: item.name[format.language] })}
      accessibilityHint={item.isOverridden ? BOM_TEXTS.overridden[format.language] : undefined}
      placeholder={t('price.placeholder')}
      keyboardType={KEYBOARD_TYPES.unsigned}
      value={priceText}
      commitsEqualText
      formatLimit={(limit) => formatUnitPrice(limit, format)}
      onCommit={commitPrice}
      onFocus={onFocus}
      containerStyle={{ width }}
      boxStyle={item.isOverridden && styles.overriddenBox}
      style={[AMOUNT_INPUT_STYLE, item.isOverridden && styles.overriddenInput]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overriddenBox: { borderColor: colors.accentBorder, backgroundColor: colors.accentBackground },
  overriddenInput: { color: colors.accent, fontFamily: fontFamilies.semibold },
}));
