import { type Budget, createBudgetCsv, createFileName } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureNotice, type Notice } from '@/components/projects/getFailureNotice';
import { IconButton, NoticeDialog } from '@/components/ui';
import { useServices } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';

const CSV_MIME_TYPE = 'text/csv';

interface ShareCsvButtonProps {
  budget: Budget;
  /** The name of the project, and of the floor if `budget` covers only one. */
  title: string;
}

export function ShareCsvButton({ budget, title }: ShareCsvButtonProps): ReactNode {
  const { t } = useTranslation('budget');
  const format = useBudgetFormat();
  const { fileStorage, shareSheet } = useServices();
  const [isSharing, setIsSharing] = useState(false);
  const [failure, setFailure] = useState<Notice | null>(null);

  async function shareCsv(): Promise<void> {
    setFailure(null);
    setIsSharing(true);
    try {
      const fileName = createFileName(t('fileName', { name: title }), 'csv');
      const uri = await fileStorage.writeFile(fileName, [createBudgetCsv(budget, title, format)]);
      await shareSheet.shareFile(uri, CSV_MIME_TYPE);
    } catch (error) {
      setFailure(getFailureNotice(error));
    }
    setIsSharing(false);
  }

  return (
    <>
      <IconButton icon="share-outline" label={t('share')} isDisabled={isSharing} onPress={shareCsv} />
      {failure && <NoticeDialog {...failure} onRetry={shareCsv} onClose={() => setFailure(null)} />}
    </>
  );
}
