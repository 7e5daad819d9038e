import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UpdateRequired } from '@/components/projects/UpdateRequired';
import { Button, ErrorState, LoadingView } from '@/components/ui';
import { useAsyncValue } from '@/lib/hooks';
import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';
import { navigateHome } from '@/lib/navigation';
import { ProjectNotFoundError } from '@/lib/projects/projectLibrary';
import { NewerDataError } from '@/lib/services/newerDataError';
import { isTemplateProjectId } from '@/lib/templates/templateProjects';
import { useTemplateLoader } from '@/lib/templates/useTemplateLoader';

import { ProjectStack } from './ProjectStack';

/** Loads the project of the route for all of its screens. */
export function ProjectLayout(): ReactNode {
  const { t } = useTranslation('projects');
  const library = useProjectLibrary();
  const loadTemplate = useTemplateLoader();
  const { id } = useLocalSearchParams<{ id: string }>();
  // `id` changes when a template becomes the user's copy, and `loadTemplate` with the settings. Neither reloads.
  const [loadProject] = useState(
    () => async () =>
      isTemplateProjectId(id)
        ? // A template opens even if the library cannot be read.
          { initialProject: await loadTemplate(id), usedNames: await library.listNames().catch(() => []) }
        : { initialProject: await library.loadProject(id) },
  );
  const result = useAsyncValue(loadProject);

  if (result.status === 'loading') return <LoadingView message={t('opening')} />;
  if (result.status === 'loaded') return <ProjectStack {...result.value} />;
  if (result.error instanceof NewerDataError) {
    return (
      <UpdateRequired error={result.error}>
        <Button label={t('backToProjects')} onPress={navigateHome} />
      </UpdateRequired>
    );
  }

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
