import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton, PictureCard } from '@/components/ui';
import { useLanguage } from '@/lib/hooks';
import { navigateToProject } from '@/lib/navigation';
import type { ListedProject } from '@/lib/services/projectRepository';
import { dismissAllToasts } from '@/lib/stores/toastStore';

import { formatUpdateDate } from './formatUpdateDate';
import { ProjectThumbnail } from './ProjectThumbnail';
import { useProjectFigures } from './useProjectFigures';

interface ProjectCardProps {
  summary: ListedProject;
  onOpenMenu: (summary: ListedProject) => void;
}

export function ProjectCard({ summary, onOpenMenu }: ProjectCardProps): ReactNode {
  const { t } = useTranslation('projects');
  const language = useLanguage();
  const figuresText = useProjectFigures(summary);
  const floorCountText = t('card.floorCount', { count: summary.floorCount });
  const dateText = formatUpdateDate(new Date(summary.updatedAt), new Date(), language, t);

  function openProject(): void {
    // A message about the library would cover the plan.
    dismissAllToasts();
    Keyboard.dismiss();
    navigateToProject(summary.id);
  }

  return (
    <PictureCard
      title={summary.name}
      subtitle={`${floorCountText} · ${dateText}`}
      value={figuresText}
      onPress={openProject}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          color="textSecondary"
          label={t('projectMenu', { name: summary.name })}
          onPress={() => onOpenMenu(summary)}
        />
      }
    >
      <ProjectThumbnail summary={summary} />
    </PictureCard>
  );
}
