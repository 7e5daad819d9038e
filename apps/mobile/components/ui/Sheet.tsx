import { useFocusEffect } from 'expo-router';
import { createContext, useContext, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';
import { useBackHandler } from '@/lib/hooks/useBackHandler';
import { useBottomInset } from '@/lib/hooks/useBottomInset';
import { ContentWidthContext } from '@/lib/hooks/useContentWidth';
import { useIsKeyboardVisible, useKeyboardHeight } from '@/lib/hooks/useKeyboardHeight';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { getSheetPlacement, NO_SHEET_INSETS, type SheetInsets } from '@/lib/layout/sheetPlacement';
import { registerOpenSheet } from '@/lib/stores/toastStore';
import { createThemedStyles } from '@/lib/theme';

import { Backdrop } from './Backdrop';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScrollFrame } from './ScrollFrame';
import { SheetFrame } from './SheetFrame';
import { SheetHeader } from './SheetHeader';

const MODAL_HEIGHT_RATIO = 0.85;
const NON_MODAL_HEIGHT_RATIO = 0.48;
/** One row of fields with their labels and an error message. */
const TYPING_CONTENT_HEIGHT = 92;

interface SheetHost {
  /** Receives the area that the sheet covers, with the keyboard below it, and `NO_SHEET_INSETS` on unmount. */
  onInsetsChange?: (insets: SheetInsets) => void;
  /** Places the sheet at the bottom of a column of this width at the window's right edge. */
  dockWidth?: number;
}

/** A screen provides this to its non-modal sheets, to keep its own content clear of them. */
export const SheetHostContext = createContext<SheetHost>({});

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** When false, the screen stays usable; render the sheet as the last child of the screen's root view. */
  isModal?: boolean;
  /** When false, the sheet takes its maximum height and `children` fill it: a list must add the bottom inset. */
  isScrollable?: boolean;
  /** Maximum height of a bottom sheet as a fraction of the window height. */
  maxHeightRatio?: number;
  headerActions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

function useInsetsReport({ right, bottom }: SheetInsets, onInsetsChange: SheetHost['onInsetsChange']): void {
  const reportInsets = useEffectEvent((insets: SheetInsets) => onInsetsChange?.(insets));
  useEffect(() => {
    reportInsets({ right, bottom });
  }, [right, bottom]);
  useEffect(() => () => reportInsets(NO_SHEET_INSETS), []);
}

/** A bottom sheet on an upright phone, and otherwise a side panel. It is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  isModal = true,
  isScrollable = true,
  maxHeightRatio = isModal ? MODAL_HEIGHT_RATIO : NON_MODAL_HEIGHT_RATIO,
  headerActions,
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const screenHost = useContext(SheetHostContext);
  const { onInsetsChange, dockWidth }: SheetHost = isModal ? {} : screenHost;
  const safeArea = { ...useSafeAreaInsets(), bottom: useBottomInset() };
  const placement = getSheetPlacement(useWindowLayout(), safeArea, {
    maxHeightRatio,
    isFullHeight: !isScrollable,
    dockWidth,
  });
  const isPanel = placement.edge === 'right';
  // Without a footer, the content scrolls behind the home indicator.
  const contentInset = footer ? 0 : placement.bottomInset;
  // At its full height above the keyboard, a non-modal bottom sheet would hide what it edits.
  const isCollapsed = useIsKeyboardVisible() && !isModal && !isPanel;
  const [headerHeight, setHeaderHeight] = useState<number>(sizes.header);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const bodyHeight = isCollapsed ? Math.min(contentHeight, TYPING_CONTENT_HEIGHT) : contentHeight;
  const [height, setHeight] = useState<number>(sizes.header);
  const coveredHeight = height + useKeyboardHeight();

  useInsetsReport(
    isPanel ? { right: placement.coveredWidth, bottom: 0 } : { right: 0, bottom: coveredHeight },
    onInsetsChange,
  );
  useBackHandler(onClose);
  useFocusEffect(registerOpenSheet);

  function updateHeight(measuredHeight: number): void {
    // A screen beneath another one can report an empty layout.
    if (measuredHeight > 0) setHeight(measuredHeight);
  }

  const header = (
    <SheetHeader title={title} subtitle={subtitle} hasHandle={!isPanel} onHeightChange={setHeaderHeight}>
      {headerActions}
      <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
    </SheetHeader>
  );

  const sheet = (
    <SheetFrame
      placement={placement}
      preferredHeight={Math.ceil(headerHeight + bodyHeight + footerHeight)}
      header={header}
      onHeightChange={updateHeight}
      onClose={onClose}
    >
      <ContentWidthContext value={placement.contentWidth}>
        <View style={styles.body}>
          {isScrollable ? (
            <ScrollFrame bottomInset={contentInset} onContentHeightChange={setContentHeight}>
              {(scrollProps) => (
                <FormScrollView persistentScrollbar {...scrollProps}>
                  {children}
                </FormScrollView>
              )}
            </ScrollFrame>
          ) : (
            children
          )}
        </View>
        <View
          testID="sheet-footer"
          style={{ paddingBottom: placement.bottomInset - contentInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </ContentWidthContext>
    </SheetFrame>
  );

  if (!isModal) return sheet;
  return (
    <Overlay>
      <Backdrop onPress={onClose} />
      {sheet}
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
