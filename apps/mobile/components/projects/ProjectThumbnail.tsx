import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { AppText, Icon, type IconName } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import type { ListedProject } from '@/lib/services/projectRepository';
import { createThemedStyles } from '@/lib/theme';

import { useCover } from './useCover';
import { useThumbnail } from './useThumbnail';

const PLACEHOLDER_ICON_SIZE = 40;
const PLACEHOLDER_ICONS = {
  empty: { material: 'pencil-ruler' },
  tooLarge: 'business-outline',
  newerData: 'arrow-up-circle-outline',
  failed: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface ProjectThumbnailProps {
  summary: ListedProject;
  /** Omits the inset and the caption of a placeholder. */
  isCompact?: boolean;
}

/** The current plan of a project. With a 3D cover, which can predate the latest edits, the plan is an inset. */
export function ProjectThumbnail({ summary, isCompact = false }: ProjectThumbnailProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('projects');
  const thumbnail = useThumbnail(summary);
  const cover = useCover(summary);
  const { status } = thumbnail;
  const showsCoverOnly = status === 'tooLarge' && cover !== null;

  if (status !== 'ready' && status !== 'loading' && !showsCoverOnly) {
    return (
      <>
        <Icon name={PLACEHOLDER_ICONS[status]} size={PLACEHOLDER_ICON_SIZE} color="textDisabled" />
        {!isCompact && (
          <AppText variant="caption" color="primary" align="center">
            {t(`card.placeholders.${status}`)}
          </AppText>
        )}
      </>
    );
  }

  return (
    <>
      {cover !== null && <Image source={cover} resizeMethod="resize" style={styles.fill} />}
      {thumbnail.status === 'ready' && (cover === null || !isCompact) && (
        <View style={cover === null ? styles.fill : styles.inset}>
          <Image
            aria-label={t('card.planOf', { name: summary.name })}
            source={{ uri: thumbnail.uri }}
            resizeMode="contain"
            style={styles.fill}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  fill: { position: 'absolute', width: '100%', height: '100%' },
  inset: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    width: 92,
    height: 52,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
