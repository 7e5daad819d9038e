import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DesignChip } from '@/components/plan-editor/designs/DesignChip';
import { useHasDesignChoice } from '@/components/plan-editor/designs/useHasDesignChoice';
import { LoadingView, Screen } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useToastClearance } from '@/lib/hooks/useToastClearance';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { createThemedStyles } from '@/lib/theme';
import { getEnvironment } from '@/lib/viewer/environmentSettings';

import { SceneCanvas } from './canvas/SceneCanvas';
import { SceneGestures } from './canvas/SceneGestures';
import { CaptureDialog } from './capture/CaptureDialog';
import { RecordingBar } from './capture/RecordingBar';
import { useMediaCapture, type MediaCapture } from './capture/useMediaCapture';
import { CameraControls } from './controls/CameraControls';
import { ModeHint } from './controls/ModeHint';
import { SceneCaption } from './controls/SceneCaption';
import { SceneOverlay } from './controls/SceneOverlay';
import { ViewChoices } from './controls/ViewChoices';
import { ViewerToolbar } from './controls/ViewerToolbar';
import { ViewerTopBar } from './controls/ViewerTopBar';
import { WalkCaption } from './controls/WalkCaption';
import { DistanceMarks } from './editing/DistanceMarks';
import { SelectionToolbar } from './editing/SelectionToolbar';
import { useSceneTap } from './editing/useSceneTap';
import { ActiveSheet } from './sheets/ActiveSheet';
import { useCoverCapture } from './useCoverCapture';
import { useProjectScene } from './useProjectScene';
import { useViewerState } from './viewerContext';

/** Height of the tool bar and the row of buttons above it. */
const BOTTOM_CONTROLS_HEIGHT = 124;

function ViewerOverlay({ capture, isUpdating }: { capture: MediaCapture; isUpdating: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('viewer');
  const isFocused = useIsFocused();
  const mode = useViewerState((state) => state.mode);
  const hasSheet = useViewerState((state) => state.sheet !== null);
  const selection = useViewerState((state) => state.selection);
  const isNight = useViewerState((state) => getEnvironment(state).sunDirection[2] < 0);
  const hasDarkBackdrop = useViewerState((state) => state.floorId !== null && state.backdrop === 'dark');
  const isRecording = capture.state.status === 'recording';
  const insets = useSafeAreaInsets();
  const { isLandscape, windowClass } = useWindowLayout();
  // The side panel of a tablet starts below the top bar.
  const panelWidth = useViewerState((state) => (windowClass === 'short' ? state.sheetInsets.right : 0));
  const hasDesignChoice = useHasDesignChoice();
  const hasViewChoices = !isRecording && !hasSheet;
  const hasChoicesAtBottom = isLandscape && mode === 'orbit' && !selection;
  const portraitControlsHeight = BOTTOM_CONTROLS_HEIGHT + (selection?.kind === 'object' ? sizes.header : 0);
  useToastClearance(insets.bottom + (isLandscape ? sizes.header : portraitControlsHeight));

  return (
    <SceneOverlay panelWidth={panelWidth}>
      {isFocused && <StatusBar style={isNight || hasDarkBackdrop ? 'light' : 'dark'} />}
      <View style={styles.stack}>
        <ViewerTopBar isRecording={isRecording} />
        {hasViewChoices && !hasChoicesAtBottom && <ViewChoices style={isLandscape && styles.leftChoices} />}
        {hasViewChoices && hasDesignChoice && (
          <View style={styles.design}>
            <DesignChip />
          </View>
        )}
        {isRecording && <WalkCaption />}
        {isUpdating ? <SceneCaption>{t('states.updating')}</SceneCaption> : null}
        <ModeHint />
      </View>
      {!hasSheet && (
        <View style={[styles.stack, isLandscape && styles.bottomRow]}>
          {hasViewChoices && hasChoicesAtBottom && <ViewChoices style={styles.bottomChoices} />}
          <CameraControls canEdit={capture.state.status === 'idle'} />
          {isRecording && <RecordingBar onStop={capture.stopRecording} />}
          {selection && <SelectionToolbar element={selection} isSingleRow={isLandscape} />}
          {!isRecording && !selection && (
            <ViewerToolbar
              isVertical={isLandscape}
              isCaptureBusy={capture.state.status === 'busy'}
              onTakePhoto={capture.takePhoto}
              onRecordVideo={capture.startRecording}
            />
          )}
        </View>
      )}
    </SceneOverlay>
  );
}

/** The scene with its controls. `onError` must keep its identity, or the canvas is configured again. */
export function ViewerWorkspace({ onError }: { onError: (error: unknown) => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('viewer');
  const sceneViewRef = useRef<View>(null);
  const { scene, revision, progress } = useProjectScene(onError);
  const capture = useMediaCapture(sceneViewRef);
  const handleTap = useSceneTap();
  useCoverCapture(revision);

  return (
    <View style={styles.workspace}>
      <View ref={sceneViewRef} collapsable={false} style={StyleSheet.absoluteFill}>
        <SceneCanvas onError={onError} />
      </View>
      {scene ? (
        <>
          <SceneGestures onTap={capture.state.status === 'idle' ? handleTap : null} />
          <DistanceMarks />
          <ViewerOverlay capture={capture} isUpdating={progress !== null} />
          <ActiveSheet scene={scene} />
          <CaptureDialog state={capture.state} onClose={capture.dismissCapture} />
        </>
      ) : (
        <Screen title={t('title')} isScrollable={false}>
          <LoadingView message={t('states.building')} progress={progress ?? 0} />
        </Screen>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  workspace: { flex: 1, backgroundColor: colors.background },
  stack: { gap: spacing.sm, pointerEvents: 'box-none' },
  bottomRow: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  design: { flexDirection: 'row', pointerEvents: 'box-none' },
  // The vertical tool bar reaches the right end of this row.
  leftChoices: { justifyContent: 'flex-start' },
  bottomChoices: { flexShrink: 1 },
}));
