import { formatUnitPrice, getUnitSymbol, type PricedItem } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

import { PriceField } from './PriceField';
import { PriceRow } from './PriceRow';
import { useResetPrice } from './useResetPrice';

interface PriceListRowProps {
  item: PricedItem;
  onFocus: () => void;
}

function getCaptionKey({
  defaultDisplayPrice,
  isOverridden,
}: PricedItem): 'noEstimate' | 'estimate' | 'perUnit' {
  if (defaultDisplayPrice === null) return 'noEstimate';
  return isOverridden ? 'estimate' : 'perUnit';
}

export function PriceListRow({ item, onFocus }: PriceListRowProps): ReactNode {
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const resetPrice = useResetPrice();
  const caption = t(`priceList.${getCaptionKey(item)}`, {
    unit: getUnitSymbol(item.unit, format),
    price: formatUnitPrice(item.defaultDisplayPrice, format),
  });

  return (
    <PriceRow item={item} caption={caption}>
      {item.isOverridden && (
        <IconButton
          icon="refresh-outline"
          color="accent"
          label={t('price.reset', { name: item.name[format.language] })}
          onPress={() => resetPrice(item.itemId)}
        />
      )}
      <PriceField item={item} onFocus={onFocus} />
    </PriceRow>
  );
}
