import {
  type Budget,
  type BudgetOmission,
  createBudgetCsv,
  createFileName,
  createQuoteRequest,
  createQuoteRequestCsv,
  type QuoteSection,
} from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, IconButton, type MenuAction } from '@/components/ui';
import { printQuoteRequest } from '@/lib/export/printQuoteRequest';
import { useProject } from '@/lib/hooks';
import { useBudgetFormat } from '@/lib/hooks/useBudgetFormat';
import { showToast } from '@/lib/stores/toastStore';

import { useLocationNames } from './useLocationNames';
import { type ShareTask, useShareTask } from './useShareTask';

interface ShareBudgetButtonProps {
  budget: Budget;
  omissions: BudgetOmission[];
  /** The name of the project, and of the floor if `budget` covers only one. */
  title: string;
}

function createCsvTask(name: string, text: string): ShareTask {
  return async ({ fileStorage, shareSheet }) =>
    shareSheet.shareFile(await fileStorage.writeFile(createFileName(name, 'csv'), [text]), 'text/csv');
}

/** Opens the menu of the files that a budget can be shared as. */
export function ShareBudgetButton({ budget, omissions, title }: ShareBudgetButtonProps): ReactNode {
  const { t } = useTranslation('budget');
  const project = useProject();
  const format = useBudgetFormat();
  const names = useLocationNames();
  const { runShareTask, isSharing, failureDialog } = useShareTask();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const requestName = t('share.quoteFileName', { name: title });

  function shareQuoteRequest(createTask: (sections: QuoteSection[]) => ShareTask): void {
    const sections = createQuoteRequest(project, budget, format, names);
    if (sections.length === 0) showToast({ message: t('share.nothingToQuote') });
    else runShareTask(createTask(sections));
  }

  function createPdfTask(sections: QuoteSection[]): ShareTask {
    const job = { project, sections, format, fileName: createFileName(requestName, 'pdf') };
    return async ({ pdfPrinter, shareSheet }) =>
      shareSheet.shareFile(await printQuoteRequest(pdfPrinter, job), 'application/pdf');
  }

  const actions: MenuAction[] = [
    {
      label: t('share.budgetCsv'),
      description: t('share.budgetCsvHint'),
      icon: 'calculator-outline',
      onPress: () =>
        runShareTask(
          createCsvTask(
            t('share.budgetFileName', { name: title }),
            createBudgetCsv(budget, title, format, omissions),
          ),
        ),
    },
    {
      label: t('share.quotePdf'),
      description: t('share.quotePdfHint'),
      icon: 'document-text-outline',
      onPress: () => shareQuoteRequest(createPdfTask),
    },
    {
      label: t('share.quoteCsv'),
      description: t('share.quoteCsvHint'),
      icon: 'grid-outline',
      onPress: () =>
        shareQuoteRequest((sections) => createCsvTask(requestName, createQuoteRequestCsv(sections, format))),
    },
  ];
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('share.title')}
        isDisabled={isSharing}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionMenu title={t('share.title')} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
      {failureDialog}
    </>
  );
}
