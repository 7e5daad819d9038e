import { resetAllPrices } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunUndoableCommand } from '@/components/plan-editor/useRunUndoableCommand';
import { Button, Dialog } from '@/components/ui';

export function ResetAllButton({ overrideCount }: { overrideCount: number }): ReactNode {
  const { t } = useTranslation('budget');
  const runUndoableCommand = useRunUndoableCommand();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset(): void {
    setIsConfirming(false);
    runUndoableCommand(resetAllPrices, t('priceList.resetAllDone'));
  }

  return (
    <>
      <Button
        variant="link"
        isCompact
        label={t('priceList.resetAll')}
        isDisabled={overrideCount === 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('priceList.resetAllTitle')}
          message={t('priceList.resetAllMessage', { count: overrideCount })}
          confirm={{ label: t('priceList.resetAllConfirm'), isDestructive: true, onPress: confirmReset }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
