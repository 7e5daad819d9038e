import type { ElementRef } from '@atrio/engine';
import type { SceneHit } from '@atrio/scene';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, LoadingView, SegmentedControl } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { SheetInsets } from '@/lib/layout/sheetPlacement';
import { createThemedStyles } from '@/lib/theme';

import { CanvasErrorBoundary } from './canvas/CanvasErrorBoundary';
import { SceneCanvas } from './canvas/SceneCanvas';
import { SceneGestures } from './canvas/SceneGestures';
import { AddButton } from './editing/AddButton';
import { AddObjectSheet } from './editing/AddObjectSheet';
import { DistanceMarks } from './editing/DistanceMarks';
import { useSelectElement } from './editing/useSelectElement';
import { useProjectScene } from './useProjectScene';
import { useViewer, useViewerState } from './viewerContext';

const SCOPES = ['floor', 'building'] as const;

export interface LiveSceneProps {
  /** The floor that the plan displays. */
  floorId: string;
  sheetInsets: SheetInsets;
}

function getHitElement({ element, surface }: SceneHit): ElementRef | null {
  if (!surface) return element;
  const { kind, id } = surface;
  return { kind: kind === 'wall' || kind === 'roof' ? kind : 'room', id };
}

/** An orbit view that shares its edits and selection with the plan. `onError` must keep its identity. */
export function LiveScene({
  floorId,
  sheetInsets: { right, bottom },
  onError,
}: LiveSceneProps & { onError: (error: unknown) => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('viewer');
  const { store, runtime } = useViewer();
  const { scene, revision, progress } = useProjectScene(onError);
  const scope = useViewerState((state) => (state.floorId === null ? 'building' : 'floor'));
  const isCatalogOpen = useViewerState((state) => state.sheet?.type === 'catalog');
  const selectElement = useSelectElement();
  // The plan's sheet opens beside the pane, with every action and finish of the tapped element.
  const handleTap = useCallback(
    (hit: SceneHit | null) => selectElement(hit && getHitElement(hit)),
    [selectElement],
  );

  useEffect(() => store.setState({ sheetInsets: { right, bottom } }), [store, right, bottom]);

  // The view widens with a growing plan, and keeps the angles that the user chose.
  useEffect(() => runtime.controlCamera((rig) => rig.updateFraming()), [runtime, revision]);

  return (
    <>
      <CanvasErrorBoundary onError={onError}>
        <SceneCanvas onError={onError} />
      </CanvasErrorBoundary>
      {scene ? (
        <>
          <SceneGestures onTap={handleTap} />
          <DistanceMarks />
          <View style={[styles.controls, { marginRight: right }]}>
            <SegmentedControl
              isFloating
              accessibilityLabel={t('floors.label')}
              options={SCOPES.map((value) => ({ value, label: t(`scopes.${value}`) }))}
              value={scope}
              onChange={(value) => store.setState({ floorId: value === 'floor' ? floorId : null })}
              style={styles.scopes}
            />
            <IconButton
              isFloating
              icon="scan-outline"
              label={t('resetView')}
              onPress={() => runtime.resetView()}
            />
            <AddButton />
          </View>
          {isCatalogOpen && <AddObjectSheet scene={scene} />}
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
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  scopes: { flexShrink: 1, marginRight: 'auto' },
  loading: { backgroundColor: colors.background },
}));
