import { type BomLine, formatUnitPrice, setBomLineExcluded } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, ListRow, SectionHeading, SwitchRow } from '@/components/ui';
import { useApplyCommand } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

import { useResetPrice } from './useResetPrice';

/** The controls of a line, followed by the heading of its measurements. */
export function BomLineOptions({ line }: { line: BomLine }): ReactNode {
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const applyCommand = useApplyCommand();
  const resetPrice = useResetPrice();
  return (
    <>
      <SwitchRow
        title={t('line.include')}
        subtitle={t('line.includeHint')}
        value={!line.isExcluded}
        onChange={(isIncluded) => applyCommand((project) => setBomLineExcluded(project, line, !isIncluded))}
      />
      {line.isOverridden && (
        <ListRow
          icon="refresh-outline"
          color="accent"
          title={t(line.defaultDisplayPrice === null ? 'line.removePrice' : 'line.useEstimate')}
          value={formatUnitPrice(line.defaultDisplayPrice, format)}
          trailing={null}
          onPress={() => resetPrice(line.itemId)}
        />
      )}
      <SectionHeading
        title={t('line.elements')}
        trailing={
          <AppText variant="caption" color="textSecondary">
            {t('line.elementsHint')}
          </AppText>
        }
      />
    </>
  );
}
