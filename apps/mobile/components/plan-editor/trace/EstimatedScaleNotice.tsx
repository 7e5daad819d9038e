import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/ui';
import { useProjectStore } from '@/lib/hooks';
import { navigateToFloorScreen } from '@/lib/navigation';

import type { FloorProps } from '../editorProps';

export function EstimatedScaleNotice({ floorId }: FloorProps): ReactNode {
  const { t } = useTranslation(['picturePlan', 'importer']);
  const projectId = useProjectStore((state) => state.project.id);
  const action = {
    label: t('importer:trace.setScale'),
    onPress: () => navigateToFloorScreen(projectId, floorId, 'scale'),
  };
  return <NoticeBanner tone="warning" message={t('scale.notice')} action={action} />;
}
