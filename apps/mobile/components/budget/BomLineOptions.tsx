import {
  type BomLine,
  deleteCustomLine,
  formatDisplayQuantity,
  formatUnitPrice,
  setBomLineExcluded,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunUndoableCommand } from '@/components/plan-editor/useRunUndoableCommand';
import { ListRow, SwitchRow } from '@/components/ui';
import { useApplyCommand } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

import { useResetPrice } from './useResetPrice';

interface BomLineOptionsProps {
  line: BomLine;
  /** Opens the form of a line that the user added. */
  onEdit: () => void;
}

function getLocationKind({ location }: BomLine): 'room' | 'floor' | null {
  if (location.roomId) return 'room';
  return location.floorId === undefined ? null : 'floor';
}

/** The controls of a line. */
export function BomLineOptions({ line, onEdit }: BomLineOptionsProps): ReactNode {
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const applyCommand = useApplyCommand();
  const runUndoableCommand = useRunUndoableCommand();
  const resetPrice = useResetPrice();
  const locationKind = getLocationKind(line);
  const locationHint = locationKind && t(`line.appliesTo.${locationKind}`);

  function setExcluded(isExcluded: boolean): void {
    applyCommand((project) => setBomLineExcluded(project, line, isExcluded));
  }

  return (
    <>
      {line.itemKind === 'labor' ? (
        <SwitchRow
          title={t('line.ownLabor')}
          subtitle={locationHint ?? t('line.ownLaborHint')}
          value={line.isExcluded}
          onChange={setExcluded}
        />
      ) : (
        <SwitchRow
          title={t('line.include')}
          subtitle={locationHint ?? t('line.includeHint')}
          value={!line.isExcluded}
          onChange={(isIncluded) => setExcluded(!isIncluded)}
        />
      )}
      {line.excludedPart && (
        <ListRow
          icon="add"
          color="accent"
          title={t('line.includeRest')}
          value={formatDisplayQuantity(line.excludedPart.displayQuantity, line.unit, format)}
          trailing={null}
          onPress={() => setExcluded(false)}
        />
      )}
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
      {line.itemKind === 'custom' && (
        <>
          <ListRow icon="create-outline" title={t('custom.edit')} onPress={onEdit} />
          <ListRow
            icon="trash-outline"
            color="danger"
            title={t('custom.delete')}
            trailing={null}
            hasDivider={false}
            onPress={() =>
              runUndoableCommand((project) => deleteCustomLine(project, line.itemId), t('custom.deleted'))
            }
          />
        </>
      )}
    </>
  );
}
