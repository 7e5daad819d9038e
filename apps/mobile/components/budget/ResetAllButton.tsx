import { resetAllPrices } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog } from '@/components/ui';
import { useApplyCommand, useUndoToast } from '@/lib/hooks';

export function ResetAllButton({ overrideCount }: { overrideCount: number }): ReactNode {
  const { t } = useTranslation('budget');
  const applyCommand = useApplyCommand();
  const showUndoToast = useUndoToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset(): void {
    setIsConfirming(false);
    applyCommand(resetAllPrices);
    showUndoToast(t('priceList.resetAllDone'));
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
