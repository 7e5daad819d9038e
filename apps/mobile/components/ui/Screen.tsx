import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';
import { useBottomInset } from '@/lib/hooks/useBottomInset';
import { useToastClearance } from '@/lib/hooks/useToastClearance';
import { navigateBack } from '@/lib/navigation';
import { createThemedStyles } from '@/lib/theme';

import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { BackgroundColorContext, MarqueeText } from './MarqueeText';
import { ScrollFrame } from './ScrollFrame';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** The first screen has a larger title and no Back button. */
  isRoot?: boolean;
  headerActions?: ReactNode;
  /** Content of the header below the title, such as tabs. */
  subheader?: ReactNode;
  footer?: ReactNode;
  /** When false, `children` fill the screen down to its edge, and a list must pad its content by the bottom inset. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  isRoot = false,
  headerActions,
  subheader,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentInset = footer ? 0 : bottomInset;
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(footer ? footerHeight : 0);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View style={[styles.titleRow, isRoot && styles.rootTitleRow]}>
          {!isRoot && <IconButton icon="chevron-back" label={t('actions.back')} onPress={navigateBack} />}
          <View style={styles.fill}>
            <MarqueeText role="heading" variant={isRoot ? 'screenTitle' : 'sheetTitle'}>
              {title}
            </MarqueeText>
            {subtitle ? (
              <MarqueeText variant="label" color="textSecondary">
                {subtitle}
              </MarqueeText>
            ) : null}
          </View>
          {headerActions}
        </View>
        {subheader}
      </View>
      <BackgroundColorContext value="background">
        {isScrollable ? (
          <ScrollFrame bottomInset={contentInset} hasDivider={false}>
            {(scrollProps) => (
              <FormScrollView style={styles.fill} {...scrollProps}>
                {children}
              </FormScrollView>
            )}
          </ScrollFrame>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </BackgroundColorContext>
      {footer ? (
        <View
          style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  rootTitleRow: { paddingLeft: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
