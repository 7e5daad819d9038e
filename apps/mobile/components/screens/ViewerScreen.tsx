import { CAMERA_MODES } from '@atrio/scene';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorState, Screen } from '@/components/ui';
import { useViewerSession } from '@/components/viewer/useViewerSession';
import { ViewerContext } from '@/components/viewer/viewerContext';
import { ViewerWorkspace } from '@/components/viewer/ViewerWorkspace';
import { navigateBack } from '@/lib/navigation';

/** Also the route's error boundary, which catches a failure to create the GL context. */
export function ViewerErrorScreen({ retry }: { retry: () => void }): ReactNode {
  const { t } = useTranslation('viewer');
  return (
    <Screen title={t('title')} isScrollable={false}>
      <ErrorState title={t('states.errorTitle')} message={t('states.errorMessage')} onRetry={retry} />
    </Screen>
  );
}

/** The search parameter `mode` selects the first camera mode, and `room` the id of the room to start in. */
export function ViewerScreen(): ReactNode {
  const { t } = useTranslation('viewer');
  const { mode, room } = useLocalSearchParams<{ mode?: string; room?: string }>();
  const { status, viewer, handleError, restartViewer } = useViewerSession('screen', {
    mode: CAMERA_MODES.find((candidate) => candidate === mode),
    roomId: room,
  });

  if (status === 'failed') return <ViewerErrorScreen retry={restartViewer} />;
  if (status !== 'ready') {
    return (
      <Screen title={t('title')} isScrollable={false}>
        <EmptyState
          icon="cube-outline"
          title={t(`states.${status}Title`)}
          message={t(`states.${status}Message`)}
        >
          <Button label={t('states.openPlan')} onPress={navigateBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ViewerContext value={viewer}>
      <ViewerWorkspace onError={handleError} />
    </ViewerContext>
  );
}
