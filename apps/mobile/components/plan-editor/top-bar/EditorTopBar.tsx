import { type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppPressable, Icon, IconButton, MarqueeText, ToolButton } from '@/components/ui';
import { opacity, sizes, spacing } from '@/constants/theme';
import { textStyles } from '@/constants/typography';
import { useProjectStore, useSaveStatus } from '@/lib/hooks';
import { useHasLargeText } from '@/lib/hooks/useFontScale';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { navigateBack, navigateToProject } from '@/lib/navigation';
import { createThemedStyles } from '@/lib/theme';

import { ReviewButton } from './ReviewButton';

/** `children` are displayed between the project's name and the links. */
export function EditorTopBar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['editor', 'common']);
  const insets = useSafeAreaInsets();
  const projectId = useProjectStore((state) => state.project.id);
  const projectName = useProjectStore((state) => state.project.name);
  const saveStatus = useSaveStatus();
  const statusText = t(`common:saveStatus.${saveStatus}`);
  // On a phone in portrait, links with large labels would leave the name a few letters.
  const hasLargeText = useHasLargeText();
  const hasLinkRow = useWindowLayout().windowClass === 'narrow' && hasLargeText;
  const linkStyle = hasLinkRow && styles.inlineLink;

  return (
    <View
      style={[
        styles.bar,
        hasLinkRow && styles.twoRowBar,
        {
          paddingTop: insets.top + spacing.xs / 2,
          paddingLeft: insets.left,
          paddingRight: insets.right + spacing.xs,
        },
      ]}
    >
      <IconButton icon="chevron-back" label={t('common:actions.back')} onPress={navigateBack} />
      <AppPressable
        role="button"
        aria-label={t('topBar.settings')}
        aria-valuetext={`${projectName}, ${statusText}`}
        onPress={() => navigateToProject(projectId, 'settings')}
        style={({ pressed }) => [styles.title, hasLinkRow && styles.inlineTitle, pressed && styles.pressed]}
      >
        <MarqueeText variant="rowTitle">{projectName}</MarqueeText>
        <View style={styles.status}>
          <Icon name="settings-outline" size={textStyles.label.fontSize} color="textSecondary" />
          <MarqueeText variant="caption" color={saveStatus === 'failed' ? 'danger' : 'textSecondary'}>
            {statusText}
          </MarqueeText>
        </View>
      </AppPressable>
      {children}
      <View style={[styles.links, hasLinkRow && styles.linkRow]}>
        <ToolButton
          icon="cube-outline"
          label={t('topBar.viewer')}
          onPress={() => navigateToProject(projectId, 'viewer')}
          style={linkStyle}
        />
        <ReviewButton onPress={() => navigateToProject(projectId, 'review')} style={linkStyle} />
        <ToolButton
          icon="wallet-outline"
          label={t('topBar.budget')}
          onPress={() => navigateToProject(projectId, 'budget')}
          style={linkStyle}
        />
        <ToolButton
          icon="share-outline"
          label={t('topBar.export')}
          onPress={() => navigateToProject(projectId, 'export')}
          style={linkStyle}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: spacing.xs / 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', marginRight: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  links: { flexDirection: 'row' },
  twoRowBar: { flexWrap: 'wrap', paddingBottom: 0 },
  inlineTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginRight: spacing.sm,
  },
  linkRow: { width: '100%', paddingLeft: spacing.xs },
  inlineLink: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  pressed: { opacity: opacity.pressed },
}));
