import { getUnitSymbol, setPackSize, type ShoppingEntry } from '@atrio/engine';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, NumberField, type SubmitDraft } from '@/components/ui';
import { useApplyCommand } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

/** In the displayed unit. */
const PACK_SIZE_RANGE = { min: 0.2, max: 10_000 };

export function PackSizeDialog({ entry, onClose }: { entry: ShoppingEntry; onClose: () => void }): ReactNode {
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const applyCommand = useApplyCommand();
  const submitRef = useRef<SubmitDraft>(null);

  return (
    <Dialog
      title={entry.line.name[format.language]}
      message={t('shopping.packMessage')}
      confirm={{ label: t('custom.save'), onPress: () => submitRef.current?.() && onClose() }}
      onClose={onClose}
    >
      <NumberField
        {...PACK_SIZE_RANGE}
        autoFocus
        label={t('shopping.packLabel')}
        suffix={getUnitSymbol(entry.line.unit, format)}
        value={entry.displayPackSize}
        fractionDigits={3}
        submitRef={submitRef}
        onCommit={(size) => applyCommand((project) => setPackSize(project, entry, size))}
        onAccept={onClose}
      />
    </Dialog>
  );
}
