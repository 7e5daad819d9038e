import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '@/components/ui';

import { LiveScene, type LiveSceneProps } from './LiveScene';
import { useViewerSession } from './useViewerSession';
import { ViewerContext } from './viewerContext';

/** The 3D half of the editor's split view. */
export function ScenePane(props: LiveSceneProps): ReactNode {
  const { t } = useTranslation('viewer');
  const { status, viewer, handleError, restartViewer } = useViewerSession('pane');

  if (status === 'failed')
    return (
      <ErrorState title={t('states.errorTitle')} message={t('states.errorMessage')} onRetry={restartViewer} />
    );
  if (status !== 'ready')
    return (
      <EmptyState
        icon="cube-outline"
        title={t(`states.${status}Title`)}
        message={t(`states.${status}Message`)}
      />
    );
  return (
    <ViewerContext value={viewer}>
      <LiveScene {...props} onError={handleError} />
    </ViewerContext>
  );
}
