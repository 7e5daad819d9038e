import {
  captureExistingState,
  deleteDesign,
  type DesignKey,
  duplicateDesign,
  getDesignProject,
  getDesigns,
  MAX_DESIGN_COUNT,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/ui';
import { useProject } from '@/lib/hooks';

import { useRunUndoableCommand } from '../useRunUndoableCommand';
import { useDesignName } from './useDesignName';

interface DesignMenuProps {
  designKey: DesignKey;
  onRename: (designNumber: number) => void;
  onClose: () => void;
}

export function DesignMenu({ designKey, onRename, onClose }: DesignMenuProps): ReactNode {
  const { t } = useTranslation(['designs', 'common']);
  const currentProject = useProject();
  const name = useDesignName()(designKey);
  const runUndoableCommand = useRunUndoableCommand();
  const designCount = getDesigns(currentProject).length;
  const runDeletion = (message: string): unknown =>
    runUndoableCommand((project) => deleteDesign(project, designKey), message);

  const actions: MenuAction[] = [];
  if (designKey === 'existing') {
    actions.push({
      label: t('renovation.stop'),
      description: t('renovation.stopDescription'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => runDeletion(t('renovation.stopped')),
    });
    return <ActionMenu title={name} actions={actions} onClose={onClose} />;
  }

  actions.push({
    label: t('common:actions.rename'),
    icon: 'create-outline',
    onPress: () => onRename(designKey),
  });
  if (designCount < MAX_DESIGN_COUNT) {
    actions.push({
      label: t('common:actions.duplicate'),
      icon: 'copy-outline',
      onPress: () => runUndoableCommand((project) => duplicateDesign(project, designKey), t('added')),
    });
  }
  if (currentProject.existingState) {
    actions.push({
      label: t('renovation.recapture'),
      description: t('renovation.recaptureDescription'),
      icon: 'home-outline',
      onPress: () =>
        runUndoableCommand(
          (project) => captureExistingState(getDesignProject(project, designKey)),
          t('renovation.started'),
        ),
    });
  }
  if (designCount > 1) {
    actions.push({
      label: t('common:actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => runDeletion(t('deleted', { name })),
    });
  }
  return <ActionMenu title={name} actions={actions} onClose={onClose} />;
}
