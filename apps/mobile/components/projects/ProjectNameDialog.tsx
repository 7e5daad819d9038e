import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, NoticeBanner, TextField } from '@/components/ui';
import { parseProjectName } from '@/lib/projects/projectNames';

import { getFailureNotice, type Notice } from './getFailureNotice';

interface ProjectNameDialogProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  /** If it rejects, the dialog keeps its text and displays the cause. */
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
  /** Further fields, below the name. */
  children?: ReactNode;
}

export function ProjectNameDialog({
  title,
  submitLabel,
  initialName = '',
  onSubmit,
  onClose,
  children,
}: ProjectNameDialogProps): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const [text, setText] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Notice | null>(null);
  const name = parseProjectName(text);

  async function submitName(): Promise<void> {
    setWasSubmitted(true);
    if (name === null || isBusy) return;
    setIsBusy(true);
    try {
      await onSubmit(name);
      onClose();
    } catch (error) {
      setFailure(getFailureNotice(error));
      setIsBusy(false);
    }
  }

  return (
    <Dialog title={title} confirm={{ label: submitLabel, onPress: submitName, isBusy }} onClose={onClose}>
      {failure && <NoticeBanner tone="danger" message={`${failure.title}. ${failure.message}`} />}
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        value={text}
        errorMessage={wasSubmitted && name === null ? t('common:commandErrors.invalidName') : null}
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      {children}
    </Dialog>
  );
}
