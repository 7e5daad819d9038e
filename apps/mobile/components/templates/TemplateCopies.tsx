import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatUpdateDate } from '@/components/projects/formatUpdateDate';
import { ProjectThumbnail } from '@/components/projects/ProjectThumbnail';
import { ListRow, SectionHeading } from '@/components/ui';
import { radius } from '@/constants/theme';
import { useLanguage } from '@/lib/hooks';
import { navigateToProject } from '@/lib/navigation';
import type { ListedProject } from '@/lib/services/projectRepository';
import { createThemedStyles } from '@/lib/theme';

/** The user's projects that started as one template. */
export function TemplateCopies({ copies }: { copies: ListedProject[] }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('templates');
  const { t: translateProjects } = useTranslation('projects');
  const language = useLanguage();

  return (
    <>
      <SectionHeading title={t('copies', { count: copies.length })} />
      {copies.map((copy) => (
        <ListRow
          key={copy.id}
          title={copy.name}
          subtitle={formatUpdateDate(new Date(copy.updatedAt), new Date(), language, translateProjects)}
          leading={
            <View style={styles.thumbnail}>
              <ProjectThumbnail isCompact summary={copy} />
            </View>
          }
          onPress={() => navigateToProject(copy.id)}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    width: 84,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
