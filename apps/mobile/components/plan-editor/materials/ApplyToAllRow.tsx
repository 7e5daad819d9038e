import type { Command } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';

import { useRunUndoableCommand } from '../useRunUndoableCommand';

interface ApplyToAllRowProps {
  /** Names what `command` applies. */
  title: string;
  /** Names what `command` changes or keeps. */
  subtitle?: string;
  command: Command;
  /** The confirmation. The default says that it was applied to the whole floor. */
  message?: string;
}

export function ApplyToAllRow({ title, subtitle, command, message }: ApplyToAllRowProps): ReactNode {
  const { t } = useTranslation('editor');
  const runUndoableCommand = useRunUndoableCommand();
  return (
    <ListRow
      icon="color-fill-outline"
      color="accent"
      title={title}
      subtitle={subtitle}
      trailing={null}
      onPress={() => runUndoableCommand(command, message ?? t('materials.appliedToFloor'))}
    />
  );
}
