import { type BomLine, type BudgetRateId, setBudgetRate } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField } from '@/components/ui';
import { useApplyCommand, useLanguage } from '@/lib/hooks';

import { AMOUNT_INPUT_STYLE, usePriceFieldWidth } from './PriceField';

/** The editable percentage of the waste, contingency or tax `line`. */
export function RateField({ line, onFocus }: { line: BomLine; onFocus: () => void }): ReactNode {
  const { t } = useTranslation('budget');
  const language = useLanguage();
  const applyCommand = useApplyCommand();
  const width = usePriceFieldWidth([]);
  return (
    <NumberField
      // The list recycles its rows, and a draft must not pass to another line.
      key={line.itemId}
      isLabelHidden
      label={t('rates.label', { name: line.name[language] })}
      suffix="%"
      value={line.quantity}
      onCommit={(percent) =>
        applyCommand((project) => setBudgetRate(project, line.itemId as BudgetRateId, percent))
      }
      onFocus={onFocus}
      containerStyle={{ width }}
      style={AMOUNT_INPUT_STYLE}
    />
  );
}
