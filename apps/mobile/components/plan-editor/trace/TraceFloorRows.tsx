import { findTraceImage, getFloor, getFloorEntities } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui';
import { useProject } from '@/lib/hooks';
import { navigateToFloorScreen } from '@/lib/navigation';
import { useEditorStore } from '@/lib/stores/editorStore';
import { useTheme } from '@/lib/theme';

import type { FloorProps } from '../editorProps';
import { useChooseTraceImage } from './useChooseTraceImage';
import { useStartFromPicture } from './useStartFromPicture';

export function TraceFloorRows({ floorId, onClose }: FloorProps & { onClose: () => void }): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation(['importer', 'picturePlan']);
  const project = useProject();
  const hasPicture = findTraceImage(project, floorId) !== undefined;
  const hasWalls = getFloorEntities(project.walls, floorId).length > 0;
  const isRecognized = hasWalls && getFloor(project, floorId).hasEstimatedScale !== undefined;
  const activateTool = useEditorStore((state) => state.activateTool);
  const { chooseImage, isBusy } = useChooseTraceImage(floorId);
  const recognition = useStartFromPicture(floorId);
  const spinner = <ActivityIndicator color={colors.primary} />;

  function adjustPicture(): void {
    onClose();
    activateTool('trace');
  }

  function openScaleScreen(): void {
    onClose();
    navigateToFloorScreen(project.id, floorId, 'scale');
  }

  return (
    <>
      {!hasWalls && (
        <ListRow
          icon="scan-outline"
          title={t('picturePlan:start')}
          subtitle={t('picturePlan:startDescription')}
          trailing={recognition.isBusy ? spinner : undefined}
          onPress={recognition.isBusy ? undefined : () => recognition.chooseImage().then(onClose)}
        />
      )}
      {isRecognized && (
        <ListRow
          icon="resize-outline"
          title={t('picturePlan:scale.title')}
          subtitle={t('picturePlan:scale.description')}
          onPress={openScaleScreen}
        />
      )}
      {hasPicture && (
        <ListRow
          icon="image-outline"
          title={t('trace.adjust')}
          subtitle={t('trace.adjustDescription')}
          onPress={adjustPicture}
        />
      )}
      <ListRow
        icon={hasPicture ? 'images-outline' : 'image-outline'}
        title={t(hasPicture ? 'trace.replace' : 'trace.start')}
        subtitle={t('trace.startDescription')}
        trailing={isBusy ? spinner : undefined}
        hasDivider={project.floors.length > 1}
        onPress={isBusy ? undefined : () => chooseImage().then(onClose)}
      />
    </>
  );
}
