import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import type { ListedProject } from '@/lib/services/projectRepository';
import { createThemedStyles } from '@/lib/theme';

import { useCover } from './useCover';
import { useThumbnail } from './useThumbnail';

const PLACEHOLDER_ICON_SIZE = 40;

interface ProjectThumbnailProps {
  summary: ListedProject;
}

/** The current plan of a project. With a 3D cover, which can predate the latest edits, the plan is an inset. */
export function ProjectThumbnail({ summary }: ProjectThumbnailProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('projects');
  const thumbnail = useThumbnail(summary);
  const cover = useCover(summary);
  const isEmpty = thumbnail.status === 'empty';

  if (isEmpty || thumbnail.status === 'failed') {
    return (
      <>
        <Icon
          name={isEmpty ? { material: 'pencil-ruler' } : 'alert-circle-outline'}
          size={PLACEHOLDER_ICON_SIZE}
          color="textDisabled"
        />
        <AppText variant="caption" color="primary">
          {t(isEmpty ? 'card.emptyPlan' : 'card.noPreview')}
        </AppText>
      </>
    );
  }

  return (
    <>
      {cover !== null && <Image source={cover} resizeMethod="resize" style={styles.fill} />}
      {thumbnail.status === 'ready' && (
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
