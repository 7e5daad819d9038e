import BottomSheet from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '@/constants/theme';
import { useBackHandler } from '@/lib/hooks/useBackHandler';
import { useBottomInset } from '@/lib/hooks/useBottomInset';
import { useIsKeyboardVisible, useKeyboardHeight } from '@/lib/hooks/useKeyboardHeight';
import { registerOpenSheet } from '@/lib/stores/toastStore';
import { createThemedStyles } from '@/lib/theme';

import { Backdrop } from './Backdrop';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './InputBox';
import { Overlay } from './Overlay';
import { ScrollFrame } from './ScrollFrame';
import { SheetHeader } from './SheetHeader';

const MODAL_HEIGHT_RATIO = 0.85;
const NON_MODAL_HEIGHT_RATIO = 0.48;
/** One row of fields with their labels and an error message. */
const TYPING_CONTENT_HEIGHT = 92;
const ANIMATION_CONFIG = { duration: 220 };

// BottomSheet takes its drag handle as a component type. The context keeps that type constant across renders.
const HeaderContext = createContext<ReactNode>(null);

function DragHandle(): ReactNode {
  return useContext(HeaderContext);
}

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** When false, the screen stays usable; render the sheet as the last child of the screen's root view. */
  isModal?: boolean;
  /** When false, the sheet takes its maximum height and `children` fill it: a list must add the bottom inset. */
  isScrollable?: boolean;
  /** Maximum height as a fraction of the window height. */
  maxHeightRatio?: number;
  headerActions?: ReactNode;
  footer?: ReactNode;
  /** Receives the height that the sheet and the keyboard cover, and 0 on unmount. */
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted and is as tall as its content. */
export function Sheet({
  title,
  subtitle,
  onClose,
  isModal = true,
  isScrollable = true,
  maxHeightRatio = isModal ? MODAL_HEIGHT_RATIO : NON_MODAL_HEIGHT_RATIO,
  headerActions,
  footer,
  onHeightChange,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  // Without a footer, the content scrolls behind the home indicator.
  const contentInset = footer ? 0 : bottomInset;
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = useWindowDimensions().height * maxHeightRatio;
  const [headerHeight, setHeaderHeight] = useState<number>(sizes.header);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  // At its full height above the keyboard, a non-modal sheet would hide what it edits.
  const isTyping = useIsKeyboardVisible() && !isModal;
  const bodyHeight = isTyping ? Math.min(contentHeight, TYPING_CONTENT_HEIGHT) : contentHeight;
  // On a covered screen every measured height can be 0, which BottomSheet rejects as a snap point.
  const measuredHeight = Math.max(headerHeight + bodyHeight + footerHeight, sizes.header);
  const height = Math.ceil(isScrollable ? Math.min(measuredHeight, maxHeight) : maxHeight);
  const snapPoints = useMemo(() => [height], [height]);

  const reportHeight = useEffectEvent((coveredHeight: number) => onHeightChange?.(coveredHeight));
  useEffect(() => {
    reportHeight(height + keyboardHeight);
  }, [height, keyboardHeight]);
  useEffect(() => () => reportHeight(0), []);
  useBackHandler(onClose);
  useFocusEffect(registerOpenSheet);

  const header = (
    <SheetHeader title={title} subtitle={subtitle} onHeightChange={setHeaderHeight}>
      {headerActions}
      <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
    </SheetHeader>
  );

  const sheet = (
    <HeaderContext value={header}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={snapPoints}
        topInset={insets.top}
        animationConfigs={ANIMATION_CONFIG}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        handleComponent={DragHandle}
        backgroundComponent={null}
        style={styles.sheet}
        onClose={onClose}
      >
        <IsInSheetContext value>
          {isScrollable ? (
            <ScrollFrame bottomInset={contentInset} onContentHeightChange={setContentHeight}>
              {(scrollProps) => (
                <FormScrollView persistentScrollbar style={styles.body} {...scrollProps}>
                  {children}
                </FormScrollView>
              )}
            </ScrollFrame>
          ) : (
            <View style={styles.body}>{children}</View>
          )}
          <View
            testID="sheet-footer"
            style={{ paddingBottom: bottomInset - contentInset }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </IsInSheetContext>
      </BottomSheet>
    </HeaderContext>
  );

  if (!isModal) return sheet;
  return (
    <Overlay>
      <Backdrop onPress={onClose} />
      {sheet}
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...shadows.sheet,
  },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
