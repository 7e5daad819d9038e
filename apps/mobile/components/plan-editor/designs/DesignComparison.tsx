import {
  computeBudget,
  type DesignKey,
  expandBounds,
  formatMoney,
  getDesignProject,
  getStructureBounds,
  mergeBounds,
} from '@atrio/engine';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ChipRow, NoticeBanner, RadioRow, SectionHeading, Sheet } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { findLineDifferences, getComparedKeys, getDesignKeys } from '@/lib/designs/designComparison';
import { useProject } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

import { useActiveFloor } from '../useActiveFloor';
import { useFloorName } from '../useElementNames';
import { ComparedDesign } from './ComparedDesign';
import { LineDifferenceRow } from './LineDifferenceRow';
import { useDesignName } from './useDesignName';

/** In meters. */
const PLAN_MARGIN = 0.3;

/** Two designs side by side: their plans, areas and totals, and the budget lines that differ. */
export function DesignComparison(): ReactNode {
  const { t } = useTranslation(['designs', 'editor']);
  const project = useProject();
  const format = useBudgetFormat();
  const getDesignName = useDesignName();
  const getFloorName = useFloorName();
  const [chosenKeys, setChosenKeys] = useState<DesignKey[]>([]);
  const [replacedKey, setReplacedKey] = useState<DesignKey | null>(null);
  const [floorIndex, setFloorIndex] = useState(useActiveFloor().index);

  const { keys, designs, budgets, bounds } = useMemo(() => {
    const comparedKeys = getComparedKeys(project, chosenKeys);
    const projects = comparedKeys.map((key) => getDesignProject(project, key));
    const boundsList = projects.flatMap((design) => getStructureBounds(design) ?? []);
    return {
      keys: comparedKeys,
      designs: projects,
      budgets: projects.map((design) => computeBudget(design)),
      bounds: boundsList.length > 0 ? expandBounds(mergeBounds(boundsList), PLAN_MARGIN) : null,
    };
  }, [chosenKeys, project]);
  if (keys.length < 2) return null;

  const floorsByIndex = new Map(designs.flatMap(({ floors }) => floors).map((floor) => [floor.index, floor]));
  const floors = [...floorsByIndex.values()].sort((a, b) => a.index - b.index);
  const displayedIndex = floorsByIndex.has(floorIndex) ? floorIndex : floors[0].index;
  const differences = findLineDifferences(budgets);
  const totalGap = budgets[0].total - budgets[1].total;
  const cheaperName = getDesignName(keys[totalGap < 0 ? 0 : 1]);

  /** Choosing the design of the other column exchanges the two. */
  function replaceDesign(newKey: DesignKey): void {
    const isExchange = newKey !== replacedKey && keys.includes(newKey);
    setChosenKeys(isExchange ? [keys[1], keys[0]] : keys.map((key) => (key === replacedKey ? newKey : key)));
    setReplacedKey(null);
  }

  return (
    <>
      {floors.length > 1 && (
        <ChipRow
          accessibilityLabel={t('editor:floors.all')}
          options={floors.map((floor) => ({ value: floor.index, label: getFloorName(floor) }))}
          value={displayedIndex}
          onChange={setFloorIndex}
        />
      )}
      <View style={styles.columns}>
        {keys.map((key, index) => (
          <ComparedDesign
            key={index}
            name={getDesignName(key)}
            project={designs[index]}
            budget={budgets[index]}
            floorIndex={displayedIndex}
            bounds={bounds}
            onChange={() => setReplacedKey(key)}
          />
        ))}
      </View>
      <NoticeBanner
        tone="info"
        icon="wallet-outline"
        message={
          totalGap === 0
            ? t('compare.sameTotal')
            : t('compare.cheaper', { name: cheaperName, amount: formatMoney(Math.abs(totalGap), format) })
        }
      />
      <SectionHeading title={t('compare.differences')} />
      {differences.length === 0 && <AppText color="textSecondary">{t('compare.noDifferences')}</AppText>}
      {differences.map((difference) => (
        <LineDifferenceRow key={difference.key} difference={difference} />
      ))}
      {replacedKey !== null && (
        <Sheet title={t('compare.choose')} onClose={() => setReplacedKey(null)}>
          <View role="radiogroup" aria-label={t('compare.choose')}>
            {getDesignKeys(project).map((key) => (
              <RadioRow
                key={key}
                title={getDesignName(key)}
                isSelected={key === replacedKey}
                onPress={() => replaceDesign(key)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm, marginVertical: spacing.md },
});
