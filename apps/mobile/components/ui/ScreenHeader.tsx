import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { navigateBack } from '@/lib/navigation';
import { createThemedStyles } from '@/lib/theme';

import { IconButton } from './IconButton';
import { MarqueeText } from './MarqueeText';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** The first screen has a larger title and no Back button. */
  isRoot?: boolean;
  headerActions?: ReactNode;
  /** Default: returns to the previous screen. */
  onBack?: () => void;
  /** Content such as tabs. It is below the title, or beside it in landscape. */
  subheader?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  isRoot = false,
  headerActions,
  onBack = navigateBack,
  subheader,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const isSingleRow = useWindowLayout().isLandscape && subheader !== undefined;

  const heading = (
    <View
      style={[styles.row, isRoot && styles.rootHeading, isSingleRow ? styles.inlineHeading : styles.fill]}
    >
      {!isRoot && <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack} />}
      <View style={styles.titles}>
        <MarqueeText role="heading" variant={isRoot ? 'screenTitle' : 'sheetTitle'}>
          {title}
        </MarqueeText>
        {subtitle ? (
          <MarqueeText variant="label" color="textSecondary">
            {subtitle}
          </MarqueeText>
        ) : null}
      </View>
    </View>
  );

  // Only the heading changes its parent, so that a rotation keeps the state of the actions and the subheader.
  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {isSingleRow && heading}
      <View style={[styles.fill, isSingleRow && styles.reversedRow]}>
        <View style={styles.titleRow}>
          {!isSingleRow && heading}
          <View style={[styles.row, styles.actions]}>{headerActions}</View>
        </View>
        <View style={isSingleRow && styles.inlineSubheader}>{subheader}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.xs },
  reversedRow: { flexDirection: 'row-reverse' },
  titleRow: { minHeight: sizes.header, flexDirection: 'row' },
  titles: { flexGrow: 1, flexShrink: 1 },
  actions: { paddingRight: spacing.xs },
  rootHeading: { paddingLeft: spacing.lg },
  inlineHeading: { maxWidth: '35%', marginRight: spacing.lg },
  inlineSubheader: { flex: 1, flexDirection: 'row' },
}));
