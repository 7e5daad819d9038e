import {
  getActiveDesignKey,
  isElementExisting,
  setElementExisting,
  type SwitchedElement,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';
import { useProject } from '@/lib/hooks';

import { useRunCommand } from '../useRunCommand';

/** Says that a wall or an opening is already there. In the home as it is today, everything is. */
export function ExistingSwitch({ element }: { element: SwitchedElement }): ReactNode {
  const { t } = useTranslation('editor');
  const project = useProject();
  const runCommand = useRunCommand();
  if (getActiveDesignKey(project) === 'existing') return null;
  const textKey = element.kind === 'wall' ? 'wall' : 'opening';
  return (
    <SwitchRow
      title={t(`${textKey}.existing`)}
      subtitle={t(`${textKey}.existingDescription`)}
      hasDivider={element.kind === 'wall'}
      value={isElementExisting(project, element)}
      onChange={(isExisting) => runCommand((current) => setElementExisting(current, element, isExisting))}
    />
  );
}
