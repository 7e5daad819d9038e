import { getBuiltCollections, ModelTooLargeError, type Project } from '@atrio/engine';
import { CAMERA_MODES } from '@atrio/scene';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorState, Screen } from '@/components/ui';
import { ViewerContext, type Viewer } from '@/components/viewer/viewerContext';
import { ViewerWorkspace } from '@/components/viewer/ViewerWorkspace';
import { useProject } from '@/lib/hooks';
import { navigateBack } from '@/lib/navigation';
import { getInitialSettings } from '@/lib/viewer/environmentSettings';
import { ViewerRuntime } from '@/lib/viewer/viewerRuntime';
import { createViewerStore } from '@/lib/viewer/viewerStore';

function hasElements(project: Project): boolean {
  return getBuiltCollections(project).some((entities) => entities.length > 0);
}

function createViewer(project: Project, requestedMode: string | undefined): Viewer {
  const mode = CAMERA_MODES.find((candidate) => candidate === requestedMode) ?? 'orbit';
  const store = createViewerStore(getInitialSettings(project, new Date().getFullYear()), mode);
  return { store, runtime: new ViewerRuntime(store), initialProject: project };
}

/** Also the route's error boundary, which catches a failure to create the GL context. */
export function ViewerErrorScreen({ retry }: { retry: () => void }): ReactNode {
  const { t } = useTranslation('viewer');
  return (
    <Screen title={t('title')} isScrollable={false}>
      <ErrorState title={t('states.errorTitle')} message={t('states.errorMessage')} onRetry={retry} />
    </Screen>
  );
}

/** The search parameter `mode` selects the first camera mode. */
export function ViewerScreen(): ReactNode {
  const { t } = useTranslation('viewer');
  const project = useProject();
  const { mode } = useLocalSearchParams<{ mode?: string }>();
  const [viewer, setViewer] = useState<Viewer | null>(() => createViewer(project, mode));
  const [isTooLarge, setIsTooLarge] = useState(false);
  const handleError = useCallback((error: unknown) => {
    if (error instanceof ModelTooLargeError) return setIsTooLarge(true);
    console.warn('Failed to build or draw the scene', error);
    setViewer(null);
  }, []);

  // Undo can change the project's site while the viewer is open.
  const { latitude, longitude, utcOffset, northAngle } = project;
  useEffect(() => {
    viewer?.store.setState({ site: { latitude, longitude, utcOffset, northAngle } });
  }, [viewer, latitude, longitude, utcOffset, northAngle]);

  if (isTooLarge || !hasElements(project)) {
    const reason = isTooLarge ? 'tooLarge' : 'empty';
    return (
      <Screen title={t('title')} isScrollable={false}>
        <EmptyState
          icon="cube-outline"
          title={t(`states.${reason}Title`)}
          message={t(`states.${reason}Message`)}
        >
          <Button label={t('states.openPlan')} onPress={navigateBack} />
        </EmptyState>
      </Screen>
    );
  }
  if (!viewer) return <ViewerErrorScreen retry={() => setViewer(createViewer(project, mode))} />;
  return (
    <ViewerContext value={viewer}>
      <ViewerWorkspace onError={handleError} />
    </ViewerContext>
  );
}
