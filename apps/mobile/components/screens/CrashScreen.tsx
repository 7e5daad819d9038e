import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorState } from '@/components/ui';
import { useAutosave } from '@/lib/hooks/useAutosave';
import { useFatalErrorHandler } from '@/lib/hooks/useFatalErrorHandler';
import { navigateHome } from '@/lib/navigation';

/** Replaces a screen that threw an error, and saves all pending edits. */
export function CrashScreen({ retry, children }: PropsWithChildren<ErrorBoundaryProps>): ReactNode {
  const { t } = useTranslation('projects');
  const flushSaves = useAutosave((state) => state.flushSaves);
  const saveStatus = useAutosave(({ unsavedProjects, failure }) => {
    if (failure) return 'failed';
    return unsavedProjects.size > 0 ? 'saving' : 'saved';
  });

  useEffect(() => {
    void flushSaves();
  }, [flushSaves]);
  // Events that were already queued can throw again, and must not end the app during the save.
  useFatalErrorHandler(console.error);

  return (
    <ErrorState title={t('crash.title')} message={t(`crash.${saveStatus}`)} onRetry={retry}>
      {children}
    </ErrorState>
  );
}

export function ProjectCrashScreen(props: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation('projects');
  return (
    <CrashScreen {...props}>
      <Button variant="secondary" label={t('backToProjects')} onPress={navigateHome} />
    </CrashScreen>
  );
}
