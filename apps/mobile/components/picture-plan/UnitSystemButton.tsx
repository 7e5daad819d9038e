import { updateProject } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useApplyCommand, useProject } from '@/lib/hooks';

/** Switches the project to the other unit system, for a picture whose sizes are printed in it. */
export function UnitSystemButton(): ReactNode {
  const { t } = useTranslation('picturePlan');
  const applyCommand = useApplyCommand();
  const unit = useProject().unit === 'metric' ? 'imperial' : 'metric';
  return (
    <Button
      variant="link"
      isCompact
      label={t(`scale.units.${unit}`)}
      onPress={() => applyCommand((project) => updateProject(project, { unit }))}
    />
  );
}
