import { getDesigns, MAX_NAME_LENGTH, renameDesign } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, TextField } from '@/components/ui';
import { useProject } from '@/lib/hooks';

import { useRunCommand } from '../useRunCommand';
import { useDesignName } from './useDesignName';

interface DesignNameDialogProps {
  designNumber: number;
  onClose: () => void;
}

export function DesignNameDialog({ designNumber, onClose }: DesignNameDialogProps): ReactNode {
  const { t } = useTranslation(['designs', 'common']);
  const runCommand = useRunCommand();
  const getDesignName = useDesignName();
  const design = getDesigns(useProject()).find(({ number }) => number === designNumber);
  const [name, setName] = useState(design?.name ?? '');

  function submitName(): void {
    if (runCommand((project) => renameDesign(project, designNumber, name)).ok) onClose();
  }

  return (
    <Dialog
      title={t('common:actions.rename')}
      confirm={{ label: t('common:actions.save'), onPress: submitName }}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('name')}
        placeholder={getDesignName(designNumber)}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
