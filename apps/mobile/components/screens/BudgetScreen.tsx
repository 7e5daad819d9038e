import { computeBudget, formatMoney } from '@atrio/engine';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BomList } from '@/components/budget/BomList';
import { BudgetSummary } from '@/components/budget/BudgetSummary';
import { CurrencyPicker } from '@/components/budget/CurrencyPicker';
import { FloorFilter } from '@/components/budget/FloorFilter';
import { PriceNotices } from '@/components/budget/PriceNotices';
import { ScopeChoice } from '@/components/budget/ScopeChoice';
import { ShareCsvButton } from '@/components/budget/ShareCsvButton';
import { useFloorName } from '@/components/plan-editor/useElementNames';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useProject, useReturnToPlan } from '@/lib/hooks';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';
import { navigateToProject } from '@/lib/navigation';

/** Beyond this scroll offset the header covers the total of the summary, and repeats it. */
const TOTAL_OFFSET = 72;

export function BudgetScreen(): ReactNode {
  const { t } = useTranslation('budget');
  const returnToPlan = useReturnToPlan();
  const project = useProject();
  const format = useBudgetFormat();
  const getFloorName = useFloorName();
  const { isLandscape } = useWindowLayout();
  const [floorId, setFloorId] = useState<string>();
  const [isPickingCurrency, setIsPickingCurrency] = useState(false);
  const [isTotalCovered, setIsTotalCovered] = useState(false);
  const budget = useMemo(() => computeBudget(project, floorId), [project, floorId]);
  const floor = project.floors.find(({ id }) => id === floorId);
  const isEmpty = budget.groups.length === 0;

  function selectFloor(nextFloorId: string | undefined): void {
    setFloorId(nextFloorId);
    setIsTotalCovered(false);
  }

  const headerActions = (
    <>
      <Button
        variant="link"
        isCompact
        label={t('priceList.title')}
        onPress={() => navigateToProject(project.id, 'price-list')}
      />
      {!isEmpty && (
        <ShareCsvButton
          budget={budget}
          title={floor ? `${project.name} (${getFloorName(floor)})` : project.name}
        />
      )}
    </>
  );
  const summary = (
    <>
      <BudgetSummary budget={budget} onPressCurrency={() => setIsPickingCurrency(true)} />
      <ScopeChoice />
      <PriceNotices />
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={isTotalCovered && !isLandscape ? formatMoney(budget.total, format) : undefined}
      isScrollable={false}
      aside={isLandscape && !isEmpty && summary}
      headerActions={headerActions}
      subheader={<FloorFilter floorId={floorId} onChange={selectFloor} />}
    >
      {isEmpty ? (
        <EmptyState
          icon="wallet-outline"
          title={t(floor ? 'empty.floorTitle' : 'empty.title')}
          message={t('empty.message')}
        >
          <Button label={t('empty.action')} onPress={returnToPlan} />
        </EmptyState>
      ) : (
        <BomList
          groups={budget.groups}
          floorId={floorId}
          header={isLandscape ? null : summary}
          onScroll={(offset) => setIsTotalCovered(offset > TOTAL_OFFSET)}
        />
      )}
      {isPickingCurrency && <CurrencyPicker onClose={() => setIsPickingCurrency(false)} />}
    </Screen>
  );
}
