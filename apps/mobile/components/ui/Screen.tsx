import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/lib/hooks/useBottomInset';
import { ContentWidthContext } from '@/lib/hooks/useContentWidth';
import { useToastClearance } from '@/lib/hooks/useToastClearance';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { getScreenColumns } from '@/lib/layout/screenColumns';
import { createThemedStyles } from '@/lib/theme';

import { FormScrollView } from './FormScrollView';
import { BackgroundColorContext } from './MarqueeText';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollFrame } from './ScrollFrame';

interface ScreenProps extends ScreenHeaderProps {
  /** A second column, left of `children`. Pass it only in landscape. */
  aside?: ReactNode;
  /** On a tablet, leaves `children` a phone's width and gives `aside` the rest. */
  isAsideWide?: boolean;
  footer?: ReactNode;
  /** When false, `children` fill the screen down to its edge, and a list must pad its content by the bottom inset. */
  isScrollable?: boolean;
  /** Lifts the limit of a readable width, for a grid. */
  isFullWidth?: boolean;
  children: ReactNode;
}

export function Screen({
  aside,
  isAsideWide = false,
  footer,
  isScrollable = true,
  isFullWidth = false,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentInset = footer ? 0 : bottomInset;
  const { asideWidth, contentWidth, margins } = getScreenColumns(useWindowLayout().width, safeArea, {
    hasAside: Boolean(aside),
    isAsideWide,
    isFullWidth,
  });
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(footer ? footerHeight : 0);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <View style={styles.columns}>
        {aside ? (
          <ScrollView
            style={[styles.aside, { width: asideWidth, marginLeft: safeArea.left }]}
            contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset + spacing.lg }}
          >
            <BackgroundColorContext value="background">
              <ContentWidthContext value={asideWidth}>{aside}</ContentWidthContext>
            </BackgroundColorContext>
          </ScrollView>
        ) : null}
        <ContentWidthContext value={contentWidth}>
          <View style={styles.fill}>
            <BackgroundColorContext value="background">
              {isScrollable ? (
                <ScrollFrame bottomInset={contentInset} hasDivider={false}>
                  {(scrollProps) => (
                    <FormScrollView {...scrollProps}>
                      <View style={margins}>{children}</View>
                    </FormScrollView>
                  )}
                </ScrollFrame>
              ) : (
                <View style={[styles.fill, margins]}>{children}</View>
              )}
            </BackgroundColorContext>
            {footer ? (
              <View
                style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
                onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              >
                <View style={[styles.footerContent, margins]}>{footer}</View>
              </View>
            ) : null}
            {aside ? <View style={styles.divider} /> : null}
          </View>
        </ContentWidthContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  aside: { flexGrow: 0, flexShrink: 0 },
  divider: {
    position: 'absolute',
    width: StyleSheet.hairlineWidth,
    height: '100%',
    backgroundColor: colors.border,
  },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: { gap: spacing.sm },
}));
