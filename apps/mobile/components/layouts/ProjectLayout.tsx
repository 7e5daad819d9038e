import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorState, LoadingView } from '@/components/ui';
import { useAsyncValue } from '@/lib/hooks';
import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';
import { navigateHome } from '@/lib/navigation';
import { ProjectNotFoundError } from '@/lib/projects/projectLibrary';
import { isTemplateProjectId } from '@/lib/templates/templateProjects';
import { useTemplateLoader } from '@/lib/templates/useTemplateLoader';

import { ProjectStack } from './ProjectStack';

/** Loads the project of the route for all of its screens. */
export function ProjectLayout(): ReactNode {
  const { t } = useTranslation('projects');
  const library = useProjectLibrary();
  const loadTemplate = useTemplateLoader();
  // The parameter changes when a template becomes the user's copy, which must not reload the project.
  const [projectId] = useState(useLocalSearchParams<{ id: string }>().id);
  const result = useAsyncValue(
    useCallback(
      () => (isTemplateProjectId(projectId) ? loadTemplate(projectId) : library.loadProject(projectId)),
      [library, loadTemplate, projectId],
    ),
  );

  if (result.status === 'loading') return <LoadingView message={t('opening')} />;
  if (result.status === 'loaded') return <ProjectStack initialProject={result.value} />;

  const cause = result.error instanceof ProjectNotFoundError ? 'missing' : 'unreadable';
  const canRetry = cause === 'unreadable';
  return (
    <ErrorState
      title={t(`openErrors.${cause}.title`)}
      message={t(`openErrors.${cause}.message`)}
      onRetry={canRetry ? result.reload : undefined}
    >
      <Button
        variant={canRetry ? 'secondary' : 'primary'}
        label={t('backToProjects')}
        onPress={navigateHome}
      />
    </ErrorState>
  );
}
