import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, ButtonRow, NoticeBanner, Screen } from '@/components/ui';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { BackgroundColorContext } from '@/components/ui/MarqueeText';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { sizes, spacing } from '@/constants/theme';
import { useBackHandler } from '@/lib/hooks';
import { useBottomInset } from '@/lib/hooks/useBottomInset';
import { useIsKeyboardVisible } from '@/lib/hooks/useKeyboardHeight';
import { useToastClearance } from '@/lib/hooks/useToastClearance';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { navigateBack } from '@/lib/navigation';
import { createThemedStyles } from '@/lib/theme';

export type StepHeader = Pick<ScreenHeaderProps, 'subtitle' | 'headerActions' | 'onBack'>;

interface StepScreenProps {
  title: string;
  header: StepHeader;
  canvas: ReactNode;
  /** A warning above the instruction. */
  notice?: string;
  instruction: string;
  secondaryButton?: ReactNode;
  primaryButton: ReactNode;
  children?: ReactNode;
}

const SIDE_PANEL_WIDTH = 360;

/** A canvas with a panel of controls, which is beside it in landscape. Above a keyboard, only `children` remain. */
export function StepScreen({
  title,
  header,
  canvas,
  notice,
  instruction,
  secondaryButton,
  primaryButton,
  children,
}: StepScreenProps): ReactNode {
  const styles = useStyles();
  const { isLandscape } = useWindowLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingBottom = useBottomInset();
  const [panelHeight, setPanelHeight] = useState(0);
  useToastClearance(isLandscape ? paddingBottom + sizes.button + spacing.md : panelHeight);
  useBackHandler(header.onBack ?? navigateBack);

  return (
    <Screen {...header} title={title} isFullWidth isScrollable={false}>
      <View style={[styles.container, isLandscape && styles.row]}>
        {canvas}
        <BackgroundColorContext value="surface">
          <View
            style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel, { paddingBottom }]}
            onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
          >
            <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              {notice ? <NoticeBanner tone="warning" message={notice} /> : null}
              {!isKeyboardVisible && (
                <AppText aria-live="polite" color="textSecondary">
                  {instruction}
                </AppText>
              )}
              {children}
            </FormScrollView>
            {!isKeyboardVisible && (
              <ButtonRow style={styles.buttons}>
                {secondaryButton}
                {primaryButton}
              </ButtonRow>
            )}
          </View>
        </BackgroundColorContext>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  row: { flexDirection: 'row' },
  panel: { borderColor: colors.borderStrong, backgroundColor: colors.surface },
  bottomPanel: { maxHeight: '62%', borderTopWidth: StyleSheet.hairlineWidth },
  sidePanel: { width: SIDE_PANEL_WIDTH, borderLeftWidth: StyleSheet.hairlineWidth },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  buttons: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
