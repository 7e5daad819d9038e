import { type ReactNode, useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { CanvasErrorBoundary } from '@/components/viewer/canvas/CanvasErrorBoundary';
import { SceneCanvas } from '@/components/viewer/canvas/SceneCanvas';
import { type Viewer, ViewerContext } from '@/components/viewer/viewerContext';
import { spacing } from '@/constants/theme';

import type { ViewRenderer } from './viewRenderer';

export interface ViewSurfaceProps {
  viewer: Viewer;
  viewRenderer: ViewRenderer;
}

/** Gives `viewRenderer` a GL context. Android creates one only for a view that it draws, so cover this one instead of hiding it. */
export function ViewSurface({ viewer, viewRenderer }: ViewSurfaceProps): ReactNode {
  const handleError = useCallback((error: unknown) => viewRenderer.reportSurfaceError(error), [viewRenderer]);
  useEffect(() => () => viewRenderer.releaseScene(), [viewRenderer]);
  return (
    <View aria-hidden style={styles.surface}>
      <ViewerContext value={viewer}>
        <CanvasErrorBoundary onError={handleError}>
          <SceneCanvas onError={handleError} />
        </CanvasErrorBoundary>
      </ViewerContext>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', width: spacing.lg, height: spacing.lg },
});
