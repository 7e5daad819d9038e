import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, LoadingView, SegmentedControl } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { SheetInsets } from '@/lib/layout/sheetPlacement';
import { createThemedStyles } from '@/lib/theme';

import { CameraGestures } from './canvas/CameraGestures';
import { CanvasErrorBoundary } from './canvas/CanvasErrorBoundary';
import { SceneCanvas } from './canvas/SceneCanvas';
import { useProjectScene } from './useProjectScene';
import { useViewer } from './viewerContext';

const SCOPES = ['floor', 'building'] as const;

export interface LiveSceneProps {
  /** The floor that the plan displays. */
  floorId: string;
  sheetInsets: SheetInsets;
}

/** An orbit view that follows the edits of the plan. `onError` must keep its identity. */
export function LiveScene({
  floorId,
  sheetInsets: { right, bottom },
  onError,
}: LiveSceneProps & { onError: (error: unknown) => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('viewer');
  const { store, runtime } = useViewer();
  const { scene, revision, progress } = useProjectScene(onError);
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('floor');

  useEffect(() => store.setState({ floorId: scope === 'floor' ? floorId : null }), [store, scope, floorId]);
  useEffect(() => store.setState({ sheetInsets: { right, bottom } }), [store, right, bottom]);

  // The view widens with a growing plan, and keeps the angles that the user chose.
  const isFramedRef = useRef(false);
  const frameScene = useEffectEvent(() => {
    if (isFramedRef.current) runtime.controlCamera((rig) => rig.updateFraming());
    else runtime.resetView();
    isFramedRef.current = true;
  });
  useEffect(() => {
    if (revision > 0) frameScene();
  }, [revision]);

  return (
    <>
      <CanvasErrorBoundary onError={onError}>
        <SceneCanvas onError={onError} />
      </CanvasErrorBoundary>
      {scene ? (
        <>
          <CameraGestures isTapEnabled={false} />
          <View style={styles.controls}>
            <SegmentedControl
              isFloating
              accessibilityLabel={t('floors.label')}
              options={SCOPES.map((value) => ({ value, label: t(`scopes.${value}`) }))}
              value={scope}
              onChange={setScope}
              style={styles.scopes}
            />
            <IconButton
              isFloating
              icon="scan-outline"
              label={t('resetView')}
              onPress={() => runtime.resetView()}
            />
          </View>
        </>
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.loading]}>
          <LoadingView message={t('states.building')} progress={progress ?? 0} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  scopes: { flexShrink: 1 },
  loading: { backgroundColor: colors.background },
}));
