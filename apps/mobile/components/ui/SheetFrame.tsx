import BottomSheet from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SheetPlacement } from '@/lib/layout/sheetPlacement';
import { createThemedStyles } from '@/lib/theme';

import { FADE_IN } from './animations';

const ANIMATION_CONFIG = { duration: 220 };
/** The sheet fills its container. BottomSheet ignores a jump to position 0, which is where 100% would be. */
const SNAP_POINTS = ['99.999%'];

// BottomSheet takes its drag handle as a component type. The context keeps that type constant across renders.
const HeaderContext = createContext<ReactNode>(null);

function DragHandle(): ReactNode {
  return useContext(HeaderContext);
}

interface SheetFrameProps {
  placement: SheetPlacement;
  /** The height of `header` and `children`. The placement and the keyboard limit it. */
  preferredHeight: number;
  /** Dragging it down closes a bottom sheet. */
  header: ReactNode;
  onHeightChange: (height: number) => void;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The surface of a sheet. A bottom sheet and a side panel differ only in their styles, so that a rotation keeps
 * `children` mounted, with their focus and typed text. BottomSheet's own keyboard handling is not used, because
 * it reads the screen height only on mount.
 */
export function SheetFrame({
  placement,
  preferredHeight,
  header,
  onHeightChange,
  onClose,
  children,
}: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isPanel = placement.edge === 'right';

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.area, { paddingTop: top }]}>
      <Animated.View
        testID="sheet"
        style={[styles.container, placement.containerStyle, { height: preferredHeight }, isPanel && FADE_IN]}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        <HeaderContext value={header}>
          <BottomSheet
            detached
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            snapPoints={SNAP_POINTS}
            animationConfigs={ANIMATION_CONFIG}
            animateOnMount={!isPanel}
            enableDynamicSizing={false}
            enableOverDrag={false}
            enableContentPanningGesture={false}
            enableHandlePanningGesture={!isPanel}
            enablePanDownToClose
            handleComponent={DragHandle}
            backgroundComponent={null}
            style={[styles.surface, placement.surfaceStyle]}
            onClose={onClose}
          >
            {children}
          </BottomSheet>
        </HeaderContext>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  area: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  container: { flexShrink: 1 },
  // BottomSheet lays out its handle and content in a reversed column.
  surface: { height: '100%', justifyContent: 'flex-end', backgroundColor: colors.surface, ...shadows.sheet },
}));
