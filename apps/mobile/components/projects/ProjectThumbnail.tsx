import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import type { ListedProject } from '@/lib/services/projectRepository';

import { useThumbnail } from './useThumbnail';

const PLACEHOLDER_ICON_SIZE = 40;

interface ProjectThumbnailProps {
  summary: ListedProject;
}

export function ProjectThumbnail({ summary }: ProjectThumbnailProps): ReactNode {
  const { t } = useTranslation('projects');
  const thumbnail = useThumbnail(summary);

  if (thumbnail.status === 'ready') {
    return (
      <Image
        aria-label={t('card.planOf', { name: summary.name })}
        source={{ uri: thumbnail.uri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (thumbnail.status === 'loading') return null;

  const isEmpty = thumbnail.status === 'empty';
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
