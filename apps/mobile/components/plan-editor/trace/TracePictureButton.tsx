import { findTraceImage, updateTraceImage } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useProject } from '@/lib/hooks';

import type { FloorProps } from '../editorProps';
import { useRunCommand } from '../useRunCommand';
import { useChooseTraceImage } from './useChooseTraceImage';

/** For a floor that displays no picture: shows its hidden one, or opens the photo library. */
export function TracePictureButton({ floorId }: FloorProps): ReactNode {
  const { t } = useTranslation('importer');
  const hasPicture = findTraceImage(useProject(), floorId) !== undefined;
  const runCommand = useRunCommand();
  const { chooseImage, isBusy } = useChooseTraceImage(floorId);

  return hasPicture ? (
    <Button
      variant="secondary"
      icon="eye-outline"
      label={t('trace.show')}
      onPress={() => runCommand((project) => updateTraceImage(project, floorId, { isVisible: true }))}
    />
  ) : (
    <Button
      variant="secondary"
      icon="image-outline"
      label={t('trace.start')}
      isBusy={isBusy}
      onPress={chooseImage}
    />
  );
}
