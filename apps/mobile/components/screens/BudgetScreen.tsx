import { computeBudget, formatMoney, getDesigns, getBudgetOmissions } from '@atrio/engine';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BudgetSummary } from '@/components/budget/BudgetSummary';
import { CurrencyPicker } from '@/components/budget/CurrencyPicker';
import { FloorFilter } from '@/components/budget/FloorFilter';
import { OmissionsSheet } from '@/components/budget/OmissionsSheet';
import { PriceNotices } from '@/components/budget/PriceNotices';
import { RoomList } from '@/components/budget/RoomList';
import { ScopeChoice } from '@/components/budget/ScopeChoice';
import { ShareBudgetButton } from '@/components/budget/ShareBudgetButton';
import { ShoppingList } from '@/components/budget/ShoppingList';
import { TradeList } from '@/components/budget/TradeList';
import { useLocationNames } from '@/components/budget/useLocationNames';
import { DesignChip } from '@/components/plan-editor/designs/DesignChip';
import { DesignComparison } from '@/components/plan-editor/designs/DesignComparison';
import { NoWorkState } from '@/components/plan-editor/designs/NoWorkState';
import { StructuralNotice } from '@/components/plan-editor/designs/StructuralNotice';
import { useHasDesignChoice } from '@/components/plan-editor/designs/useHasDesignChoice';
import { Button, Chip, EmptyState, Screen, Tabs } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { getExportTitle } from '@/lib/export/exportTitle';
import { useProject, useReturnToPlan } from '@/lib/hooks';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';
import { navigateToProject } from '@/lib/navigation';

/** Beyond this scroll offset the header covers the total of the summary, and repeats it. */
const TOTAL_OFFSET = 72;
const TABS = ['trade', 'room', 'shopping'] as const;

type BudgetTab = (typeof TABS)[number] | 'comparison';

export function BudgetScreen(): ReactNode {
  const { t } = useTranslation(['budget', 'designs']);
  const returnToPlan = useReturnToPlan();
  const project = useProject();
  const format = useBudgetFormat();
  const exportTitle = getExportTitle({ project, language: format.language });
  const names = useLocationNames();
  const { isLandscape } = useWindowLayout();
  const [chosenTab, setTab] = useState<BudgetTab>('trade');
  const canCompare = getDesigns(project).length > 1;
  const tab = chosenTab === 'comparison' && !canCompare ? 'trade' : chosenTab;
  const hasDesignChip = useHasDesignChoice() && tab !== 'comparison';
  const [chosenFloorId, setFloorId] = useState<string>();
  // Another design may lack the chosen floor.
  const floor = project.floors.find(({ id }) => id === chosenFloorId);
  const floorId = floor?.id;
  const [openSheet, setOpenSheet] = useState<'currency' | 'floor' | 'omissions' | null>(null);
  const [isTotalCovered, setIsTotalCovered] = useState(false);
  const budget = useMemo(() => computeBudget(project, floorId), [project, floorId]);
  const isEmpty = budget.groups.length === 0;
  const omissions = getBudgetOmissions(project, budget, format.language, names);
  const closeSheet = (): void => setOpenSheet(null);

  function selectView(nextTab: BudgetTab, nextFloorId?: string): void {
    setTab(nextTab);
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
        <ShareBudgetButton
          budget={budget}
          omissions={omissions}
          title={floor ? `${exportTitle} (${names.getFloorName(floor)})` : exportTitle}
        />
      )}
    </>
  );
  const floorChip = tab === 'trade' && project.floors.length > 1 && (
    <Chip
      icon="layers-outline"
      label={floor ? names.getFloorName(floor) : t('allFloors')}
      isSelected={floor !== undefined}
      onPress={() => setOpenSheet('floor')}
    />
  );
  const summary = (
    <>
      <BudgetSummary
        budget={budget}
        omissions={omissions}
        filterChip={floorChip}
        onPressCurrency={() => setOpenSheet('currency')}
        onPressOmissions={() => setOpenSheet('omissions')}
      />
      <ScopeChoice />
      {tab === 'trade' && <StructuralNotice />}
      <PriceNotices />
    </>
  );
  const tabs = (
    <Tabs
      accessibilityLabel={t('tabs.label')}
      options={[
        ...TABS.map((value) => ({ value, label: t(`tabs.${value}`) })),
        ...(canCompare ? [{ value: 'comparison' as const, label: t('designs:compare.title') }] : []),
      ]}
      value={tab}
      onChange={selectView}
    />
  );

  function renderContent(): ReactNode {
    if (tab === 'comparison') return <DesignComparison />;
    if (isEmpty && project.existingState && floorId === undefined) {
      return (
        <NoWorkState>
          <Button label={t('designs:work.openPlan')} onPress={returnToPlan} />
        </NoWorkState>
      );
    }
    if (isEmpty) {
      return (
        <EmptyState
          icon="wallet-outline"
          title={t(floor ? 'empty.floorTitle' : 'empty.title')}
          message={t('empty.message')}
        >
          {floor ? (
            <Button label={t('empty.floorAction')} onPress={() => selectView('trade')} />
          ) : (
            <Button label={t('empty.action')} onPress={returnToPlan} />
          )}
        </EmptyState>
      );
    }
    if (tab === 'shopping') return <ShoppingList budget={budget} />;
    const listProps = {
      budget,
      header: isLandscape ? null : summary,
      onScroll: (offset: number) => setIsTotalCovered(offset > TOTAL_OFFSET),
    };
    return tab === 'room' ? <RoomList {...listProps} /> : <TradeList {...listProps} floorId={floorId} />;
  }

  return (
    <Screen
      title={t('title')}
      subtitle={isTotalCovered && !isLandscape ? formatMoney(budget.total, format) : undefined}
      isScrollable={tab === 'comparison'}
      aside={isLandscape && !isEmpty && tab !== 'comparison' && summary}
      headerActions={headerActions}
      subheader={tabs}
    >
      {hasDesignChip && (
        <View style={styles.design}>
          <DesignChip />
        </View>
      )}
      {renderContent()}
      {openSheet === 'currency' && <CurrencyPicker onClose={closeSheet} />}
      {openSheet === 'floor' && (
        <FloorFilter
          floorId={floorId}
          onChange={(nextFloorId) => selectView('trade', nextFloorId)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'omissions' && (
        <OmissionsSheet omissions={omissions} excludedTotal={budget.excludedTotal} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  design: { flexDirection: 'row', paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
});
