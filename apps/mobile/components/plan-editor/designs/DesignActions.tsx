import { addDesign, captureExistingState, type Command, getDesigns, MAX_DESIGN_COUNT } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, ListRow } from '@/components/ui';
import { useProject } from '@/lib/hooks';

import { useRunUndoableCommand } from '../useRunUndoableCommand';

/** "Plan a renovation" and "Try another design", for a project that has something drawn. */
export function DesignActions({ onDone }: { onDone?: () => void }): ReactNode {
  const { t } = useTranslation('designs');
  const project = useProject();
  const runUndoableCommand = useRunUndoableCommand();
  const [isConfirming, setIsConfirming] = useState(false);
  const isRenovation = project.existingState !== undefined;
  const designCount = getDesigns(project).length;
  if (project.walls.length === 0 && !isRenovation && designCount === 1) return null;

  function runAction(command: Command, message: string): void {
    setIsConfirming(false);
    if (runUndoableCommand(command, message).ok) onDone?.();
  }

  return (
    <>
      {!isRenovation && (
        <ListRow
          icon="hammer-outline"
          title={t('renovation.start')}
          subtitle={t('renovation.description')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {designCount < MAX_DESIGN_COUNT ? (
        <ListRow
          icon="add-outline"
          title={t('add')}
          subtitle={t(isRenovation ? 'addFromToday' : 'addFromDesign')}
          trailing={null}
          hasDivider={false}
          onPress={() => runAction(addDesign, t('added'))}
        />
      ) : (
        <ListRow
          icon="information-circle-outline"
          color="textSecondary"
          title={t('limit', { count: MAX_DESIGN_COUNT })}
          hasDivider={false}
        />
      )}
      {isConfirming && (
        <Dialog
          title={t('renovation.start')}
          message={t('renovation.explanation')}
          confirm={{
            label: t('renovation.confirm'),
            onPress: () => runAction(captureExistingState, t('renovation.started')),
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
