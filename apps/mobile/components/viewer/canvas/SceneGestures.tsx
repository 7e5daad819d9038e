import type { SceneHit } from '@atrio/scene';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useRunCommand } from '@/components/plan-editor/useRunCommand';
import { useDisplayFormat, useServices } from '@/lib/hooks';
import type { Size } from '@/lib/layout/windowLayout';

import { useViewer, useViewerState } from '../viewerContext';
import { createSceneGesture } from './sceneGesture';

/** The touch surface over the canvas. `onTap` must keep its identity during a gesture; null disables taps. */
export function SceneGestures({ onTap }: { onTap: ((hit: SceneHit | null) => void) | null }): ReactNode {
  const { t } = useTranslation('viewer');
  const { runtime } = useViewer();
  const { haptics } = useServices();
  const displayFormat = useDisplayFormat();
  const runCommand = useRunCommand();
  const mode = useViewerState((state) => state.mode);
  const [size, setSize] = useState<Size>({ width: 1, height: 1 });
  const gesture = useMemo(
    () =>
      createSceneGesture(runtime, {
        size,
        displayFormat,
        onTap,
        onSnap: () => haptics.playTick(),
        runCommand,
      }),
    [displayFormat, haptics, onTap, runCommand, runtime, size],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('title')}
        accessibilityHint={t(`hints.${mode}`)}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
