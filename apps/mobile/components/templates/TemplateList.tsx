import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';

import { useThumbnailRenderer } from '@/components/projects/useThumbnailRenderer';
import { NoticeBanner, PictureCard } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { navigateToProject } from '@/lib/navigation';
import {
  GARDEN_HOUSE_TEMPLATE_ID,
  getTemplateProjectId,
  loadTemplateProject,
} from '@/lib/templates/templateProjects';

const PROJECT_ID = getTemplateProjectId(GARDEN_HOUSE_TEMPLATE_ID);

export function TemplateList(): ReactNode {
  const { t } = useTranslation('templates');
  const renderThumbnail = useThumbnailRenderer();
  const coverUri = useMemo(() => renderThumbnail?.(loadTemplateProject(PROJECT_ID)), [renderThumbnail]);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <NoticeBanner message={t('readOnlyNotice')} />
      <PictureCard
        title={t('gardenHouse.name')}
        subtitle={t('gardenHouse.description')}
        onPress={() => navigateToProject(PROJECT_ID)}
      >
        {coverUri ? (
          <Image source={{ uri: coverUri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
        ) : null}
      </PictureCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
